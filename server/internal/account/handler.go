// Package account manages the signed-in user's own record: onboarding, the profile and deletion.
package account

import (
	"context"
	"time"

	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/clock"
	"talewick/server/internal/config"
	"talewick/server/internal/events"
	"talewick/server/internal/identity"
	"talewick/server/internal/jobs"
)

// RevocationSweep names the sweep that revokes the Apple tokens of deleted accounts.
const RevocationSweep = "revoke_apple_tokens"

// Handler implements the operations tagged account.
type Handler struct {
	db       *gorm.DB
	clock    clock.Clock
	events   *events.Bus
	jobs     *jobs.Runner
	apple    *identity.AppleClient
	operator config.Operator
}

// NewHandler returns the domain's handler.
func NewHandler(db *gorm.DB, clock clock.Clock, events *events.Bus, jobs *jobs.Runner, apple *identity.AppleClient, operator config.Operator) *Handler {
	return &Handler{db: db, clock: clock, events: events, jobs: jobs, apple: apple, operator: operator}
}

// Sweeps returns the domain's background work.
func (h *Handler) Sweeps() []jobs.Sweep {
	return []jobs.Sweep{{Name: RevocationSweep, Interval: time.Minute, Run: h.revokeAppleTokens}}
}

// GetAbout returns the operator's details, which the terms and the privacy policy name.
func (h *Handler) GetAbout(context.Context, api.GetAboutRequestObject) (api.GetAboutResponseObject, error) {
	return api.GetAbout200JSONResponse{
		OperatorName:    h.operator.Name,
		OperatorAddress: h.operator.Address,
		ContactEmail:    h.operator.ContactEmail,
	}, nil
}
