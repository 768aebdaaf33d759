// Package coverstore stores cover images by key.
package coverstore

import (
	"context"
	"errors"

	"talewick/server/api"
)

// ErrNotFound is returned by Store.Get for a key that has no object.
var ErrNotFound = errors.New("cover object not found")

// Store holds JPEG images. Delete succeeds for a key that has no object.
type Store interface {
	Put(ctx context.Context, key string, data []byte) error
	Get(ctx context.Context, key string) ([]byte, error)
	Delete(ctx context.Context, key string) error
}

// BuildObjectKey returns the key under which one size of a cover is stored.
func BuildObjectKey(coverKey string, size api.CoverSize) string {
	return coverKey + "-" + string(size) + ".jpg"
}
