package prose

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/yuin/goldmark/util"
)

var markerEscaper = strings.NewReplacer(`\`, `\\`, `*`, `\*`, `_`, `\_`)

// Escape returns the markup that displays plainText literally.
func Escape(plainText string) string {
	return markerEscaper.Replace(plainText)
}

// FormatSpans returns the trimmed markup of one paragraph. The text is always preserved. Markdown cannot
// express every sequence of styles inside a word; such a paragraph loses its bold, then its italics.
func FormatSpans(spans []Span) string {
	spans = mergeSpans(spans)
	plainText := strings.TrimSpace(JoinText(spans))
	if len(spans) == 1 && !spans[0].isEmphasized() {
		return Escape(plainText)
	}
	for range 2 {
		markup := writeMarkup(spans)
		if JoinText(ParseSpans(markup)) == plainText {
			return markup
		}
		for index := range spans {
			spans[index].Bold = false
		}
		spans = mergeSpans(spans)
	}
	return Escape(plainText)
}

func writeMarkup(spans []Span) string {
	var markup strings.Builder
	for index, span := range spans {
		if !span.isEmphasized() {
			markup.WriteString(Escape(span.Text))
			continue
		}
		start, end := findEmphasisBounds(spans, index)
		marker := ""
		if start < end {
			marker = getMarker(span)
		}
		markup.WriteString(Escape(span.Text[:start]) + marker + Escape(span.Text[start:end]) + marker + Escape(span.Text[end:]))
	}
	return strings.TrimSpace(markup.String())
}

// findEmphasisBounds returns the byte range of spans[index].Text that markers can enclose. A marker has no
// effect on the outside of whitespace, or between punctuation and a letter of the adjacent span.
func findEmphasisBounds(spans []Span, index int) (start, end int) {
	trimLeading, trimTrailing := unicode.IsSpace, unicode.IsSpace
	if index > 0 {
		if before, _ := utf8.DecodeLastRuneInString(spans[index-1].Text); isWordCharacter(before) {
			trimLeading = isSpaceOrPunctuation
		}
	}
	if index+1 < len(spans) {
		if after, _ := utf8.DecodeRuneInString(spans[index+1].Text); isWordCharacter(after) {
			trimTrailing = isSpaceOrPunctuation
		}
	}
	rest := strings.TrimLeftFunc(spans[index].Text, trimLeading)
	start = len(spans[index].Text) - len(rest)
	return start, start + len(strings.TrimRightFunc(rest, trimTrailing))
}

func isSpaceOrPunctuation(character rune) bool {
	return unicode.IsSpace(character) || util.IsPunctRune(character)
}

func isWordCharacter(character rune) bool {
	return !isSpaceOrPunctuation(character) && !isCJK(character)
}

func getMarker(span Span) string {
	switch {
	case span.Italic && span.Bold:
		return "***"
	case span.Bold:
		return "**"
	default:
		return "*"
	}
}
