// Package cache keeps query results in the instance's memory and invalidates them as soon as their data changes.
// Triggers log each change in PostgreSQL, and a request reads that log before it uses the cache.
package cache

import (
	"context"
	"time"

	"github.com/maypok86/otter/v2"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"gorm.io/gorm"

	"talewick/server/internal/batch"
	"talewick/server/internal/jobs"
)

// PurgeChangesSweep names the job that deletes old rows of the change log.
const PurgeChangesSweep = "purge_changes"

const (
	// entryOverheadBytes estimates an entry's bookkeeping and the fixed-size part of its value.
	entryOverheadBytes = 600
	entryLifetime      = 10 * time.Minute
)

// Key identifies a value. All values of one Kind have the same type, and Name holds every input of their query.
type Key struct{ Kind, Name string }

// Item is a value that was just read from the database.
type Item[V any] struct {
	Value V
	// Tags must name all the data whose change can alter Value.
	Tags []Tag
	// ByteCount is the size of the variable-length part of Value.
	ByteCount int
}

type entry struct {
	value     any
	slots     []uint32
	version   uint64
	byteCount int
}

// Cache belongs to one instance.
type Cache struct {
	db        *gorm.DB
	isEnabled bool
	entries   *otter.Cache[Key, entry]
	versions  *tagVersions
	logReads  *batch.Loader[struct{}, struct{}]
	lookups   *prometheus.CounterVec
}

// New returns an empty cache of db. With maxMegabytes 0 it stores nothing.
func New(db *gorm.DB, maxMegabytes uint16, metrics prometheus.Registerer) *Cache {
	reader := &changeReader{db: db, versions: newTagVersions()}
	return &Cache{
		db:        db,
		isEnabled: maxMegabytes > 0,
		entries: otter.Must(&otter.Options[Key, entry]{
			MaximumWeight:    uint64(max(maxMegabytes, 1)) << 20,
			Weigher:          weighEntry,
			ExpiryCalculator: otter.ExpiryWriting[Key, entry](entryLifetime),
		}),
		versions: reader.versions,
		logReads: batch.NewLoader(func(ctx context.Context, _ []struct{}) (map[struct{}]struct{}, error) {
			return nil, reader.readChanges(ctx)
		}),
		lookups: promauto.With(metrics).NewCounterVec(prometheus.CounterOpts{
			Name: "cache_lookups_total",
			Help: "Lookups in the instance's cache.",
		}, []string{"kind", "result"}),
	}
}

func weighEntry(key Key, entry entry) uint32 {
	return uint32(entryOverheadBytes + len(key.Name) + entry.byteCount) //nolint:gosec // The largest value is a chapter of 3 MB.
}

// Sweeps returns the periodic jobs of this package.
func (c *Cache) Sweeps() []jobs.Sweep {
	return []jobs.Sweep{{Name: PurgeChangesSweep, Interval: 5 * time.Minute, Run: func(ctx context.Context) error { return purgeChanges(ctx, c.db) }}}
}

// Synchronize invalidates the values that any transaction changed before the call. Concurrent calls share one query.
// Authenticating a session calls it, so the handler of a signed-in request does not.
func (c *Cache) Synchronize(ctx context.Context) error {
	_, err := c.logReads.Load(ctx, struct{}{})
	return err
}

// Load returns the value of key as of the latest Synchronize or later, and calls read if the cache has none.
// An error is not cached. Callers share the value and must not modify it.
func Load[V any](c *Cache, key Key, read func() (Item[V], error)) (V, error) {
	if cached, found := c.entries.GetIfPresent(key); found && !c.versions.hasChangedSince(cached.version, cached.slots) {
		c.lookups.WithLabelValues(key.Kind, "hit").Inc()
		return cached.value.(V), nil
	}
	c.lookups.WithLabelValues(key.Kind, "miss").Inc()

	// The version is taken first, so that a change which commits during the read invalidates the entry.
	version := c.versions.current.Load()
	item, err := read()
	if err == nil && c.isEnabled {
		slots := c.versions.listSlots(append(item.Tags, tagAll))
		c.entries.Set(key, entry{value: item.Value, slots: slots, version: version, byteCount: item.ByteCount})
	}
	return item.Value, err
}
