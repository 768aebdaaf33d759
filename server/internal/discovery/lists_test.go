package discovery_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

func TestNewMergesLanguagesAndStatusesNewestFirst(t *testing.T) {
	f := newFixture(t)
	f.publishWork("First", withLanguage("es"), asComplete)
	f.publishWork("Second")
	f.publishWork("Third", withLanguage("es"))
	f.publishWork("Fourth", asComplete)

	titles := f.listNewTitles(f.CreateUser(withReadingLanguages("en", "es")))

	assert.Equal(t, []string{"Fourth", "Third", "Second", "First"}, titles)
}

func TestANewChapterMovesAWorkUpRecentlyUpdatedOnly(t *testing.T) {
	f := newFixture(t)
	serial := f.publishWork("Serial")
	f.publishWork("Later")

	f.Clock.Advance(time.Hour)
	f.Publish(serial, f.CreateChapter(serial))

	assert.Equal(t, []string{"Serial", "Later"}, listTitles(t, f.reader, "/works?list=updated", nil))
	assert.Equal(t, []string{"Later", "Serial"}, f.listNewTitles(f.reader))
}

func TestListFiltersNarrowTheWorks(t *testing.T) {
	f := newFixture(t)
	f.publishWork("English fantasy")
	f.publishWork("Spanish fantasy", withLanguage("es"), asComplete)
	f.publishWork("English horror", withCategory(api.CategoryHorror), asComplete)
	viewer := f.CreateUser(withReadingLanguages("en", "es"))

	for query, expected := range map[string][]string{
		"category=horror":                      {"English horror"},
		"lang=es":                              {"Spanish fantasy"},
		"completion=ongoing":                   {"English fantasy"},
		"category=fantasy&completion=complete": {"Spanish fantasy"},
	} {
		assert.Equal(t, expected, listTitles(t, viewer, "/works?"+query, nil), query)
	}
}

func TestLangDoesNotWidenTheReadingLanguages(t *testing.T) {
	f := newFixture(t)
	f.publishWork("French", withLanguage("fr"))

	assert.Empty(t, listTitles(t, f.reader, "/works?lang=fr", nil))
}

func TestPagesListEachWorkOnceWhileOthersArePublished(t *testing.T) {
	f := newFixture(t)
	viewer := f.CreateUser(withReadingLanguages("en", "es"))
	var expected []string
	for index := range 45 {
		work := f.publishWork(fmt.Sprintf("Work %d", index), withLanguage([]api.Language{"en", "en", "es"}[index%3]))
		expected = slices.Insert(expected, 0, work.Title)
	}

	firstPage := testutil.Decode[api.WorkSummaryList](viewer.Get("/works"))
	for range 3 {
		f.publishWork("Published between pages")
	}
	remainingTitles := listTitles(t, viewer, "/works?list=new", firstPage.NextPage)

	assert.Equal(t, expected[:20], getTitles(firstPage.Items))
	assert.Equal(t, expected[20:], remainingTitles)
}

func TestPagesListWorksWithTheSameDateOnce(t *testing.T) {
	f := newFixture(t)
	var expected []string
	for index := range 25 {
		work, _ := f.CreatePublishedWork(f.author, func(work *model.Work) { work.Title = fmt.Sprintf("Work %d", index) })
		expected = append(expected, work.Title)
	}

	assert.ElementsMatch(t, expected, listTitles(t, f.reader, "/works?list=updated", nil))
}

func TestAMalformedPageTokenIsRefused(t *testing.T) {
	f := newFixture(t)

	for _, path := range []string{"/works?", "/search?q=salt&", "/authors/" + f.author.Handle + "?"} {
		f.reader.Get(path+"page=malformed").RequireProblem(400, "validation_failed")
	}
}
