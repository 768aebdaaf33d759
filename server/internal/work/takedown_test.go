package work_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"talewick/server/api"
	"talewick/server/internal/testutil"
)

func TestTakenDownWorkCannotBePublishedOrUnpublished(t *testing.T) {
	f := newPublishedFixture(t)
	f.takeDown()

	for _, response := range []*testutil.Response{
		f.publishWork(),
		f.publishChapter(f.chapter.ID, 1),
		f.author.Post(f.buildWorkPath("/unpublish"), nil),
		f.author.Post(buildChapterPath(f.chapter.ID, "/unpublish"), nil),
	} {
		response.RequireProblem(http.StatusConflict, api.ErrorCodeInvalidTransition)
	}
}

func TestRestoringFromTrashDoesNotLiftTakedown(t *testing.T) {
	f := newPublishedFixture(t)
	f.takeDown()

	f.author.Delete(f.buildWorkPath("")).RequireStatus(http.StatusNoContent)
	f.author.Post(f.buildWorkPath("/restore"), nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.VisibilityTakenDown, f.getOwnWork().Visibility)
}

func TestTakenDownWorkIsEditable(t *testing.T) {
	f := newPublishedFixture(t)
	f.takeDown()

	f.saveText(f.chapter.ID, "Rewritten.")
	f.author.Patch(f.buildWorkPath(""), testutil.JSON{"title": "Renamed"}).RequireStatus(http.StatusOK)
}

func TestTakenDownWorkKeepsFieldsThatReinstatementNeeds(t *testing.T) {
	f := newPublishedFixture(t)
	f.takeDown()

	f.author.Patch(f.buildWorkPath(""), testutil.JSON{"title": ""}).RequireInvalidField("title")
}

func TestOwnWorkShowsAppealDeadlineUntilItPasses(t *testing.T) {
	f := newPublishedFixture(t)
	claimID := f.takeDown()

	assert.Equal(t, &api.Takedown{ClaimID: claimID, AppealDeadline: new(f.Clock.Now().Add(30 * day))}, f.getOwnWork().Takedown)
	f.Clock.Advance(31 * day)
	assert.Equal(t, &api.Takedown{ClaimID: claimID}, f.getOwnWork().Takedown)
}

func TestModeratorReadsRecordsOfClaimedWorkOnly(t *testing.T) {
	f := newPublishedFixture(t)
	unclaimed, _ := f.CreatePublishedWork(f.author)
	moderator := f.CreateUser(testutil.AsModerator)
	f.takeDown()

	moderator.Get(f.buildWorkPath("/publication-records")).RequireStatus(http.StatusOK)
	moderator.Get("/works/" + unclaimed.ID.String() + "/publication-records").RequireStatus(http.StatusNotFound)
}
