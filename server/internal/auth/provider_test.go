package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/dev/fakeidentity"
	"talewick/server/internal/httpserver"
	"talewick/server/internal/identity"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

var providers = []identity.Provider{identity.Google, identity.Apple}

func postToken(server *testutil.Server, provider identity.Provider, token string) *testutil.Response {
	return server.Anonymous.Post("/auth/"+string(provider), server.BuildSignInBody(token))
}

func signInWith(server *testutil.Server, provider identity.Provider, address string, overrides testutil.JSON) api.SignInResult {
	return testutil.Decode[api.SignInResult](postToken(server, provider, server.SignIdentityToken(provider, address, overrides)))
}

func TestProviderSignInRefusesInvalidClaims(t *testing.T) {
	server := testutil.NewServer(t)
	cases := map[string]testutil.JSON{
		"wrong audience": {"aud": "another-app"},
		"wrong issuer":   {"iss": "https://issuer.example"},
		"expired":        {"exp": testutil.StartTime.Add(-time.Second).Unix()},
		"no subject":     {"sub": ""},
	}
	for _, provider := range providers {
		for name, overrides := range cases {
			response := postToken(server, provider, server.SignIdentityToken(provider, email, overrides))

			assert.Equal(t, api.ErrorCodeInvalidCredentials, testutil.DecodeProblem(response).Code, "%s, %s", provider, name)
		}
	}
}

func TestProviderSignInRefusesWrongSignature(t *testing.T) {
	server := testutil.NewServer(t)
	for _, provider := range providers {
		segments := strings.Split(server.SignIdentityToken(provider, email, nil), ".")
		segments[2] = strings.Split(server.SignIdentityToken(provider, "other@example.com", nil), ".")[2]

		requireInvalidCredentials(postToken(server, provider, strings.Join(segments, ".")))
	}
}

func TestProviderSignInRefusesMalformedToken(t *testing.T) {
	server := testutil.NewServer(t)
	for _, provider := range providers {
		requireInvalidCredentials(postToken(server, provider, "not a token"))
	}
}

func TestProviderSignInIsUnavailableWithoutKeySet(t *testing.T) {
	server := testutil.NewServer(t)
	server.Issuer.SetUnavailable(true)
	for _, provider := range providers {
		response := postToken(server, provider, server.SignIdentityToken(provider, email, nil))

		response.RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	}
}

func TestUnconfiguredProviderRefusesEveryToken(t *testing.T) {
	server := testutil.NewServer(t, func(deps *httpserver.Dependencies) {
		var err error
		deps.Google = identity.NewGoogleClient(identity.GoogleConfig{}, identity.Endpoints{}, deps.Clock)
		deps.Apple, err = identity.NewAppleClient(identity.AppleConfig{}, identity.Endpoints{}, deps.Clock)
		require.NoError(t, err)
	})
	for _, provider := range providers {
		requireInvalidCredentials(postToken(server, provider, server.SignIdentityToken(provider, email, nil)))
	}
}

func TestGoogleSignInAcceptsEachConfiguredAudience(t *testing.T) {
	server := testutil.NewServer(t)

	result := signInWith(server, identity.Google, email, testutil.JSON{"aud": fakeidentity.GoogleAndroidClientID})

	assert.NotEmpty(t, result.Token)
}

func TestAppleSignInRefusesWrongNonce(t *testing.T) {
	server := testutil.NewServer(t)
	for _, nonce := range []string{"", testutil.RawNonce} {
		token := server.SignIdentityToken(identity.Apple, email, testutil.JSON{"nonce": nonce})

		requireInvalidCredentials(postToken(server, identity.Apple, token))
	}
}

func TestAppleSignInCannotBeReplayed(t *testing.T) {
	server := testutil.NewServer(t)
	body := server.BuildSignInBody(server.SignIdentityToken(identity.Apple, email, nil))
	server.Anonymous.Post("/auth/apple", body).RequireStatus(http.StatusOK)

	requireInvalidCredentials(server.Anonymous.Post("/auth/apple", body))
}

func TestAppleRefreshTokenIsStoredEncrypted(t *testing.T) {
	server := testutil.NewServer(t)

	signInWith(server, identity.Apple, email, nil)

	stored := testutil.Reload(server, model.Identity{}).EncryptedRefreshToken
	require.NotEmpty(t, stored)
	assert.NotContains(t, string(stored), server.Issuer.ListRefreshTokens()[0])
}

func TestIdentityLinksByEmailOnlyWhenProviderVouches(t *testing.T) {
	cases := []struct {
		name     string
		provider identity.Provider
		address  string
		claims   testutil.JSON
		isLinked bool
	}{
		{"Gmail", identity.Google, "reader@gmail.com", testutil.JSON{"hd": ""}, true},
		{"Google Workspace", identity.Google, email, nil, true},
		{"Google without hosted domain", identity.Google, email, testutil.JSON{"hd": ""}, false},
		{"Google unverified", identity.Google, email, testutil.JSON{"email_verified": false}, false},
		{"Apple boolean", identity.Apple, email, nil, true},
		{"Apple string", identity.Apple, email, testutil.JSON{"email_verified": "true"}, true},
		{"Apple unverified", identity.Apple, email, testutil.JSON{"email_verified": "false"}, false},
		{"Apple without email", identity.Apple, email, testutil.JSON{"email": ""}, false},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			server := testutil.NewServer(t)
			require.NoError(t, server.DB.Model(&model.Account{ID: server.CreateUser().AuthID}).Update("email", testCase.address).Error)

			result := signInWith(server, testCase.provider, testCase.address, testCase.claims)

			assert.Equal(t, testCase.isLinked, result.User != nil)
		})
	}
}

func TestUnvouchedAddressIsNoWayIntoProviderAccount(t *testing.T) {
	server := testutil.NewServer(t)
	signInWith(server, identity.Google, email, testutil.JSON{"hd": ""})

	signInByEmail(server, email)

	assert.Equal(t, 2, server.CountRows("accounts"))
}

func TestIdentityKeepsItsAccountWhenEmailChanges(t *testing.T) {
	server := testutil.NewServer(t)
	user := server.CreateUser()
	signInWith(server, identity.Google, user.Email, testutil.JSON{"sub": "42"})

	result := signInWith(server, identity.Google, server.CreateUser().Email, testutil.JSON{"sub": "42"})

	assert.Equal(t, user.ID, result.User.ID)
}
