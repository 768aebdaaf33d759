package manuscript

import (
	"talewick/server/internal/apperror"
	"talewick/server/internal/upload"
)

func newUnsupportedFormatError() error {
	return upload.NewFileError(apperror.CodeUnsupportedMediaType, "unsupported_format", "the file is not DOCX, Markdown or plain text")
}

func newDamagedFileError() error {
	return upload.NewFileError(apperror.CodeValidationFailed, "damaged", "the DOCX file is damaged")
}

func newTooManyChaptersError() error {
	return upload.NewFileError(apperror.CodeValidationFailed, "too_many_chapters", "the file has more than 5,000 chapters")
}
