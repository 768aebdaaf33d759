package live_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/events"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

const closeUnauthenticated = 4401

// assertNoEvent relies on delivery in order: an earlier event would arrive before the marker.
func assertNoEvent(t *testing.T, server *testutil.Server, user *testutil.User, socket *testutil.Socket) {
	t.Helper()
	marker := events.Event{Type: events.ClaimChanged, ClaimID: uuid.New()}
	server.Instance.Events.PublishToUsers(marker, user.ID)
	assert.Equal(t, api.LiveEvent{Type: api.LiveEventTypeClaimChanged, ClaimID: &marker.ClaimID}, socket.ReadEvent())
}

func saveWork(user *testutil.User, work model.Work) {
	user.Put("/library/"+work.ID.String(), nil).RequireStatus(http.StatusNoContent)
}

func publishChapter(server *testutil.Server, author *testutil.User, work model.Work) model.Chapter {
	chapter := server.CreateChapter(work)
	author.Post("/chapters/"+chapter.ID.String()+"/publish", testutil.JSON{"revision": 1, "rightsConfirmed": true}).RequireStatus(http.StatusOK)
	return chapter
}

func TestEditOnOneInstanceReachesAuthorOnAnother(t *testing.T) {
	server := testutil.NewServer(t)
	server.StartRelay()
	author := server.CreateUser()
	work, chapterID := server.CreateWork(author), uuid.New()
	socket := server.NewInstance().OpenSocket(author)

	author.Put("/chapters/"+chapterID.String(), testutil.JSON{
		"workId": work.ID, "title": "", "body": "One.", "baseRevision": 0, "mutationId": uuid.New(),
	}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.LiveEvent{Type: api.LiveEventTypeChapterEdited, WorkID: &work.ID, ChapterID: &chapterID}, socket.ReadEvent())
}

func TestEventReachesEveryDeviceOfItsUserOnly(t *testing.T) {
	server := testutil.NewServer(t)
	user, other := server.CreateUser(), server.CreateUser()
	phone, tablet, otherSocket := server.OpenSocket(user), server.OpenSocket(user), server.OpenSocket(other)

	server.Instance.Events.PublishToUsers(events.Event{Type: events.ChapterEdited}, user.ID)

	assert.Equal(t, api.LiveEventTypeChapterEdited, phone.ReadEvent().Type)
	assert.Equal(t, api.LiveEventTypeChapterEdited, tablet.ReadEvent().Type)
	assertNoEvent(t, server, other, otherSocket)
}

func TestNewChapterReachesOnlyUsersWhoSavedWork(t *testing.T) {
	server := testutil.NewServer(t)
	author, reader, other := server.CreateUser(), server.CreateUser(), server.CreateUser()
	work, _ := server.CreatePublishedWork(author)
	saveWork(reader, work)
	readerSocket, otherSocket := server.OpenSocket(reader), server.OpenSocket(other)

	chapter := publishChapter(server, author, work)

	assert.Equal(t, api.LiveEvent{Type: api.LiveEventTypeChapterPublished, WorkID: &work.ID, ChapterID: &chapter.ID}, readerSocket.ReadEvent())
	assertNoEvent(t, server, other, otherSocket)
}

func TestNewChapterOfMatureWorkDoesNotReachMinor(t *testing.T) {
	server := testutil.NewServer(t)
	author, minor := server.CreateUser(), server.CreateUser(testutil.WithAge(17))
	work, _ := server.CreatePublishedWork(author)
	saveWork(minor, work)
	require.NoError(t, server.DB.Model(&work).Update("content_rating", api.ContentRatingMature).Error)
	socket := server.OpenSocket(minor)

	publishChapter(server, author, work)

	assertNoEvent(t, server, minor, socket)
}

func TestUnpublishingReachesUserWhoSavedWork(t *testing.T) {
	server := testutil.NewServer(t)
	author, reader := server.CreateUser(), server.CreateUser()
	work, _ := server.CreatePublishedWork(author)
	saveWork(reader, work)
	socket := server.OpenSocket(reader)

	author.Post("/works/"+work.ID.String()+"/unpublish", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, api.LiveEvent{Type: api.LiveEventTypeWorkUnavailable, WorkID: &work.ID}, socket.ReadEvent())
}

func TestRevokedSessionClosesSocketOnAnotherInstance(t *testing.T) {
	for _, path := range []string{"/auth/session", "/me"} {
		server := testutil.NewServer(t)
		server.StartRelay()
		user := server.CreateUser()
		socket := server.NewInstance().OpenSocket(user)

		user.Delete(path).RequireStatus(http.StatusNoContent)

		assert.Equal(t, closeUnauthenticated, socket.ReadCloseCode(), path)
	}
}

func TestSignOutKeepsSocketOfAnotherSession(t *testing.T) {
	server := testutil.NewServer(t)
	user := server.CreateUser()
	socket := server.OpenSocket(user)
	otherToken, err := server.Instance.Sessions.Create(server.DB, user.AuthID)
	require.NoError(t, err)

	server.NewClient(otherToken).Delete("/auth/session").RequireStatus(http.StatusNoContent)

	assertNoEvent(t, server, user, socket)
}

func TestInvalidTokenClosesSocket(t *testing.T) {
	assert.Equal(t, closeUnauthenticated, testutil.NewServer(t).DialSocket("invalid").ReadCloseCode())
}

func TestSocketNeedsOnboarding(t *testing.T) {
	server := testutil.NewServer(t)

	assert.Equal(t, websocket.ClosePolicyViolation, server.DialSocket(server.CreateAccount().Token).ReadCloseCode())
}

func TestPlainRequestIsRefused(t *testing.T) {
	testutil.NewServer(t).Anonymous.Get("/events").RequireProblem(http.StatusBadRequest, api.ErrorCodeValidationFailed)
}
