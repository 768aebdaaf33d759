package discovery

import (
	"context"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/cache"
	"talewick/server/internal/catalog"
	"talewick/server/internal/pagination"
)

// pageRowLimit is a page and one more row, which shows that a next page exists.
const pageRowLimit = pagination.PageSize + 1

// workOrder sorts works by a time, newest first, with the id breaking ties.
type workOrder struct {
	column  string
	getTime func(api.WorkSummary) time.Time
}

var (
	newOrder = workOrder{
		column:  "works.first_published_at",
		getTime: func(work api.WorkSummary) time.Time { return work.FirstPublishedAt },
	}
	updatedOrder = workOrder{
		column:  "works.last_chapter_published_at",
		getTime: func(work api.WorkSummary) time.Time { return work.LastChapterPublishedAt },
	}
)

// ListWorks returns a page of New or Recently updated.
func (h *Handler) ListWorks(ctx context.Context, request api.ListWorksRequestObject) (api.ListWorksResponseObject, error) {
	filter := access.NewDiscoveryFilter(access.GetViewer(ctx))
	if request.Params.Lang != nil {
		filter = filter.NarrowToLanguage(*request.Params.Lang)
	}
	return loadPage(ctx, h, "list", filter, request.Params, readListPage)
}

func readListPage(db *gorm.DB, filter access.DiscoveryFilter, params api.ListWorksParams) (page workPage, err error) {
	after, err := pagination.DecodeToken[pagination.TimeKey](params.Page)
	if err != nil {
		return page, err
	}
	order := newOrder
	if params.List != nil && *params.List == api.WorkListOrderUpdated {
		order = updatedOrder
		for _, language := range filter.Languages {
			page.tags = append(page.tags, cache.TagRelease(language))
		}
	}
	merged := mergePartitions(db, filter, params, order, after)
	page.works, err = order.readWorks(catalog.SelectWorks(db).Table("(?) AS works", merged), nil)
	page.body = order.buildList(page.works)
	return page, err
}

// mergePartitions reads one page for each pair of language and completion status, and keeps the newest
// works among them. Each pair is one index range, so the cost depends on neither table size nor depth.
func mergePartitions(
	db *gorm.DB, filter access.DiscoveryFilter, params api.ListWorksParams, order workOrder, after *pagination.TimeKey,
) *gorm.DB {
	completions := []api.Completion{api.CompletionOngoing, api.CompletionComplete}
	if params.Completion != nil {
		completions = []api.Completion{*params.Completion}
	}

	partition := db.Table("works").Scopes(access.Discoverable(filter), filterByCategory(params.Category)).
		Where("works.language = languages.code AND works.completion = completions.status")
	// Planning takes longer than executing. PostgreSQL reuses a plan only if it can estimate the row counts
	// without parameter values, so this LIMIT and the lengths of the arrays are part of the SQL text.
	sources := fmt.Sprintf(
		"unnest(?) AS languages (code), unnest(?) AS completions (status), LATERAL (? LIMIT %d) AS works", pageRowLimit)
	return order.limitToPage(db.Select("works.*").Table(
		sources, buildArrayConstructor(filter.Languages), buildArrayConstructor(completions), order.sortAfter(partition, after),
	), nil)
}

// buildArrayConstructor returns a text array with one parameter per element.
func buildArrayConstructor[T ~string](elements []T) clause.Expr {
	values := make([]any, len(elements))
	for index, element := range elements {
		values[index] = string(element)
	}
	placeholders := strings.TrimSuffix(strings.Repeat("?,", len(values)), ",")
	return gorm.Expr("ARRAY["+placeholders+"]::text[]", values...)
}

func filterByCategory(category *api.Category) access.Scope {
	return func(db *gorm.DB) *gorm.DB {
		if category == nil {
			return db
		}
		return db.Where("works.category = ?", *category)
	}
}

func (order workOrder) limitToPage(query *gorm.DB, after *pagination.TimeKey) *gorm.DB {
	return order.sortAfter(query, after).Limit(pageRowLimit)
}

// sortAfter sorts the works, and keeps those that follow after.
func (order workOrder) sortAfter(query *gorm.DB, after *pagination.TimeKey) *gorm.DB {
	if after != nil {
		query = query.Where("("+order.column+", works.id) < (?, ?)", after.At, after.ID)
	}
	return query.Order(order.column + " DESC, works.id DESC")
}

// readWorks runs a query that selects catalog.WorkColumns, and returns a page and the row after it.
func (order workOrder) readWorks(query *gorm.DB, after *pagination.TimeKey) ([]api.WorkSummary, error) {
	works, err := catalog.ScanSummaries(order.limitToPage(query, after))
	if err != nil {
		return nil, fmt.Errorf("list works by %s: %w", order.column, err)
	}
	return works, nil
}

// buildList takes the result of readWorks.
func (order workOrder) buildList(works []api.WorkSummary) api.WorkSummaryList {
	page, nextPage := pagination.SplitPage(works, pagination.PageSize, func(work api.WorkSummary) pagination.TimeKey {
		return pagination.TimeKey{At: order.getTime(work), ID: work.ID}
	})
	return api.WorkSummaryList{Items: page, NextPage: nextPage}
}
