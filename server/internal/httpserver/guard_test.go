package httpserver_test

import (
	"net/http"
	"net/http/httptest"
	"regexp"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/httpserver"
	"talewick/server/internal/testutil"
)

// listOperationsWithout calls every operation of the contract, and returns those that do not answer with code.
func listOperationsWithout(t *testing.T, client *testutil.Client, code api.ErrorCode) []string {
	t.Helper()
	spec, err := api.GetSpec()
	require.NoError(t, err)
	var operations []string
	for path, pathItem := range spec.Paths.Map() {
		for method := range pathItem.Operations() {
			// These two would end the client's session.
			if client.Token != "" && method == http.MethodDelete && (path == "/me" || path == "/auth/session") {
				continue
			}
			response := client.Send(method, regexp.MustCompile(`\{\w+\}`).ReplaceAllString(path, uuid.NewString()), nil)
			if response.Code < http.StatusBadRequest || testutil.DecodeProblem(response).Code != code {
				operations = append(operations, method+" "+path)
			}
		}
	}
	return operations
}

var publicOperations = []string{
	"GET /healthz", "GET /readyz", "GET /about", "GET /events",
	"POST /auth/email/code", "POST /auth/email/verify", "POST /auth/google", "POST /auth/apple",
}

func TestEveryOtherOperationNeedsSession(t *testing.T) {
	server := testutil.NewServer(t)

	operations := listOperationsWithout(t, server.Anonymous, api.ErrorCodeUnauthenticated)

	assert.ElementsMatch(t, publicOperations, operations)
}

func TestEveryOtherOperationNeedsOnboarding(t *testing.T) {
	server := testutil.NewServer(t)

	operations := listOperationsWithout(t, server.CreateAccount(), api.ErrorCodeOnboardingRequired)

	assert.ElementsMatch(t, append([]string{"POST /me", "GET /handles/{handle}", "POST /auth/session/renew"}, publicOperations...), operations)
}

func TestSignInIsLimitedPerClientAddress(t *testing.T) {
	server := testutil.NewServer(t, func(deps *httpserver.Dependencies) { deps.Config.AuthRequestsPerMinute = 1 })
	signInFrom := func(remoteAddress string) int {
		request := httptest.NewRequest(http.MethodPost, "/auth/google", nil)
		request.RemoteAddr = remoteAddress
		request.Header.Set("X-Forwarded-For", "198.51.100.7")
		return server.Anonymous.Do(request).Code
	}

	statuses := []int{
		signInFrom("192.0.2.1:1"), signInFrom("192.0.2.1:2"), signInFrom("192.0.2.2:1"),
		signInFrom("[2001:db8::1]:1"), signInFrom("[2001:db8::2]:1"),
	}

	assert.Equal(t, []int{400, 429, 400, 400, 429}, statuses)
}

func TestWritesAreLimitedPerUserUntilRetryAfter(t *testing.T) {
	server := testutil.NewServer(t, func(deps *httpserver.Dependencies) { deps.Config.WriteRequestsPerMinute = 1 })
	user := server.CreateUser()
	user.Patch("/me", testutil.JSON{}).RequireStatus(http.StatusOK)

	refused := user.Patch("/me", testutil.JSON{})

	refused.RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "60", refused.Header().Get("Retry-After"))
	user.Get("/me").RequireStatus(http.StatusOK)
	server.CreateUser().Patch("/me", testutil.JSON{}).RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Minute)
	user.Patch("/me", testutil.JSON{}).RequireStatus(http.StatusOK)
}
