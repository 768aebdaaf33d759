// Package reading serves works and chapters to readers, and keeps their Library, progress, reads and ratings.
package reading

import (
	"gorm.io/gorm"

	"talewick/server/internal/clock"
)

// Handler implements the operations tagged "reading".
type Handler struct {
	db                *gorm.DB
	clock             clock.Clock
	chaptersByIsAdult map[bool]*chapterLoader
}

// NewHandler returns a Handler on db.
func NewHandler(db *gorm.DB, clock clock.Clock) *Handler {
	loaders := map[bool]*chapterLoader{false: newChapterLoader(db, false), true: newChapterLoader(db, true)}
	return &Handler{db: db, clock: clock, chaptersByIsAdult: loaders}
}
