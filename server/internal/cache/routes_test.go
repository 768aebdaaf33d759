package cache_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/discovery"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

const (
	newPath     = "/works?list=new"
	updatedPath = "/works?list=updated"
	searchPath  = "/search?q=lantern"
)

// fixture has a 17-year-old reader and two published works, of which work is the older one.
// Changes go through the embedded server, and the reader's requests through readerInstance.
type fixture struct {
	*testutil.Server
	t              *testing.T
	readerInstance *testutil.Server
	author, reader *testutil.User
	work           model.Work
	chapter        model.Chapter
	workPath       string
	chapterPath    string
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := testutil.NewServer(t)
	f := fixture{Server: server, t: t, readerInstance: server.NewInstance()}
	f.author, f.reader = server.CreateUser(), server.CreateUser(testutil.WithAge(17))
	f.work, f.chapter = server.CreatePublishedWork(f.author)
	f.workPath, f.chapterPath = "/works/"+f.work.ID.String(), "/chapters/"+f.chapter.ID.String()
	server.Clock.Advance(time.Minute)
	server.CreatePublishedWork(server.CreateUser())
	server.Clock.Advance(time.Minute)
	return f
}

// readCachedRoutes returns the status and body of each cached route.
func (f fixture) readCachedRoutes(instance *testutil.Server, user *testutil.User) []string {
	var responses []string
	for _, path := range []string{newPath, updatedPath, searchPath, f.chapterPath} {
		response := instance.NewClient(user.Token).Get(path)
		responses = append(responses, fmt.Sprint(path, response.Code, response.Body))
	}
	return responses
}

func (f fixture) send(user *testutil.User, method, path string, body any) {
	f.t.Helper()
	response := user.Send(method, path, body)
	require.Less(f.t, response.Code, http.StatusBadRequest, "body: %s", response.Body)
}

var changes = map[string]func(f fixture){
	"takedown":           func(f fixture) { f.TakeDownWork(f.work) },
	"unpublished work":   func(f fixture) { f.send(f.author, "POST", f.workPath+"/unpublish", nil) },
	"deleted work":       func(f fixture) { f.send(f.author, "DELETE", f.workPath, nil) },
	"work rated Mature":  func(f fixture) { f.send(f.author, "PATCH", f.workPath, testutil.JSON{"contentRating": "mature"}) },
	"work's language":    func(f fixture) { f.send(f.author, "PATCH", f.workPath, testutil.JSON{"language": "fr"}) },
	"work's title":       func(f fixture) { f.send(f.author, "PATCH", f.workPath, testutil.JSON{"title": "Salt"}) },
	"save count":         func(f fixture) { f.send(f.CreateUser(), "PUT", "/library/"+f.work.ID.String(), nil) },
	"new work":           func(f fixture) { f.CreatePublishedWork(f.author) },
	"new chapter":        func(f fixture) { f.Publish(f.work, f.CreateChapter(f.work)) },
	"deleted chapter":    func(f fixture) { f.send(f.author, "DELETE", f.chapterPath, nil) },
	"author's handle":    func(f fixture) { f.send(f.author, "PATCH", "/me", testutil.JSON{"handle": "renamed"}) },
	"deleted author":     func(f fixture) { f.send(f.author, "DELETE", "/me", nil) },
	"blocked author":     func(f fixture) { f.send(f.reader, "PUT", "/me/blocked-authors/"+f.author.ID.String(), nil) },
	"reader's languages": func(f fixture) { f.send(f.reader, "PATCH", "/me", testutil.JSON{"readingLanguages": []string{"fr"}}) },
	"sign-out":           func(f fixture) { f.send(f.reader, "DELETE", "/auth/session", nil) },
	"deleted reader":     func(f fixture) { f.send(f.reader, "DELETE", "/me", nil) },
	"chapter's text": func(f fixture) {
		require.NoError(f.t, f.DB.Model(&f.chapter).Updates(model.Chapter{Body: "The road began at the *first* house.", Revision: 2}).Error)
		f.Publish(f.work, f.chapter)
	},
}

func TestChangeThroughAnotherInstanceAppliesAtOnce(t *testing.T) {
	for name, change := range changes {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			before := f.readCachedRoutes(f.readerInstance, f.reader)

			change(f)

			after := f.readCachedRoutes(f.readerInstance, f.reader)
			assert.NotEqual(t, before, after)
			assert.Equal(t, f.readCachedRoutes(f.NewInstance(), f.reader), after)
		})
	}
}

var differentViewers = map[string]func(f fixture) *testutil.User{
	"minor": func(f fixture) *testutil.User { return f.reader },
	"other language": func(f fixture) *testutil.User {
		return f.CreateUser(func(user *model.User) { user.ReadingLanguages[0] = api.LanguageFr })
	},
	"hides Mature": func(f fixture) *testutil.User {
		return f.CreateUser(func(user *model.User) { user.HideMature = true })
	},
	"hides a warning": func(f fixture) *testutil.User {
		return f.CreateUser(func(user *model.User) { user.HiddenWarnings = []api.Warning{api.WarningViolence} })
	},
	"blocks the author": func(f fixture) *testutil.User {
		user := f.CreateUser()
		f.send(user, "PUT", "/me/blocked-authors/"+f.author.ID.String(), nil)
		return user
	},
}

