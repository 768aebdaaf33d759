// Package manuscript imports DOCX, Markdown and text files as chapters, and exports works as EPUB and Markdown.
package manuscript

import (
	"bytes"
	"net/http"
	"path"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/htmlindex"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"talewick/server/api"
	"talewick/server/internal/apperror"
	"talewick/server/internal/model"
	"talewick/server/internal/upload"
)

const compoundFileSignature = "\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1"

// Parse splits a file into chapters. The content selects the format, because file names are unreliable.
// encodingLabel is a WHATWG label for a text file without a byte order mark, or empty for UTF-8.
func Parse(fileName string, content []byte, encodingLabel string) (api.ImportPreview, error) {
	document, err := readDocument(content, encodingLabel)
	if err != nil {
		return api.ImportPreview{}, err
	}
	title, chapters, err := document.splitChapters()
	if err != nil {
		return api.ImportPreview{}, err
	}
	if title == "" {
		title = toStorableText(strings.TrimSuffix(fileName, path.Ext(fileName)))
	}
	return api.ImportPreview{Title: truncate(title, model.MaxWorkTitleLength), Format: document.format, Chapters: chapters}, nil
}

func readDocument(content []byte, encodingLabel string) (*outline, error) {
	switch {
	case bytes.HasPrefix(content, []byte("PK\x03\x04")):
		return readDOCX(content)
	case bytes.HasPrefix(content, []byte("%PDF-")):
		return nil, upload.NewFileError(apperror.CodeUnsupportedMediaType, "pdf", "PDF files are not supported")
	case bytes.HasPrefix(content, []byte(compoundFileSignature)):
		return nil, upload.NewFileError(apperror.CodeUnsupportedMediaType, "legacy_doc", ".doc files and password-protected Word files are not supported")
	case bytes.HasPrefix(content, []byte(`{\rtf`)), isKnownBinaryFormat(content):
		return nil, newUnsupportedFormatError()
	}
	text, err := decodeText(content, encodingLabel)
	if err != nil {
		return nil, err
	}
	return readText(text), nil
}

// isKnownBinaryFormat also requires a NUL, because some signatures are ordinary words, such as "BM" and "ID3".
func isKnownBinaryFormat(content []byte) bool {
	mediaType := http.DetectContentType(content)
	return !strings.HasPrefix(mediaType, "text/") && mediaType != "application/octet-stream" && bytes.IndexByte(content, 0) >= 0
}

func decodeText(content []byte, encodingLabel string) (string, error) {
	decoder := encoding.UTF8Validator
	if encodingLabel != "" {
		chosenEncoding, err := htmlindex.Get(encodingLabel)
		// WHATWG maps some labels, such as iso-2022-kr, to a decoder that replaces the whole file with U+FFFD.
		if err != nil || chosenEncoding == encoding.Replacement {
			return "", apperror.InvalidField("encoding", "encoding is not the WHATWG label of a supported encoding")
		}
		decoder = chosenEncoding.NewDecoder()
	}
	decoded, _, err := transform.Bytes(unicode.BOMOverride(decoder), content)
	// UTF-16 without a byte order mark can be valid UTF-8 that is full of NULs. A stray NUL is dropped.
	if nulCount := bytes.Count(decoded, []byte{0}); err != nil || nulCount > 1+len(decoded)/100 {
		return "", apperror.New(apperror.CodeEncodingRequired, "the file is not Unicode text; name its encoding in the encoding field")
	}
	// BOMOverride does not validate the text after a UTF-8 byte order mark.
	return toStorableText(string(decoded)), nil
}

// toStorableText replaces invalid UTF-8 and removes NUL, which the API refuses in a work or a chapter.
func toStorableText(text string) string {
	return strings.ReplaceAll(strings.ToValidUTF8(text, "\uFFFD"), "\x00", "")
}
