package apperror

import (
	"errors"
	"net/http"

	"gorm.io/gorm"

	"talewick/server/internal/database"
)

// Classify returns the client's view of any error. An unknown error reveals nothing about its cause.
func Classify(err error) *Error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		err = FromBodyRead(err)
	}
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError
	}
	switch {
	// A foreign key fails when the referenced row was deleted after the handler had checked it.
	case errors.Is(err, gorm.ErrRecordNotFound), database.IsForeignKeyViolation(err):
		return NotFound("resource")
	case database.IsTransient(err):
		return Unavailable(err)
	default:
		return &Error{Code: CodeInternalError, Detail: "an internal error occurred", cause: err}
	}
}

// HasCode reports whether err is classified as code.
func HasCode(err error, code Code) bool {
	return err != nil && Classify(err).Code == code
}
