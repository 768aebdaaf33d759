package cover_test

import (
	"bytes"
	"context"
	"errors"
	"image"
	"image/color"
	"image/gif"
	"image/jpeg"
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"
	"time"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/cover"
	"talewick/server/internal/coverstore"
	"talewick/server/internal/httpserver"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

// exifSegment is a JPEG APP1 segment with orientation 6 and a GPS directory that names the datum.
const exifSegment = "\xFF\xE1\x00\x47Exif\x00\x00MM\x00\x2A\x00\x00\x00\x08" +
	"\x00\x02\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26\x00\x00\x00\x00" +
	"\x00\x01\x00\x12\x00\x02\x00\x00\x00\x07\x00\x00\x00\x38\x00\x00\x00\x00WGS-84\x00"

func uploadCover(user *testutil.User, content []byte) string {
	return testutil.Decode[api.CoverUploadResult](user.Upload("/covers", "cover.jpg", content, nil)).CoverKey
}

func attachCover(user *testutil.User, work model.Work, coverKey string) *testutil.Response {
	return user.Patch("/works/"+work.ID.String(), testutil.JSON{"coverKey": coverKey})
}

func decodeJPEG(t *testing.T, response *testutil.Response) image.Image {
	t.Helper()
	picture, err := jpeg.Decode(bytes.NewReader(response.RequireStatus(http.StatusOK).Body.Bytes()))
	require.NoError(t, err)
	return picture
}

func getBrightness(picture image.Image, x, y int) uint32 {
	red, _, _, _ := picture.At(x, y).RGBA()
	return red >> 8
}

func TestRotatedJPEGIsStoredUprightWithoutMetadata(t *testing.T) {
	author := testutil.NewServer(t).CreateUser()
	leftHalfBlack := imaging.Paste(imaging.New(300, 200, color.White), imaging.New(150, 200, color.Black), image.Point{})
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, leftHalfBlack, nil))

	response := author.Get("/covers/" + uploadCover(author, slices.Insert(encoded.Bytes(), 2, []byte(exifSegment)...)))

	picture := decodeJPEG(t, response)
	assert.InDelta(t, 0, getBrightness(picture, 700, 100), 8)
	assert.InDelta(t, 255, getBrightness(picture, 100, 1100), 8)
	assert.NotContains(t, response.Body.String(), "Exif")
	assert.NotContains(t, response.Body.String(), "WGS-84")
}

func TestAnyShapeIsStoredInBothSizes(t *testing.T) {
	author := testutil.NewServer(t).CreateUser()

	for _, bounds := range []image.Rectangle{image.Rect(0, 0, 50, 50), image.Rect(0, 0, 1, 20_000), image.Rect(0, 0, 20_000, 1)} {
		coverKey := uploadCover(author, testutil.EncodePNG(t, image.NewGray(bounds)))

		assert.Equal(t, image.Pt(400, 600), decodeJPEG(t, author.Get("/covers/"+coverKey+"?size=list")).Bounds().Size())
		assert.Equal(t, image.Pt(800, 1200), decodeJPEG(t, author.Get("/covers/"+coverKey)).Bounds().Size())
	}
}

func TestTransparentPixelsBecomeWhite(t *testing.T) {
	author := testutil.NewServer(t).CreateUser()

	picture := decodeJPEG(t, author.Get("/covers/"+uploadCover(author, testutil.EncodeBlankPNG(t))))

	assert.InDelta(t, 255, getBrightness(picture, 0, 0), 2)
}

