package publication

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/prose"
)

// batchSize bounds the number of chapter bodies in memory.
const batchSize = 25

// A publish snapshot has the id of its record, so the published copy is filled without sending the text again.
const copySnapshotsStatement = `
	UPDATE chapters SET
		published = true, published_revision = versions.revision, published_title = versions.title,
		published_body = versions.body, published_word_count = versions.word_count, published_hash = records.content_hash
	FROM chapter_versions AS versions JOIN publication_records AS records USING (id)
	WHERE versions.id IN ? AND chapters.id = versions.chapter_id`

// chapterText is a text to publish, with the state of its chapter.
type chapterText struct {
	ChapterID uuid.UUID
	WorkID    uuid.UUID
	Published bool
	Revision  int
	Title     string
	Body      string
}

// PublishWorkingCopies publishes the current text of the chapters, which replaces any schedule of theirs.
func PublishWorkingCopies(tx *gorm.DB, workID uuid.UUID, chapterIDs []uuid.UUID, now time.Time) error {
	return publishChapters(tx, "chapters AS source JOIN chapters USING (id)", workID, chapterIDs, now)
}

// PublishScheduledTexts publishes the text that each chapter's schedule holds, and deletes the schedules.
func PublishScheduledTexts(tx *gorm.DB, workID uuid.UUID, chapterIDs []uuid.UUID, now time.Time) error {
	return publishChapters(tx, "chapter_schedules AS source JOIN chapters ON chapters.id = source.chapter_id", workID, chapterIDs, now)
}

// publishChapters skips a text that is already the published copy, so a repeated request writes no second record.
func publishChapters(tx *gorm.DB, sourceTables string, workID uuid.UUID, chapterIDs []uuid.UUID, now time.Time) error {
	for batch := range slices.Chunk(chapterIDs, batchSize) {
		var texts []chapterText
		err := tx.Raw(`
			SELECT chapters.id AS chapter_id, chapters.work_id, chapters.published, source.revision, source.title, source.body
			FROM `+sourceTables+`
			WHERE chapters.id IN ? AND NOT (chapters.published AND chapters.published_revision = source.revision)
			ORDER BY chapters.index`, batch).Scan(&texts).Error
		if err != nil {
			return err
		}
		if err := publishTexts(tx, texts, now); err != nil {
			return err
		}
		if err := tx.Delete(&model.ChapterSchedule{}, "chapter_id IN ?", batch).Error; err != nil {
			return err
		}
	}
	return RefreshListing(tx, workID, now)
}

func publishTexts(tx *gorm.DB, texts []chapterText, now time.Time) error {
	if len(texts) == 0 {
		return nil
	}
	var records []model.PublicationRecord
	var versions []model.ChapterVersion
	var recordIDs []uuid.UUID
	for _, text := range texts {
		action := api.PublicationActionPublish
		if text.Published {
			action = api.PublicationActionUpdate
		}
		record := newChapterRecord(model.Chapter{
			ID: text.ChapterID, WorkID: text.WorkID, PublishedTitle: text.Title, PublishedHash: HashChapter(text.Title, text.Body),
		}, action, now)
		records = append(records, record)
		recordIDs = append(recordIDs, record.ID)
		versions = append(versions, model.ChapterVersion{
			ID: record.ID, ChapterID: text.ChapterID, Revision: &text.Revision, Title: text.Title, Body: text.Body,
			WordCount: prose.CountWords(text.Body), Reason: api.VersionReasonPublish, CreatedAt: now,
		})
	}
	if err := tx.Create(&records).Error; err != nil {
		return err
	}
	if err := tx.Create(&versions).Error; err != nil {
		return err
	}
	return tx.Exec(copySnapshotsStatement, recordIDs).Error
}
