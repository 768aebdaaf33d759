package testutil

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/session"
)

// User is an onboarded user with a signed-in client.
type User struct {
	model.User
	*Client
	Email string
}

// WithAge makes the user turn age on the day of StartTime.
func WithAge(age int) func(*model.User) {
	return func(user *model.User) { user.BirthDate = StartTime.Truncate(24*time.Hour).AddDate(-age, 0, 0) }
}

// AsModerator gives the user the moderator role.
func AsModerator(user *model.User) {
	user.Role = api.RoleModerator
}

// CreateUser inserts an adult who reads English. The session never expires, so a test can move the clock freely.
func (s *Server) CreateUser(options ...func(*model.User)) *User {
	s.t.Helper()
	id := uuid.New()
	suffix := strings.ReplaceAll(id.String(), "-", "")[:12]
	user := model.User{
		ID:               id,
		AuthID:           uuid.New(),
		Handle:           "user_" + suffix,
		DisplayName:      "User " + suffix,
		ReadingLanguages: model.TextArray[api.Language]{api.LanguageEn},
		Role:             api.RoleUser,
		TermsAcceptedAt:  s.Clock.Now(),
	}
	WithAge(30)(&user)
	for _, option := range options {
		option(&user)
	}
	email := suffix + "@example.com"
	require.NoError(s.t, s.DB.Create(&model.Account{ID: user.AuthID, Email: &email}).Error)
	require.NoError(s.t, s.DB.Create(&user).Error)
	return &User{User: user, Client: s.createClient(user.AuthID), Email: email}
}

// CreateAccount inserts an account that has not completed onboarding, and returns its signed-in client.
func (s *Server) CreateAccount() *Client {
	s.t.Helper()
	account := model.Account{ID: uuid.New(), Email: new(uuid.NewString() + "@example.com")}
	require.NoError(s.t, s.DB.Create(&account).Error)
	return s.createClient(account.ID)
}

func (s *Server) createClient(accountID uuid.UUID) *Client {
	s.t.Helper()
	futureClock := &FakeClock{now: StartTime.AddDate(100, 0, 0)}
	token, err := session.NewManager(s.DB, s.Instance.Cache, futureClock, s.Dependencies.Config.SessionSecret).Create(s.DB, accountID)
	require.NoError(s.t, err)
	return s.NewClient(token)
}
