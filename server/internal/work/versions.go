package work

import (
	"context"
	"time"

	"gorm.io/gorm/clause"

	"talewick/server/api"
	"talewick/server/internal/apperror"
	"talewick/server/internal/database"
	"talewick/server/internal/model"
	"talewick/server/internal/pagination"
	"talewick/server/internal/prose"
)

// fullHistoryRetention is the age up to which every snapshot is kept.
const fullHistoryRetention = 30 * 24 * time.Hour

// thinStatement keeps the last snapshot per chapter, reason and UTC day. It never deletes a published text
// or the losing text of a conflict, which exists nowhere else.
const thinStatement = `
	WITH candidates AS MATERIALIZED (
		SELECT id, EXISTS (
			SELECT FROM chapter_versions AS later
			WHERE later.chapter_id = versions.chapter_id AND later.reason = versions.reason
				AND (later.created_at, later.id) > (versions.created_at, versions.id)
				AND later.created_at < date_trunc('day', versions.created_at) + interval '1 day'
		) AS is_superseded
		FROM chapter_versions AS versions
		WHERE NOT is_retained AND reason NOT IN ('publish', 'conflict') AND created_at < ?
		LIMIT 500 FOR UPDATE SKIP LOCKED
	), deleted AS (
		DELETE FROM chapter_versions WHERE id IN (SELECT id FROM candidates WHERE is_superseded)
	), retained AS (
		UPDATE chapter_versions SET is_retained = true WHERE id IN (SELECT id FROM candidates WHERE NOT is_superseded)
	)
	SELECT FROM candidates`

// ListChapterVersions implements GET /chapters/{id}/versions.
func (h *Handler) ListChapterVersions(ctx context.Context, request api.ListChapterVersionsRequestObject) (api.ListChapterVersionsResponseObject, error) {
	if _, err := h.findWorkIDOfOwnChapter(ctx, request.ID); err != nil {
		return nil, err
	}
	query := h.db.WithContext(ctx).Table("chapter_versions").Select("id, title, word_count, reason, created_at").Where("chapter_id = ?", request.ID)
	query, err := pagination.SelectNewestFirst(query, "created_at", "id", request.Params.Page, pagination.PageSize)
	if err != nil {
		return nil, err
	}
	versions := []api.ChapterVersionSummary{}
	if err := query.Scan(&versions).Error; err != nil {
		return nil, err
	}
	versions, nextPage := pagination.SplitPage(versions, pagination.PageSize, func(version api.ChapterVersionSummary) pagination.TimeKey {
		return pagination.TimeKey{At: version.CreatedAt, ID: version.ID}
	})
	return api.ListChapterVersions200JSONResponse{Items: versions, NextPage: nextPage}, nil
}

// GetChapterVersion implements GET /chapters/{id}/versions/{versionId}.
func (h *Handler) GetChapterVersion(ctx context.Context, request api.GetChapterVersionRequestObject) (api.GetChapterVersionResponseObject, error) {
	var version api.ChapterVersion
	err := h.selectOwnChapters(ctx).Joins("JOIN chapter_versions AS versions ON versions.chapter_id = chapters.id").Select("versions.*").
		Take(&version, "chapters.id = ? AND versions.id = ?", request.ID, request.VersionID).Error
	return api.GetChapterVersion200JSONResponse(version), nameMissingRow(err, "version")
}

// CreateChapterVersion implements POST /chapters/{id}/versions. It accepts a chapter in the trash.
func (h *Handler) CreateChapterVersion(ctx context.Context, request api.CreateChapterVersionRequestObject) (api.CreateChapterVersionResponseObject, error) {
	body := request.Body
	version := model.ChapterVersion{
		ID: body.ID, ChapterID: request.ID, Title: body.Title, Body: body.Body, WordCount: prose.CountWords(body.Body), Reason: api.VersionReasonConflict,
	}
	if body.Reason != nil {
		version.Reason = *body.Reason
	}
	if version.Reason != api.VersionReasonConflict && version.Reason != api.VersionReasonRestore {
		return nil, apperror.InvalidField("reason", "reason must be conflict or restore")
	}
	_, err := h.changeOwnChapter(ctx, request.ID, func(c *change, _ model.Chapter) error {
		if result := c.tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&version); result.Error != nil || result.RowsAffected > 0 {
			return result.Error
		}
		// The device discards its text after a success, so only a snapshot of this chapter counts as a repeat.
		result := c.tx.Select("id").Find(&model.ChapterVersion{}, "id = ? AND chapter_id = ?", version.ID, version.ChapterID)
		if result.Error == nil && result.RowsAffected == 0 {
			return apperror.InvalidField("id", "id belongs to a snapshot of another chapter")
		}
		return result.Error
	})
	return api.CreateChapterVersion204Response{}, err
}

func (h *Handler) thinVersions(ctx context.Context) error {
	return database.RepeatUntilDone(h.db.WithContext(ctx), thinStatement, h.clock.Now().Add(-fullHistoryRetention))
}
