package work

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"talewick/server/api"
	"talewick/server/internal/apperror"
	"talewick/server/internal/events"
	"talewick/server/internal/model"
	"talewick/server/internal/publication"
)

var missingRightsError = apperror.FieldError{Field: "rightsConfirmed", Code: "required", Message: "rightsConfirmed must be true"}

// PublishWork implements POST /works/{id}/publish.
func (h *Handler) PublishWork(ctx context.Context, request api.PublishWorkRequestObject) (api.PublishWorkResponseObject, error) {
	detail, err := h.changeWorkPublication(ctx, request.ID, func(c *change) error {
		fieldErrors := listMissingFields(c.work)
		if !request.Body.RightsConfirmed {
			fieldErrors = append(fieldErrors, missingRightsError)
		}
		if len(fieldErrors) > 0 {
			return apperror.InvalidFields(fieldErrors...)
		}
		if request.Body.Chapters != nil {
			if err := c.publishChapters(*request.Body.Chapters); err != nil {
				return err
			}
		}
		if c.isLive() {
			return nil
		}
		return c.publishWork()
	})
	return api.PublishWork200JSONResponse(detail), err
}

// UnpublishWork implements POST /works/{id}/unpublish. It changes nothing for a work that is not published.
func (h *Handler) UnpublishWork(ctx context.Context, request api.UnpublishWorkRequestObject) (api.UnpublishWorkResponseObject, error) {
	detail, err := h.changeWorkPublication(ctx, request.ID, func(c *change) error {
		if !c.isLive() {
			return nil
		}
		if err := c.updateWork(map[string]any{"visibility": api.VisibilityUnpublished}); err != nil {
			return err
		}
		return c.withdrawWork()
	})
	return api.UnpublishWork200JSONResponse(detail), err
}

// PublishChapter implements POST /chapters/{id}/publish. In a work that is not published, readers see the chapter with the work.
func (h *Handler) PublishChapter(ctx context.Context, request api.PublishChapterRequestObject) (api.PublishChapterResponseObject, error) {
	body := request.Body
	detail, err := h.changeChapterPublication(ctx, request.ID, func(c *change, chapter model.Chapter) error {
		if !body.RightsConfirmed {
			return apperror.InvalidFields(missingRightsError)
		}
		if body.ScheduledAt != nil {
			return c.scheduleChapters([]api.ChapterSchedule{{ID: chapter.ID, Revision: body.Revision, ScheduledAt: *body.ScheduledAt}})
		}
		return c.publishChapters([]api.ChapterRevision{{ID: chapter.ID, Revision: body.Revision}})
	})
	return api.PublishChapter200JSONResponse(detail), err
}

// UnpublishChapter implements POST /chapters/{id}/unpublish.
func (h *Handler) UnpublishChapter(ctx context.Context, request api.UnpublishChapterRequestObject) (api.UnpublishChapterResponseObject, error) {
	detail, err := h.changeChapterPublication(ctx, request.ID, func(c *change, chapter model.Chapter) error {
		if err := c.updateChapter(chapter.ID, "published", false); err != nil {
			return err
		}
		return c.withdrawChapter(chapter)
	})
	return api.UnpublishChapter200JSONResponse(detail), err
}

// changeWorkPublication runs apply on a work whose publication the author controls, and returns the result.
func (h *Handler) changeWorkPublication(ctx context.Context, workID uuid.UUID, apply func(*change) error) (api.OwnWorkDetail, error) {
	err := h.changeOwnWork(ctx, workID, func(c *change) error {
		if err := c.requirePublicationControl(); err != nil {
			return err
		}
		return apply(c)
	})
	if err != nil {
		return api.OwnWorkDetail{}, err
	}
	return h.findOwnWorkDetail(ctx, workID)
}

// changeChapterPublication is changeWorkPublication for a chapter outside the trash.
func (h *Handler) changeChapterPublication(ctx context.Context, chapterID uuid.UUID, apply func(*change, model.Chapter) error) (api.OwnWorkDetail, error) {
	workID, err := h.changeOwnChapter(ctx, chapterID, func(c *change, chapter model.Chapter) error {
		if err := c.requirePublicationControl(); err != nil {
			return err
		}
		if chapter.DeletedAt != nil {
			return apperror.NotFound("chapter")
		}
		return apply(c, chapter)
	})
	if err != nil {
		return api.OwnWorkDetail{}, err
	}
	return h.findOwnWorkDetail(ctx, workID)
}

