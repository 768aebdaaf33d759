package database

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"talewick/server/migrations"
)

const (
	lockRetryPeriodSeconds = 1
	lockRetryCount         = 600
)

// Migrate applies the pending migrations. An advisory lock serializes instances that start together.
// It uses a connection of its own, because a migration may outlast the statement timeout.
func Migrate(ctx context.Context, url string) error {
	connectionConfig, err := ParseURL(url)
	if err != nil {
		return err
	}
	pool := stdlib.OpenDB(*connectionConfig)
	defer pool.Close()

	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockRetryPeriodSeconds, lockRetryCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
