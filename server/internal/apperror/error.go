// Package apperror defines the errors that clients see, and classifies every other error as one of them.
package apperror

import (
	"errors"
	"fmt"
	"net/http"
	"time"
)

// FieldError names one invalid field of a request.
type FieldError struct {
	Field   string `json:"field"`
	Message string `json:"message"`
	Code    string `json:"code,omitempty"`
}

// Error is sent to the client as an RFC 9457 problem, except for its cause, which is only logged.
type Error struct {
	Code       Code
	Detail     string
	Extensions map[string]any
	RetryAfter time.Duration
	cause      error
}

// New returns an error with a formatted detail. The arguments must not contain user text.
func New(code Code, format string, args ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, args...)}
}

// NotFound reports a resource that does not exist or that the viewer may not know of.
func NotFound(resource string) *Error {
	return New(CodeNotFound, "%s not found", resource)
}

// InvalidField reports one invalid field.
func InvalidField(field, message string) *Error {
	return InvalidFields(FieldError{Field: field, Message: message})
}

// InvalidFields reports several invalid fields.
func InvalidFields(fieldErrors ...FieldError) *Error {
	return New(CodeValidationFailed, "the request has invalid fields").WithExtension("fieldErrors", fieldErrors)
}

// RateLimited reports a request that can be repeated after retryAfter.
func RateLimited(retryAfter time.Duration) *Error {
	return &Error{Code: CodeRateLimited, Detail: "too many requests", RetryAfter: retryAfter}
}

// Unavailable reports the temporary failure of a service that the server depends on.
func Unavailable(cause error) *Error {
	return &Error{Code: CodeServiceUnavailable, Detail: "the service is temporarily unavailable", cause: cause}
}

// FromBodyRead classifies an error from reading a request body as too large or malformed.
func FromBodyRead(err error) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return New(CodePayloadTooLarge, "the request body exceeds %d bytes", sizeError.Limit)
	}
	return &Error{Code: CodeValidationFailed, Detail: "the request body is malformed", cause: err}
}

// WithExtension adds a member to the problem and returns e.
func (e *Error) WithExtension(name string, value any) *Error {
	if e.Extensions == nil {
		e.Extensions = map[string]any{}
	}
	e.Extensions[name] = value
	return e
}

func (e *Error) Error() string {
	if e.cause != nil {
		return fmt.Sprintf("%s: %v", e.Code, e.cause)
	}
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

func (e *Error) Unwrap() error {
	return e.cause
}
