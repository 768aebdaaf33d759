// Package subscription turns a verified store receipt into a user's proUntil.
package subscription

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/access"
	"talewick/server/internal/apperror"
)

// Handler implements the operations tagged "subscription".
type Handler struct {
	db       *gorm.DB
	verifier ReceiptVerifier
}

// NewHandler returns a Handler on db.
func NewHandler(db *gorm.DB, verifier ReceiptVerifier) *Handler {
	return &Handler{db: db, verifier: verifier}
}

// VerifySubscription extends the viewer's proUntil to the receipt's expiry. An older receipt never shortens it.
func (h *Handler) VerifySubscription(
	ctx context.Context, request api.VerifySubscriptionRequestObject,
) (api.VerifySubscriptionResponseObject, error) {
	purchase, err := h.verifier.VerifyReceipt(ctx, request.Body.Receipt)
	if errors.Is(err, ErrInvalidReceipt) {
		return nil, apperror.InvalidField("receipt", ErrInvalidReceipt.Error())
	}
	if err != nil {
		return nil, apperror.Unavailable(err)
	}

	userID := access.GetViewer(ctx).UserID
	var response api.VerifySubscription200JSONResponse
	err = h.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := bindSubscription(tx, purchase.StoreSubscriptionID, userID); err != nil {
			return err
		}
		return tx.Raw("UPDATE users SET pro_until = greatest(pro_until, ?) WHERE id = ? RETURNING pro_until",
			purchase.ExpiresAt, userID).Scan(&response).Error
	})
	return response, err
}

// bindSubscription ties a store subscription to the first user who presents it, and refuses every other user.
func bindSubscription(tx *gorm.DB, storeSubscriptionID string, userID uuid.UUID) error {
	result := tx.Exec(`INSERT INTO subscriptions (store_subscription_id, user_id) VALUES (?, ?)
		ON CONFLICT (store_subscription_id) DO UPDATE SET user_id = excluded.user_id
		WHERE subscriptions.user_id = excluded.user_id`, storeSubscriptionID, userID)
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected == 0 {
		return apperror.New(apperror.CodeReceiptInUse, "the receipt's subscription belongs to another account")
	}
	return nil
}
