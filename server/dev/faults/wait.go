package main

import (
	"context"
	"fmt"
	"time"
)

const (
	pollInterval = 50 * time.Millisecond
	waitTimeout  = 30 * time.Second
)

// sleep returns early, with an error, when ctx is canceled.
func sleep(ctx context.Context, duration time.Duration) error {
	select {
	case <-ctx.Done():
		return ctx.Err()
	case <-time.After(duration):
		return nil
	}
}

// waitUntilSuccess polls probe, and returns its last error after waitTimeout.
func waitUntilSuccess(ctx context.Context, probe func() error) error {
	ctx, cancel := context.WithTimeout(ctx, waitTimeout)
	defer cancel()
	for {
		err := probe()
		if err == nil {
			return nil
		}
		if sleep(ctx, pollInterval) != nil {
			return fmt.Errorf("%w: %w", ctx.Err(), err)
		}
	}
}

// repeatAction calls action count times, and sleeps for interval after each call.
func repeatAction(ctx context.Context, count int, interval time.Duration, action func(index int) error) error {
	for index := range count {
		if err := action(index); err != nil {
			return err
		}
		if err := sleep(ctx, interval); err != nil {
			return err
		}
	}
	return nil
}
