package contract_test

import (
	"crypto/rand"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/coverstore"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

var tomorrow = testutil.StartTime.Add(24 * time.Hour)

// scenario is a Pro author with a published work of one chapter. marker is in all their text, and in no one else's.
type scenario struct {
	*testutil.Server
	t       *testing.T
	marker  string
	author  *testutil.User
	work    model.Work
	chapter model.Chapter
}

func newScenario(t *testing.T, server *testutil.Server) scenario {
	t.Helper()
	s := scenario{Server: server, t: t, marker: rand.Text(), author: server.CreateUser(asPro)}
	s.work = s.CreateWork(s.author, func(work *model.Work) { work.Title, work.Summary = s.marker, s.marker })
	s.chapter = s.createDraftChapter()
	s.Publish(s.work, s.chapter)
	return s
}

func asPro(user *model.User) {
	user.ProUntil = &tomorrow
}

func (s scenario) createDraftChapter() model.Chapter {
	return s.CreateChapter(s.work, func(chapter *model.Chapter) { chapter.Title, chapter.Body = s.marker, s.marker })
}

func (s scenario) createScheduledChapter() model.Chapter {
	chapter := s.createDraftChapter()
	s.author.Post("/chapters/"+chapter.ID.String()+"/publish", testutil.JSON{"revision": 1, "rightsConfirmed": true, "scheduledAt": tomorrow}).
		RequireStatus(http.StatusOK)
	return chapter
}

func (s scenario) createVersion() uuid.UUID {
	versionID := uuid.New()
	s.author.Post("/chapters/"+s.chapter.ID.String()+"/versions", testutil.JSON{"id": versionID, "title": s.marker, "body": s.marker}).
		RequireStatus(http.StatusNoContent)
	return versionID
}

// createCover bypasses POST /covers, whose image scaling would take most of the package's time.
func (s scenario) createCover() string {
	cover := model.Cover{Key: uuid.NewString(), UploaderID: &s.author.ID}
	require.NoError(s.t, s.DB.Create(&cover).Error)
	require.NoError(s.t, s.Covers.Put(s.t.Context(), coverstore.BuildObjectKey(cover.Key, api.CoverSizeDetail), []byte(s.marker)))
	return cover.Key
}

// createReader returns a user who has read, saved and rated the work.
func (s scenario) createReader() *testutil.Client {
	reader := s.CreateUser()
	reader.Post("/read-events", testutil.JSON{"chapterId": s.chapter.ID}).RequireStatus(http.StatusNoContent)
	reader.Put("/library/"+s.work.ID.String(), nil).RequireStatus(http.StatusNoContent)
	reader.Put("/ratings", testutil.JSON{"workId": s.work.ID, "stars": 4}).RequireStatus(http.StatusNoContent)
	return reader.Client
}

func (s scenario) createModerator() *testutil.Client {
	return s.CreateUser(testutil.AsModerator).Client
}

func (s scenario) createClaim() uuid.UUID {
	return s.CreateUser().FileClaim(s.work)
}
