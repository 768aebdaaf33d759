package reading

import (
	"context"
	"strconv"

	"github.com/google/uuid"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/cache"
	"talewick/server/internal/catalog"
)

// encodedChapter is cached for all viewers. Each request checks availability before it uses response.
type encodedChapter struct {
	response     api.EncodedJSON
	availability availabilityByAge
}

// GetChapter returns the published copy of a chapter, or 304 if the client already has it.
func (h *Handler) GetChapter(ctx context.Context, request api.GetChapterRequestObject) (api.GetChapterResponseObject, error) {
	chapter, err := cache.Load(h.cache, cache.Key{Kind: "chapter", Name: request.ID.String()}, func() (cache.Item[encodedChapter], error) {
		return h.readChapter(ctx, request.ID)
	})
	if err != nil {
		return nil, err
	}
	if err := chapter.availability.requireAvailable(access.GetViewer(ctx)); err != nil {
		return nil, err
	}
	if etag := chapter.response.ETag; api.MatchesETag(request.Params.IfNoneMatch, etag) {
		return api.GetChapter304Response{Headers: api.GetChapter304ResponseHeaders{ETag: etag}}, nil
	}
	return chapter.response, nil
}

func (h *Handler) readChapter(ctx context.Context, chapterID uuid.UUID) (item cache.Item[encodedChapter], err error) {
	row, err := h.chapters.Load(ctx, chapterID)
	if err != nil {
		return item, err
	}
	if row.chapter.ID == uuid.Nil {
		return item, apperror.NotFound("work")
	}
	response, err := api.EncodeJSON(row.chapter)
	response.ETag = strconv.Quote(row.chapter.ContentHash)
	return cache.Item[encodedChapter]{
		Value:     encodedChapter{response: response, availability: row.availability},
		Tags:      []cache.Tag{cache.TagRow(chapterID), cache.TagRow(row.chapter.WorkID)},
		ByteCount: len(response.Content),
	}, err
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
