package model

import (
	"time"

	"github.com/google/uuid"

	"talewick/server/api"
)

// The limits of a work. Lengths count code points.
const (
	MaxWorkTitleLength    = 120
	MaxChapterCount       = 5000
	MaxChapterTitleLength = 200
	MaxChapterBodyLength  = 500_000
)

// Work is a story's metadata. The rating and save counters are read-only, because triggers maintain them.
type Work struct {
	ID                       uuid.UUID
	AuthorID                 uuid.UUID
	Title                    string
	Summary                  string
	Category                 *api.Category
	Language                 *api.Language
	ContentRating            *api.ContentRating
	Warnings                 TextArray[api.Warning]
	CoverKey                 *string
	Completion               api.Completion
	Visibility               api.Visibility
	VisibilityBeforeTakedown *api.Visibility
	FirstPublishedAt         *time.Time
	LastChapterPublishedAt   *time.Time
	PublishedChapterCount    int
	PublishedWordCount       int
	RatingSum                float64 `gorm:"->"`
	RatingCount              int     `gorm:"->"`
	SaveCount                int     `gorm:"->"`
	CreatedAt                time.Time
	UpdatedAt                time.Time
	DeletedAt                *time.Time
}

// Chapter holds the working copy (Title, Body) and the published copy (the Published fields).
type Chapter struct {
	ID                 uuid.UUID
	WorkID             uuid.UUID
	Index              int
	Title              string
	Body               string
	WordCount          int
	Revision           int
	BodySamples        TextArray[string]
	SnapshotAt         *time.Time
	Published          bool
	PublishedAt        *time.Time
	PublishedRevision  *int
	PublishedTitle     string
	PublishedBody      string
	PublishedWordCount int
	PublishedHash      string
	UpdatedAt          time.Time
	DeletedAt          *time.Time
}

// ChapterMutation is the result of an accepted push.
type ChapterMutation struct {
	ChapterID  uuid.UUID `gorm:"primaryKey"`
	MutationID uuid.UUID `gorm:"primaryKey"`
	Revision   int
	CreatedAt  time.Time
}

// ChapterVersion is a snapshot in a chapter's version history.
type ChapterVersion struct {
	ID        uuid.UUID
	ChapterID uuid.UUID
	Revision  *int
	Title     string
	Body      string
	WordCount int
	Reason    api.VersionReason
	CreatedAt time.Time
}

// ChapterSchedule is the text of a chapter that is due to be published at ScheduledAt.
type ChapterSchedule struct {
	ChapterID   uuid.UUID `gorm:"primaryKey"`
	WorkID      uuid.UUID
	ScheduledAt time.Time
	Revision    int
	Title       string
	Body        string
}

// PublicationRecord documents one change of what readers can see.
type PublicationRecord struct {
	ID              uuid.UUID
	WorkID          uuid.UUID
	ChapterID       *uuid.UUID
	ChapterTitle    *string
	Action          api.PublicationAction
	RightsConfirmed bool
	At              time.Time
	ContentHash     string
}

// Cover is an uploaded image. UploaderID is nil once the uploader's account is deleted.
type Cover struct {
	Key        string `gorm:"primaryKey"`
	UploaderID *uuid.UUID
	CreatedAt  time.Time
}
