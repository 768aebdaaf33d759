package account

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/model"
)

const minimumBirthYear = 1900

// CompleteOnboarding creates the profile, or deletes the account of a user under the minimum age.
// A repeat with the same birth date returns the existing user, so a lost response is harmless.
func (h *Handler) CompleteOnboarding(ctx context.Context, request api.CompleteOnboardingRequestObject) (api.CompleteOnboardingResponseObject, error) {
	viewer := access.GetViewer(ctx)
	if !viewer.IsOnboarded() {
		if err := h.createUser(ctx, viewer, *request.Body); err != nil {
			return nil, err
		}
	}
	user, err := h.loadUser(ctx, viewer)
	if err != nil {
		return nil, err
	}
	if !user.BirthDate.Equal(request.Body.BirthDate.Time) {
		return nil, apperror.New(apperror.CodeInvalidTransition, "birthDate cannot be changed after onboarding")
	}
	return api.CompleteOnboarding200JSONResponse(user), nil
}

func (h *Handler) createUser(ctx context.Context, viewer access.Viewer, body api.OnboardingRequest) error {
	now := h.clock.Now()
	if err := h.checkAge(ctx, viewer, body.BirthDate.Time, now); err != nil {
		return err
	}
	displayName, err := parseDisplayName(body.DisplayName)
	if err != nil {
		return err
	}
	user := model.User{
		ID:               uuid.New(),
		AuthID:           viewer.AccountID,
		BirthDate:        body.BirthDate.Time,
		Handle:           body.Handle,
		DisplayName:      displayName,
		ReadingLanguages: body.ReadingLanguages,
		Role:             api.RoleUser,
		TermsAcceptedAt:  now,
	}
	ignoreRepeat := clause.OnConflict{Columns: []clause.Column{{Name: "auth_id"}}, DoNothing: true}
	return describeHandleConflict(h.db.WithContext(ctx).Clauses(ignoreRepeat).Create(&user).Error)
}

func (h *Handler) checkAge(ctx context.Context, viewer access.Viewer, birthDate, now time.Time) error {
	// An impossible date is a typing mistake, which must not cost the account.
	if birthDate.After(now) || birthDate.Year() < minimumBirthYear {
		return apperror.InvalidField("birthDate", "must be between 1900-01-01 and today")
	}
	if access.CalculateAge(birthDate, now) >= access.MinimumAge {
		return nil
	}
	if err := h.deleteAccount(ctx, viewer); err != nil {
		return err
	}
	return apperror.New(apperror.CodeUnderMinimumAge, "the minimum age is %d; the account was deleted", access.MinimumAge)
}
