package work

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/database"
	"talewick/server/internal/model"
	"talewick/server/internal/pagination"
	"talewick/server/internal/publication"
)

const trashRetention = 30 * 24 * time.Hour

// DeleteWork implements DELETE /works/{id}. A repeat keeps the first deletedAt.
func (h *Handler) DeleteWork(ctx context.Context, request api.DeleteWorkRequestObject) (api.DeleteWorkResponseObject, error) {
	return api.DeleteWork204Response{}, h.changeOwnWork(ctx, request.ID, func(c *change) error {
		if c.work.DeletedAt != nil {
			return nil
		}
		wasLive := c.isLive()
		if err := c.updateWork(map[string]any{"deleted_at": c.now}); err != nil || !wasLive {
			return err
		}
		return c.withdrawWork()
	})
}

// RestoreWork implements POST /works/{id}/restore. A published work becomes visible to readers again.
func (h *Handler) RestoreWork(ctx context.Context, request api.RestoreWorkRequestObject) (api.RestoreWorkResponseObject, error) {
	return api.RestoreWork204Response{}, h.changeOwnWork(ctx, request.ID, func(c *change) error {
		if c.work.DeletedAt == nil {
			return nil
		}
		if c.isPastRetention(*c.work.DeletedAt) {
			return apperror.NotFound("work")
		}
		if err := c.updateWork(map[string]any{"deleted_at": nil}); err != nil || c.work.Visibility != api.VisibilityPublished {
			return err
		}
		return c.publishWork()
	})
}

// DeleteChapter implements DELETE /chapters/{id}. A repeat keeps the first deletedAt.
func (h *Handler) DeleteChapter(ctx context.Context, request api.DeleteChapterRequestObject) (api.DeleteChapterResponseObject, error) {
	_, err := h.changeOwnChapter(ctx, request.ID, func(c *change, chapter model.Chapter) error {
		if chapter.DeletedAt != nil {
			return nil
		}
		if err := c.updateChapter(chapter.ID, "deleted_at", c.now); err != nil {
			return err
		}
		return c.withdrawChapter(chapter)
	})
	return api.DeleteChapter204Response{}, err
}

// RestoreChapter implements POST /chapters/{id}/restore. A published chapter becomes visible to readers again.
func (h *Handler) RestoreChapter(ctx context.Context, request api.RestoreChapterRequestObject) (api.RestoreChapterResponseObject, error) {
	_, err := h.changeOwnChapter(ctx, request.ID, func(c *change, chapter model.Chapter) error {
		if chapter.DeletedAt == nil {
			return nil
		}
		if c.isPastRetention(*chapter.DeletedAt) {
			return apperror.NotFound("chapter")
		}
		if err := c.updateChapter(chapter.ID, "deleted_at", nil); err != nil {
			return err
		}
		if err := c.requireChapterCountWithinLimit(); err != nil || !chapter.Published {
			return err
		}
		if err := publication.RefreshListing(c.tx, c.work.ID, c.now); err != nil {
			return err
		}
		c.announceChapters([]uuid.UUID{chapter.ID})
		return publication.WriteChapterRecord(c.tx, chapter, api.PublicationActionPublish, c.now)
	})
	return api.RestoreChapter204Response{}, err
}

// ListTrash implements GET /me/trash. The trashed chapters of a trashed work are listed once the work is restored.
func (h *Handler) ListTrash(ctx context.Context, request api.ListTrashRequestObject) (api.ListTrashResponseObject, error) {
	db, cutoff := h.db.WithContext(ctx), h.clock.Now().Add(-trashRetention)
	works := db.Table("works").Scopes(access.Authored(access.GetViewer(ctx))).Where("works.deleted_at > ?", cutoff).
		Select(`'work' AS type, id, title, id AS work_id, title AS work_title, deleted_at,
			(SELECT coalesce(sum(word_count), 0) FROM chapters WHERE work_id = works.id AND deleted_at IS NULL) AS word_count`)
	chapters := h.selectOwnChapters(ctx).Scopes(excludeTrashedWorks).Where("chapters.deleted_at > ?", cutoff).
		Select("'chapter', chapters.id, chapters.title, work_id, works.title, chapters.deleted_at, word_count")
	query, err := pagination.SelectNewestFirst(
		db.Table("(? UNION ALL ?) AS items", works, chapters), "deleted_at", "id", request.Params.Page, pagination.PageSize)
	if err != nil {
		return nil, err
	}
	items := []api.TrashItem{}
	if err := query.Scan(&items).Error; err != nil {
		return nil, err
	}
	for index := range items {
		items[index].PurgeAt = items[index].DeletedAt.Add(trashRetention)
	}
	items, nextPage := pagination.SplitPage(items, pagination.PageSize, func(item api.TrashItem) pagination.TimeKey {
		return pagination.TimeKey{At: item.DeletedAt, ID: item.ID}
	})
	return api.ListTrash200JSONResponse{Items: items, NextPage: nextPage}, nil
}

func (c *change) isPastRetention(deletedAt time.Time) bool {
	return !c.now.Before(deletedAt.Add(trashRetention))
}

// purgeTrash deletes one work per statement, because a work's cascade can be large.
func (h *Handler) purgeTrash(ctx context.Context) error {
	db, cutoff := h.db.WithContext(ctx), h.clock.Now().Add(-trashRetention)
	return errors.Join(
		database.RepeatUntilDone(db, "DELETE FROM chapters WHERE id = ANY (ARRAY(SELECT id FROM chapters WHERE deleted_at <= ? LIMIT 20 FOR UPDATE SKIP LOCKED))", cutoff),
		database.RepeatUntilDone(db, "DELETE FROM works WHERE id = (SELECT id FROM works WHERE deleted_at <= ? LIMIT 1 FOR UPDATE SKIP LOCKED)", cutoff),
	)
}
