package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/internal/database"
	"talewick/server/internal/jobs"
)

const (
	sweepName   = "test:sweep"
	waitTimeout = time.Minute
)

// startRunner runs one sweep that reports each run on the returned channel and then returns sweepErr.
func startRunner(t *testing.T, interval time.Duration, sweepErr error) (*jobs.Runner, *miniredis.Miniredis, chan struct{}) {
	t.Helper()
	fakeRedis := miniredis.RunT(t)
	client, err := database.OpenRedis("redis://" + fakeRedis.Addr())
	require.NoError(t, err)
	runs := make(chan struct{}, 100)
	runner := jobs.NewRunner(client, slog.New(slog.DiscardHandler))
	runner.Register(jobs.Sweep{Name: sweepName, Interval: interval, Run: func(context.Context) error {
		runs <- struct{}{}
		return sweepErr
	}})

	result := make(chan error)
	go func() { result <- runner.Run(t.Context()) }()
	t.Cleanup(func() { assert.NoError(t, errors.Join(<-result, client.Close())) })
	return runner, fakeRedis, runs
}

func requireRun(t *testing.T, runs chan struct{}) {
	t.Helper()
	select {
	case <-runs:
	case <-time.After(waitTimeout):
		t.Fatalf("the sweep did not run within %s", waitTimeout)
	}
}

func TestSweepRunsAtStartupAndWhenTriggered(t *testing.T) {
	runner, _, runs := startRunner(t, 24*time.Hour, nil)
	requireRun(t, runs)

	// A trigger is dropped while the previous run is still finishing.
	require.Eventually(t, func() bool {
		runner.Trigger(sweepName)
		return len(runs) > 0
	}, waitTimeout, 100*time.Millisecond)
}

func TestFailedSweepRunsAgainAtItsInterval(t *testing.T) {
	_, _, runs := startRunner(t, time.Second, errors.New("failure"))

	requireRun(t, runs)
	requireRun(t, runs)
}

func TestSweepResumesAfterRedisLosesItsData(t *testing.T) {
	_, fakeRedis, runs := startRunner(t, time.Second, nil)
	requireRun(t, runs)

	fakeRedis.FlushAll()

	requireRun(t, runs)
}
