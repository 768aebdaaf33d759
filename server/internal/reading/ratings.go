package reading

import (
	"context"

	"gorm.io/gorm/clause"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/model"
)

// RateWork sets or replaces the viewer's rating of a readable work.
func (h *Handler) RateWork(ctx context.Context, request api.RateWorkRequestObject) (api.RateWorkResponseObject, error) {
	db, viewer, workID := h.db.WithContext(ctx), access.GetViewer(ctx), request.Body.WorkID
	if err := access.RequireReadable(db, viewer, workID); err != nil {
		return nil, err
	}

	// An author has no read events of their own work, so this check refuses the author too.
	var hasRead bool
	if err := db.Raw("SELECT EXISTS (?)", selectViewerReads(db, viewer, workID).Select("1")).Scan(&hasRead).Error; err != nil {
		return nil, err
	}
	if !hasRead {
		return nil, apperror.New(apperror.CodeRatingNotAllowed,
			"rating workId %s requires a read event of a user who is not its author", workID)
	}

	rating := model.Rating{UserID: viewer.UserID, WorkID: workID, Stars: request.Body.Stars, UpdatedAt: h.clock.Now()}
	return api.RateWork204Response{}, db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&rating).Error
}

// RemoveRating removes the viewer's rating, whether or not the work is still readable.
func (h *Handler) RemoveRating(ctx context.Context, request api.RemoveRatingRequestObject) (api.RemoveRatingResponseObject, error) {
	err := h.db.WithContext(ctx).
		Where("user_id = ? AND work_id = ?", access.GetViewer(ctx).UserID, request.WorkID).
		Delete(&model.Rating{}).Error
	return api.RemoveRating204Response{}, err
}
