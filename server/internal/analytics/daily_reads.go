package analytics

import (
	"time"

	"github.com/lib/pq"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"talewick/server/api"
)

const (
	day             = 24 * time.Hour
	maxDaysPerMonth = 31
)

func addDailyReads(report *api.Analytics, works *gorm.DB, now time.Time, windowDays int) error {
	firstDay := now.Truncate(day).AddDate(0, 0, 1-windowDays)
	previousFirstDay := firstDay.AddDate(0, 0, -windowDays)
	readCounts, err := sumReadsByDate(works, previousFirstDay)
	if err != nil {
		return err
	}
	for index := range windowDays {
		date := firstDay.AddDate(0, 0, index)
		report.Days = append(report.Days, api.DailyReads{Day: types.Date{Time: date}, ReadCount: readCounts.getCount(date)})
		report.ReadCount += readCounts.getCount(date)
		report.PreviousReadCount += readCounts.getCount(previousFirstDay.AddDate(0, 0, index))
	}
	return nil
}

// dailyCounts holds the counts of each day of the month, by the month's first day in UTC.
type dailyCounts map[time.Time]pq.Int64Array

func (c dailyCounts) getCount(date time.Time) int {
	if counts, exists := c[truncateToMonth(date)]; exists {
		return int(counts[date.Day()-1])
	}
	return 0
}

// sumReadsByDate returns the works' combined reads from the month of firstDay on.
func sumReadsByDate(works *gorm.DB, firstDay time.Time) (dailyCounts, error) {
	var totals []struct {
		Month      time.Time
		ReadCounts pq.Int64Array `gorm:"type:bigint[]"`
	}
	err := works.Select("totals.month, "+buildElementSums("totals.read_counts", maxDaysPerMonth)+" AS read_counts").
		Joins("JOIN monthly_read_totals AS totals ON totals.work_id = works.id").
		Where("totals.month >= ?", truncateToMonth(firstDay)).
		Group("totals.month").
		Scan(&totals).Error
	counts := dailyCounts{}
	for _, total := range totals {
		counts[truncateToMonth(total.Month)] = total.ReadCounts
	}
	return counts, err
}

func truncateToMonth(date time.Time) time.Time {
	return time.Date(date.Year(), date.Month(), 1, 0, 0, 0, 0, time.UTC)
}
