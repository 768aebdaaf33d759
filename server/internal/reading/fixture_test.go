package reading_test

import (
	"net/http"
	"testing"
	"time"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

// fixture is a published work with one chapter, its author and a reader who has not opened it.
type fixture struct {
	*testutil.Server
	t              *testing.T
	author, reader *testutil.User
	work           model.Work
	chapter        model.Chapter
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := testutil.NewServer(t)
	author := server.CreateUser()
	work, chapter := server.CreatePublishedWork(author)
	return fixture{Server: server, t: t, author: author, reader: server.CreateUser(), work: work, chapter: chapter}
}

// publishChapter appends a published chapter to the work, one minute later.
func (f fixture) publishChapter(options ...func(*model.Chapter)) model.Chapter {
	f.Clock.Advance(time.Minute)
	chapter := f.CreateChapter(f.work, options...)
	f.Publish(f.work, chapter)
	return chapter
}

func (f fixture) unpublishWork() {
	f.author.Post("/works/"+f.work.ID.String()+"/unpublish", nil).RequireStatus(http.StatusOK)
}

func (f fixture) getWork() api.WorkDetail {
	return testutil.Decode[api.WorkDetail](f.reader.Get("/works/" + f.work.ID.String()))
}

func (f fixture) listLibrary(query string) []api.LibraryEntry {
	return testutil.Decode[api.LibraryEntryList](f.reader.Get("/library" + query)).Items
}

func saveWork(user *testutil.User, work model.Work) {
	user.Put("/library/"+work.ID.String(), nil).RequireStatus(http.StatusNoContent)
}

func recordRead(user *testutil.User, chapter model.Chapter) {
	user.Post("/read-events", testutil.JSON{"chapterId": chapter.ID}).RequireStatus(http.StatusNoContent)
}

func rateWork(user *testutil.User, work model.Work, stars float64) *testutil.Response {
	return user.Put("/ratings", testutil.JSON{"workId": work.ID, "stars": stars})
}

func saveProgress(user *testutil.User, chapter model.Chapter, offsetPct float64, updatedAt time.Time) {
	user.Put("/progress", testutil.JSON{
		"workId": chapter.WorkID, "chapterId": chapter.ID, "offsetPct": offsetPct, "anchorText": "Dusk.", "updatedAt": updatedAt,
	}).RequireStatus(http.StatusNoContent)
}
