// Command dev runs the server with stand-ins for its outside services. It needs PostgreSQL and nothing else.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/caarlos0/env/v11"

	"talewick/server/dev/fakeservices"
	"talewick/server/dev/seed"
	"talewick/server/internal/clock"
	"talewick/server/internal/database"
	"talewick/server/internal/httpserver"
)

const (
	maxConnections   = 5
	statementTimeout = time.Minute
)

type settings struct {
	HTTPAddress   string     `env:"HTTP_ADDRESS" envDefault:":8080"`
	DatabaseURL   string     `env:"DATABASE_URL" envDefault:"postgres://postgres:postgres@127.0.0.1:5432/talewick_dev"`
	RedisURL      string     `env:"REDIS_URL"`
	LogLevel      slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	ResetDatabase bool       `env:"DEV_RESET_DATABASE"`
	SkipSeed      bool       `env:"DEV_SKIP_SEED"`
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	settings, err := env.ParseAs[settings]()
	if err != nil {
		return err
	}
	databaseName, err := prepareDatabase(ctx, settings.DatabaseURL, settings.ResetDatabase)
	if err != nil {
		return err
	}
	// The directory outlives the process, as the rows that name its files do.
	coverDirectory := filepath.Join(os.TempDir(), "talewick-covers", databaseName)
	services, err := fakeservices.Start(clock.System{}, coverDirectory, os.Stdout)
	if err != nil {
		return err
	}
	defer services.Issuer.Close()

	if settings.RedisURL == "" {
		fakeRedis, err := miniredis.Run()
		if err != nil {
			return err
		}
		defer fakeRedis.Close()
		settings.RedisURL = "redis://" + fakeRedis.Addr()
	}
	return serve(ctx, settings, services)
}

func serve(ctx context.Context, settings settings, services *fakeservices.Services) (err error) {
	deps := services.Dependencies
	deps.Config.HTTPAddress = settings.HTTPAddress
	deps.Logger = slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	if deps.Redis, err = database.OpenRedis(settings.RedisURL); err != nil {
		return err
	}
	defer deps.Redis.Close()
	config := database.Config{URL: settings.DatabaseURL, MaxConnections: maxConnections, StatementTimeout: statementTimeout}
	if deps.DB, err = database.Open(config, deps.Clock); err != nil {
		return err
	}
	defer database.Close(deps.DB)
	if !settings.SkipSeed {
		if err := seed.InsertIfEmpty(ctx, deps.DB, deps.Clock.Now()); err != nil {
			return err
		}
		printLogins()
	}

	server, err := httpserver.New(deps)
	if err != nil {
		return err
	}
	server.Handler = addDevRoutes(server.Handler, services)
	return server.Run(ctx)
}

func printLogins() {
	fmt.Println("Test logins (sign-in codes are printed here):")
	for _, login := range seed.ListLogins() {
		fmt.Printf("  %-26s%s\n", login.Email, login.Description)
	}
}
