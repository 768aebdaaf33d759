package database

import (
	"errors"

	"github.com/redis/go-redis/v9"
)

// OpenRedis returns a client that connects on first use, so the server starts while Redis is down.
func OpenRedis(url string) (*redis.Client, error) {
	options, err := redis.ParseURL(url)
	if err != nil {
		// The parse error can contain the password.
		return nil, errors.New("REDIS_URL is not a valid redis:// or rediss:// URL")
	}
	// By default, a command to an unresponsive server outlasts its context's deadline.
	options.ContextTimeoutEnabled = true
	return redis.NewClient(options), nil
}
