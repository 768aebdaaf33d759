package access

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/model"
)

// DiscoveryFilter is all that Discoverable knows of a viewer, so viewers with equal filters can share a cached page.
type DiscoveryFilter struct {
	IsAdult        bool
	HideMature     bool
	Languages      []api.Language
	HiddenWarnings []api.Warning
	// BlockerID is the viewer's id if they block an author, and otherwise nil.
	BlockerID *uuid.UUID
}

// NewDiscoveryFilter returns the filter of viewer's age, reading languages and content filters.
func NewDiscoveryFilter(viewer Viewer) DiscoveryFilter {
	filter := DiscoveryFilter{
		IsAdult:        viewer.IsAdult,
		HideMature:     viewer.HideMature,
		Languages:      slices.Sorted(slices.Values(viewer.ReadingLanguages)),
		HiddenWarnings: slices.Sorted(slices.Values(viewer.HiddenWarnings)),
	}
	if viewer.HasBlockedAuthors {
		filter.BlockerID = &viewer.UserID
	}
	return filter
}

// NarrowToLanguage returns a filter without the other languages. It matches nothing if the viewer does not read language.
func (f DiscoveryFilter) NarrowToLanguage(language api.Language) DiscoveryFilter {
	f.Languages = slices.DeleteFunc(slices.Clone(f.Languages), func(other api.Language) bool { return other != language })
	return f
}

// Discoverable keeps readable works in the viewer's reading languages that pass the viewer's content filters.
func Discoverable(filter DiscoveryFilter) Scope {
	return func(db *gorm.DB) *gorm.DB {
		db = Readable(Viewer{IsAdult: filter.IsAdult})(db).
			Where("works.language = ANY(?::text[])", model.TextArray[api.Language](filter.Languages))
		if filter.BlockerID != nil {
			db = db.Where("works.author_id NOT IN (SELECT author_id FROM author_blocks WHERE user_id = ?)", *filter.BlockerID)
		}
		if filter.HideMature {
			db = db.Where(notMatureCondition)
		}
		if len(filter.HiddenWarnings) > 0 {
			db = db.Where("NOT works.warnings && ?::text[]", model.TextArray[api.Warning](filter.HiddenWarnings))
		}
		return db
	}
}
