package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/internal/database"
	"talewick/server/internal/jobs"
)

const (
	sweepName   = "test:sweep"
	waitTimeout = time.Minute
	// longInterval does not elapse during a test.
	longInterval = 24 * time.Hour
	// loadingError is what Redis answers to every command while it restarts.
	loadingError = "LOADING Redis is loading the dataset in memory"
)

// sweepRun describes one run of the test's sweep.
type sweepRun struct{ isAsynqTask bool }

// startRunner runs one sweep that reports each run on the returned channel and then calls finish.
func startRunner(t *testing.T, fakeRedis *miniredis.Miniredis, interval time.Duration, finish func() error) (*jobs.Runner, chan sweepRun) {
	t.Helper()
	client, err := database.OpenRedis("redis://" + fakeRedis.Addr())
	require.NoError(t, err)
	runs := make(chan sweepRun, 1000)
	runner := jobs.NewRunner(client, slog.New(slog.DiscardHandler))
	runner.Register(jobs.Sweep{Name: sweepName, Interval: interval, Run: func(ctx context.Context) error {
		_, isAsynqTask := asynq.GetTaskID(ctx)
		runs <- sweepRun{isAsynqTask}
		return finish()
	}})

	result := make(chan error)
	go func() { result <- runner.Run(t.Context()) }()
	t.Cleanup(func() { assert.NoError(t, errors.Join(<-result, client.Close())) })
	return runner, runs
}

func startFailingRedis(t *testing.T) *miniredis.Miniredis {
	t.Helper()
	fakeRedis := miniredis.RunT(t)
	fakeRedis.SetError(loadingError)
	return fakeRedis
}

func returnNoError() error { return nil }

func requireRun(t *testing.T, runs chan sweepRun) (run sweepRun) {
	t.Helper()
	select {
	case run = <-runs:
	case <-time.After(waitTimeout):
		t.Fatalf("the sweep did not run within %s", waitTimeout)
	}
	return run
}

func TestSweepRunsAtStartupAndWhenTriggered(t *testing.T) {
	runner, runs := startRunner(t, miniredis.RunT(t), longInterval, returnNoError)
	requireRun(t, runs)

	// A trigger is dropped while the previous run is still finishing.
	require.Eventually(t, func() bool {
		runner.Trigger(sweepName)
		return len(runs) > 0
	}, waitTimeout, 100*time.Millisecond)
}

func TestFailedSweepRunsAgainAtItsInterval(t *testing.T) {
	_, runs := startRunner(t, miniredis.RunT(t), time.Second, func() error { return errors.New("failure") })

	requireRun(t, runs)
	requireRun(t, runs)
}

func TestSweepResumesAfterRedisLosesItsData(t *testing.T) {
	fakeRedis := miniredis.RunT(t)
	_, runs := startRunner(t, fakeRedis, time.Second, returnNoError)
	requireRun(t, runs)

	fakeRedis.FlushAll()

	requireRun(t, runs)
}

func TestSweepRunsAtItsIntervalWhileRedisIsDown(t *testing.T) {
	_, runs := startRunner(t, startFailingRedis(t), time.Second, returnNoError)

	requireRun(t, runs)
	requireRun(t, runs)
}

func TestTriggeredSweepRunsWhileRedisIsDown(t *testing.T) {
	runner, runs := startRunner(t, startFailingRedis(t), longInterval, returnNoError)
	requireRun(t, runs)

	runner.Trigger(sweepName)

	requireRun(t, runs)
}

func TestSweepRunsAsAsynqTaskOnceRedisRecovers(t *testing.T) {
	fakeRedis := startFailingRedis(t)
	_, runs := startRunner(t, fakeRedis, time.Second, returnNoError)
	require.False(t, requireRun(t, runs).isAsynqTask)

	fakeRedis.SetError("")

	require.Eventually(t, func() bool { return len(runs) > 0 && (<-runs).isAsynqTask }, waitTimeout, 10*time.Millisecond)
}

func TestPanicInSweepDoesNotStopRunner(t *testing.T) {
	_, runs := startRunner(t, startFailingRedis(t), time.Second, func() error { panic("failure") })

	requireRun(t, runs)
	requireRun(t, runs)
}
