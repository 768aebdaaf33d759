package claim

import (
	"context"
	"database/sql"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/model"
	"talewick/server/internal/pagination"
)

const (
	// An author sees a report on them only once it has led to a takedown, which protects whoever reported abuse.
	authorCondition   = "claims.author_id = @user AND (NOT claims.is_about_author OR claims.taken_down_at IS NOT NULL)"
	claimantCondition = "claims.claimant_id = @user"
	partyCondition    = "((" + authorCondition + ") OR " + claimantCondition + ")"
)

// ListOwnClaims lists the claims against the viewer, those that the viewer filed, or both.
func (h *Handler) ListOwnClaims(ctx context.Context, request api.ListOwnClaimsRequestObject) (api.ListOwnClaimsResponseObject, error) {
	viewer, db := access.GetViewer(ctx), h.db.WithContext(ctx)
	after, err := pagination.DecodeToken[pagination.TimeKey](request.Params.Page)
	if err != nil {
		return nil, err
	}
	query := selectClaims(db, viewer).Where(getRoleCondition(request.Params.Role), sql.Named("user", viewer.UserID)).
		Order("claims.created_at DESC, claims.id DESC").Limit(pagination.PageSize + 1)
	if after != nil {
		query = query.Where("(claims.created_at, claims.id) < (?, ?)", after.At, after.ID)
	}
	claims, err := h.loadClaims(db, viewer, query)
	if err != nil {
		return nil, err
	}
	items, nextPage := pagination.SplitPage(claims, pagination.PageSize, func(claim api.Claim) pagination.TimeKey {
		return pagination.TimeKey{At: claim.CreatedAt, ID: claim.ID}
	})
	return api.ListOwnClaims200JSONResponse{Items: items, NextPage: nextPage}, nil
}

func getRoleCondition(role *api.ClaimRole) string {
	switch {
	case role == nil:
		return partyCondition
	case *role == api.ClaimRoleAuthor:
		return authorCondition
	default:
		return claimantCondition
	}
}

// GetClaim returns a claim to one of its parties.
func (h *Handler) GetClaim(ctx context.Context, request api.GetClaimRequestObject) (api.GetClaimResponseObject, error) {
	claim, err := h.loadOwnClaim(h.db.WithContext(ctx), access.GetViewer(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetClaim200JSONResponse(claim), nil
}

// AppealClaim records the author's one appeal against a takedown.
func (h *Handler) AppealClaim(ctx context.Context, request api.AppealClaimRequestObject) (api.AppealClaimResponseObject, error) {
	viewer, db, now := access.GetViewer(ctx), h.db.WithContext(ctx), h.clock.Now()
	appealText, err := trimText("appealText", request.Body.AppealText, minStatementLength)
	if err != nil {
		return nil, err
	}
	var claim model.Claim
	if err := db.Where(partyCondition, sql.Named("user", viewer.UserID)).Take(&claim, "id = ?", request.ID).Error; err != nil {
		return nil, err
	}
	if !isSameID(claim.AuthorID, viewer.UserID) {
		return nil, apperror.New(apperror.CodeForbidden, "only the author can appeal")
	}
	if claim.GetAppealDeadline(now) == nil {
		return nil, apperror.New(apperror.CodeInvalidTransition, "a takedown can be appealed once, within 30 days; the claim's state is %s", claim.State)
	}

	claim.AppealText = &appealText
	if err := db.Transaction(func(tx *gorm.DB) error { return changeState(tx, &claim, api.ClaimStateAppealed, nil, now) }); err != nil {
		return nil, err
	}
	h.publishChange(db, claim)
	result, err := h.loadOwnClaim(db, viewer, claim.ID)
	if err != nil {
		return nil, err
	}
	return api.AppealClaim200JSONResponse(result), nil
}

func (h *Handler) loadOwnClaim(db *gorm.DB, viewer access.Viewer, claimID uuid.UUID) (api.Claim, error) {
	query := selectClaims(db, viewer).Where("claims.id = ?", claimID).Where(partyCondition, sql.Named("user", viewer.UserID))
	return h.loadClaim(db, viewer, query)
}
