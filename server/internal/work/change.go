package work

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/events"
	"talewick/server/internal/model"
)

// updateLock does not block the foreign key checks of ratings, reads and pushes, as FOR UPDATE would.
var updateLock = clause.Locking{Strength: "NO KEY UPDATE"}

// change is a transaction that holds the lock on one work.
type change struct {
	tx   *gorm.DB
	work model.Work
	now  time.Time
	// authorEvent and readerEvent are published after the commit. Readers get no event by default.
	authorEvent events.Event
	readerEvent events.Event
}

// changeOwnWork runs apply on one of the viewer's works, which may be in the trash.
func (h *Handler) changeOwnWork(ctx context.Context, workID uuid.UUID, apply func(*change) error) error {
	return h.changeWork(ctx, workID, access.Authored(access.GetViewer(ctx)), apply)
}

func (h *Handler) changeWork(ctx context.Context, workID uuid.UUID, scope access.Scope, apply func(*change) error) error {
	c := &change{authorEvent: events.Event{Type: events.ChapterEdited, WorkID: workID}}
	err := h.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Scopes(scope).Clauses(updateLock).Take(&c.work, "works.id = ?", workID).Error; err != nil {
			return nameMissingRow(err, "work")
		}
		// Reading the clock under the lock keeps the work's records in commit order.
		c.tx, c.now = tx, h.clock.Now()
		return apply(c)
	})
	if err != nil {
		return err
	}
	h.events.PublishToUsers(c.authorEvent, c.work.AuthorID)
	if c.readerEvent.Type != "" {
		h.events.PublishToLibraries(c.readerEvent)
	}
	return nil
}

// changeOwnChapter runs apply on one of the viewer's chapters, loaded without its bodies, and returns the work's id.
func (h *Handler) changeOwnChapter(ctx context.Context, chapterID uuid.UUID, apply func(*change, model.Chapter) error) (uuid.UUID, error) {
	workID, err := h.findWorkIDOfOwnChapter(ctx, chapterID)
	if err != nil {
		return uuid.Nil, err
	}
	return workID, h.changeOwnWork(ctx, workID, func(c *change) error {
		var chapter model.Chapter
		if err := c.tx.Omit("body", "published_body").Take(&chapter, "id = ?", chapterID).Error; err != nil {
			return nameMissingRow(err, "chapter")
		}
		c.authorEvent.ChapterID = chapterID
		return apply(c, chapter)
	})
}

func (h *Handler) findWorkIDOfOwnChapter(ctx context.Context, chapterID uuid.UUID) (uuid.UUID, error) {
	var chapter model.Chapter
	err := h.selectOwnChapters(ctx).Select("chapters.work_id").Take(&chapter, "chapters.id = ?", chapterID).Error
	return chapter.WorkID, nameMissingRow(err, "chapter")
}

// selectOwnChapters starts a query over the viewer's chapters, the trash included.
func (h *Handler) selectOwnChapters(ctx context.Context) *gorm.DB {
	return h.db.WithContext(ctx).Table("chapters").Joins("JOIN works ON works.id = chapters.work_id").
		Scopes(access.Authored(access.GetViewer(ctx)))
}

// isLive reports whether a change to the work reaches readers and therefore needs a record.
func (c *change) isLive() bool {
	return c.work.Visibility == api.VisibilityPublished && c.work.DeletedAt == nil
}

func (c *change) updateWork(columns map[string]any) error {
	return c.tx.Model(&c.work).Updates(columns).Error
}

// updateChapter leaves updated_at alone, which is the time of the last edit of the text.
func (c *change) updateChapter(chapterID uuid.UUID, column string, value any) error {
	return c.tx.Model(&model.Chapter{ID: chapterID}).UpdateColumn(column, value).Error
}
