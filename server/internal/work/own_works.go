package work

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/database"
	"talewick/server/internal/model"
	"talewick/server/internal/pagination"
)

const scheduleJoin = "LEFT JOIN chapter_schedules AS schedules ON schedules.chapter_id = chapters.id"

// The totals are computed on read, so that a push updates no row but its chapter.
const chapterTotalsJoin = `CROSS JOIN LATERAL (
	SELECT count(*) AS chapter_count, coalesce(sum(word_count), 0) AS word_count,
		greatest(max(chapters.updated_at), works.updated_at) AS last_edited_at,
		coalesce(bit_xor(hash_record_extended(
			(chapters.id, index, chapters.revision, published, published_revision, published_at, scheduled_at, schedules.revision), 0)), 0
		)::text AS chapters_digest
	FROM chapters ` + scheduleJoin + `
	WHERE chapters.work_id = works.id AND chapters.deleted_at IS NULL
) AS totals`

type ownWorkRow struct {
	model.Work
	ChapterCount   int
	WordCount      int
	LastEditedAt   time.Time
	ChaptersDigest string
}

// ListOwnWorks implements GET /me/works. The order is by creation, which no edit changes between two pages.
func (h *Handler) ListOwnWorks(ctx context.Context, request api.ListOwnWorksRequestObject) (api.ListOwnWorksResponseObject, error) {
	query, err := pagination.SelectNewestFirst(
		h.selectOwnWorks(ctx).Scopes(excludeTrashedWorks), "works.created_at", "works.id", request.Params.Page, pagination.PageSize)
	if err != nil {
		return nil, err
	}
	var rows []ownWorkRow
	if err := query.Scan(&rows).Error; err != nil {
		return nil, err
	}
	rows, nextPage := pagination.SplitPage(rows, pagination.PageSize, func(row ownWorkRow) pagination.TimeKey {
		return pagination.TimeKey{At: row.CreatedAt, ID: row.ID}
	})
	works, err := h.toOwnWorks(ctx, rows)
	return api.ListOwnWorks200JSONResponse{Items: works, NextPage: nextPage}, err
}

// GetOwnWork implements GET /me/works/{id}.
func (h *Handler) GetOwnWork(ctx context.Context, request api.GetOwnWorkRequestObject) (api.GetOwnWorkResponseObject, error) {
	detail, err := h.findOwnWorkDetail(ctx, request.ID)
	return api.GetOwnWork200JSONResponse(detail), err
}

// findOwnWorkDetail reads the changeToken before the chapters. A concurrent edit then leaves the token
// older than the chapters, which costs the app a refetch and never hides an edit.
func (h *Handler) findOwnWorkDetail(ctx context.Context, workID uuid.UUID) (api.OwnWorkDetail, error) {
	work, err := h.findOwnWork(ctx, workID, excludeTrashedWorks)
	if err != nil {
		return api.OwnWorkDetail{}, err
	}
	chapters, err := h.listOwnChapterSummaries(ctx, workID)
	return api.OwnWorkDetail{OwnWork: work, OwnWorkContents: api.OwnWorkContents{Chapters: chapters}}, err
}

func (h *Handler) listOwnChapterSummaries(ctx context.Context, workID uuid.UUID) ([]api.OwnChapterSummary, error) {
	query := h.db.WithContext(ctx).Table("chapters").
		Select(`id, index, chapters.title, chapters.revision, word_count, updated_at,
			published, published_at, published_revision, scheduled_at, schedules.revision`).
		Joins(scheduleJoin).Where("chapters.work_id = ? AND deleted_at IS NULL", workID).Order("index")
	return database.ScanRows(query, func(chapter *api.OwnChapterSummary) []any {
		return []any{
			&chapter.ID, &chapter.Index, &chapter.Title, &chapter.Revision, &chapter.WordCount, &chapter.UpdatedAt,
			&chapter.Published, &chapter.PublishedAt, &chapter.PublishedRevision, &chapter.ScheduledAt, &chapter.ScheduledRevision,
		}
	})
}

func (h *Handler) findOwnWork(ctx context.Context, workID uuid.UUID, scopes ...access.Scope) (api.OwnWork, error) {
	var rows []ownWorkRow
	if err := h.selectOwnWorks(ctx).Scopes(scopes...).Where("works.id = ?", workID).Scan(&rows).Error; err != nil {
		return api.OwnWork{}, err
	}
	if len(rows) == 0 {
		return api.OwnWork{}, apperror.NotFound("work")
	}
	works, err := h.toOwnWorks(ctx, rows)
	if err != nil {
		return api.OwnWork{}, err
	}
	return works[0], nil
}

func (h *Handler) selectOwnWorks(ctx context.Context) *gorm.DB {
	return h.db.WithContext(ctx).Table("works").Select("works.*, totals.*").Joins(chapterTotalsJoin).
		Scopes(access.Authored(access.GetViewer(ctx)))
}

func (h *Handler) toOwnWorks(ctx context.Context, rows []ownWorkRow) ([]api.OwnWork, error) {
	takedowns, err := h.findTakedowns(ctx, rows)
	if err != nil {
		return nil, err
	}
	works := make([]api.OwnWork, len(rows))
	for index, row := range rows {
		work := api.OwnWork{
			ID: row.ID, Title: row.Title, Summary: row.Summary, Category: row.Category, Language: row.Language,
			ContentRating: row.ContentRating, Warnings: row.Warnings, CoverKey: row.CoverKey, Completion: row.Completion,
			Visibility: row.Visibility, FirstPublishedAt: row.FirstPublishedAt, CreatedAt: row.CreatedAt, UpdatedAt: row.LastEditedAt,
			ChapterCount: row.ChapterCount, WordCount: row.WordCount, Takedown: takedowns[row.ID],
		}
		encoded, err := json.Marshal(work)
		if err != nil {
			return nil, err
		}
		digest := sha256.Sum256(append(encoded, row.ChaptersDigest...))
		work.ChangeToken = hex.EncodeToString(digest[:16])
		works[index] = work
	}
	return works, nil
}

// requireWork returns not_found unless scopes keep the work.
func (h *Handler) requireWork(ctx context.Context, workID uuid.UUID, scopes ...access.Scope) error {
	err := h.db.WithContext(ctx).Scopes(scopes...).Select("works.id").Take(&model.Work{}, "works.id = ?", workID).Error
	return nameMissingRow(err, "work")
}

func excludeTrashedWorks(db *gorm.DB) *gorm.DB {
	return db.Where("works.deleted_at IS NULL")
}
