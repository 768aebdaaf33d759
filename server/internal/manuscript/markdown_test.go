package manuscript_test

import (
	"bytes"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/yuin/goldmark"
	"pgregory.net/rapid"

	"talewick/server/api"
	"talewick/server/internal/manuscript"
	"talewick/server/internal/prose"
)

// textFragments holds what the importer or Markdown could mistake for structure.
var textFragments = []string{
	"word", "雾", "قال", " ", "  ", "\t", "*", "**", "_a", "#", "## ", "- ", "---", "* * *", "===", "1. ", "> ", "<b>", "[a](b)", "`", "&copy;",
	"⁂", "~~~", `\*`, `\\`, `\n`, "Chapter 12", "Prologue", "第一章", ".",
}

func generateText(fragments []string) *rapid.Generator[string] {
	return rapid.Map(rapid.SliceOfN(rapid.SampledFrom(fragments), 0, 10), func(parts []string) string {
		return strings.TrimSpace(strings.Join(parts, ""))
	})
}

func drawChapters(t *rapid.T, extraBodyFragments ...string) chapters {
	bodyFragments := append(append([]string{"\n", "\n\n"}, extraBodyFragments...), textFragments...)
	return rapid.SliceOfN(rapid.Custom(func(t *rapid.T) api.ImportedChapter {
		return api.ImportedChapter{Title: generateText(textFragments).Draw(t, "title"), Body: generateText(bodyFragments).Draw(t, "body")}
	}), 1, 5).Draw(t, "chapters")
}

func newBook(title string, bookChapters chapters) manuscript.Book {
	return manuscript.Book{Title: title, Chapters: func(yield func(manuscript.BookChapter, error) bool) {
		for _, chapter := range bookChapters {
			if !yield(manuscript.BookChapter{Title: chapter.Title, Body: chapter.Body}, nil) {
				return
			}
		}
	}}
}

func exportAndImport(t *rapid.T, book manuscript.Book) api.ImportPreview {
	var exported bytes.Buffer
	require.NoError(t, manuscript.WriteMarkdown(&exported, book))
	preview, err := manuscript.Parse("export.md", exported.Bytes(), "")
	require.NoError(t, err)
	return preview
}

func TestImportingMarkdownExportGivesSameChapters(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		title := generateText(textFragments).Filter(func(title string) bool { return title != "" }).Draw(t, "workTitle")
		expected := drawChapters(t)

		preview := exportAndImport(t, newBook(title, expected))

		require.Equal(t, title, preview.Title)
		require.Equal(t, expected, preview.Chapters)
	})
}

// An escape that the body format does not need, such as `\<`, can be removed or added without changing what readers see.
func TestImportingMarkdownExportKeepsRenderingOfRedundantEscapes(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		expected := drawChapters(t, `\`, `\-`, "_", "___", "\r\n")

		preview := exportAndImport(t, newBook("Salt", expected))

		require.Len(t, preview.Chapters, len(expected))
		for index, chapter := range expected {
			require.Equal(t, prose.Parse(chapter.Body), prose.Parse(preview.Chapters[index].Body))
		}
	})
}

func TestMarkdownExportStaysTextInOtherReaders(t *testing.T) {
	var exported, rendered bytes.Buffer
	body := "- Tu *viens* ?\n# <b>\n1. [a](b) &copy;"

	require.NoError(t, manuscript.WriteMarkdown(&exported, newBook("Ash", chapters{{Title: "Salt & <Smoke>", Body: body}})))

	require.NoError(t, goldmark.Convert(exported.Bytes(), &rendered))
	assert.Equal(t, "<h1>Ash</h1>\n<h2>Salt &amp; &lt;Smoke&gt;</h2>\n<p>- Tu <em>viens</em> ?<br>\n# &lt;b&gt;<br>\n1. [a](b) &amp;copy;</p>\n", rendered.String())
}
