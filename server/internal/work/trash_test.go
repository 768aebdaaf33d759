package work_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/testutil"
	"talewick/server/internal/work"
)

func listTrash(user *testutil.User) []api.TrashItem {
	return testutil.Decode[api.TrashItemList](user.Get("/me/trash")).Items
}

func TestDeletedWorkIsOnlyInAuthorsTrash(t *testing.T) {
	f := newPublishedFixture(t)

	f.author.Delete(f.buildWorkPath("")).RequireStatus(http.StatusNoContent)

	f.reader.Get(f.buildWorkPath("")).RequireStatus(http.StatusNotFound)
	f.author.Get("/me" + f.buildWorkPath("")).RequireStatus(http.StatusNotFound)
	assert.Empty(t, testutil.Decode[api.OwnWorkList](f.author.Get("/me/works")).Items)
	assert.Empty(t, listTrash(f.reader))
	assert.Equal(t, []api.TrashItem{{
		Type: api.TrashItemTypeWork, ID: f.work.ID, Title: f.work.Title, WorkID: f.work.ID, WorkTitle: f.work.Title,
		WordCount: f.chapter.WordCount, DeletedAt: f.Clock.Now(), PurgeAt: f.Clock.Now().Add(30 * day),
	}}, listTrash(f.author))
}

func TestDeletedChapterIsHiddenFromReaders(t *testing.T) {
	f := newPublishedFixture(t)
	f.Publish(f.work, f.CreateChapter(f.work))

	f.author.Delete(buildChapterPath(f.chapter.ID, "")).RequireStatus(http.StatusNoContent)

	f.reader.Get(buildChapterPath(f.chapter.ID, "")).RequireStatus(http.StatusNotFound)
	assert.Equal(t, 1, f.getReadableWork().ChapterCount)
	assert.Equal(t, api.TrashItemTypeChapter, listTrash(f.author)[0].Type)
}

// forEachTrashTarget runs test once with the path of the fixture's work and once with that of its chapter.
func forEachTrashTarget(t *testing.T, test func(t *testing.T, f fixture, path string)) {
	t.Helper()
	t.Run("work", func(t *testing.T) {
		f := newPublishedFixture(t)
		test(t, f, f.buildWorkPath(""))
	})
	t.Run("chapter", func(t *testing.T) {
		f := newPublishedFixture(t)
		test(t, f, buildChapterPath(f.chapter.ID, ""))
	})
}

func TestRestoreReturnsPublishedTextWithItsDate(t *testing.T) {
	forEachTrashTarget(t, func(t *testing.T, f fixture, path string) {
		f.author.Delete(path).RequireStatus(http.StatusNoContent)
		f.Clock.Advance(30*day - time.Second)
		f.RunSweep(work.PurgeTrashSweep)

		for range 2 {
			f.author.Post(path+"/restore", nil).RequireStatus(http.StatusNoContent)
		}

		assert.Equal(t, testutil.StartTime, f.getReadableWork().LastChapterPublishedAt)
		records := f.listRecords()
		require.Len(t, records, 4)
		assert.Equal(t, api.PublicationActionPublish, records[0].Action)
		assert.Equal(t, api.PublicationActionUnpublish, records[1].Action)
	})
}

func TestRestoreNotifiesLibraries(t *testing.T) {
	forEachTrashTarget(t, func(t *testing.T, f fixture, path string) {
		f.reader.Put("/library/"+f.work.ID.String(), nil).RequireStatus(http.StatusNoContent)
		socket := f.OpenSocket(f.reader)
		f.author.Delete(path).RequireStatus(http.StatusNoContent)
		require.Equal(t, api.LiveEventTypeWorkUnavailable, socket.ReadEvent().Type)

		f.author.Post(path+"/restore", nil).RequireStatus(http.StatusNoContent)

		assert.Equal(t, api.LiveEventTypeChapterPublished, socket.ReadEvent().Type)
	})
}

func TestRepeatedDeleteKeepsFirstTime(t *testing.T) {
	forEachTrashTarget(t, func(t *testing.T, f fixture, path string) {
		f.author.Delete(path).RequireStatus(http.StatusNoContent)
		f.Clock.Advance(day)

		f.author.Delete(path).RequireStatus(http.StatusNoContent)

		assert.Equal(t, testutil.StartTime, listTrash(f.author)[0].DeletedAt)
	})
}

func TestTrashExpiresAfterThirtyDays(t *testing.T) {
	forEachTrashTarget(t, func(t *testing.T, f fixture, path string) {
		f.author.Delete(path).RequireStatus(http.StatusNoContent)
		f.Clock.Advance(30 * day)

		assert.Empty(t, listTrash(f.author))
		f.author.Post(path+"/restore", nil).RequireStatus(http.StatusNotFound)
		f.RunSweep(work.PurgeTrashSweep)
		assert.Zero(t, f.CountRows("chapters"))
	})
}

func TestTrashedTextCannotBePublished(t *testing.T) {
	forEachTrashTarget(t, func(_ *testing.T, f fixture, path string) {
		f.author.Delete(path).RequireStatus(http.StatusNoContent)

		f.publishChapter(f.chapter.ID, 1).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	})
}

func TestPurgingWorkKeepsItsClaims(t *testing.T) {
	f := newPublishedFixture(t)
	f.takeDown()
	f.author.Delete(f.buildWorkPath("")).RequireStatus(http.StatusNoContent)
	f.Clock.Advance(30 * day)

	f.RunSweep(work.PurgeTrashSweep)

	assert.Zero(t, f.CountRows("works"))
	assert.Equal(t, 1, f.CountRows("claims"))
}
