package cache_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

var differentViewers = map[string]func(f fixture) *testutil.User{
	"minor": func(f fixture) *testutil.User { return f.reader },
	"other language": func(f fixture) *testutil.User {
		return f.CreateUser(func(user *model.User) { user.ReadingLanguages[0] = api.LanguageFr })
	},
	"hides Mature": func(f fixture) *testutil.User {
		return f.CreateUser(func(user *model.User) { user.HideMature = true })
	},
	"hides a warning": func(f fixture) *testutil.User {
		return f.CreateUser(func(user *model.User) { user.HiddenWarnings = []api.Warning{api.WarningViolence} })
	},
	"blocks the author": func(f fixture) *testutil.User {
		user := f.CreateUser()
		f.send(user, "PUT", "/me/blocked-authors/"+f.author.ID.String(), nil)
		return user
	},
}

func TestViewerNeverGetsTheResponseOfAnAdultWithoutFilters(t *testing.T) {
	for name, createViewer := range differentViewers {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.send(f.author, "PATCH", f.workPath, testutil.JSON{"contentRating": "mature", "warnings": []string{"violence"}})
			viewer := createViewer(f)
			unfiltered := f.readCachedRoutes(f.readerInstance, f.author)

			filtered := f.readCachedRoutes(f.readerInstance, viewer)

			assert.NotEqual(t, unfiltered, filtered)
			assert.Equal(t, f.readCachedRoutes(f.NewInstance(), viewer), filtered)
		})
	}
}

func TestViewersWhoBlockDifferentAuthorsGetDifferentPages(t *testing.T) {
	f := newFixture(t)
	other := f.CreateUser(testutil.WithAge(17))
	f.send(other, "PUT", "/me/blocked-authors/"+f.CreateUser().ID.String(), nil)
	f.send(f.reader, "PUT", "/me/blocked-authors/"+f.author.ID.String(), nil)

	assert.Equal(t, []int{2, 1}, []int{countWorks(other, newPath), countWorks(f.reader, newPath)})
}

func TestCachedSessionBecomesAdultOnItsBirthday(t *testing.T) {
	f := newFixture(t)
	f.send(f.author, "PATCH", f.workPath, testutil.JSON{"contentRating": "mature"})
	f.reader.Get(f.chapterPath).RequireProblem(http.StatusForbidden, api.ErrorCodeAgeRestricted)

	f.Clock.Set(testutil.StartTime.AddDate(1, 0, 0))

	f.reader.Get(f.chapterPath).RequireStatus(http.StatusOK)
}

func TestOnboardingAppliesToCachedSession(t *testing.T) {
	account := testutil.NewServer(t).CreateAccount()
	account.Get(newPath).RequireProblem(http.StatusForbidden, api.ErrorCodeOnboardingRequired)

	account.Post("/me", testutil.JSON{"birthDate": "1990-01-01", "handle": "quill", "displayName": "Quill", "readingLanguages": []string{"en"}}).
		RequireStatus(http.StatusOK)

	account.Get(newPath).RequireStatus(http.StatusOK)
}
