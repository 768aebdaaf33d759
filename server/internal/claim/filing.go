package claim

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/model"
)

// CreateClaim files a claim. The app chooses the id, so a repeat from its offline queue returns the
// first claim, even when the work has been taken down since.
func (h *Handler) CreateClaim(ctx context.Context, request api.CreateClaimRequestObject) (api.CreateClaimResponseObject, error) {
	viewer, db := access.GetViewer(ctx), h.db.WithContext(ctx)
	findFiledClaim := func() (api.Claim, error) {
		return h.loadClaim(db, viewer, selectClaims(db, viewer).Where("claims.id = ? AND claims.claimant_id = ?", request.Body.ID, viewer.UserID))
	}

	claim, err := findFiledClaim()
	if apperror.HasCode(err, apperror.CodeNotFound) {
		if err := h.insertClaim(db, viewer, *request.Body); err != nil {
			return nil, err
		}
		claim, err = findFiledClaim()
	}
	if apperror.HasCode(err, apperror.CodeNotFound) {
		return nil, apperror.New(apperror.CodeClaimAlreadyOpen, "the viewer already has an open claim on this work or author")
	}
	if err != nil {
		return nil, err
	}
	return api.CreateClaim200JSONResponse(claim), nil
}

// insertClaim inserts nothing when the id exists or the viewer has an open claim on the same target.
func (h *Handler) insertClaim(db *gorm.DB, viewer access.Viewer, request api.ClaimRequest) error {
	claim, err := parseClaim(request)
	if err != nil {
		return err
	}
	claim.ClaimantID = &viewer.UserID
	if err := resolveAuthor(db, viewer, &claim); err != nil {
		return err
	}

	isInserted := false
	err = db.Transaction(func(tx *gorm.DB) error {
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&claim)
		if isInserted = result.RowsAffected > 0; !isInserted {
			return result.Error
		}
		return tx.Create(&model.ClaimEvent{ClaimID: claim.ID, State: claim.State, At: claim.CreatedAt}).Error
	})
	if err == nil && isInserted {
		h.publishChange(db, claim)
	}
	return err
}

func parseClaim(request api.ClaimRequest) (claim model.Claim, err error) {
	claim = model.Claim{
		ID:            request.ID,
		Kind:          api.ClaimKindCopyright,
		IsAboutAuthor: request.WorkID == nil,
		WorkID:        request.WorkID,
		AuthorID:      request.AuthorID,
		State:         api.ClaimStateOpen,
	}
	if request.Kind != nil {
		claim.Kind = *request.Kind
	}
	if request.OriginalSource != nil {
		claim.OriginalSource = *request.OriginalSource
	}
	if (request.WorkID == nil) == (request.AuthorID == nil) {
		return claim, apperror.InvalidField("workId", "exactly one of workId and authorId is required")
	}
	if claim.Description, err = trimText("description", request.Description, minStatementLength); err != nil {
		return claim, err
	}
	if claim.Kind != api.ClaimKindCopyright {
		return claim, nil
	}

	if claim.IsAboutAuthor {
		return claim, apperror.InvalidField("workId", "is required for a copyright claim")
	}
	if request.StatementsConfirmed == nil || !*request.StatementsConfirmed {
		return claim, apperror.InvalidField("statementsConfirmed", "must be true for a copyright claim")
	}
	claim.OriginalSource, err = trimText("originalSource", claim.OriginalSource, 1)
	return claim, err
}

// resolveAuthor checks that the viewer may report the claim's target, and sets AuthorID for a work.
// The foreign key refuses an author who does not exist.
func resolveAuthor(db *gorm.DB, viewer access.Viewer, claim *model.Claim) error {
	if !claim.IsAboutAuthor {
		var work struct {
			AuthorID     uuid.UUID
			Availability api.Availability
		}
		err := db.Table("works").Select("author_id, "+access.BuildAvailabilityColumn(viewer)+" AS availability").
			Where("id = ?", claim.WorkID).Scan(&work).Error
		if err != nil {
			return err
		}
		if err := access.RequireAvailable(work.Availability); err != nil {
			return err
		}
		claim.AuthorID = &work.AuthorID
	}
	if *claim.AuthorID == viewer.UserID {
		return apperror.New(apperror.CodeForbidden, "a user cannot report themselves or their own work")
	}
	return nil
}
