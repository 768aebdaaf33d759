package publication_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/internal/publication"
)

type hashVectors struct {
	Chapters []struct{ Title, Body, Hash string }
	Works    []struct {
		publication.WorkContent
		Hash string
	}
}

func readHashVectors(t *testing.T) hashVectors {
	t.Helper()
	content, err := os.ReadFile("testdata/hashes.json")
	require.NoError(t, err)
	var vectors hashVectors
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors.Chapters)
	require.NotEmpty(t, vectors.Works)
	return vectors
}

func TestHashChapterMatchesSharedVectors(t *testing.T) {
	for _, vector := range readHashVectors(t).Chapters {
		assert.Equal(t, vector.Hash, publication.HashChapter(vector.Title, vector.Body), vector.Title)
	}
}

func TestHashWorkMatchesSharedVectors(t *testing.T) {
	for _, vector := range readHashVectors(t).Works {
		assert.Equal(t, vector.Hash, publication.HashWork(vector.WorkContent), vector.Title)
	}
}
