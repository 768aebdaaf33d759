package manuscript

import (
	"context"

	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/coverstore"
	"talewick/server/internal/upload"
)

const maxFileMegabytes = 20

// Handler implements the operations tagged manuscript.
type Handler struct {
	db      *gorm.DB
	covers  coverstore.Store
	limiter upload.Limiter
}

// NewHandler returns a Handler.
func NewHandler(db *gorm.DB, covers coverstore.Store) *Handler {
	return &Handler{db: db, covers: covers, limiter: upload.NewLimiter(2)}
}

// PreviewImport implements POST /imports.
func (h *Handler) PreviewImport(ctx context.Context, request api.PreviewImportRequestObject) (api.PreviewImportResponseObject, error) {
	form, err := upload.Read(request.Body, maxFileMegabytes)
	if err != nil {
		return nil, err
	}
	if err := h.limiter.Acquire(ctx); err != nil {
		return nil, err
	}
	defer h.limiter.Release()
	preview, err := Parse(form.FileName, form.Content, form.Fields["encoding"])
	return api.PreviewImport200JSONResponse(preview), err
}
