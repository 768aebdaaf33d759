package apperror

import "net/http"

// Code is the stable cause of an error, which the app maps to user text.
type Code string

// The values of the ErrorCode schema in openapi.yaml.
const (
	CodeValidationFailed     Code = "validation_failed"
	CodeEncodingRequired     Code = "encoding_required"
	CodeUnauthenticated      Code = "unauthenticated"
	CodeInvalidCredentials   Code = "invalid_credentials" //nolint:gosec // An error code, not a credential.
	CodeOnboardingRequired   Code = "onboarding_required"
	CodeUnderMinimumAge      Code = "under_minimum_age"
	CodeAgeRestricted        Code = "age_restricted"
	CodeSubscriptionRequired Code = "subscription_required"
	CodeRatingNotAllowed     Code = "rating_not_allowed"
	CodeForbidden            Code = "forbidden"
	CodeNotFound             Code = "not_found"
	CodeRevisionConflict     Code = "revision_conflict"
	CodeHandleTaken          Code = "handle_taken"
	CodeInvalidTransition    Code = "invalid_transition"
	CodeClaimAlreadyOpen     Code = "claim_already_open"
	CodeReceiptInUse         Code = "receipt_in_use"
	CodePayloadTooLarge      Code = "payload_too_large"
	CodeUnsupportedMediaType Code = "unsupported_media_type"
	CodeRateLimited          Code = "rate_limited"
	CodeServiceUnavailable   Code = "service_unavailable"
	CodeInternalError        Code = "internal_error"
)

// HTTPStatus returns the response status of the code.
func (c Code) HTTPStatus() int {
	switch c {
	case CodeValidationFailed, CodeEncodingRequired:
		return http.StatusBadRequest
	case CodeUnauthenticated, CodeInvalidCredentials:
		return http.StatusUnauthorized
	case CodeOnboardingRequired, CodeUnderMinimumAge, CodeAgeRestricted, CodeSubscriptionRequired,
		CodeRatingNotAllowed, CodeForbidden:
		return http.StatusForbidden
	case CodeNotFound:
		return http.StatusNotFound
	case CodeRevisionConflict, CodeHandleTaken, CodeInvalidTransition, CodeClaimAlreadyOpen, CodeReceiptInUse:
		return http.StatusConflict
	case CodePayloadTooLarge:
		return http.StatusRequestEntityTooLarge
	case CodeUnsupportedMediaType:
		return http.StatusUnsupportedMediaType
	case CodeRateLimited:
		return http.StatusTooManyRequests
	case CodeServiceUnavailable:
		return http.StatusServiceUnavailable
	default:
		return http.StatusInternalServerError
	}
}
