package identity

import (
	"context"
	"crypto/aes"
	"crypto/cipher"
	"crypto/ecdsa"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"talewick/server/internal/apperror"
	"talewick/server/internal/clock"
	"talewick/server/internal/mail"
)

const (
	clientSecretLifetime = 5 * time.Minute
	encryptionKeyBytes   = 32
	maxResponseBytes     = 64 << 10
)

var errInvalidGrant = errors.New("invalid_grant")

// AppleConfig enables Sign in with Apple. With no ClientID, every token is refused.
type AppleConfig struct {
	ClientID   string `env:"APPLE_CLIENT_ID"`
	TeamID     string `env:"APPLE_TEAM_ID"`
	KeyID      string `env:"APPLE_KEY_ID"`
	PrivateKey string `env:"APPLE_PRIVATE_KEY"`
	// EncryptionKey is hexadecimal, and protects the stored refresh tokens.
	EncryptionKey string `env:"APPLE_TOKEN_ENCRYPTION_KEY"`
}

// AppleClient verifies Apple's identity tokens, and obtains and revokes its refresh tokens.
type AppleClient struct {
	config     AppleConfig
	endpoints  Endpoints
	clock      clock.Clock
	verifier   tokenVerifier
	privateKey *ecdsa.PrivateKey
	cipher     cipher.AEAD
}

// NewAppleClient returns a client for the provider at endpoints. It fails when config is incomplete.
func NewAppleClient(config AppleConfig, endpoints Endpoints, clock clock.Clock) (*AppleClient, error) {
	client := &AppleClient{config: config, endpoints: endpoints, clock: clock}
	if config.ClientID == "" {
		return client, nil
	}
	if config.TeamID == "" || config.KeyID == "" {
		return nil, errors.New("APPLE_TEAM_ID and APPLE_KEY_ID are required when APPLE_CLIENT_ID is set")
	}
	var err error
	if client.privateKey, err = jwt.ParseECPrivateKeyFromPEM([]byte(config.PrivateKey)); err != nil {
		return nil, fmt.Errorf("APPLE_PRIVATE_KEY must be an EC private key in PEM format: %w", err)
	}
	if client.cipher, err = newCipher(config.EncryptionKey); err != nil {
		return nil, err
	}
	client.verifier = newTokenVerifier(endpoints, []string{config.ClientID}, clock)
	return client, nil
}

func newCipher(hexKey string) (cipher.AEAD, error) {
	key, err := hex.DecodeString(hexKey)
	if err != nil || len(key) != encryptionKeyBytes {
		return nil, fmt.Errorf("APPLE_TOKEN_ENCRYPTION_KEY must be %d hexadecimal digits", 2*encryptionKeyBytes)
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, err
	}
	return cipher.NewGCMWithRandomNonce(block)
}

// VerifyToken returns the identity in rawToken, which must carry the SHA-256 hash of rawNonce.
func (c *AppleClient) VerifyToken(ctx context.Context, rawToken, rawNonce string) (Identity, error) {
	token, claims, err := c.verifier.verifyToken(ctx, rawToken)
	if err != nil {
		return Identity{}, err
	}
	if nonceHash := sha256.Sum256([]byte(rawNonce)); token.Nonce != hex.EncodeToString(nonceHash[:]) {
		return Identity{}, newInvalidTokenError("nonce does not match identityToken")
	}
	identity := Identity{Provider: Apple, Subject: token.Subject}
	if email, ok := mail.NormalizeAddress(claims.Email); ok && claims.isEmailVerified() {
		identity.VouchedEmail = &email
	}
	return identity, nil
}

// ExchangeCode returns the encrypted refresh token for a single-use authorization code.
func (c *AppleClient) ExchangeCode(ctx context.Context, code string) ([]byte, error) {
	refreshToken, err := c.postForm(ctx, c.endpoints.TokenURL, url.Values{"grant_type": {"authorization_code"}, "code": {code}})
	if errors.Is(err, errInvalidGrant) {
		return nil, newInvalidTokenError("authorizationCode is invalid, expired or used")
	}
	if err != nil {
		return nil, apperror.Unavailable(fmt.Errorf("exchange Apple authorization code: %w", err))
	}
	return c.cipher.Seal(nil, nil, []byte(refreshToken), nil), nil //nolint:gosec // This cipher generates its own nonce.
}

// RevokeToken revokes a result of ExchangeCode. A token that is already invalid counts as revoked.
func (c *AppleClient) RevokeToken(ctx context.Context, encryptedToken []byte) error {
	if c.cipher == nil {
		return errors.New("revoke Apple token: APPLE_CLIENT_ID is not set")
	}
	refreshToken, err := c.cipher.Open(nil, nil, encryptedToken, nil)
	if err != nil {
		return fmt.Errorf("decrypt Apple token: %w", err)
	}
	_, err = c.postForm(ctx, c.endpoints.RevokeURL, url.Values{"token_type_hint": {"refresh_token"}, "token": {string(refreshToken)}})
	if err != nil && !errors.Is(err, errInvalidGrant) {
		return fmt.Errorf("revoke Apple token: %w", err)
	}
	return nil
}

// postForm sends form with the client's credentials, and returns the response's refresh token if it has one.
func (c *AppleClient) postForm(ctx context.Context, endpoint string, form url.Values) (string, error) {
	clientSecret, err := c.signClientSecret()
	if err != nil {
		return "", err
	}
	form.Set("client_id", c.config.ClientID)
	form.Set("client_secret", clientSecret)

	ctx, cancel := context.WithTimeout(ctx, providerTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, strings.NewReader(form.Encode()))
	if err != nil {
		return "", err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return "", err
	}
	defer response.Body.Close()

	var body struct {
		RefreshToken string `json:"refresh_token"`
		Error        string `json:"error"`
	}
	// A successful revocation has no body.
	decodeErr := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&body)
	switch {
	case body.Error == errInvalidGrant.Error():
		return "", errInvalidGrant
	case response.StatusCode != http.StatusOK:
		return "", fmt.Errorf("status %d, error %q", response.StatusCode, body.Error)
	case decodeErr != nil && !errors.Is(decodeErr, io.EOF):
		return "", fmt.Errorf("decode response: %w", decodeErr)
	default:
		return body.RefreshToken, nil
	}
}

func (c *AppleClient) signClientSecret() (string, error) {
	now := c.clock.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.config.TeamID,
		"sub": c.config.ClientID,
		"aud": c.endpoints.Issuer,
		"iat": now.Unix(),
		"exp": now.Add(clientSecretLifetime).Unix(),
	})
	token.Header["kid"] = c.config.KeyID
	return token.SignedString(c.privateKey)
}
