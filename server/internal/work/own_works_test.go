package work_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/testutil"
)

func TestListOwnWorksPagesThroughEachWorkOnce(t *testing.T) {
	f := newDraftFixture(t)
	f.CreateWork(f.reader)
	expected := []uuid.UUID{f.work.ID}
	for range 24 {
		expected = append(expected, f.CreateWork(f.author).ID)
	}

	first := testutil.Decode[api.OwnWorkList](f.author.Get("/me/works"))
	second := testutil.Decode[api.OwnWorkList](f.author.Get("/me/works?page=" + *first.NextPage))

	var listed []uuid.UUID
	for _, item := range append(first.Items, second.Items...) {
		listed = append(listed, item.ID)
	}
	assert.ElementsMatch(t, expected, listed)
	assert.Nil(t, second.NextPage)
}

func TestOwnWorkTotalsCoverWorkingCopies(t *testing.T) {
	f := newPublishedFixture(t)
	second := f.CreateChapter(f.work)
	f.Clock.Advance(time.Hour)

	f.saveText(second.ID, "Three more words")

	detail := f.getOwnWork()
	assert.Equal(t, 2, detail.ChapterCount)
	assert.Equal(t, f.chapter.WordCount+3, detail.WordCount)
	assert.Equal(t, f.Clock.Now(), detail.UpdatedAt)
}

func TestChangeTokenDiffersAfterEachChange(t *testing.T) {
	f := newPublishedFixture(t)
	second := f.CreateChapter(f.work)
	changes := []func(){
		func() { f.author.Patch(f.buildWorkPath(""), testutil.JSON{"completion": "complete"}) },
		func() { f.saveText(second.ID, second.Body) },
		func() { f.reorderChapters(second.ID) },
		func() { f.scheduleChapter(second.ID, 2, day) },
		func() { f.publishChapter(second.ID, 2) },
		func() { f.author.Post(buildChapterPath(second.ID, "/unpublish"), nil) },
		func() { f.author.Delete(buildChapterPath(second.ID, "")) },
	}

	for index, applyChange := range changes {
		previous := f.getOwnWork().ChangeToken
		require.Equal(t, previous, testutil.Decode[api.OwnWorkList](f.author.Get("/me/works")).Items[0].ChangeToken)

		applyChange()

		assert.NotEqual(t, previous, f.getOwnWork().ChangeToken, "change %d", index)
	}
}

func TestListOwnChaptersReturnsWorkingCopiesOutsideTrash(t *testing.T) {
	f := newPublishedFixture(t)
	f.saveText(f.chapter.ID, "Edited.")
	f.author.Delete(buildChapterPath(f.CreateChapter(f.work).ID, "")).RequireStatus(http.StatusNoContent)

	page := testutil.Decode[api.OwnChapterList](f.author.Get("/me" + f.buildWorkPath("/chapters")))

	require.Len(t, page.Items, 1)
	assert.Equal(t, "Edited.", page.Items[0].Body)
}

func (f fixture) reorderChapters(chapterIDs ...uuid.UUID) {
	f.t.Helper()
	f.author.Put(f.buildWorkPath("/chapter-order"), api.ChapterOrderRequest{ChapterIds: chapterIDs}).RequireStatus(http.StatusNoContent)
}

func TestReorderIgnoresUnknownIDsAndAppendsMissingOnes(t *testing.T) {
	f := newDraftFixture(t)
	second, third, fourth := f.CreateChapter(f.work), f.CreateChapter(f.work), f.CreateChapter(f.work)

	f.reorderChapters(fourth.ID, uuid.New(), second.ID, fourth.ID)

	assert.Equal(t, []uuid.UUID{fourth.ID, second.ID, f.chapter.ID, third.ID}, f.listChapterIDs())
}

func TestRestoredChapterKeepsItsPositionAfterReorder(t *testing.T) {
	f := newDraftFixture(t)
	second, third := f.CreateChapter(f.work), f.CreateChapter(f.work)
	f.author.Delete(buildChapterPath(second.ID, "")).RequireStatus(http.StatusNoContent)
	f.reorderChapters(third.ID, f.chapter.ID)

	f.author.Post(buildChapterPath(second.ID, "/restore"), nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []uuid.UUID{third.ID, second.ID, f.chapter.ID}, f.listChapterIDs())
}

func TestReorderIsRecordedOnlyWhenReadersSeeIt(t *testing.T) {
	f := newPublishedFixture(t)
	published, draft := f.CreateChapter(f.work), f.CreateChapter(f.work)
	f.Publish(f.work, published)
	recordCount := len(f.listRecords())

	f.reorderChapters(draft.ID)
	assert.Len(t, f.listRecords(), recordCount)

	f.reorderChapters(published.ID)
	assert.Len(t, f.listRecords(), recordCount+1)
}
