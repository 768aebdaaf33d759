// Package fakeidentity is a local OpenID Connect issuer that stands in for Google and Apple.
// The production clients verify its tokens, so only the endpoints and the keys differ.
package fakeidentity

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/pem"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/coreos/go-oidc/v3/oidc/oidctest"
	"github.com/golang-jwt/jwt/v5"

	"talewick/server/internal/clock"
	"talewick/server/internal/identity"
)

// The audiences that the clients of NewClients accept.
const (
	GoogleIOSClientID     = "fake-google-ios"
	GoogleAndroidClientID = "fake-google-android"
	AppleClientID         = "fake-apple"
)

const (
	keyID         = "fake-key"
	appleTeamID   = "FAKETEAMID"
	tokenLifetime = 10 * time.Minute
)

// Generating an RSA key takes longer than a typical test, so every issuer of a process shares one.
var getSigningKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

// Issuer serves a key set, and Apple's token and revocation endpoints, on a loopback port.
type Issuer struct {
	clock         clock.Clock
	server        *httptest.Server
	appleKey      *ecdsa.PrivateKey
	isUnavailable atomic.Bool

	mutex         sync.Mutex
	codes         map[string]bool
	refreshTokens map[string]bool
}

// Start starts an issuer. The caller must call Close.
func Start(clock clock.Clock) (*Issuer, error) {
	appleKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return nil, err
	}
	issuer := &Issuer{clock: clock, appleKey: appleKey, codes: map[string]bool{}, refreshTokens: map[string]bool{}}
	mux := http.NewServeMux()
	mux.HandleFunc("GET /keys", serveKeySet)
	mux.HandleFunc("POST /auth/token", issuer.requireClientSecret(issuer.exchangeCode))
	mux.HandleFunc("POST /auth/revoke", issuer.requireClientSecret(issuer.revokeToken))
	issuer.server = httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if issuer.isUnavailable.Load() {
			w.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		mux.ServeHTTP(w, r)
	}))
	return issuer, nil
}

// Close stops the issuer.
func (i *Issuer) Close() {
	i.server.Close()
}

// SetUnavailable makes every endpoint answer 503 while isUnavailable is true.
func (i *Issuer) SetUnavailable(isUnavailable bool) {
	i.isUnavailable.Store(isUnavailable)
}

// NewClients returns the production clients, configured to trust this issuer.
func (i *Issuer) NewClients() (*identity.GoogleClient, *identity.AppleClient, error) {
	keyBytes, err := x509.MarshalPKCS8PrivateKey(i.appleKey)
	if err != nil {
		return nil, nil, err
	}
	url := i.server.URL
	endpoints := identity.Endpoints{Issuer: url, KeySetURL: url + "/keys", TokenURL: url + "/auth/token", RevokeURL: url + "/auth/revoke"}
	googleConfig := identity.GoogleConfig{ClientIDs: []string{GoogleIOSClientID, GoogleAndroidClientID}}
	apple, err := identity.NewAppleClient(identity.AppleConfig{
		ClientID:      AppleClientID,
		TeamID:        appleTeamID,
		KeyID:         keyID,
		PrivateKey:    string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyBytes})),
		EncryptionKey: strings.Repeat("00", 32),
	}, endpoints, i.clock)
	return identity.NewGoogleClient(googleConfig, endpoints, i.clock), apple, err
}

// SignToken returns a valid identity token that vouches for email, with overrides replacing its claims.
func (i *Issuer) SignToken(provider identity.Provider, email string, overrides map[string]any) (string, error) {
	signingKey, err := getSigningKey()
	if err != nil {
		return "", err
	}
	claims := jwt.MapClaims{
		"iss":            i.server.URL,
		"aud":            AppleClientID,
		"sub":            string(provider) + ":" + email,
		"exp":            i.clock.Now().Add(tokenLifetime).Unix(),
		"email":          email,
		"email_verified": true,
	}
	if provider == identity.Google {
		claims["aud"] = GoogleIOSClientID
		_, claims["hd"], _ = strings.Cut(email, "@")
	}
	maps.Copy(claims, overrides)
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = keyID
	return token.SignedString(signingKey)
}

func serveKeySet(w http.ResponseWriter, r *http.Request) {
	signingKey, err := getSigningKey()
	if err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
		return
	}
	server := oidctest.Server{PublicKeys: []oidctest.PublicKey{{PublicKey: signingKey.Public(), KeyID: keyID, Algorithm: oidc.RS256}}}
	server.ServeHTTP(w, r)
}
