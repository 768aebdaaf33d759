package cache

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"gorm.io/gorm"

	"talewick/server/internal/model"
)

const (
	// maxTagCount bounds one read of the log. An instance that is further behind discards its whole cache.
	maxTagCount = 10_000
	// changeRetention far exceeds entryLifetime, so an instance that missed a purged change has no entry from before it.
	changeRetention = time.Hour
)

// Both values come from the statement's one snapshot, so no commit falls between two reads.
const readChangesSQL = "SELECT pg_current_snapshot()::text, pg_postmaster_start_time(), list_changed_tags(?::text::pg_snapshot, ?)"

// changeReader follows the change_log table. One goroutine at a time may use it.
type changeReader struct {
	db       *gorm.DB
	versions *tagVersions
	// snapshot and serverStartTime are those of the previous read.
	snapshot        sql.NullString
	serverStartTime time.Time
}

// readChanges records the tags of the transactions that have committed since the previous call.
func (r *changeReader) readChanges(ctx context.Context) error {
	var snapshot sql.NullString
	var serverStartTime time.Time
	var tags model.TextArray[Tag]
	if err := r.db.WithContext(ctx).Raw(readChangesSQL, r.snapshot, maxTagCount).Row().Scan(&snapshot, &serverStartTime, &tags); err != nil {
		return fmt.Errorf("read change_log: %w", err)
	}
	// After a failover or a restore, transaction ids can repeat.
	if len(tags) == maxTagCount || !serverStartTime.Equal(r.serverStartTime) {
		r.versions.recordReset()
	} else {
		r.versions.recordChanges(tags)
	}
	r.snapshot, r.serverStartTime = snapshot, serverStartTime
	return nil
}

// purgeChanges uses the database's clock, which also dates the rows.
func purgeChanges(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Exec("DELETE FROM change_log WHERE created_at < now() - make_interval(secs => ?)", changeRetention.Seconds()).Error
}
