package manuscript_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/internal/manuscript"
)

const testStyles = `
	<w:style w:styleId="Titel"><w:name w:val="Title"/></w:style>
	<w:style w:styleId="berschrift1"><w:name w:val="heading 1"/><w:rPr><w:b/></w:rPr></w:style>
	<w:style w:styleId="Outlined"><w:pPr><w:outlineLvl w:val="0"/></w:pPr></w:style>
	<w:style w:styleId="MyChapter"><w:basedOn w:val="Outlined"/></w:style>
	<w:style w:styleId="Emphasis"><w:rPr><w:i/></w:rPr></w:style>
	<w:style w:styleId="Thought"><w:basedOn w:val="Emphasis"/></w:style>
	<w:style w:styleId="Quote"><w:rPr><w:i/></w:rPr></w:style>
	<w:style w:styleId="Cycle"><w:basedOn w:val="Cycle"/></w:style>`

func buildZIP(t testing.TB, files map[string]string) []byte {
	t.Helper()
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	for name, text := range files {
		entry, err := archive.Create(name)
		require.NoError(t, err)
		_, err = io.WriteString(entry, text)
		require.NoError(t, err)
	}
	require.NoError(t, archive.Close())
	return content.Bytes()
}

func buildPart(rootName, content string) string {
	return fmt.Sprintf(`<?xml version="1.0" encoding="UTF-8"?><w:%s xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main">%s</w:%[1]s>`, rootName, content)
}

func buildDOCX(t testing.TB, body string) []byte {
	t.Helper()
	return buildZIP(t, map[string]string{
		"word/document.xml":  buildPart("document", "<w:body>"+body+"</w:body>"),
		"word/styles.xml":    buildPart("styles", testStyles),
		"word/footnotes.xml": buildPart("footnotes", `<w:footnote w:id="2">`+buildParagraph("", buildRun("", " A *note*."))+`</w:footnote>`),
	})
}

func buildRun(properties, text string) string {
	return `<w:r><w:rPr>` + properties + `</w:rPr><w:t xml:space="preserve">` + text + `</w:t></w:r>`
}

func buildParagraph(properties, content string) string {
	return "<w:p><w:pPr>" + properties + "</w:pPr>" + content + "</w:p>"
}

func buildStyledParagraph(styleID, text string) string {
	return buildParagraph(`<w:pStyle w:val="`+styleID+`"/>`, buildRun("", text))
}

func TestDOCXParagraphContent(t *testing.T) {
	plain := func(text string) string { return buildRun("", text) }
	cases := map[string]struct{ properties, content, expected string }{
		"split italic runs": {"", buildRun("<w:i/>", "nev") + buildRun("<w:i/>", "er ") + plain("again"), "*never* again"},
		"character style, tracked deletion and literal asterisk": {
			"", buildRun(`<w:rStyle w:val="Thought"/>`, "Wait") + `<w:del><w:r><w:delText>gone</w:delText></w:r></w:del>` + plain(" 5 * 3"), `*Wait* 5 \* 3`,
		},
		"tracked insertion, move and link": {
			"", "<w:ins>" + plain("a") + "</w:ins><w:moveFrom>" + plain("x") + "</w:moveFrom><w:hyperlink>" + plain("b") + "</w:hyperlink>", "ab",
		},
		"toggles switched off":   {"", buildRun(`<w:i w:val="0"/><w:b w:val="false"/>`, "a") + plain(" ") + buildRun(`<w:b w:val="1"/>`, "b"), "a **b**"},
		"former formatting":      {"", buildRun(`<w:rPrChange><w:rPr><w:i/></w:rPr></w:rPrChange>`, "a"), "a"},
		"emphasis in italic":     {`<w:pStyle w:val="Quote"/>`, plain("a ") + buildRun(`<w:rStyle w:val="Emphasis"/>`, "b"), "*a* b"},
		"right-to-left italics":  {"", buildRun("<w:iCs/><w:rtl/>", "انتظر"), "*انتظر*"},
		"cyclic style":           {`<w:pStyle w:val="Cycle"/>`, plain("a"), "a"},
		"line break and tab":     {"", "<w:r><w:t>a</w:t><w:br/><w:t>b</w:t><w:tab/><w:t>c</w:t></w:r>", "a\n\nb\tc"},
		"field code":             {"", "<w:r><w:instrText>PAGE</w:instrText></w:r>" + plain("7"), "7"},
		"list item":              {`<w:numPr><w:numId w:val="3"/></w:numPr>`, plain("Tu viens ?"), "- Tu viens ?"},
		"automatic border":       {`<w:pBdr><w:bottom w:val="dotted"/></w:pBdr>`, plain("a"), "a\n\n* * *"},
		"empty border":           {`<w:pBdr><w:bottom w:val="nil"/></w:pBdr>`, plain("a"), "a"},
		"horizontal line":        {"", `<w:r><w:pict><v:rect o:hr="t"/></w:pict></w:r>`, "* * *"},
		"typed scene break":      {"", buildRun("<w:b/>", "***"), "* * *"},
		"footnote":               {"", plain("a") + `<w:r><w:footnoteReference w:id="2"/></w:r>`, "a[1]\n\n[1] A \\*note\\*."},
		"ruby":                   {"", "<w:r><w:ruby><w:rt>" + plain("きり") + "</w:rt><w:rubyBase>" + plain("霧") + "</w:rubyBase></w:ruby></w:r>", "霧（きり）"},
		"deleted paragraph mark": {"<w:rPr><w:del/></w:rPr>", plain("a") + "</w:p><w:p>" + plain("b"), "ab"},
		"text box appears once": {
			"", plain("a") + "<w:r><mc:Choice>" + buildParagraph("", plain("b")) + "</mc:Choice><mc:Fallback>" + buildParagraph("", plain("b")) + "</mc:Fallback></w:r>", "a\n\nb",
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			preview := parseFile(t, buildDOCX(t, buildParagraph(testCase.properties, testCase.content)))

			assert.Equal(t, chapters{{Body: testCase.expected}}, preview.Chapters)
		})
	}
}

