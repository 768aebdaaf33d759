package subscription

import (
	"context"
	"errors"
	"time"
)

// ErrInvalidReceipt means that the store does not vouch for a receipt. Any other error means that it could not be asked.
var ErrInvalidReceipt = errors.New("the store rejected the receipt")

// Purchase is what a store vouches for.
type Purchase struct {
	// StoreSubscriptionID stays the same across renewals.
	StoreSubscriptionID string
	ExpiresAt           time.Time
}

// ReceiptVerifier asks the store that issued a receipt what it paid for.
type ReceiptVerifier interface {
	VerifyReceipt(ctx context.Context, receipt string) (Purchase, error)
}

// UnavailableVerifier grants nothing. The production entry uses it until store billing is plugged in.
type UnavailableVerifier struct{}

// VerifyReceipt always fails.
func (UnavailableVerifier) VerifyReceipt(context.Context, string) (Purchase, error) {
	return Purchase{}, errors.New("no store is configured to verify receipts")
}
