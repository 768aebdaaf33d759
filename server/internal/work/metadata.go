package work

import (
	"context"
	"reflect"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/database"
	"talewick/server/internal/events"
	"talewick/server/internal/model"
	"talewick/server/internal/publication"
	"talewick/server/internal/searchindex"
)

var metadataColumns = []string{"title", "summary", "category", "language", "content_rating", "warnings", "completion", "cover_key"}

// CreateWork implements POST /works.
func (h *Handler) CreateWork(ctx context.Context, request api.CreateWorkRequestObject) (api.CreateWorkResponseObject, error) {
	viewer, body := access.GetViewer(ctx), request.Body
	draft := model.Work{ID: body.ID, AuthorID: viewer.UserID, Completion: api.CompletionOngoing, Visibility: api.VisibilityDraft}
	err := h.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// A repeat changes nothing, so it cannot undo a later PATCH.
		if result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&draft); result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return saveMetadata(tx, viewer, draft, applyPatch(draft, api.WorkPatch{
			Title: body.Title, Summary: body.Summary, Category: body.Category, Language: body.Language,
			ContentRating: body.ContentRating, Warnings: body.Warnings, Completion: body.Completion, CoverKey: body.CoverKey,
		}))
	})
	if err != nil {
		return nil, err
	}
	work, err := h.findOwnWork(ctx, body.ID)
	if err != nil {
		return nil, err
	}
	h.events.PublishToUsers(events.Event{Type: events.ChapterEdited, WorkID: work.ID}, viewer.UserID)
	return api.CreateWork200JSONResponse(work), nil
}

// UpdateWork implements PATCH /works/{id}.
func (h *Handler) UpdateWork(ctx context.Context, request api.UpdateWorkRequestObject) (api.UpdateWorkResponseObject, error) {
	err := h.changeOwnWork(ctx, request.ID, func(c *change) error {
		updated := applyPatch(c.work, *request.Body)
		if reflect.DeepEqual(updated, c.work) {
			return nil
		}
		if err := saveMetadata(c.tx, access.GetViewer(ctx), c.work, updated); err != nil || !c.isLive() {
			return err
		}
		return publication.WriteWorkRecord(c.tx, c.work.ID, api.PublicationActionUpdate, true, c.now)
	})
	if err != nil {
		return nil, err
	}
	work, err := h.findOwnWork(ctx, request.ID)
	return api.UpdateWork200JSONResponse(work), err
}

func applyPatch(work model.Work, patch api.WorkPatch) model.Work {
	if patch.Title != nil {
		work.Title = strings.TrimSpace(*patch.Title)
	}
	if patch.Summary != nil {
		work.Summary = *patch.Summary
	}
	if patch.Category != nil {
		work.Category = patch.Category
	}
	if patch.Language != nil {
		work.Language = patch.Language
	}
	if patch.ContentRating != nil {
		work.ContentRating = patch.ContentRating
	}
	if patch.Warnings != nil {
		work.Warnings = *patch.Warnings
	}
	if patch.Completion != nil {
		work.Completion = *patch.Completion
	}
	if patch.CoverKey != nil {
		work.CoverKey = patch.CoverKey
		if *patch.CoverKey == "" {
			work.CoverKey = nil
		}
	}
	return work
}

func saveMetadata(tx *gorm.DB, viewer access.Viewer, previous, updated model.Work) error {
	if err := validateMetadata(viewer, updated); err != nil {
		return err
	}
	if updated.CoverKey != nil && !reflect.DeepEqual(updated.CoverKey, previous.CoverKey) {
		if err := requireOwnCover(tx, viewer, *updated.CoverKey); err != nil {
			return err
		}
	}
	err := tx.Select(metadataColumns).Updates(&updated).Error
	if database.IsUniqueViolation(err, "works_cover_key_idx") {
		return newFieldError("coverKey", "cover_not_found", "coverKey is attached to another work")
	}
	if err != nil {
		return err
	}
	return searchindex.IndexWork(tx, updated.ID)
}

func validateMetadata(viewer access.Viewer, work model.Work) error {
	if !viewer.IsAdult && work.ContentRating != nil && *work.ContentRating == api.ContentRatingMature {
		return newFieldError("contentRating", "mature_not_allowed", "contentRating cannot be mature for an author under 18")
	}
	// A reinstatement publishes a taken-down work again with no further check.
	visibility := work.Visibility
	if work.VisibilityBeforeTakedown != nil {
		visibility = *work.VisibilityBeforeTakedown
	}
	if missingFields := listMissingFields(work); visibility == api.VisibilityPublished && len(missingFields) > 0 {
		return apperror.InvalidFields(missingFields...)
	}
	return nil
}

// listMissingFields returns an error for each field that a published work needs and work lacks.
func listMissingFields(work model.Work) []apperror.FieldError {
	var fieldErrors []apperror.FieldError
	require := func(field string, isSet bool) {
		if !isSet {
			fieldErrors = append(fieldErrors, apperror.FieldError{Field: field, Code: "required", Message: field + " is required for a published work"})
		}
	}
	require("title", work.Title != "")
	require("category", work.Category != nil)
	require("language", work.Language != nil)
	require("contentRating", work.ContentRating != nil)
	return fieldErrors
}

// requireOwnCover locks the cover, so that the cleanup job cannot delete it before the commit.
func requireOwnCover(tx *gorm.DB, viewer access.Viewer, coverKey string) error {
	result := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
		Find(&model.Cover{}, "key = ? AND uploader_id = ?", coverKey, viewer.UserID)
	if result.Error == nil && result.RowsAffected == 0 {
		return newFieldError("coverKey", "cover_not_found", "coverKey does not name a cover that the author uploaded")
	}
	return result.Error
}
