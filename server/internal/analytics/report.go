package analytics

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/catalog"
)

const (
	day               = 24 * time.Hour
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
	var rows []struct {
		SaveCount       int
		RatingSum       float64
		RatingCount     int
		RatingHistogram pq.Int32Array `gorm:"type:integer[]"`
	}
	if err := works.Select("save_count, rating_sum, rating_count, rating_histogram").Scan(&rows).Error; err != nil {
		return 0, err
	}

	report.RatingHistogram = make([]api.RatingBucket, ratingBucketCount)
	for index := range report.RatingHistogram {
		report.RatingHistogram[index].Stars = float64(index+1) * starsPerBucket
	}
	for _, row := range rows {
		report.SaveCount += row.SaveCount
		report.RatingSum += row.RatingSum
		report.RatingCount += row.RatingCount
		for index, ratingCount := range row.RatingHistogram {
			report.RatingHistogram[index].RatingCount += int(ratingCount)
		}
	}
	return len(rows), nil
}

func addDailyReads(report *api.Analytics, works *gorm.DB, now time.Time, windowDays int) error {
	today := now.Truncate(day)
	firstDay := today.AddDate(0, 0, 1-windowDays)
	var totals []struct {
		Day       time.Time
		ReadCount int
	}
	err := works.Select("totals.day, sum(totals.read_count) AS read_count").
		Joins("JOIN daily_read_totals AS totals ON totals.work_id = works.id").
		Where("totals.day BETWEEN ? AND ?", firstDay.AddDate(0, 0, -windowDays), today).
		Group("totals.day").
		Scan(&totals).Error
	if err != nil {
		return err
	}

	report.Days = make([]api.DailyReads, windowDays)
	for index := range report.Days {
		report.Days[index].Day = types.Date{Time: firstDay.AddDate(0, 0, index)}
	}
	for _, total := range totals {
		if total.Day.Before(firstDay) {
			report.PreviousReadCount += total.ReadCount
			continue
		}
		report.Days[total.Day.Sub(firstDay)/day].ReadCount = total.ReadCount
		report.ReadCount += total.ReadCount
	}
	return nil
}

func listChapterReads(db *gorm.DB, workID uuid.UUID) ([]api.ChapterReads, error) {
	chapters := []api.ChapterReads{}
	err := catalog.SelectPublishedChapters(db, workID).
		Select("chapters.id AS chapter_id, chapters.published_title AS title, coalesce(totals.read_count, 0) AS read_count").
		Joins("LEFT JOIN chapter_read_totals AS totals ON totals.chapter_id = chapters.id").
		Order("chapters.index").
		Scan(&chapters).Error
	return chapters, err
}
