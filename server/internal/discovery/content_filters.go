package discovery

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
	"talewick/server/internal/database"
	"talewick/server/internal/model"
)

// GetContentFilters returns what the viewer hides from Discover and Search.
func (h *Handler) GetContentFilters(
	ctx context.Context, _ api.GetContentFiltersRequestObject,
) (api.GetContentFiltersResponseObject, error) {
	filters, err := readContentFilters(h.db.WithContext(ctx), access.GetViewer(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return api.GetContentFilters200JSONResponse(filters), nil
}

// UpdateContentFilters changes the filters that the request names and keeps the others.
func (h *Handler) UpdateContentFilters(
	ctx context.Context, request api.UpdateContentFiltersRequestObject,
) (api.UpdateContentFiltersResponseObject, error) {
	db, userID := h.db.WithContext(ctx), access.GetViewer(ctx).UserID
	changes := map[string]any{}
	if request.Body.HiddenWarnings != nil {
		changes["hidden_warnings"] = model.TextArray[api.Warning](*request.Body.HiddenWarnings)
	}
	if request.Body.HideMature != nil {
		changes["hide_mature"] = *request.Body.HideMature
	}
	if err := db.Model(&model.User{ID: userID}).Updates(changes).Error; err != nil {
		return nil, fmt.Errorf("update content filters of user %s: %w", userID, err)
	}

	filters, err := readContentFilters(db, userID)
	if err != nil {
		return nil, err
	}
	return api.UpdateContentFilters200JSONResponse(filters), nil
}

// BlockAuthor hides an author from the viewer's Discover and Search. It is idempotent.
func (h *Handler) BlockAuthor(ctx context.Context, request api.BlockAuthorRequestObject) (api.BlockAuthorResponseObject, error) {
	block := model.AuthorBlock{UserID: access.GetViewer(ctx).UserID, AuthorID: request.ID}
	if block.AuthorID == block.UserID {
		return nil, apperror.InvalidField("id", "must not be the viewer's own id")
	}
	err := h.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&block).Error
	if database.IsForeignKeyViolation(err) {
		return nil, apperror.NotFound("author")
	}
	if err != nil {
		return nil, fmt.Errorf("block author %s: %w", request.ID, err)
	}
	return api.BlockAuthor204Response{}, nil
}

// UnblockAuthor undoes BlockAuthor. It is idempotent.
func (h *Handler) UnblockAuthor(
	ctx context.Context, request api.UnblockAuthorRequestObject,
) (api.UnblockAuthorResponseObject, error) {
	err := h.db.WithContext(ctx).Where("user_id = ? AND author_id = ?", access.GetViewer(ctx).UserID, request.ID).
		Delete(&model.AuthorBlock{}).Error
	if err != nil {
		return nil, fmt.Errorf("unblock author %s: %w", request.ID, err)
	}
	return api.UnblockAuthor204Response{}, nil
}

func readContentFilters(db *gorm.DB, userID uuid.UUID) (api.ContentFilters, error) {
	var user model.User
	if err := db.Select("hidden_warnings", "hide_mature").Take(&user, "id = ?", userID).Error; err != nil {
		return api.ContentFilters{}, fmt.Errorf("read content filters of user %s: %w", userID, err)
	}
	blockedAuthors := []api.Author{}
	err := db.Table("author_blocks").Select("users.id, users.handle, users.display_name").
		Joins("JOIN users ON users.id = author_blocks.author_id").Where("author_blocks.user_id = ?", userID).
		Order("lower(users.display_name), users.handle").Scan(&blockedAuthors).Error
	if err != nil {
		return api.ContentFilters{}, fmt.Errorf("list blocked authors of user %s: %w", userID, err)
	}
	return api.ContentFilters{HiddenWarnings: user.HiddenWarnings, HideMature: user.HideMature, BlockedAuthors: blockedAuthors}, nil
}
