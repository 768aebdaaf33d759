// Command talewick is the production entry of the server.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"talewick/server/internal/account"
	"talewick/server/internal/clock"
	"talewick/server/internal/database"
)

const usage = `usage: talewick COMMAND

  serve                  apply pending migrations, then serve the API and run the jobs
  migrate                apply pending migrations
  grant-moderator EMAIL  give the moderator role to the adult user with this address`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string) error {
	switch {
	case len(args) == 1 && args[0] == "serve":
		return serve(ctx)
	case len(args) == 1 && args[0] == "migrate":
		return migrate(ctx)
	case len(args) == 2 && args[0] == "grant-moderator":
		return grantModerator(ctx, args[1])
	default:
		return errors.New(usage)
	}
}

func migrate(ctx context.Context) error {
	config, err := env.ParseAs[database.Config]()
	if err != nil {
		return err
	}
	return database.Migrate(ctx, config.URL)
}

func grantModerator(ctx context.Context, email string) error {
	config, err := env.ParseAs[database.Config]()
	if err != nil {
		return err
	}
	db, err := database.Open(config, clock.System{})
	if err != nil {
		return err
	}
	defer database.Close(db)

	if err := account.GrantModerator(db.WithContext(ctx), email, clock.System{}.Now()); err != nil {
		return err
	}
	fmt.Printf("%s is a moderator\n", email)
	return nil
}
