// Package cover accepts, serves and cleans up cover images.
package cover

import (
	"bytes"
	"context"
	"errors"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/clock"
	"talewick/server/internal/coverstore"
	"talewick/server/internal/jobs"
	"talewick/server/internal/model"
	"talewick/server/internal/upload"
)

// DeleteUnusedSweep names the job that deletes replaced and unattached covers.
const DeleteUnusedSweep = "delete_unused_covers"

// Handler implements the operations tagged cover.
type Handler struct {
	db      *gorm.DB
	clock   clock.Clock
	store   coverstore.Store
	uploads *upload.Receiver[imagesBySize]
}

// NewHandler returns a Handler.
func NewHandler(db *gorm.DB, clock clock.Clock, store coverstore.Store) *Handler {
	return &Handler{db: db, clock: clock, store: store, uploads: upload.NewReceiver(maxMegabytes, renderSizes)}
}

// Sweeps returns the periodic jobs of this package.
func (h *Handler) Sweeps() []jobs.Sweep {
	return []jobs.Sweep{{Name: DeleteUnusedSweep, Interval: time.Hour, Run: h.deleteUnusedCovers}}
}

// UploadCover implements POST /covers.
func (h *Handler) UploadCover(ctx context.Context, request api.UploadCoverRequestObject) (api.UploadCoverResponseObject, error) {
	images, err := h.uploads.Receive(ctx, request.Body)
	if err != nil {
		return nil, err
	}
	// The row comes first, so that the cleanup job finds the objects of an upload that fails halfway.
	cover := model.Cover{Key: uuid.NewString(), UploaderID: new(access.GetViewer(ctx).UserID)}
	if err := h.db.WithContext(ctx).Create(&cover).Error; err != nil {
		return nil, err
	}
	for size, content := range images {
		if err := h.store.Put(ctx, coverstore.BuildObjectKey(cover.Key, size), content); err != nil {
			return nil, apperror.Unavailable(err)
		}
	}
	return api.UploadCover200JSONResponse{CoverKey: cover.Key}, nil
}

// GetCover implements GET /covers/{key}. A key's image never changes, but clients revalidate so that access is checked each time.
func (h *Handler) GetCover(ctx context.Context, request api.GetCoverRequestObject) (api.GetCoverResponseObject, error) {
	if err := h.requireVisible(ctx, request.Key); err != nil {
		return nil, err
	}
	size := api.CoverSizeDetail
	if request.Params.Size != nil {
		size = *request.Params.Size
	}
	objectKey := coverstore.BuildObjectKey(request.Key, size)
	etag := strconv.Quote(objectKey)
	if api.MatchesETag(request.Params.IfNoneMatch, etag) {
		return api.GetCover304Response{Headers: api.GetCover304ResponseHeaders{ETag: etag}}, nil
	}
	content, err := h.store.Get(ctx, objectKey)
	if errors.Is(err, coverstore.ErrNotFound) {
		return nil, apperror.NotFound("cover")
	}
	if err != nil {
		return nil, apperror.Unavailable(err)
	}
	return api.GetCover200ImageJpegResponse{
		Body:          bytes.NewReader(content),
		ContentLength: int64(len(content)),
		Headers:       api.GetCover200ResponseHeaders{ETag: etag},
	}, nil
}

// requireVisible admits the uploader, the readers of the cover's work, and a moderator who reviews it.
func (h *Handler) requireVisible(ctx context.Context, key string) error {
	db, viewer := h.db.WithContext(ctx), access.GetViewer(ctx)
	var availability api.Availability
	err := db.Table("covers").Joins("LEFT JOIN works ON works.cover_key = covers.key").Where("covers.key = ?", key).
		Select("CASE WHEN covers.uploader_id = ? THEN 'available' ELSE "+access.BuildAvailabilityColumn(viewer)+" END", viewer.UserID).
		Scan(&availability).Error
	if err != nil {
		return err
	}
	if availability != api.AvailabilityAvailable && viewer.IsModerator {
		return db.Scopes(access.UnderReview(viewer)).Select("works.id").Take(&model.Work{}, "works.cover_key = ?", key).Error
	}
	return access.RequireAvailable(availability)
}
