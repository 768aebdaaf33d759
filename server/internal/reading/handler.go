// Package reading serves works and chapters to readers, and keeps their Library, progress, reads and ratings.
package reading

import (
	"gorm.io/gorm"

	"talewick/server/internal/cache"
	"talewick/server/internal/clock"
)

// Handler implements the operations tagged "reading".
type Handler struct {
	db       *gorm.DB
	clock    clock.Clock
	cache    *cache.Cache
	chapters *chapterLoader
}

// NewHandler returns a Handler on db.
func NewHandler(db *gorm.DB, cache *cache.Cache, clock clock.Clock) *Handler {
	return &Handler{db: db, clock: clock, cache: cache, chapters: newChapterLoader(db)}
}
