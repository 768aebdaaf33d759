package mail_test

import (
	"bytes"
	"io"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/internal/mail"
)

var message = mail.Message{To: "reader@example.com", Subject: "Your code", Text: "<b>雾</b> & more"}

// listener is an SMTP session that records what it receives.
type listener struct {
	recipientErr error
	received     chan []byte
}

func (*listener) Reset()                                 {}
func (*listener) Logout() error                          { return nil }
func (*listener) Mail(string, *smtp.MailOptions) error   { return nil }
func (l *listener) Rcpt(string, *smtp.RcptOptions) error { return l.recipientErr }

func (l *listener) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	l.received <- data
	return err
}

func startListener(t *testing.T, security string, recipientErr error) (*mail.SMTPSender, *listener) {
	t.Helper()
	session := &listener{recipientErr: recipientErr, received: make(chan []byte, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	socket, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(socket) }()
	t.Cleanup(func() { _ = server.Close() })

	sender, err := mail.NewSMTPSender(mail.SMTPConfig{
		Host: "127.0.0.1", Port: socket.Addr().(*net.TCPAddr).Port, Security: security, From: "Talewick <mail@example.com>",
	})
	require.NoError(t, err)
	return sender, session
}

func (l *listener) readMessage(t *testing.T) *netmail.Message {
	t.Helper()
	received, err := netmail.ReadMessage(bytes.NewReader(<-l.received))
	require.NoError(t, err)
	return received
}

func TestSendDeliversPlainText(t *testing.T) {
	sender, listener := startListener(t, "none", nil)

	require.NoError(t, sender.Send(t.Context(), message))

	received := listener.readMessage(t)
	text, err := io.ReadAll(quotedprintable.NewReader(received.Body))
	require.NoError(t, err)
	assert.Equal(t, message.Text, string(bytes.TrimSpace(text)))
	assert.Equal(t, "text/plain; charset=UTF-8", received.Header.Get("Content-Type"))
	assert.Equal(t, "<reader@example.com>", received.Header.Get("To"))
}

func TestSendKeepsLineBreakInSubjectOutOfHeaders(t *testing.T) {
	sender, listener := startListener(t, "none", nil)

	require.NoError(t, sender.Send(t.Context(), mail.Message{To: message.To, Subject: "Title\r\nBcc: other@example.com"}))

	assert.Empty(t, listener.readMessage(t).Header.Get("Bcc"))
}

func TestSendRefusesServerWithoutSTARTTLS(t *testing.T) {
	sender, listener := startListener(t, "starttls", nil)

	err := sender.Send(t.Context(), message)

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, listener.received)
}

func TestSendReportsPermanentlyRejectedRecipient(t *testing.T) {
	sender, _ := startListener(t, "none", &smtp.SMTPError{Code: 550, Message: "no such user"})

	assert.ErrorIs(t, sender.Send(t.Context(), message), mail.ErrRecipientRejected)
}

func TestSendLeavesAddressOutOfTemporaryError(t *testing.T) {
	sender, _ := startListener(t, "none", &smtp.SMTPError{Code: 451, Message: "try " + message.To + " later"})

	err := sender.Send(t.Context(), message)

	require.ErrorContains(t, err, "451")
	assert.NotContains(t, err.Error(), message.To)
}
