package httpserver_test

import (
	"bytes"
	"compress/gzip"
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/database"
	"talewick/server/internal/httpserver"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

// stopDatabase makes the test's own database refuse connections, and cuts those that are open.
func stopDatabase(t *testing.T, server *testutil.Server) {
	t.Helper()
	name := server.DB.Migrator().CurrentDatabase()
	config, err := database.ParseURL(testutil.GetServerURL())
	require.NoError(t, err)
	config.Database = "postgres"
	admin, err := pgx.ConnectConfig(t.Context(), config)
	require.NoError(t, err)
	defer admin.Close(t.Context())
	_, err = admin.Exec(t.Context(), "ALTER DATABASE "+pgx.Identifier{name}.Sanitize()+" ALLOW_CONNECTIONS false")
	require.NoError(t, err)
	_, err = admin.Exec(t.Context(), "SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity WHERE datname = $1", name)
	require.NoError(t, err)
}

func TestDatabaseOutageAnswersUnavailable(t *testing.T) {
	server := testutil.NewServer(t)
	user := server.CreateUser()

	stopDatabase(t, server)

	// The first request meets a cut connection, and the second a refused one.
	for _, path := range []string{"/me", "/me", "/readyz"} {
		user.Get(path).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	}
	user.Get("/healthz").RequireStatus(http.StatusNoContent)
}

func TestRequestsSucceedWhileRedisIsDown(t *testing.T) {
	server := testutil.NewServer(t)
	user := server.CreateUser()
	server.StartRelay()

	server.Redis.Close()

	user.Get("/readyz").RequireStatus(http.StatusNoContent)
	user.Delete("/me").RequireStatus(http.StatusNoContent)
}

func TestInternalErrorRevealsNoCause(t *testing.T) {
	server := testutil.NewServer(t)
	user := server.CreateUser()
	require.NoError(t, server.DB.Exec("ALTER TABLE sessions RENAME TO renamed").Error)

	response := user.Get("/me")

	response.RequireProblem(http.StatusInternalServerError, api.ErrorCodeInternalError)
	assert.NotContains(t, response.Body.String(), "sessions")
}

func TestUnknownRouteIsProblem(t *testing.T) {
	testutil.NewServer(t).Anonymous.Get("/unknown").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestLogHasRequestIDAndNoUserData(t *testing.T) {
	var log bytes.Buffer
	server := testutil.NewServer(t, func(deps *httpserver.Dependencies) { deps.Logger = slog.New(slog.NewJSONHandler(&log, nil)) })
	user := server.CreateUser()
	require.NoError(t, server.DB.Exec("ALTER TABLE users ADD CHECK (bio = '')").Error)

	server.Anonymous.Post("/auth/email/code", testutil.JSON{"email": "private@example.com"})
	user.Get("/search?q=private")
	user.Get("/handles/private")
	response := user.Patch("/me", testutil.JSON{"bio": "private"}).RequireStatus(http.StatusInternalServerError)

	assert.Contains(t, log.String(), `"requestId":"`+response.Header().Get("X-Request-Id")+`"`)
	assert.NotContains(t, log.String(), "private")
	assert.NotContains(t, log.String(), user.Token)
}

func TestTextResponseIsCompressed(t *testing.T) {
	user := testutil.NewServer(t).CreateUser(func(user *model.User) { user.Bio = strings.Repeat("雾", 500) })
	request := httptest.NewRequest(http.MethodGet, "/me", nil)
	request.Header.Set("Accept-Encoding", "gzip")

	reader, err := gzip.NewReader(user.Do(request).Body)

	require.NoError(t, err)
	body, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.Contains(t, string(body), user.Bio)
}

func findFreeAddress(t *testing.T) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	return listener.Addr().String()
}

func isListening(address string) bool {
	connection, err := net.Dial("tcp", address)
	return err == nil && connection.Close() == nil
}

// runServer serves until the returned function is called, and fails the test if Run fails.
func runServer(t *testing.T, server *testutil.Server, address string) (stop func()) {
	t.Helper()
	ctx, cancel := context.WithCancel(t.Context())
	result := make(chan error)
	go func() { result <- server.Instance.Run(ctx) }()
	t.Cleanup(func() { assert.NoError(t, <-result) })
	require.Eventually(t, func() bool { return isListening(address) }, time.Minute, 10*time.Millisecond)
	return cancel
}

func fetchText(t *testing.T, url string) string {
	t.Helper()
	response, err := http.Get(url)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return string(body)
}

func TestShutdownFinishesRequestInFlight(t *testing.T) {
	address := findFreeAddress(t)
	server := testutil.NewServer(t, func(deps *httpserver.Dependencies) { deps.Config.HTTPAddress = address })
	stops := make(chan func(), 1)
	server.Instance.Handler = http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		(<-stops)()
		assert.Eventually(t, func() bool { return !isListening(address) }, time.Minute, 10*time.Millisecond)
		_, _ = io.WriteString(w, "finished")
	})
	stops <- runServer(t, server, address)

	assert.Equal(t, "finished", fetchText(t, "http://"+address))
}

func TestMetricsAreServedOnTheirOwnAddressOnly(t *testing.T) {
	metricsAddress := findFreeAddress(t)
	server := testutil.NewServer(t, func(deps *httpserver.Dependencies) {
		deps.Config.HTTPAddress, deps.Config.MetricsAddress = "127.0.0.1:0", metricsAddress
	})
	runServer(t, server, metricsAddress)

	server.Anonymous.Get("/healthz")

	assert.Contains(t, fetchText(t, "http://"+metricsAddress+"/metrics"), `route="/healthz",status="204"`)
	server.Anonymous.Get("/metrics").RequireStatus(http.StatusNotFound)
}
