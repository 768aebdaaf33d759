package database_test

import (
	"context"
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"talewick/server/internal/database"
)

func TestRedisCommandEndsAtContextDeadline(t *testing.T) {
	// The kernel accepts connections to this listener, and nothing answers them.
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	client, err := database.OpenRedis("redis://" + listener.Addr().String() + "?read_timeout=1h")
	require.NoError(t, err)
	defer client.Close()
	ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
	defer cancel()

	results := make(chan error, 1)
	go func() { results <- client.Ping(ctx).Err() }()

	require.Eventually(t, func() bool { return len(results) > 0 }, time.Minute, 10*time.Millisecond)
	require.Error(t, <-results)
}
