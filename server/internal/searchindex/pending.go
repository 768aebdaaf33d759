package searchindex

import (
	"context"
	"fmt"

	"gorm.io/gorm"
)

// MergePendingTerms moves recently written terms from the GIN pending lists into their indexes. Searches find
// them in either state, but scan a pending list sequentially.
func MergePendingTerms(ctx context.Context, db *gorm.DB) error {
	err := db.WithContext(ctx).Exec(`SELECT gin_clean_pending_list(indexrelid)
		FROM pg_index WHERE indrelid IN (?::regclass, ?::regclass) AND NOT indisprimary`, string(WorkTable), string(AuthorTable)).Error
	if err != nil {
		return fmt.Errorf("merge pending search terms: %w", err)
	}
	return nil
}
