package manuscript_test

import (
	"bytes"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/htmlindex"

	"talewick/server/api"
	"talewick/server/internal/testutil"
)

func TestImportPreviewsDOCXAndStoresNothing(t *testing.T) {
	server := testutil.NewServer(t)
	content, err := os.ReadFile("testdata/lighthouse.docx")
	require.NoError(t, err)

	preview := testutil.Decode[api.ImportPreview](server.CreateUser().Upload("/imports", "misnamed.txt", content, nil))

	assert.Equal(t, "The Lighthouse Ledger", preview.Title)
	assert.Equal(t, api.ImportFormatDocx, preview.Format)
	require.Len(t, preview.Chapters, 3)
	assert.Equal(t, "The keeper wrote down every ship, and she *never* crossed one out.", preview.Chapters[0].Body)
	assert.Zero(t, server.CountRows("works"))
}

func TestLegacyEncodingIsAskedForAndThenExact(t *testing.T) {
	author := testutil.NewServer(t).CreateUser()

	for label, expected := range map[string]api.ImportedChapter{
		"windows-1252": {Title: "Chapter 1", Body: strings.Repeat("ASCII ", 200) + "Señal – “ya”"},
		"gb18030":      {Title: "第一章 雾", Body: "灯塔。"},
		"utf-16le":     {Title: "Chapter 1", Body: "No byte order mark."},
	} {
		textEncoding, err := htmlindex.Get(label)
		require.NoError(t, err)
		content := encodeText(t, textEncoding, expected.Title+"\r\n"+expected.Body)

		author.Upload("/imports", "draft.txt", content, nil).RequireProblem(http.StatusBadRequest, api.ErrorCodeEncodingRequired)
		preview := testutil.Decode[api.ImportPreview](author.Upload("/imports", "draft.txt", content, map[string]string{"encoding": label}))

		assert.Equal(t, chapters{expected}, preview.Chapters)
	}
}

func TestUnknownEncodingLabelIsRefused(t *testing.T) {
	author := testutil.NewServer(t).CreateUser()

	author.Upload("/imports", "draft.txt", []byte("Text."), map[string]string{"encoding": "ansi"}).RequireInvalidField("encoding")
}

func TestLabelOfReplacementEncodingIsRefused(t *testing.T) {
	author := testutil.NewServer(t).CreateUser()

	author.Upload("/imports", "draft.txt", []byte("Text."), map[string]string{"encoding": "iso-2022-kr"}).RequireInvalidField("encoding")
}

func TestRefusedFileNamesCause(t *testing.T) {
	author := testutil.NewServer(t).CreateUser()
	docx := buildDOCX(t, buildStyledParagraph("", "A."))
	cases := map[string]struct {
		content        []byte
		expectedStatus int
		expectedCause  string
	}{
		"PDF":             {[]byte("%PDF-1.7\n"), 415, "pdf"},
		"old Word file":   {[]byte("\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1\x00"), 415, "legacy_doc"},
		"RTF":             {[]byte(`{\rtf1 Text}`), 415, "unsupported_format"},
		"image":           {[]byte("\x89PNG\r\n\x1A\n\x00\x00"), 415, "unsupported_format"},
		"OpenDocument":    {buildZIP(t, map[string]string{"content.xml": "<a/>"}), 415, "unsupported_format"},
		"truncated ZIP":   {docx[:len(docx)/2], 400, "damaged"},
		"malformed XML":   {buildDOCX(t, "<w:p><w:r>"), 400, "damaged"},
		"deep nesting":    {buildDOCX(t, strings.Repeat("<a>", 200)+strings.Repeat("</a>", 200)), 400, "damaged"},
		"empty file":      {[]byte{}, 400, "empty"},
		"DOCX of no text": {buildDOCX(t, "<w:p/>"), 400, "empty"},
		"5,001 chapters":  {bytes.Repeat([]byte("Chapter 1\nA.\n"), 5001), 400, "too_many_chapters"},
		"101 MB unpacked": {buildDOCX(t, strings.Repeat(" ", 101<<20)), 413, "unpacked_too_large"},
	}
	for name, testCase := range cases {
		problem := testutil.DecodeProblem(author.Upload("/imports", "draft.docx", testCase.content, nil))

		assert.Equal(t, testCase.expectedStatus, problem.Status, name)
		require.NotNil(t, problem.FieldErrors, name)
		assert.Equal(t, &testCase.expectedCause, (*problem.FieldErrors)[0].Code, name)
	}
}

func TestFilePastTwentyMegabytesIsRefused(t *testing.T) {
	author := testutil.NewServer(t).CreateUser()

	response := author.Upload("/imports", "draft.txt", bytes.Repeat([]byte("a"), 20<<20+1), nil)

	assert.Contains(t, *response.RequireProblem(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge).Detail, "20 MB")
}
