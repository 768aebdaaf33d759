// Package httpserver assembles the domains into the server that both entries run.
package httpserver

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"talewick/server/internal/cache"
	"talewick/server/internal/events"
	"talewick/server/internal/jobs"
	"talewick/server/internal/live"
	"talewick/server/internal/session"
)

const (
	readHeaderTimeout = 10 * time.Second
	// Long enough for the largest import or export over a slow mobile connection.
	transferTimeout = 5 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 32 << 10
)

// Server is one instance. Handler can be wrapped or replaced before Run.
type Server struct {
	Handler  http.Handler
	Cache    *cache.Cache
	Sessions *session.Manager
	Jobs     *jobs.Runner
	Events   *events.Bus

	deps    Dependencies
	metrics *prometheus.Registry
	live    *live.Handler
}

// New builds a server without starting anything.
func New(deps Dependencies) (*Server, error) {
	pool, err := deps.DB.DB()
	if err != nil {
		return nil, err
	}
	metrics := prometheus.NewRegistry()
	queryCache := cache.New(deps.DB, deps.Config.CacheMegabytes, metrics)
	server := &Server{
		Cache:    queryCache,
		Sessions: session.NewManager(deps.DB, queryCache, deps.Clock, deps.Config.SessionSecret),
		Jobs:     jobs.NewRunner(deps.Redis, deps.Logger),
		Events:   events.NewBus(deps.Redis, deps.Logger),
		deps:     deps,
		metrics:  metrics,
	}
	server.metrics.MustRegister(collectors.NewGoCollector(), collectors.NewDBStatsCollector(pool, "talewick"),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	server.live = live.NewHandler(deps.DB, server.Sessions, deps.Logger)
	if server.Handler, err = server.newRouter(server.newDomains()); err != nil {
		return nil, err
	}
	return server, nil
}

// Run serves HTTP and runs the background work until ctx is canceled, then waits for requests in flight.
func (s *Server) Run(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return s.serveHTTP(ctx, s.deps.Config.HTTPAddress, s.Handler) })
	if address := s.deps.Config.MetricsAddress; address != "" {
		group.Go(func() error { return s.serveHTTP(ctx, address, promhttp.HandlerFor(s.metrics, promhttp.HandlerOpts{})) })
	}
	group.Go(func() error { return s.Jobs.Run(ctx) })
	group.Go(func() error {
		s.RelayEvents(ctx)
		return nil
	})
	return group.Wait()
}

// RelayEvents carries live events from this instance to Redis, and from Redis to its sockets, until ctx
// is canceled. It then closes the sockets, which http.Server.Shutdown does not track.
func (s *Server) RelayEvents(ctx context.Context) {
	go s.Events.Run(ctx)
	s.Events.Subscribe(ctx, s.live.DeliverMessage)
	s.live.CloseSockets()
}

func (s *Server) serveHTTP(ctx context.Context, address string, handler http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return err
	}
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(s.deps.Logger.Handler(), slog.LevelWarn),
	}
	serveErr := make(chan error, 1)
	go func() { serveErr <- server.Serve(listener) }()
	s.deps.Logger.Info("listening", "address", listener.Addr().String())

	select {
	case err := <-serveErr:
		return fmt.Errorf("serve %s: %w", address, err)
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("shut down %s: %w", address, err), server.Close())
	}
	return nil
}
