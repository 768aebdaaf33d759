package work

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/catalog"
	"talewick/server/internal/model"
	"talewick/server/internal/publication"
)

const ownChapterColumns = `chapters.id, chapters.work_id, chapters.title, chapters.body, chapters.revision,
	chapters.word_count, chapters.updated_at, chapters.deleted_at`

const reorderStatement = `
	UPDATE chapters SET index = positions.number - 1
	FROM unnest(?::uuid[]) WITH ORDINALITY AS positions (id, number)
	WHERE chapters.id = positions.id AND chapters.index <> positions.number - 1`

// GetOwnChapter implements GET /me/chapters/{id}.
func (h *Handler) GetOwnChapter(ctx context.Context, request api.GetOwnChapterRequestObject) (api.GetOwnChapterResponseObject, error) {
	chapter, err := h.findOwnChapter(ctx, request.ID)
	return api.GetOwnChapter200JSONResponse(chapter), err
}

// ListOwnChapters implements GET /me/works/{id}/chapters.
func (h *Handler) ListOwnChapters(ctx context.Context, request api.ListOwnChaptersRequestObject) (api.ListOwnChaptersResponseObject, error) {
	if err := h.requireWork(ctx, request.ID, access.Authored(access.GetViewer(ctx)), excludeTrashedWorks); err != nil {
		return nil, err
	}
	query := h.db.WithContext(ctx).Table("chapters").Where("work_id = ? AND deleted_at IS NULL", request.ID)
	query, nextPage, err := catalog.SelectChapterPage(query, "body", request.Params.Page)
	if err != nil {
		return nil, err
	}
	chapters := []api.OwnChapter{}
	err = query.Select(ownChapterColumns).Scan(&chapters).Error
	return api.ListOwnChapters200JSONResponse{Items: chapters, NextPage: nextPage}, err
}

// ReorderChapters implements PUT /works/{id}/chapter-order.
func (h *Handler) ReorderChapters(ctx context.Context, request api.ReorderChaptersRequestObject) (api.ReorderChaptersResponseObject, error) {
	return api.ReorderChapters204Response{}, h.changeOwnWork(ctx, request.ID, func(c *change) error {
		var current []model.Chapter
		if err := c.tx.Select("id", "published", "deleted_at").Order("index").Find(&current, "work_id = ?", c.work.ID).Error; err != nil {
			return err
		}
		reordered := sortChapters(current, request.Body.ChapterIds)
		chapterIDs := make(model.TextArray[string], len(reordered))
		for index, chapter := range reordered {
			chapterIDs[index] = chapter.ID.String()
		}
		if err := c.tx.Exec(reorderStatement, chapterIDs).Error; err != nil {
			return err
		}
		if !c.isLive() || slices.Equal(listPublishedIDs(current), listPublishedIDs(reordered)) {
			return nil
		}
		return publication.WriteWorkRecord(c.tx, c.work.ID, api.PublicationActionUpdate, true, c.now)
	})
}

func (h *Handler) findOwnChapter(ctx context.Context, chapterID uuid.UUID) (api.OwnChapter, error) {
	var chapter api.OwnChapter
	err := h.selectOwnChapters(ctx).Select(ownChapterColumns).Take(&chapter, "chapters.id = ?", chapterID).Error
	return chapter, nameMissingRow(err, "chapter")
}

// sortChapters puts the chapters of requestedIDs first, and the others after them in their current order.
// A chapter in the trash keeps its position, so that restoring it returns it there.
func sortChapters(current []model.Chapter, requestedIDs []uuid.UUID) []model.Chapter {
	positions := make(map[uuid.UUID]int, len(current))
	for index, chapter := range current {
		positions[chapter.ID] = len(requestedIDs) + index
	}
	for index, id := range requestedIDs {
		positions[id] = min(positions[id], index)
	}
	isTrashed := func(chapter model.Chapter) bool { return chapter.DeletedAt != nil }
	movable := slices.DeleteFunc(slices.Clone(current), isTrashed)
	slices.SortFunc(movable, func(first, second model.Chapter) int { return positions[first.ID] - positions[second.ID] })

	reordered := slices.Clone(current)
	for index, chapter := range current {
		if !isTrashed(chapter) {
			reordered[index], movable = movable[0], movable[1:]
		}
	}
	return reordered
}

func listPublishedIDs(chapters []model.Chapter) []uuid.UUID {
	var chapterIDs []uuid.UUID
	for _, chapter := range chapters {
		if chapter.Published && chapter.DeletedAt == nil {
			chapterIDs = append(chapterIDs, chapter.ID)
		}
	}
	return chapterIDs
}
