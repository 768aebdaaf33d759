package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/auth"
	"talewick/server/internal/session"
	"talewick/server/internal/testutil"
)

func signInAgain(server *testutil.Server, user *testutil.User) *testutil.Client {
	return server.NewClient(signInByEmail(server, user.Email).Token)
}

func requireSignedOut(client *testutil.Client) {
	client.Get("/me").RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestSignOutRevokesOnlyCurrentSession(t *testing.T) {
	server := testutil.NewServer(t)
	user := server.CreateUser()
	tablet := signInAgain(server, user)

	user.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	requireSignedOut(user.Client)
	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestSessionExpiresWithoutRenewal(t *testing.T) {
	server := testutil.NewServer(t)
	client := signInAgain(server, server.CreateUser())

	server.Clock.Advance(session.Lifetime)

	requireSignedOut(client)
}

func TestCachedTokenExpires(t *testing.T) {
	server := testutil.NewServer(t)
	client := signInAgain(server, server.CreateUser())
	client.Get("/me").RequireStatus(http.StatusOK)

	server.Clock.Advance(session.Lifetime)

	requireSignedOut(client)
}

func TestRenewedSessionOutlivesItsFirstToken(t *testing.T) {
	server := testutil.NewServer(t)
	client := signInAgain(server, server.CreateUser())
	server.Clock.Advance(session.Lifetime - time.Hour)

	renewed := testutil.Decode[api.SessionToken](client.Post("/auth/session/renew", nil))
	server.Clock.Advance(2 * time.Hour)
	server.RunSweep(auth.PurgeSweep)

	server.NewClient(renewed.Token).Get("/me").RequireStatus(http.StatusOK)
}

func TestSignOutRevokesTokenFromBeforeRenewal(t *testing.T) {
	server := testutil.NewServer(t)
	client := signInAgain(server, server.CreateUser())
	renewed := testutil.Decode[api.SessionToken](client.Post("/auth/session/renew", nil))

	server.NewClient(renewed.Token).Delete("/auth/session").RequireStatus(http.StatusNoContent)

	requireSignedOut(client)
}

func TestTokenWithAnotherSignatureIsRefused(t *testing.T) {
	server := testutil.NewServer(t)
	token, _, err := jwt.NewParser().ParseUnverified(server.CreateUser().Token, jwt.MapClaims{})
	require.NoError(t, err)

	resigned, err := token.SignedString([]byte("another-secret"))

	require.NoError(t, err)
	requireSignedOut(server.NewClient(resigned))
}

func TestPurgeDeletesExpiredSessions(t *testing.T) {
	server := testutil.NewServer(t)
	signInByEmail(server, email)
	server.Clock.Advance(session.Lifetime)
	signInByEmail(server, email)

	server.RunSweep(auth.PurgeSweep)

	assert.Equal(t, 1, server.CountRows("sessions"))
}
