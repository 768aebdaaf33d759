package manuscript_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"

	"talewick/server/api"
	"talewick/server/internal/manuscript"
	"talewick/server/internal/model"
)

type chapters = []api.ImportedChapter

func parseFile(t *testing.T, content []byte) api.ImportPreview {
	t.Helper()
	preview, err := manuscript.Parse("draft.txt", content, "")
	require.NoError(t, err)
	return preview
}

func encodeText(t *testing.T, textEncoding encoding.Encoding, text string) []byte {
	t.Helper()
	content, err := textEncoding.NewEncoder().Bytes([]byte(text))
	require.NoError(t, err)
	return content
}

func TestEveryUnicodeEncodingAndLineEndingGivesSameChapters(t *testing.T) {
	text := "Chapter 1\n\nSeñal – “ya” 🌙\nSecond line.\n\n第二章 雾\n\n灯塔。\n"
	expected := chapters{{Title: "Chapter 1", Body: "Señal – “ya” 🌙\nSecond line."}, {Title: "第二章 雾", Body: "灯塔。"}}

	for _, textEncoding := range []encoding.Encoding{
		unicode.UTF8, unicode.UTF8BOM, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), unicode.UTF16(unicode.BigEndian, unicode.UseBOM),
	} {
		for _, lineEnding := range []string{"\n", "\r\n", "\r"} {
			content := encodeText(t, textEncoding, strings.ReplaceAll(text, "\n", lineEnding))

			assert.Equal(t, expected, parseFile(t, content).Chapters, "%v %q", textEncoding, lineEnding)
		}
	}
}

func TestChapterLabelStartsChapter(t *testing.T) {
	for _, label := range []string{
		"Chapter 12", "CHAPTER ONE", "Chapter Twenty-One", "Chapter IV.", "chapter 3", "Chapter7", "Chapter 1: The End.", "Chapter 2 - Salt",
		"Chapter 3 The Well", "Chapter 4. In Which We Wait.", "CHAPTER THE FIRST", "Capítulo 3", "Capítulo treinta y uno", "Chapitre premier",
		"3. Kapitel", "Глава 5", "الفصل الحادي عشر", "Prologue", "Epilogue: After", "Part Two", "第一章", "第12話 霧の朝", "제3장", "プロローグ",
	} {
		preview := parseFile(t, []byte("Before.\n\n  "+label+"\n\nAfter."))

		assert.Equal(t, chapters{{Body: "Before."}, {Title: label, Body: "After."}}, preview.Chapters)
	}
}

func TestSentenceAboutChapterStartsNoChapter(t *testing.T) {
	for _, line := range []string{
		"Chapter one was the hardest to write.", "Chapter 12 had been torn out", "Chapter closed.", "chapter 12.", "Chapter and verse",
		"Prologue or not, she read it.", "Part of her stayed", "Babi", "第一章写完了，他睡了。", "# ",
	} {
		assert.Len(t, parseFile(t, []byte("Before.\n"+line+"\nAfter.")).Chapters, 1, line)
	}
}

func TestTextStructure(t *testing.T) {
	cases := map[string]struct {
		text, expectedTitle string
		expected            chapters
	}{
		"title and dedication above the first chapter are kept": {
			"THE SALT ROAD\n\nFor Ana.\n\nCHAPTER ONE\nText.", "THE SALT ROAD",
			chapters{{Body: "THE SALT ROAD\n\nFor Ana."}, {Title: "CHAPTER ONE", Body: "Text."}},
		},
		"text without chapters is one chapter, titled after the file": {
			"\n\n\tShe *ran*,\nand ran.\n\nEnd.\n", "draft", chapters{{Body: "\tShe *ran*,\nand ran.\n\nEnd."}},
		},
		"trailing spaces and a stray NUL are dropped": {
			"Chapter\u00A01 \nA\x00. \n \nB.", "draft", chapters{{Title: "Chapter 1", Body: "A.\n\nB."}},
		},
		"table of contents stays text": {
			"Contents.\nPrologue\nChapter 1: Salt 3\n\nPrologue\nA.\nChapter 1: Salt\nB.", "draft",
			chapters{{Body: "Contents.\nPrologue\nChapter 1: Salt 3"}, {Title: "Prologue", Body: "A."}, {Title: "Chapter 1: Salt", Body: "B."}},
		},
		"manuscript ornaments become scene breaks": {
			"A.\n#\nB.\n~ ~ ~\nC.\n***\nD.", "draft", chapters{{Body: "A.\n* * *\nB.\n* * *\nC.\n***\nD."}},
		},
		"single top heading is the title above labels": {
			"# Salt\nChapter 1\nA.\n**Chapter 2**\nB.", "Salt", chapters{{Title: "Chapter 1", Body: "A."}, {Title: "Chapter 2", Body: "B."}},
		},
		"headings of one level are chapters": {
			"# **Dusk** #\nA.\nChapter 9\n# Dawn\nB.", "draft", chapters{{Title: "Dusk", Body: "A.\nChapter 9"}, {Title: "Dawn", Body: "B."}},
		},
		"subheadings stay in their chapter": {
			"# Salt\nFor Ana.\n## Dusk\nA.\n### Later\nB.\n## Dawn\nC.", "Salt",
			chapters{{Body: "For Ana."}, {Title: "Dusk", Body: "A.\n**Later**\nB."}, {Title: "Dawn", Body: "C."}},
		},
		"chapters split below parts": {
			"# North\n## Dusk\nA.\n# South\n## Dawn\nB.", "draft",
			chapters{{Title: "North"}, {Title: "Dusk", Body: "A."}, {Title: "South"}, {Title: "Dawn", Body: "B."}},
		},
		"underlined headings split and a scene break does not": {
			"Salt\n====\n\nDusk\n----\nA\n\nB\n---\nC", "Salt", chapters{{Title: "Dusk", Body: "A\n\nB\n---\nC"}},
		},
		"escapes that only Markdown needs are removed": {
			"## Dusk\n\\- Oui\\! 5 \\* 3\n\n___", "draft", chapters{{Title: "Dusk", Body: "- Oui! 5 \\* 3\n\n* * *"}},
		},
		"heading longer than a title stays text": {
			"## Dusk\n## " + strings.Repeat("a", 201), "draft", chapters{{Title: "Dusk", Body: "**" + strings.Repeat("a", 201) + "**"}},
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			preview := parseFile(t, []byte(testCase.text))

			assert.Equal(t, testCase.expectedTitle, preview.Title)
			assert.Equal(t, testCase.expected, preview.Chapters)
		})
	}
}

func TestChapterPastLengthLimitIsSplitWithoutLoss(t *testing.T) {
	first, second := strings.Repeat("雾", 300_000), strings.Repeat("灯", model.MaxChapterBodyLength)

	preview := parseFile(t, []byte(first+"\n"+second+"塔"))

	assert.True(t, assert.ObjectsAreEqual(chapters{{Body: first}, {Body: second}, {Body: "塔"}}, preview.Chapters))
}
