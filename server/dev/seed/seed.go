// Package seed fills a development database with test logins, sample works and reading activity.
package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/internal/model"
	"talewick/server/internal/searchindex"
)

const insertBatchSize = 1000

// idNamespace determines every sample id, and therefore the default covers of the sample works.
var idNamespace = uuid.MustParse("0fe8d8b3-d302-43db-af7e-92938e9efaec")

// seeder holds what the steps of one run share.
type seeder struct {
	tx    *gorm.DB
	now   time.Time
	works []sampleWork
}

// InsertIfEmpty inserts the sample data, dated relative to now, unless the database has a user.
func InsertIfEmpty(ctx context.Context, db *gorm.DB, now time.Time) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var userCount int64
		if err := tx.Model(&model.User{}).Count(&userCount).Error; err != nil || userCount > 0 {
			return err
		}
		works, err := loadSampleWorks()
		if err != nil {
			return err
		}
		s := seeder{tx: tx, now: now, works: works}
		for _, insert := range []func() error{s.insertUsers, s.insertWorks, s.insertActivity, s.insertClaims} {
			if err := insert(); err != nil {
				return fmt.Errorf("insert sample data: %w", err)
			}
		}
		return searchindex.RefreshRanks(ctx, tx)
	})
}

// getWorkID returns the id of the sample work in works/<slug>.txt. Ids are the same in every database,
// and so are the default covers that derive from them.
func getWorkID(slug string) uuid.UUID {
	return deriveID("work", slug)
}

func getUserID(handle string) uuid.UUID {
	return deriveID("user", handle)
}

func getChapterID(slug string, index int) uuid.UUID {
	return deriveID("chapter", fmt.Sprintf("%s/%d", slug, index))
}

func deriveID(kind, name string) uuid.UUID {
	return uuid.NewSHA1(idNamespace, []byte(kind+"/"+name))
}

func (s seeder) subtractDays(dayCount int) time.Time {
	return s.now.AddDate(0, 0, -dayCount)
}

// insertRows inserts each slice of models, in order.
func (s seeder) insertRows(tables ...any) error {
	for _, rows := range tables {
		if err := s.tx.CreateInBatches(rows, insertBatchSize).Error; err != nil {
			return fmt.Errorf("insert %T: %w", rows, err)
		}
	}
	return nil
}
