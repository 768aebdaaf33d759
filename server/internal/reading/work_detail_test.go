package reading_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/internal/testutil"
)

func TestGetWorkListsOnlyPublishedChaptersInOrder(t *testing.T) {
	f := newFixture(t)
	f.CreateChapter(f.work)
	third := f.publishChapter()

	chapters := f.getWork().Chapters

	require.Len(t, chapters, 2)
	assert.Equal(t, []uuid.UUID{f.chapter.ID, third.ID}, []uuid.UUID{chapters[0].ID, chapters[1].ID})
}

func TestGetWorkLeavesOutOtherReadersState(t *testing.T) {
	f := newFixture(t)
	other := f.CreateUser()
	saveWork(other, f.work)
	recordRead(other, f.chapter)
	rateWork(other, f.work, 4).RequireStatus(http.StatusNoContent)
	saveProgress(other, f.chapter, 40, f.Clock.Now())

	state := f.getWork().Viewer

	assert.False(t, state.IsSaved)
	assert.False(t, state.CanRate)
	assert.Nil(t, state.Stars)
	assert.Nil(t, state.Progress)
	assert.Empty(t, state.ReadChapterIds)
}

func TestGetWorkMarksEachReadChapterOnce(t *testing.T) {
	f := newFixture(t)
	f.publishChapter()
	recordRead(f.reader, f.chapter)
	f.Clock.Advance(24 * time.Hour)
	recordRead(f.reader, f.chapter)

	assert.Equal(t, []uuid.UUID{f.chapter.ID}, f.getWork().Viewer.ReadChapterIds)
}

func TestGetWorkNamesTheNextScheduledChapterTime(t *testing.T) {
	f := newFixture(t)
	draft := f.CreateChapter(f.work)
	scheduledAt := f.Clock.Now().Add(time.Hour)
	f.author.Post("/chapters/"+draft.ID.String()+"/publish",
		testutil.JSON{"revision": 1, "rightsConfirmed": true, "scheduledAt": scheduledAt}).RequireStatus(http.StatusOK)

	nextChapterAt := f.getWork().NextChapterAt

	require.NotNil(t, nextChapterAt)
	assert.WithinDuration(t, scheduledAt, *nextChapterAt, 0)
}
