package model

import (
	"time"

	"github.com/google/uuid"

	"talewick/server/api"
)

// Account is a way to sign in. It has a User once onboarding is complete.
type Account struct {
	ID        uuid.UUID
	Email     *string
	CreatedAt time.Time
}

// User is the profile of an onboarded account.
type User struct {
	ID               uuid.UUID
	AuthID           uuid.UUID
	BirthDate        time.Time
	Handle           string
	DisplayName      string
	Bio              string
	ReadingLanguages TextArray[api.Language]
	HiddenWarnings   TextArray[api.Warning]
	HideMature       bool
	Role             api.Role
	ProUntil         *time.Time
	TermsAcceptedAt  time.Time
	CreatedAt        time.Time
}

// Session is the row that a session token names. Deleting it revokes the token.
type Session struct {
	ID        uuid.UUID
	AccountID uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}

// Identity links a Google or Apple subject to an account. Only Apple's has a refresh token.
type Identity struct {
	Provider              string `gorm:"primaryKey"`
	Subject               string `gorm:"primaryKey"`
	AccountID             uuid.UUID
	EncryptedRefreshToken []byte
}

// AuthorBlock hides an author from one user's Discover and Search.
type AuthorBlock struct {
	UserID   uuid.UUID `gorm:"primaryKey"`
	AuthorID uuid.UUID `gorm:"primaryKey"`
}
