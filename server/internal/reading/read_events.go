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

// maxReadDelay bounds how far back an offline read is dated, and with it how many days one reader can add at once.
const maxReadDelay = 30 * 24 * time.Hour

// RecordRead counts at most one read per reader, chapter and UTC day. An author's own reads are not counted.
func (h *Handler) RecordRead(ctx context.Context, request api.RecordReadRequestObject) (api.RecordReadResponseObject, error) {
	db, viewer := h.db.WithContext(ctx), access.GetViewer(ctx)
	var work struct {
		ID           uuid.UUID
		AuthorID     uuid.UUID
		Availability api.Availability
	}
	err := selectChaptersWithWorks(db).Where("chapters.id = ?", request.Body.ChapterID).
		Select("works.id, works.author_id, " + access.BuildAvailabilityColumn(viewer) + " AS availability").
		Scan(&work).Error
	if err != nil {
		return nil, err
	}
	if err := access.RequireAvailable(work.Availability); err != nil {
		return nil, err
	}

	readAt := h.resolveReadTime(request.Body.ReadAt)
	if work.AuthorID != viewer.UserID {
		event := model.ReadEvent{WorkID: work.ID, ChapterID: request.Body.ChapterID, ReaderID: &viewer.UserID, Day: readAt}
		if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&event).Error; err != nil {
			return nil, err
		}
	}
	return api.RecordRead204Response{}, markOpened(db, viewer, work.ID, readAt)
}

func (h *Handler) resolveReadTime(deviceTime *time.Time) time.Time {
	now := h.clock.Now()
	if deviceTime == nil {
		return now
	}
	if earliest := now.Add(-maxReadDelay); deviceTime.Before(earliest) {
		return earliest
	}
	return h.capAtNow(*deviceTime)
}

func selectViewerReads(db *gorm.DB, viewer access.Viewer, workID uuid.UUID) *gorm.DB {
	return db.Table("read_events").Where("reader_id = ? AND work_id = ?", viewer.UserID, workID)
}
