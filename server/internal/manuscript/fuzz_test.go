package manuscript_test

import (
	"errors"
	"os"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"talewick/server/internal/apperror"
	"talewick/server/internal/manuscript"
	"talewick/server/internal/model"
)

// requireStorablePreview checks that content is refused as a client error or gives text that a push accepts.
func requireStorablePreview(t *testing.T, fileName string, content []byte, encodingLabel string) {
	t.Helper()
	preview, err := manuscript.Parse(fileName, content, encodingLabel)
	if err != nil {
		_, isClientError := errors.AsType[*apperror.Error](err)
		require.True(t, isClientError, "error: %v", err)
		return
	}
	requireStorable := func(text string, maxLength int) {
		require.True(t, utf8.ValidString(text) && !strings.Contains(text, "\x00"), "text: %q", text)
		require.LessOrEqual(t, utf8.RuneCountInString(text), maxLength)
	}
	requireStorable(preview.Title, model.MaxWorkTitleLength)
	require.NotEmpty(t, preview.Chapters)
	for _, chapter := range preview.Chapters {
		requireStorable(chapter.Title, model.MaxChapterTitleLength)
		requireStorable(chapter.Body, model.MaxChapterBodyLength)
	}
}

func FuzzParse(f *testing.F) {
	docx, err := os.ReadFile("testdata/lighthouse.docx")
	require.NoError(f, err)
	f.Add("draft.docx", docx, "")
	f.Add("draft.txt", []byte("# Salt\n\n## *Dusk*\n\n\\- A  \nB\n\n___\n##\n"), "")
	f.Add("draft.txt", []byte("Salt\r\n====\r\nCHAPTER ONE\r\nSe\xF1al\r\n#\r\n"), "windows-1252")
	f.Add("draft.txt", []byte("\xFF\xFEA\x00\n\x00"), "gb18030")
	f.Add("draft.txt", []byte("\xEF\xBB\xBFSe\xF1al."), "")
	f.Add("dra\x00ft\xFF.txt", []byte("No title."), "")
	f.Fuzz(requireStorablePreview)
}

// FuzzParseDOCXBody mutates the XML, because a mutated ZIP file rarely passes its checksum.
func FuzzParseDOCXBody(f *testing.F) {
	f.Add(buildStyledParagraph("berschrift1", "Dusk") + buildParagraph("", buildRun("<w:i/>", "a, ")+buildRun("<w:b/>", "*b")))
	f.Add(buildParagraph(`<w:outlineLvl w:val="1"/>`, `<w:r><w:br/><w:ruby><w:rt/></w:ruby><w:footnoteReference w:id="2"/></w:r>`))
	f.Fuzz(func(t *testing.T, body string) {
		requireStorablePreview(t, "draft.docx", buildDOCX(t, body), "")
	})
}
