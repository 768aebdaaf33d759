package cache

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"gorm.io/gorm"

	"talewick/server/internal/database"
	"talewick/server/internal/model"
)

const (
	// maxTagCount bounds one read of the log. An instance that is further behind discards its whole cache.
	maxTagCount = 10_000
	// changeRetention far exceeds entryLifetime plus the duration of a transaction, so an instance that missed
	// a purged change has no entry from before it.
	changeRetention = time.Hour
)

// The snapshot is the one that the statement reads the log with, so no commit falls between two reads.
// A restored dump keeps the epoch's id, but is in another database or on a server with another start time.
const readChangesSQL = `
	SELECT pg_current_snapshot()::text, list_changed_tags(?::text::pg_snapshot, ?),
		(SELECT concat(id, tableoid, pg_postmaster_start_time()) FROM change_log_epoch LIMIT 1)`

// changeReader follows the change_log table. One goroutine at a time may use it.
type changeReader struct {
	db       *gorm.DB
	versions *tagVersions
	// snapshot and epoch are those of the previous read. Snapshots are comparable only within an epoch.
	snapshot, epoch sql.NullString
}

// readChanges records the tags of the transactions that have committed since the previous call.
func (r *changeReader) readChanges(ctx context.Context) error {
	db := r.db.WithContext(ctx)
	var snapshot, epoch sql.NullString
	var tags model.TextArray[Tag]
	if err := db.Raw(readChangesSQL, r.snapshot, maxTagCount).Row().Scan(&snapshot, &tags, &epoch); err != nil {
		return fmt.Errorf("read change_log: %w", err)
	}
	if len(tags) == maxTagCount || !epoch.Valid || epoch != r.epoch {
		tags = []Tag{tagAll}
	}
	r.versions.recordChanges(tags)
	r.snapshot, r.epoch = snapshot, epoch
	if !epoch.Valid {
		return db.Exec("INSERT INTO change_log_epoch DEFAULT VALUES ON CONFLICT DO NOTHING").Error
	}
	return nil
}

// purgeChanges uses the database's clock, which also dates the rows.
func purgeChanges(ctx context.Context, db *gorm.DB) error {
	return database.RepeatUntilDone(db.WithContext(ctx), `DELETE FROM change_log WHERE ctid = ANY (ARRAY(
		SELECT ctid FROM change_log WHERE created_at < now() - make_interval(secs => ?) LIMIT 10000))`, changeRetention.Seconds())
}
