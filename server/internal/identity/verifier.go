// Package identity verifies Google and Apple identity tokens, and manages Apple's refresh tokens.
package identity

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"

	"talewick/server/internal/apperror"
	"talewick/server/internal/clock"
)

const providerTimeout = 5 * time.Second

// Provider names an identity provider.
type Provider string

// The supported providers.
const (
	Google Provider = "google"
	Apple  Provider = "apple"
)

// Identity is the verified subject of an identity token.
type Identity struct {
	Provider Provider
	Subject  string
	// VouchedEmail is nil unless the provider vouches that the subject owns the address now.
	VouchedEmail *string
}

// Endpoints locates an identity provider.
type Endpoints struct {
	Issuer    string
	KeySetURL string
	TokenURL  string
	RevokeURL string
}

// The providers' production endpoints.
var (
	GoogleEndpoints = Endpoints{
		Issuer:    "https://accounts.google.com",
		KeySetURL: "https://www.googleapis.com/oauth2/v3/certs",
	}
	AppleEndpoints = Endpoints{ //nolint:gosec // URLs, not credentials.
		Issuer:    "https://appleid.apple.com",
		KeySetURL: "https://appleid.apple.com/auth/keys",
		TokenURL:  "https://appleid.apple.com/auth/token",
		RevokeURL: "https://appleid.apple.com/auth/revoke",
	}
)

type tokenClaims struct {
	Email string `json:"email"`
	// Apple sends either a boolean or a string.
	EmailVerified any    `json:"email_verified"`
	HostedDomain  string `json:"hd"`
}

func (c tokenClaims) isEmailVerified() bool {
	return c.EmailVerified == true || c.EmailVerified == "true"
}

// tokenVerifier checks the signature, issuer, expiry and audience of one provider's tokens.
type tokenVerifier struct {
	keySet    oidc.KeySet
	verifier  *oidc.IDTokenVerifier
	audiences []string
}

// newTokenVerifier downloads nothing, so the server starts while a provider is unreachable.
func newTokenVerifier(endpoints Endpoints, audiences []string, clock clock.Clock) tokenVerifier {
	ctx := oidc.ClientContext(context.Background(), &http.Client{Timeout: providerTimeout})
	keySet := oidc.NewRemoteKeySet(ctx, endpoints.KeySetURL)
	// go-oidc takes a single audience, and Google uses one for each platform.
	config := &oidc.Config{SkipClientIDCheck: true, Now: clock.Now}
	return tokenVerifier{keySet: keySet, verifier: oidc.NewVerifier(endpoints.Issuer, keySet, config), audiences: audiences}
}

func (v tokenVerifier) verifyToken(ctx context.Context, rawToken string) (*oidc.IDToken, tokenClaims, error) {
	var claims tokenClaims
	if len(v.audiences) == 0 {
		return nil, claims, newInvalidTokenError("this sign-in provider is not configured")
	}
	// The verifier flattens the key set's error to text. The key set itself wraps a cause only when
	// the download fails, so asking it first tells an outage from a bad signature.
	if _, err := v.keySet.VerifySignature(ctx, rawToken); errors.Unwrap(err) != nil {
		return nil, claims, apperror.Unavailable(fmt.Errorf("download identity provider keys: %w", err))
	}
	token, err := v.verifier.Verify(ctx, rawToken)
	if err != nil || token.Subject == "" || token.Claims(&claims) != nil {
		return nil, claims, newInvalidTokenError("identityToken is invalid or expired")
	}
	if !slices.ContainsFunc(token.Audience, func(audience string) bool { return slices.Contains(v.audiences, audience) }) {
		return nil, claims, newInvalidTokenError("identityToken was issued for another app")
	}
	return token, claims, nil
}

func newInvalidTokenError(detail string) error {
	return apperror.New(apperror.CodeInvalidCredentials, "%s", detail)
}
