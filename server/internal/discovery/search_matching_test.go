package discovery_test

import (
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/text/unicode/norm"
)

// assertFinds publishes the titles, and checks that each query finds its title and no other.
func assertFinds(t *testing.T, queriesByTitle map[string][]string) {
	t.Helper()
	f := newFixture(t)
	f.publishWork("Unrelated")
	for title := range queriesByTitle {
		f.publishWork(title)
	}
	for title, queries := range queriesByTitle {
		for _, query := range queries {
			assert.Equal(t, []string{title}, f.searchTitles(f.reader, query), "query %q", query)
		}
	}
}

func TestSearchIgnoresCaseAndAccents(t *testing.T) {
	assertFinds(t, map[string][]string{
		"L'Été du Cerf-Volant":     {"ete", "ÉTÉ", norm.NFD.String("ÉTÉ"), "cerf volant", "l’été"},
		norm.NFD.String("Canción"): {"cancion", "CANCIÓN"},
		"Große Straße":             {"STRASSE"},
		"Łódź":                     {"lodz"},
		"Зимняя Ёлка":              {"елка"},
		"ΟΔΥΣΣΕΑΣ":                 {"οδυσσέας"},
		"حَارِسَةُ البِئْر":        {"حارسة", "بئر"},
		"İstanbul Işığı":           {"istanbul isigi"},
	})
}

func TestSearchIgnoresApostropheStyle(t *testing.T) {
	assertFinds(t, map[string][]string{"The Miller’s Debt": {"miller's", "miller’s", "miller´s", "millers", "miller"}})
}

func TestSearchMatchesPrefixesInAnyOrder(t *testing.T) {
	assertFinds(t, map[string][]string{
		"The Salt Cartographer":              {"sa", "cartog", "cart salt", "the salt c"},
		"Donaudampfschifffahrtsgesellschaft": {"donaudampfschifffahrtsges"},
	})
}

func TestSearchMatchesSubstringsOfUnsegmentedScripts(t *testing.T) {
	assertFinds(t, map[string][]string{
		"雾中的灯塔":     {"灯塔", "中的灯", "雾 塔"},
		"ガラスのコーヒー店": {"コーヒー", "ｺｰﾋｰ"},
		"바다의 등대지기":  {"대지"},
		"AI探偵":      {"ai探", "探偵"},
	})
}

func TestSearchForgivesOneTypo(t *testing.T) {
	assertFinds(t, map[string][]string{"The Dragon Keeper": {"dargon", "dragn", "draggon", "dragun", "teh dragon kee"}})
}

func TestSearchFindsATitleWithoutLettersByItsExactText(t *testing.T) {
	assertFinds(t, map[string][]string{"🔥🔥": {"🔥🔥"}, "???": {"???"}})
}

func TestSearchForgivesNoTypoWhenATitleMatchesAsTyped(t *testing.T) {
	f := newFixture(t)
	f.publishWork("Salt Road")
	f.publishWork("Silt Road")

	assert.Equal(t, []string{"Salt Road"}, f.searchTitles(f.reader, "salt"))
}

func TestSearchForgivesATypoThatOnlyAHiddenWorkMatches(t *testing.T) {
	f := newFixture(t)
	f.publishWork("Dragon Road")
	f.publishWorkBy(f.CreateUser(), "Dargon Road", withLanguage("fr"))

	assert.Equal(t, []string{"Dragon Road"}, f.searchTitles(f.reader, "dargon"))
}

func TestSearchRequiresEveryWord(t *testing.T) {
	f := newFixture(t)
	f.publishWork("Salt Road")

	assert.Empty(t, f.searchTitles(f.reader, "salt mountain"))
}

func TestSearchTreatsOperatorsAsText(t *testing.T) {
	f := newFixture(t)
	f.publishWork("Salt Road")

	for _, query := range []string{"%%", "__", "''", `\\`, ":*", "!zz", "salt | zz", "' | 'l:en/", "??", strings.Repeat("ﷺ", 100)} {
		assert.Empty(t, f.searchTitles(f.reader, query), "query %q", query)
	}
}

func TestSearchRefusesAnInvalidQuery(t *testing.T) {
	f := newFixture(t)

	for _, query := range []string{"a", " a ", "   ", "sa\x00lt", strings.Repeat("a", 101)} {
		f.reader.Get("/search?q="+url.QueryEscape(query)).RequireProblem(400, "validation_failed")
	}
}