func TestDOCXSplitsAtHeadingStylesAndLabels(t *testing.T) {
	content := buildDOCX(t, buildStyledParagraph("Titel", "Salt")+buildStyledParagraph("", "For Ana.")+
		buildStyledParagraph("berschrift1", "Dusk")+buildStyledParagraph("", "A.")+buildStyledParagraph("berschrift1", "")+
		buildStyledParagraph("MyChapter", "Dawn")+"<w:tbl><w:tr><w:tc>"+buildStyledParagraph("", "B.")+"</w:tc></w:tr></w:tbl>"+
		buildParagraph("", buildRun("<w:b/>", "CHAPTER THREE"))+buildStyledParagraph("", "C."))

	preview := parseFile(t, content)

	assert.Equal(t, "Salt", preview.Title)
	assert.Equal(t, chapters{{Body: "For Ana."}, {Title: "Dusk", Body: "A."}, {Title: "Dawn", Body: "B."}, {Title: "CHAPTER THREE", Body: "C."}}, preview.Chapters)
}

func TestDOCXMainPartIsFoundThroughRelationships(t *testing.T) {
	content := buildZIP(t, map[string]string{
		"_rels/.rels":        `<Relationships><Relationship Type="http://purl.oclc.org/ooxml/officeDocument/relationships/officeDocument" Target="/word/document2.xml"/></Relationships>`,
		"word/document2.xml": "\uFEFF" + buildPart("document", buildStyledParagraph("", "A.")),
	})

	assert.Equal(t, chapters{{Body: "A."}}, parseFile(t, content).Chapters)
}

// BenchmarkParseDOCX uses chapters of 4,000 words in paragraphs of 40, with the run properties that Word writes.
func BenchmarkParseDOCX(b *testing.B) {
	const font = `<w:rFonts w:ascii="Garamond" w:hAnsi="Garamond"/><w:sz w:val="24"/><w:lang w:val="en-GB"/>`
	const thirteenWords = "The keeper wrote down every ship that passed the point before the storm. "
	paragraph := buildParagraph(`<w:spacing w:line="480"/><w:ind w:firstLine="720"/>`,
		buildRun(font, thirteenWords)+buildRun(font+"<w:i/>", "Never. ")+buildRun(font, thirteenWords)+buildRun(font, thirteenWords))
	chapter := buildStyledParagraph("berschrift1", "Dusk") + strings.Repeat(paragraph, 100)

	for _, wordCount := range []int{200_000, 2_000_000} {
		content := buildDOCX(b, strings.Repeat(chapter, wordCount/4000))
		b.Run(fmt.Sprintf("words=%d", wordCount), func(b *testing.B) {
			b.ReportAllocs()
			for b.Loop() {
				_, err := manuscript.Parse("novel.docx", content, "")
				require.NoError(b, err)
			}
		})
	}
}
