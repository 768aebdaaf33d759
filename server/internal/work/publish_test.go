package work_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/publication"
	"talewick/server/internal/testutil"
)

func TestPublishWorkReleasesChosenChaptersOnly(t *testing.T) {
	f := newDraftFixture(t)
	draft := f.CreateChapter(f.work)

	f.publishWork(api.ChapterRevision{ID: f.chapter.ID, Revision: 1}).RequireStatus(http.StatusOK)

	listed := testutil.Decode[api.WorkSummaryList](f.reader.Get("/works?list=new")).Items
	require.Len(t, listed, 1)
	assert.Equal(t, 1, listed[0].ChapterCount)
	assert.Equal(t, f.chapter.WordCount, listed[0].WordCount)
	f.reader.Get(buildChapterPath(draft.ID, "")).RequireStatus(http.StatusNotFound)
}

func TestPublishWorkReleasesMoreChaptersThanOneBatch(t *testing.T) {
	f := newDraftFixture(t)
	var revisions []api.ChapterRevision
	for range 60 {
		revisions = append(revisions, api.ChapterRevision{ID: f.CreateChapter(f.work).ID, Revision: 1})
	}

	f.publishWork(revisions...).RequireStatus(http.StatusOK)

	assert.Len(t, f.getReadableWork().Chapters, 60)
	assert.Equal(t, 61, f.CountRows("publication_records"))
}

func TestPublishWorkRecordsHashesOnce(t *testing.T) {
	f := newDraftFixture(t)
	chapterHash := publication.HashChapter(f.chapter.Title, f.chapter.Body)
	workHash := publication.HashWork(publication.WorkContent{
		Title: f.work.Title, Summary: f.work.Summary, Category: "fantasy", Language: "en", ContentRating: "general",
		Completion: "ongoing", ChapterHashes: []string{chapterHash},
	})

	for range 2 {
		f.publishWork(api.ChapterRevision{ID: f.chapter.ID, Revision: 1}).RequireStatus(http.StatusOK)
	}

	records := f.listRecords()
	require.Len(t, records, 2)
	assert.Equal(t, []string{workHash, chapterHash}, []string{records[0].ContentHash, records[1].ContentHash})
	assert.True(t, records[0].RightsConfirmed)
	assert.Equal(t, &f.chapter.ID, records[1].ChapterID)
}

func TestPublishWorkNamesEveryMissingField(t *testing.T) {
	f := newDraftFixture(t, func(work *model.Work) {
		work.Title, work.Category, work.Language, work.ContentRating = "", nil, nil, nil
	})

	response := f.author.Post(f.buildWorkPath("/publish"), api.WorkPublishRequest{RightsConfirmed: false})

	for _, field := range []string{"title", "category", "language", "contentRating", "rightsConfirmed"} {
		response.RequireInvalidField(field)
	}
	assert.Empty(t, f.listRecords())
}

func TestPublishWithStaleRevisionPublishesNothing(t *testing.T) {
	f := newDraftFixture(t)
	second := f.CreateChapter(f.work)
	f.saveText(second.ID, "Edited on another device.")

	response := f.publishWork(api.ChapterRevision{ID: f.chapter.ID, Revision: 1}, api.ChapterRevision{ID: second.ID, Revision: 1})

	assert.Equal(t, second.ID, response.RequireProblem(http.StatusConflict, api.ErrorCodeRevisionConflict).Chapter.ID)
	assert.Equal(t, api.VisibilityDraft, f.getOwnWork().Visibility)
	assert.Empty(t, f.listRecords())
}

