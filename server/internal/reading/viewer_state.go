package reading

import (
	"database/sql"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
)

// viewerStateColumns is the select list of viewerState, over the tables that joinViewerState adds.
const viewerStateColumns = `library_entries.work_id IS NOT NULL, reading_progress.chapter_id, reading_progress.chapter_index,
	reading_progress.offset_pct, reading_progress.anchor_text, reading_progress.updated_at, reading_progress.moved_at`

// viewerState is the result of outer joins: the progress columns are NULL when the viewer has no progress.
type viewerState struct {
	isSaved      bool
	chapterID    uuid.NullUUID
	chapterIndex sql.Null[int]
	offsetPct    sql.Null[float64]
	anchorText   sql.Null[string]
	updatedAt    sql.Null[time.Time]
	movedAt      *time.Time
}

func (s *viewerState) listTargets() []any {
	return []any{&s.isSaved, &s.chapterID, &s.chapterIndex, &s.offsetPct, &s.anchorText, &s.updatedAt, &s.movedAt}
}

func (s *viewerState) toProgress() *api.ReadingProgress {
	if !s.chapterID.Valid {
		return nil
	}
	return &api.ReadingProgress{
		ChapterID:    s.chapterID.UUID,
		ChapterIndex: s.chapterIndex.V,
		OffsetPct:    s.offsetPct.V,
		AnchorText:   s.anchorText.V,
		UpdatedAt:    s.updatedAt.V,
		MovedAt:      s.movedAt,
	}
}

// joinViewerState adds the viewer's Library entry and progress to a query of works.
func joinViewerState(db *gorm.DB, viewer access.Viewer) *gorm.DB {
	return db.
		Joins("LEFT JOIN library_entries ON library_entries.work_id = works.id AND library_entries.user_id = ?", viewer.UserID).
		Joins("LEFT JOIN reading_progress ON reading_progress.work_id = works.id AND reading_progress.user_id = ?", viewer.UserID)
}
