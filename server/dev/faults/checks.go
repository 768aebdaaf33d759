package main

import "sync"

// check counts the cases of one guarantee, and keeps those that violate it.
type check struct {
	name string

	mutex      sync.Mutex
	caseCount  int
	violations []error
}

// record adds a case, which is a violation unless err is nil.
func (c *check) record(err error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.caseCount++
	if err != nil {
		c.violations = append(c.violations, err)
	}
}

// checks holds every check of a run.
type checks struct {
	statuses, probes, sessions, pushes, publications, covers, readerWrites, takedowns *check
	counters, schedules, redisLatencies, redisSchedules, redisNotices, liveEvents     *check
	caches                                                                            *check
	// all is in the order of the report.
	all []*check
}

func newChecks() *checks {
	c := &checks{}
	addCheck := func(name string) *check {
		c.all = append(c.all, &check{name: name})
		return c.all[len(c.all)-1]
	}
	c.statuses = addCheck("Requests fail only as their phase allows")
	c.probes = addCheck("Probes report PostgreSQL and ignore Redis")
	c.sessions = addCheck("Sessions stay valid")
	c.pushes = addCheck("Pushes are applied once")
	c.publications = addCheck("Publications are stored with one record")
	c.covers = addCheck("Covers are stored")
	c.readerWrites = addCheck("Reads, saves, ratings and progress are stored")
	c.takedowns = addCheck("Takedowns are stored and their notices kept")
	c.caches = addCheck("No instance serves a chapter after its takedown")
	c.counters = addCheck("Counters equal their rows")
	c.schedules = addCheck("Scheduled chapters are published once")
	c.redisLatencies = addCheck("Routes stay fast in Redis faults")
	c.redisSchedules = addCheck("Schedules are on time while Redis is down")
	c.redisNotices = addCheck("Notices are sent while Redis is stopped")
	c.liveEvents = addCheck("Live events cross instances afterwards")
	return c
}
