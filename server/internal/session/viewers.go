package session

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"

	"talewick/server/internal/access"
	"talewick/server/internal/database"
	"talewick/server/internal/model"
)

// The users columns are NULL before onboarding.
const selectViewersSQL = `
	SELECT sessions.id, sessions.account_id, users.id, users.birth_date, coalesce(users.role, ''), users.pro_until,
		users.reading_languages, users.hidden_warnings, users.hide_mature IS TRUE
	FROM sessions LEFT JOIN users ON users.auth_id = sessions.account_id
	WHERE sessions.id = ANY(?::uuid[])`

type viewerRow struct {
	sessionID uuid.UUID
	birthDate sql.NullTime
	user      model.User
}

func (r *viewerRow) listTargets() []any {
	return []any{
		&r.sessionID, &r.user.AuthID, &r.user.ID, &r.birthDate, &r.user.Role, &r.user.ProUntil,
		&r.user.ReadingLanguages, &r.user.HiddenWarnings, &r.user.HideMature,
	}
}

// loadViewers returns the viewer of each session that exists, by session id.
func (m *Manager) loadViewers(ctx context.Context, sessionIDs []uuid.UUID) (map[uuid.UUID]access.Viewer, error) {
	rows, err := database.ScanRows(m.db.WithContext(ctx).Raw(selectViewersSQL, model.NewIDArray(sessionIDs)), (*viewerRow).listTargets)
	if err != nil {
		return nil, fmt.Errorf("load %d sessions: %w", len(sessionIDs), err)
	}
	viewers := make(map[uuid.UUID]access.Viewer, len(rows))
	for _, row := range rows {
		viewer := access.Viewer{SessionID: row.sessionID, AccountID: row.user.AuthID}
		if row.birthDate.Valid {
			row.user.BirthDate = row.birthDate.Time
			viewer = access.NewViewer(row.sessionID, row.user, m.clock.Now())
		}
		viewers[row.sessionID] = viewer
	}
	return viewers, nil
}
