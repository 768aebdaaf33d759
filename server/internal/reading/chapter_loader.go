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

// chapterRow is a published chapter with the availability of its work.
type chapterRow struct {
	chapter      api.Chapter
	availability api.Availability
}

func (r *chapterRow) listTargets() []any {
	chapter := &r.chapter
	return []any{&chapter.ID, &chapter.WorkID, &chapter.Title, &chapter.Body, &chapter.WordCount, &chapter.ContentHash, &r.availability}
}

type chapterLoader = batch.Loader[uuid.UUID, chapterRow]

// newChapterLoader returns the loader of all adults or of all minors: whether a work is readable depends on age alone.
func newChapterLoader(db *gorm.DB, isAdult bool) *chapterLoader {
	statement := "SELECT " + catalog.ChapterColumns + ", " + access.BuildAvailabilityColumn(access.Viewer{IsAdult: isAdult}) + `
		FROM chapters JOIN works ON works.id = chapters.work_id
		WHERE chapters.id = ANY(?::uuid[]) AND ` + access.PublishedChapterCondition

	return batch.NewLoader(func(ctx context.Context, ids []uuid.UUID) (map[uuid.UUID]chapterRow, error) {
		rows, err := database.ScanRows(db.WithContext(ctx).Raw(statement, model.NewIDArray(ids)), (*chapterRow).listTargets)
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
