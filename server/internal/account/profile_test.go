package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/account"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

func TestUpdateChangesOnlyGivenFields(t *testing.T) {
	user := testutil.NewServer(t).CreateUser(func(user *model.User) { user.Bio = "Writes at night." })

	updated := testutil.Decode[api.User](user.Patch("/me", testutil.JSON{"bio": "", "readingLanguages": []string{"ar"}}))

	assert.Empty(t, updated.Bio)
	assert.Equal(t, []api.Language{api.LanguageAr}, updated.ReadingLanguages)
	assert.Equal(t, user.DisplayName, updated.DisplayName)
}

func TestUpdateStoresDisplayNameAsOneLine(t *testing.T) {
	user := testutil.NewServer(t).CreateUser()

	updated := testutil.Decode[api.User](user.Patch("/me", testutil.JSON{"displayName": " Night\r\nOwl "}))

	assert.Equal(t, "Night Owl", updated.DisplayName)
}

func TestUpdateRefusesTakenHandle(t *testing.T) {
	server := testutil.NewServer(t)

	response := server.CreateUser().Patch("/me", testutil.JSON{"handle": server.CreateUser().Handle})

	response.RequireProblem(http.StatusConflict, api.ErrorCodeHandleTaken)
}

func TestRenamedAuthorIsFoundByNewName(t *testing.T) {
	server := testutil.NewServer(t)
	author := server.CreateUser()
	server.CreatePublishedWork(author)

	author.Patch("/me", testutil.JSON{"displayName": "Marigold"}).RequireStatus(http.StatusOK)

	assert.Len(t, testutil.Decode[api.SearchResultList](server.CreateUser().Get("/search?q=marigold&type=authors")).Items, 1)
}

func TestHandleIsAvailableWhenFreeOrOwn(t *testing.T) {
	server := testutil.NewServer(t)
	user := server.CreateUser()
	expectedByHandle := map[string]bool{"unused": true, user.Handle: true, server.CreateUser().Handle: false, "NO": false}

	for handle, expected := range expectedByHandle {
		assert.Equal(t, expected, testutil.Decode[api.HandleAvailability](user.Get("/handles/"+handle)).Available, handle)
	}
}

func TestAboutNamesOperatorWithoutSignIn(t *testing.T) {
	server := testutil.NewServer(t)

	about := testutil.Decode[api.About](server.Anonymous.Get("/about"))

	assert.Equal(t, server.Dependencies.Config.Operator.Name, about.OperatorName)
}

func TestGrantModeratorTakesEffectInCurrentSession(t *testing.T) {
	server := testutil.NewServer(t)
	user := server.CreateUser()

	require.NoError(t, account.GrantModerator(server.DB, user.Email, server.Clock.Now()))

	user.Get("/moderation/claims").RequireStatus(http.StatusOK)
}

func TestGrantModeratorRefusesMinor(t *testing.T) {
	server := testutil.NewServer(t)

	err := account.GrantModerator(server.DB, server.CreateUser(testutil.WithAge(17)).Email, server.Clock.Now())

	assert.ErrorContains(t, err, "under 18")
}

func TestGrantModeratorRefusesUnknownEmail(t *testing.T) {
	err := account.GrantModerator(testutil.NewDatabase(t), "nobody@example.com", testutil.StartTime)

	assert.ErrorContains(t, err, "no user")
}
