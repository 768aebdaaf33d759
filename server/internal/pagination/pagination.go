// Package pagination encodes the sort key of a page's last row as an opaque token for keyset pagination.
package pagination

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"talewick/server/internal/apperror"
)

// PageSize is the default number of items on a page.
const PageSize = 20

// TimeKey is the sort key of a list that is ordered by a time, with the id breaking ties.
type TimeKey struct {
	At time.Time
	ID uuid.UUID
}

// EncodeToken returns the token for key. It panics if K cannot be encoded as JSON.
func EncodeToken[K any](key K) string {
	data, err := json.Marshal(key)
	if err != nil {
		panic(fmt.Errorf("encode page key of type %T: %w", key, err))
	}
	return base64.RawURLEncoding.EncodeToString(data)
}

// DecodeToken returns the key in token, or nil for the first page.
func DecodeToken[K any](token *string) (*K, error) {
	if token == nil || *token == "" {
		return nil, nil
	}
	var key K
	data, err := base64.RawURLEncoding.DecodeString(*token)
	// PostgreSQL refuses NUL in text.
	if err != nil || bytes.Contains(data, []byte(`\u0000`)) || json.Unmarshal(data, &key) != nil {
		return nil, apperror.InvalidField("page", "must be the nextPage token of a previous response")
	}
	return &key, nil
}

// SelectNewestFirst narrows query to the pageSize+1 rows that follow token, in descending order of a TimeKey's columns.
func SelectNewestFirst(query *gorm.DB, timeColumn, idColumn string, token *string, pageSize int) (*gorm.DB, error) {
	key, err := DecodeToken[TimeKey](token)
	if err != nil {
		return nil, err
	}
	if key != nil {
		query = query.Where("("+timeColumn+", "+idColumn+") < (?, ?)", key.At, key.ID)
	}
	return query.Order(timeColumn + " DESC, " + idColumn + " DESC").Limit(pageSize + 1), nil
}

// SplitPage takes the result of a query for pageSize+1 rows. The extra row shows that a next page exists.
func SplitPage[R, K any](rows []R, pageSize int, getKey func(R) K) (page []R, nextPage *string) {
	if len(rows) <= pageSize {
		return rows, nil
	}
	return rows[:pageSize], new(EncodeToken(getKey(rows[pageSize-1])))
}
