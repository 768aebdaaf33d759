// Package batch combines concurrent lookups by key into one query.
package batch

import (
	"context"
	"sync"
	"time"
)

// loadTimeout bounds how long one unresponsive connection can hold up the following batches.
const loadTimeout = 10 * time.Second

// LoadFunc returns the values of keys, which can repeat. A key without a value is left out.
type LoadFunc[K comparable, V any] func(ctx context.Context, keys []K) (map[K]V, error)

// Loader runs one LoadFunc call at a time, and collects the keys that arrive meanwhile for the next.
// It keeps no result and uses no timer: a value is always read after it was requested, so it is as
// current as a query of its own, and a lone request does not wait.
type Loader[K comparable, V any] struct {
	load LoadFunc[K, V]

	mutex     sync.Mutex
	next      *batch[K, V]
	isRunning bool
}

type batch[K comparable, V any] struct {
	keys   []K
	done   chan struct{}
	values map[K]V
	err    error
}

// NewLoader returns a loader that calls load.
func NewLoader[K comparable, V any](load LoadFunc[K, V]) *Loader[K, V] {
	return &Loader[K, V]{load: load}
}

// Load returns the value of key, or the zero value if it has none. Callers with the same key can share the value.
func (l *Loader[K, V]) Load(ctx context.Context, key K) (value V, err error) {
	joined := l.addKey(key)
	select {
	case <-joined.done:
		return joined.values[key], joined.err
	case <-ctx.Done():
		return value, ctx.Err()
	}
}

func (l *Loader[K, V]) addKey(key K) *batch[K, V] {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.next == nil {
		l.next = &batch[K, V]{done: make(chan struct{})}
	}
	l.next.keys = append(l.next.keys, key)
	if !l.isRunning {
		l.isRunning = true
		go l.runBatches()
	}
	return l.next
}

func (l *Loader[K, V]) runBatches() {
	for current := l.takeBatch(); current != nil; current = l.takeBatch() {
		// The batch serves several requests, so no single request's context may cancel it.
		ctx, cancel := context.WithTimeout(context.Background(), loadTimeout)
		current.values, current.err = l.load(ctx, current.keys)
		cancel()
		close(current.done)
	}
}

func (l *Loader[K, V]) takeBatch() *batch[K, V] {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	current := l.next
	l.next, l.isRunning = nil, current != nil
	return current
}
