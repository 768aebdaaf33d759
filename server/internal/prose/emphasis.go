package prose

import (
	"strings"
	"unicode"

	"github.com/yuin/goldmark/ast"
	"github.com/yuin/goldmark/parser"
	"github.com/yuin/goldmark/text"
	"github.com/yuin/goldmark/util"
)

// maxDelimiterRunCount bounds goldmark's delimiter matching, which is quadratic for unmatched
// delimiters. Later delimiters of the same paragraph stay literal.
const maxDelimiterRunCount = 4000

var delimiterRunCountKey = parser.NewContextKey()

var lineParser = parser.NewParser(
	parser.WithBlockParsers(util.Prioritized(parser.NewParagraphParser(), 0)),
	parser.WithInlineParsers(util.Prioritized(emphasisParser{parser.NewEmphasisParser()}, 0)),
)

// ParseSpans resolves the emphasis and backslash escapes of one trimmed line.
func ParseSpans(line string) []Span {
	if !strings.ContainsAny(line, `*_\`) {
		return mergeSpans([]Span{{Text: line}})
	}
	source := []byte(line)
	return mergeSpans(appendSpans(nil, lineParser.Parse(text.NewReader(source)), source, Span{}))
}

func appendSpans(spans []Span, node ast.Node, source []byte, style Span) []Span {
	switch node := node.(type) {
	case *ast.Text:
		style.Text = string(util.UnescapePunctuations(node.Segment.Value(source)))
		return append(spans, style)
	case *ast.Emphasis:
		style.Italic = style.Italic || node.Level == 1
		style.Bold = style.Bold || node.Level == 2
	}
	for child := node.FirstChild(); child != nil; child = child.NextSibling() {
		spans = appendSpans(spans, child, source, style)
	}
	return spans
}

// emphasisParser waives the punctuation clause of CommonMark's flanking rule for asterisks beside CJK
// text, which has no spaces between words: CommonMark leaves `**快跑！**他喊道。` unformatted.
type emphasisParser struct{ parser.InlineParser }

func (p emphasisParser) Parse(parent ast.Node, block text.Reader, context parser.Context) ast.Node {
	runCount, _ := context.Get(delimiterRunCountKey).(int)
	if runCount >= maxDelimiterRunCount {
		return nil
	}
	context.Set(delimiterRunCountKey, runCount+1)

	before := block.PrecendingCharacter()
	node := p.InlineParser.Parse(parent, block, context)
	delimiter, isDelimiter := node.(*parser.Delimiter)
	if !isDelimiter || delimiter.Char != '*' {
		return node
	}
	after := ' '
	if rest, _ := block.PeekLine(); len(rest) > 0 {
		after = util.ToRune(rest, 0)
	}
	if isCJK(before) || isCJK(after) {
		delimiter.CanOpen = !unicode.IsSpace(after)
		delimiter.CanClose = !unicode.IsSpace(before)
	}
	return delimiter
}

func isCJK(character rune) bool {
	isCJKPunctuation := (character >= 0x3001 && character <= 0x30FF) || (character >= 0xFF01 && character <= 0xFFEF)
	return isCJKPunctuation || unicode.In(character, unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Hangul)
}
