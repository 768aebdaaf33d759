package searchindex

import (
	"slices"
	"strings"
)

// Query is a user's search text and the scope in which it is matched.
type Query struct {
	Text string
	// Languages holds ISO 639-1 codes, at least one.
	Languages []string
	// Category is empty for every category.
	Category string
}

// Match classes, in ranking order. They index the result of formatClassQueries.
const (
	exactClass = iota
	nameClass
	summaryClass
	typoClass
)

// formatClassQueries returns one tsquery literal per match class. A document matches at most one.
func formatClassQueries(query Query) []string {
	scopes := make([]string, len(query.Languages))
	for index, language := range query.Languages {
		scopes[index] = formatScope(language, query.Category)
	}
	scope := joinAny(quoteTerms(scopePrefix, scopes...)...)
	exact := quoteTerm(exactPrefix + hashExactName(query.Text))

	var nameClauses, summaryClauses, typoClauses []string
	for _, key := range listQueryKeys(query.Text) {
		nameTerm := quoteTerm(namePrefix + key)
		nameClauses = append(nameClauses, nameTerm)
		summaryClauses = append(summaryClauses, joinAny(nameTerm, quoteTerm(summaryPrefix+key)))
		typoClauses = append(typoClauses, joinAny(append(quoteTerms(typoPrefix, listTypoVariants(key)...), nameTerm)...))
	}
	if len(nameClauses) == 0 {
		return []string{joinAll(scope, exact)}
	}

	name, summary, typo := joinAll(nameClauses...), joinAll(summaryClauses...), joinAll(typoClauses...)
	return []string{
		exactClass:   joinAll(scope, exact),
		nameClass:    joinAll(scope, name, "!"+exact),
		summaryClass: joinAll(scope, summary, "!"+name, "!"+exact),
		typoClass:    joinAll(scope, typo, "!"+summary, "!"+exact),
	}
}

// listQueryKeys returns the distinct words and bigrams of text. A match contains all of them.
func listQueryKeys(text string) []string {
	var keys []string
	for _, token := range splitTokens(text) {
		if token.isUnsegmented {
			keys = append(keys, listBigrams(token.text)...)
		} else {
			keys = append(keys, truncateWord(token.text))
		}
	}
	slices.Sort(keys)
	return slices.Compact(keys)
}

func quoteTerms(prefix string, values ...string) []string {
	terms := make([]string, len(values))
	for index, value := range values {
		terms[index] = quoteTerm(prefix + value)
	}
	return terms
}

func joinAll(clauses ...string) string {
	return "(" + strings.Join(clauses, " & ") + ")"
}

func joinAny(clauses ...string) string {
	return "(" + strings.Join(clauses, " | ") + ")"
}
