package searchindex

import (
	"fmt"
	"math"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/internal/database"
	"talewick/server/internal/model"
)

// Table names a table of search documents.
type Table string

// A document has the id of its work or user.
const (
	WorkTable   Table = "work_search_documents"
	AuthorTable Table = "author_search_documents"
)

// The first batch exceeds a page, so that a few inaccessible candidates cause no second query.
const (
	firstBatchSize  = 28
	batchSizeFactor = 4
	maxBatchSize    = 2000
)

// Position is the keyset of a candidate: results are ordered by class, tier, popularity and id.
type Position struct {
	MatchClass int16
	Tier       int16
	Popularity int32
	ID         uuid.UUID
	// HasNameMatch reports that a result up to this position matched a name without a typo.
	HasNameMatch bool
}

func (position *Position) listTargets() []any {
	return []any{&position.MatchClass, &position.Tier, &position.Popularity, &position.ID}
}

// Match is one search result.
type Match[Row any] struct {
	Row      Row
	Position Position
}

// RowLoader returns the rows, among ids, that the viewer may see.
type RowLoader[Row any] func(ids []uuid.UUID) (map[uuid.UUID]Row, error)

// FindMatches returns up to limit results after the given position, which is nil for the first
// page. Typos are forgiven only if no accessible name matches the query as typed.
func FindMatches[Row any](
	db *gorm.DB, table Table, query Query, after *Position, limit int, loadRows RowLoader[Row],
) ([]Match[Row], error) {
	scan := candidateScan[Row]{db: db, table: table, limit: limit, loadRows: loadRows}
	scan.position = Position{Popularity: math.MaxInt32}
	if after != nil {
		scan.position = *after
	}

	classQueries := formatClassQueries(query)
	if err := scan.collectMatches(classQueries[:min(typoClass, len(classQueries))]); err != nil {
		return nil, err
	}
	if scan.position.HasNameMatch {
		return scan.matches, nil
	}
	if scan.position.MatchClass < typoClass {
		scan.position = Position{MatchClass: typoClass, Popularity: math.MaxInt32}
	}
	if err := scan.collectMatches(classQueries); err != nil {
		return nil, err
	}
	return scan.matches, nil
}

// candidateScan reads candidates in ranking order and keeps those that loadRows returns.
type candidateScan[Row any] struct {
	db       *gorm.DB
	table    Table
	limit    int
	loadRows RowLoader[Row]
	position Position
	matches  []Match[Row]
}

// collectMatches advances until the scan has limit matches or classQueries has no more candidates.
func (scan *candidateScan[Row]) collectMatches(classQueries []string) error {
	batchSize := firstBatchSize
	for len(scan.matches) < scan.limit && int(scan.position.MatchClass) < len(classQueries) {
		candidates, err := database.ScanRows(scan.db.Raw(
			"SELECT * FROM find_search_candidates(?::text::regclass, ?::text[]::tsquery[], ?, ?, ?, ?, ?)",
			string(scan.table), model.TextArray[string](classQueries),
			scan.position.MatchClass, scan.position.Tier, scan.position.Popularity, scan.position.ID, batchSize,
		), (*Position).listTargets)
		if err != nil {
			return fmt.Errorf("find candidates in %s: %w", scan.table, err)
		}
		if err := scan.appendAccessible(candidates); err != nil {
			return err
		}
		if len(candidates) < batchSize {
			break
		}
		batchSize = min(batchSize*batchSizeFactor, maxBatchSize)
	}
	return nil
}

func (scan *candidateScan[Row]) appendAccessible(candidates []Position) error {
	if len(candidates) == 0 {
		return nil
	}
	ids := make([]uuid.UUID, len(candidates))
	for index, candidate := range candidates {
		ids[index] = candidate.ID
	}
	rows, err := scan.loadRows(ids)
	if err != nil {
		return err
	}
	for _, candidate := range candidates {
		row, isAccessible := rows[candidate.ID]
		candidate.HasNameMatch = scan.position.HasNameMatch || (isAccessible && candidate.MatchClass <= nameClass)
		scan.position = candidate
		if isAccessible && len(scan.matches) < scan.limit {
			scan.matches = append(scan.matches, Match[Row]{Row: row, Position: candidate})
		}
	}
	return nil
}
