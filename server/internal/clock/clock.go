// Package clock is the source of the current time for every rule, so that tests can set it.
package clock

import "time"

// Clock reports the current time in UTC.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now truncates to microseconds, so that a time is unchanged by a round trip through PostgreSQL.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
