package access_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/internal/access"
)

func TestCalculateAge(t *testing.T) {
	cases := []struct {
		name, birthDate, now string
		expectedAge          int
	}{
		{"the last second before a birthday", "2008-06-15", "2026-06-14T23:59:59Z", 17},
		{"the first second of a birthday", "2008-06-15", "2026-06-15T00:00:00Z", 18},
		{"a local birthday that has not begun in UTC", "2008-06-15", "2026-06-15T08:00:00+09:00", 17},
		{"28 February for a leap-day birth", "2008-02-29", "2026-02-28T12:00:00Z", 17},
		{"1 March for a leap-day birth", "2008-02-29", "2026-03-01T00:00:00Z", 18},
		{"29 February for a leap-day birth", "2008-02-29", "2024-02-29T00:00:00Z", 16},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			birthDate, err := time.Parse(time.DateOnly, testCase.birthDate)
			require.NoError(t, err)
			now, err := time.Parse(time.RFC3339, testCase.now)
			require.NoError(t, err)

			assert.Equal(t, testCase.expectedAge, access.CalculateAge(birthDate, now))
		})
	}
}
