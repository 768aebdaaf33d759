package testutil

import (
	"net/http"

	"github.com/google/uuid"

	"talewick/server/internal/model"
)

// BuildClaimBody returns a body for POST /claims that files a copyright claim on work.
func BuildClaimBody(work model.Work) JSON {
	return JSON{
		"id": uuid.New(), "workId": work.ID, "description": "Chapter one copies my story word for word.",
		"originalSource": "https://example.com/story", "statementsConfirmed": true,
	}
}

// FileClaim files a copyright claim on work and returns its id.
func (c *Client) FileClaim(work model.Work) uuid.UUID {
	c.server.t.Helper()
	body := BuildClaimBody(work)
	c.Post("/claims", body).RequireStatus(http.StatusOK)
	return body["id"].(uuid.UUID)
}

// TakeDownWork has a new moderator take work down on a new user's claim, and returns the claim's id.
func (s *Server) TakeDownWork(work model.Work) uuid.UUID {
	s.t.Helper()
	claimID := s.CreateUser().FileClaim(work)
	s.CreateUser(AsModerator).Post("/claims/"+claimID.String()+"/decision", JSON{"action": "take_down", "reason": "The texts match."}).
		RequireStatus(http.StatusOK)
	return claimID
}
