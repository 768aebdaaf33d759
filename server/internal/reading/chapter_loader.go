package reading

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/batch"
	"talewick/server/internal/catalog"
	"talewick/server/internal/database"
	"talewick/server/internal/model"
)

// availabilityByAge is a work's availability for every viewer, because it depends on their age alone.
type availabilityByAge struct{ adult, minor api.Availability }

func (a availabilityByAge) requireAvailable(viewer access.Viewer) error {
	if viewer.IsAdult {
		return access.RequireAvailable(a.adult)
	}
	return access.RequireAvailable(a.minor)
}

// chapterRow is a published chapter with the availability of its work.
type chapterRow struct {
	chapter      api.Chapter
	availability availabilityByAge
}

func (r *chapterRow) listTargets() []any {
	chapter := &r.chapter
	return []any{
		&chapter.ID, &chapter.WorkID, &chapter.Title, &chapter.Body, &chapter.WordCount, &chapter.ContentHash,
		&r.availability.adult, &r.availability.minor,
	}
}

type chapterLoader = batch.Loader[uuid.UUID, chapterRow]

func newChapterLoader(db *gorm.DB) *chapterLoader {
	columns := catalog.ChapterColumns + ", " + access.BuildAvailabilityColumn(access.Viewer{IsAdult: true}) +
		", " + access.BuildAvailabilityColumn(access.Viewer{IsAdult: false})

	return batch.NewLoader(func(ctx context.Context, ids []uuid.UUID) (map[uuid.UUID]chapterRow, error) {
		query := selectChaptersWithWorks(db.WithContext(ctx)).Select(columns).Where("chapters.id = ANY(?::uuid[])", model.NewIDArray(ids))
		rows, err := database.ScanRows(query, (*chapterRow).listTargets)
		if err != nil {
			return nil, fmt.Errorf("load %d chapters: %w", len(ids), err)
		}
		rowsByID := make(map[uuid.UUID]chapterRow, len(rows))
		for _, row := range rows {
			rowsByID[row.chapter.ID] = row
		}
		return rowsByID, nil
	})
}

// selectChaptersWithWorks starts a query of published chapters, each joined to its work.
func selectChaptersWithWorks(db *gorm.DB) *gorm.DB {
	return db.Table("chapters").Joins("JOIN works ON works.id = chapters.work_id").Where(access.PublishedChapterCondition)
}
