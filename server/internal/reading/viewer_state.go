package reading

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
)

// viewerStateColumns selects is_saved and a progressRow from the tables that joinViewerState adds.
const viewerStateColumns = `library_entries.work_id IS NOT NULL AS is_saved,
	reading_progress.chapter_id AS progress_chapter_id, reading_progress.chapter_index AS progress_chapter_index,
	reading_progress.offset_pct AS progress_offset_pct, reading_progress.anchor_text AS progress_anchor_text,
	reading_progress.updated_at AS progress_updated_at`

// progressRow is the result of an outer join: ChapterID is nil when the viewer has no progress.
type progressRow struct {
	ChapterID    *uuid.UUID
	ChapterIndex int
	OffsetPct    float64
	AnchorText   string
	UpdatedAt    time.Time
}

func (r progressRow) toAPI() *api.ReadingProgress {
	if r.ChapterID == nil {
		return nil
	}
	return &api.ReadingProgress{
		ChapterID:    *r.ChapterID,
		ChapterIndex: r.ChapterIndex,
		OffsetPct:    r.OffsetPct,
		AnchorText:   r.AnchorText,
		UpdatedAt:    r.UpdatedAt,
	}
}

// joinViewerState adds the viewer's Library entry and progress to a query of works.
func joinViewerState(db *gorm.DB, viewer access.Viewer) *gorm.DB {
	return db.
		Joins("LEFT JOIN library_entries ON library_entries.work_id = works.id AND library_entries.user_id = ?", viewer.UserID).
		Joins("LEFT JOIN reading_progress ON reading_progress.work_id = works.id AND reading_progress.user_id = ?", viewer.UserID)
}

func selectViewerReads(db *gorm.DB, viewer access.Viewer, workID uuid.UUID) *gorm.DB {
	return db.Table("read_events").Where("reader_id = ? AND work_id = ?", viewer.UserID, workID)
}
