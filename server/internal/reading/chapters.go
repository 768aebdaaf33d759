package reading

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/catalog"
)

// selectChapterWithWork starts a query for one published chapter, joined to its work.
func selectChapterWithWork(db *gorm.DB, chapterID uuid.UUID) *gorm.DB {
	return db.Table("chapters").
		Joins("JOIN works ON works.id = chapters.work_id").
		Where("chapters.id = ? AND "+access.PublishedChapterCondition, chapterID)
}

// GetChapter returns the published copy of a chapter, or 304 if the client already has it.
func (h *Handler) GetChapter(ctx context.Context, request api.GetChapterRequestObject) (api.GetChapterResponseObject, error) {
	row, err := h.chaptersByIsAdult[access.GetViewer(ctx).IsAdult].Load(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if err := access.RequireAvailable(row.availability); err != nil {
		return nil, err
	}

	etag := `"` + row.chapter.ContentHash + `"`
	if request.Params.IfNoneMatch != nil && strings.Contains(*request.Params.IfNoneMatch, etag) {
		return api.GetChapter304Response{Headers: api.GetChapter304ResponseHeaders{ETag: etag}}, nil
	}
	return api.GetChapter200JSONResponse{
		Body:    row.chapter,
		Headers: api.GetChapter200ResponseHeaders{ETag: etag},
	}, nil
}

// ListPublishedChapters returns a page of published copies with their bodies, in reading order.
func (h *Handler) ListPublishedChapters(
	ctx context.Context, request api.ListPublishedChaptersRequestObject,
) (api.ListPublishedChaptersResponseObject, error) {
	db := h.db.WithContext(ctx)
	if err := access.RequireReadable(db, access.GetViewer(ctx), request.ID); err != nil {
		return nil, err
	}
	query, nextPage, err := catalog.SelectChapterPage(
		catalog.SelectPublishedChapters(db, request.ID), "published_body", request.Params.Page)
	if err != nil {
		return nil, err
	}
	chapters := []api.Chapter{}
	if err := query.Select(catalog.ChapterColumns).Scan(&chapters).Error; err != nil {
		return nil, err
	}
	return api.ListPublishedChapters200JSONResponse{Items: chapters, NextPage: nextPage}, nil
}
