// Command faults runs two production instances under load while it injects faults, and then verifies that
// nothing was lost. docs/reliability.md describes the method.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log"
	"os"
	"os/signal"
	"syscall"
	"time"

	"talewick/server/dev/bench/instance"
)

// runTimeout bounds everything after the build, and is about four times a normal run.
const runTimeout = 4 * time.Minute

var postgresURL = flag.String("postgres", "postgres://postgres:postgres@127.0.0.1:5432/postgres",
	"superuser URL of the PostgreSQL server on which the run creates and drops a database of its own")

func main() {
	flag.Parse()
	outputDirectory, err := os.MkdirTemp("", "talewick-faults")
	if err != nil {
		log.Fatal(err)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err = runFaults(ctx, outputDirectory)
	stop()
	if err != nil {
		log.Fatalf("%v\nThe logs are in %s.", err, outputDirectory)
	}
	_ = os.RemoveAll(outputDirectory)
}

func runFaults(ctx context.Context, outputDirectory string) error {
	serverPath, err := instance.BuildServer(ctx, outputDirectory)
	if err != nil {
		return err
	}
	defer os.Remove(serverPath)
	ctx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()

	cluster := &cluster{}
	defer cluster.stop()
	if err := cluster.start(ctx, serverPath, outputDirectory); err != nil {
		return err
	}
	fmt.Printf("Two instances are running on the database %s.\n\n", cluster.postgres.name)

	scenario := newScenario(cluster)
	if err := scenario.run(ctx); err != nil {
		return err
	}
	if err := scenario.verify(ctx); err != nil {
		return err
	}
	printPhases(scenario.phases)
	if !printChecks(scenario.checks) {
		return errors.New("the run violated a guarantee")
	}
	return nil
}
