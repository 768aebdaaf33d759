package searchindex

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Rebuild replaces every search document, for use after works were loaded in bulk. It blocks
// searches and metadata saves until it commits.
func Rebuild(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := disableStatementTimeout(tx); err != nil {
			return err
		}
		if err := tx.Exec(fmt.Sprintf("TRUNCATE %s, %s", WorkTable, AuthorTable)).Error; err != nil {
			return fmt.Errorf("delete search documents: %w", err)
		}
		// Building a GIN index once is many times faster than updating it for each row.
		indexDefinitions, err := dropTermIndexes(tx)
		if err != nil {
			return fmt.Errorf("drop search indexes: %w", err)
		}
		if err := writeAllDocuments[workSource](tx, WorkTable, selectWorkSources, "works.id"); err != nil {
			return err
		}
		if err := writeAllDocuments[authorSource](tx, AuthorTable, selectAuthorSources, "users.id"); err != nil {
			return err
		}
		if err := RefreshRanks(ctx, tx); err != nil {
			return err
		}
		statements := slices.Concat(
			[]string{"SET LOCAL maintenance_work_mem = '256MB'"},
			indexDefinitions,
			[]string{fmt.Sprintf("ANALYZE %s, %s", WorkTable, AuthorTable)},
		)
		for _, statement := range statements {
			if err := tx.Exec(statement).Error; err != nil {
				return fmt.Errorf("execute %q: %w", statement, err)
			}
		}
		return nil
	})
}

// dropTermIndexes drops the GIN indexes and returns the statements that create them.
func dropTermIndexes(tx *gorm.DB) ([]string, error) {
	var indexes []struct{ Name, Definition string }
	err := tx.Raw(`SELECT indexrelid::regclass::text AS name, pg_get_indexdef(indexrelid) AS definition
		FROM pg_index WHERE indrelid::regclass::text IN ? AND NOT indisprimary`,
		[]string{string(WorkTable), string(AuthorTable)}).Scan(&indexes).Error
	if err != nil {
		return nil, err
	}
	definitions := make([]string, len(indexes))
	for position, index := range indexes {
		if err := tx.Exec("DROP INDEX " + index.Name).Error; err != nil {
			return nil, err
		}
		definitions[position] = index.Definition
	}
	return definitions, nil
}

func writeAllDocuments[Source source](
	tx *gorm.DB, table Table, selectSources func(*gorm.DB) *gorm.DB, idColumn string,
) error {
	var lastID uuid.UUID
	for {
		batch := selectSources(tx).Where(idColumn+" > ?", lastID).Order(idColumn).Limit(writeBatchSize)
		documents, err := writeDocuments[Source](tx, table, batch)
		if err != nil || len(documents) < writeBatchSize {
			return err
		}
		lastID = documents[len(documents)-1].ID
	}
}
