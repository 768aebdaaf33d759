// Package fakemail keeps email in memory instead of sending it.
package fakemail

import (
	"context"
	"fmt"
	"io"
	"slices"
	"strings"
	"sync"

	"talewick/server/internal/mail"
)

// Sender implements mail.Sender.
type Sender struct {
	output io.Writer

	mutex    sync.Mutex
	messages map[string][]mail.Message
	failure  error
}

// NewSender returns a sender that also prints each message to output.
func NewSender(output io.Writer) *Sender {
	return &Sender{output: output, messages: map[string][]mail.Message{}}
}

// Send stores and prints message.
func (s *Sender) Send(_ context.Context, message mail.Message) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.failure != nil {
		return s.failure
	}
	s.messages[message.To] = append(s.messages[message.To], message)
	_, err := fmt.Fprintf(s.output, "\nMail to %s: %s\n%s\n", message.To, message.Subject, message.Text)
	return err
}

// SetFailure makes Send return failure. nil restores delivery.
func (s *Sender) SetFailure(failure error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failure = failure
}

// ListMessages returns the messages to address, oldest first.
func (s *Sender) ListMessages(address string) []mail.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages[strings.ToLower(strings.TrimSpace(address))])
}
