package access

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/apperror"
)

// Scope narrows a GORM query. The query must have the works table under its own name.
type Scope = func(*gorm.DB) *gorm.DB

// The conditions hold literals instead of parameters, so that PostgreSQL can match them to partial indexes.
const (
	publishedCondition = "works.visibility = 'published' AND works.deleted_at IS NULL AND works.published_chapter_count > 0"
	notMatureCondition = "works.content_rating <> 'mature'"

	// PublishedChapterCondition selects the chapters that a reader of their work can see.
	PublishedChapterCondition = "chapters.published AND chapters.deleted_at IS NULL"
)

// BuildReadableCondition returns the SQL condition of Readable, for use inside a join or a select list.
func BuildReadableCondition(viewer Viewer) string {
	if viewer.IsAdult {
		return publishedCondition
	}
	return publishedCondition + " AND " + notMatureCondition
}

// BuildAvailabilityColumn returns an SQL expression that evaluates to the work's api.Availability for viewer.
func BuildAvailabilityColumn(viewer Viewer) string {
	return "CASE WHEN " + BuildReadableCondition(viewer) + " THEN 'available' WHEN " + publishedCondition +
		" THEN 'age_restricted' ELSE 'unavailable' END"
}

// Readable keeps works that are published, outside the trash, have a published chapter and suit the viewer's age.
func Readable(viewer Viewer) Scope {
	return func(db *gorm.DB) *gorm.DB { return db.Where(BuildReadableCondition(viewer)) }
}

// Authored keeps the viewer's own works in every state, the trash included.
func Authored(viewer Viewer) Scope {
	return func(db *gorm.DB) *gorm.DB { return db.Where("works.author_id = ?", viewer.UserID) }
}

// UnderReview keeps the works that a claim names, for a moderator, and none for anyone else.
func UnderReview(viewer Viewer) Scope {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("? AND EXISTS (SELECT 1 FROM claims WHERE claims.work_id = works.id)", viewer.IsModerator)
	}
}

// RequireReadable returns nil if viewer can read the work, and otherwise an age_restricted or not_found error.
func RequireReadable(db *gorm.DB, viewer Viewer, workID uuid.UUID) error {
	var availability api.Availability
	err := db.Table("works").Select(BuildAvailabilityColumn(viewer)).Where("works.id = ?", workID).Scan(&availability).Error
	if err != nil {
		return err
	}
	return RequireAvailable(availability)
}

// RequireAvailable turns a value of BuildAvailabilityColumn into an error. The zero value means that no row matched.
func RequireAvailable(availability api.Availability) error {
	switch availability {
	case api.AvailabilityAvailable:
		return nil
	case api.AvailabilityAgeRestricted:
		return apperror.New(apperror.CodeAgeRestricted, "the work's contentRating requires an age of at least %d", AdultAge)
	default:
		return apperror.NotFound("work")
	}
}
