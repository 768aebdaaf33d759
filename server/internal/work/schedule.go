package work

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/apperror"
	"talewick/server/internal/events"
	"talewick/server/internal/model"
	"talewick/server/internal/publication"
)

const maxScheduleYearCount = 100

const scheduleStatement = `
	INSERT INTO chapter_schedules (chapter_id, work_id, scheduled_at, revision, title, body)
	SELECT id, work_id, scheduled_at, revision, title, body
	FROM unnest(?::uuid[], ?::timestamptz[]) AS requested (id, scheduled_at) JOIN chapters USING (id)
	ON CONFLICT (chapter_id) DO UPDATE SET
		scheduled_at = excluded.scheduled_at, revision = excluded.revision, title = excluded.title, body = excluded.body`

// ScheduleChapters implements PUT /works/{id}/schedule.
func (h *Handler) ScheduleChapters(ctx context.Context, request api.ScheduleChaptersRequestObject) (api.ScheduleChaptersResponseObject, error) {
	detail, err := h.changeWorkPublication(ctx, request.ID, func(c *change) error {
		if !request.Body.RightsConfirmed {
			return apperror.InvalidFields(missingRightsError)
		}
		return c.scheduleChapters(request.Body.Chapters)
	})
	return api.ScheduleChapters200JSONResponse(detail), err
}

// RescheduleChapter implements PATCH /chapters/{id}/schedule.
func (h *Handler) RescheduleChapter(ctx context.Context, request api.RescheduleChapterRequestObject) (api.RescheduleChapterResponseObject, error) {
	detail, err := h.changeChapterPublication(ctx, request.ID, func(c *change, chapter model.Chapter) error {
		if err := c.validateScheduledAt(request.Body.ScheduledAt); err != nil {
			return err
		}
		result := c.tx.Model(&model.ChapterSchedule{ChapterID: chapter.ID}).Update("scheduled_at", request.Body.ScheduledAt)
		if result.Error == nil && result.RowsAffected == 0 {
			return apperror.New(apperror.CodeInvalidTransition, "the chapter has no schedule")
		}
		c.authorEvent.Type = events.ScheduleChanged
		return result.Error
	})
	return api.RescheduleChapter200JSONResponse(detail), err
}

// CancelChapterSchedule implements DELETE /chapters/{id}/schedule. It changes nothing for a chapter without a schedule.
func (h *Handler) CancelChapterSchedule(ctx context.Context, request api.CancelChapterScheduleRequestObject) (api.CancelChapterScheduleResponseObject, error) {
	detail, err := h.changeChapterPublication(ctx, request.ID, func(c *change, chapter model.Chapter) error {
		return c.cancelSchedule(chapter.ID)
	})
	return api.CancelChapterSchedule200JSONResponse(detail), err
}

// scheduleChapters snapshots the working copies, replacing any earlier schedule of the same chapters.
func (c *change) scheduleChapters(schedules []api.ChapterSchedule) error {
	if !c.isLive() {
		return apperror.New(apperror.CodeInvalidTransition, "scheduling needs a published work, and its visibility is %s", c.work.Visibility)
	}
	var revisions []api.ChapterRevision
	var chapterIDs, dueTimes model.TextArray[string]
	for _, schedule := range schedules {
		if err := c.validateScheduledAt(schedule.ScheduledAt); err != nil {
			return err
		}
		revisions = append(revisions, api.ChapterRevision{ID: schedule.ID, Revision: schedule.Revision})
		chapterIDs = append(chapterIDs, schedule.ID.String())
		dueTimes = append(dueTimes, schedule.ScheduledAt.UTC().Format(time.RFC3339Nano))
	}
	if _, err := c.lockRevisions(revisions); err != nil {
		return err
	}
	c.authorEvent.Type = events.ScheduleChanged
	return c.tx.Exec(scheduleStatement, chapterIDs, dueTimes).Error
}

func (c *change) validateScheduledAt(scheduledAt time.Time) error {
	if !scheduledAt.After(c.now) {
		return newFieldError("scheduledAt", "schedule_in_past", "scheduledAt must be in the future")
	}
	if scheduledAt.After(c.now.AddDate(maxScheduleYearCount, 0, 0)) {
		return apperror.InvalidField("scheduledAt", fmt.Sprintf("scheduledAt must be within %d years", maxScheduleYearCount))
	}
	return nil
}

func (c *change) cancelSchedule(chapterID uuid.UUID) error {
	result := c.tx.Delete(&model.ChapterSchedule{}, "chapter_id = ?", chapterID)
	if result.RowsAffected > 0 {
		c.authorEvent.Type = events.ScheduleChanged
	}
	return result.Error
}

// publishDueSchedules publishes each due chapter exactly once: a schedule is read under the work's lock and
// deleted in the transaction that publishes it. One failing work does not delay the others.
func (h *Handler) publishDueSchedules(ctx context.Context) error {
	var workIDs []uuid.UUID
	err := h.db.WithContext(ctx).Model(&model.ChapterSchedule{}).Where("scheduled_at <= ?", h.clock.Now()).Distinct().Pluck("work_id", &workIDs).Error
	if err != nil {
		return err
	}
	anyWork := func(db *gorm.DB) *gorm.DB { return db }
	var failures []error
	for _, workID := range workIDs {
		if err := h.changeWork(ctx, workID, anyWork, (*change).publishDueChapters); err != nil {
			failures = append(failures, fmt.Errorf("publish schedules of work %s: %w", workID, err))
		}
	}
	return errors.Join(failures...)
}

func (c *change) publishDueChapters() error {
	c.authorEvent.Type = events.ScheduleChanged
	if !c.isLive() {
		_, err := publication.CancelSchedules(c.tx, c.work.ID)
		return err
	}
	var chapterIDs []uuid.UUID
	err := c.tx.Model(&model.ChapterSchedule{}).Where("work_id = ? AND scheduled_at <= ?", c.work.ID, c.now).
		Order("scheduled_at").Pluck("chapter_id", &chapterIDs).Error
	if err != nil {
		return err
	}
	c.announceChapters(chapterIDs)
	return publication.PublishScheduledTexts(c.tx, c.work.ID, chapterIDs, c.now)
}
