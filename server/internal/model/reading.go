package model

import (
	"time"

	"github.com/google/uuid"
)

// LibraryEntry is a work that a user saved.
type LibraryEntry struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	WorkID       uuid.UUID `gorm:"primaryKey"`
	SavedAt      time.Time
	LastOpenedAt time.Time
}

// ReadingProgress is a user's position in a work. Its times come from the device.
type ReadingProgress struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	WorkID       uuid.UUID `gorm:"primaryKey"`
	ChapterID    uuid.UUID
	ChapterIndex int
	OffsetPct    float64
	AnchorText   string
	UpdatedAt    time.Time `gorm:"autoUpdateTime:false"`
	// MovedAt is nil when it equals UpdatedAt.
	MovedAt *time.Time
}

// TableName implements GORM's Tabler, because the default would be "reading_progresses".
func (ReadingProgress) TableName() string { return "reading_progress" }

// Rating is one user's rating of a work.
type Rating struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	WorkID    uuid.UUID `gorm:"primaryKey"`
	Stars     float64
	UpdatedAt time.Time
}

// ReadEvent records that a reader opened a chapter on a UTC day. ReaderID is nil once the account is deleted.
type ReadEvent struct {
	WorkID    uuid.UUID
	ChapterID uuid.UUID
	ReaderID  *uuid.UUID
	Day       time.Time
}
