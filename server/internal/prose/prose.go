// Package prose implements the chapter body format: one paragraph per non-empty line, scene breaks,
// and Markdown emphasis. The app implements the same rules, and both are tested against
// testdata/examples.json.
package prose

import (
	"regexp"
	"strings"
)

// SceneBreak is the scene break line that the server writes.
const SceneBreak = "* * *"

// Span is a run of text in one style, without markers or escapes.
type Span struct {
	Text   string
	Italic bool
	Bold   bool
}

// Block is a paragraph or a scene break. A scene break has no spans.
type Block struct {
	IsSceneBreak bool
	Spans        []Span
}

var sceneBreakPattern = regexp.MustCompile(`^(?:(?:\*[ \t]*){3,}|(?:-[ \t]*){3,})$`)

// Parse splits body into blocks.
func Parse(body string) []Block {
	var blocks []Block
	for line := range strings.FieldsFuncSeq(body, isLineTerminator) {
		line = strings.TrimSpace(line)
		switch {
		case line == "":
		case IsSceneBreak(line):
			blocks = append(blocks, Block{IsSceneBreak: true})
		default:
			blocks = append(blocks, Block{Spans: ParseSpans(line)})
		}
	}
	return blocks
}

// IsSceneBreak reports whether line consists of three or more asterisks or three or more hyphens.
func IsSceneBreak(line string) bool {
	return sceneBreakPattern.MatchString(strings.TrimSpace(line))
}

// JoinText concatenates the text of spans.
func JoinText(spans []Span) string {
	var text strings.Builder
	for _, span := range spans {
		text.WriteString(span.Text)
	}
	return text.String()
}

func isLineTerminator(character rune) bool {
	return character == '\n' || character == '\r'
}

func (span Span) isEmphasized() bool {
	return span.Italic || span.Bold
}

// mergeSpans removes empty spans and joins adjacent spans of the same style.
func mergeSpans(spans []Span) []Span {
	var merged []Span
	for start := 0; start < len(spans); {
		first := spans[start]
		end := start + 1
		if first.Text == "" {
			start = end
			continue
		}
		for end < len(spans) && (spans[end].Text == "" || (spans[end].Italic == first.Italic && spans[end].Bold == first.Bold)) {
			end++
		}
		first.Text = JoinText(spans[start:end])
		merged = append(merged, first)
		start = end
	}
	return merged
}
