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

// The cost of a GIN scan grows with the square of its term count, which each reading language multiplies.
const (
	maxKeyCount      = 12
	maxTypoTermCount = 500
)

// formatClassQueries returns one tsquery literal per match class. A document matches at most one.
func formatClassQueries(query Query) []string {
	exact := query.matchAny(exactPrefix, hashExactName(query.Text))
	classQueries := []string{exactClass: exact}

	var nameClauses, summaryClauses, typoClauses []string
	typoTermCount := 0
	for _, key := range listQueryKeys(query.Text) {
		nameClause, variants := query.matchAny(namePrefix, key), listTypoVariants(key)
		nameClauses = append(nameClauses, nameClause)
		summaryClauses = append(summaryClauses, joinAny(nameClause, query.matchAny(summaryPrefix, key)))
		typoClauses = append(typoClauses, joinAny(append(query.listTerms(typoPrefix, variants...), nameClause)...))
		typoTermCount += len(variants) * len(query.Languages)
	}
	if len(nameClauses) > 0 {
		name, summary := joinAll(nameClauses...), joinAll(summaryClauses...)
		classQueries = append(classQueries, joinAll(name, "!"+exact), joinAll(summary, "!"+name, "!"+exact))
		if typoTermCount > 0 && typoTermCount <= maxTypoTermCount {
			classQueries = append(classQueries, joinAll(joinAll(typoClauses...), "!"+summary, "!"+exact))
		}
	}
	if query.Category != "" {
		for class, classQuery := range classQueries {
			classQueries[class] = joinAll(classQuery, query.matchAny(categoryPrefix, query.Category))
		}
	}
	return classQueries
}

// listQueryKeys returns the distinct ones among the first words and bigrams of text. A match contains all of them.
func listQueryKeys(text string) []string {
	var keys []string
	for _, token := range splitTokens(text) {
		if token.isUnsegmented {
			keys = append(keys, listBigrams(token.text)...)
		} else {
			keys = append(keys, truncateWord(token.text))
		}
	}
	keys = keys[:min(len(keys), maxKeyCount)]
	slices.Sort(keys)
	return slices.Compact(keys)
}

// matchAny returns a clause that matches value in any of the query's languages.
func (query Query) matchAny(prefix, value string) string {
	return joinAny(query.listTerms(prefix, value)...)
}

func (query Query) listTerms(prefix string, values ...string) []string {
	var terms []string
	for _, language := range query.Languages {
		for _, value := range values {
			terms = append(terms, quoteTerm(language, prefix+value))
		}
	}
	return terms
}

func joinAll(clauses ...string) string {
	return "(" + strings.Join(clauses, " & ") + ")"
}

func joinAny(clauses ...string) string {
	return "(" + strings.Join(clauses, " | ") + ")"
}
