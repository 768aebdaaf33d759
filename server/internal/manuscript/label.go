package manuscript

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

// maxLabelByteCount excludes paragraphs before any pattern runs.
const maxLabelByteCount = 240

const (
	chapterWords = `chapter|chap\.|ch\.|cap[ií]tulo|cap[ií]tol|chapitre|kapitel|kapittel|capitolo|capitolul|hoofdstuk|rozdział|kapitola|` +
		`poglavlje|luku|bölüm|bab|kabanata|sura|chương|глава|розділ|κεφάλαιο|الفصل|فصل|باب|פרק|अध्याय|অধ্যায়|บทที่`
	partWords   = `part|book|parte|partie|teil|deel|część|часть|частина`
	matterWords = `prologue|epilogue|interlude|preface|foreword|afterword|prolog|epilog|pr[oó]logo|ep[ií]logo|épilogue|proloog|epiloog|` +
		`пролог|эпилог|епілог|序章|序言|楔子|终章|終章|尾声|尾聲|后记|後記|プロローグ|エピローグ|프롤로그|에필로그|مقدمة|خاتمة`
	englishNumber = `one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|` +
		`(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred`
	number = `(?:\p{Nd}+(?:\.\p{Nd}+)?|(?-i:[IVXLC]+|[ivx]+)|(?:` + englishNumber + `)(?:[- ](?:and )?(?:` + englishNumber + `))*)`
	// spelledNumber accepts any one word, and the compounds of "treinta y uno" and "الحادي عشر".
	spelledNumber = `(?:the )?[\p{L}\p{M}-]+(?: (?:y|e|et) \p{L}+| عشر| و\p{L}+)?`
	// separatedTitle is a chapter's name after a colon or a dash. plainTitle has no separator, so it must not look like a sentence.
	separatedTitle = `\s*[:：–—|].*|\s*-\s.*`
	plainTitle     = `\.(?:\s+[^\p{Ll}\s].*)?|\s+[^\p{Ll}\s](?:.*[^.,;])?`
	cjkNumber      = `[\p{Nd}〇零一二两兩三四五六七八九十百千]+`
)

var (
	numberedChapterPattern = regexp.MustCompile(`(?i)^(?:` +
		`(?:` + chapterWords + `)(?:\p{Nd}+|\s+` + number + `)(?:` + separatedTitle + `|(?-i:` + plainTitle + `))?` +
		`|(?:` + chapterWords + `)\s+` + spelledNumber + `(?:` + separatedTitle + `)?` +
		`|\p{Nd}+\.\s*(?:` + chapterWords + `|fejezet)(?:` + separatedTitle + `)?` +
		`|第\s*` + cjkNumber + `\s*[章回話话](?:[\s:：].*|[^，。、]{0,20})` +
		`|제\s*\p{Nd}+\s*[장화](?:[\s.:].*)?` +
		`)$`)
	otherLabelPattern = regexp.MustCompile(`(?i)^(?:` +
		`(?:` + matterWords + `)(?:` + separatedTitle + `)?` +
		`|(?:` + partWords + `)\s+` + number + `(?:` + separatedTitle + `)?` +
		`|第\s*` + cjkNumber + `\s*[卷部](?:[\s:：].*)?` +
		`)$`)
	// ornamentPattern matches the scene breaks that manuscripts use, such as "#", "~ ~ ~" and "⁂".
	ornamentPattern = regexp.MustCompile(`^(?:[*#⁂❦❧§~◆◇＊※•]|[*#⁂❦❧§~◆◇＊※•·_=—–-](?: ?[*#⁂❦❧§~◆◇＊※•·_=—–-]){2,})$`)
)

// isChapterLabel reports whether plainText is a line such as "Chapter 12", "Prologue" or "第一章".
func isChapterLabel(plainText string) bool {
	return isNumberedChapterLabel(plainText) || matchesLabel(otherLabelPattern, plainText)
}

func isNumberedChapterLabel(plainText string) bool {
	return matchesLabel(numberedChapterPattern, plainText)
}

func matchesLabel(pattern *regexp.Regexp, plainText string) bool {
	// A hard-wrapped sentence can end in a line such as "chapter 12."
	first, _ := utf8.DecodeRuneInString(plainText)
	if len(plainText) > maxLabelByteCount || (unicode.IsLower(first) && endsSentence(plainText)) {
		return false
	}
	return pattern.MatchString(collapseWhitespace(plainText))
}

func isOrnament(plainText string) bool {
	return len(plainText) <= maxLabelByteCount && ornamentPattern.MatchString(collapseWhitespace(plainText))
}

// getLabelKey returns what a label has in common with its entry in a table of contents, which adds a page number.
func getLabelKey(title string) string {
	words := strings.FieldsFunc(strings.ToLower(title), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsNumber(character)
	})
	if len(words) == 0 {
		return ""
	}
	if isChapterLabel(words[0]) {
		return words[0]
	}
	return strings.Join(words[:min(len(words), 2)], " ")
}

func endsSentence(text string) bool {
	last, _ := utf8.DecodeLastRuneInString(strings.TrimSpace(text))
	return strings.ContainsRune(".,;。", last)
}

func collapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
