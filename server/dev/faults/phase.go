package main

import (
	"context"
	"sync"
	"time"

	"talewick/server/dev/bench/load"
)

// allRoutes is the key of phase.result under which every latency is recorded a second time.
const allRoutes = "*"

// phase is an interval of the run with one fault, and the outcomes of its requests.
type phase struct {
	name string
	// inject applies the fault and returns when the phase is over.
	inject func(ctx context.Context) error
	// allowedStatuses lists the failures that the fault may cause.
	allowedStatuses []int
	// isRedisFault marks a phase that must be as fast as the first, and whose due work must not wait.
	isRedisFault bool

	startTime, endTime time.Time
	// maxScheduleDelay is the longest time from due to published, among the chapters due in the phase.
	maxScheduleDelay time.Duration

	mutex sync.Mutex
	// result holds the latencies of the successful requests.
	result        load.Result
	failureCounts map[int]int
}

func (p *phase) recordRequest(route string, latency time.Duration, err error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.failureCounts == nil {
		p.failureCounts, p.result.Latencies = map[int]int{}, map[string][]time.Duration{}
	}
	if err != nil {
		p.failureCounts[getFailureStatus(err)]++
		return
	}
	for _, key := range []string{route, allRoutes} {
		p.result.Latencies[key] = append(p.result.Latencies[key], latency)
	}
}

func (p *phase) containsTime(moment time.Time) bool {
	return !moment.Before(p.startTime) && moment.Before(p.endTime)
}
