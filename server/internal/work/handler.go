// Package work implements the author's operations: works, chapters, publishing, schedules, versions and the trash.
//
// A transaction locks the work's row before any of its chapters. A push to an existing chapter locks that chapter only.
package work

import (
	"errors"
	"time"

	"gorm.io/gorm"

	"talewick/server/internal/apperror"
	"talewick/server/internal/clock"
	"talewick/server/internal/events"
	"talewick/server/internal/jobs"
)

// The names of this package's sweeps.
const (
	PublishSchedulesSweep = "publish_schedules"
	PurgeTrashSweep       = "purge_trash"
	ThinVersionsSweep     = "thin_versions"
	PurgeMutationsSweep   = "purge_mutations"
)

// Handler implements the operations tagged work.
type Handler struct {
	db     *gorm.DB
	clock  clock.Clock
	events *events.Bus
}

// NewHandler returns a Handler.
func NewHandler(db *gorm.DB, clock clock.Clock, events *events.Bus) *Handler {
	return &Handler{db: db, clock: clock, events: events}
}

// Sweeps returns the periodic jobs of this package.
func (h *Handler) Sweeps() []jobs.Sweep {
	return []jobs.Sweep{
		{Name: PublishSchedulesSweep, Interval: 5 * time.Second, Run: h.publishDueSchedules},
		{Name: PurgeTrashSweep, Interval: time.Hour, Run: h.purgeTrash},
		{Name: ThinVersionsSweep, Interval: time.Hour, Run: h.thinVersions},
		{Name: PurgeMutationsSweep, Interval: time.Hour, Run: h.purgeMutations},
	}
}

func nameMissingRow(err error, resource string) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.NotFound(resource)
	}
	return err
}

// newFieldError reports one invalid field. The app maps cause to user text.
func newFieldError(field, cause, message string) error {
	return apperror.InvalidFields(apperror.FieldError{Field: field, Code: cause, Message: message})
}
