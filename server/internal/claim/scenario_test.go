package claim_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

const (
	appealText = "I wrote it first, and my drafts show that."
	reason     = "The texts match."
)

// scenario is a published work with its author, a reader and a moderator.
type scenario struct {
	*testutil.Server
	author, claimant, moderator *testutil.User
	work                        model.Work
	chapter                     model.Chapter
}

func newScenario(t *testing.T) scenario {
	t.Helper()
	server := testutil.NewServer(t)
	s := scenario{Server: server, author: server.CreateUser(), claimant: server.CreateUser(), moderator: server.CreateUser(testutil.AsModerator)}
	s.work, s.chapter = server.CreatePublishedWork(s.author)
	return s
}

// postClaim sends a valid copyright claim on the work. An override of nil removes its field.
func (s scenario) postClaim(claimant *testutil.User, overrides testutil.JSON) *testutil.Response {
	body := testutil.BuildClaimBody(s.work)
	maps.Copy(body, overrides)
	maps.DeleteFunc(body, func(_ string, value any) bool { return value == nil })
	return claimant.Post("/claims", body)
}

func (s scenario) fileClaim(claimant *testutil.User) api.Claim {
	return testutil.Decode[api.Claim](s.postClaim(claimant, nil))
}

func (s scenario) postAuthorReport() *testutil.Response {
	return s.postClaim(s.claimant, testutil.JSON{"kind": "abuse", "workId": nil, "authorId": s.author.ID, "originalSource": nil, "statementsConfirmed": nil})
}

func postDecision(moderator *testutil.User, claim api.Claim, action string) *testutil.Response {
	return moderator.Post("/claims/"+claim.ID.String()+"/decision", testutil.JSON{"action": action, "reason": reason})
}

func postAppeal(user *testutil.User, claim api.Claim) *testutil.Response {
	return user.Post("/claims/"+claim.ID.String()+"/appeal", testutil.JSON{"appealText": appealText})
}

// postAction sends the author's "appeal" or a moderator's decision.
func (s scenario) postAction(claim api.Claim, action string) *testutil.Response {
	if action == "appeal" {
		return postAppeal(s.author, claim)
	}
	return postDecision(s.moderator, claim, action)
}

func (s scenario) applyActions(claim api.Claim, actions ...string) api.Claim {
	for _, action := range actions {
		s.postAction(claim, action).RequireStatus(http.StatusOK)
	}
	return claim
}

func (s scenario) takeDown() api.Claim {
	return s.applyActions(s.fileClaim(s.claimant), "take_down")
}

func (s scenario) getVisibility() api.Visibility {
	return testutil.Reload(s.Server, model.Work{ID: s.work.ID}).Visibility
}

func getClaim(user *testutil.User, claim api.Claim) *testutil.Response {
	return user.Get("/claims/" + claim.ID.String())
}

func listIDs(claims []api.Claim) []uuid.UUID {
	ids := []uuid.UUID{}
	for _, claim := range claims {
		ids = append(ids, claim.ID)
	}
	return ids
}
