// Package jobs runs background work on asynq.
//
// Redis can be down or lose its data, so a task carries nothing but a name. What is due is stored in
// PostgreSQL, and the named sweep finds it there. A lost task only delays the work until the next interval,
// and an instance that cannot enqueue a task runs the sweep itself.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	enqueueTimeout = time.Second
	sweepTimeout   = 5 * time.Minute
)

// Sweep processes whatever is due. Run must be idempotent, and safe to run on two instances at once.
type Sweep struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// Runner runs each registered sweep at startup, at its interval and when triggered.
type Runner struct {
	redis  *redis.Client
	logger *slog.Logger
	sweeps map[string]Sweep
	// triggers holds at most one pending trigger for each sweep name.
	triggers map[string]chan struct{}
	// runningNames is the set of sweeps in progress on this instance.
	runningNames sync.Map
}

// NewRunner returns a runner that does nothing until Run is called.
func NewRunner(redis *redis.Client, logger *slog.Logger) *Runner {
	return &Runner{redis: redis, logger: logger, sweeps: map[string]Sweep{}, triggers: map[string]chan struct{}{}}
}

// Register adds sweeps. It must be called before Run.
func (r *Runner) Register(sweeps ...Sweep) {
	for _, sweep := range sweeps {
		r.sweeps[sweep.Name] = sweep
		r.triggers[sweep.Name] = make(chan struct{}, 1)
	}
}

// Trigger asks for the named sweep to run soon. It never blocks, so a request does not wait for Redis.
func (r *Runner) Trigger(name string) {
	select {
	case r.triggers[name] <- struct{}{}:
	default:
	}
}

// RunSweep runs the named sweep once, in the caller's goroutine. It returns a panic as an error.
func (r *Runner) RunSweep(ctx context.Context, name string) (err error) {
	sweep, ok := r.sweeps[name]
	if !ok {
		return fmt.Errorf("sweep %q is not registered", name)
	}
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	ctx, cancel := context.WithTimeout(ctx, sweepTimeout)
	defer cancel()
	return sweep.Run(ctx)
}

// Run schedules and processes sweeps until ctx is canceled.
func (r *Runner) Run(ctx context.Context) error {
	server := asynq.NewServerFromRedisClient(r.redis, asynq.Config{
		// With one worker for each sweep, a sweep that waits on a slow service delays no other.
		Concurrency: len(r.sweeps) + 1,
		BaseContext: func() context.Context { return ctx },
		Logger:      asynqLogger{r.logger},
		LogLevel:    asynq.WarnLevel,
	})
	err := server.Start(asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		r.runSweepUnlessRunning(ctx, task.Type())
		return nil
	}))
	if err != nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	defer server.Shutdown()

	client := asynq.NewClientFromRedisClient(r.redis)
	var schedulers sync.WaitGroup
	for _, sweep := range r.sweeps {
		schedulers.Go(func() { r.scheduleSweep(ctx, client, sweep) })
	}
	schedulers.Wait()
	return nil
}

// scheduleSweep replaces asynq.Scheduler, which enqueues without a timeout and has no fallback.
func (r *Runner) scheduleSweep(ctx context.Context, client *asynq.Client, sweep Sweep) {
	ticker := time.NewTicker(sweep.Interval)
	defer ticker.Stop()
	for {
		if err := enqueueSweep(ctx, client, sweep.Name); err != nil && ctx.Err() == nil {
			r.logger.Warn("sweep not enqueued; running it on this instance", "sweep", sweep.Name, "error", err)
			r.runSweepUnlessRunning(ctx, sweep.Name)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		case <-r.triggers[sweep.Name]:
		}
	}
}

// runSweepUnlessRunning only logs a failure, because the next interval is the retry.
func (r *Runner) runSweepUnlessRunning(ctx context.Context, name string) {
	if _, isRunning := r.runningNames.LoadOrStore(name, true); isRunning {
		return
	}
	defer r.runningNames.Delete(name)

	if err := r.RunSweep(ctx, name); err != nil {
		r.logger.Error("sweep failed", "sweep", name, "error", err)
	}
}

func enqueueSweep(ctx context.Context, client *asynq.Client, name string) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	_, err := client.EnqueueContext(ctx, asynq.NewTask(name, nil, asynq.MaxRetry(0)))
	return err
}
