package work_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
	"talewick/server/internal/work"
)

func TestPushOnRevisionZeroAppendsChapter(t *testing.T) {
	f := newDraftFixture(t)
	chapterID := uuid.New()

	result := testutil.Decode[api.ChapterPushResult](f.author.Put(buildChapterPath(chapterID, ""), f.newPush(0, "雨停了 at last")))

	assert.Equal(t, 1, result.Revision)
	assert.Equal(t, []uuid.UUID{f.chapter.ID, chapterID}, f.listChapterIDs())
	assert.Equal(t, 5, f.getWorkingCopy(chapterID).WordCount)
}

func TestPushStoresTextExactly(t *testing.T) {
	f := newDraftFixture(t)
	body := "\t'); DROP TABLE works; -- $1 ? @name {\"a\",NULL} \\ 𠮷\r\n "

	result := testutil.Decode[api.ChapterPushResult](f.author.Put(buildChapterPath(f.chapter.ID, ""), f.newPush(1, body)))

	assert.Equal(t, 2, result.Revision)
	assert.Equal(t, body, f.getWorkingCopy(f.chapter.ID).Body)
}

func TestPushOnStaleRevisionReturnsServerChapter(t *testing.T) {
	f := newDraftFixture(t)
	f.saveText(f.chapter.ID, "From device B.")

	for _, baseRevision := range []int{0, 1, 3} {
		problem := f.author.Put(buildChapterPath(f.chapter.ID, ""), f.newPush(baseRevision, "From device A.")).
			RequireProblem(http.StatusConflict, api.ErrorCodeRevisionConflict)

		assert.Equal(t, "From device B.", problem.Chapter.Body)
		assert.Equal(t, 2, problem.Chapter.Revision)
	}
}

func TestConcurrentPushesOnOneRevisionHaveOneSuccess(t *testing.T) {
	f := newDraftFixture(t)

	for baseRevision, chapterID := range []uuid.UUID{uuid.New(), f.chapter.ID} {
		countByStatus := sendConcurrently(20, func(index int) *testutil.Response {
			return f.author.Put(buildChapterPath(chapterID, ""), f.newPush(baseRevision, fmt.Sprint("Text ", index)))
		})

		assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 19}, countByStatus)
		assert.Equal(t, baseRevision+1, f.getWorkingCopy(chapterID).Revision)
	}
	assert.Len(t, f.listVersions(f.chapter.ID), 1)
}

func TestConcurrentRepeatsOfOnePushAllSucceed(t *testing.T) {
	f := newDraftFixture(t)
	push := f.newPush(1, "One.")

	countByStatus := sendConcurrently(20, func(int) *testutil.Response { return f.author.Put(buildChapterPath(f.chapter.ID, ""), push) })

	assert.Equal(t, map[int]int{http.StatusOK: 20}, countByStatus)
	assert.Equal(t, 2, f.getWorkingCopy(f.chapter.ID).Revision)
}

func TestConcurrentlyCreatedChaptersAreAllAppended(t *testing.T) {
	f := newDraftFixture(t)

	countByStatus := sendConcurrently(10, func(int) *testutil.Response {
		return f.author.Put(buildChapterPath(uuid.New(), ""), f.newPush(0, "New."))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 10}, countByStatus)
	assert.Len(t, f.listChapterIDs(), 11)
}

func TestRepeatedPushReturnsFirstResultAfterLaterPushes(t *testing.T) {
	f := newDraftFixture(t)
	chapterID := uuid.New()
	path := buildChapterPath(chapterID, "")
	pushes := []api.ChapterPushRequest{f.newPush(0, "One."), f.newPush(1, "One. Two."), f.newPush(2, "One. Two. Three.")}
	for _, push := range pushes {
		f.author.Put(path, push).RequireStatus(http.StatusOK)
	}

	for _, push := range pushes {
		assert.Equal(t, push.BaseRevision+1, testutil.Decode[api.ChapterPushResult](f.author.Put(path, push)).Revision)
	}
	assert.Equal(t, "One. Two. Three.", f.getWorkingCopy(chapterID).Body)
}

