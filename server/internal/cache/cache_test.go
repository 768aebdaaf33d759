package cache_test

import (
	"errors"
	"testing"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"talewick/server/internal/cache"
	"talewick/server/internal/testutil"
)

var key = cache.Key{Kind: "test", Name: "value"}

// counter caches the number of times that it was read, under the tag "counter".
type counter struct {
	t         *testing.T
	db        *gorm.DB
	cache     *cache.Cache
	readCount int
	// onRead runs during a read, and can be nil.
	onRead func()
}

func newCounter(t *testing.T, maxMegabytes uint16) *counter {
	db := testutil.NewDatabase(t)
	return &counter{t: t, db: db, cache: cache.New(db, maxMegabytes, prometheus.NewRegistry())}
}

func (c *counter) loadValue() int {
	c.t.Helper()
	require.NoError(c.t, c.cache.Synchronize(c.t.Context()))
	value, err := cache.Load(c.cache, key, func() (cache.Item[int], error) {
		c.readCount++
		if c.onRead != nil {
			c.onRead()
		}
		return cache.Item[int]{Value: c.readCount, Tags: []cache.Tag{"counter"}}, nil
	})
	require.NoError(c.t, err)
	return value
}

func logChange(t *testing.T, db *gorm.DB, tag string) {
	t.Helper()
	require.NoError(t, db.Exec("INSERT INTO change_log (tag) VALUES (?)", tag).Error)
}

func TestUnchangedValueIsReadOnce(t *testing.T) {
	counter := newCounter(t, 1)
	counter.loadValue()

	assert.Equal(t, 1, counter.loadValue())
}

func TestChangeInvalidatesValueOnce(t *testing.T) {
	counter := newCounter(t, 1)
	counter.loadValue()

	logChange(t, counter.db, "counter")

	assert.Equal(t, []int{2, 2}, []int{counter.loadValue(), counter.loadValue()})
}

func TestChangeOfAnotherTagKeepsValue(t *testing.T) {
	counter := newCounter(t, 1)
	counter.loadValue()

	logChange(t, counter.db, "other")

	assert.Equal(t, 1, counter.loadValue())
}

func TestChangeThatCommitsAfterALaterTransactionInvalidatesValue(t *testing.T) {
	counter := newCounter(t, 1)
	earlier := counter.db.Begin()
	logChange(t, earlier, "counter")
	logChange(t, counter.db, "other")
	counter.loadValue()

	require.NoError(t, earlier.Commit().Error)

	assert.Equal(t, 2, counter.loadValue())
}

func TestChangeThatAnotherRequestSeesDuringTheReadInvalidatesValue(t *testing.T) {
	counter := newCounter(t, 1)
	counter.onRead = func() {
		logChange(t, counter.db, "counter")
		require.NoError(t, counter.cache.Synchronize(t.Context()))
	}

	counter.loadValue()

	assert.Equal(t, 2, counter.loadValue())
}

func TestMoreChangesThanOneReadHoldsInvalidateEveryValue(t *testing.T) {
	counter := newCounter(t, 1)
	counter.loadValue()

	require.NoError(t, counter.db.Exec("INSERT INTO change_log (tag) SELECT 'other' FROM generate_series(1, 10000)").Error)

	assert.Equal(t, 2, counter.loadValue())
}

// Crash recovery empties the epoch table, and another instance can refill it before this one reads the log.
func TestNewEpochInvalidatesEveryValue(t *testing.T) {
	counter := newCounter(t, 1)
	counter.loadValue()

	require.NoError(t, counter.db.Exec("TRUNCATE change_log_epoch; INSERT INTO change_log_epoch DEFAULT VALUES").Error)

	assert.Equal(t, 2, counter.loadValue())
}

func TestCachingResumesAfterTheEpochIsLost(t *testing.T) {
	counter := newCounter(t, 1)
	counter.loadValue()

	require.NoError(t, counter.db.Exec("TRUNCATE change_log_epoch").Error)

	assert.Equal(t, []int{2, 3, 3}, []int{counter.loadValue(), counter.loadValue(), counter.loadValue()})
}

func TestErrorIsNotCached(t *testing.T) {
	counter := newCounter(t, 1)
	expectedErr := errors.New("connection refused")

	_, err := cache.Load(counter.cache, key, func() (cache.Item[int], error) { return cache.Item[int]{}, expectedErr })

	require.ErrorIs(t, err, expectedErr)
	assert.Equal(t, 1, counter.loadValue())
}

func TestCacheOfZeroMegabytesStoresNothing(t *testing.T) {
	counter := newCounter(t, 0)
	counter.loadValue()

	assert.Equal(t, 2, counter.loadValue())
}

func TestPurgeKeepsChangesOfTheLastHour(t *testing.T) {
	server := testutil.NewServer(t)
	require.NoError(t, server.DB.Exec(`INSERT INTO change_log (tag, created_at)
		VALUES ('old', now() - interval '61 minutes'), ('recent', now() - interval '55 minutes')`).Error)

	server.RunSweep(cache.PurgeChangesSweep)

	var tags []string
	require.NoError(t, server.DB.Table("change_log").Pluck("tag", &tags).Error)
	assert.Equal(t, []string{"recent"}, tags)
}
