package main

import (
	"context"
	"fmt"
	"maps"
	"os"
	"os/exec"
	"path/filepath"
	"slices"

	"talewick/server/dev/bench/instance"
)

const instanceCount = 2

// cluster is the instances and every service that they use.
type cluster struct {
	instances [instanceCount]serverInstance
	postgres  postgresDatabase
	redis     redisServer
	mailbox   instance.Mailbox

	cleanups []func()
}

type serverInstance struct {
	address string
	process instance.Process
}

// start launches the instances together, so that they migrate the empty database concurrently. The caller must call stop.
func (c *cluster) start(ctx context.Context, serverPath, outputDirectory string) error {
	logFile, err := os.OpenFile(filepath.Join(outputDirectory, "cluster.log"), os.O_CREATE|os.O_WRONLY|os.O_APPEND, 0o600)
	if err != nil {
		return err
	}
	c.addCleanup(func() { _ = logFile.Close() })
	environment, stopServices, err := instance.StartServices(&c.mailbox)
	if err != nil {
		return err
	}
	c.addCleanup(stopServices)
	addresses, err := instance.FindFreeAddresses(instanceCount + 2)
	if err != nil {
		return err
	}
	if environment["DATABASE_URL"], err = c.startPostgres(ctx, addresses[instanceCount]); err != nil {
		return fmt.Errorf("prepare PostgreSQL: %w", err)
	}
	if environment["REDIS_URL"], err = c.startRedis(ctx, addresses[instanceCount+1], outputDirectory, logFile); err != nil {
		return fmt.Errorf("start Redis: %w", err)
	}
	environment["LOG_LEVEL"], environment["DATABASE_MAX_CONNECTIONS"] = "warn", "8"

	for index := range c.instances {
		server := &c.instances[index]
		server.address = addresses[index]
		environment["HTTP_ADDRESS"] = server.address
		server.process = instance.Process{Path: serverPath, Arguments: []string{"serve"}, Environment: maps.Clone(environment), Output: logFile}
		c.addCleanup(server.process.Kill)
		if err := server.process.Start(ctx); err != nil {
			return err
		}
	}
	return c.waitUntilReady(ctx)
}

func (c *cluster) addCleanup(cleanup func()) { c.cleanups = append(c.cleanups, cleanup) }

func (c *cluster) stop() {
	for _, cleanup := range slices.Backward(c.cleanups) {
		cleanup()
	}
}

func (c *cluster) waitUntilReady(ctx context.Context) error {
	for _, server := range c.instances {
		err := waitUntilSuccess(ctx, func() error {
			_, err := sendRequest(server.address, "", "GET /readyz", nil)
			return err
		})
		if err != nil {
			return fmt.Errorf("wait for the instance at %s: %w", server.address, err)
		}
	}
	return nil
}

// restartInstance kills the instance at index with SIGKILL, and returns when its replacement is ready.
func (c *cluster) restartInstance(ctx context.Context, index int) error {
	process := &c.instances[index].process
	process.Kill()
	if err := process.Start(ctx); err != nil {
		return err
	}
	return c.waitUntilReady(ctx)
}

func (c *cluster) grantModerator(ctx context.Context, email string) error {
	server := c.instances[0].process
	command := exec.CommandContext(ctx, server.Path, "grant-moderator", email)
	command.Env = []string{"DATABASE_URL=" + server.Environment["DATABASE_URL"]}
	if output, err := command.CombinedOutput(); err != nil {
		return fmt.Errorf("grant-moderator: %w: %s", err, output)
	}
	return nil
}
