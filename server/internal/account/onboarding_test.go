package account_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

func completeOnboarding(client *testutil.Client, overrides testutil.JSON) *testutil.Response {
	body := testutil.JSON{"birthDate": "1990-04-02", "handle": "night_owl", "displayName": "Night Owl", "readingLanguages": []string{"en", "ja"}}
	maps.Copy(body, overrides)
	return client.Post("/me", body)
}

func TestOnboardingCreatesProfile(t *testing.T) {
	client := testutil.NewServer(t).CreateAccount()

	completeOnboarding(client, nil).RequireStatus(http.StatusOK)

	user := testutil.Decode[api.User](client.Get("/me"))
	assert.Equal(t, "night_owl", user.Handle)
	assert.Equal(t, "1990-04-02", user.BirthDate.String())
	assert.Equal(t, []api.Language{api.LanguageEn, api.LanguageJa}, user.ReadingLanguages)
}

func TestOnboardingRecordsAcceptanceOfTerms(t *testing.T) {
	server := testutil.NewServer(t)

	user := testutil.Decode[api.User](completeOnboarding(server.CreateAccount(), nil))

	assert.Equal(t, testutil.StartTime, testutil.Reload(server, model.User{ID: user.ID}).TermsAcceptedAt)
}

func TestOnboardingIgnoresSubmittedRole(t *testing.T) {
	response := completeOnboarding(testutil.NewServer(t).CreateAccount(), testutil.JSON{"role": "moderator"})

	assert.Equal(t, api.RoleUser, testutil.Decode[api.User](response).Role)
}

func TestOnboardingAcceptsSixteenthBirthday(t *testing.T) {
	completeOnboarding(testutil.NewServer(t).CreateAccount(), testutil.JSON{"birthDate": "2010-06-15"}).RequireStatus(http.StatusOK)
}

func TestOnboardingDeletesAccountUnderSixteen(t *testing.T) {
	server := testutil.NewServer(t)

	response := completeOnboarding(server.CreateAccount(), testutil.JSON{"birthDate": "2010-06-16"})

	response.RequireProblem(http.StatusForbidden, api.ErrorCodeUnderMinimumAge)
	assert.Zero(t, server.CountRows("accounts"))
}

func TestOnboardingRefusesInvalidFieldAndKeepsAccount(t *testing.T) {
	server := testutil.NewServer(t)
	client := server.CreateAccount()
	invalidValues := map[string][]any{
		"birthDate":        {"2030-01-01", "1899-12-31", "1990-04-02T00:00:00Z", "2001-02-30", nil},
		"handle":           {"ab", strings.Repeat("a", 31), "Night", "night-owl", "owl\n"},
		"displayName":      {"", " \t", "\u200b", strings.Repeat("a", 51)},
		"readingLanguages": {[]string{}, []string{"en", "en"}},
	}

	for field, values := range invalidValues {
		for _, value := range values {
			completeOnboarding(client, testutil.JSON{field: value}).RequireInvalidField(field)
		}
	}

	assert.Equal(t, 1, server.CountRows("accounts"))
}

func TestDisplayNameLengthCountsCodePoints(t *testing.T) {
	displayName := strings.Repeat("🦉", 50)

	response := completeOnboarding(testutil.NewServer(t).CreateAccount(), testutil.JSON{"displayName": displayName})

	assert.Equal(t, displayName, testutil.Decode[api.User](response).DisplayName)
}

func TestOnboardingRefusesTakenHandle(t *testing.T) {
	server := testutil.NewServer(t)

	response := completeOnboarding(server.CreateAccount(), testutil.JSON{"handle": server.CreateUser().Handle})

	response.RequireProblem(http.StatusConflict, api.ErrorCodeHandleTaken)
}

func TestRepeatedOnboardingReturnsSameUser(t *testing.T) {
	client := testutil.NewServer(t).CreateAccount()
	first := testutil.Decode[api.User](completeOnboarding(client, nil))

	second := testutil.Decode[api.User](completeOnboarding(client, nil))

	assert.Equal(t, first, second)
}

func TestBirthDateCannotChangeAfterOnboarding(t *testing.T) {
	user := testutil.NewServer(t).CreateUser(testutil.WithAge(17))

	for _, birthDate := range []string{"1990-04-02", "2020-04-02"} {
		completeOnboarding(user.Client, testutil.JSON{"birthDate": birthDate}).RequireProblem(http.StatusConflict, api.ErrorCodeInvalidTransition)
	}
	response := user.Patch("/me", testutil.JSON{"birthDate": "1990-04-02"})

	assert.Equal(t, "2009-06-15", testutil.Decode[api.User](response).BirthDate.String())
}
