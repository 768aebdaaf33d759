package claim

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/events"
	"talewick/server/internal/model"
	"talewick/server/internal/publication"
)

// decision is one moderator's action on a claim, with its effects on the work.
type decision struct {
	claim  model.Claim
	state  api.ClaimState
	reason string
	now    time.Time

	work                  model.Work
	canceledScheduleCount int
}

// DecideClaim changes the claim's state, the work's visibility, its history and the author's notice in one transaction.
func (h *Handler) DecideClaim(ctx context.Context, request api.DecideClaimRequestObject) (api.DecideClaimResponseObject, error) {
	viewer, db := access.GetViewer(ctx), h.db.WithContext(ctx)
	d, err := h.prepareDecision(db, viewer, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	if err := db.Transaction(d.apply); err != nil {
		return nil, err
	}

	h.jobs.Trigger(NoticeSweep)
	h.publishChange(db, d.claim)
	if d.state == api.ClaimStateTakenDown {
		h.events.PublishToLibraries(events.Event{Type: events.WorkUnavailable, WorkID: d.work.ID})
	} else if d.work.Visibility == api.VisibilityPublished {
		h.events.PublishToLibraries(events.Event{Type: events.ChapterPublished, WorkID: d.work.ID})
	}
	claim, err := h.loadClaim(db, viewer, selectClaims(db, viewer).Where("claims.id = ?", request.ID))
	if err != nil {
		return nil, err
	}
	return api.DecideClaim200JSONResponse(claim), nil
}

func (h *Handler) prepareDecision(db *gorm.DB, viewer access.Viewer, claimID uuid.UUID, request api.DecisionRequest) (*decision, error) {
	claim, err := findClaimToReview(db, viewer, claimID)
	if err != nil {
		return nil, err
	}
	d := &decision{claim: claim, state: stateByAction[request.Action], now: h.clock.Now()}
	if d.reason, err = trimText("reason", request.Reason, 1); err != nil {
		return nil, err
	}
	if err := checkTransition(claim.State, d.state); err != nil {
		return nil, err
	}
	d.claim.DecidedBy = &viewer.UserID
	if d.state != api.ClaimStateTakenDown {
		return d, nil
	}

	d.claim.TakenDownAt = &d.now
	if claim.IsAboutAuthor {
		d.claim.WorkID = request.WorkID
		err := selectAuthorWorks(db, viewer, claim).Select("id").Take(&model.Work{}, "id = ?", request.WorkID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil, apperror.InvalidField("workId", "must name a published work of the reported author")
		}
		return d, err
	}
	if claim.WorkID == nil {
		return nil, apperror.New(apperror.CodeInvalidTransition, "the work no longer exists")
	}
	return d, nil
}

func (d *decision) apply(tx *gorm.DB) error {
	if d.claim.WorkID == nil || d.state == api.ClaimStateDismissed {
		return changeState(tx, &d.claim, d.state, &d.reason, d.now)
	}
	// The lock orders this decision against the author's changes and against decisions on the work's other claims.
	if err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&d.work, "id = ?", d.claim.WorkID).Error; err != nil {
		return err
	}
	if err := changeState(tx, &d.claim, d.state, &d.reason, d.now); err != nil {
		return err
	}
	var err error
	switch d.state {
	case api.ClaimStateTakenDown:
		err = d.takeDownWork(tx)
	case api.ClaimStateReinstated:
		err = d.reinstateWork(tx)
	}
	if err != nil {
		return err
	}
	return d.queueNotice(tx)
}

func (d *decision) takeDownWork(tx *gorm.DB) (err error) {
	if d.work.Visibility != api.VisibilityTakenDown {
		d.work.VisibilityBeforeTakedown = new(d.work.Visibility)
		d.work.Visibility = api.VisibilityTakenDown
	}
	if d.canceledScheduleCount, err = publication.CancelSchedules(tx, d.work.ID); err != nil {
		return err
	}
	return d.saveVisibility(tx, api.PublicationActionTakedown)
}

// reinstateWork restores the visibility from before the first takedown, once no other takedown stands.
func (d *decision) reinstateWork(tx *gorm.DB) error {
	var standingCount int64
	err := tx.Model(&model.Claim{}).Where("work_id = ?", d.work.ID).Where(model.StandingTakedownCondition).Count(&standingCount).Error
	if err != nil || standingCount > 0 {
		return err
	}
	d.work.Visibility, d.work.VisibilityBeforeTakedown = *d.work.VisibilityBeforeTakedown, nil
	return d.saveVisibility(tx, api.PublicationActionReinstate)
}

func (d *decision) saveVisibility(tx *gorm.DB, action api.PublicationAction) error {
	if err := tx.Select("visibility", "visibility_before_takedown", "updated_at").Updates(&d.work).Error; err != nil {
		return err
	}
	if err := publication.RefreshListing(tx, d.work.ID, d.now); err != nil {
		return err
	}
	return publication.WriteWorkRecord(tx, d.work.ID, action, false, d.now)
}
