package analytics_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

// fixture is a published work of an author whose Pro ends one hour after the clock's start.
type fixture struct {
	*testutil.Server
	t       *testing.T
	author  *testutil.User
	work    model.Work
	chapter model.Chapter
}

func withPro(user *model.User) { user.ProUntil = new(testutil.StartTime.Add(time.Hour)) }

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := testutil.NewServer(t)
	author := server.CreateUser(withPro)
	work, chapter := server.CreatePublishedWork(author)
	return fixture{Server: server, t: t, author: author, work: work, chapter: chapter}
}

// insertRead adds a read by a new reader, daysAgo days before today.
func (f fixture) insertRead(chapter model.Chapter, daysAgo int) *testutil.User {
	reader := f.CreateUser()
	event := model.ReadEvent{
		WorkID: chapter.WorkID, ChapterID: chapter.ID, ReaderID: &reader.ID, Day: f.Clock.Now().AddDate(0, 0, -daysAgo),
	}
	require.NoError(f.t, f.DB.Create(&event).Error)
	return reader
}

func (f fixture) buildPath(windowDays int) string {
	return fmt.Sprintf("/works/%s/analytics?windowDays=%d", f.work.ID, windowDays)
}

func (f fixture) getReport(windowDays int) api.Analytics {
	return testutil.Decode[api.Analytics](f.author.Get(f.buildPath(windowDays)))
}

func TestAnalyticsNeedsASubscription(t *testing.T) {
	f := newFixture(t)

	f.CreateUser().Get("/me/analytics?windowDays=7").RequireProblem(http.StatusForbidden, "subscription_required")
}

func TestAnalyticsIsRefusedFromTheMomentProLapses(t *testing.T) {
	f := newFixture(t)
	f.Clock.Advance(time.Hour)

	f.author.Get(f.buildPath(7)).RequireProblem(http.StatusForbidden, "subscription_required")
}

func TestAnalyticsOfAnotherAuthorsWorkIsNotFound(t *testing.T) {
	f := newFixture(t)

	f.CreateUser(withPro).Get(f.buildPath(7)).RequireProblem(http.StatusNotFound, "not_found")
}

func TestAnalyticsRefusesAnUnlistedWindow(t *testing.T) {
	f := newFixture(t)

	f.author.Get(f.buildPath(14)).RequireProblem(http.StatusBadRequest, "validation_failed")
}

func TestDailyReadsIncludeEmptyDays(t *testing.T) {
	f := newFixture(t)
	for _, daysAgo := range []int{0, 0, 6} {
		f.insertRead(f.chapter, daysAgo)
	}

	days := f.getReport(7).Days

	readCounts := make([]int, len(days))
	for index, day := range days {
		readCounts[index] = day.ReadCount
	}
	assert.Equal(t, []int{1, 0, 0, 0, 0, 0, 2}, readCounts)
	assert.Equal(t, "2026-06-15", days[6].Day.String())
}

func TestPreviousPeriodIsTheWindowBeforeTheCurrentOne(t *testing.T) {
	f := newFixture(t)
	for _, daysAgo := range []int{29, 30, 59, 60} {
		f.insertRead(f.chapter, daysAgo)
	}

	report := f.getReport(30)

	assert.Equal(t, 1, report.ReadCount)
	assert.Equal(t, 2, report.PreviousReadCount)
}

func TestDailyReadsKeepTheirDatesAcrossMonths(t *testing.T) {
	f := newFixture(t)
	for _, daysAgo := range []int{14, 15, 15, 46} {
		f.insertRead(f.chapter, daysAgo)
	}

	readCounts := map[string]int{}
	for _, day := range f.getReport(90).Days {
		if day.ReadCount > 0 {
			readCounts[day.Day.String()] = day.ReadCount
		}
	}

	assert.Equal(t, map[string]int{"2026-06-01": 1, "2026-05-31": 2, "2026-04-30": 1}, readCounts)
}

func TestAuthorWithoutWorksGetsAnEmptyHistogram(t *testing.T) {
	author := testutil.NewServer(t).CreateUser(withPro)

	histogram := testutil.Decode[api.Analytics](author.Get("/me/analytics?windowDays=7")).RatingHistogram

	require.Len(t, histogram, 10)
	assert.Equal(t, api.RatingBucket{Stars: 5}, histogram[9])
}

func TestHistogramCountsEachReadersCurrentRating(t *testing.T) {
	f := newFixture(t)
	first, second := f.insertRead(f.chapter, 0), f.insertRead(f.chapter, 0)
	first.Put("/ratings", testutil.JSON{"workId": f.work.ID, "stars": 3}).RequireStatus(http.StatusNoContent)
	first.Put("/ratings", testutil.JSON{"workId": f.work.ID, "stars": 5}).RequireStatus(http.StatusNoContent)
	second.Put("/ratings", testutil.JSON{"workId": f.work.ID, "stars": 0.5}).RequireStatus(http.StatusNoContent)

	ratingCounts := map[float64]int{}
	for _, bucket := range f.getReport(7).RatingHistogram {
		ratingCounts[bucket.Stars] = bucket.RatingCount
	}

	assert.Equal(t, map[float64]int{0.5: 1, 1: 0, 1.5: 0, 2: 0, 2.5: 0, 3: 0, 3.5: 0, 4: 0, 4.5: 0, 5: 1}, ratingCounts)
}

func TestChapterReadsIncludeUnreadChapters(t *testing.T) {
	f := newFixture(t)
	unread := f.CreateChapter(f.work)
	f.Publish(f.work, unread)
	f.insertRead(f.chapter, 200)

	assert.Equal(t, []api.ChapterReads{
		{ChapterID: f.chapter.ID, Title: f.chapter.Title, ReadCount: 1},
		{ChapterID: unread.ID, Title: unread.Title, ReadCount: 0},
	}, f.getReport(7).Chapters)
}

func TestAuthorAnalyticsSumsOnlyTheAuthorsWorks(t *testing.T) {
	f := newFixture(t)
	_, ownChapter := f.CreatePublishedWork(f.author)
	_, otherAuthorsChapter := f.CreatePublishedWork(f.CreateUser())
	for _, chapter := range []model.Chapter{f.chapter, ownChapter, otherAuthorsChapter} {
		f.insertRead(chapter, 1)
	}

	assert.Equal(t, 2, testutil.Decode[api.Analytics](f.author.Get("/me/analytics?windowDays=90")).ReadCount)
}

func TestReadsStayAfterTheReaderDeletesTheirAccount(t *testing.T) {
	f := newFixture(t)

	f.insertRead(f.chapter, 0).Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, f.getReport(7).ReadCount)
}
