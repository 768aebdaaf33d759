package httpserver_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"talewick/server/api"
	"talewick/server/internal/testutil"
)

func TestWriteDuringDatabaseOutageAnswersUnavailable(t *testing.T) {
	server := testutil.NewServer(t)
	author := server.CreateUser()
	stopDatabase(t, server)

	response := author.Post("/works", testutil.JSON{"id": uuid.New()})

	response.RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestCachedChapterIsNotServedDuringDatabaseOutage(t *testing.T) {
	server := testutil.NewServer(t)
	reader := server.CreateUser()
	_, chapter := server.CreatePublishedWork(server.CreateUser())
	reader.Get("/chapters/" + chapter.ID.String()).RequireStatus(http.StatusOK)
	stopDatabase(t, server)

	response := reader.Get("/chapters/" + chapter.ID.String())

	response.RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestSignInCodeIsNotRejectedDuringDatabaseOutage(t *testing.T) {
	server := testutil.NewServer(t)
	stopDatabase(t, server)

	response := server.Anonymous.Post("/auth/email/verify", testutil.JSON{"email": "reader@example.com", "code": "123456"})

	response.RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestSocketClosesWithRetryCodeDuringDatabaseOutage(t *testing.T) {
	server := testutil.NewServer(t)
	user := server.CreateUser()
	stopDatabase(t, server)

	closeCode := server.DialSocket(user.Token).ReadCloseCode()

	assert.Equal(t, websocket.CloseTryAgainLater, closeCode)
}
