package claim_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

func (s scenario) getQueue(query string) api.ModerationQueue {
	return testutil.Decode[api.ModerationQueue](s.moderator.Get("/moderation/claims" + query))
}

func (s scenario) getCase(claim api.Claim) api.ModerationCase {
	return testutil.Decode[api.ModerationCase](s.moderator.Get(buildCasePath(claim)))
}

func buildCasePath(claim api.Claim) string {
	return "/moderation/claims/" + claim.ID.String()
}

func TestModerationNeedsModeratorRole(t *testing.T) {
	s := newScenario(t)
	casePath := buildCasePath(s.fileClaim(s.claimant))

	for _, path := range []string{"/moderation/claims", casePath, casePath + "/chapters/" + s.chapter.ID.String()} {
		s.CreateUser().Get(path).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestQueueHoldsOpenClaimsAndAppealsByWaitingTime(t *testing.T) {
	s := newScenario(t)
	appealed := s.fileClaim(s.claimant)
	s.applyActions(s.fileClaim(s.CreateUser()), "dismiss")
	s.Clock.Advance(time.Minute)
	open := s.fileClaim(s.CreateUser())
	s.Clock.Advance(time.Minute)
	s.applyActions(appealed, "take_down", "appeal")

	queue := s.getQueue("")

	assert.Equal(t, []uuid.UUID{open.ID, appealed.ID}, listIDs(queue.Items))
	assert.Equal(t, []int{1, 1}, []int{queue.ClaimCount, queue.AppealCount})
	assert.Equal(t, []uuid.UUID{open.ID}, listIDs(s.getQueue("?queue=claims").Items))
	assert.Equal(t, []uuid.UUID{appealed.ID}, listIDs(s.getQueue("?queue=appeals").Items))
}

func TestQueueLeavesOutModeratorsOwnClaim(t *testing.T) {
	s := newScenario(t)

	s.fileClaim(s.moderator)

	assert.Equal(t, api.ModerationQueue{Items: []api.Claim{}}, s.getQueue(""))
}

func TestPagesHoldEachClaimOnce(t *testing.T) {
	s := newScenario(t)
	var expected []uuid.UUID
	for range 23 {
		expected = append(expected, s.fileClaim(s.CreateUser()).ID)
	}

	for path, user := range map[string]*testutil.User{"/moderation/claims": s.moderator, "/me/claims": s.author} {
		first := testutil.Decode[api.ClaimList](user.Get(path))
		second := testutil.Decode[api.ClaimList](user.Get(path + "?page=" + *first.NextPage))

		assert.ElementsMatch(t, expected, listIDs(slices.Concat(first.Items, second.Items)), path)
		assert.Nil(t, second.NextPage)
	}
}

func TestCaseShowsClaimantChaptersAndEarlierTakedowns(t *testing.T) {
	s := newScenario(t)
	earlier := s.takeDown()
	s.work, s.chapter = s.CreatePublishedWork(s.author)

	moderationCase := s.getCase(s.fileClaim(s.claimant))

	assert.Equal(t, s.claimant.Handle, moderationCase.Claimant.Handle)
	assert.Equal(t, s.chapter.ID, moderationCase.Chapters[0].ID)
	assert.Equal(t, []uuid.UUID{earlier.ID}, listIDs(moderationCase.EarlierTakedowns))
}

func TestCaseShowsMetadataOfTakenDownWork(t *testing.T) {
	s := newScenario(t)
	s.work, _ = s.CreatePublishedWork(s.author, testutil.AsMature, func(work *model.Work) { work.Warnings = []api.Warning{api.WarningViolence} })

	metadata := s.getCase(s.takeDown()).Metadata

	assert.Equal(t, &api.ClaimWorkMetadata{
		Summary: s.work.Summary, Language: new(api.LanguageEn), ContentRating: new(api.ContentRatingMature), Warnings: []api.Warning{api.WarningViolence},
	}, metadata)
}

func TestCaseOnAuthorListsPublishedWorksOnly(t *testing.T) {
	s := newScenario(t)
	s.CreateWork(s.author)

	works := s.getCase(testutil.Decode[api.Claim](s.postAuthorReport())).AuthorWorks

	require.Len(t, works, 1)
	assert.Equal(t, s.work.ID, works[0].ID)
}

func TestCaseOutlivesBothParties(t *testing.T) {
	s := newScenario(t)
	claim := s.fileClaim(s.claimant)
	s.author.Delete("/me").RequireStatus(http.StatusNoContent)
	s.claimant.Delete("/me").RequireStatus(http.StatusNoContent)

	moderationCase := s.getCase(claim)

	assert.Nil(t, moderationCase.Claimant)
	assert.Nil(t, moderationCase.Claim.Author)
	s.applyActions(claim, "dismiss")
}

func TestModeratorReadsPublishedCopyOfTakenDownWork(t *testing.T) {
	s := newScenario(t)
	path := buildCasePath(s.takeDown()) + "/chapters/" + s.chapter.ID.String()
	require.NoError(t, s.DB.Model(&model.Chapter{ID: s.chapter.ID}).Update("body", "Unpublished edit.").Error)

	assert.Equal(t, s.chapter.PublishedBody, testutil.Decode[api.Chapter](s.moderator.Get(path)).Body)
}

func TestModeratorCannotReadDraftOrUnreportedChapter(t *testing.T) {
	s := newScenario(t)
	casePath := buildCasePath(s.fileClaim(s.claimant))
	_, unreported := s.CreatePublishedWork(s.author)

	for _, chapter := range []model.Chapter{s.CreateChapter(s.work), unreported} {
		s.moderator.Get(casePath+"/chapters/"+chapter.ID.String()).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}
