package testutil

import (
	"crypto/sha256"
	"fmt"
	"maps"
	"net/http"
	"regexp"

	"github.com/stretchr/testify/require"

	"talewick/server/internal/identity"
)

// RawNonce is the nonce of BuildSignInBody. A valid identity token carries its hash.
const RawNonce = "raw-nonce"

var emailCodePattern = regexp.MustCompile(`\d{6}`)

// ReceiveEmailCode requests a sign-in code for address and returns it.
func (s *Server) ReceiveEmailCode(address string) string {
	s.t.Helper()
	s.Anonymous.Post("/auth/email/code", JSON{"email": address}).RequireStatus(http.StatusNoContent)
	messages := s.Mail.ListMessages(address)
	return emailCodePattern.FindString(messages[len(messages)-1].Text)
}

// SignIdentityToken returns a valid identity token for BuildSignInBody, with overrides replacing its claims.
func (s *Server) SignIdentityToken(provider identity.Provider, address string, overrides JSON) string {
	s.t.Helper()
	claims := JSON{"nonce": fmt.Sprintf("%x", sha256.Sum256([]byte(RawNonce)))}
	maps.Copy(claims, overrides)
	token, err := s.Issuer.SignToken(provider, address, claims)
	require.NoError(s.t, err)
	return token
}

// BuildSignInBody returns a body for POST /auth/google or POST /auth/apple.
func (s *Server) BuildSignInBody(identityToken string) JSON {
	return JSON{"identityToken": identityToken, "nonce": RawNonce, "authorizationCode": s.Issuer.CreateAuthorizationCode()}
}