func TestPushLeavesPublishedCopyUnchanged(t *testing.T) {
	f := newPublishedFixture(t)

	f.saveText(f.chapter.ID, "A half-typed sen")

	assert.Equal(t, f.chapter.Body, f.getPublishedCopy(f.chapter.ID).Body)
	assert.Equal(t, new(1), f.getOwnWork().Chapters[0].PublishedRevision)
}

func TestPushIsAcceptedInTrash(t *testing.T) {
	f := newDraftFixture(t)
	f.author.Delete(buildChapterPath(f.chapter.ID, "")).RequireStatus(http.StatusNoContent)
	f.author.Delete(f.buildWorkPath("")).RequireStatus(http.StatusNoContent)

	f.saveText(f.chapter.ID, "Written offline.")

	saved := f.getWorkingCopy(f.chapter.ID)
	assert.Equal(t, "Written offline.", saved.Body)
	assert.NotNil(t, saved.DeletedAt)
}

func TestPushToPurgedChapterIsNotFound(t *testing.T) {
	f := newDraftFixture(t)

	f.author.Put(buildChapterPath(uuid.New(), ""), f.newPush(3, "Text.")).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestPushCannotTakeOverChapterOfAnotherAuthor(t *testing.T) {
	f := newDraftFixture(t)
	otherWork := f.CreateWork(f.reader)

	for _, workID := range []uuid.UUID{f.work.ID, otherWork.ID} {
		for baseRevision := range 2 {
			push := f.newPush(baseRevision, "Mine now.")
			push.WorkID = workID

			f.reader.Put(buildChapterPath(f.chapter.ID, ""), push).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
		}
	}
	assert.Equal(t, f.chapter.Body, f.getWorkingCopy(f.chapter.ID).Body)
}

func TestBodyLimitCountsCodePoints(t *testing.T) {
	f := newDraftFixture(t)
	body := strings.Repeat("𠮷", model.MaxChapterBodyLength)

	f.author.Put(buildChapterPath(f.chapter.ID, ""), f.newPush(1, body)).RequireStatus(http.StatusOK)
	f.author.Put(buildChapterPath(f.chapter.ID, ""), f.newPush(2, body+"a")).RequireInvalidField("body")
}

func TestChapterLimitExcludesTrash(t *testing.T) {
	f := newDraftFixture(t)
	require.NoError(t, f.DB.Exec(`
		INSERT INTO chapters (id, work_id, index, title, body, word_count, revision, updated_at)
		SELECT gen_random_uuid(), ?, number, '', '', 0, 1, now() FROM generate_series(1, 4999) AS number`, f.work.ID).Error)

	requireCause(t, f.author.Put(buildChapterPath(uuid.New(), ""), f.newPush(0, "")), "too_many_chapters")
	f.author.Delete(buildChapterPath(f.chapter.ID, "")).RequireStatus(http.StatusNoContent)
	f.author.Put(buildChapterPath(uuid.New(), ""), f.newPush(0, "")).RequireStatus(http.StatusOK)
	requireCause(t, f.author.Post(buildChapterPath(f.chapter.ID, "/restore"), nil), "too_many_chapters")
}

func TestPushNotifiesAuthorsOtherDevices(t *testing.T) {
	f := newDraftFixture(t)
	socket := f.OpenSocket(f.author)

	f.saveText(f.chapter.ID, "Edited.")

	assert.Equal(t, api.LiveEvent{Type: api.LiveEventTypeChapterEdited, WorkID: &f.work.ID, ChapterID: &f.chapter.ID}, socket.ReadEvent())
}

func TestMutationsArePurgedAfterThirtyDays(t *testing.T) {
	f := newDraftFixture(t)
	f.saveText(f.chapter.ID, "Old.")
	f.Clock.Advance(29 * day)
	f.saveText(f.chapter.ID, "Recent.")
	f.Clock.Advance(2 * day)

	f.RunSweep(work.PurgeMutationsSweep)

	assert.Equal(t, 1, f.CountRows("chapter_mutations"))
}
