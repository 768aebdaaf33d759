package discovery

import (
	"context"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/catalog"
	"talewick/server/internal/model"
	"talewick/server/internal/pagination"
	"talewick/server/internal/searchindex"
)

const minQueryLength = 2

// Search returns a page of discoverable works, or of the authors of such works.
func (h *Handler) Search(ctx context.Context, request api.SearchRequestObject) (api.SearchResponseObject, error) {
	params := request.Params
	if utf8.RuneCountInString(strings.TrimSpace(params.Q)) < minQueryLength {
		return nil, apperror.InvalidField("q",
			fmt.Sprintf("must have at least %d characters, not counting surrounding whitespace", minQueryLength))
	}
	after, err := pagination.DecodeToken[searchindex.Position](params.Page)
	if err != nil {
		return nil, err
	}

	db, viewer := h.db.WithContext(ctx), access.GetViewer(ctx)
	scopes := []access.Scope{access.Discoverable(viewer), filterByCategory(params.Category)}
	table, loadResults := searchindex.WorkTable, loadWorkResults
	if params.Type != nil && *params.Type == api.SearchTypeAuthors {
		table, loadResults = searchindex.AuthorTable, loadAuthorResults
	}
	matches, err := searchindex.FindMatches(db, table, buildSearchQuery(viewer, params), after, pagination.PageSize+1,
		func(ids []uuid.UUID) (searchResults, error) { return loadResults(db, scopes, ids) })
	if err != nil {
		return nil, err
	}

	page, nextPage := pagination.SplitPage(matches, pagination.PageSize,
		func(match searchindex.Match[api.SearchResult]) searchindex.Position { return match.Position })
	items := make([]api.SearchResult, len(page))
	for index, match := range page {
		items[index] = match.Row
	}
	return api.Search200JSONResponse{Items: items, NextPage: nextPage}, nil
}

func buildSearchQuery(viewer access.Viewer, params api.SearchParams) searchindex.Query {
	query := searchindex.Query{Text: params.Q}
	for _, language := range viewer.ReadingLanguages {
		query.Languages = append(query.Languages, string(language))
	}
	if params.Category != nil {
		query.Category = string(*params.Category)
	}
	return query
}

type searchResults = map[uuid.UUID]api.SearchResult

// loadWorkResults returns the works among ids that are within workScopes.
func loadWorkResults(db *gorm.DB, workScopes []access.Scope, ids []uuid.UUID) (searchResults, error) {
	works, err := catalog.ScanSummaries(catalog.SelectWorks(db).Scopes(workScopes...).Where("works.id = ANY(?::uuid[])", model.NewIDArray(ids)))
	if err != nil {
		return nil, fmt.Errorf("load %d candidate works: %w", len(ids), err)
	}
	results := make(searchResults, len(works))
	for _, work := range works {
		var result api.SearchResult
		if err := result.FromWorkSummary(work); err != nil {
			return nil, fmt.Errorf("encode work %s: %w", work.ID, err)
		}
		results[work.ID] = result
	}
	return results, nil
}

// loadAuthorResults returns the users among ids who have a work within workScopes.
func loadAuthorResults(db *gorm.DB, workScopes []access.Scope, ids []uuid.UUID) (searchResults, error) {
	// The LIMIT makes PostgreSQL probe each author's works instead of hashing all works in scope.
	anyWork := db.Table("works").Select("1").Scopes(workScopes...).Where("works.author_id = users.id").Limit(1)
	var authors []api.AuthorSummary
	err := db.Table("users").Select(authorSummaryColumns).Joins("CROSS JOIN LATERAL (?) AS any_work", anyWork).
		Where("users.id = ANY(?::uuid[])", model.NewIDArray(ids)).Scan(&authors).Error
	if err != nil {
		return nil, fmt.Errorf("load %d candidate authors: %w", len(ids), err)
	}
	results := make(searchResults, len(authors))
	for _, author := range authors {
		var result api.SearchResult
		if err := result.FromAuthorSummary(author); err != nil {
			return nil, fmt.Errorf("encode author %s: %w", author.ID, err)
		}
		results[author.ID] = result
	}
	return results, nil
}
