// Package fakecover stores covers in a local directory, in place of S3.
package fakecover

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"talewick/server/internal/coverstore"
)

// Store is a coverstore.Store with one file per key.
type Store struct{ directory string }

// NewStore creates directory if it does not exist.
func NewStore(directory string) (*Store, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create cover directory: %w", err)
	}
	return &Store{directory: directory}, nil
}

// Put implements coverstore.Store.
func (store *Store) Put(_ context.Context, key string, data []byte) error {
	return os.WriteFile(store.getPath(key), data, 0o600)
}

// Get implements coverstore.Store.
func (store *Store) Get(_ context.Context, key string) ([]byte, error) {
	data, err := os.ReadFile(store.getPath(key))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, coverstore.ErrNotFound
	}
	return data, err
}

// Delete implements coverstore.Store.
func (store *Store) Delete(_ context.Context, key string) error {
	if err := os.Remove(store.getPath(key)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

func (store *Store) getPath(key string) string {
	return filepath.Join(store.directory, filepath.Base(key))
}
