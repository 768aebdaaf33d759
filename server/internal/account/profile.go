package account

import (
	"context"
	"regexp"
	"strings"
	"unicode"

	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/database"
	"talewick/server/internal/model"
	"talewick/server/internal/profile"
	"talewick/server/internal/searchindex"
)

var handlePattern = regexp.MustCompile(`^[a-z0-9_]{3,30}$`)

// GetMe returns the viewer's private record.
func (h *Handler) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	user, err := h.loadUser(ctx, access.GetViewer(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetMe200JSONResponse(user), nil
}

// UpdateMe changes the given fields and leaves the others.
func (h *Handler) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	viewer := access.GetViewer(ctx)
	changes, err := collectChanges(*request.Body)
	if err != nil {
		return nil, err
	}
	err = h.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Model(&model.User{ID: viewer.UserID}).Updates(changes).Error; err != nil {
			return err
		}
		if request.Body.Handle == nil && request.Body.DisplayName == nil {
			return nil
		}
		return searchindex.IndexAuthor(tx, viewer.UserID)
	})
	if err != nil {
		return nil, describeHandleConflict(err)
	}
	user, err := h.loadUser(ctx, viewer)
	if err != nil {
		return nil, err
	}
	return api.UpdateMe200JSONResponse(user), nil
}

// GetHandleAvailability reports whether the handle is well formed and either free or the viewer's own.
func (h *Handler) GetHandleAvailability(ctx context.Context, request api.GetHandleAvailabilityRequestObject) (api.GetHandleAvailabilityResponseObject, error) {
	var ownerCount int64
	err := h.db.WithContext(ctx).Model(&model.User{}).
		Where("handle = ? AND id <> ?", request.Handle, access.GetViewer(ctx).UserID).Count(&ownerCount).Error
	if err != nil {
		return nil, err
	}
	return api.GetHandleAvailability200JSONResponse{Available: ownerCount == 0 && handlePattern.MatchString(request.Handle)}, nil
}

func (h *Handler) loadUser(ctx context.Context, viewer access.Viewer) (api.User, error) {
	user, err := profile.FindUser(h.db.WithContext(ctx), viewer.AccountID)
	if err != nil {
		return api.User{}, err
	}
	if user == nil {
		return api.User{}, apperror.New(apperror.CodeOnboardingRequired, "the account has no profile")
	}
	return *user, nil
}

func collectChanges(patch api.UserPatch) (map[string]any, error) {
	changes := map[string]any{}
	if patch.Handle != nil {
		changes["handle"] = *patch.Handle
	}
	if patch.DisplayName != nil {
		displayName, err := parseDisplayName(*patch.DisplayName)
		if err != nil {
			return nil, err
		}
		changes["display_name"] = displayName
	}
	if patch.Bio != nil {
		changes["bio"] = strings.TrimSpace(*patch.Bio)
	}
	if patch.ReadingLanguages != nil {
		changes["reading_languages"] = model.TextArray[api.Language](*patch.ReadingLanguages)
	}
	return changes, nil
}

// parseDisplayName returns input as one trimmed line, which must have a visible character.
func parseDisplayName(input string) (string, error) {
	isBreak := func(r rune) bool { return unicode.IsControl(r) || unicode.In(r, unicode.Zl, unicode.Zp) }
	isVisible := func(r rune) bool { return unicode.In(r, unicode.L, unicode.N, unicode.P, unicode.S, unicode.Cn) }
	displayName := strings.TrimSpace(strings.Join(strings.FieldsFunc(input, isBreak), " "))
	if !strings.ContainsFunc(displayName, isVisible) {
		return "", apperror.InvalidField("displayName", "must not be blank")
	}
	return displayName, nil
}

func describeHandleConflict(err error) error {
	if database.IsUniqueViolation(err, "users_handle_key") {
		return apperror.New(apperror.CodeHandleTaken, "handle belongs to another user")
	}
	return err
}
