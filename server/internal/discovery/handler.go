// Package discovery serves the lists of works, search, author profiles and content filters.
package discovery

import (
	"context"
	"time"

	"gorm.io/gorm"

	"talewick/server/internal/cache"
	"talewick/server/internal/jobs"
	"talewick/server/internal/searchindex"
)

// The names of this package's sweeps.
const (
	RefreshSearchRanksSweep = "refresh_search_ranks"
	MergeSearchTermsSweep   = "merge_search_terms"
)

// Handler implements the discovery operations.
type Handler struct {
	db    *gorm.DB
	cache *cache.Cache
}

// NewHandler returns a Handler that queries db.
func NewHandler(db *gorm.DB, cache *cache.Cache) *Handler {
	return &Handler{db: db, cache: cache}
}

// Sweeps returns the domain's periodic jobs.
func (h *Handler) Sweeps() []jobs.Sweep {
	return []jobs.Sweep{{
		Name:     RefreshSearchRanksSweep,
		Interval: time.Hour,
		Run:      func(ctx context.Context) error { return searchindex.RefreshRanks(ctx, h.db) },
	}, {
		Name:     MergeSearchTermsSweep,
		Interval: 2 * time.Second,
		Run:      func(ctx context.Context) error { return searchindex.MergePendingTerms(ctx, h.db) },
	}}
}
