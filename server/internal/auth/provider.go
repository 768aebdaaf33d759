package auth

import (
	"context"

	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/identity"
	"talewick/server/internal/model"
)

// SignInWithGoogle exchanges a Google identity token for a session.
func (h *Handler) SignInWithGoogle(ctx context.Context, request api.SignInWithGoogleRequestObject) (api.SignInWithGoogleResponseObject, error) {
	verified, err := h.deps.Google.VerifyToken(ctx, request.Body.IdentityToken)
	if err != nil {
		return nil, err
	}
	result, err := h.signInWithIdentity(ctx, verified, nil)
	if err != nil {
		return nil, err
	}
	return api.SignInWithGoogle200JSONResponse(result), nil
}

// SignInWithApple exchanges an Apple identity token for a session. It stores Apple's refresh token,
// which account deletion must revoke.
func (h *Handler) SignInWithApple(ctx context.Context, request api.SignInWithAppleRequestObject) (api.SignInWithAppleResponseObject, error) {
	verified, err := h.deps.Apple.VerifyToken(ctx, request.Body.IdentityToken, request.Body.Nonce)
	if err != nil {
		return nil, err
	}
	encryptedRefreshToken, err := h.deps.Apple.ExchangeCode(ctx, request.Body.AuthorizationCode)
	if err != nil {
		return nil, err
	}
	result, err := h.signInWithIdentity(ctx, verified, encryptedRefreshToken)
	if err != nil {
		return nil, err
	}
	return api.SignInWithApple200JSONResponse(result), nil
}

// signInWithIdentity links a new identity to the account with its vouched email. Without a vouched email
// it creates an account with no email, so that the address never becomes a way into that account.
func (h *Handler) signInWithIdentity(ctx context.Context, verified identity.Identity, encryptedRefreshToken []byte) (api.SignInResult, error) {
	var result api.SignInResult
	err := h.deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		link := model.Identity{Provider: string(verified.Provider), Subject: verified.Subject}
		if err := lockKey(tx, link.Provider+":"+link.Subject); err != nil {
			return err
		}
		lookup := tx.Find(&link)
		if lookup.Error != nil {
			return lookup.Error
		}
		if lookup.RowsAffected == 0 {
			if link.AccountID, err = upsertAccount(tx, verified.VouchedEmail); err != nil {
				return err
			}
		}
		link.EncryptedRefreshToken = encryptedRefreshToken
		if err := tx.Save(&link).Error; err != nil {
			return err
		}
		result, err = h.startSession(tx, link.AccountID)
		return err
	})
	return result, err
}
