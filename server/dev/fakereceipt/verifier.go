// Package fakereceipt verifies the receipts of the app's fake billing.
package fakereceipt

import (
	"context"
	"strings"
	"time"

	"talewick/server/internal/subscription"
)

const receiptPrefix = "fake-receipt:"

// Verifier accepts receipts of the form "fake-receipt:<subscription id>:<RFC 3339 expiry>".
type Verifier struct{}

// BuildReceipt returns a receipt that Verifier accepts.
func BuildReceipt(storeSubscriptionID string, expiresAt time.Time) string {
	return receiptPrefix + storeSubscriptionID + ":" + expiresAt.Format(time.RFC3339)
}

// VerifyReceipt implements subscription.ReceiptVerifier.
func (Verifier) VerifyReceipt(_ context.Context, receipt string) (subscription.Purchase, error) {
	fields, hasPrefix := strings.CutPrefix(receipt, receiptPrefix)
	storeSubscriptionID, expiry, _ := strings.Cut(fields, ":")
	expiresAt, err := time.Parse(time.RFC3339, expiry)
	if !hasPrefix || err != nil {
		return subscription.Purchase{}, subscription.ErrInvalidReceipt
	}
	return subscription.Purchase{StoreSubscriptionID: storeSubscriptionID, ExpiresAt: expiresAt}, nil
}
