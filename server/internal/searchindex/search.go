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

// selectMatchesSQL is a chain of nested loops, which keeps the candidates' order and stops when the page is full.
// An ORDER BY would read every class and tier. The table is part of the text, so that the plan has no other.
const selectMatchesSQL = `
	SELECT candidates.*, results.*
	FROM list_search_candidates('%s', ?::text[]::tsquery[], ?, ?, ?, ?) AS candidates, LATERAL (? LIMIT 1) AS results
	LIMIT ?`

// Position is the keyset of a candidate: results are ordered by class, tier, popularity and id.
type Position struct {
	MatchClass int16
	Tier       int16
	Popularity int32
	ID         uuid.UUID
	// HasNameMatch reports that a result up to this position matched a name without a typo.
	HasNameMatch bool
}

// Match is one search result.
type Match[Row any] struct {
	Row      Row
	Position Position
}

// Source turns the documents of a table into results.
type Source[Row any] struct {
	Table Table
	// RowQuery selects the row whose id is candidates.id, or nothing if the viewer may not see it.
	RowQuery *gorm.DB
	// ListTargets returns the scan targets of RowQuery's columns.
	ListTargets func(row *Row) []any
}

// FindMatches returns up to limit results after the given position, which is nil for the first
// page. Typos are forgiven only if no accessible name matches the query as typed.
func (s Source[Row]) FindMatches(db *gorm.DB, query Query, after *Position, limit int) ([]Match[Row], error) {
	if after == nil {
		after = &Position{Popularity: math.MaxInt32}
	}
	classQueries := formatClassQueries(query)
	matches, err := s.readMatches(db, classQueries[:min(typoClass, len(classQueries))], *after, limit)
	if err != nil {
		return nil, err
	}
	hasNameMatch := after.HasNameMatch || (len(matches) > 0 && matches[0].Position.MatchClass <= nameClass)
	for index := range matches {
		matches[index].Position.HasNameMatch = hasNameMatch
	}
	if hasNameMatch || len(matches) == limit {
		return matches, nil
	}

	if after.MatchClass < typoClass {
		after = &Position{MatchClass: typoClass, Popularity: math.MaxInt32}
	}
	typoMatches, err := s.readMatches(db, classQueries, *after, limit-len(matches))
	return append(matches, typoMatches...), err
}

func (s Source[Row]) readMatches(db *gorm.DB, classQueries []string, after Position, limit int) ([]Match[Row], error) {
	if int(after.MatchClass) >= len(classQueries) {
		return nil, nil
	}
	query := db.Raw(fmt.Sprintf(selectMatchesSQL, s.Table),
		model.TextArray[string](classQueries), after.MatchClass, after.Tier, after.Popularity, after.ID, s.RowQuery, limit)
	matches, err := database.ScanRows(query, func(match *Match[Row]) []any {
		position := &match.Position
		return append([]any{&position.MatchClass, &position.Tier, &position.Popularity, &position.ID}, s.ListTargets(&match.Row)...)
	})
	if err != nil {
		return nil, fmt.Errorf("find matches in %s: %w", s.Table, err)
	}
	return matches, nil
}
