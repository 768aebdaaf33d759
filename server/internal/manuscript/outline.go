package manuscript

import (
	"math"
	"strings"
	"unicode"
	"unicode/utf8"

	"talewick/server/api"
	"talewick/server/internal/apperror"
	"talewick/server/internal/model"
	"talewick/server/internal/prose"
	"talewick/server/internal/upload"
)

const (
	// maxSectionCount bounds memory. It exceeds the chapter limit, because subheadings are sections too.
	maxSectionCount = 20 * model.MaxChapterCount
	// labelLevel is the level of a section that starts at an unstyled line such as "Chapter 12".
	labelLevel = 0
)

// section is a heading, or a line that may start a chapter, with the text up to the next one.
type section struct {
	level int
	title string
	// line is the markup that stays in the previous chapter if the section starts none.
	line string
	body strings.Builder
}

// outline collects a document in reading order, whatever its file format.
type outline struct {
	format       api.ImportFormat
	title        string
	preamble     strings.Builder
	sections     []*section
	isOverflowed bool
}

func (document *outline) addText(markup string) {
	if len(document.sections) == 0 {
		document.preamble.WriteString(markup)
		return
	}
	document.sections[len(document.sections)-1].body.WriteString(markup)
}

func (document *outline) addSection(level int, title, line string) {
	switch {
	case utf8.RuneCountInString(title) > model.MaxChapterTitleLength:
		document.addText(line)
	case len(document.sections) == maxSectionCount:
		document.isOverflowed = true
	default:
		document.sections = append(document.sections, &section{level: level, title: title, line: line})
	}
}

// splitChapters returns the work's title, if the document has one, and the chapters. Text above the first
// chapter becomes an untitled chapter.
func (document *outline) splitChapters() (string, []api.ImportedChapter, error) {
	if document.isOverflowed {
		return "", nil, newTooManyChaptersError()
	}
	document.extractTitleHeading()
	chapterSections := document.mergeSubsections()

	var chapters []api.ImportedChapter
	preamble := trimBlankLines(document.preamble.String())
	title := document.title
	if title == "" && len(chapterSections) > 0 {
		title = guessTitle(preamble)
	}
	if preamble != "" {
		chapters = appendChapter(chapters, "", preamble)
	}
	for _, chapter := range chapterSections {
		chapters = appendChapter(chapters, chapter.title, trimBlankLines(chapter.body.String()))
	}
	switch {
	case len(chapters) == 0 && title == "":
		return "", nil, upload.NewFileError(apperror.CodeValidationFailed, "empty", "the file has no text")
	case len(chapters) == 0:
		return title, []api.ImportedChapter{{Title: truncate(title, model.MaxChapterTitleLength)}}, nil
	case len(chapters) > model.MaxChapterCount:
		return "", nil, newTooManyChaptersError()
	}
	return title, chapters, nil
}

// extractTitleHeading takes a heading that opens the document and outranks every other one as the work's title.
func (document *outline) extractTitleHeading() {
	if document.title != "" || len(document.sections) < 2 || !isBlank(document.preamble.String()) {
		return
	}
	first := document.sections[0]
	if first.level == labelLevel || utf8.RuneCountInString(first.title) > model.MaxWorkTitleLength {
		return
	}
	if isChapterLabel(first.title) && !isBlank(first.body.String()) {
		return
	}
	for _, other := range document.sections[1:] {
		if other.level != labelLevel && other.level <= first.level {
			return
		}
	}
	document.title = first.title
	document.preamble.WriteString(first.body.String())
	document.sections = document.sections[1:]
}

// mergeSubsections returns the sections that start a chapter, and appends each other one to the text before it.
func (document *outline) mergeSubsections() []*section {
	chapterLevel := findChapterLevel(document.sections)
	lastIndexByLabel := map[string]int{}
	for index, candidate := range document.sections {
		lastIndexByLabel[getLabelKey(candidate.title)] = index
	}
	var chapterSections []*section
	previousBody := &document.preamble
	for index, candidate := range document.sections {
		isContentsEntry := candidate.level == labelLevel && isBlank(candidate.body.String()) &&
			lastIndexByLabel[getLabelKey(candidate.title)] > index
		if candidate.level > chapterLevel || isContentsEntry {
			previousBody.WriteString(candidate.line + candidate.body.String())
			continue
		}
		chapterSections = append(chapterSections, candidate)
		previousBody = &candidate.body
	}
	return chapterSections
}

// findChapterLevel returns the deepest heading level that starts a chapter: the highest level that is followed
// by text or reads "Chapter N". Higher levels are parts, and deeper ones are scenes.
func findChapterLevel(sections []*section) int {
	textLevel, labeledLevel := math.MaxInt, math.MaxInt
	for _, candidate := range sections {
		if candidate.level == labelLevel {
			continue
		}
		if !isBlank(candidate.body.String()) {
			textLevel = min(textLevel, candidate.level)
		}
		if isNumberedChapterLabel(candidate.title) {
			labeledLevel = min(labeledLevel, candidate.level)
		}
	}
	if labeledLevel != math.MaxInt {
		return labeledLevel
	}
	return textLevel
}

// guessTitle returns the first line of preamble if it can be a title. The line also stays in the text.
func guessTitle(preamble string) string {
	firstLine, _, _ := strings.Cut(preamble, "\n")
	if utf8.RuneCountInString(firstLine) > model.MaxWorkTitleLength || endsSentence(firstLine) || prose.IsSceneBreak(firstLine) {
		return ""
	}
	return toPlainText(firstLine)
}

// appendChapter splits a body that exceeds the length limit, at line ends where there are any.
func appendChapter(chapters []api.ImportedChapter, title, body string) []api.ImportedChapter {
	for {
		head := truncate(body, model.MaxChapterBodyLength)
		if len(head) == len(body) {
			return append(chapters, api.ImportedChapter{Title: title, Body: body})
		}
		if lineEnd := strings.LastIndexByte(head, '\n'); lineEnd > 0 {
			head = head[:lineEnd]
		}
		chapters = append(chapters, api.ImportedChapter{Title: title, Body: trimBlankLines(head)})
		body = strings.TrimLeft(body[len(head):], "\n")
	}
}

// trimBlankLines keeps the indentation of the first line that has text.
func trimBlankLines(text string) string {
	text = strings.TrimRightFunc(text, unicode.IsSpace)
	textStart := len(text) - len(strings.TrimLeftFunc(text, unicode.IsSpace))
	return text[strings.LastIndexByte(text[:textStart], '\n')+1:]
}

func truncate(text string, maxLength int) string {
	length := 0
	for offset := range text {
		if length == maxLength {
			return text[:offset]
		}
		length++
	}
	return text
}

func isBlank(text string) bool {
	return strings.TrimSpace(text) == ""
}

func toPlainText(markup string) string {
	return prose.JoinText(prose.ParseSpans(strings.TrimSpace(markup)))
}
