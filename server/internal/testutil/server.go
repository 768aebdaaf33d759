// Package testutil runs the whole server for tests, over a PostgreSQL database of its own and a settable clock.
package testutil

import (
	"io"
	"log/slog"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"talewick/server/dev/fakeservices"
	"talewick/server/internal/database"
	"talewick/server/internal/httpserver"
)

// Server is a server instance with its stand-ins. Its jobs run only through RunSweep.
type Server struct {
	*fakeservices.Services
	DB        *gorm.DB
	Redis     *miniredis.Miniredis
	Clock     *FakeClock
	Instance  *httpserver.Server
	Anonymous *Client

	t        testing.TB
	relayURL string
}

// NewServer returns a server with an empty database. Each option can change its dependencies.
func NewServer(t testing.TB, options ...func(*httpserver.Dependencies)) *Server {
	t.Helper()
	clock := NewFakeClock()
	services, err := fakeservices.Start(clock, t.TempDir(), io.Discard)
	require.NoError(t, err)
	t.Cleanup(services.Issuer.Close)
	db := openDatabase(t, CreateDatabaseURL(t), clock)
	fakeRedis := miniredis.RunT(t)

	deps := &services.Dependencies
	deps.DB = db
	deps.Logger = slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError}))
	deps.Redis, err = database.OpenRedis("redis://" + fakeRedis.Addr())
	require.NoError(t, err)
	t.Cleanup(func() { _ = deps.Redis.Close() })
	for _, option := range options {
		option(deps)
	}
	return (&Server{Services: services, DB: db, Redis: fakeRedis, Clock: clock, t: t}).NewInstance()
}

// NewInstance returns another instance over the same database, Redis and stand-ins.
func (s *Server) NewInstance() *Server {
	s.t.Helper()
	instance, err := httpserver.New(s.Dependencies)
	require.NoError(s.t, err)
	server := &Server{Services: s.Services, DB: s.DB, Redis: s.Redis, Clock: s.Clock, Instance: instance, t: s.t}
	server.Anonymous = server.NewClient("")
	return server
}

// RunSweep runs the named sweep to completion.
func (s *Server) RunSweep(name string) {
	s.t.Helper()
	require.NoError(s.t, s.Instance.Jobs.RunSweep(s.t.Context(), name))
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}
