package searchindex_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"talewick/server/internal/searchindex"
	"talewick/server/internal/testutil"
)

func queryStrings(t *testing.T, db *gorm.DB, query string) []string {
	t.Helper()
	var values []string
	require.NoError(t, db.Raw(query).Scan(&values).Error)
	return values
}

func TestRebuildMatchesIncrementalIndexing(t *testing.T) {
	const documentsQuery = `SELECT concat(id, terms) FROM work_search_documents
		UNION ALL SELECT concat(id, terms) FROM author_search_documents`
	server := testutil.NewServer(t)
	server.CreatePublishedWork(server.CreateUser())
	server.CreateUser()
	expected := queryStrings(t, server.DB, documentsQuery)

	require.NoError(t, searchindex.Rebuild(t.Context(), server.DB))

	require.Len(t, expected, 2)
	assert.Equal(t, expected, queryStrings(t, server.DB, documentsQuery))
}

func TestRebuildRestoresTheIndexes(t *testing.T) {
	const indexesQuery = "SELECT indexdef FROM pg_indexes WHERE tablename LIKE '%search_documents' ORDER BY 1"
	db := testutil.NewDatabase(t)
	expected := queryStrings(t, db, indexesQuery)

	require.NoError(t, searchindex.Rebuild(t.Context(), db))

	assert.Equal(t, expected, queryStrings(t, db, indexesQuery))
}

func TestRebuildAssignsTiersByPopularity(t *testing.T) {
	server := testutil.NewServer(t)
	require.NoError(t, server.DB.Exec(`INSERT INTO works (id, author_id, save_count, created_at, updated_at)
		SELECT gen_random_uuid(), ?, save_count, now(), now() FROM generate_series(1, 2100) AS save_count`,
		server.CreateUser().ID).Error)

	require.NoError(t, searchindex.Rebuild(t.Context(), server.DB))

	tiers := queryStrings(t, server.DB, `SELECT format('tier %s: %s to %s', tier, min(popularity), max(popularity))
		FROM work_search_documents GROUP BY tier ORDER BY tier`)
	assert.Equal(t, []string{"tier 0: 101 to 2100", "tier 1: 1 to 100"}, tiers)
}
