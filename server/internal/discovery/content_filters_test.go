package discovery_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"talewick/server/api"
	"talewick/server/internal/testutil"
)

const filtersPath = "/me/content-filters"

func getBlockPath(authorID uuid.UUID) string {
	return "/me/blocked-authors/" + authorID.String()
}

// assertDiscovers checks the reader's list and search results for works whose titles start with "Salt".
func (f fixture) assertDiscovers(expectedTitles ...string) {
	f.t.Helper()
	assert.ElementsMatch(f.t, expectedTitles, f.listNewTitles(f.reader), "list")
	assert.ElementsMatch(f.t, expectedTitles, f.searchTitles(f.reader, "salt"), "search")
}

func TestAHiddenWarningHidesWorksFromListsAndSearch(t *testing.T) {
	f := newFixture(t)
	f.publishWork("Salt Violent", withWarnings(api.WarningViolence, api.WarningOther))
	f.publishWork("Salt Other", withWarnings(api.WarningOther))

	f.reader.Patch(filtersPath, testutil.JSON{"hiddenWarnings": []string{"violence"}}).RequireStatus(200)

	f.assertDiscovers("Salt Other")
}

func TestHideMatureHidesWorksFromListsAndSearch(t *testing.T) {
	f := newFixture(t)
	f.publishWork("Salt Mature", testutil.AsMature)
	f.publishWork("Salt General")

	f.reader.Patch(filtersPath, testutil.JSON{"hideMature": true}).RequireStatus(200)

	f.assertDiscovers("Salt General")
}

func TestClearingHideMatureShowsAMinorNoMatureWork(t *testing.T) {
	f := newFixture(t)
	f.reader = f.CreateUser(testutil.WithAge(17))
	f.publishWork("Salt Mature", testutil.AsMature)

	f.reader.Patch(filtersPath, testutil.JSON{"hideMature": false}).RequireStatus(200)

	f.assertDiscovers()
}

func TestAFilterUpdateKeepsOmittedFilters(t *testing.T) {
	f := newFixture(t)
	f.reader.Patch(filtersPath, testutil.JSON{"hideMature": true, "hiddenWarnings": []string{"other"}}).RequireStatus(200)

	f.reader.Patch(filtersPath, testutil.JSON{"hiddenWarnings": []string{}}).RequireStatus(200)
	filters := testutil.Decode[api.ContentFilters](f.reader.Patch(filtersPath, testutil.JSON{}))

	assert.True(t, filters.HideMature)
	assert.Empty(t, filters.HiddenWarnings)
}

func TestBlockingHidesAnAuthorFromTheBlockerOnly(t *testing.T) {
	f := newFixture(t)
	f.publishWork("Salt Road")

	f.reader.Put(getBlockPath(f.author.ID), nil).RequireStatus(204)

	f.assertDiscovers()
	assert.Empty(t, f.searchAuthorNames(f.reader, f.author.DisplayName))
	assert.Equal(t, []string{"Salt Road"}, f.listNewTitles(f.CreateUser()))
}

func TestBlockingTwiceListsTheAuthorOnce(t *testing.T) {
	f := newFixture(t)

	f.reader.Put(getBlockPath(f.author.ID), nil).RequireStatus(204)
	f.reader.Put(getBlockPath(f.author.ID), nil).RequireStatus(204)

	expected := []api.Author{{ID: f.author.ID, Handle: f.author.Handle, DisplayName: f.author.DisplayName}}
	assert.Equal(t, expected, testutil.Decode[api.ContentFilters](f.reader.Get(filtersPath)).BlockedAuthors)
	assert.True(t, f.getProfile(f.reader, "").IsBlocked)
}

func TestUnblockingShowsTheAuthorAgain(t *testing.T) {
	f := newFixture(t)
	f.publishWork("Salt Road")
	f.reader.Put(getBlockPath(f.author.ID), nil).RequireStatus(204)

	f.reader.Delete(getBlockPath(f.author.ID)).RequireStatus(204)

	f.assertDiscovers("Salt Road")
}

func TestBlockingOneselfIsRefused(t *testing.T) {
	f := newFixture(t)

	f.reader.Put(getBlockPath(f.reader.ID), nil).RequireProblem(400, "validation_failed")
}

func TestBlockingAnUnknownAuthorIsNotFound(t *testing.T) {
	f := newFixture(t)

	f.reader.Put(getBlockPath(uuid.New()), nil).RequireProblem(404, "not_found")
}
