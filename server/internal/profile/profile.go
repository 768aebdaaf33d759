// Package profile loads a user's private record, which only its owner may receive.
package profile

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/model"
)

// FindUser returns the user of an account, or nil before onboarding.
func FindUser(db *gorm.DB, accountID uuid.UUID) (*api.User, error) {
	var row struct {
		model.User
		Email *string
	}
	result := db.Table("users").Select("users.*, accounts.email").
		Joins("JOIN accounts ON accounts.id = users.auth_id").Where("accounts.id = ?", accountID).Find(&row)
	if result.Error != nil {
		return nil, fmt.Errorf("load user: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, nil
	}
	return &api.User{
		ID:               row.ID,
		Email:            row.Email,
		BirthDate:        types.Date{Time: row.BirthDate},
		Handle:           row.Handle,
		DisplayName:      row.DisplayName,
		Bio:              row.Bio,
		ReadingLanguages: row.ReadingLanguages,
		Role:             row.Role,
		ProUntil:         row.ProUntil,
		CreatedAt:        row.CreatedAt,
	}, nil
}
