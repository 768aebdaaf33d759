package reading

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/catalog"
)

type workDetailRow struct {
	catalog.WorkRow
	Progress      progressRow `gorm:"embedded;embeddedPrefix:progress_"`
	Availability  api.Availability
	IsSaved       bool
	Stars         *float64
	NextChapterAt *time.Time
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

	work := row.ToSummary()
	isAuthor := work.Author.ID == viewer.UserID
	return api.GetWork200JSONResponse{
		ID:                     work.ID,
		Title:                  work.Title,
		Summary:                work.Summary,
		Author:                 work.Author,
		Category:               work.Category,
		Language:               work.Language,
		ContentRating:          work.ContentRating,
		Warnings:               work.Warnings,
		CoverKey:               work.CoverKey,
		Completion:             work.Completion,
		RatingSum:              work.RatingSum,
		RatingCount:            work.RatingCount,
		SaveCount:              work.SaveCount,
		ChapterCount:           work.ChapterCount,
		WordCount:              work.WordCount,
		FirstPublishedAt:       work.FirstPublishedAt,
		LastChapterPublishedAt: work.LastChapterPublishedAt,
		Chapters:               chapters,
		NextChapterAt:          row.NextChapterAt,
		Viewer: api.WorkViewerState{
			IsAuthor:       isAuthor,
			IsSaved:        row.IsSaved,
			Stars:          row.Stars,
			Progress:       row.Progress.toAPI(),
			ReadChapterIds: readChapterIDs,
			CanRate:        hasReadEvent && !isAuthor,
		},
	}, nil
}

func findWorkDetail(db *gorm.DB, viewer access.Viewer, workID uuid.UUID) (workDetailRow, error) {
	var row workDetailRow
	err := joinViewerState(catalog.SelectWorks(db), viewer).
		Select(catalog.WorkColumns+", "+viewerStateColumns+", "+access.BuildAvailabilityColumn(viewer)+` AS availability,
			ratings.stars,
			(SELECT min(scheduled_at) FROM chapter_schedules JOIN chapters ON chapters.id = chapter_schedules.chapter_id
				WHERE chapter_schedules.work_id = works.id AND NOT chapters.published) AS next_chapter_at`).
		Joins("LEFT JOIN ratings ON ratings.work_id = works.id AND ratings.user_id = ?", viewer.UserID).
		Where("works.id = ?", workID).
		Scan(&row).Error
	if err != nil {
		return row, err
	}
	return row, access.RequireAvailable(row.Availability)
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
