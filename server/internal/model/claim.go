package model

import (
	"time"

	"github.com/google/uuid"

	"talewick/server/api"
)

// AppealPeriod is how long after a takedown the author can appeal.
const AppealPeriod = 30 * 24 * time.Hour

// StandingTakedownCondition selects the claims that keep their work taken down.
const StandingTakedownCondition = "claims.state IN ('taken_down', 'appealed', 'upheld')"

// Claim is a copyright claim or another report. Its ids are nil once the work is purged or a party's account is deleted.
type Claim struct {
	ID             uuid.UUID
	Kind           api.ClaimKind
	IsAboutAuthor  bool
	WorkID         *uuid.UUID
	AuthorID       *uuid.UUID
	ClaimantID     *uuid.UUID
	Description    string
	OriginalSource string
	State          api.ClaimState
	AppealText     *string
	DecidedBy      *uuid.UUID
	TakenDownAt    *time.Time
	CreatedAt      time.Time
	UpdatedAt      time.Time
}

// GetAppealDeadline returns the last moment for an appeal, or nil when the author cannot appeal at the time now.
func (c Claim) GetAppealDeadline(now time.Time) *time.Time {
	if c.State != api.ClaimStateTakenDown {
		return nil
	}
	deadline := c.TakenDownAt.Add(AppealPeriod)
	if now.After(deadline) {
		return nil
	}
	return &deadline
}

// ClaimEvent is one entry of a claim's timeline. Reason is the moderator's.
type ClaimEvent struct {
	ID      int64
	ClaimID uuid.UUID
	State   api.ClaimState
	Reason  *string
	At      time.Time
}