func (c *change) requirePublicationControl() error {
	if c.work.DeletedAt != nil {
		return apperror.NotFound("work")
	}
	if c.work.Visibility == api.VisibilityTakenDown {
		return apperror.New(apperror.CodeInvalidTransition, "the work's visibility is %s", c.work.Visibility)
	}
	return nil
}

func (c *change) publishWork() error {
	c.readerEvent = events.Event{Type: events.ChapterPublished, WorkID: c.work.ID}
	return publication.PublishWork(c.tx, c.work.ID, c.now)
}

func (c *change) publishChapters(revisions []api.ChapterRevision) error {
	chapterIDs, err := c.lockRevisions(revisions)
	if err != nil {
		return err
	}
	c.announceChapters(chapterIDs)
	return publication.PublishWorkingCopies(c.tx, c.work.ID, chapterIDs, c.now)
}

func (c *change) announceChapters(chapterIDs []uuid.UUID) {
	if c.isLive() && len(chapterIDs) > 0 {
		c.readerEvent = events.Event{Type: events.ChapterPublished, WorkID: c.work.ID, ChapterID: chapterIDs[0]}
	}
}

// lockRevisions checks that each chapter has text and is at the given revision, and blocks pushes until the commit.
func (c *change) lockRevisions(revisions []api.ChapterRevision) ([]uuid.UUID, error) {
	chapterIDs := make([]uuid.UUID, len(revisions))
	expectedRevisions := make(map[uuid.UUID]int, len(revisions))
	for index, revision := range revisions {
		chapterIDs[index] = revision.ID
		expectedRevisions[revision.ID] = revision.Revision
	}
	if len(expectedRevisions) < len(revisions) {
		return nil, apperror.InvalidField("chapters", "chapters must not repeat an id")
	}
	var chapters []struct {
		ID       uuid.UUID
		Revision int
		HasText  bool
	}
	err := c.tx.Table("chapters").Select(`id, revision, word_count > 0 OR body ~ '\S' AS has_text`).Clauses(updateLock).
		Where("work_id = ? AND deleted_at IS NULL AND id IN ?", c.work.ID, chapterIDs).Order("index").Scan(&chapters).Error
	if err != nil {
		return nil, err
	}
	if len(chapters) < len(revisions) {
		return nil, apperror.NotFound("chapter")
	}
	for _, chapter := range chapters {
		if chapter.Revision != expectedRevisions[chapter.ID] {
			var current api.OwnChapter
			if err := c.tx.Table("chapters").Select(ownChapterColumns).Take(&current, "id = ?", chapter.ID).Error; err != nil {
				return nil, err
			}
			return nil, newRevisionConflict(current, expectedRevisions[chapter.ID])
		}
		if !chapter.HasText {
			return nil, newFieldError("chapters", "chapter_empty", fmt.Sprintf("chapter %s has no text", chapter.ID))
		}
	}
	return chapterIDs, nil
}

// withdrawWork completes a change that hid a live work from readers.
func (c *change) withdrawWork() error {
	canceledCount, err := publication.CancelSchedules(c.tx, c.work.ID)
	if err != nil {
		return err
	}
	if canceledCount > 0 {
		c.authorEvent.Type = events.ScheduleChanged
	}
	c.readerEvent = events.Event{Type: events.WorkUnavailable, WorkID: c.work.ID}
	return publication.WriteWorkRecord(c.tx, c.work.ID, api.PublicationActionUnpublish, false, c.now)
}

// withdrawChapter completes a change that unpublished or trashed a chapter. previous is its state before the change.
func (c *change) withdrawChapter(previous model.Chapter) error {
	if err := c.cancelSchedule(previous.ID); err != nil || !previous.Published {
		return err
	}
	if err := publication.RefreshListing(c.tx, c.work.ID, c.now); err != nil {
		return err
	}
	if c.isLive() && c.work.PublishedChapterCount == 1 {
		c.readerEvent = events.Event{Type: events.WorkUnavailable, WorkID: c.work.ID}
	}
	return publication.WriteChapterRecord(c.tx, previous, api.PublicationActionUnpublish, c.now)
}
