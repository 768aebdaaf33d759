package seed_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/dev/seed"
	"talewick/server/internal/testutil"
)

func TestInsertIfEmptyPublishesWorksInEveryCategory(t *testing.T) {
	db := testutil.NewDatabase(t)

	require.NoError(t, seed.InsertIfEmpty(t.Context(), db, testutil.StartTime))

	var totals struct{ WorkCount, CategoryCount, FutureCount int }
	require.NoError(t, db.Raw(`SELECT count(*) AS work_count, count(DISTINCT category) AS category_count,
		count(*) FILTER (WHERE last_chapter_published_at > ?) AS future_count
		FROM works WHERE visibility = 'published'`, testutil.StartTime).Scan(&totals).Error)
	assert.GreaterOrEqual(t, totals.WorkCount, 30)
	assert.Equal(t, 15, totals.CategoryCount)
	assert.Zero(t, totals.FutureCount)
}

func TestInsertIfEmptyKeepsDatabaseThatHasUser(t *testing.T) {
	server := testutil.NewServer(t)
	server.CreateUser()

	require.NoError(t, seed.InsertIfEmpty(t.Context(), server.DB, testutil.StartTime))

	assert.Equal(t, 1, server.CountRows("users"))
}
