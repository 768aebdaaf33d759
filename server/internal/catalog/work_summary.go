// Package catalog reads works and published chapters in the shape that readers get them.
// It applies no access rule: callers add a scope from the access package.
package catalog

import (
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/database"
	"talewick/server/internal/model"
)

// WorkColumns is the select list of an api.WorkSummary, over the tables works and users.
const WorkColumns = `works.id, works.title, works.summary, works.category, works.language, works.content_rating,
	works.warnings, works.cover_key, works.completion, works.rating_sum, works.rating_count, works.save_count,
	works.published_chapter_count, works.published_word_count, works.first_published_at,
	works.last_chapter_published_at, works.author_id, users.handle AS author_handle, users.display_name AS author_name`

// SelectWorks starts a query that selects WorkColumns.
func SelectWorks(db *gorm.DB) *gorm.DB {
	return db.Table("works").Select(WorkColumns).Joins("JOIN users ON users.id = works.author_id")
}

// ListSummaryTargets returns the scan targets of WorkColumns.
func ListSummaryTargets(work *api.WorkSummary) []any {
	return []any{
		&work.ID, &work.Title, &work.Summary, &work.Category, &work.Language, &work.ContentRating,
		(*model.TextArray[api.Warning])(&work.Warnings), &work.CoverKey, &work.Completion, &work.RatingSum, &work.RatingCount, &work.SaveCount,
		&work.ChapterCount, &work.WordCount, &work.FirstPublishedAt,
		&work.LastChapterPublishedAt, &work.Author.ID, &work.Author.Handle, &work.Author.DisplayName,
	}
}

// ScanSummaries runs a query that selects WorkColumns.
func ScanSummaries(query *gorm.DB) ([]api.WorkSummary, error) {
	return database.ScanRows(query, ListSummaryTargets)
}
