// Package coverstore stores cover images by key.
package coverstore

import (
	"context"
	"errors"
)

// ErrNotFound is returned by Store.Get for a key that has no object.
var ErrNotFound = errors.New("cover object not found")

// Store holds JPEG images. Delete succeeds for a key that has no object.
type Store interface {
	Put(ctx context.Context, key string, data []byte) error
	Get(ctx context.Context, key string) ([]byte, error)
	Delete(ctx context.Context, key string) error
}
