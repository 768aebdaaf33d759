package model

import "github.com/google/uuid"

// NewIDArray returns ids as one parameter for ANY(?::uuid[]), so that every length shares a prepared statement.
func NewIDArray(ids []uuid.UUID) TextArray[string] {
	return uuid.UUIDs(ids).Strings()
}
