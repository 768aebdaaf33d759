package claim_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

const thirtyDays = 30 * 24 * time.Hour

func listOwnClaimIDs(user *testutil.User, query string) []uuid.UUID {
	return listIDs(testutil.Decode[api.ClaimList](user.Get("/me/claims" + query)).Items)
}

func TestAppealIsAcceptedAtThirtyDays(t *testing.T) {
	s := newScenario(t)
	claim := s.fileClaim(s.claimant)
	s.Clock.Advance(time.Hour)
	s.applyActions(claim, "take_down")
	s.Clock.Advance(thirtyDays)

	appealed := testutil.Decode[api.Claim](postAppeal(s.author, claim))

	assert.Equal(t, appealText, *appealed.AppealText)
}

func TestAppealIsRefusedAfterThirtyDays(t *testing.T) {
	s := newScenario(t)
	claim := s.takeDown()

	s.Clock.Advance(thirtyDays + time.Second)

	postAppeal(s.author, claim).RequireProblem(http.StatusConflict, api.ErrorCodeInvalidTransition)
}

func TestOnlyAuthorCanAppeal(t *testing.T) {
	s := newScenario(t)

	claim := s.takeDown()

	postAppeal(s.claimant, claim).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
	postAppeal(s.CreateUser(), claim).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestOnlyAuthorGetsAppealDeadline(t *testing.T) {
	s := newScenario(t)

	claim := s.takeDown()

	assert.Equal(t, testutil.StartTime.Add(thirtyDays), *testutil.Decode[api.Claim](getClaim(s.author, claim)).AppealDeadline)
	assert.Nil(t, testutil.Decode[api.Claim](getClaim(s.claimant, claim)).AppealDeadline)
}

func TestTimelineHasEachStateWithItsReason(t *testing.T) {
	s := newScenario(t)

	claim := s.applyActions(s.takeDown(), "appeal", "uphold")

	assert.Equal(t, []api.ClaimEvent{
		{State: api.ClaimStateOpen, At: testutil.StartTime},
		{State: api.ClaimStateTakenDown, At: testutil.StartTime, Reason: new(reason)},
		{State: api.ClaimStateAppealed, At: testutil.StartTime},
		{State: api.ClaimStateUpheld, At: testutil.StartTime, Reason: new(reason)},
	}, testutil.Decode[api.Claim](getClaim(s.claimant, claim)).Timeline)
}

func TestOwnClaimsAreListedByRole(t *testing.T) {
	s := newScenario(t)
	against := s.fileClaim(s.claimant)
	s.Clock.Advance(time.Minute)
	s.work, _ = s.CreatePublishedWork(s.claimant)
	filed := s.fileClaim(s.author)

	assert.Equal(t, []uuid.UUID{filed.ID, against.ID}, listOwnClaimIDs(s.author, ""))
	assert.Equal(t, []uuid.UUID{against.ID}, listOwnClaimIDs(s.author, "?role=author"))
	assert.Equal(t, []uuid.UUID{filed.ID}, listOwnClaimIDs(s.author, "?role=claimant"))
}

func TestClaimIsHiddenFromOtherUsers(t *testing.T) {
	s := newScenario(t)
	claim, other := s.fileClaim(s.claimant), s.CreateUser()

	getClaim(other, claim).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Empty(t, listOwnClaimIDs(other, ""))
}

func TestOpenReportOnAuthorIsHiddenFromAuthor(t *testing.T) {
	s := newScenario(t)

	claim := testutil.Decode[api.Claim](s.postAuthorReport())

	getClaim(s.author, claim).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Empty(t, listOwnClaimIDs(s.author, "?role=author"))
}

func TestPartiesDoNotSeeEachOthersPrivateData(t *testing.T) {
	s := newScenario(t)

	claim := s.takeDown()

	assert.NotContains(t, getClaim(s.claimant, claim).Body.String(), s.author.Email)
	for _, private := range []string{s.claimant.Email, s.claimant.Handle, s.claimant.ID.String(), s.moderator.ID.String()} {
		assert.NotContains(t, getClaim(s.author, claim).Body.String(), private)
	}
}

func TestMinorsClaimHidesWorkThatBecameMature(t *testing.T) {
	s := newScenario(t)
	minor := s.CreateUser(testutil.WithAge(17))
	claim := s.fileClaim(minor)

	require.NoError(t, s.DB.Model(&model.Work{ID: s.work.ID}).Update("content_rating", api.ContentRatingMature).Error)

	assert.Nil(t, testutil.Decode[api.Claim](getClaim(minor, claim)).Work)
}

func TestDecisionReachesPartiesAndModeratorsLive(t *testing.T) {
	s := newScenario(t)
	sockets := []*testutil.Socket{s.OpenSocket(s.author), s.OpenSocket(s.claimant), s.OpenSocket(s.moderator)}

	claim := s.takeDown()

	expected := api.LiveEvent{Type: api.LiveEventTypeClaimChanged, ClaimID: &claim.ID, WorkID: &s.work.ID}
	for _, socket := range sockets {
		assert.Equal(t, []api.LiveEvent{expected, expected}, []api.LiveEvent{socket.ReadEvent(), socket.ReadEvent()})
	}
}

func TestTakedownReachesUserWhoSavedWorkLive(t *testing.T) {
	s := newScenario(t)
	reader := s.CreateUser()
	reader.Put("/library/"+s.work.ID.String(), nil).RequireStatus(http.StatusNoContent)
	socket := s.OpenSocket(reader)

	s.takeDown()

	assert.Equal(t, api.LiveEvent{Type: api.LiveEventTypeWorkUnavailable, WorkID: &s.work.ID}, socket.ReadEvent())
}

func TestReinstatementReachesUserWhoSavedWorkLive(t *testing.T) {
	s := newScenario(t)
	reader := s.CreateUser()
	reader.Put("/library/"+s.work.ID.String(), nil).RequireStatus(http.StatusNoContent)
	socket := s.OpenSocket(reader)
	claim := s.takeDown()
	require.Equal(t, api.LiveEventTypeWorkUnavailable, socket.ReadEvent().Type)

	s.applyActions(claim, "reinstate")

	assert.Equal(t, api.LiveEvent{Type: api.LiveEventTypeChapterPublished, WorkID: &s.work.ID}, socket.ReadEvent())
}
