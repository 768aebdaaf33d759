package searchindex_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"talewick/server/internal/discovery"
	"talewick/server/internal/testutil"
)

func TestMergeSweepEmptiesPendingList(t *testing.T) {
	server := testutil.NewServer(t)
	server.CreatePublishedWork(server.CreateUser())

	server.RunSweep(discovery.MergeSearchTermsSweep)

	remainingPageCounts := queryStrings(t, server.DB, "SELECT gin_clean_pending_list('work_search_documents_tier_3_idx')::text")
	assert.Equal(t, []string{"0"}, remainingPageCounts)
}
