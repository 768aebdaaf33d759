package account

import (
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/mail"
	"talewick/server/internal/model"
)

// GrantModerator gives the moderator role to the user with email. A minor is refused, because moderators read Mature works.
func GrantModerator(db *gorm.DB, email string, now time.Time) error {
	address, ok := mail.NormalizeAddress(email)
	if !ok {
		return fmt.Errorf("%q is not an email address", email)
	}
	var user model.User
	err := db.Where("auth_id = (SELECT id FROM accounts WHERE email = ?)", address).Take(&user).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return fmt.Errorf("no user with email %q has completed onboarding", address)
	}
	if err != nil {
		return err
	}
	if access.CalculateAge(user.BirthDate, now) < access.AdultAge {
		return fmt.Errorf("the user with email %q is under %d", address, access.AdultAge)
	}
	return db.Model(&user).Update("role", api.RoleModerator).Error
}
