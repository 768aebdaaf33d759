package reading_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

func getWorkIDs(entries []api.LibraryEntry) []uuid.UUID {
	workIDs := make([]uuid.UUID, len(entries))
	for index, entry := range entries {
		workIDs[index] = entry.WorkID
	}
	return workIDs
}

func (f fixture) saveAnotherWork(options ...func(*model.Work)) model.Work {
	work, _ := f.CreatePublishedWork(f.author, options...)
	saveWork(f.reader, work)
	return work
}

func TestLibraryIsPrivate(t *testing.T) {
	f := newFixture(t)
	saveWork(f.CreateUser(), f.work)

	assert.Empty(t, f.listLibrary(""))
}

func TestSavingTwiceCountsOnce(t *testing.T) {
	f := newFixture(t)

	saveWork(f.reader, f.work)
	saveWork(f.reader, f.work)

	assert.Equal(t, 1, f.getWork().SaveCount)
}

func TestLibrarySortsByLastOpened(t *testing.T) {
	f := newFixture(t)
	saveWork(f.reader, f.work)
	f.Clock.Advance(time.Minute)
	savedLater := f.saveAnotherWork()
	f.Clock.Advance(time.Minute)

	recordRead(f.reader, f.chapter)

	assert.Equal(t, []uuid.UUID{f.work.ID, savedLater.ID}, getWorkIDs(f.listLibrary("")))
}

func TestLibraryNumbersTheLastReadChapterAmongPublishedOnes(t *testing.T) {
	f := newFixture(t)
	f.CreateChapter(f.work)
	chapter := f.publishChapter()
	saveWork(f.reader, f.work)
	saveProgress(f.reader, chapter, 40, f.Clock.Now())

	entry := f.listLibrary("")[0]

	assert.Equal(t, &api.LibraryChapter{Title: chapter.Title, Number: 2}, entry.ProgressChapter)
	assert.InDelta(t, 40, entry.Progress.OffsetPct, 0)
}

func TestLibraryCountsChaptersPublishedSinceTheLastOpening(t *testing.T) {
	f := newFixture(t)
	saveWork(f.reader, f.work)
	recordRead(f.reader, f.publishChapter())
	f.publishChapter()
	f.publishChapter()

	assert.Equal(t, 2, f.listLibrary("")[0].NewChapterCount)
}

func TestLibraryNewChaptersViewKeepsOnlyWorksWithNewChapters(t *testing.T) {
	f := newFixture(t)
	saveWork(f.reader, f.work)
	f.saveAnotherWork()
	f.publishChapter()

	assert.Equal(t, []uuid.UUID{f.work.ID}, getWorkIDs(f.listLibrary("?view=new_chapters")))
}

func TestLibraryRecentViewListsReadWorksThatAreNotSaved(t *testing.T) {
	f := newFixture(t)
	f.saveAnotherWork()
	saveProgress(f.reader, f.chapter, 10, f.Clock.Now())

	assert.Equal(t, []uuid.UUID{f.work.ID}, getWorkIDs(f.listLibrary("?view=recent")))
}

func TestLibraryFilterMatchesTitlesLiterally(t *testing.T) {
	f := newFixture(t)
	saveWork(f.reader, f.work)
	match := f.saveAnotherWork(func(work *model.Work) { work.Title = "100% Salt" })

	assert.Equal(t, []uuid.UUID{match.ID}, getWorkIDs(f.listLibrary("?q=%25+salt")))
}

func TestLibraryKeepsAnUnpublishedWorkAsUnavailable(t *testing.T) {
	f := newFixture(t)
	saveWork(f.reader, f.work)
	f.unpublishWork()

	entries := f.listLibrary("")

	require.Len(t, entries, 1)
	assert.Equal(t, api.AvailabilityUnavailable, entries[0].Availability)
	assert.Nil(t, entries[0].Work)
}

func TestLibraryHidesAWorkThatBecameMatureFromAMinor(t *testing.T) {
	f := newFixture(t)
	f.reader = f.CreateUser(testutil.WithAge(17))
	saveWork(f.reader, f.work)
	f.author.Patch("/works/"+f.work.ID.String(), testutil.JSON{"contentRating": "mature"}).RequireStatus(http.StatusOK)

	entry := f.listLibrary("")[0]

	assert.Equal(t, api.AvailabilityAgeRestricted, entry.Availability)
	assert.Nil(t, entry.Work)
}

func TestUnsavingNeedsNoAccess(t *testing.T) {
	f := newFixture(t)
	saveWork(f.reader, f.work)
	f.unpublishWork()

	f.reader.Delete("/library/" + f.work.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.listLibrary(""))
}

func TestLibraryPagesListEachWorkOnce(t *testing.T) {
	f := newFixture(t)
	expectedIDs := make([]uuid.UUID, 55)
	for index := range expectedIDs {
		expectedIDs[index] = f.saveAnotherWork().ID
	}

	firstPage := testutil.Decode[api.LibraryEntryList](f.reader.Get("/library"))
	require.NotNil(t, firstPage.NextPage)
	secondPage := f.listLibrary("?page=" + *firstPage.NextPage)

	assert.ElementsMatch(t, expectedIDs, append(getWorkIDs(firstPage.Items), getWorkIDs(secondPage)...))
}
