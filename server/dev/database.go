package main

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"talewick/server/internal/database"
)

// prepareDatabase creates the database in url if it is missing, migrates it and returns its name.
func prepareDatabase(ctx context.Context, url string, reset bool) (string, error) {
	config, err := database.ParseURL(url)
	if err != nil {
		return "", err
	}
	name := config.Database
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return "", fmt.Errorf("cannot connect to PostgreSQL at %s:%d as %q: start it, or set DATABASE_URL", config.Host, config.Port, config.User)
	}
	defer connection.Close(ctx)

	identifier := pgx.Identifier{name}.Sanitize()
	if reset {
		if _, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+identifier+" WITH (FORCE)"); err != nil {
			return "", fmt.Errorf("drop database %s: %w", name, err)
		}
	}
	var exists bool
	if err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists); err != nil {
		return "", err
	}
	if !exists {
		if _, err := connection.Exec(ctx, "CREATE DATABASE "+identifier+" TEMPLATE template0 ENCODING 'UTF8'"); err != nil {
			return "", fmt.Errorf("create database %s: %w", name, err)
		}
	}
	return name, database.Migrate(ctx, url)
}
