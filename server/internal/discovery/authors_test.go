package discovery_test

import (
	"fmt"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/testutil"
)

func (f fixture) getProfile(viewer *testutil.User, query string) api.AuthorProfile {
	return testutil.Decode[api.AuthorProfile](viewer.Get("/authors/" + f.author.Handle + query))
}

func TestProfileListsReadableWorksInAnyLanguage(t *testing.T) {
	f := newFixture(t)
	f.CreateWork(f.author)
	f.publishWork("English")
	f.publishWork("French", withLanguage("fr"))
	f.publishWork("Mature", testutil.AsMature)
	f.publishWorkBy(f.CreateUser(), "By another author")

	profile := f.getProfile(f.CreateUser(testutil.WithAge(17)), "")

	assert.Equal(t, []string{"French", "English"}, getTitles(profile.Works.Items))
}

func TestProfileHasPublicFieldsOnly(t *testing.T) {
	f := newFixture(t)

	profile := testutil.Decode[map[string]any](f.reader.Get("/authors/" + f.author.Handle))

	assert.ElementsMatch(t, []string{"id", "handle", "displayName", "bio", "isBlocked", "works"}, slices.Collect(maps.Keys(profile)))
}

func TestProfilePaginatesWorks(t *testing.T) {
	f := newFixture(t)
	for index := range 21 {
		f.publishWork(fmt.Sprintf("Work %d", index))
	}

	nextPage := f.getProfile(f.reader, "").Works.NextPage

	require.NotNil(t, nextPage)
	assert.Equal(t, []string{"Work 0"}, getTitles(f.getProfile(f.reader, "?page="+*nextPage).Works.Items))
}

func TestProfileHandleIgnoresCase(t *testing.T) {
	f := newFixture(t)

	f.reader.Get("/authors/" + strings.ToUpper(f.author.Handle)).RequireStatus(200)
}

func TestProfileOfAnUnknownHandleIsNotFound(t *testing.T) {
	f := newFixture(t)

	f.reader.Get("/authors/unknown_handle").RequireProblem(404, "not_found")
}
