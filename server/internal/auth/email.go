package auth

import (
	"context"
	"crypto/hmac"
	"errors"
	"fmt"
	"strings"
	"unicode"

	"golang.org/x/text/width"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/apperror"
	"talewick/server/internal/mail"
)

const codeMessageFormat = `Your Talewick sign-in code is:

%s

It works once and expires in %.0f minutes. If you didn't ask for it, you can ignore this email.
`

// RequestEmailCode sends a code that replaces the address's earlier ones. It never looks at accounts,
// so the answer does not reveal whether one exists.
func (h *Handler) RequestEmailCode(ctx context.Context, request api.RequestEmailCodeRequestObject) (api.RequestEmailCodeResponseObject, error) {
	email, err := parseEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	code, err := generateCode()
	if err != nil {
		return nil, err
	}

	now := h.deps.Clock.Now()
	row := emailCode{EmailHash: h.hashEmail(email), CodeHash: h.hashCode(email, code), CreatedAt: now}
	err = h.deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		codes, err := h.lockCodes(tx, email, now)
		if err != nil {
			return err
		}
		if err := checkCodeLimit(codes, now); err != nil {
			return err
		}
		return tx.Create(&row).Error
	})
	if err != nil {
		return nil, err
	}
	// A client that disconnects must not abort the delivery, which would take the code off its limit.
	if err := h.sendCode(context.WithoutCancel(ctx), email, code, row); err != nil {
		return nil, err
	}
	return api.RequestEmailCode204Response{}, nil
}

func (h *Handler) sendCode(ctx context.Context, email, code string, row emailCode) error {
	text := fmt.Sprintf(codeMessageFormat, code, codeLifetime.Minutes())
	sendErr := h.deps.Mail.Send(ctx, mail.Message{To: email, Subject: "Your Talewick sign-in code", Text: text})
	if sendErr == nil {
		return nil
	}
	// An unsent code neither counts toward the limit nor replaces the previous code. Failures against it still count.
	if err := h.deps.DB.WithContext(ctx).Where("failure_count = 0").Delete(&row).Error; err != nil {
		return err
	}
	if errors.Is(sendErr, mail.ErrRecipientRejected) {
		return apperror.InvalidField("email", "was rejected by the mail server")
	}
	return apperror.Unavailable(fmt.Errorf("send sign-in code: %w", sendErr))
}

// VerifyEmailCode exchanges the address's newest code for a session, creating the account if needed.
func (h *Handler) VerifyEmailCode(ctx context.Context, request api.VerifyEmailCodeRequestObject) (api.VerifyEmailCodeResponseObject, error) {
	email, err := parseEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}

	var result api.SignInResult
	isAccepted := false
	err = h.deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// A wrong code is not returned as an error, so that its failure count is committed.
		if isAccepted, err = h.consumeCode(tx, email, normalizeCode(request.Body.Code)); err != nil || !isAccepted {
			return err
		}
		accountID, err := upsertAccount(tx, &email)
		if err != nil {
			return err
		}
		result, err = h.startSession(tx, accountID)
		return err
	})
	if err != nil {
		return nil, err
	}
	if !isAccepted {
		return nil, apperror.New(apperror.CodeInvalidCredentials, "code is wrong, expired or used")
	}
	return api.VerifyEmailCode200JSONResponse(result), nil
}

func (h *Handler) consumeCode(tx *gorm.DB, email, code string) (isAccepted bool, err error) {
	now := h.deps.Clock.Now()
	codes, err := h.lockCodes(tx, email, now)
	if err != nil || len(codes) == 0 || !codes[0].isUsable(now) {
		return false, err
	}
	newest := codes[0]
	if !hmac.Equal(newest.CodeHash, h.hashCode(email, code)) {
		return false, tx.Model(&newest).Update("failure_count", newest.FailureCount+1).Error
	}
	return true, tx.Model(&newest).Update("is_used", true).Error
}

func parseEmail(input string) (string, error) {
	email, ok := mail.NormalizeAddress(input)
	if !ok {
		return "", apperror.InvalidField("email", "must be an email address")
	}
	return email, nil
}

// normalizeCode accepts a code that was pasted with separators or typed with full-width digits.
func normalizeCode(input string) string {
	isSeparator := func(r rune) bool { return unicode.IsSpace(r) || r == '-' }
	return strings.Join(strings.FieldsFunc(width.Narrow.String(input), isSeparator), "")
}
