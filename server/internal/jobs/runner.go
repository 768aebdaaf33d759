// Package jobs runs background work on asynq.
//
// Redis can be down or lose its data, so a task carries nothing but a name. What is due is stored in
// PostgreSQL, and the named sweep finds it there; a lost task only delays the work until the next interval.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	triggerBufferSize = 64
	sweepTimeout      = 5 * time.Minute
)

// Sweep processes whatever is due. Run must be idempotent, and safe to run on two instances at once.
type Sweep struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// Runner runs each registered sweep at startup, at its interval and when triggered.
type Runner struct {
	redis    *redis.Client
	logger   *slog.Logger
	sweeps   map[string]Sweep
	triggers chan string
	// runningNames is the set of sweeps in progress on this instance.
	runningNames sync.Map
}

// NewRunner returns a runner that does nothing until Run is called.
func NewRunner(redis *redis.Client, logger *slog.Logger) *Runner {
	return &Runner{redis: redis, logger: logger, sweeps: map[string]Sweep{}, triggers: make(chan string, triggerBufferSize)}
}

// Register adds sweeps. It must be called before Run.
func (r *Runner) Register(sweeps ...Sweep) {
	for _, sweep := range sweeps {
		r.sweeps[sweep.Name] = sweep
	}
}

// Trigger asks for the named sweep to run soon. It never blocks, so a request does not wait for Redis.
func (r *Runner) Trigger(name string) {
	select {
	case r.triggers <- name:
	default:
	}
}

// RunSweep runs the named sweep once, in the caller's goroutine.
func (r *Runner) RunSweep(ctx context.Context, name string) error {
	sweep, ok := r.sweeps[name]
	if !ok {
		return fmt.Errorf("sweep %q is not registered", name)
	}
	return sweep.Run(ctx)
}

// Run schedules and processes sweeps until ctx is canceled.
func (r *Runner) Run(ctx context.Context) error {
	logger := asynqLogger{r.logger}
	scheduler := asynq.NewSchedulerFromRedisClient(r.redis, &asynq.SchedulerOpts{Logger: logger, LogLevel: asynq.WarnLevel})
	for name, sweep := range r.sweeps {
		if _, err := scheduler.Register("@every "+sweep.Interval.String(), newTask(name)); err != nil {
			return fmt.Errorf("schedule sweep %q: %w", name, err)
		}
		r.Trigger(name)
	}
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	server := asynq.NewServerFromRedisClient(r.redis, asynq.Config{
		// With one worker for each sweep, a sweep that waits on a slow service delays no other.
		Concurrency: len(r.sweeps) + 1,
		BaseContext: func() context.Context { return ctx },
		Logger:      logger,
		LogLevel:    asynq.WarnLevel,
	})
	if err := server.Start(asynq.HandlerFunc(r.processTask)); err != nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	defer server.Shutdown()

	r.enqueueTriggers(ctx)
	return nil
}

func (r *Runner) enqueueTriggers(ctx context.Context) {
	client := asynq.NewClientFromRedisClient(r.redis)
	for {
		select {
		case <-ctx.Done():
			return
		case name := <-r.triggers:
			if _, err := client.EnqueueContext(ctx, newTask(name)); err != nil {
				r.logger.Warn("sweep not enqueued", "sweep", name, "error", err)
			}
		}
	}
}

// processTask reports success even when the sweep fails or is already running, because the next interval is the retry.
func (r *Runner) processTask(ctx context.Context, task *asynq.Task) error {
	if _, isRunning := r.runningNames.LoadOrStore(task.Type(), true); isRunning {
		return nil
	}
	defer r.runningNames.Delete(task.Type())

	if err := r.RunSweep(ctx, task.Type()); err != nil {
		r.logger.Error("sweep failed", "sweep", task.Type(), "error", err)
	}
	return nil
}

func newTask(name string) *asynq.Task {
	return asynq.NewTask(name, nil, asynq.MaxRetry(0), asynq.Timeout(sweepTimeout))
}
