package cover

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"talewick/server/internal/coverstore"
	"talewick/server/internal/model"
)

const (
	// attachTimeout leaves a device that went offline after the upload time to send its queued PATCH.
	attachTimeout   = 7 * 24 * time.Hour
	deleteBatchSize = 50
)

func (h *Handler) deleteUnusedCovers(ctx context.Context) error {
	db := h.db.WithContext(ctx)
	for {
		var keys []string
		// The rows are deleted first, so the foreign key refuses a cover that was attached meanwhile
		// before its objects are lost. They return if the store fails, and the next run retries.
		err := db.Transaction(func(tx *gorm.DB) error {
			err := tx.Model(&model.Cover{}).Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).
				Where("uploader_id IS NULL OR created_at <= ?", h.clock.Now().Add(-attachTimeout)).
				Where("NOT EXISTS (SELECT FROM works WHERE works.cover_key = covers.key)").
				Limit(deleteBatchSize).Pluck("key", &keys).Error
			if err != nil {
				return err
			}
			if err := tx.Delete(&model.Cover{}, "key IN ?", keys).Error; err != nil {
				return err
			}
			return h.deleteObjects(ctx, keys)
		})
		if err != nil || len(keys) < deleteBatchSize {
			return err
		}
	}
}

func (h *Handler) deleteObjects(ctx context.Context, coverKeys []string) error {
	for _, coverKey := range coverKeys {
		for size := range widths {
			if err := h.store.Delete(ctx, coverstore.BuildObjectKey(coverKey, size)); err != nil {
				return err
			}
		}
	}
	return nil
}
