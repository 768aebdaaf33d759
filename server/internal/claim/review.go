package claim

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/catalog"
	"talewick/server/internal/model"
	"talewick/server/internal/pagination"
)

const (
	maxEarlierTakedowns = 20
	maxAuthorWorks      = 500
)

// ListModerationQueue lists what waits for a decision, by the time at which it began to wait.
func (h *Handler) ListModerationQueue(ctx context.Context, request api.ListModerationQueueRequestObject) (api.ListModerationQueueResponseObject, error) {
	viewer, db := access.GetViewer(ctx), h.db.WithContext(ctx)
	if err := requireModerator(viewer); err != nil {
		return nil, err
	}
	after, err := pagination.DecodeToken[pagination.TimeKey](request.Params.Page)
	if err != nil {
		return nil, err
	}
	query := selectClaims(db, viewer).Scopes(awaitingDecisionBy(viewer)).Order("claims.updated_at, claims.id").Limit(pagination.PageSize + 1)
	if filter := request.Params.Queue; filter != nil {
		query = query.Where("(claims.state = 'appealed') = ?", *filter == api.ModerationQueueFilterAppeals)
	}
	if after != nil {
		query = query.Where("(claims.updated_at, claims.id) > (?, ?)", after.At, after.ID)
	}
	claims, err := h.loadClaims(db, viewer, query)
	if err != nil {
		return nil, err
	}

	var queue api.ListModerationQueue200JSONResponse
	queue.Items, queue.NextPage = pagination.SplitPage(claims, pagination.PageSize, func(claim api.Claim) pagination.TimeKey {
		return pagination.TimeKey{At: claim.UpdatedAt, ID: claim.ID}
	})
	err = db.Table("claims").Scopes(awaitingDecisionBy(viewer)).
		Select("count(*) FILTER (WHERE state = 'open'), count(*) FILTER (WHERE state = 'appealed')").
		Row().Scan(&queue.ClaimCount, &queue.AppealCount)
	return queue, err
}

// awaitingDecisionBy leaves out the claims that the moderator is a party to.
func awaitingDecisionBy(viewer access.Viewer) access.Scope {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("claims.state IN ('open', 'appealed')").
			Where("claims.author_id IS DISTINCT FROM ? AND claims.claimant_id IS DISTINCT FROM ?", viewer.UserID, viewer.UserID)
	}
}

// GetModerationCase returns a claim with the evidence for its decision.
func (h *Handler) GetModerationCase(ctx context.Context, request api.GetModerationCaseRequestObject) (api.GetModerationCaseResponseObject, error) {
	viewer, db := access.GetViewer(ctx), h.db.WithContext(ctx)
	claim, err := findClaimToReview(db, viewer, request.ID)
	if err != nil {
		return nil, err
	}
	result := api.GetModerationCase200JSONResponse{Chapters: []api.ChapterSummary{}, AuthorWorks: []api.ClaimWork{}}
	if result.Claim, err = h.loadClaim(db, viewer, selectClaims(db, viewer).Where("claims.id = ?", claim.ID)); err != nil {
		return nil, err
	}
	earlierTakedowns := selectClaims(db, viewer).
		Where("claims.author_id = ? AND claims.id <> ? AND claims.taken_down_at IS NOT NULL", claim.AuthorID, claim.ID).
		Order("claims.taken_down_at DESC, claims.id").Limit(maxEarlierTakedowns)
	if result.EarlierTakedowns, err = h.loadClaims(db, viewer, earlierTakedowns); err != nil {
		return nil, err
	}
	if claim.ClaimantID != nil {
		if err := db.Table("users").Select("id, handle, display_name").Take(&result.Claimant, "id = ?", claim.ClaimantID).Error; err != nil {
			return nil, err
		}
	}

	if claim.WorkID != nil {
		if result.Metadata, err = loadMetadata(db, viewer, *claim.WorkID); err != nil {
			return nil, err
		}
		result.Chapters, err = catalog.ListChapterSummaries(db, *claim.WorkID)
	} else if claim.IsAboutAuthor {
		err = selectAuthorWorks(db, viewer, claim).Select("id, title, cover_key, first_published_at").
			Order("first_published_at DESC, id").Limit(maxAuthorWorks).Find(&result.AuthorWorks).Error
	}
	return result, err
}

func loadMetadata(db *gorm.DB, viewer access.Viewer, workID uuid.UUID) (*api.ClaimWorkMetadata, error) {
	var work model.Work
	if err := db.Scopes(access.UnderReview(viewer)).Take(&work, "id = ?", workID).Error; err != nil {
		return nil, err
	}
	return &api.ClaimWorkMetadata{Summary: work.Summary, Language: work.Language, ContentRating: work.ContentRating, Warnings: work.Warnings}, nil
}

// GetModerationChapter returns the published copy of a chapter of the claim's work, whatever the work's visibility.
func (h *Handler) GetModerationChapter(ctx context.Context, request api.GetModerationChapterRequestObject) (api.GetModerationChapterResponseObject, error) {
	db := h.db.WithContext(ctx)
	claim, err := findClaimToReview(db, access.GetViewer(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	if claim.WorkID == nil {
		return nil, apperror.NotFound("work")
	}
	var chapter api.Chapter
	err = catalog.SelectPublishedChapters(db, *claim.WorkID).Select(catalog.ChapterColumns).Take(&chapter, "chapters.id = ?", request.ChapterID).Error
	return api.GetModerationChapter200JSONResponse(chapter), err
}

// findClaimToReview returns a claim to a moderator who is not one of its parties.
func findClaimToReview(db *gorm.DB, viewer access.Viewer, claimID uuid.UUID) (claim model.Claim, err error) {
	if err := requireModerator(viewer); err != nil {
		return claim, err
	}
	if err := db.Take(&claim, "id = ?", claimID).Error; err != nil {
		return claim, err
	}
	if isSameID(claim.AuthorID, viewer.UserID) || isSameID(claim.ClaimantID, viewer.UserID) {
		return claim, apperror.New(apperror.CodeForbidden, "a moderator cannot review a claim that they filed or that concerns them")
	}
	return claim, nil
}

func selectAuthorWorks(db *gorm.DB, viewer access.Viewer, claim model.Claim) *gorm.DB {
	return db.Table("works").Scopes(access.Readable(viewer)).Where("works.author_id = ?", claim.AuthorID)
}

func requireModerator(viewer access.Viewer) error {
	if !viewer.IsModerator {
		return apperror.New(apperror.CodeForbidden, "the moderator role is required")
	}
	return nil
}
