package upload

import (
	"context"

	"talewick/server/internal/apperror"
)

// Limiter bounds how many uploads are processed at once, and with that their memory.
type Limiter chan struct{}

// NewLimiter returns a Limiter with slotCount slots.
func NewLimiter(slotCount int) Limiter {
	return make(Limiter, slotCount)
}

// Acquire waits for a slot. After a nil result the caller must call Release.
func (limiter Limiter) Acquire(ctx context.Context) error {
	select {
	case limiter <- struct{}{}:
		return nil
	case <-ctx.Done():
		return apperror.Unavailable(ctx.Err())
	}
}

// Release frees the slot of one Acquire.
func (limiter Limiter) Release() {
	<-limiter
}
