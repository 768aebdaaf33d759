// Package publication changes what readers can see, and writes the record of each change.
// Every function runs in the caller's transaction, which must hold the lock on the work's row.
package publication

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/catalog"
	"talewick/server/internal/model"
)

// WriteWorkRecord records action with the hash of the work as the transaction sees it.
func WriteWorkRecord(tx *gorm.DB, workID uuid.UUID, action api.PublicationAction, rightsConfirmed bool, now time.Time) error {
	var work model.Work
	if err := tx.Take(&work, "id = ?", workID).Error; err != nil {
		return err
	}
	content := WorkContent{
		Title:         work.Title,
		Summary:       work.Summary,
		Category:      toText(work.Category),
		Language:      toText(work.Language),
		ContentRating: toText(work.ContentRating),
		Completion:    string(work.Completion),
		CoverKey:      toText(work.CoverKey),
	}
	for _, warning := range work.Warnings {
		content.Warnings = append(content.Warnings, string(warning))
	}
	if err := catalog.SelectPublishedChapters(tx, workID).Order("index").Pluck("published_hash", &content.ChapterHashes).Error; err != nil {
		return err
	}
	return tx.Create(&model.PublicationRecord{
		ID: newRecordID(), WorkID: workID, Action: action, RightsConfirmed: rightsConfirmed, At: now, ContentHash: HashWork(content),
	}).Error
}

// WriteChapterRecord records that the published copy of chapter became visible or hidden.
func WriteChapterRecord(tx *gorm.DB, chapter model.Chapter, action api.PublicationAction, now time.Time) error {
	return tx.Create(new(newChapterRecord(chapter, action, now))).Error
}

func newChapterRecord(chapter model.Chapter, action api.PublicationAction, now time.Time) model.PublicationRecord {
	return model.PublicationRecord{
		ID:              newRecordID(),
		WorkID:          chapter.WorkID,
		ChapterID:       &chapter.ID,
		ChapterTitle:    &chapter.PublishedTitle,
		Action:          action,
		RightsConfirmed: action != api.PublicationActionUnpublish,
		At:              now,
		ContentHash:     chapter.PublishedHash,
	}
}

// newRecordID returns ascending ids, which order the records of one transaction.
func newRecordID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

func toText[T ~string](value *T) string {
	if value == nil {
		return ""
	}
	return string(*value)
}
