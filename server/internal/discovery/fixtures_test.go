package discovery_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

// fixture is a server with one author and one adult reader of English.
type fixture struct {
	*testutil.Server
	t              *testing.T
	author, reader *testutil.User
}

type workOption = func(*model.Work)

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := testutil.NewServer(t)
	return fixture{Server: server, t: t, author: server.CreateUser(withName("Qq")), reader: server.CreateUser()}
}

// publishWork publishes a work by the fixture's author, one minute after the previous one.
func (f fixture) publishWork(title string, options ...workOption) model.Work {
	return f.publishWorkBy(f.author, title, options...)
}

func (f fixture) publishWorkBy(author *testutil.User, title string, options ...workOption) model.Work {
	f.Clock.Advance(time.Minute)
	setText := func(work *model.Work) { work.Title, work.Summary = title, "" }
	work, _ := f.CreatePublishedWork(author, append([]workOption{setText}, options...)...)
	return work
}

func withName(displayName string) func(*model.User) {
	return func(user *model.User) { user.DisplayName = displayName }
}

func withReadingLanguages(languages ...api.Language) func(*model.User) {
	return func(user *model.User) { user.ReadingLanguages = languages }
}

func withSummary(summary string) workOption {
	return func(work *model.Work) { work.Summary = summary }
}

func withLanguage(language api.Language) workOption {
	return func(work *model.Work) { work.Language = &language }
}

func withCategory(category api.Category) workOption {
	return func(work *model.Work) { work.Category = &category }
}

func withWarnings(warnings ...api.Warning) workOption {
	return func(work *model.Work) { work.Warnings = warnings }
}

func asComplete(work *model.Work) { work.Completion = api.CompletionComplete }

func getTitles(works []api.WorkSummary) []string {
	titles := make([]string, len(works))
	for index, work := range works {
		titles[index] = work.Title
	}
	return titles
}

// listTitles follows path, which has a query string, to its last page, starting from the given token.
func listTitles(t *testing.T, viewer *testutil.User, path string, page *string) []string {
	t.Helper()
	const maxPageCount = 10
	titles := []string{}
	for range maxPageCount {
		pagePath := path
		if page != nil {
			pagePath += "&page=" + *page
		}
		list := testutil.Decode[api.WorkSummaryList](viewer.Get(pagePath))
		titles = append(titles, getTitles(list.Items)...)
		if page = list.NextPage; page == nil {
			return titles
		}
	}
	require.FailNow(t, "pagination does not end", "path %s has more than %d pages", path, maxPageCount)
	return nil
}

func (f fixture) listNewTitles(viewer *testutil.User) []string {
	return listTitles(f.t, viewer, "/works?list=new", nil)
}

func (f fixture) searchTitles(viewer *testutil.User, query string) []string {
	return listTitles(f.t, viewer, "/search?q="+url.QueryEscape(query), nil)
}

func (f fixture) searchAuthorNames(viewer *testutil.User, query string) []string {
	list := testutil.Decode[struct{ Items []api.AuthorSummary }](viewer.Get("/search?type=authors&q=" + url.QueryEscape(query)))
	names := make([]string, len(list.Items))
	for index, author := range list.Items {
		names[index] = author.DisplayName
	}
	return names
}
