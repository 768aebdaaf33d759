package work_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/testutil"
)

func TestCreateWorkNeedsOnlyAnID(t *testing.T) {
	author := testutil.NewServer(t).CreateUser()

	created := testutil.Decode[api.OwnWork](author.Post("/works", testutil.JSON{"id": uuid.New()}))

	assert.Equal(t, api.VisibilityDraft, created.Visibility)
	assert.Empty(t, created.Title)
	assert.Nil(t, created.Category)
}

func TestRepeatedCreateKeepsLaterChanges(t *testing.T) {
	author := testutil.NewServer(t).CreateUser()
	request := api.WorkCreateRequest{ID: uuid.New(), Title: new("First title"), Language: new(api.LanguageFr)}
	author.Post("/works", request).RequireStatus(http.StatusOK)
	author.Patch("/works/"+request.ID.String(), testutil.JSON{"title": "Second title"}).RequireStatus(http.StatusOK)

	repeated := testutil.Decode[api.OwnWork](author.Post("/works", request))

	assert.Equal(t, "Second title", repeated.Title)
	assert.Equal(t, request.Language, repeated.Language)
}

func TestUpdateWorkChangesGivenFieldsOnly(t *testing.T) {
	f := newDraftFixture(t)

	updated := testutil.Decode[api.OwnWork](f.author.Patch(f.buildWorkPath(""), testutil.JSON{"summary": "", "warnings": []string{"violence"}}))

	assert.Equal(t, f.work.Title, updated.Title)
	assert.Empty(t, updated.Summary)
	assert.Equal(t, []api.Warning{api.WarningViolence}, updated.Warnings)
}

func TestUpdateOfDraftWritesNoRecord(t *testing.T) {
	f := newDraftFixture(t)

	f.author.Patch(f.buildWorkPath(""), testutil.JSON{"title": ""}).RequireStatus(http.StatusOK)

	assert.Empty(t, f.listRecords())
}

func TestUpdateOfPublishedWorkIsLiveAndRecordedOnce(t *testing.T) {
	f := newPublishedFixture(t)

	for range 2 {
		f.author.Patch(f.buildWorkPath(""), testutil.JSON{"title": "The Salt Stair"}).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, "The Salt Stair", f.getReadableWork().Title)
	records := f.listRecords()
	require.Len(t, records, 3)
	assert.Equal(t, api.PublicationActionUpdate, records[0].Action)
}

func TestRenamedWorkIsFoundByItsNewTitle(t *testing.T) {
	f := newPublishedFixture(t)

	f.author.Patch(f.buildWorkPath(""), testutil.JSON{"title": "The Salt Stair"}).RequireStatus(http.StatusOK)

	assert.Len(t, testutil.Decode[api.WorkSummaryList](f.reader.Get("/search?type=works&q=stair")).Items, 1)
}

func TestPublishedWorkCannotLoseItsTitle(t *testing.T) {
	f := newPublishedFixture(t)

	f.author.Patch(f.buildWorkPath(""), testutil.JSON{"title": " \u3000"}).RequireInvalidField("title")
}

func TestMinorCannotRateOwnWorkMature(t *testing.T) {
	server := testutil.NewServer(t)
	minor := server.CreateUser(testutil.WithAge(17))
	draft := server.CreateWork(minor)

	requireCause(t, minor.Post("/works", testutil.JSON{"id": uuid.New(), "contentRating": "mature"}), "mature_not_allowed")
	requireCause(t, minor.Patch("/works/"+draft.ID.String(), testutil.JSON{"contentRating": "mature"}), "mature_not_allowed")
	assert.Equal(t, 1, server.CountRows("works"))
}

func TestAuthorRoutesHideWorkOfAnotherAuthor(t *testing.T) {
	f := newPublishedFixture(t)
	other, chapterID, tomorrow := f.reader, f.chapter.ID, f.Clock.Now().Add(day)
	versionID := f.listVersions(chapterID)[0].ID

	responses := []*testutil.Response{
		other.Post("/works", testutil.JSON{"id": f.work.ID}),
		other.Get("/me" + f.buildWorkPath("")),
		other.Get("/me" + f.buildWorkPath("/chapters")),
		other.Get("/me" + buildChapterPath(chapterID, "")),
		other.Get(f.buildWorkPath("/publication-records")),
		other.Patch(f.buildWorkPath(""), testutil.JSON{"title": "Mine"}),
		other.Delete(f.buildWorkPath("")),
		other.Post(f.buildWorkPath("/restore"), nil),
		other.Put(f.buildWorkPath("/chapter-order"), api.ChapterOrderRequest{ChapterIds: []uuid.UUID{chapterID}}),
		other.Post(f.buildWorkPath("/publish"), api.WorkPublishRequest{RightsConfirmed: true}),
		other.Post(f.buildWorkPath("/unpublish"), nil),
		other.Put(f.buildWorkPath("/schedule"), api.WorkScheduleRequest{
			RightsConfirmed: true, Chapters: []api.ChapterSchedule{{ID: chapterID, Revision: 1, ScheduledAt: tomorrow}},
		}),
		other.Delete(buildChapterPath(chapterID, "")),
		other.Post(buildChapterPath(chapterID, "/restore"), nil),
		other.Post(buildChapterPath(chapterID, "/publish"), api.ChapterPublishRequest{Revision: 1, RightsConfirmed: true}),
		other.Post(buildChapterPath(chapterID, "/unpublish"), nil),
		other.Patch(buildChapterPath(chapterID, "/schedule"), api.RescheduleRequest{ScheduledAt: tomorrow}),
		other.Delete(buildChapterPath(chapterID, "/schedule")),
		other.Get(buildChapterPath(chapterID, "/versions")),
		other.Get(buildChapterPath(chapterID, "/versions/"+versionID.String())),
		other.Post(buildChapterPath(chapterID, "/versions"), api.ChapterVersionRequest{ID: uuid.New()}),
	}

	for index, response := range responses {
		assert.Equal(t, http.StatusNotFound, response.Code, "request %d", index)
	}
}
