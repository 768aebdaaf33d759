package work

import (
	"context"

	"github.com/google/uuid"

	"talewick/server/api"
	"talewick/server/internal/model"
)

// findTakedowns returns a standing takedown for each taken-down work, preferring one that can be appealed.
func (h *Handler) findTakedowns(ctx context.Context, rows []ownWorkRow) (map[uuid.UUID]*api.Takedown, error) {
	var workIDs []uuid.UUID
	for _, row := range rows {
		if row.Visibility == api.VisibilityTakenDown {
			workIDs = append(workIDs, row.ID)
		}
	}
	takedowns := map[uuid.UUID]*api.Takedown{}
	if len(workIDs) == 0 {
		return takedowns, nil
	}
	var claims []model.Claim
	err := h.db.WithContext(ctx).Where("work_id IN ?", workIDs).Where(model.StandingTakedownCondition).Order("taken_down_at, id").Find(&claims).Error
	for _, claim := range claims {
		if chosen := takedowns[*claim.WorkID]; chosen == nil || chosen.AppealDeadline == nil {
			takedowns[*claim.WorkID] = &api.Takedown{ClaimID: claim.ID, AppealDeadline: claim.GetAppealDeadline(h.clock.Now())}
		}
	}
	return takedowns, err
}
