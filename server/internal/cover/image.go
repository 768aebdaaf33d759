package cover

import (
	"bytes"
	"errors"
	"image"
	"image/draw"
	"image/jpeg"

	"github.com/disintegration/imaging"

	"talewick/server/api"
	"talewick/server/internal/apperror"
	"talewick/server/internal/upload"
)

const (
	maxMegabytes  = 5
	maxPixelCount = 25_000_000
	jpegQuality   = 85
)

// widths holds the pixel width of each stored size. Every size is 2:3.
var widths = map[api.CoverSize]int{api.CoverSizeList: 400, api.CoverSizeDetail: 800}

// imagesBySize holds one encoded JPEG for each size.
type imagesBySize map[api.CoverSize][]byte

// renderSizes returns an upright JPEG for each size. Encoding the pixels anew drops all metadata.
func renderSizes(form upload.Form) (imagesBySize, error) {
	source, err := decodeImage(form.Content)
	if err != nil {
		return nil, err
	}
	// Cropping first keeps a very narrow image from being scaled to a huge one.
	width, height := source.Bounds().Dx(), source.Bounds().Dy()
	cropped := imaging.CropCenter(source, max(1, min(width, height*2/3)), max(1, min(height, width*3/2)))

	images := imagesBySize{}
	for size, width := range widths {
		height := width * 3 / 2
		// JPEG has no alpha channel, and transparent pixels would turn black. jpeg.Encode has a fast path for RGBA.
		opaque := image.NewRGBA(image.Rect(0, 0, width, height))
		draw.Draw(opaque, opaque.Rect, image.White, image.Point{}, draw.Src)
		draw.Draw(opaque, opaque.Rect, imaging.Resize(cropped, width, height, imaging.CatmullRom), image.Point{}, draw.Over)
		var encoded bytes.Buffer
		if err := jpeg.Encode(&encoded, opaque, &jpeg.Options{Quality: jpegQuality}); err != nil {
			return nil, err
		}
		images[size] = encoded.Bytes()
	}
	return images, nil
}

func decodeImage(content []byte) (image.Image, error) {
	damagedError := upload.NewFileError(apperror.CodeValidationFailed, "damaged", "the image is damaged")
	config, format, err := image.DecodeConfig(bytes.NewReader(content))
	switch {
	case errors.Is(err, image.ErrFormat), format != "jpeg" && format != "png":
		return nil, upload.NewFileError(apperror.CodeUnsupportedMediaType, "unsupported_format", "the file is not a JPEG or PNG image")
	case err != nil, config.Width == 0, config.Height == 0:
		return nil, damagedError
	case config.Width*config.Height > maxPixelCount:
		return nil, upload.NewFileError(apperror.CodePayloadTooLarge, "too_many_pixels", "the image exceeds 25 megapixels")
	}
	source, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return nil, damagedError
	}
	return source, nil
}
