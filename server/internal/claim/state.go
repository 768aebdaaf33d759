package claim

import (
	"slices"
	"time"

	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/apperror"
	"talewick/server/internal/model"
)

var nextStates = map[api.ClaimState][]api.ClaimState{
	api.ClaimStateOpen:      {api.ClaimStateDismissed, api.ClaimStateTakenDown},
	api.ClaimStateTakenDown: {api.ClaimStateAppealed, api.ClaimStateReinstated},
	api.ClaimStateAppealed:  {api.ClaimStateReinstated, api.ClaimStateUpheld},
}

var stateByAction = map[api.DecisionAction]api.ClaimState{
	api.DecisionActionDismiss:   api.ClaimStateDismissed,
	api.DecisionActionTakeDown:  api.ClaimStateTakenDown,
	api.DecisionActionReinstate: api.ClaimStateReinstated,
	api.DecisionActionUphold:    api.ClaimStateUpheld,
}

func checkTransition(from, to api.ClaimState) error {
	if !slices.Contains(nextStates[from], to) {
		return apperror.New(apperror.CodeInvalidTransition, "a claim cannot change from %s to %s", from, to)
	}
	return nil
}

// changeState stores claim in the given state and extends its timeline. The update is conditional on the
// state that the caller read, so the second of two concurrent changes is refused.
func changeState(tx *gorm.DB, claim *model.Claim, state api.ClaimState, reason *string, now time.Time) error {
	previousState := claim.State
	claim.State = state
	result := tx.Select("state", "work_id", "appeal_text", "decided_by", "taken_down_at", "updated_at").
		Where("state = ?", previousState).Updates(claim)
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected == 0 {
		return apperror.New(apperror.CodeInvalidTransition, "the claim's state is no longer %s", previousState)
	}
	return tx.Create(&model.ClaimEvent{ClaimID: claim.ID, State: state, Reason: reason, At: now}).Error
}
