package discovery

import (
	"context"
	"fmt"
	"strings"
	"unicode/utf8"

	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/cache"
	"talewick/server/internal/catalog"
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
	filter := access.NewDiscoveryFilter(access.GetViewer(ctx))
	if params.Type != nil && *params.Type == api.SearchTypeAuthors {
		return searchAuthors(h.db.WithContext(ctx), filter, params)
	}
	return loadPage(ctx, h, "search", filter, params, searchWorks)
}

func searchWorks(db *gorm.DB, filter access.DiscoveryFilter, params api.SearchParams) (workPage, error) {
	works, nextPage, err := findResults(db, filter, params, searchindex.Source[api.WorkSummary]{
		Table: searchindex.WorkTable,
		RowQuery: catalog.SelectWorks(db).Scopes(access.Discoverable(filter), filterByCategory(params.Category)).
			Where("works.id = candidates.id"),
		ListTargets: catalog.ListSummaryTargets,
	})
	// A WorkSummaryList is a valid SearchResultList, and encodes each work once instead of twice.
	body := api.WorkSummaryList{Items: works[:min(len(works), pagination.PageSize)], NextPage: nextPage}
	return workPage{body: body, works: works, tags: []cache.Tag{cache.TagSearch}}, err
}

func searchAuthors(db *gorm.DB, filter access.DiscoveryFilter, params api.SearchParams) (api.SearchResponseObject, error) {
	// The LIMIT makes PostgreSQL probe each author's works instead of hashing all works in scope.
	anyWork := db.Table("works").Select("1").Scopes(access.Discoverable(filter), filterByCategory(params.Category)).
		Where("works.author_id = users.id").Limit(1)
	authors, nextPage, err := findResults(db, filter, params, searchindex.Source[api.AuthorSummary]{
		Table: searchindex.AuthorTable,
		RowQuery: db.Table("users").Select(authorSummaryColumns).Joins("CROSS JOIN LATERAL (?) AS any_work", anyWork).
			Where("users.id = candidates.id"),
		ListTargets: func(author *api.AuthorSummary) []any {
			return []any{&author.ID, &author.Handle, &author.DisplayName, &author.Bio}
		},
	})
	if err != nil {
		return nil, err
	}
	items := make([]api.SearchResult, min(len(authors), pagination.PageSize))
	for index := range items {
		if err := items[index].FromAuthorSummary(authors[index]); err != nil {
			return nil, fmt.Errorf("encode author %s: %w", authors[index].ID, err)
		}
	}
	return api.Search200JSONResponse{Items: items, NextPage: nextPage}, nil
}

// findResults returns the page that params names and the row after it.
func findResults[Row any](
	db *gorm.DB, filter access.DiscoveryFilter, params api.SearchParams, source searchindex.Source[Row],
) (rows []Row, nextPage *string, err error) {
	after, err := pagination.DecodeToken[searchindex.Position](params.Page)
	if err != nil {
		return nil, nil, err
	}
	matches, err := source.FindMatches(db, buildSearchQuery(filter, params), after, pageRowLimit)
	if err != nil {
		return nil, nil, err
	}
	rows = make([]Row, len(matches))
	for index, match := range matches {
		rows[index] = match.Row
	}
	_, nextPage = pagination.SplitPage(matches, pagination.PageSize,
		func(match searchindex.Match[Row]) searchindex.Position { return match.Position })
	return rows, nextPage, nil
}

func buildSearchQuery(filter access.DiscoveryFilter, params api.SearchParams) searchindex.Query {
	query := searchindex.Query{Text: params.Q}
	for _, language := range filter.Languages {
		query.Languages = append(query.Languages, string(language))
	}
	if params.Category != nil {
		query.Category = string(*params.Category)
	}
	return query
}
