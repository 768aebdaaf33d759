// Package access owns the rules for who can see which work. Every query of works goes through one of its scopes.
package access

import (
	"context"
	"time"

	"github.com/google/uuid"

	"talewick/server/api"
	"talewick/server/internal/model"
)

// Viewer is the signed-in caller of a request. Before onboarding only SessionID and AccountID are set.
type Viewer struct {
	SessionID         uuid.UUID
	AccountID         uuid.UUID
	UserID            uuid.UUID
	IsAdult           bool
	IsModerator       bool
	IsPro             bool
	ReadingLanguages  []api.Language
	HiddenWarnings    []api.Warning
	HideMature        bool
	HasBlockedAuthors bool
}

// NewViewer derives the permissions that user has at the time now.
func NewViewer(sessionID uuid.UUID, user model.User, now time.Time) Viewer {
	isAdult := CalculateAge(user.BirthDate, now) >= AdultAge
	return Viewer{
		SessionID:        sessionID,
		AccountID:        user.AuthID,
		UserID:           user.ID,
		IsAdult:          isAdult,
		IsModerator:      isAdult && user.Role == api.RoleModerator,
		IsPro:            user.ProUntil != nil && user.ProUntil.After(now),
		ReadingLanguages: user.ReadingLanguages,
		HiddenWarnings:   user.HiddenWarnings,
		HideMature:       user.HideMature,
	}
}

// IsOnboarded reports whether the account has a profile.
func (v Viewer) IsOnboarded() bool { return v.UserID != uuid.Nil }

type viewerKey struct{}

// WithViewer returns a copy of ctx that carries viewer.
func WithViewer(ctx context.Context, viewer Viewer) context.Context {
	return context.WithValue(ctx, viewerKey{}, viewer)
}

// GetViewer returns the viewer of ctx, or the zero Viewer, which has no permissions.
func GetViewer(ctx context.Context) Viewer {
	viewer, _ := ctx.Value(viewerKey{}).(Viewer)
	return viewer
}
