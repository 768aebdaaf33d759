// Package mail sends plain-text email.
package mail

import (
	"context"
	"errors"
	netmail "net/mail"
	"strings"
)

const maxAddressBytes = 254

// ErrRecipientRejected means that the mail server refused the recipient permanently, so a retry is useless.
var ErrRecipientRejected = errors.New("recipient rejected")

// Message is a plain-text email, so users' text in it is never interpreted as markup.
type Message struct {
	To      string
	Subject string
	Text    string
}

// Sender delivers a message. Its errors do not contain the recipient's address.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// NormalizeAddress trims and lowercases input. ok is false unless the result is one bare email address.
func NormalizeAddress(input string) (address string, ok bool) {
	address = strings.ToLower(strings.TrimSpace(input))
	parsed, err := netmail.ParseAddress(address)
	if err != nil || parsed.Address != address || len(address) > maxAddressBytes {
		return "", false
	}
	_, domain, _ := strings.Cut(address, "@")
	if !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", false
	}
	return address, true
}
