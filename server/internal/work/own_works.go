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
	"talewick/server/internal/model"
	"talewick/server/internal/pagination"
)

// The totals are computed on read, so that a push updates no row but its chapter.
const chapterTotalsJoin = `CROSS JOIN LATERAL (
	SELECT count(*) AS chapter_count, coalesce(sum(word_count), 0) AS word_count,
		greatest(max(chapters.updated_at), works.updated_at) AS last_edited_at,
		md5(coalesce(string_agg(
			concat_ws(',', chapters.id, index, chapters.revision, published, published_revision, published_at, scheduled_at, schedules.revision),
			';' ORDER BY index), '')) AS chapters_digest
	FROM chapters LEFT JOIN chapter_schedules AS schedules ON schedules.chapter_id = chapters.id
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
	query, err := selectNewestFirst(h.selectOwnWorks(ctx).Scopes(excludeTrashedWorks), "works.created_at", "works.id", request.Params.Page)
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
	chapters := []api.OwnChapterSummary{}
	err = h.db.WithContext(ctx).Table("chapters").
		Select(`id, index, chapters.title, chapters.revision, word_count, updated_at, published, published_at, published_revision,
			scheduled_at, schedules.revision AS scheduled_revision`).
		Joins("LEFT JOIN chapter_schedules AS schedules ON schedules.chapter_id = chapters.id").
		Where("chapters.work_id = ? AND deleted_at IS NULL", workID).Order("index").Scan(&chapters).Error
	return api.OwnWorkDetail{
		ID: work.ID, Title: work.Title, Summary: work.Summary, Category: work.Category, Language: work.Language,
		ContentRating: work.ContentRating, Warnings: work.Warnings, CoverKey: work.CoverKey, Completion: work.Completion,
		Visibility: work.Visibility, FirstPublishedAt: work.FirstPublishedAt, CreatedAt: work.CreatedAt, UpdatedAt: work.UpdatedAt,
		ChapterCount: work.ChapterCount, WordCount: work.WordCount, ChangeToken: work.ChangeToken, Takedown: work.Takedown,
		Chapters: chapters,
	}, err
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

// findTakedowns returns a standing takedown for each taken-down work, preferring one that can be appealed.
func (h *Handler) findTakedowns(ctx context.Context, rows []ownWorkRow) (map[uuid.UUID]*api.Takedown, error) {
	var workIDs []uuid.UUID
	for _, row := range rows {
		if row.Visibility == api.VisibilityTakenDown {
			workIDs = append(workIDs, row.ID)
		}
	}
	takedowns := map[uuid.UUID]*api.Takedown{}
	if len(workIDs) == 0 {
		return takedowns, nil
	}
	var claims []model.Claim
	err := h.db.WithContext(ctx).Where("work_id IN ?", workIDs).Where(model.StandingTakedownCondition).Order("taken_down_at, id").Find(&claims).Error
	for _, claim := range claims {
		if chosen := takedowns[*claim.WorkID]; chosen == nil || chosen.AppealDeadline == nil {
			takedowns[*claim.WorkID] = &api.Takedown{ClaimID: claim.ID, AppealDeadline: claim.GetAppealDeadline(h.clock.Now())}
		}
	}
	return takedowns, err
}

// requireWork returns not_found unless scopes keep the work.
func (h *Handler) requireWork(ctx context.Context, workID uuid.UUID, scopes ...access.Scope) error {
	err := h.db.WithContext(ctx).Scopes(scopes...).Select("works.id").Take(&model.Work{}, "works.id = ?", workID).Error
	return nameMissingRow(err, "work")
}

func excludeTrashedWorks(db *gorm.DB) *gorm.DB {
	return db.Where("works.deleted_at IS NULL")
}

// selectNewestFirst narrows query to the rows of one page, plus one for pagination.SplitPage.
func selectNewestFirst(query *gorm.DB, timeColumn, idColumn string, pageToken *string) (*gorm.DB, error) {
	key, err := pagination.DecodeToken[pagination.TimeKey](pageToken)
	if err != nil {
		return nil, err
	}
	if key != nil {
		query = query.Where("("+timeColumn+", "+idColumn+") < (?, ?)", key.At, key.ID)
	}
	return query.Order(timeColumn + " DESC, " + idColumn + " DESC").Limit(pagination.PageSize + 1), nil
}
