package searchindex

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// tierStartRanks holds the popularity rank at which tiers 1, 2 and 3 start. Each tier is about seven
// times the size of the previous one, so a query that finds less than a page in one tier is expected
// to find a few pages at most in the next.
const tierStartRanks = "ARRAY[2001, 16001, 128001]"

// popularityQueries select the popularity of each document. Among equally popular documents, those
// that were never published rank last.
var popularityQueries = map[Table]string{
	WorkTable: `SELECT id, save_count + rating_count AS popularity, first_published_at IS NULL AS is_draft FROM works`,
	AuthorTable: `SELECT author_id AS id, sum(save_count + rating_count) AS popularity,
		bool_and(first_published_at IS NULL) AS is_draft FROM works GROUP BY author_id`,
}

type documentRank struct {
	ID         uuid.UUID `json:"id"`
	Tier       int       `json:"tier"`
	Popularity int       `json:"popularity"`
}

// RefreshRanks copies the current popularity into the search documents and reassigns their tiers.
// It is idempotent, and writes in batches so that it holds no row lock for long.
func RefreshRanks(ctx context.Context, db *gorm.DB) error {
	db = db.WithContext(ctx)
	for _, table := range []Table{WorkTable, AuthorTable} {
		ranks, err := listChangedRanks(db, table)
		if err != nil {
			return fmt.Errorf("list changed ranks of %s: %w", table, err)
		}
		for batch := range slices.Chunk(ranks, writeBatchSize) {
			if err := writeRanks(db, table, batch); err != nil {
				return fmt.Errorf("write %d ranks to %s: %w", len(batch), table, err)
			}
		}
	}
	return nil
}

func listChangedRanks(db *gorm.DB, table Table) ([]documentRank, error) {
	var ranks []documentRank
	err := db.Transaction(func(tx *gorm.DB) error {
		if err := disableStatementTimeout(tx); err != nil {
			return err
		}
		return tx.Raw(fmt.Sprintf(`
			SELECT ranked.* FROM (
				SELECT id, popularity,
					width_bucket(row_number() OVER (ORDER BY popularity DESC, is_draft, id), %s::bigint[]) AS tier
				FROM (%s) AS sources
			) AS ranked JOIN %s AS documents USING (id)
			WHERE (ranked.tier, ranked.popularity) <> (documents.tier, documents.popularity)
			ORDER BY ranked.tier, id`, tierStartRanks, popularityQueries[table], table)).Scan(&ranks).Error
	})
	return ranks, err
}

func writeRanks(db *gorm.DB, table Table, ranks []documentRank) error {
	encodedRanks, err := json.Marshal(ranks)
	if err != nil {
		return err
	}
	// A locked document is left to the next run: waiting for it could deadlock with an author's save.
	return db.Exec(fmt.Sprintf(`
		UPDATE %[1]s AS documents SET tier = changed.tier, popularity = changed.popularity
		FROM (
			SELECT ranks.* FROM json_to_recordset(?::json) AS ranks (id uuid, tier smallint, popularity integer)
			JOIN %[1]s AS locked USING (id) FOR NO KEY UPDATE OF locked SKIP LOCKED
		) AS changed WHERE documents.id = changed.id`, table), string(encodedRanks)).Error
}

// disableStatementTimeout lets the rest of the transaction run statements that read whole tables.
func disableStatementTimeout(tx *gorm.DB) error {
	return tx.Exec("SET LOCAL statement_timeout = 0").Error
}
