// Package upload reads a multipart form that has one file.
package upload

import (
	"errors"
	"io"
	"mime/multipart"

	"talewick/server/internal/apperror"
)

const (
	fileFieldName     = "file"
	maxFieldByteCount = 1024
	maxPartCount      = 10
)

// Form is the "file" part and the other fields of a request.
type Form struct {
	FileName string
	Content  []byte
	Fields   map[string]string
}

func readForm(reader *multipart.Reader, maxMegabytes int) (Form, error) {
	form := Form{Fields: map[string]string{}}
	for partCount := 0; ; partCount++ {
		part, err := reader.NextPart()
		// A truncated body wraps io.EOF, and the end of the form is io.EOF itself.
		if errors.Is(err, io.EOF) && errors.Unwrap(err) == nil {
			break
		}
		if err != nil {
			return Form{}, apperror.FromBodyRead(err)
		}
		if partCount == maxPartCount {
			return Form{}, apperror.New(apperror.CodeValidationFailed, "the form has more than %d parts", maxPartCount)
		}
		if err := form.readPart(part, maxMegabytes); err != nil {
			return Form{}, err
		}
	}
	if form.Content == nil {
		return Form{}, apperror.InvalidField(fileFieldName, "file is required")
	}
	return form, nil
}

// NewFileError reports a refused file. The app maps cause to user text.
func NewFileError(code apperror.Code, cause, message string) error {
	fieldErrors := []apperror.FieldError{{Field: fileFieldName, Message: message, Code: cause}}
	return apperror.New(code, "%s", message).WithExtension("fieldErrors", fieldErrors)
}

func (form *Form) readPart(part *multipart.Part, maxMegabytes int) error {
	isFile := part.FormName() == fileFieldName
	maxByteCount := maxFieldByteCount
	if isFile {
		maxByteCount = maxMegabytes << 20
	}
	content, err := io.ReadAll(io.LimitReader(part, int64(maxByteCount)+1))
	switch {
	case err != nil:
		return apperror.FromBodyRead(err)
	case !isFile:
		form.Fields[part.FormName()] = string(content)
	case len(content) > maxByteCount:
		return apperror.New(apperror.CodePayloadTooLarge, "the file exceeds %d MB", maxMegabytes)
	default:
		form.FileName, form.Content = part.FileName(), content
	}
	return nil
}
