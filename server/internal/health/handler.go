// Package health answers the liveness and readiness probes.
package health

import (
	"context"
	"time"

	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/apperror"
)

const readinessTimeout = 2 * time.Second

// Handler implements the operations tagged operations.
type Handler struct {
	db *gorm.DB
}

// NewHandler returns the domain's handler.
func NewHandler(db *gorm.DB) *Handler {
	return &Handler{db: db}
}

// GetHealth reports that the process is serving.
func (h *Handler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

// GetReadiness checks PostgreSQL only, because every route works while Redis is down.
func (h *Handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.db.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, apperror.Unavailable(err)
	}
	return api.GetReadiness204Response{}, nil
}
