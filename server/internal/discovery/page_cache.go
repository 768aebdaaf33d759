package discovery

import (
	"context"

	json "github.com/goccy/go-json"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/cache"
)

// workPage is a response body with what it was built from.
type workPage struct {
	body any
	// works includes the row after the page, whose existence decides on nextPage.
	works []api.WorkSummary
	// tags holds the dependencies other than the filter and the works.
	tags []cache.Tag
}

// pageReader queries a page. Its arguments are the cache key, so it must not read the viewer from db's context.
type pageReader[Params any] func(db *gorm.DB, filter access.DiscoveryFilter, params Params) (workPage, error)

// loadPage returns the cached response for filter and params, or encodes the one that readPage returns.
func loadPage[Params any](
	ctx context.Context, h *Handler, kind string, filter access.DiscoveryFilter, params Params, readPage pageReader[Params],
) (api.EncodedJSON, error) {
	name, err := json.Marshal([]any{filter, params})
	if err != nil {
		return api.EncodedJSON{}, err
	}
	return cache.Load(h.cache, cache.Key{Kind: kind, Name: string(name)}, func() (item cache.Item[api.EncodedJSON], err error) {
		page, err := readPage(h.db.WithContext(ctx), filter, params)
		if err != nil {
			return item, err
		}
		item.Value, err = api.EncodeJSON(page.body)
		item.Tags, item.ByteCount = page.listTags(filter), len(item.Value.Content)
		return item, err
	})
}

func (page workPage) listTags(filter access.DiscoveryFilter) []cache.Tag {
	tags := page.tags
	for _, language := range filter.Languages {
		tags = append(tags, cache.TagListing(language))
	}
	if filter.BlockerID != nil {
		tags = append(tags, cache.TagRow(*filter.BlockerID))
	}
	for _, work := range page.works {
		tags = append(tags, cache.TagRow(work.ID), cache.TagRow(work.Author.ID))
	}
	return tags
}
