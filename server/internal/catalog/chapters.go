package catalog

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/database"
)

// ChapterColumns is the select list that scans a chapter's published copy into an api.Chapter.
const ChapterColumns = `chapters.id, chapters.work_id, chapters.published_title AS title, chapters.published_body AS body,
	chapters.published_word_count AS word_count, chapters.published_hash AS content_hash`

// SelectPublishedChapters starts a query over the published chapters of one work.
func SelectPublishedChapters(db *gorm.DB, workID uuid.UUID) *gorm.DB {
	return db.Table("chapters").Where("chapters.work_id = ?", workID).Where(access.PublishedChapterCondition)
}

// ListChapterSummaries returns the published chapters of a work in reading order, without bodies.
// published_at is NULL for a chapter that no reader could see yet, which only a moderator's query reaches.
func ListChapterSummaries(db *gorm.DB, workID uuid.UUID) ([]api.ChapterSummary, error) {
	query := SelectPublishedChapters(db, workID).
		Select("id, index, published_title, published_word_count, coalesce(published_at, updated_at), published_hash").
		Order("index")
	return database.ScanRows(query, func(chapter *api.ChapterSummary) []any {
		return []any{&chapter.ID, &chapter.Index, &chapter.Title, &chapter.WordCount, &chapter.PublishedAt, &chapter.ContentHash}
	})
}
