package discovery_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/discovery"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

// setSaveCount makes a work popular and refreshes the search ranks.
func (f fixture) setSaveCount(work model.Work, saveCount int) {
	require.NoError(f.t, f.DB.Exec("UPDATE works SET save_count = ? WHERE id = ?", saveCount, work.ID).Error)
	f.RunSweep(discovery.RefreshSearchRanksSweep)
}

func TestSearchRanksAnExactTitleAbovePopularWorks(t *testing.T) {
	f := newFixture(t)
	for index := range 25 {
		f.setSaveCount(f.publishWork(fmt.Sprintf("The Last Winter, Part %d", index)), 100)
	}
	f.publishWork("The Last Winter")

	assert.Equal(t, "The Last Winter", f.searchTitles(f.reader, "the last winter")[0])
}

func TestSearchRanksSummariesBelowTitles(t *testing.T) {
	f := newFixture(t)
	f.setSaveCount(f.publishWork("Keeper", withSummary("A lighthouse goes dark.")), 100)
	f.publishWork("Lighthouse Road")

	assert.Equal(t, []string{"Lighthouse Road", "Keeper"}, f.searchTitles(f.reader, "lighthouse"))
}

func TestSearchRanksEqualMatchesByPopularity(t *testing.T) {
	f := newFixture(t)
	f.setSaveCount(f.publishWork("Salt Two"), 5)
	f.setSaveCount(f.publishWork("Salt One"), 50)
	f.publishWork("Salt Three")

	assert.Equal(t, []string{"Salt One", "Salt Two", "Salt Three"}, f.searchTitles(f.reader, "salt"))
}

func TestSearchFindsWorksByTheirAuthorsName(t *testing.T) {
	f := newFixture(t)
	f.publishWorkBy(f.CreateUser(withName("Maré Alta")), "River")
	f.publishWork("River Two")

	assert.Equal(t, []string{"River"}, f.searchTitles(f.reader, "river mare"))
}

func TestSearchFiltersByCategory(t *testing.T) {
	f := newFixture(t)
	f.publishWork("Salt Spell")
	f.publishWork("Salt Cellar", withCategory(api.CategoryHorror))

	assert.Equal(t, []string{"Salt Cellar"}, listTitles(t, f.reader, "/search?q=salt&category=horror", nil))
}

func TestSearchCoversEveryReadingLanguageAndNoOther(t *testing.T) {
	f := newFixture(t)
	for _, language := range []api.Language{"en", "es", "fr"} {
		f.publishWork("Luna "+string(language), withLanguage(language))
	}

	titles := f.searchTitles(f.CreateUser(withReadingLanguages("en", "es")), "luna")

	assert.ElementsMatch(t, []string{"Luna en", "Luna es"}, titles)
}

func TestSearchPagesListEachMatchOnceAcrossTiersAndClasses(t *testing.T) {
	f := newFixture(t)
	var expected []string
	for index := range 50 {
		title := fmt.Sprintf([]string{"Dragon %d", "Keeper %d"}[index%2], index)
		work := f.publishWork(title, withSummary("A dragon."))
		require.NoError(t, f.DB.Exec("UPDATE work_search_documents SET tier = ? WHERE id = ?", index/2%4, work.ID).Error)
		expected = append(expected, title)
	}

	assert.ElementsMatch(t, expected, f.searchTitles(f.reader, "dragon"))
	assert.Len(t, f.searchTitles(f.reader, "dargon"), 25)
}

func TestSearchReadsPastCandidatesThatTheViewerCannotSee(t *testing.T) {
	f := newFixture(t)
	for range 40 {
		f.publishWork("Salt", testutil.AsMature)
	}
	f.publishWork("Salt Road")

	assert.Equal(t, []string{"Salt Road"}, f.searchTitles(f.CreateUser(testutil.WithAge(17)), "salt"))
}

func TestSearchFollowsATitleChange(t *testing.T) {
	f := newFixture(t)
	work := f.publishWork("Harbour")

	f.author.Patch("/works/"+work.ID.String(), testutil.JSON{"title": "Mountain"}).RequireStatus(200)

	assert.Equal(t, []string{"Mountain"}, f.searchTitles(f.reader, "mountain"))
	assert.Empty(t, f.searchTitles(f.reader, "harbour"))
}

func TestSearchFollowsADisplayNameChange(t *testing.T) {
	f := newFixture(t)
	f.publishWork("Harbour")

	f.author.Patch("/me", testutil.JSON{"displayName": "Juniper"}).RequireStatus(200)

	assert.Equal(t, []string{"Harbour"}, f.searchTitles(f.reader, "juniper"))
	assert.Equal(t, []string{"Juniper"}, f.searchAuthorNames(f.reader, "juniper"))
}

func TestAuthorSearchMatchesNameAndHandle(t *testing.T) {
	f := newFixture(t)
	author := f.CreateUser(withName("Maré Alta"), func(user *model.User) { user.Handle = "high_tide" })
	f.publishWorkBy(author, "One")
	f.publishWorkBy(author, "Two")

	for _, query := range []string{"mare", "@high_tide", "tid", "atla"} {
		assert.Equal(t, []string{"Maré Alta"}, f.searchAuthorNames(f.reader, query), "query %q", query)
	}
}

func TestAuthorSearchRequiresADiscoverableWork(t *testing.T) {
	f := newFixture(t)
	f.CreateUser(withName("Ink Reader"))
	f.CreateWork(f.CreateUser(withName("Ink Draft")))
	f.publishWorkBy(f.CreateUser(withName("Ink French")), "One", withLanguage("fr"))
	f.publishWorkBy(f.CreateUser(withName("Ink Mature")), "Two", testutil.AsMature)
	f.publishWorkBy(f.CreateUser(withName("Ink Visible")), "Three")

	assert.Equal(t, []string{"Ink Visible"}, f.searchAuthorNames(f.CreateUser(testutil.WithAge(17)), "ink"))
}
