package manuscript

import (
	"regexp"
	"strings"

	"talewick/server/api"
	"talewick/server/internal/prose"
)

// lineEndNormalizer also covers the manual line and page breaks that word processors leave in a text export,
// and the byte order marks inside concatenated files.
var lineEndNormalizer = strings.NewReplacer(
	"\r\r\n", "\n", "\r\n", "\n", "\r", "\n", "\v", "\n", "\f", "\n", "\u0085", "\n", "\u2028", "\n", "\u2029", "\n", "\uFEFF", "", "\x1A", "",
)

var (
	// An untitled chapter is exported as "##". Other lines of number signs alone are scene breaks.
	headingPattern   = regexp.MustCompile(`^ {0,3}(?:(#{1,6})[ \t]+(.*?[^#\s].*?)(?:[ \t]+#+)?|(##))[ \t]*$`)
	underlinePattern = regexp.MustCompile(`^(?:={3,}|-{4,})[ \t]*$`)
)

// readText reads Markdown and plain text. The chapter body format is a subset of both, so lines stay as written.
func readText(text string) *outline {
	text = lineEndNormalizer.Replace(text)
	document := &outline{format: api.ImportFormatText}
	hasChapterHeadings := containsChapterHeadings(text)
	if hasChapterHeadings {
		document.format = api.ImportFormatMarkdown
	}
	followsBlankLine := true
	for text != "" {
		var line string
		line, text, _ = strings.Cut(text, "\n")
		nextLine, afterNextLine, _ := strings.Cut(text, "\n")

		level, title := parseHeading(line)
		switch {
		case level > 0:
			document.addHeading(level, title)
		case hasChapterHeadings:
			document.addText(unescapeMarkdownLine(line, nextLine) + "\n")
		case followsBlankLine && isUnderlinedHeading(line, nextLine):
			document.addHeading(strings.IndexByte("=-", nextLine[0])+1, toPlainText(line))
			text = afterNextLine
		default:
			document.addPlainLine(strings.TrimRight(line, " \t"))
		}
		followsBlankLine = isBlank(line)
	}
	return document
}

// containsChapterHeadings ignores a single top-level heading, which is the title above "Chapter N" lines.
func containsChapterHeadings(text string) bool {
	levelSum := 0
	for line := range strings.SplitSeq(text, "\n") {
		level, _ := parseHeading(line)
		if levelSum += level; levelSum > 1 {
			return true
		}
	}
	return false
}

// parseHeading returns level 0 for a line that is not an ATX heading.
func parseHeading(line string) (level int, title string) {
	if !strings.HasPrefix(strings.TrimLeft(line, " "), "#") {
		return 0, ""
	}
	match := headingPattern.FindStringSubmatch(line)
	if match == nil {
		return 0, ""
	}
	return len(match[1]) + len(match[3]), toPlainText(match[2])
}

func isUnderlinedHeading(line, nextLine string) bool {
	return underlinePattern.MatchString(nextLine) && !isBlank(line) && !endsSentence(line) && !isOrnament(line)
}

func (document *outline) addHeading(level int, title string) {
	document.addSection(level, title, prose.FormatSpans([]prose.Span{{Text: title, Bold: true}})+"\n")
}

func (document *outline) addPlainLine(line string) {
	switch {
	case len(line) > maxLabelByteCount || line == "":
		document.addText(line + "\n")
	case isOrnament(line) && !prose.IsSceneBreak(line):
		document.addText(prose.SceneBreak + "\n")
	case isChapterLabel(toPlainText(line)):
		document.addSection(labelLevel, collapseWhitespace(toPlainText(line)), line+"\n")
	default:
		document.addText(line + "\n")
	}
}
