package prose

import "unicode"

// singleCharacterWords holds the ideographs and kana, which count as one word each.
var singleCharacterWords = &unicode.RangeTable{
	R16: []unicode.Range16{
		{Lo: 0x3005, Hi: 0x3007, Stride: 2},
		{Lo: 0x3041, Hi: 0x3096, Stride: 1},
		{Lo: 0x309D, Hi: 0x309F, Stride: 1},
		{Lo: 0x30A1, Hi: 0x30FA, Stride: 1},
		{Lo: 0x30FC, Hi: 0x30FF, Stride: 1},
		{Lo: 0x3400, Hi: 0x4DBF, Stride: 1},
		{Lo: 0x4E00, Hi: 0x9FFF, Stride: 1},
		{Lo: 0xF900, Hi: 0xFAFF, Stride: 1},
		{Lo: 0xFF66, Hi: 0xFF9D, Stride: 1},
	},
	R32: []unicode.Range32{{Lo: 0x20000, Hi: 0x3FFFF, Stride: 1}},
}

// wordSeparators holds the dashes, the ellipsis and the CJK punctuation, which end a word as whitespace does.
var wordSeparators = &unicode.RangeTable{
	R16: []unicode.Range16{
		{Lo: 0x2013, Hi: 0x2015, Stride: 1},
		{Lo: 0x2026, Hi: 0x2026, Stride: 1},
		{Lo: 0x3001, Hi: 0x303F, Stride: 1},
		{Lo: 0x30FB, Hi: 0x30FB, Stride: 1},
		{Lo: 0xFF01, Hi: 0xFF01, Stride: 1},
		{Lo: 0xFF08, Hi: 0xFF09, Stride: 1},
		{Lo: 0xFF0C, Hi: 0xFF0C, Stride: 1},
		{Lo: 0xFF1A, Hi: 0xFF1B, Stride: 1},
		{Lo: 0xFF1F, Hi: 0xFF1F, Stride: 1},
	},
}

type characterClass uint8

const (
	classOther characterClass = iota
	classAlphanumeric
	classSeparator
	classSingleCharacterWord
)

// basicPlaneClasses avoids the range table lookups for all common scripts, because every save counts the whole body.
var basicPlaneClasses = func() (classes [1 << 16]characterClass) {
	for character := range classes {
		classes[character] = classifyCharacter(rune(character))
	}
	return classes
}()

// CountWords counts the words of body in one pass. Emphasis markers are neither letters nor separators,
// so body needs no parsing.
func CountWords(body string) int {
	wordCount := 0
	isInWord := false
	for index, character := range body {
		var class characterClass
		if int(character) < len(basicPlaneClasses) {
			class = basicPlaneClasses[character]
		} else {
			class = classifyCharacter(character)
		}
		switch {
		case class == classAlphanumeric:
			if !isInWord {
				wordCount++
			}
			isInWord = true
		case class == classSingleCharacterWord:
			wordCount++
			isInWord = false
		case class == classSeparator, character == '-' && index > 0 && body[index-1] == '-':
			isInWord = false
		}
	}
	return wordCount
}

func classifyCharacter(character rune) characterClass {
	switch {
	case unicode.Is(singleCharacterWords, character):
		return classSingleCharacterWord
	case unicode.IsLetter(character) || unicode.IsNumber(character):
		return classAlphanumeric
	case unicode.IsSpace(character) || unicode.Is(wordSeparators, character):
		return classSeparator
	default:
		return classOther
	}
}
