// Package analytics reports to Pro authors how their works are read. It returns totals only, never a reader.
package analytics

import (
	"context"

	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/clock"
)

// Handler implements the operations tagged "analytics".
type Handler struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewHandler returns a Handler on db.
func NewHandler(db *gorm.DB, clock clock.Clock) *Handler {
	return &Handler{db: db, clock: clock}
}

// GetWorkAnalytics reports on one of the viewer's works.
func (h *Handler) GetWorkAnalytics(
	ctx context.Context, request api.GetWorkAnalyticsRequestObject,
) (api.GetWorkAnalyticsResponseObject, error) {
	works, err := h.selectOwnWorks(ctx)
	if err != nil {
		return nil, err
	}
	report, workCount, err := buildReport(works.Where("works.id = ?", request.ID), h.clock.Now(), int(request.Params.WindowDays))
	if err != nil {
		return nil, err
	}
	if workCount == 0 {
		return nil, apperror.NotFound("work")
	}
	report.Chapters, err = listChapterReads(h.db.WithContext(ctx), request.ID)
	return api.GetWorkAnalytics200JSONResponse(report), err
}

// GetAuthorAnalytics reports on all the viewer's works together.
func (h *Handler) GetAuthorAnalytics(
	ctx context.Context, request api.GetAuthorAnalyticsRequestObject,
) (api.GetAuthorAnalyticsResponseObject, error) {
	works, err := h.selectOwnWorks(ctx)
	if err != nil {
		return nil, err
	}
	report, _, err := buildReport(works, h.clock.Now(), int(request.Params.WindowDays))
	return api.GetAuthorAnalytics200JSONResponse(report), err
}

// selectOwnWorks starts a query over the viewer's works outside the trash, if the viewer has Pro.
func (h *Handler) selectOwnWorks(ctx context.Context) (*gorm.DB, error) {
	viewer := access.GetViewer(ctx)
	if !viewer.IsPro {
		return nil, apperror.New(apperror.CodeSubscriptionRequired, "analytics requires a proUntil in the future")
	}
	return h.db.WithContext(ctx).Table("works").Scopes(access.Authored(viewer)).Where("works.deleted_at IS NULL"), nil
}
