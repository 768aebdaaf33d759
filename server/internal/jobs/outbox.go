package jobs

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"talewick/server/internal/clock"
)

// The next attempt is scheduled before the current one starts, so no other instance leases the row meanwhile.
// The delay doubles from one minute to 64 minutes.
const leaseRowSQL = `
	UPDATE @table SET
		attempt_at = CAST(@now AS timestamptz) + interval '1 minute' * power(2, least(attempt_count, 6)),
		attempt_count = attempt_count + 1
	WHERE id = (SELECT id FROM @table WHERE attempt_at <= @now ORDER BY attempt_at, id LIMIT 1 FOR UPDATE SKIP LOCKED)
	RETURNING *`

// DrainOutbox calls deliver for each due row of table, and deletes the row when deliver succeeds. A failed row
// is retried by a later call, so delivery is at least once. The table needs id, attempt_at and attempt_count.
func DrainOutbox[Row any](ctx context.Context, db *gorm.DB, clock clock.Clock, table string, deliver func(Row) error) error {
	db = db.WithContext(ctx)
	var deliveryErr error
	for {
		var row Row
		result := db.Raw(leaseRowSQL, map[string]any{"table": clause.Table{Name: table}, "now": clock.Now()}).Scan(&row)
		if result.Error != nil {
			return fmt.Errorf("lease row of %s: %w", table, result.Error)
		}
		if result.RowsAffected == 0 {
			return deliveryErr
		}
		if err := deliver(row); err != nil {
			deliveryErr = fmt.Errorf("deliver row of %s: %w", table, err)
			continue
		}
		if err := db.Table(table).Delete(&row).Error; err != nil {
			return fmt.Errorf("delete row of %s: %w", table, err)
		}
	}
}
