package manuscript

import (
	"fmt"
	"io"
	"regexp"
	"strings"

	"talewick/server/internal/prose"
)

// hardBreak keeps adjacent lines apart in other Markdown readers, which would join them.
const hardBreak = "  "

var (
	// These match what Markdown interprets and the chapter body format keeps literal. An existing escape
	// is matched first, so that it is not escaped twice.
	inlineSyntaxPattern = regexp.MustCompile("\\\\.|[<\\[`]|&#?\\w+;")
	blockSyntaxPattern  = regexp.MustCompile(`^(\s*)([#>+=~-])|^(\s*\d+)([.)])`)

	escapePattern = regexp.MustCompile(`\\[[:punct:]]`)
	// The Markdown thematic break that the chapter body format lacks, and the manuscript convention.
	foreignSceneBreakPattern = regexp.MustCompile(`^ {0,3}(?:(?:_[ \t]*){3,}|(?:#[ \t]*)+)$`)
)

// WriteMarkdown writes book as one file that Parse reads back as the same chapters.
func WriteMarkdown(writer io.Writer, book Book) error {
	if _, err := fmt.Fprintf(writer, "# %s\n", escapeMarkdownTitle(book.Title)); err != nil {
		return err
	}
	for chapter, err := range book.Chapters {
		if err != nil {
			return err
		}
		heading := strings.TrimSpace("## " + escapeMarkdownTitle(chapter.Title))
		if _, err := fmt.Fprintf(writer, "\n%s\n\n%s\n", heading, escapeMarkdownBody(chapter.Body)); err != nil {
			return err
		}
	}
	return nil
}

func escapeMarkdownTitle(title string) string {
	title = strings.ReplaceAll(lineEndNormalizer.Replace(title), "\n", " ")
	return strings.ReplaceAll(escapeInlineSyntax(prose.Escape(strings.TrimSpace(title))), "#", `\#`)
}

func escapeMarkdownBody(body string) string {
	lines := strings.Split(trimBlankLines(lineEndNormalizer.Replace(body)), "\n")
	for index, line := range lines {
		switch {
		case isBlank(line):
			continue
		case prose.IsSceneBreak(line):
		case foreignSceneBreakPattern.MatchString(line):
			lines[index] = strings.NewReplacer("_", `\_`, "#", `\#`).Replace(line)
		default:
			lines[index] = blockSyntaxPattern.ReplaceAllString(escapeInlineSyntax(line), `$1$3\$2$4`)
		}
		if index+1 < len(lines) && !isBlank(lines[index+1]) {
			lines[index] += hardBreak
		}
	}
	return strings.Join(lines, "\n")
}

func escapeInlineSyntax(markup string) string {
	return inlineSyntaxPattern.ReplaceAllStringFunc(markup, func(match string) string {
		if match[0] == '\\' {
			return match
		}
		return `\` + match
	})
}

// unescapeMarkdownLine removes the hard break and the escapes that only Markdown needs.
func unescapeMarkdownLine(line, nextLine string) string {
	if !isBlank(line) && !isBlank(nextLine) {
		line = strings.TrimSuffix(line, hardBreak)
	}
	if foreignSceneBreakPattern.MatchString(line) {
		return prose.SceneBreak
	}
	if !strings.Contains(line, `\`) {
		return line
	}
	unescaped := escapePattern.ReplaceAllStringFunc(line, func(escape string) string {
		return prose.Escape(escape[1:])
	})
	if prose.IsSceneBreak(unescaped) {
		return line
	}
	return unescaped
}
