package cache_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

const (
	newPath     = "/works?list=new"
	updatedPath = "/works?list=updated"
	searchPath  = "/search?q=lantern"
)

// fixture has a 17-year-old reader and two published works, of which work is the older one.
// Changes go through the embedded server, and the reader's requests through readerInstance.
type fixture struct {
	*testutil.Server
	t              *testing.T
	readerInstance *testutil.Server
	author, reader *testutil.User
	work           model.Work
	chapter        model.Chapter
	workPath       string
	chapterPath    string
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := testutil.NewServer(t)
	f := fixture{Server: server, t: t, readerInstance: server.NewInstance()}
	f.author, f.reader = server.CreateUser(), server.CreateUser(testutil.WithAge(17))
	f.work, f.chapter = server.CreatePublishedWork(f.author)
	f.workPath, f.chapterPath = "/works/"+f.work.ID.String(), "/chapters/"+f.chapter.ID.String()
	server.Clock.Advance(time.Minute)
	server.CreatePublishedWork(server.CreateUser())
	server.Clock.Advance(time.Minute)
	return f
}

// readCachedRoutes returns the status and body of each cached route.
func (f fixture) readCachedRoutes(instance *testutil.Server, user *testutil.User) []string {
	var responses []string
	for _, path := range []string{newPath, updatedPath, searchPath, f.chapterPath} {
		response := instance.NewClient(user.Token).Get(path)
		responses = append(responses, fmt.Sprint(path, response.Code, response.Body))
	}
	return responses
}

func (f fixture) send(user *testutil.User, method, path string, body any) {
	f.t.Helper()
	response := user.Send(method, path, body)
	require.Less(f.t, response.Code, http.StatusBadRequest, "body: %s", response.Body)
}

func countWorks(user *testutil.User, path string) int {
	return len(testutil.Decode[api.WorkSummaryList](user.Get(path)).Items)
}
