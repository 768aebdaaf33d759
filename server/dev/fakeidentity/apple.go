package fakeidentity

import (
	"crypto/rand"
	"encoding/json"
	"maps"
	"net/http"
	"slices"

	"github.com/golang-jwt/jwt/v5"
)

// CreateAuthorizationCode returns a code that the token endpoint accepts once.
func (i *Issuer) CreateAuthorizationCode() string {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	code := rand.Text()
	i.codes[code] = true
	return code
}

// ListRefreshTokens returns the refresh tokens that were issued and not revoked.
func (i *Issuer) ListRefreshTokens() []string {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return slices.Collect(maps.Keys(i.refreshTokens))
}

// requireClientSecret checks the ES256 client secret, and calls next with the mutex held.
func (i *Issuer) requireClientSecret(next http.HandlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		getKey := func(*jwt.Token) (any, error) { return i.appleKey.Public(), nil }
		_, err := jwt.Parse(r.PostFormValue("client_secret"), getKey,
			jwt.WithValidMethods([]string{"ES256"}), jwt.WithIssuer(appleTeamID), jwt.WithSubject(AppleClientID),
			jwt.WithAudience(i.server.URL), jwt.WithExpirationRequired(), jwt.WithTimeFunc(i.clock.Now))
		if err != nil || r.PostFormValue("client_id") != AppleClientID {
			writeJSON(w, http.StatusBadRequest, map[string]string{"error": "invalid_client"})
			return
		}
		i.mutex.Lock()
		defer i.mutex.Unlock()
		next(w, r)
	}
}

func (i *Issuer) exchangeCode(w http.ResponseWriter, r *http.Request) {
	code := r.PostFormValue("code")
	if !i.codes[code] || r.PostFormValue("grant_type") != "authorization_code" {
		writeJSON(w, http.StatusBadRequest, map[string]string{"error": "invalid_grant"})
		return
	}
	delete(i.codes, code)
	refreshToken := rand.Text()
	i.refreshTokens[refreshToken] = true
	writeJSON(w, http.StatusOK, map[string]string{"refresh_token": refreshToken})
}

func (i *Issuer) revokeToken(_ http.ResponseWriter, r *http.Request) {
	delete(i.refreshTokens, r.PostFormValue("token"))
}

func writeJSON(w http.ResponseWriter, status int, body map[string]string) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body)
}
