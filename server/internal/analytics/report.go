package analytics

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/catalog"
	"talewick/server/internal/database"
)

const (
	ratingBucketCount = 10
	starsPerBucket    = 0.5
)

// buildReport sums the analytics of the works that the query selects, without the per-chapter reads.
func buildReport(works *gorm.DB, now time.Time, windowDays int) (report api.Analytics, workCount int, err error) {
	works = works.Session(&gorm.Session{})
	report.Chapters = []api.ChapterReads{}
	if workCount, err = addCounters(&report, works); err != nil {
		return report, 0, err
	}
	return report, workCount, addDailyReads(&report, works, now, windowDays)
}

func addCounters(report *api.Analytics, works *gorm.DB) (workCount int, err error) {
	var ratingCounts pq.Int64Array
	err = works.Select(`count(*), coalesce(sum(save_count), 0), coalesce(sum(rating_sum), 0), coalesce(sum(rating_count), 0), `+
		buildElementSums("rating_histogram", ratingBucketCount)).
		Row().Scan(&workCount, &report.SaveCount, &report.RatingSum, &report.RatingCount, &ratingCounts)
	for index, ratingCount := range ratingCounts {
		bucket := api.RatingBucket{Stars: float64(index+1) * starsPerBucket, RatingCount: int(ratingCount)}
		report.RatingHistogram = append(report.RatingHistogram, bucket)
	}
	return workCount, err
}

// buildElementSums returns an SQL aggregate that sums an array column element by element, which PostgreSQL lacks.
func buildElementSums(column string, elementCount int) string {
	sums := make([]string, elementCount)
	for index := range sums {
		sums[index] = fmt.Sprintf("coalesce(sum(%s[%d]), 0)", column, index+1)
	}
	return "ARRAY[" + strings.Join(sums, ", ") + "]"
}

func listChapterReads(db *gorm.DB, workID uuid.UUID) ([]api.ChapterReads, error) {
	query := catalog.SelectPublishedChapters(db, workID).
		Select("chapters.id, chapters.published_title, coalesce(totals.read_count, 0)").
		Joins("LEFT JOIN chapter_read_totals AS totals ON totals.chapter_id = chapters.id").
		Order("chapters.index")
	return database.ScanRows(query, func(chapter *api.ChapterReads) []any {
		return []any{&chapter.ChapterID, &chapter.Title, &chapter.ReadCount}
	})
}
