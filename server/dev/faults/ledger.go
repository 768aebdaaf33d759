package main

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
)

// columns maps column names to values.
type columns = map[string]any

// formatColumns truncates each value, since one can be a chapter's body.
func formatColumns(values columns) string {
	var pairs []string
	for _, name := range slices.Sorted(maps.Keys(values)) {
		pairs = append(pairs, fmt.Sprintf("%s=%.40s", name, fmt.Sprint(values[name])))
	}
	return strings.Join(pairs, " ")
}

// expectation is the effect of an acknowledged write.
type expectation struct {
	check  *check
	verify func(context.Context) error
}

// schedule is an acknowledged schedule. An unacknowledged attempt can have published the chapter from earliestTime on.
type schedule struct {
	chapterID             uuid.UUID
	earliestTime, dueTime time.Time
}

// ledger lists what the server has acknowledged. Its slices can be read once the clients have finished.
type ledger struct {
	mutex        sync.Mutex
	expectations []expectation
	schedules    []schedule
}

func (l *ledger) addExpectation(added expectation) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.expectations = append(l.expectations, added)
}

func (l *ledger) addSchedule(added schedule) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.schedules = append(l.schedules, added)
}
