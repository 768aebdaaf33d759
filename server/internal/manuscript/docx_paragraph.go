package manuscript

import (
	"fmt"
	"strings"
	"unicode/utf8"

	"talewick/server/internal/model"
	"talewick/server/internal/prose"
)

const paragraphSeparator = "\n\n"

// lineEndRemover treats a line end inside a text element as a space, as Word does.
var lineEndRemover = strings.NewReplacer("\r", " ", "\n", " ")

// docxReader turns paragraph elements into an outline.
type docxReader struct {
	document *outline
	styles   styleSheet
	// notes holds the plain text of each footnote and endnote that is not yet referenced.
	notes     map[string]string
	noteCount int
	// spans and pendingNotes belong to the current paragraph. A line break is a span of "\n" alone.
	spans        []prose.Span
	pendingNotes []string
}

func (reader *docxReader) addNote(note *xmlNode) {
	if len(reader.notes) == maxSectionCount {
		reader.document.isOverflowed = true
		return
	}
	reader.notes[note.name+note.getAttribute("id")] = collapseWhitespace(reader.readPlainText(note))
}

func (reader *docxReader) readPlainText(node *xmlNode) string {
	nested := docxReader{styles: reader.styles}
	if node != nil {
		nested.readChildren(node, "", prose.Span{})
	}
	return prose.JoinText(nested.spans)
}

func (reader *docxReader) addParagraph(paragraph *xmlNode) {
	reader.readChildren(paragraph, getParagraphStyleID(paragraph), prose.Span{})
	// A tracked deletion of the paragraph mark joins the paragraph to the next one.
	if paragraph.findChild("pPr", "rPr", "del") == nil || len(reader.spans) > maxNodeCount {
		reader.flushParagraph(reader.styles.resolveParagraphStyle(paragraph))
	}
}

func (reader *docxReader) readChildren(parent *xmlNode, paragraphStyleID string, style prose.Span) {
	for _, node := range parent.children {
		switch node.name {
		case "pPr", "rPr", "del", "moveFrom", "Fallback":
			// Properties, deleted text, and the duplicate of a drawing for old versions of Word.
		case "p":
			reader.addText("\n", style)
			reader.readChildren(node, getParagraphStyleID(node), prose.Span{})
			reader.addText("\n", style)
		case "r":
			reader.readChildren(node, paragraphStyleID, reader.styles.resolveRunStyle(node, paragraphStyleID))
		case "t":
			reader.addText(lineEndRemover.Replace(string(node.text)), style)
		case "tab", "ptab":
			reader.addText("\t", style)
		case "br", "cr":
			reader.addText("\n", style)
		case "noBreakHyphen":
			reader.addText("-", style)
		case "ruby":
			reader.addText(reader.readPlainText(node.findChild("rubyBase"))+"（"+reader.readPlainText(node.findChild("rt"))+"）", style)
		case "footnoteReference", "endnoteReference":
			reader.addNoteReference(strings.TrimSuffix(node.name, "Reference") + node.getAttribute("id"))
		default:
			if node.name == "rect" && node.getAttribute("hr") == "t" {
				reader.spans = append(reader.spans, prose.Span{Text: "\n"}, prose.Span{Text: prose.SceneBreak}, prose.Span{Text: "\n"})
			}
			reader.readChildren(node, paragraphStyleID, style)
		}
	}
}

func (reader *docxReader) addText(text string, style prose.Span) {
	style.Text = text
	reader.spans = append(reader.spans, style)
}

// addNoteReference numbers the note, whose text then follows the paragraph.
func (reader *docxReader) addNoteReference(key string) {
	text, exists := reader.notes[key]
	if !exists {
		return
	}
	delete(reader.notes, key)
	reader.noteCount++
	label := fmt.Sprintf("[%d]", reader.noteCount)
	reader.addText(label, prose.Span{})
	reader.pendingNotes = append(reader.pendingNotes, label+" "+text)
}

func (reader *docxReader) flushParagraph(style paragraphStyle) {
	if style.isTitle || style.headingLevel > 0 {
		reader.flushHeading(style)
	} else {
		reader.flushBodyText(style)
	}
	for _, note := range reader.pendingNotes {
		reader.document.addText(prose.Escape(note) + paragraphSeparator)
	}
	reader.spans, reader.pendingNotes = reader.spans[:0], nil
}

func (reader *docxReader) flushHeading(style paragraphStyle) {
	document := reader.document
	title := collapseWhitespace(prose.JoinText(reader.spans))
	isWorkTitle := style.isTitle && document.title == "" && len(document.sections) == 0 &&
		!isChapterLabel(title) && utf8.RuneCountInString(title) <= model.MaxWorkTitleLength
	switch {
	case isOrnament(title):
		document.addText(prose.SceneBreak + paragraphSeparator)
	case isWorkTitle:
		document.title = title
	case title != "" || style.isListItem:
		// An automatically numbered heading can have no text of its own.
		line := prose.FormatSpans([]prose.Span{{Text: title, Bold: true}}) + paragraphSeparator
		document.addSection(max(style.headingLevel, 1), title, line)
	}
}

func (reader *docxReader) flushBodyText(style paragraphStyle) {
	document := reader.document
	prefix := ""
	if style.isListItem {
		// Word turns a dialogue dash into a list bullet, which is not part of the text.
		prefix = "- "
	}
	for _, spans := range splitLines(reader.spans) {
		plainText := strings.TrimSpace(prose.JoinText(spans))
		switch {
		case plainText == "":
		case isOrnament(plainText):
			document.addText(prose.SceneBreak + paragraphSeparator)
		case isChapterLabel(plainText):
			document.addSection(labelLevel, collapseWhitespace(plainText), prose.FormatSpans(spans)+paragraphSeparator)
		default:
			document.addText(prefix + prose.FormatSpans(spans) + paragraphSeparator)
			prefix = ""
		}
	}
	if style.hasBottomBorder {
		// Word replaces a typed "***" or "---" with a border below the previous paragraph.
		document.addText(prose.SceneBreak + paragraphSeparator)
	}
}

func splitLines(spans []prose.Span) [][]prose.Span {
	var lines [][]prose.Span
	start := 0
	for index, span := range spans {
		if span.Text == "\n" {
			lines = append(lines, spans[start:index])
			start = index + 1
		}
	}
	return append(lines, spans[start:])
}
