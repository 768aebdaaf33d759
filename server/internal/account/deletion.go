package account

import (
	"context"
	"database/sql"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/events"
	"talewick/server/internal/jobs"
	"talewick/server/internal/model"
)

// The counter triggers update these works in no particular order, so two deletions could deadlock without this lock.
const lockWorksSQL = `
	SELECT 1 FROM works WHERE id IN (
		SELECT work_id FROM ratings WHERE user_id = @user
		UNION SELECT work_id FROM library_entries WHERE user_id = @user
		UNION SELECT id FROM works WHERE author_id = @user
	) ORDER BY id FOR NO KEY UPDATE`

const queueRevocationsSQL = `
	INSERT INTO apple_revocations (encrypted_refresh_token, attempt_at)
	SELECT encrypted_refresh_token, ? FROM identities WHERE account_id = ? AND provider = 'apple'`

// The deletion cascades to library_entries, so PublishToLibraries would find no recipient after the commit.
const selectAudiencesSQL = `
	SELECT work_id, json_agg(user_id) AS user_ids
	FROM library_entries JOIN works ON works.id = work_id WHERE works.author_id = ? GROUP BY work_id`

const maxRecipientsPerMessage = 1000

// workAudience holds the users who saved a work.
type workAudience struct {
	WorkID  uuid.UUID
	UserIDs []uuid.UUID `gorm:"serializer:json"`
}

// appleRevocation is a row of apple_revocations.
type appleRevocation struct {
	ID                    int64
	EncryptedRefreshToken []byte
}

// DeleteMe deletes the viewer's account and data in one transaction.
func (h *Handler) DeleteMe(ctx context.Context, _ api.DeleteMeRequestObject) (api.DeleteMeResponseObject, error) {
	if err := h.deleteAccount(ctx, access.GetViewer(ctx)); err != nil {
		return nil, err
	}
	return api.DeleteMe204Response{}, nil
}

func (h *Handler) deleteAccount(ctx context.Context, viewer access.Viewer) error {
	var audiences []workAudience
	// A large account's deletion must finish even if the app's request times out.
	err := h.db.WithContext(context.WithoutCancel(ctx)).Transaction(func(tx *gorm.DB) error {
		// The cascade over a popular author's read events can outlast the usual timeout.
		if err := tx.Exec("SET LOCAL statement_timeout = '5min'").Error; err != nil {
			return err
		}
		if err := tx.Exec(lockWorksSQL, sql.Named("user", viewer.UserID)).Error; err != nil {
			return err
		}
		if err := tx.Raw(selectAudiencesSQL, viewer.UserID).Scan(&audiences).Error; err != nil {
			return err
		}
		if err := tx.Exec(queueRevocationsSQL, h.clock.Now(), viewer.AccountID).Error; err != nil {
			return err
		}
		if err := tx.Model(&model.Claim{}).Where("author_id = ?", viewer.UserID).UpdateColumn("appeal_text", nil).Error; err != nil {
			return err
		}
		// Foreign keys delete or unlink everything else, and triggers correct the counters of other authors' works.
		return tx.Delete(&model.Account{ID: viewer.AccountID}).Error
	})
	if err != nil {
		return fmt.Errorf("delete account: %w", err)
	}
	h.jobs.Trigger(RevocationSweep)
	h.events.PublishToUsers(events.Event{Type: events.SessionRevoked}, viewer.UserID)
	for _, audience := range audiences {
		for userIDs := range slices.Chunk(audience.UserIDs, maxRecipientsPerMessage) {
			h.events.PublishToUsers(events.Event{Type: events.WorkUnavailable, WorkID: audience.WorkID}, userIDs...)
		}
	}
	return nil
}

func (h *Handler) revokeAppleTokens(ctx context.Context) error {
	return jobs.DrainOutbox(ctx, h.db, h.clock, "apple_revocations", func(row appleRevocation) error {
		return h.apple.RevokeToken(ctx, row.EncryptedRefreshToken)
	})
}
