package coverstore_test

import (
	"net/http/httptest"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/internal/coverstore"
)

func newS3Store(t *testing.T, bucket string) *coverstore.S3Store {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("covers"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return coverstore.NewS3Store(coverstore.S3Config{
		Bucket: bucket, Region: "us-east-1", Endpoint: server.URL, AccessKeyID: "id", SecretAccessKey: "secret",
	})
}

func TestS3StoreReturnsStoredObject(t *testing.T) {
	store := newS3Store(t, "covers")
	require.NoError(t, store.Put(t.Context(), "a.jpg", []byte("image")))

	data, err := store.Get(t.Context(), "a.jpg")

	require.NoError(t, err)
	assert.Equal(t, "image", string(data))
}

func TestS3StoreReportsDeletedObjectAsNotFound(t *testing.T) {
	store := newS3Store(t, "covers")
	require.NoError(t, store.Put(t.Context(), "a.jpg", []byte("image")))
	require.NoError(t, store.Delete(t.Context(), "a.jpg"))

	_, err := store.Get(t.Context(), "a.jpg")

	assert.ErrorIs(t, err, coverstore.ErrNotFound)
}

func TestS3StoreDeleteAcceptsMissingObject(t *testing.T) {
	assert.NoError(t, newS3Store(t, "covers").Delete(t.Context(), "missing.jpg"))
}

func TestS3StoreDistinguishesMissingBucketFromMissingObject(t *testing.T) {
	_, err := newS3Store(t, "other").Get(t.Context(), "a.jpg")

	require.Error(t, err)
	assert.NotErrorIs(t, err, coverstore.ErrNotFound)
}
