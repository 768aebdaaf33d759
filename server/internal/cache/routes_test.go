package cache_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/discovery"
	"talewick/server/internal/model"
	"talewick/server/internal/searchindex"
	"talewick/server/internal/testutil"
)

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
	"truncated sessions": func(f fixture) { require.NoError(f.t, f.DB.Exec("TRUNCATE sessions").Error) },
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

// Each pair of assignments hides a work from the reader, and then shows it again.
var workAssignments = [][2]string{
	{"content_rating = 'mature'", "content_rating = 'teen'"},
	{"warnings = '{violence}'", "warnings = '{}'"},
	{"completion = 'complete'", "completion = 'ongoing'"},
	{"category = 'horror'", "category = 'fantasy'"},
	{"language = 'de'", "language = 'fr'"},
	{"visibility = 'taken_down'", "visibility = 'published'"},
	{"deleted_at = now()", "deleted_at = NULL"},
	{"published_chapter_count = 0", "published_chapter_count = 1"},
}

func TestWorkEntersCachedPage(t *testing.T) {
	const path = "/works?category=fantasy&completion=ongoing"
	f := newFixture(t)
	f.send(f.reader, "PATCH", "/me", testutil.JSON{"readingLanguages": []string{"en", "fr"}})
	f.send(f.reader, "PATCH", "/me/content-filters", testutil.JSON{"hiddenWarnings": []string{"violence"}})

	for _, assignments := range workAssignments {
		var workCounts []int
		for _, assignment := range assignments {
			require.NoError(t, f.DB.Exec("UPDATE works SET "+assignment+" WHERE id = ?", f.work.ID).Error)
			workCounts = append(workCounts, countWorks(f.reader, path))
		}

		assert.Equal(t, []int{1, 2}, workCounts, assignments)
	}
}

func TestUnblockingAppliesToCachedPage(t *testing.T) {
	f := newFixture(t)
	blockPath := "/me/blocked-authors/" + f.author.ID.String()
	f.send(f.reader, "PUT", blockPath, nil)
	require.Equal(t, 1, countWorks(f.reader, newPath))

	f.send(f.reader, "DELETE", blockPath, nil)

	assert.Equal(t, 2, countWorks(f.reader, newPath))
}

func TestCachedPageLosesNextPageWithTheOnlyWorkAfterIt(t *testing.T) {
	f := newFixture(t)
	for range 19 {
		f.CreatePublishedWork(f.author)
	}
	require.NotNil(t, testutil.Decode[api.WorkSummaryList](f.reader.Get(newPath)).NextPage)

	f.send(f.author, "POST", f.workPath+"/unpublish", nil)

	assert.Nil(t, testutil.Decode[api.WorkSummaryList](f.reader.Get(newPath)).NextPage)
}

func TestRebuiltIndexAppliesToCachedSearch(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Exec("DELETE FROM work_search_documents").Error)
	require.Zero(t, countWorks(f.reader, searchPath))

	require.NoError(t, searchindex.Rebuild(t.Context(), f.DB))

	assert.Equal(t, 2, countWorks(f.reader, searchPath))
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
	require.Equal(t, 2, countWorks(f.reader, newPath))

	f.send(f.reader, "PUT", "/me/blocked-authors/"+f.author.ID.String(), nil)

	assert.Equal(t, 1, countWorks(f.reader, newPath))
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
	require.Zero(t, countWorks(f.reader, "/search?q=quill"))

	f.send(f.author, "PATCH", "/me", testutil.JSON{"displayName": "Quill"})

	assert.Equal(t, 1, countWorks(f.reader, "/search?q=quill"))
}

func TestRefreshedRanksReorderCachedSearch(t *testing.T) {
	f := newFixture(t)
	lastID := testutil.Decode[api.WorkSummaryList](f.reader.Get(searchPath)).Items[1].ID
	f.send(f.CreateUser(), "PUT", "/library/"+lastID.String(), nil)
	f.reader.Get(searchPath).RequireStatus(http.StatusOK)

	f.RunSweep(discovery.RefreshSearchRanksSweep)

	assert.Equal(t, lastID, testutil.Decode[api.WorkSummaryList](f.reader.Get(searchPath)).Items[0].ID)
}

func TestChangeAppliesAtOnceWhileOtherReadersRefillTheCache(t *testing.T) {
	f := newFixture(t)
	reader := f.readerInstance.NewClient(f.reader.Token)
	done := make(chan struct{})
	var otherReaders sync.WaitGroup
	defer otherReaders.Wait()
	defer close(done)
	for range 3 {
		otherReaders.Go(func() {
			for {
				select {
				case <-done:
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
