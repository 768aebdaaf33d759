package main

import (
	"context"
	"crypto/rand"
	"io"
	"net"

	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"

	"talewick/server/dev/bench/instance"
	"talewick/server/internal/database"
)

// redisServer is a redis-server process that exists for one run and persists nothing.
type redisServer struct {
	process instance.Process
	client  *redis.Client
}

// startRedis returns the server's URL. Its random password keeps FLUSHALL from succeeding on any other server.
func (c *cluster) startRedis(ctx context.Context, address, dataDirectory string, output io.Writer) (redisURL string, err error) {
	host, port, err := net.SplitHostPort(address)
	if err != nil {
		return "", err
	}
	password := rand.Text()
	redisURL = "redis://:" + password + "@" + address
	// The client would log each failed connection attempt.
	logging.Disable()
	if c.redis.client, err = database.OpenRedis(redisURL); err != nil {
		return "", err
	}
	c.redis.process = instance.Process{
		Path:      "redis-server",
		Arguments: []string{"--bind", host, "--port", port, "--requirepass", password, "--save", "", "--dir", dataDirectory},
		Output:    output,
	}
	c.addCleanup(func() {
		_ = c.redis.client.Close()
		c.redis.process.Kill()
	})
	return redisURL, c.redis.start(ctx)
}

func (r *redisServer) start(ctx context.Context) error {
	if err := r.process.Start(ctx); err != nil {
		return err
	}
	return r.waitUntilReady(ctx)
}

func (r *redisServer) waitUntilReady(ctx context.Context) error {
	return waitUntilSuccess(ctx, func() error { return r.client.Ping(ctx).Err() })
}
