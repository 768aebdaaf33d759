package seed

import (
	"cmp"
	_ "embed"
	"fmt"

	"go.yaml.in/yaml/v3"

	"talewick/server/api"
	"talewick/server/internal/model"
)

const (
	defaultAge     = 30
	accountAgeDays = 200
	// audienceSize is the number of generated readers whose reads, saves and ratings the works get.
	audienceSize = 150
)

//go:embed users.yaml
var usersFile []byte

type sampleUser struct {
	Handle           string         `yaml:"handle"`
	DisplayName      string         `yaml:"displayName"`
	Bio              string         `yaml:"bio"`
	Email            *string        `yaml:"email"`
	Description      string         `yaml:"description"`
	Age              int            `yaml:"age"`
	ReadingLanguages []api.Language `yaml:"readingLanguages"`
	IsPro            bool           `yaml:"isPro"`
	IsModerator      bool           `yaml:"isModerator"`
}

// Login is a sample account that a developer can sign in to.
type Login struct{ Email, Description string }

// ListLogins returns the test logins.
func ListLogins() []Login {
	var logins []Login
	for _, user := range mustLoadSampleUsers() {
		if user.Email != nil {
			logins = append(logins, Login{Email: *user.Email, Description: user.Description})
		}
	}
	return logins
}

func mustLoadSampleUsers() []sampleUser {
	var users []sampleUser
	if err := yaml.Unmarshal(usersFile, &users); err != nil {
		panic(fmt.Errorf("parse embedded users.yaml: %w", err))
	}
	return users
}

func formatAudienceHandle(index int) string {
	return fmt.Sprintf("reader_%03d", index+1)
}

func (s seeder) insertUsers() error {
	samples := mustLoadSampleUsers()
	for index := range audienceSize {
		samples = append(samples, sampleUser{Handle: formatAudienceHandle(index), DisplayName: fmt.Sprintf("Reader %d", index+1)})
	}
	accounts, users := make([]model.Account, len(samples)), make([]model.User, len(samples))
	for index, sample := range samples {
		users[index] = s.buildUser(sample)
		accounts[index] = model.Account{ID: users[index].AuthID, Email: sample.Email, CreatedAt: users[index].CreatedAt}
	}
	return s.insertRows(accounts, users)
}

func (s seeder) buildUser(sample sampleUser) model.User {
	user := model.User{
		ID:               getUserID(sample.Handle),
		AuthID:           deriveID("account", sample.Handle),
		BirthDate:        s.now.AddDate(-cmp.Or(sample.Age, defaultAge), 0, -1),
		Handle:           sample.Handle,
		DisplayName:      sample.DisplayName,
		Bio:              sample.Bio,
		ReadingLanguages: sample.ReadingLanguages,
		Role:             api.RoleUser,
		TermsAcceptedAt:  s.subtractDays(accountAgeDays),
		CreatedAt:        s.subtractDays(accountAgeDays),
	}
	if len(user.ReadingLanguages) == 0 {
		user.ReadingLanguages = model.TextArray[api.Language]{"en"}
	}
	if sample.IsPro {
		user.ProUntil = new(s.now.AddDate(1, 0, 0))
	}
	if sample.IsModerator {
		user.Role = api.RoleModerator
	}
	return user
}
