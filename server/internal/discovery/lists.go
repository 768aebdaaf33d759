package discovery

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/catalog"
	"talewick/server/internal/model"
	"talewick/server/internal/pagination"
)

// workOrder sorts works by a time, newest first, with the id breaking ties.
type workOrder struct {
	column  string
	getTime func(catalog.WorkRow) time.Time
}

var (
	newOrder = workOrder{
		column:  "works.first_published_at",
		getTime: func(row catalog.WorkRow) time.Time { return row.FirstPublishedAt },
	}
	updatedOrder = workOrder{
		column:  "works.last_chapter_published_at",
		getTime: func(row catalog.WorkRow) time.Time { return row.LastChapterPublishedAt },
	}
)

// ListWorks returns a page of New or Recently updated.
func (h *Handler) ListWorks(ctx context.Context, request api.ListWorksRequestObject) (api.ListWorksResponseObject, error) {
	after, err := pagination.DecodeToken[pagination.TimeKey](request.Params.Page)
	if err != nil {
		return nil, err
	}
	order := newOrder
	if list := request.Params.List; list != nil && *list == api.WorkListOrderUpdated {
		order = updatedOrder
	}

	db := h.db.WithContext(ctx)
	merged := mergePartitions(db, access.GetViewer(ctx), request.Params, order, after)
	list, err := order.readPage(catalog.SelectWorks(db).Table("(?) AS works", merged), nil)
	if err != nil {
		return nil, err
	}
	return api.ListWorks200JSONResponse(list), nil
}

// mergePartitions reads one page for each pair of language and completion status, and keeps the newest
// works among them. Each pair is one index range, so the cost depends on neither table size nor depth.
func mergePartitions(
	db *gorm.DB, viewer access.Viewer, params api.ListWorksParams, order workOrder, after *pagination.TimeKey,
) *gorm.DB {
	languages := model.TextArray[api.Language](viewer.ReadingLanguages)
	if params.Lang != nil {
		// access.Discoverable still applies, so a language that the viewer does not read matches nothing.
		languages = model.TextArray[api.Language]{*params.Lang}
	}
	completions := model.TextArray[api.Completion]{api.CompletionOngoing, api.CompletionComplete}
	if params.Completion != nil {
		completions = model.TextArray[api.Completion]{*params.Completion}
	}

	partition := db.Table("works").Scopes(access.Discoverable(viewer), filterByCategory(params.Category)).
		Where("works.language = languages.code AND works.completion = completions.status")
	return order.limitToPage(db.Select("works.*").Table(
		"unnest(?::text[]) AS languages (code), unnest(?::text[]) AS completions (status), LATERAL (?) AS works",
		languages, completions, order.limitToPage(partition, after),
	), nil)
}

func filterByCategory(category *api.Category) access.Scope {
	return func(db *gorm.DB) *gorm.DB {
		if category == nil {
			return db
		}
		return db.Where("works.category = ?", *category)
	}
}

// limitToPage keeps the page that follows after, and one more row to show that a next page exists.
func (order workOrder) limitToPage(query *gorm.DB, after *pagination.TimeKey) *gorm.DB {
	if after != nil {
		query = query.Where("("+order.column+", works.id) < (?, ?)", after.At, after.ID)
	}
	return query.Order(order.column + " DESC, works.id DESC").Limit(pagination.PageSize + 1)
}

// readPage runs a query that selects catalog.WorkColumns.
func (order workOrder) readPage(query *gorm.DB, after *pagination.TimeKey) (api.WorkSummaryList, error) {
	var rows []catalog.WorkRow
	if err := order.limitToPage(query, after).Scan(&rows).Error; err != nil {
		return api.WorkSummaryList{}, fmt.Errorf("list works by %s: %w", order.column, err)
	}
	page, nextPage := pagination.SplitPage(rows, pagination.PageSize, func(row catalog.WorkRow) pagination.TimeKey {
		return pagination.TimeKey{At: order.getTime(row), ID: row.ID}
	})
	return api.WorkSummaryList{Items: catalog.ToSummaries(page), NextPage: nextPage}, nil
}
