package claim

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/model"
)

// claimRow is a claim with the public fields of its work and author.
type claimRow struct {
	model.Claim
	WorkTitle            string
	WorkCoverKey         *string
	WorkContentRating    api.ContentRating
	WorkFirstPublishedAt *time.Time
	WorkAvailability     api.Availability
	AuthorHandle         string
	AuthorName           string
}

// selectClaims starts a query for claimRow values. The caller restricts it to what the viewer may see.
func selectClaims(db *gorm.DB, viewer access.Viewer) *gorm.DB {
	return db.Table("claims").
		Select(`claims.*, works.title AS work_title, works.cover_key AS work_cover_key, works.content_rating AS work_content_rating,
			works.first_published_at AS work_first_published_at, users.handle AS author_handle, users.display_name AS author_name, ` +
			access.BuildAvailabilityColumn(viewer) + " AS work_availability").
		Joins("LEFT JOIN works ON works.id = claims.work_id").
		Joins("LEFT JOIN users ON users.id = claims.author_id")
}

func (h *Handler) loadClaim(db *gorm.DB, viewer access.Viewer, query *gorm.DB) (api.Claim, error) {
	claims, err := h.loadClaims(db, viewer, query)
	if err != nil {
		return api.Claim{}, err
	}
	if len(claims) == 0 {
		return api.Claim{}, apperror.NotFound("claim")
	}
	return claims[0], nil
}

// loadClaims runs a query from selectClaims, and one more for all the timelines.
func (h *Handler) loadClaims(db *gorm.DB, viewer access.Viewer, query *gorm.DB) ([]api.Claim, error) {
	var rows []claimRow
	if err := query.Find(&rows).Error; err != nil || len(rows) == 0 {
		return []api.Claim{}, err
	}
	claimIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		claimIDs[index] = row.ID
	}
	var claimEvents []model.ClaimEvent
	if err := db.Where("claim_id IN ?", claimIDs).Order("id").Find(&claimEvents).Error; err != nil {
		return nil, err
	}
	timelines := map[uuid.UUID][]api.ClaimEvent{}
	for _, event := range claimEvents {
		timelines[event.ClaimID] = append(timelines[event.ClaimID], api.ClaimEvent{State: event.State, At: event.At, Reason: event.Reason})
	}

	claims := make([]api.Claim, len(rows))
	for index, row := range rows {
		claims[index] = row.toClaim(viewer, timelines[row.ID], h.clock.Now())
	}
	return claims, nil
}

func (r claimRow) toClaim(viewer access.Viewer, timeline []api.ClaimEvent, now time.Time) api.Claim {
	claim := api.Claim{
		ID:             r.ID,
		Kind:           r.Kind,
		State:          r.State,
		WorkID:         r.WorkID,
		Work:           r.toWork(viewer),
		Description:    r.Description,
		OriginalSource: r.OriginalSource,
		AppealText:     r.AppealText,
		Timeline:       timeline,
		CreatedAt:      r.CreatedAt,
		UpdatedAt:      r.UpdatedAt,
	}
	if r.AuthorID != nil {
		claim.Author = &api.Author{ID: *r.AuthorID, Handle: r.AuthorHandle, DisplayName: r.AuthorName}
	}
	if isSameID(r.AuthorID, viewer.UserID) {
		claim.ViewerRole = new(api.ClaimRoleAuthor)
		claim.AppealDeadline = r.GetAppealDeadline(now)
	} else if isSameID(r.ClaimantID, viewer.UserID) {
		claim.ViewerRole = new(api.ClaimRoleClaimant)
	}
	return claim
}

// toWork keeps the title of a hidden work, so that a claimant can tell their claims apart, but not its cover.
// A work can be rated Mature after a minor has reported it.
func (r claimRow) toWork(viewer access.Viewer) *api.ClaimWork {
	if r.WorkID == nil || (r.WorkContentRating == api.ContentRatingMature && !viewer.IsAdult) {
		return nil
	}
	work := api.ClaimWork{ID: *r.WorkID, Title: r.WorkTitle, FirstPublishedAt: r.WorkFirstPublishedAt}
	if r.WorkAvailability == api.AvailabilityAvailable || viewer.IsModerator || isSameID(r.AuthorID, viewer.UserID) {
		work.CoverKey = r.WorkCoverKey
	}
	return &work
}