func TestInvalidImageIsRefusedAndNothingIsStored(t *testing.T) {
	server := testutil.NewServer(t)
	author := server.CreateUser()
	valid := testutil.EncodeBlankPNG(t)
	var animation bytes.Buffer
	require.NoError(t, gif.Encode(&animation, image.NewGray(image.Rect(0, 0, 2, 3)), nil))
	cases := map[string]struct {
		content        []byte
		expectedStatus int
	}{
		"HEIC":               {[]byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"), 415},
		"GIF":                {animation.Bytes(), 415},
		"empty":              {[]byte{}, 415},
		"truncated":          {valid[:len(valid)-20], 400},
		"over 5 MB":          {slices.Concat(valid, make([]byte, 5<<20)), 413},
		"over 25 megapixels": {testutil.EncodePNG(t, image.NewGray(image.Rect(0, 0, 5001, 5000))), 413},
	}

	for name, testCase := range cases {
		assert.Equal(t, testCase.expectedStatus, author.Upload("/covers", "cover.jpg", testCase.content, nil).Code, name)
	}
	assert.Zero(t, server.CountRows("covers"))
}

func TestOnlyUploaderAttachesCover(t *testing.T) {
	server := testutil.NewServer(t)
	coverKey := uploadCover(server.CreateUser(), testutil.EncodeBlankPNG(t))
	other := server.CreateUser()

	attachCover(other, server.CreateWork(other), coverKey).RequireInvalidField("coverKey")
}

func TestCoverBelongsToOneWork(t *testing.T) {
	server := testutil.NewServer(t)
	author := server.CreateUser()
	coverKey := author.AttachCover(server.CreateWork(author))

	attachCover(author, server.CreateWork(author), coverKey).RequireInvalidField("coverKey")
}

func TestCoverIsVisibleToReadersOfItsWorkOnly(t *testing.T) {
	server := testutil.NewServer(t)
	author, reader := server.CreateUser(), server.CreateUser()
	work := server.CreateWork(author, testutil.AsMature)
	coverKey := uploadCover(author, testutil.EncodeBlankPNG(t))
	path := "/covers/" + coverKey

	reader.Get(path).RequireStatus(http.StatusNotFound)
	attachCover(author, work, coverKey).RequireStatus(http.StatusOK)
	reader.Get(path).RequireStatus(http.StatusNotFound)
	server.CreateUser(testutil.AsModerator).Get(path).RequireStatus(http.StatusNotFound)
	server.Publish(work, server.CreateChapter(work))
	reader.Get(path).RequireStatus(http.StatusOK)
	server.CreateUser(testutil.WithAge(17)).Get(path).RequireProblem(http.StatusForbidden, api.ErrorCodeAgeRestricted)
}

func TestCoverRevalidatesAfterAccessCheck(t *testing.T) {
	server := testutil.NewServer(t)
	author := server.CreateUser()
	path := "/covers/" + uploadCover(author, testutil.EncodeBlankPNG(t))
	revalidate := func(user *testutil.User) int {
		request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, path, nil)
		request.Header.Set("If-None-Match", author.Get(path).Header().Get("ETag"))
		return user.Do(request).Code
	}

	assert.Equal(t, http.StatusNotModified, revalidate(author))
	assert.Equal(t, http.StatusNotFound, revalidate(server.CreateUser()))
}

func isStored(t *testing.T, server *testutil.Server, coverKey string) bool {
	t.Helper()
	_, err := server.Dependencies.Covers.Get(t.Context(), coverstore.BuildObjectKey(coverKey, api.CoverSizeList))
	return err == nil
}

func TestSweepDeletesReplacedAndAbandonedCoversOnly(t *testing.T) {
	server := testutil.NewServer(t)
	author, content := server.CreateUser(), testutil.EncodeBlankPNG(t)
	work := server.CreateWork(author)
	replaced, current, abandoned := author.AttachCover(work), author.AttachCover(work), uploadCover(author, content)
	server.Clock.Advance(7 * 24 * time.Hour)
	recent := uploadCover(author, content)

	server.RunSweep(cover.DeleteUnusedSweep)

	assert.False(t, isStored(t, server, replaced) || isStored(t, server, abandoned))
	assert.True(t, isStored(t, server, current) && isStored(t, server, recent))
}

func TestSweepDeletesCoversOfDeletedAccountAtOnce(t *testing.T) {
	server := testutil.NewServer(t)
	author := server.CreateUser()
	coverKey := author.AttachCover(server.CreateWork(author))
	author.Delete("/me").RequireStatus(http.StatusNoContent)

	server.RunSweep(cover.DeleteUnusedSweep)

	assert.False(t, isStored(t, server, coverKey))
}

type failingStore struct{ coverstore.Store }

func (failingStore) Put(context.Context, string, []byte) error {
	return errors.New("connection refused")
}
func (failingStore) Delete(context.Context, string) error { return errors.New("connection refused") }

func useFailingStore(deps *httpserver.Dependencies) {
	deps.Covers = failingStore{}
}

func TestUploadIsUnavailableDuringStoreOutage(t *testing.T) {
	author := testutil.NewServer(t, useFailingStore).CreateUser()

	response := author.Upload("/covers", "cover.png", testutil.EncodeBlankPNG(t), nil)

	response.RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestSweepKeepsRowOfCoverThatStoreFailsToDelete(t *testing.T) {
	server := testutil.NewServer(t, useFailingStore)
	server.CreateUser().Upload("/covers", "cover.png", testutil.EncodeBlankPNG(t), nil).RequireStatus(http.StatusServiceUnavailable)
	server.Clock.Advance(7 * 24 * time.Hour)

	require.Error(t, server.Instance.Jobs.RunSweep(t.Context(), cover.DeleteUnusedSweep))

	assert.Equal(t, 1, server.CountRows("covers"))
}
