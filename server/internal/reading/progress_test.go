package reading_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

// saveOpening sends the position of a device that entered the Reader at chapter, knowing of no move after movedAt.
func (f *fixture) saveOpening(chapter model.Chapter, movedAt, updatedAt time.Time) {
	f.reader.Put("/progress", testutil.JSON{
		"workId": f.work.ID, "chapterId": chapter.ID, "offsetPct": 0, "updatedAt": updatedAt, "movedAt": movedAt,
	}).RequireStatus(http.StatusNoContent)
}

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

func TestOpeningDoesNotReplaceAMoveThatItsDeviceDidNotKnow(t *testing.T) {
	f := newFixture(t)
	laterChapter := f.publishChapter()
	saveProgress(f.reader, laterChapter, 40, f.Clock.Now().Add(-time.Hour))

	f.saveOpening(f.chapter, f.Clock.Now().Add(-2*time.Hour), f.Clock.Now())

	assert.Equal(t, laterChapter.ID, f.getWork().Viewer.Progress.ChapterID)
}

func TestOpeningReplacesTheMoveThatItsDeviceKnew(t *testing.T) {
	f := newFixture(t)
	laterChapter, moveTime := f.publishChapter(), f.Clock.Now().Add(-time.Hour)
	saveProgress(f.reader, f.chapter, 100, moveTime)

	f.saveOpening(laterChapter, moveTime, f.Clock.Now())

	progress := f.getWork().Viewer.Progress
	assert.Equal(t, laterChapter.ID, progress.ChapterID)
	require.NotNil(t, progress.MovedAt)
	assert.WithinDuration(t, moveTime, *progress.MovedAt, time.Microsecond)
}

func TestMoveThatWasQueuedOfflineReplacesALaterOpening(t *testing.T) {
	f := newFixture(t)
	laterChapter := f.publishChapter()
	f.saveOpening(f.chapter, time.Unix(0, 0), f.Clock.Now())

	saveProgress(f.reader, laterChapter, 40, f.Clock.Now().Add(-time.Hour))

	progress := f.getWork().Viewer.Progress
	assert.Equal(t, laterChapter.ID, progress.ChapterID)
	assert.Nil(t, progress.MovedAt)
}

func TestNewerOfTwoOpeningsAfterTheSameMoveWins(t *testing.T) {
	f := newFixture(t)
	laterChapter, moveTime := f.publishChapter(), f.Clock.Now().Add(-2*time.Hour)
	f.saveOpening(laterChapter, moveTime, f.Clock.Now())

	f.saveOpening(f.chapter, moveTime, f.Clock.Now().Add(-time.Hour))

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

func TestProgressRefusesAMoveBefore1970(t *testing.T) {
	f := newFixture(t)

	f.reader.Put("/progress", testutil.JSON{
		"workId": f.work.ID, "chapterId": f.chapter.ID, "offsetPct": 1, "updatedAt": f.Clock.Now(), "movedAt": "0000-01-01T00:00:00+01:00",
	}).RequireInvalidField("movedAt")
}
