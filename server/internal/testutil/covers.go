package testutil

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/model"
)

// EncodePNG returns picture as a PNG file.
func EncodePNG(t testing.TB, picture image.Image) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, picture))
	return content.Bytes()
}

// EncodeBlankPNG returns a small, transparent 2:3 image.
func EncodeBlankPNG(t testing.TB) []byte {
	t.Helper()
	return EncodePNG(t, image.NewNRGBA(image.Rect(0, 0, 20, 30)))
}

// AttachCover uploads a blank cover, makes it the cover of work and returns its key.
func (c *Client) AttachCover(work model.Work) string {
	c.server.t.Helper()
	coverKey := Decode[api.CoverUploadResult](c.Upload("/covers", "cover.png", EncodeBlankPNG(c.server.t), nil)).CoverKey
	c.Patch("/works/"+work.ID.String(), JSON{"coverKey": coverKey}).RequireStatus(http.StatusOK)
	return coverKey
}
