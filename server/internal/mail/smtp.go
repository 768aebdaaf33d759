package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"
)

// Shorter than the app's request timeout, so that the user is told why a code was not sent.
const smtpTimeout = 10 * time.Second

// SMTPConfig locates the SMTP server. Security is "starttls", "tls" or "none".
type SMTPConfig struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM,notEmpty"`
}

// SMTPSender opens one SMTP connection for each message.
type SMTPSender struct {
	host    string
	from    string
	options []gomail.Option
}

// NewSMTPSender validates config without connecting.
func NewSMTPSender(config SMTPConfig) (*SMTPSender, error) {
	options := []gomail.Option{gomail.WithPort(config.Port), gomail.WithTimeout(smtpTimeout)}
	switch config.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, got %q", config.Security)
	}
	if config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	if _, err := gomail.NewClient(config.Host, options...); err != nil {
		return nil, fmt.Errorf("invalid SMTP settings: %w", err)
	}
	if err := gomail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("invalid SMTP_FROM: %w", err)
	}
	return &SMTPSender{host: config.Host, from: config.From, options: options}, nil
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	if err := email.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if email.To(message.To) != nil {
		return ErrRecipientRejected
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Text)

	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	return redactRecipient(client.DialAndSendWithContext(ctx, email))
}

// redactRecipient replaces a SendError, whose text lists the recipients, so that the result can be logged.
func redactRecipient(err error) error {
	sendError, ok := errors.AsType[*gomail.SendError](err)
	if !ok {
		return err
	}
	if sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= 550 {
		return ErrRecipientRejected
	}
	return fmt.Errorf("%s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
}