func TestPublishWorkRefusesChapterOfAnotherWork(t *testing.T) {
	f := newDraftFixture(t)
	foreign := f.CreateChapter(f.CreateWork(f.reader))

	f.publishWork(api.ChapterRevision{ID: foreign.ID, Revision: 1}).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestPublishChapterNeedsRightsConfirmation(t *testing.T) {
	f := newDraftFixture(t)

	f.author.Post(buildChapterPath(f.chapter.ID, "/publish"), api.ChapterPublishRequest{Revision: 1}).RequireInvalidField("rightsConfirmed")
}

func TestPublishChapterRefusesBlankBody(t *testing.T) {
	f := newDraftFixture(t)
	f.saveText(f.chapter.ID, " \n")

	requireCause(t, f.publishChapter(f.chapter.ID, 2), "chapter_empty")
}

func TestWorkIsDatedWhenItsFirstChapterIsPublished(t *testing.T) {
	f := newDraftFixture(t)
	assert.Nil(t, testutil.Decode[api.OwnWorkDetail](f.publishWork()).FirstPublishedAt)
	f.reader.Get(f.buildWorkPath("")).RequireStatus(http.StatusNotFound)
	f.Clock.Advance(day)

	f.publishChapter(f.chapter.ID, 1).RequireStatus(http.StatusOK)

	assert.Equal(t, f.Clock.Now(), f.getReadableWork().FirstPublishedAt)
}

func TestChapterOfDraftIsDatedWhenItsWorkIsPublished(t *testing.T) {
	f := newDraftFixture(t)
	f.publishChapter(f.chapter.ID, 1).RequireStatus(http.StatusOK)
	f.reader.Get(buildChapterPath(f.chapter.ID, "")).RequireStatus(http.StatusNotFound)
	f.Clock.Advance(day)

	f.publishWork().RequireStatus(http.StatusOK)

	assert.Equal(t, f.Clock.Now(), f.getReadableWork().Chapters[0].PublishedAt)
}

func TestPublishChangesReplacesPublishedCopy(t *testing.T) {
	f := newPublishedFixture(t)
	f.saveText(f.chapter.ID, "Revised.")

	f.publishChapter(f.chapter.ID, 2).RequireStatus(http.StatusOK)

	assert.Equal(t, "Revised.", f.getPublishedCopy(f.chapter.ID).Body)
	assert.Equal(t, api.PublicationActionUpdate, f.listRecords()[0].Action)
}

func TestEditingAndRepublishingMoveNoDate(t *testing.T) {
	f := newPublishedFixture(t)
	f.Clock.Advance(time.Hour)

	f.saveText(f.chapter.ID, "Revised.")
	f.author.Post(buildChapterPath(f.chapter.ID, "/unpublish"), nil).RequireStatus(http.StatusOK)
	f.author.Post(f.buildWorkPath("/unpublish"), nil).RequireStatus(http.StatusOK)
	f.publishWork(api.ChapterRevision{ID: f.chapter.ID, Revision: 2}).RequireStatus(http.StatusOK)

	detail := f.getReadableWork()
	assert.Equal(t, testutil.StartTime, detail.FirstPublishedAt)
	assert.Equal(t, testutil.StartTime, detail.LastChapterPublishedAt)
}

func TestNewChapterDatesLastUpdateAndNotifiesLibraries(t *testing.T) {
	f := newPublishedFixture(t)
	f.reader.Put("/library/"+f.work.ID.String(), nil).RequireStatus(http.StatusNoContent)
	socket := f.OpenSocket(f.reader)
	f.Clock.Advance(time.Hour)

	f.publishChapter(f.CreateChapter(f.work).ID, 1).RequireStatus(http.StatusOK)

	assert.Equal(t, f.Clock.Now(), f.getReadableWork().LastChapterPublishedAt)
	assert.Equal(t, api.LiveEventTypeChapterPublished, socket.ReadEvent().Type)
}

func TestUnpublishingHidesWorkAndIsRecordedOnce(t *testing.T) {
	for _, target := range []string{"work", "only chapter"} {
		t.Run(target, func(t *testing.T) {
			f := newPublishedFixture(t)
			path := map[string]string{"work": f.buildWorkPath("/unpublish"), "only chapter": buildChapterPath(f.chapter.ID, "/unpublish")}[target]

			for range 2 {
				f.author.Post(path, nil).RequireStatus(http.StatusOK)
			}

			f.reader.Get(f.buildWorkPath("")).RequireStatus(http.StatusNotFound)
			records := f.listRecords()
			require.Len(t, records, 3)
			assert.Equal(t, api.PublicationActionUnpublish, records[0].Action)
		})
	}
}