func TestViewerNeverGetsTheResponseOfAnAdultWithoutFilters(t *testing.T) {
	for name, createViewer := range differentViewers {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.send(f.author, "PATCH", f.workPath, testutil.JSON{"contentRating": "mature", "warnings": []string{"violence"}})
			viewer := createViewer(f)
			unfiltered := f.readCachedRoutes(f.readerInstance, f.author)

			filtered := f.readCachedRoutes(f.readerInstance, viewer)

			assert.NotEqual(t, unfiltered, filtered)
			assert.Equal(t, f.readCachedRoutes(f.NewInstance(), viewer), filtered)
		})
	}
}

func TestChapterRemovalAppliesWhileItsWorkStaysReadable(t *testing.T) {
	f := newFixture(t)
	f.Publish(f.work, f.CreateChapter(f.work))
	f.reader.Get(f.chapterPath).RequireStatus(http.StatusOK)

	require.NoError(t, f.DB.Model(&f.chapter).Update("published", false).Error)

	f.reader.Get(f.chapterPath).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestSecondBlockAppliesToCachedPage(t *testing.T) {
	f := newFixture(t)
	f.send(f.reader, "PUT", "/me/blocked-authors/"+f.CreateUser().ID.String(), nil)
	require.Len(t, testutil.Decode[api.WorkSummaryList](f.reader.Get(newPath)).Items, 2)

	f.send(f.reader, "PUT", "/me/blocked-authors/"+f.author.ID.String(), nil)

	assert.Len(t, testutil.Decode[api.WorkSummaryList](f.reader.Get(newPath)).Items, 1)
}

func TestNewChapterMovesWorkIntoCachedPageOfRecentlyUpdated(t *testing.T) {
	f := newFixture(t)
	for range 21 {
		f.CreatePublishedWork(f.author)
	}
	f.Clock.Advance(time.Minute)
	f.reader.Get(updatedPath).RequireStatus(http.StatusOK)

	f.Publish(f.work, f.CreateChapter(f.work))

	assert.Equal(t, f.work.ID, testutil.Decode[api.WorkSummaryList](f.reader.Get(updatedPath)).Items[0].ID)
}

func TestAuthorsNewNameEntersCachedSearch(t *testing.T) {
	f := newFixture(t)
	require.Empty(t, testutil.Decode[api.WorkSummaryList](f.reader.Get("/search?q=quill")).Items)

	f.send(f.author, "PATCH", "/me", testutil.JSON{"displayName": "Quill"})

	assert.Len(t, testutil.Decode[api.WorkSummaryList](f.reader.Get("/search?q=quill")).Items, 1)
}

func TestRefreshedRanksReorderCachedSearch(t *testing.T) {
	f := newFixture(t)
	lastID := testutil.Decode[api.WorkSummaryList](f.reader.Get(searchPath)).Items[1].ID
	f.send(f.CreateUser(), "PUT", "/library/"+lastID.String(), nil)
	f.reader.Get(searchPath).RequireStatus(http.StatusOK)

	f.RunSweep(discovery.RefreshSearchRanksSweep)

	assert.Equal(t, lastID, testutil.Decode[api.WorkSummaryList](f.reader.Get(searchPath)).Items[0].ID)
}

func TestCachedSessionBecomesAdultOnItsBirthday(t *testing.T) {
	f := newFixture(t)
	f.send(f.author, "PATCH", f.workPath, testutil.JSON{"contentRating": "mature"})
	f.reader.Get(f.chapterPath).RequireProblem(http.StatusForbidden, api.ErrorCodeAgeRestricted)

	f.Clock.Set(testutil.StartTime.AddDate(1, 0, 0))

	f.reader.Get(f.chapterPath).RequireStatus(http.StatusOK)
}

func TestChangeAppliesAtOnceWhileOtherReadersRefillTheCache(t *testing.T) {
	f := newFixture(t)
	reader := f.readerInstance.NewClient(f.reader.Token)
	isOver := make(chan struct{})
	var otherReaders sync.WaitGroup
	defer otherReaders.Wait()
	defer close(isOver)
	for range 3 {
		otherReaders.Go(func() {
			for {
				select {
				case <-isOver:
					return
				default:
					reader.Get(f.chapterPath)
				}
			}
		})
	}

	for range 25 {
		for rating, expectedStatus := range map[string]int{"mature": http.StatusForbidden, "teen": http.StatusOK} {
			f.send(f.author, "PATCH", f.workPath, testutil.JSON{"contentRating": rating})

			reader.Get(f.chapterPath).RequireStatus(expectedStatus)
		}
	}
}
