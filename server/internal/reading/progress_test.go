package reading_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/internal/testutil"
)

func TestProgressKeepsTheOffsetAndTheAnchorText(t *testing.T) {
	f := newFixture(t)

	saveProgress(f.reader, f.chapter, 40.5, f.Clock.Now())

	progress := f.getWork().Viewer.Progress
	require.NotNil(t, progress)
	assert.InDelta(t, 40.5, progress.OffsetPct, 0)
	assert.Equal(t, "Dusk.", progress.AnchorText)
}

func TestOlderProgressFromAnotherDeviceIsIgnored(t *testing.T) {
	f := newFixture(t)
	laterChapter := f.publishChapter()
	saveProgress(f.reader, laterChapter, 10, f.Clock.Now())

	saveProgress(f.reader, f.chapter, 90, f.Clock.Now().Add(-time.Hour))

	assert.Equal(t, laterChapter.ID, f.getWork().Viewer.Progress.ChapterID)
}

func TestProgressFromAFastClockDoesNotBlockLaterWrites(t *testing.T) {
	f := newFixture(t)
	saveProgress(f.reader, f.chapter, 10, f.Clock.Now().AddDate(1, 0, 0))
	f.Clock.Advance(time.Minute)

	saveProgress(f.reader, f.chapter, 60, f.Clock.Now())

	assert.InDelta(t, 60, f.getWork().Viewer.Progress.OffsetPct, 0)
}

func TestProgressIsKeptForAChapterThatWasWithdrawn(t *testing.T) {
	f := newFixture(t)
	withdrawn := f.publishChapter()
	f.author.Post("/chapters/"+withdrawn.ID.String()+"/unpublish", nil).RequireStatus(http.StatusOK)

	saveProgress(f.reader, withdrawn, 30, f.Clock.Now())

	assert.Equal(t, withdrawn.Index, f.getWork().Viewer.Progress.ChapterIndex)
}

func TestProgressRefusesAChapterOfAnotherWork(t *testing.T) {
	f := newFixture(t)
	_, otherChapter := f.CreatePublishedWork(f.author)

	f.reader.Put("/progress", testutil.JSON{
		"workId": f.work.ID, "chapterId": otherChapter.ID, "offsetPct": 1, "updatedAt": f.Clock.Now(),
	}).RequireProblem(http.StatusNotFound, "not_found")
}

func TestProgressRefusesATimeBefore1970(t *testing.T) {
	f := newFixture(t)

	f.reader.Put("/progress", testutil.JSON{
		"workId": f.work.ID, "chapterId": f.chapter.ID, "offsetPct": 1, "updatedAt": "0000-01-01T00:00:00+01:00",
	}).RequireInvalidField("updatedAt")
}
