package httpserver

import (
	"sync"
	"time"

	"talewick/server/internal/apperror"
	"talewick/server/internal/clock"
)

const rateLimitWindow = time.Minute

// rateLimiter counts requests per key in fixed windows. The counts are local to the instance, so the
// limit works while Redis is down, and they are discarded with each window, which bounds their memory.
type rateLimiter[K comparable] struct {
	limit int
	clock clock.Clock

	mutex     sync.Mutex
	windowEnd time.Time
	counts    map[K]int
}

func newRateLimiter[K comparable](limit int, clock clock.Clock) *rateLimiter[K] {
	return &rateLimiter[K]{limit: limit, clock: clock}
}

// countRequest returns a rate_limited error once key has exceeded the limit.
func (l *rateLimiter[K]) countRequest(key K) error {
	now := l.clock.Now()
	l.mutex.Lock()
	defer l.mutex.Unlock()

	if !now.Before(l.windowEnd) {
		l.windowEnd = now.Add(rateLimitWindow)
		l.counts = map[K]int{}
	}
	l.counts[key]++
	if l.counts[key] > l.limit {
		return apperror.RateLimited(l.windowEnd.Sub(now))
	}
	return nil
}
