package identity

import (
	"context"
	"strings"

	"talewick/server/internal/clock"
	"talewick/server/internal/mail"
)

// GoogleConfig lists the OAuth client ids of the app. With none, every token is refused.
type GoogleConfig struct {
	ClientIDs []string `env:"GOOGLE_CLIENT_IDS"`
}

// GoogleClient verifies Google's identity tokens.
type GoogleClient struct {
	verifier tokenVerifier
}

// NewGoogleClient returns a client for the provider at endpoints.
func NewGoogleClient(config GoogleConfig, endpoints Endpoints, clock clock.Clock) *GoogleClient {
	return &GoogleClient{verifier: newTokenVerifier(endpoints, config.ClientIDs, clock)}
}

// VerifyToken returns the identity in rawToken.
func (c *GoogleClient) VerifyToken(ctx context.Context, rawToken string) (Identity, error) {
	token, claims, err := c.verifier.verifyToken(ctx, rawToken)
	if err != nil {
		return Identity{}, err
	}
	identity := Identity{Provider: Google, Subject: token.Subject}
	// Google vouches only for the mailboxes that it hosts. Any other address can have changed owner.
	email, ok := mail.NormalizeAddress(claims.Email)
	if ok && (strings.HasSuffix(email, "@gmail.com") || (claims.isEmailVerified() && claims.HostedDomain != "")) {
		identity.VouchedEmail = &email
	}
	return identity, nil
}
