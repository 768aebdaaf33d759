// Package searchindex maintains and queries the search documents of works and authors.
//
// Text is normalized in Go, so results do not depend on the database's locale. The package applies
// no access rule: callers filter the candidates. docs/search.md describes the design.
package searchindex

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

const apostrophe = "'"

// diacritics holds the marks that writers commonly omit: Latin, Greek and Cyrillic accents, Hebrew
// points, the Arabic tatweel and Arabic vowel signs. Marks of other scripts distinguish words.
var diacritics = &unicode.RangeTable{R16: []unicode.Range16{
	{Lo: 0x0300, Hi: 0x036F, Stride: 1},
	{Lo: 0x05B0, Hi: 0x05BD, Stride: 1},
	{Lo: 0x05C1, Hi: 0x05C2, Stride: 1},
	{Lo: 0x0640, Hi: 0x0640, Stride: 1},
	{Lo: 0x064B, Hi: 0x065F, Stride: 1},
	{Lo: 0x0670, Hi: 0x0670, Stride: 1},
	{Lo: 0xFE00, Hi: 0xFE0F, Stride: 1},
}}

// The acute accent is replaced before NFKD, which would decompose it into a space and a mark.
var apostropheReplacer = strings.NewReplacer(
	"’", apostrophe, "‘", apostrophe, "ʼ", apostrophe, "ʻ", apostrophe, "´", apostrophe, "`", apostrophe,
)

// letterReplacer maps letters that have no Unicode decomposition to their usual substitutes.
var letterReplacer = strings.NewReplacer(
	"ø", "o", "ł", "l", "đ", "d", "ı", "i", "œ", "oe", "æ", "ae", "ة", "ه", "ى", "ي", "ی", "ي", "ک", "ك",
)

// unsegmentedScripts are matched by substring, because spaces do not delimit their words.
var unsegmentedScripts = []*unicode.RangeTable{
	unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Hangul,
	unicode.Thai, unicode.Lao, unicode.Khmer, unicode.Myanmar,
}

// token is a normalized word, or a run of characters from an unsegmented script.
type token struct {
	// text has no apostrophes.
	text string
	// parts are the segments between apostrophes: "l" and "ete" for "l'été".
	parts         []string
	isUnsegmented bool
}

// normalizeText removes differences of case, accents, character width and apostrophe style.
func normalizeText(text string) string {
	decomposed := norm.NFKD.String(apostropheReplacer.Replace(text))
	unaccented := strings.Map(func(character rune) rune {
		if unicode.Is(diacritics, character) {
			return -1
		}
		return character
	}, cases.Fold().String(decomposed))
	return letterReplacer.Replace(norm.NFC.String(unaccented))
}

// splitTokens returns tokens that contain letters, digits and marks only, so they need no escaping.
func splitTokens(text string) []token {
	var tokens []token
	for _, field := range strings.FieldsFunc(normalizeText(text), isSeparator) {
		for field != "" {
			run, isUnsegmented := getLeadingScriptRun(field)
			field = field[len(run):]
			parts := strings.Fields(strings.ReplaceAll(run, apostrophe, " "))
			if len(parts) > 0 {
				tokens = append(tokens, token{text: strings.Join(parts, ""), parts: parts, isUnsegmented: isUnsegmented})
			}
		}
	}
	return tokens
}

func getLeadingScriptRun(field string) (run string, isUnsegmented bool) {
	for index, character := range field {
		if index == 0 {
			isUnsegmented = isUnsegmentedCharacter(character)
		} else if isUnsegmentedCharacter(character) != isUnsegmented {
			return field[:index], isUnsegmented
		}
	}
	return field, isUnsegmented
}

func isSeparator(character rune) bool {
	return character != '\'' && !unicode.In(character, unicode.Letter, unicode.Number, unicode.Mark)
}

func isUnsegmentedCharacter(character rune) bool {
	// Unicode assigns the Japanese prolonged sound mark to no script.
	return character == 'ー' || (character > unicode.MaxLatin1 && unicode.In(character, unsegmentedScripts...))
}
