package searchindex

import (
	"hash/fnv"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"
)

// A term is a language code, a prefix that identifies what it matches, and a value. A separate term
// for the language would make every search read a list of up to half the documents.
const (
	categoryPrefix = "c:"
	exactPrefix    = "x:"
	namePrefix     = "n:"
	summaryPrefix  = "s:"
	typoPrefix     = "t:"
)

const (
	// maxWordLength truncates words in documents and queries alike, which bounds the terms per word.
	maxWordLength     = 20
	minTypoWordLength = 3
	// The Arabic definite article is attached to its noun.
	arabicArticle = "ال"
)

// termSet collects the terms of one search document.
type termSet map[string]struct{}

func (terms termSet) add(prefix string, values ...string) {
	for _, value := range values {
		terms[prefix+value] = struct{}{}
	}
}

func (terms termSet) addExactName(name string) {
	terms.add(exactPrefix, hashExactName(name))
}

// addName indexes a title or an author's name for prefix, substring and typo matching.
func (terms termSet) addName(name string) {
	for _, token := range splitTokens(name) {
		if token.isUnsegmented {
			terms.add(namePrefix, strings.Split(token.text, "")...)
			terms.add(namePrefix, listBigrams(token.text)...)
			continue
		}
		for _, word := range listWordForms(token) {
			terms.add(namePrefix, listPrefixes(word)...)
			terms.add(typoPrefix, listTypoVariants(word)...)
		}
	}
}

// addSummary indexes whole words only: prefixes would multiply the size of the index.
func (terms termSet) addSummary(summary string) {
	for _, token := range splitTokens(summary) {
		if token.isUnsegmented {
			terms.add(summaryPrefix, listBigrams(token.text)...)
		} else {
			terms.add(summaryPrefix, listWordForms(token)...)
		}
	}
}

// formatVector returns a tsvector literal that has every term in each of the languages.
func (terms termSet) formatVector(languages ...string) string {
	var literal strings.Builder
	for _, language := range languages {
		for term := range terms {
			literal.WriteString(quoteTerm(language, term))
			literal.WriteByte(' ')
		}
	}
	return literal.String()
}

func quoteTerm(language, term string) string {
	return "'" + language + term + "'"
}

// hashExactName identifies a whole name, ignoring its punctuation unless it contains nothing else.
func hashExactName(name string) string {
	hash := fnv.New64a()
	tokens := splitTokens(name)
	for _, token := range tokens {
		_, _ = hash.Write([]byte(token.text))
	}
	if len(tokens) == 0 {
		_, _ = hash.Write([]byte(strings.TrimSpace(normalizeText(name))))
	}
	return strconv.FormatUint(hash.Sum64(), 36)
}

// listWordForms returns the spellings by which a word is found.
func listWordForms(word token) []string {
	forms := append([]string{word.text}, word.parts...)
	if noun, hasArticle := strings.CutPrefix(word.text, arabicArticle); hasArticle && noun != "" {
		forms = append(forms, noun)
	}
	for index, form := range forms {
		forms[index] = truncateWord(form)
	}
	return slices.Compact(forms)
}

func truncateWord(word string) string {
	if utf8.RuneCountInString(word) <= maxWordLength {
		return word
	}
	return string([]rune(word)[:maxWordLength])
}

func listPrefixes(word string) []string {
	var prefixes []string
	for index, character := range word {
		prefixes = append(prefixes, word[:index+utf8.RuneLen(character)])
	}
	return prefixes
}

// listBigrams returns the adjacent character pairs of text, or text itself if it is one character.
func listBigrams(text string) []string {
	characters := []rune(text)
	if len(characters) == 1 {
		return []string{text}
	}
	bigrams := make([]string, len(characters)-1)
	for index := range bigrams {
		bigrams[index] = string(characters[index : index+2])
	}
	return bigrams
}

// listTypoVariants returns word and its single-character deletions. Two words that differ by one
// insertion, deletion, substitution or transposition have a variant in common.
func listTypoVariants(word string) []string {
	if utf8.RuneCountInString(word) < minTypoWordLength {
		return nil
	}
	variants := []string{word}
	for index, character := range word {
		variants = append(variants, word[:index]+word[index+utf8.RuneLen(character):])
	}
	return variants
}
