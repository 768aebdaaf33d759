package reading

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/catalog"
	"talewick/server/internal/database"
)

const nextChapterAtColumn = `(SELECT min(scheduled_at) FROM chapter_schedules JOIN chapters ON chapters.id = chapter_schedules.chapter_id
	WHERE chapter_schedules.work_id = works.id AND NOT chapters.published)`

type workDetailRow struct {
	work          api.WorkSummary
	viewerState   viewerState
	stars         *float64
	nextChapterAt *time.Time
}

func (r *workDetailRow) listTargets() []any {
	return slices.Concat(catalog.ListSummaryTargets(&r.work), r.viewerState.listTargets(), []any{&r.stars, &r.nextChapterAt})
}

// GetWork returns a readable work with its published chapters and the viewer's own state.
func (h *Handler) GetWork(ctx context.Context, request api.GetWorkRequestObject) (api.GetWorkResponseObject, error) {
	db, viewer := h.db.WithContext(ctx), access.GetViewer(ctx)
	row, err := findWorkDetail(db, viewer, request.ID)
	if err != nil {
		return nil, err
	}
	chapters, err := catalog.ListChapterSummaries(db, request.ID)
	if err != nil {
		return nil, err
	}
	readChapterIDs, hasReadEvent, err := listReadChapterIDs(db, viewer, request.ID)
	if err != nil {
		return nil, err
	}

	isAuthor := row.work.Author.ID == viewer.UserID
	return api.GetWork200JSONResponse{WorkSummary: row.work, WorkContents: api.WorkContents{
		Chapters:      chapters,
		NextChapterAt: row.nextChapterAt,
		Viewer: api.WorkViewerState{
			IsAuthor:       isAuthor,
			IsSaved:        row.viewerState.isSaved,
			Stars:          row.stars,
			Progress:       row.viewerState.toProgress(),
			ReadChapterIds: readChapterIDs,
			CanRate:        hasReadEvent && !isAuthor,
		},
	}}, nil
}

func findWorkDetail(db *gorm.DB, viewer access.Viewer, workID uuid.UUID) (workDetailRow, error) {
	query := joinViewerState(catalog.SelectWorks(db), viewer).
		Select(catalog.WorkColumns+", "+viewerStateColumns+", ratings.stars, "+nextChapterAtColumn).
		Joins("LEFT JOIN ratings ON ratings.work_id = works.id AND ratings.user_id = ?", viewer.UserID).
		Scopes(access.Readable(viewer)).Where("works.id = ?", workID)
	rows, err := database.ScanRows(query, (*workDetailRow).listTargets)
	if err != nil {
		return workDetailRow{}, err
	}
	if len(rows) == 0 {
		// RequireReadable names the cause, unless the work became readable between the two queries.
		return workDetailRow{}, cmp.Or(access.RequireReadable(db, viewer, workID), error(apperror.NotFound("work")))
	}
	return rows[0], nil
}

// listReadChapterIDs also reports whether the viewer has any read, because a read of a purged chapter has no chapter id.
func listReadChapterIDs(db *gorm.DB, viewer access.Viewer, workID uuid.UUID) ([]uuid.UUID, bool, error) {
	var nullableIDs []uuid.NullUUID
	err := selectViewerReads(db, viewer, workID).Distinct().Pluck("chapter_id", &nullableIDs).Error
	chapterIDs := make([]uuid.UUID, 0, len(nullableIDs))
	for _, id := range nullableIDs {
		if id.Valid {
			chapterIDs = append(chapterIDs, id.UUID)
		}
	}
	return chapterIDs, len(nullableIDs) > 0, err
}
