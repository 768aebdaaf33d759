package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"math/big"
	"time"

	"gorm.io/gorm"

	"talewick/server/internal/apperror"
)

const (
	codeLifetime       = 10 * time.Minute
	maxFailuresPerCode = 5

	maxCodesPerWindow = 5
	codeWindow        = time.Hour

	maxFailuresPerWindow = 10
	failureWindow        = 24 * time.Hour
)

// emailCode is a row of email_codes.
type emailCode struct {
	ID           int64
	EmailHash    []byte
	CodeHash     []byte
	FailureCount int
	IsUsed       bool
	CreatedAt    time.Time
}

func (c emailCode) isUsable(now time.Time) bool {
	return !c.IsUsed && c.FailureCount < maxFailuresPerCode && now.Before(c.CreatedAt.Add(codeLifetime))
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

func (h *Handler) hashEmail(email string) []byte {
	return h.hashText("email\n" + email)
}

func (h *Handler) hashCode(email, code string) []byte {
	return h.hashText("code\n" + email + "\n" + code)
}

// hashText is keyed, because an unkeyed hash of six digits or of an address is reversed by enumeration.
func (h *Handler) hashText(text string) []byte {
	mac := hmac.New(sha256.New, []byte(h.deps.Secret))
	mac.Write([]byte(text))
	return mac.Sum(nil)
}

// lockCodes returns the address's codes, newest first, and holds off its other requests until tx ends.
// It fails while the address is over its limit of failures.
func (h *Handler) lockCodes(tx *gorm.DB, email string, now time.Time) ([]emailCode, error) {
	emailHash := h.hashEmail(email)
	if err := lockKey(tx, hex.EncodeToString(emailHash)); err != nil {
		return nil, err
	}
	var codes []emailCode
	err := tx.Where("email_hash = ? AND created_at > ?", emailHash, now.Add(-failureWindow)).Order("id DESC").Find(&codes).Error
	if err != nil {
		return nil, err
	}
	return codes, checkFailureLimit(codes, now)
}

func checkFailureLimit(newestFirst []emailCode, now time.Time) error {
	failureCount := 0
	for _, code := range newestFirst {
		failureCount += code.FailureCount
		if failureCount >= maxFailuresPerWindow {
			return apperror.RateLimited(code.CreatedAt.Add(failureWindow).Sub(now))
		}
	}
	return nil
}

func checkCodeLimit(newestFirst []emailCode, now time.Time) error {
	if len(newestFirst) < maxCodesPerWindow {
		return nil
	}
	if retryAfter := newestFirst[maxCodesPerWindow-1].CreatedAt.Add(codeWindow).Sub(now); retryAfter > 0 {
		return apperror.RateLimited(retryAfter)
	}
	return nil
}

func (h *Handler) purgeCodes(ctx context.Context) error {
	return h.deps.DB.WithContext(ctx).Where("created_at <= ?", h.deps.Clock.Now().Add(-failureWindow)).Delete(&emailCode{}).Error
}
