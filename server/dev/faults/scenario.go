package main

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"sync/atomic"
	"time"
)

const (
	authorCount = 4
	readerCount = 6
)

// scenario runs the workload through the phases, and collects what must be true afterwards.
type scenario struct {
	cluster *cluster
	checks  *checks
	ledger  ledger
	phases  []*phase
	// currentPhase is not one of phases before the first and after the last.
	currentPhase atomic.Pointer[phase]

	moderator user
	// works holds one work for each author. Every reader reads them all, so the readers contend for their counters.
	works []publishedWork
}

func newScenario(cluster *cluster) *scenario {
	s := &scenario{cluster: cluster, checks: newChecks()}
	s.phases = s.listPhases()
	s.currentPhase.Store(&phase{name: "Preparation"})
	return s
}

// run returns when the last phase is over and each client has finished its step, so no write is left unacknowledged.
func (s *scenario) run(ctx context.Context) error {
	steps, err := s.prepareSteps(ctx)
	if err != nil {
		return fmt.Errorf("prepare the workload: %w", err)
	}
	// The processes that a phase restarts must outlive the clients, so they get the parent context.
	clientCtx, cancelClients := context.WithCancel(ctx)
	defer cancelClients()
	var isOver atomic.Bool
	var clients sync.WaitGroup
	for _, step := range steps {
		clients.Go(func() {
			for !isOver.Load() && clientCtx.Err() == nil {
				step(s.newClient(clientCtx))
			}
		})
	}

	err = s.injectFaults(ctx)
	if err != nil {
		cancelClients()
	}
	isOver.Store(true)
	clients.Wait()
	return errors.Join(err, ctx.Err())
}

func (s *scenario) prepareSteps(ctx context.Context) (steps []func(*client), err error) {
	c := s.newClient(ctx)
	s.moderator = c.signUp()
	for range authorCount {
		work := c.publishWork(c.signUp())
		s.works = append(s.works, work)
		steps = append(steps, func(c *client) { c.continueWork(work) })
	}
	for range readerCount {
		steps = append(steps, (*client).readWorks)
	}
	if c.err != nil {
		return nil, c.err
	}
	return append(steps, (*client).attachCover, (*client).takeDownWork), s.cluster.grantModerator(ctx, s.moderator.email)
}

func (s *scenario) injectFaults(ctx context.Context) error {
	defer s.currentPhase.Store(&phase{name: "Completion"})
	for _, phase := range s.phases {
		phase.startTime = time.Now()
		s.currentPhase.Store(phase)
		if err := phase.inject(ctx); err != nil {
			return fmt.Errorf("phase %q: %w", phase.name, err)
		}
		phase.endTime = time.Now()
	}
	return nil
}
