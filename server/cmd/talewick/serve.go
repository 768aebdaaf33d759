package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"runtime/debug"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"

	"talewick/server/internal/clock"
	"talewick/server/internal/config"
	"talewick/server/internal/coverstore"
	"talewick/server/internal/database"
	"talewick/server/internal/httpserver"
	"talewick/server/internal/identity"
	"talewick/server/internal/mail"
	"talewick/server/internal/subscription"
)

const (
	defaultGCPercent = 800
	// The default memory limit is this much plus the cache.
	baseMemoryMegabytes = 80
)

func serve(ctx context.Context) error {
	config, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	tuneGarbageCollector(config.Server.CacheMegabytes)

	deps := httpserver.Dependencies{
		Config:   config.Server,
		Logger:   slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: config.LogLevel})),
		Clock:    clock.System{},
		Covers:   coverstore.NewS3Store(config.S3),
		Google:   identity.NewGoogleClient(config.Google, identity.GoogleEndpoints, clock.System{}),
		Receipts: subscription.UnavailableVerifier{},
	}
	redis.SetLogger(redisLogger{deps.Logger})
	if deps.Apple, err = identity.NewAppleClient(config.Apple, identity.AppleEndpoints, deps.Clock); err != nil {
		return err
	}
	if deps.Mail, err = mail.NewSMTPSender(config.SMTP); err != nil {
		return err
	}
	if deps.Redis, err = database.OpenRedis(config.RedisURL); err != nil {
		return err
	}
	defer deps.Redis.Close()
	if err := database.Migrate(ctx, config.Database.URL); err != nil {
		return err
	}
	if deps.DB, err = database.Open(config.Database, deps.Clock); err != nil {
		return err
	}
	defer database.Close(deps.DB)

	server, err := httpserver.New(deps)
	if err != nil {
		return err
	}
	return server.Run(ctx)
}

// redisLogger logs the client's reconnection attempts at debug level, because the jobs already report an outage.
type redisLogger struct{ logger *slog.Logger }

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.DebugContext(ctx, fmt.Sprintf(format, args...))
}

// tuneGarbageCollector collects less often than Go's default, because the live heap is small
// and each save allocates a chapter. The soft limit bounds the cost in memory.
func tuneGarbageCollector(cacheMegabytes uint16) {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit((baseMemoryMegabytes + int64(cacheMegabytes)) << 20)
	}
}
