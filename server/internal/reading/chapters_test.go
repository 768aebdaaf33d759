package reading_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

func (f fixture) getChapter() *testutil.Response {
	return f.reader.Get("/chapters/" + f.chapter.ID.String())
}

func (f fixture) revalidateChapter(etag string) *testutil.Response {
	request := httptest.NewRequestWithContext(f.t.Context(), http.MethodGet, "/chapters/"+f.chapter.ID.String(), nil)
	request.Header.Set("If-None-Match", etag)
	return f.reader.Do(request)
}

func (f fixture) editChapter(body string) {
	f.author.Put("/chapters/"+f.chapter.ID.String(), testutil.JSON{
		"workId": f.work.ID, "title": f.chapter.Title, "body": body, "baseRevision": 1, "mutationId": uuid.New(),
	}).RequireStatus(http.StatusOK)
}

func TestGetChapterReturnsThePublishedCopyAfterAnEdit(t *testing.T) {
	f := newFixture(t)
	f.editChapter("A half-typed sente")

	assert.Equal(t, f.chapter.Body, testutil.Decode[api.Chapter](f.getChapter()).Body)
}

func TestGetChapterRefusesADraftChapterOfAPublishedWork(t *testing.T) {
	f := newFixture(t)
	draft := f.CreateChapter(f.work)

	f.reader.Get("/chapters/"+draft.ID.String()).RequireProblem(http.StatusNotFound, "not_found")
}

func TestGetChapterAnswersNotModifiedForTheCurrentETag(t *testing.T) {
	f := newFixture(t)
	etag := f.getChapter().Header().Get("ETag")

	f.revalidateChapter(etag).RequireStatus(http.StatusNotModified)
}

func TestGetChapterReturnsRepublishedTextForAnOldETag(t *testing.T) {
	f := newFixture(t)
	etag := f.getChapter().Header().Get("ETag")
	f.editChapter("Revised.")
	f.author.Post("/chapters/"+f.chapter.ID.String()+"/publish", testutil.JSON{"revision": 2, "rightsConfirmed": true}).
		RequireStatus(http.StatusOK)

	assert.Equal(t, "Revised.", testutil.Decode[api.Chapter](f.revalidateChapter(etag)).Body)
}

func TestGetChapterChecksAccessBeforeTheETag(t *testing.T) {
	f := newFixture(t)
	etag := f.getChapter().Header().Get("ETag")
	f.unpublishWork()

	f.revalidateChapter(etag).RequireProblem(http.StatusNotFound, "not_found")
}

func TestListPublishedChaptersSplitsLongChaptersAcrossPages(t *testing.T) {
	f := newFixture(t)
	withLongBody := func(chapter *model.Chapter) { chapter.Body = strings.Repeat("雾", 400_000) }
	f.publishChapter(withLongBody)
	last := f.publishChapter(withLongBody)
	path := "/works/" + f.work.ID.String() + "/chapters"

	firstPage := testutil.Decode[api.ChapterList](f.reader.Get(path))
	require.NotNil(t, firstPage.NextPage)
	secondPage := testutil.Decode[api.ChapterList](f.reader.Get(path + "?page=" + *firstPage.NextPage))

	assert.Len(t, firstPage.Items, 2)
	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, last.ID, secondPage.Items[0].ID)
	assert.Nil(t, secondPage.NextPage)
}
