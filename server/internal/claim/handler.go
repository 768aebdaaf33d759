// Package claim handles copyright claims and other reports, from filing through decision and appeal.
package claim

import (
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/internal/apperror"
	"talewick/server/internal/clock"
	"talewick/server/internal/events"
	"talewick/server/internal/jobs"
	"talewick/server/internal/mail"
	"talewick/server/internal/model"
)

// NoticeSweep names the sweep that emails decisions to authors.
const NoticeSweep = "send_claim_notices"

const minStatementLength = 20

// Handler implements the operations tagged claim.
type Handler struct {
	db     *gorm.DB
	clock  clock.Clock
	events *events.Bus
	jobs   *jobs.Runner
	mail   mail.Sender
}

// NewHandler returns the domain's handler.
func NewHandler(db *gorm.DB, clock clock.Clock, events *events.Bus, jobs *jobs.Runner, mail mail.Sender) *Handler {
	return &Handler{db: db, clock: clock, events: events, jobs: jobs, mail: mail}
}

// Sweeps returns the domain's background work.
func (h *Handler) Sweeps() []jobs.Sweep {
	return []jobs.Sweep{{Name: NoticeSweep, Interval: time.Minute, Run: h.sendNotices}}
}

// publishChange tells the claim's parties and the moderators to refetch it.
func (h *Handler) publishChange(db *gorm.DB, claim model.Claim) {
	var userIDs []uuid.UUID
	// The change is committed and live events are best effort, so a failure only leaves the moderators out.
	db.Model(&model.User{}).Where("role = 'moderator' AND id IS DISTINCT FROM ?", claim.AuthorID).Pluck("id", &userIDs)
	if claim.ClaimantID != nil && !slices.Contains(userIDs, *claim.ClaimantID) {
		userIDs = append(userIDs, *claim.ClaimantID)
	}
	// An author learns of a report on them only once it names a work.
	if claim.AuthorID != nil && claim.WorkID != nil {
		userIDs = append(userIDs, *claim.AuthorID)
	}
	event := events.Event{Type: events.ClaimChanged, ClaimID: claim.ID}
	if claim.WorkID != nil {
		event.WorkID = *claim.WorkID
	}
	h.events.PublishToUsers(event, userIDs...)
}

// trimText returns text without surrounding whitespace, which does not count toward minLength.
func trimText(field, text string, minLength int) (string, error) {
	text = strings.TrimSpace(text)
	if utf8.RuneCountInString(text) < minLength {
		return "", apperror.InvalidField(field, fmt.Sprintf("minimum length without surrounding whitespace is %d", minLength))
	}
	return text, nil
}

func isSameID(id *uuid.UUID, other uuid.UUID) bool {
	return id != nil && *id == other
}
