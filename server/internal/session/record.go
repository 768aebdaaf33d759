package session

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/cache"
	"talewick/server/internal/model"
)

// The users columns are NULL before onboarding.
const selectRecordSQL = `
	SELECT sessions.account_id, users.id, users.birth_date, coalesce(users.role, ''), users.pro_until,
		users.reading_languages, users.hidden_warnings, users.hide_mature IS TRUE,
		EXISTS (SELECT FROM author_blocks WHERE user_id = users.id)
	FROM sessions LEFT JOIN users ON users.auth_id = sessions.account_id
	WHERE sessions.id = ?`

// record is what a verified token stands for. It is cached, so it holds nothing that depends on the time.
type record struct {
	sessionID         uuid.UUID
	tokenExpiresAt    time.Time
	user              model.User
	hasBlockedAuthors bool
}

func (r *record) buildViewer(now time.Time) access.Viewer {
	if r.user.ID == uuid.Nil {
		return access.Viewer{SessionID: r.sessionID, AccountID: r.user.AuthID}
	}
	viewer := access.NewViewer(r.sessionID, r.user, now)
	viewer.HasBlockedAuthors = r.hasBlockedAuthors
	return viewer
}

// readRecord verifies token and reads its session.
func (m *Manager) readRecord(ctx context.Context, token string) (item cache.Item[*record], err error) {
	var r record
	if r.sessionID, r.tokenExpiresAt, err = m.parseToken(token); err != nil {
		return item, newInvalidTokenError()
	}
	var birthDate sql.NullTime
	err = m.db.WithContext(ctx).Raw(selectRecordSQL, r.sessionID).Row().Scan(
		&r.user.AuthID, &r.user.ID, &birthDate, &r.user.Role, &r.user.ProUntil,
		&r.user.ReadingLanguages, &r.user.HiddenWarnings, &r.user.HideMature, &r.hasBlockedAuthors)
	if errors.Is(err, sql.ErrNoRows) {
		return item, apperror.New(apperror.CodeUnauthenticated, "the session was revoked")
	}
	if err != nil {
		return item, fmt.Errorf("read session %s: %w", r.sessionID, err)
	}
	r.user.BirthDate = birthDate.Time
	tags := []cache.Tag{cache.TagRow(r.sessionID), cache.TagRow(r.user.AuthID), cache.TagRow(r.user.ID)}
	return cache.Item[*record]{Value: &r, Tags: tags}, nil
}

func newInvalidTokenError() error {
	return apperror.New(apperror.CodeUnauthenticated, "the session token is missing, invalid or expired")
}
