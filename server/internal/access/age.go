package access

import "time"

const (
	// MinimumAge is the age below which onboarding is refused.
	MinimumAge = 16
	// AdultAge is the age from which Mature works are readable.
	AdultAge = 18
)

// CalculateAge returns the full years between birthDate and the UTC date of now.
// AddDate normalizes 29 February to 1 March in other years, which is when that birthday counts.
func CalculateAge(birthDate, now time.Time) int {
	age := now.UTC().Year() - birthDate.Year()
	if birthDate.AddDate(age, 0, 0).After(now) {
		age--
	}
	return age
}
