// Package auth signs users in with an email code, Google or Apple, and renews and ends their sessions.
package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/clock"
	"talewick/server/internal/events"
	"talewick/server/internal/identity"
	"talewick/server/internal/jobs"
	"talewick/server/internal/mail"
	"talewick/server/internal/model"
	"talewick/server/internal/profile"
	"talewick/server/internal/session"
)

// PurgeSweep names the sweep that deletes expired codes and sessions.
const PurgeSweep = "purge_codes_and_sessions"

// Dependencies is what a Handler needs. Secret keys the hashes of email codes.
type Dependencies struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Sessions *session.Manager
	Events   *events.Bus
	Mail     mail.Sender
	Google   *identity.GoogleClient
	Apple    *identity.AppleClient
	Secret   string
}

// Handler implements the operations tagged auth.
type Handler struct {
	deps Dependencies
}

// NewHandler returns the domain's handler.
func NewHandler(deps Dependencies) *Handler {
	return &Handler{deps: deps}
}

// Sweeps returns the domain's background work.
func (h *Handler) Sweeps() []jobs.Sweep {
	purge := func(ctx context.Context) error {
		return errors.Join(h.purgeCodes(ctx), h.deps.Sessions.PurgeExpired(ctx))
	}
	return []jobs.Sweep{{Name: PurgeSweep, Interval: 10 * time.Minute, Run: purge}}
}

// RenewSession extends the current session.
func (h *Handler) RenewSession(ctx context.Context, _ api.RenewSessionRequestObject) (api.RenewSessionResponseObject, error) {
	token, err := h.deps.Sessions.Renew(ctx, access.GetViewer(ctx).SessionID)
	if err != nil {
		return nil, err
	}
	return api.RenewSession200JSONResponse{Token: token}, nil
}

// SignOut revokes the current session and closes its sockets.
func (h *Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	viewer := access.GetViewer(ctx)
	if err := h.deps.Sessions.Revoke(ctx, viewer.SessionID); err != nil {
		return nil, err
	}
	h.deps.Events.PublishToUsers(events.Event{Type: events.SessionRevoked}, viewer.UserID)
	return api.SignOut204Response{}, nil
}

func (h *Handler) startSession(tx *gorm.DB, accountID uuid.UUID) (api.SignInResult, error) {
	token, err := h.deps.Sessions.Create(tx, accountID)
	if err != nil {
		return api.SignInResult{}, err
	}
	user, err := profile.FindUser(tx, accountID)
	return api.SignInResult{Token: token, User: user}, err
}

// upsertAccount returns the account with email, creating it if needed. A nil email always creates one.
func upsertAccount(tx *gorm.DB, email *string) (uuid.UUID, error) {
	account := model.Account{ID: uuid.New(), Email: email}
	// The update changes nothing; it makes RETURNING yield the existing row.
	onConflict := clause.OnConflict{Columns: []clause.Column{{Name: "email"}}, DoUpdates: clause.AssignmentColumns([]string{"email"})}
	if err := tx.Clauses(onConflict, clause.Returning{}).Create(&account).Error; err != nil {
		return uuid.Nil, fmt.Errorf("upsert account: %w", err)
	}
	return account.ID, nil
}

// lockKey serializes the transactions that share key, for rules that must hold before any row exists.
func lockKey(tx *gorm.DB, key string) error {
	return tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", key).Error
}
