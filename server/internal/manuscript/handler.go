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
	uploads *upload.Receiver[api.ImportPreview]
}

// NewHandler returns a Handler.
func NewHandler(db *gorm.DB, covers coverstore.Store) *Handler {
	return &Handler{db: db, covers: covers, uploads: upload.NewReceiver(maxFileMegabytes, parseForm)}
}

// PreviewImport implements POST /imports.
func (h *Handler) PreviewImport(ctx context.Context, request api.PreviewImportRequestObject) (api.PreviewImportResponseObject, error) {
	preview, err := h.uploads.Receive(ctx, request.Body)
	return api.PreviewImport200JSONResponse(preview), err
}

func parseForm(form upload.Form) (api.ImportPreview, error) {
	return Parse(form.FileName, form.Content, form.Fields["encoding"])
}
