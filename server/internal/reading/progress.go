package reading

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/model"
)

// keepNewestProgress replaces the stored position unless it is newer than the incoming one.
var keepNewestProgress = clause.OnConflict{
	Columns:   []clause.Column{{Name: "user_id"}, {Name: "work_id"}},
	DoUpdates: clause.AssignmentColumns([]string{"chapter_id", "chapter_index", "offset_pct", "anchor_text", "updated_at", "moved_at"}),
	Where: clause.Where{Exprs: []clause.Expression{clause.Expr{SQL: `
		(coalesce(reading_progress.moved_at, reading_progress.updated_at), reading_progress.updated_at)
			<= (coalesce(excluded.moved_at, excluded.updated_at), excluded.updated_at)`}}},
}

// SaveProgress stores the viewer's position in a readable work. Between devices the newest movedAt wins,
// and then the newest updatedAt.
func (h *Handler) SaveProgress(ctx context.Context, request api.SaveProgressRequestObject) (api.SaveProgressResponseObject, error) {
	db, viewer, body := h.db.WithContext(ctx), access.GetViewer(ctx), request.Body
	// A zone offset can move year 0 to a negative year, which no response could encode.
	if body.UpdatedAt.Unix() < 0 {
		return nil, apperror.InvalidField("updatedAt", "must not be before 1970")
	}
	if body.MovedAt != nil && body.MovedAt.Unix() < 0 {
		return nil, apperror.InvalidField("movedAt", "must not be before 1970")
	}

	// A chapter that was withdrawn while the reader was offline still marks how far they got.
	var chapter struct {
		WorkID       uuid.UUID
		Index        int
		Availability api.Availability
	}
	err := db.Table("chapters").
		Select("chapters.work_id, chapters.index, "+access.BuildAvailabilityColumn(viewer)+" AS availability").
		Joins("JOIN works ON works.id = chapters.work_id").
		Where("chapters.id = ? AND chapters.published_at IS NOT NULL", body.ChapterID).
		Scan(&chapter).Error
	if err != nil {
		return nil, err
	}
	// As a condition of the query, workId would let PostgreSQL scan all of the work's chapters instead of the primary key.
	if chapter.WorkID != body.WorkID {
		return nil, apperror.NotFound("work")
	}
	if err := access.RequireAvailable(chapter.Availability); err != nil {
		return nil, err
	}

	progress := model.ReadingProgress{
		UserID:       viewer.UserID,
		WorkID:       body.WorkID,
		ChapterID:    body.ChapterID,
		ChapterIndex: chapter.Index,
		OffsetPct:    body.OffsetPct,
		UpdatedAt:    h.capAtNow(body.UpdatedAt),
	}
	if body.AnchorText != nil {
		progress.AnchorText = *body.AnchorText
	}
	if body.MovedAt != nil && body.MovedAt.Before(progress.UpdatedAt) {
		progress.MovedAt = body.MovedAt
	}
	if err := db.Clauses(keepNewestProgress).Create(&progress).Error; err != nil {
		return nil, err
	}
	return api.SaveProgress204Response{}, markOpened(db, viewer, body.WorkID, progress.UpdatedAt)
}

// capAtNow keeps a device whose clock runs ahead from winning over every later write.
func (h *Handler) capAtNow(deviceTime time.Time) time.Time {
	if now := h.clock.Now(); deviceTime.After(now) {
		return now
	}
	return deviceTime.UTC()
}
