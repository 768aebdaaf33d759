package publication

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/catalog"
	"talewick/server/internal/model"
)

const refreshWorkStatement = `
	UPDATE works SET
		published_chapter_count = totals.chapter_count,
		published_word_count = totals.word_count,
		first_published_at = coalesce(works.first_published_at, totals.first_published_at),
		last_chapter_published_at = coalesce(totals.last_published_at, works.last_chapter_published_at)
	FROM (
		SELECT count(*) AS chapter_count, coalesce(sum(published_word_count), 0) AS word_count,
			min(published_at) AS first_published_at, max(published_at) AS last_published_at
		FROM chapters WHERE work_id = @workID AND ` + access.PublishedChapterCondition + `
	) AS totals
	WHERE works.id = @workID`

// PublishWork sets the work's visibility to published. The caller has checked the rights confirmation.
func PublishWork(tx *gorm.DB, workID uuid.UUID, now time.Time) error {
	err := tx.Model(&model.Work{ID: workID}).Updates(map[string]any{"visibility": api.VisibilityPublished, "updated_at": now}).Error
	if err != nil {
		return err
	}
	if err := RefreshListing(tx, workID, now); err != nil {
		return err
	}
	return WriteWorkRecord(tx, workID, api.PublicationActionPublish, true, now)
}

// RefreshListing recomputes the work's published counts, and dates what readers can see for the first time.
// A date is set once, so republishing moves no work up a list.
func RefreshListing(tx *gorm.DB, workID uuid.UUID, now time.Time) error {
	err := catalog.SelectPublishedChapters(tx, workID).
		Where("published_at IS NULL AND EXISTS (SELECT FROM works WHERE id = ? AND visibility = 'published' AND deleted_at IS NULL)", workID).
		UpdateColumn("published_at", now).Error
	if err != nil {
		return err
	}
	return tx.Exec(refreshWorkStatement, map[string]any{"workID": workID}).Error
}

// CancelSchedules deletes the work's schedules and returns how many there were.
func CancelSchedules(tx *gorm.DB, workID uuid.UUID) (canceledCount int, err error) {
	result := tx.Delete(&model.ChapterSchedule{}, "work_id = ?", workID)
	return int(result.RowsAffected), result.Error
}
