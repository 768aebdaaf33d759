// Package session issues and checks session tokens. A token is a JWT that names a row of the sessions
// table, so deleting the row revokes it at once on every instance.
package session

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/internal/access"
	"talewick/server/internal/cache"
	"talewick/server/internal/clock"
	"talewick/server/internal/model"
)

// Lifetime is how long a session lasts after sign-in or its latest renewal.
const Lifetime = 60 * 24 * time.Hour

// Manager creates, renews, checks and revokes sessions.
type Manager struct {
	db     *gorm.DB
	clock  clock.Clock
	secret []byte
	parser *jwt.Parser
	cache  *cache.Cache
}

// NewManager returns a manager that signs tokens with secret.
func NewManager(db *gorm.DB, cache *cache.Cache, clock clock.Clock, secret string) *Manager {
	parser := jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(clock.Now))
	return &Manager{db: db, clock: clock, secret: []byte(secret), parser: parser, cache: cache}
}

// Create starts a session in the caller's transaction and returns its token.
func (m *Manager) Create(tx *gorm.DB, accountID uuid.UUID) (string, error) {
	session := model.Session{ID: uuid.New(), AccountID: accountID, ExpiresAt: m.clock.Now().Add(Lifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return "", fmt.Errorf("create session: %w", err)
	}
	return m.signToken(session.ID, session.ExpiresAt)
}

// Renew extends a session and returns a new token. Earlier tokens keep their expiry, so a lost response is harmless.
func (m *Manager) Renew(ctx context.Context, sessionID uuid.UUID) (string, error) {
	expiresAt := m.clock.Now().Add(Lifetime)
	if err := m.db.WithContext(ctx).Model(&model.Session{ID: sessionID}).Update("expires_at", expiresAt).Error; err != nil {
		return "", fmt.Errorf("renew session: %w", err)
	}
	return m.signToken(sessionID, expiresAt)
}

// Revoke invalidates every token of a session.
func (m *Manager) Revoke(ctx context.Context, sessionID uuid.UUID) error {
	return m.db.WithContext(ctx).Delete(&model.Session{ID: sessionID}).Error
}

// PurgeExpired deletes the sessions whose tokens have all expired.
func (m *Manager) PurgeExpired(ctx context.Context) error {
	return m.db.WithContext(ctx).Where("expires_at <= ?", m.clock.Now()).Delete(&model.Session{}).Error
}

// Authenticate returns the viewer of token. A database failure is not an unauthenticated
// error, because the app signs the user out on that.
func (m *Manager) Authenticate(ctx context.Context, token string) (access.Viewer, error) {
	if token == "" {
		return access.Viewer{}, newInvalidTokenError()
	}
	if err := m.cache.Synchronize(ctx); err != nil {
		return access.Viewer{}, err
	}
	record, err := cache.Load(m.cache, cache.Key{Kind: "session", Name: token}, func() (cache.Item[*record], error) {
		return m.readRecord(ctx, token)
	})
	if err != nil {
		return access.Viewer{}, err
	}
	now := m.clock.Now()
	if !now.Before(record.tokenExpiresAt) {
		return access.Viewer{}, newInvalidTokenError()
	}
	return record.buildViewer(now), nil
}

func (m *Manager) signToken(sessionID uuid.UUID, expiresAt time.Time) (string, error) {
	claims := jwt.RegisteredClaims{
		ID:        sessionID.String(),
		IssuedAt:  jwt.NewNumericDate(m.clock.Now()),
		ExpiresAt: jwt.NewNumericDate(expiresAt),
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(m.secret)
}

func (m *Manager) parseToken(token string) (sessionID uuid.UUID, expiresAt time.Time, err error) {
	var claims jwt.RegisteredClaims
	if _, err := m.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return m.secret, nil }); err != nil {
		return uuid.Nil, time.Time{}, err
	}
	sessionID, err = uuid.Parse(claims.ID)
	return sessionID, claims.ExpiresAt.Time, err
}
