// Package model maps the database's tables to GORM structs. Enumerations come from the API contract.
package model

import (
	"database/sql/driver"

	"github.com/lib/pq"
)

// TextArray maps a PostgreSQL text[] to a slice of a string type. A nil slice is stored as an empty array.
type TextArray[T ~string] []T

// Scan implements sql.Scanner.
func (a *TextArray[T]) Scan(source any) error {
	var values pq.StringArray
	if err := values.Scan(source); err != nil {
		return err
	}
	*a = make(TextArray[T], len(values))
	for index, value := range values {
		(*a)[index] = T(value)
	}
	return nil
}

// Value implements driver.Valuer.
func (a TextArray[T]) Value() (driver.Value, error) {
	values := make(pq.StringArray, len(a))
	for index, value := range a {
		values[index] = string(value)
	}
	return values.Value()
}

// GormDataType keeps GORM from treating the slice as an association.
func (TextArray[T]) GormDataType() string { return "text[]" }
