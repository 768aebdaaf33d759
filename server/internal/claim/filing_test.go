package claim_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"talewick/server/api"
	"talewick/server/internal/testutil"
)

func TestClaimStartsOpen(t *testing.T) {
	s := newScenario(t)

	claim := s.fileClaim(s.claimant)

	assert.Equal(t, api.ClaimKindCopyright, claim.Kind)
	assert.Equal(t, []api.ClaimEvent{{State: api.ClaimStateOpen, At: testutil.StartTime}}, claim.Timeline)
	assert.Equal(t, s.work.Title, claim.Work.Title)
}

func TestRepeatedClaimIsFiledOnce(t *testing.T) {
	s := newScenario(t)
	sameID := testutil.JSON{"id": uuid.New()}

	var requests sync.WaitGroup
	for range 6 {
		requests.Go(func() { assert.Equal(t, http.StatusOK, s.postClaim(s.claimant, sameID).Code) })
	}
	requests.Wait()

	assert.Equal(t, 1, s.CountRows("claim_events"))
}

func TestRepeatedClaimSucceedsAfterTakedown(t *testing.T) {
	s := newScenario(t)
	claim := s.takeDown()

	repeated := testutil.Decode[api.Claim](s.postClaim(s.claimant, testutil.JSON{"id": claim.ID}))

	assert.Equal(t, api.ClaimStateTakenDown, repeated.State)
}

func TestAnotherUsersClaimIDRevealsNothing(t *testing.T) {
	s := newScenario(t)
	claim := s.fileClaim(s.claimant)

	s.postClaim(s.CreateUser(), testutil.JSON{"id": claim.ID}).RequireStatus(http.StatusConflict)
}

func TestClaimantHasOneOpenClaimPerWork(t *testing.T) {
	s := newScenario(t)
	first := s.fileClaim(s.claimant)

	s.postClaim(s.claimant, nil).RequireProblem(http.StatusConflict, api.ErrorCodeClaimAlreadyOpen)
	s.applyActions(first, "dismiss")
	s.postClaim(s.claimant, nil).RequireStatus(http.StatusOK)
}

func TestClaimantHasOneOpenReportPerAuthor(t *testing.T) {
	s := newScenario(t)
	s.postAuthorReport().RequireStatus(http.StatusOK)

	s.postAuthorReport().RequireProblem(http.StatusConflict, api.ErrorCodeClaimAlreadyOpen)
}

func TestAuthorCannotClaimOwnWork(t *testing.T) {
	s := newScenario(t)

	s.postClaim(s.author, nil).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestClaimNeedsReadableWork(t *testing.T) {
	s := newScenario(t)
	matureWork, _ := s.CreatePublishedWork(s.author, testutil.AsMature)

	s.postClaim(s.claimant, testutil.JSON{"workId": s.CreateWork(s.author).ID}).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	s.postClaim(s.CreateUser(testutil.WithAge(17)), testutil.JSON{"workId": matureWork.ID}).RequireProblem(http.StatusForbidden, api.ErrorCodeAgeRestricted)
}

func TestReportNeedsExistingAuthor(t *testing.T) {
	s := newScenario(t)

	response := s.postClaim(s.claimant, testutil.JSON{"kind": "spam", "workId": nil, "authorId": uuid.New()})

	response.RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestCopyrightClaimNeedsEveryField(t *testing.T) {
	s := newScenario(t)
	invalidValues := map[string][]any{
		"description":         {"Too short.", strings.Repeat(" ", 30), strings.Repeat("a", 5001)},
		"originalSource":      {nil, " "},
		"statementsConfirmed": {nil, false},
		"workId":              {nil},
	}

	for field, values := range invalidValues {
		for _, value := range values {
			s.postClaim(s.claimant, testutil.JSON{field: value}).RequireInvalidField(field)
		}
	}
}

func TestOtherReportNeedsNoSourceOrStatements(t *testing.T) {
	s := newScenario(t)

	response := s.postClaim(s.claimant, testutil.JSON{"kind": "wrong_rating", "originalSource": nil, "statementsConfirmed": nil})

	assert.Equal(t, api.ClaimKindWrongRating, testutil.Decode[api.Claim](response).Kind)
}
