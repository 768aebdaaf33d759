package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
)

const (
	sqlStateForeignKeyViolation = "23503"
	sqlStateUniqueViolation     = "23505"
	sqlStateReadOnlyTransaction = "25006"
)

// The SQLSTATE classes for connection failures, deadlocks, exhausted resources, and timeouts or shutdowns.
var transientClasses = []string{"08", "40", "53", "57"}

var connectionErrors = []error{
	driver.ErrBadConn, sql.ErrConnDone, sql.ErrTxDone, pgconn.ErrConnClosed, io.ErrUnexpectedEOF, context.Canceled,
}

// IsUniqueViolation reports whether err violates the named unique constraint or index.
func IsUniqueViolation(err error, constraint string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == sqlStateUniqueViolation && pgError.ConstraintName == constraint
}

// IsForeignKeyViolation reports whether err violates any foreign key.
func IsForeignKeyViolation(err error) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == sqlStateForeignKeyViolation
}

// IsTransient reports whether the statement that failed with err can succeed when it is repeated later.
func IsTransient(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		// A former primary refuses writes during a failover.
		return slices.Contains(transientClasses, pgError.Code[:2]) || pgError.Code == sqlStateReadOnlyTransaction
	}
	if _, ok := errors.AsType[net.Error](err); ok {
		return true
	}
	return slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}
