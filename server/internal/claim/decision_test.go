package claim_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

func TestOnlyListedTransitionsAreAllowed(t *testing.T) {
	cases := map[api.ClaimState]struct {
		history []string
		allowed map[string]api.ClaimState
	}{
		"open":       {nil, map[string]api.ClaimState{"dismiss": "dismissed", "take_down": "taken_down"}},
		"dismissed":  {[]string{"dismiss"}, nil},
		"taken_down": {[]string{"take_down"}, map[string]api.ClaimState{"appeal": "appealed", "reinstate": "reinstated"}},
		"appealed":   {[]string{"take_down", "appeal"}, map[string]api.ClaimState{"reinstate": "reinstated", "uphold": "upheld"}},
		"reinstated": {[]string{"take_down", "reinstate"}, nil},
		"upheld":     {[]string{"take_down", "appeal", "uphold"}, nil},
	}
	for state, testCase := range cases {
		t.Run(string(state), func(t *testing.T) {
			s := newScenario(t)
			for _, action := range []string{"dismiss", "take_down", "appeal", "reinstate", "uphold"} {
				s.work, _ = s.CreatePublishedWork(s.author)
				claim := s.applyActions(s.fileClaim(s.claimant), testCase.history...)

				response := s.postAction(claim, action)

				if expected, isAllowed := testCase.allowed[action]; isAllowed {
					assert.Equal(t, expected, testutil.Decode[api.Claim](response).State)
				} else {
					response.RequireProblem(http.StatusConflict, api.ErrorCodeInvalidTransition)
				}
			}
		})
	}
}

func TestOneOfTwoConcurrentDecisionsIsRefused(t *testing.T) {
	s := newScenario(t)
	claim, otherModerator := s.fileClaim(s.claimant), s.CreateUser(testutil.AsModerator)

	var takedownStatus, dismissalStatus int
	var requests sync.WaitGroup
	requests.Go(func() { takedownStatus = postDecision(s.moderator, claim, "take_down").Code })
	requests.Go(func() { dismissalStatus = postDecision(otherModerator, claim, "dismiss").Code })
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, []int{takedownStatus, dismissalStatus})
	assert.Equal(t, takedownStatus == http.StatusOK, s.getVisibility() == api.VisibilityTakenDown)
}

func TestOnlyUninvolvedAdultModeratorCanDecide(t *testing.T) {
	s := newScenario(t)
	claim := s.fileClaim(s.claimant)
	require.NoError(t, s.DB.Exec("UPDATE users SET role = 'moderator'").Error)

	for _, user := range []*testutil.User{s.author, s.claimant, s.CreateUser(), s.CreateUser(testutil.AsModerator, testutil.WithAge(17))} {
		postDecision(user, claim, "take_down").RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestDecisionNeedsReason(t *testing.T) {
	s := newScenario(t)

	response := s.moderator.Post("/claims/"+s.fileClaim(s.claimant).ID.String()+"/decision", testutil.JSON{"action": "dismiss", "reason": " "})

	response.RequireInvalidField("reason")
}

func TestTakedownRemovesWorkFromEveryReaderSurface(t *testing.T) {
	s := newScenario(t)
	reader := s.CreateUser()
	reader.Put("/library/"+s.work.ID.String(), nil).RequireStatus(http.StatusNoContent)
	lists := []string{"/works", "/works?list=updated", "/search?q=lantern", "/authors/" + s.author.Handle, "/library"}
	for _, path := range lists {
		require.Contains(t, reader.Get(path).Body.String(), s.work.Title, path)
	}

	s.takeDown()

	for _, path := range lists {
		assert.NotContains(t, reader.Get(path).RequireStatus(http.StatusOK).Body.String(), s.work.Title, path)
	}
	for _, path := range []string{"/works/" + s.work.ID.String(), "/works/" + s.work.ID.String() + "/chapters", "/chapters/" + s.chapter.ID.String()} {
		reader.Get(path).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestTakedownAndReinstatementWriteRecords(t *testing.T) {
	s := newScenario(t)

	s.applyActions(s.takeDown(), "reinstate")

	records := testutil.Decode[api.PublicationRecordList](s.author.Get("/works/" + s.work.ID.String() + "/publication-records")).Items
	assert.Equal(t, api.PublicationActionReinstate, records[0].Action)
	assert.Equal(t, api.PublicationActionTakedown, records[1].Action)
}

func TestReinstatementKeepsOriginalPublicationDate(t *testing.T) {
	s := newScenario(t)
	claim := s.takeDown()
	s.Clock.Advance(time.Hour)

	s.applyActions(claim, "appeal", "reinstate")

	assert.Equal(t, testutil.StartTime, testutil.Decode[api.WorkDetail](s.claimant.Get("/works/"+s.work.ID.String())).FirstPublishedAt)
}

func TestReinstatementRestoresUnpublishedVisibility(t *testing.T) {
	s := newScenario(t)
	claim := s.fileClaim(s.claimant)
	s.author.Post("/works/"+s.work.ID.String()+"/unpublish", nil).RequireStatus(http.StatusOK)

	s.applyActions(claim, "take_down", "reinstate")

	assert.Equal(t, api.VisibilityUnpublished, s.getVisibility())
}

func TestWorkStaysDownUntilBothTakedownsAreReversed(t *testing.T) {
	s := newScenario(t)
	first, second := s.fileClaim(s.claimant), s.fileClaim(s.CreateUser())
	s.applyActions(first, "take_down")
	s.applyActions(second, "take_down")

	s.applyActions(first, "reinstate")
	visibilityAfterFirst := s.getVisibility()
	s.applyActions(second, "reinstate")

	assert.Equal(t, api.VisibilityTakenDown, visibilityAfterFirst)
	assert.Equal(t, api.VisibilityPublished, s.getVisibility())
}

func TestUpheldTakedownOutlastsReversalOfAnother(t *testing.T) {
	s := newScenario(t)
	first, second := s.fileClaim(s.claimant), s.fileClaim(s.CreateUser())
	s.applyActions(first, "take_down", "appeal", "uphold")

	s.applyActions(second, "take_down", "reinstate")

	assert.Equal(t, api.VisibilityTakenDown, s.getVisibility())
}

func TestReportOnAuthorTakesDownOnlyThatAuthorsWork(t *testing.T) {
	s := newScenario(t)
	path := "/claims/" + testutil.Decode[api.Claim](s.postAuthorReport()).ID.String() + "/decision"
	otherWork, _ := s.CreatePublishedWork(s.CreateUser())

	s.moderator.Post(path, testutil.JSON{"action": "take_down", "reason": reason}).RequireInvalidField("workId")
	s.moderator.Post(path, testutil.JSON{"action": "take_down", "reason": reason, "workId": otherWork.ID}).RequireInvalidField("workId")
	claim := testutil.Decode[api.Claim](s.moderator.Post(path, testutil.JSON{"action": "take_down", "reason": reason, "workId": s.work.ID}))

	assert.Equal(t, api.VisibilityTakenDown, s.getVisibility())
	postAppeal(s.author, claim).RequireStatus(http.StatusOK)
}

func TestClaimOnPurgedWorkCanOnlyBeDismissed(t *testing.T) {
	s := newScenario(t)
	claim := s.fileClaim(s.claimant)

	require.NoError(t, s.DB.Delete(&model.Work{ID: s.work.ID}).Error)

	s.postAction(claim, "take_down").RequireProblem(http.StatusConflict, api.ErrorCodeInvalidTransition)
	assert.Nil(t, testutil.Decode[api.Claim](s.postAction(claim, "dismiss")).Work)
}
