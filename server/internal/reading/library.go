package reading

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/model"
)

// SaveWork adds a readable work to the viewer's Library. A repeat changes nothing.
func (h *Handler) SaveWork(ctx context.Context, request api.SaveWorkRequestObject) (api.SaveWorkResponseObject, error) {
	db, viewer := h.db.WithContext(ctx), access.GetViewer(ctx)
	if err := access.RequireReadable(db, viewer, request.WorkID); err != nil {
		return nil, err
	}
	now := h.clock.Now()
	entry := model.LibraryEntry{UserID: viewer.UserID, WorkID: request.WorkID, SavedAt: now, LastOpenedAt: now}
	return api.SaveWork204Response{}, db.Clauses(clause.OnConflict{DoNothing: true}).Create(&entry).Error
}

// UnsaveWork removes a work from the viewer's Library, whether or not it is still readable.
func (h *Handler) UnsaveWork(ctx context.Context, request api.UnsaveWorkRequestObject) (api.UnsaveWorkResponseObject, error) {
	err := h.db.WithContext(ctx).
		Where("user_id = ? AND work_id = ?", access.GetViewer(ctx).UserID, request.WorkID).
		Delete(&model.LibraryEntry{}).Error
	return api.UnsaveWork204Response{}, err
}

// markOpened moves a saved work's lastOpenedAt forward to openedAt. A late write from an offline device never moves it back.
func markOpened(db *gorm.DB, viewer access.Viewer, workID uuid.UUID, openedAt time.Time) error {
	return db.Model(&model.LibraryEntry{}).
		Where("user_id = ? AND work_id = ? AND last_opened_at < ?", viewer.UserID, workID, openedAt).
		Update("last_opened_at", openedAt).Error
}
