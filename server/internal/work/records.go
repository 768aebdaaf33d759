package work

import (
	"context"

	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/pagination"
)

// ListPublicationRecords implements GET /works/{id}/publication-records.
func (h *Handler) ListPublicationRecords(ctx context.Context, request api.ListPublicationRecordsRequestObject) (api.ListPublicationRecordsResponseObject, error) {
	db, viewer := h.db.WithContext(ctx), access.GetViewer(ctx)
	authoredOrUnderReview := func(query *gorm.DB) *gorm.DB {
		if !viewer.IsModerator {
			return access.Authored(viewer)(query)
		}
		return query.Where(access.Authored(viewer)(db).Or(access.UnderReview(viewer)(db)))
	}
	if err := h.requireWork(ctx, request.ID, authoredOrUnderReview); err != nil {
		return nil, err
	}
	query, err := pagination.SelectNewestFirst(
		db.Table("publication_records").Where("work_id = ?", request.ID), "at", "id", request.Params.Page, pagination.PageSize)
	if err != nil {
		return nil, err
	}
	records := []api.PublicationRecord{}
	if err := query.Scan(&records).Error; err != nil {
		return nil, err
	}
	records, nextPage := pagination.SplitPage(records, pagination.PageSize, func(record api.PublicationRecord) pagination.TimeKey {
		return pagination.TimeKey{At: record.At, ID: record.ID}
	})
	return api.ListPublicationRecords200JSONResponse{Items: records, NextPage: nextPage}, nil
}
