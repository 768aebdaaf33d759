package contract_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/testutil"
)

// suite shares one server among all the operations of a test, because a database each would take too long.
type suite struct {
	*testutil.Server
	t            *testing.T
	operations   []operation
	requestCount int
}

func newSuite(t *testing.T) *suite {
	t.Helper()
	t.Parallel()
	s := &suite{Server: testutil.NewServer(t), t: t, operations: listOperations(t)}
	t.Cleanup(func() {
		assert.NotZero(t, s.requestCount)
		t.Logf("sent %d requests", s.requestCount)
	})
	return s
}

// arrangeRequest returns the operation's valid request, over rows that no other request uses.
func (s *suite) arrangeRequest(operation operation) (request, scenario) {
	s.t.Helper()
	buildRequest := fixtures[operation.id]
	require.NotNil(s.t, buildRequest, "fixtures has no entry for %s", operation.id)
	scenario := newScenario(s.t, s.Server)
	result := buildRequest(scenario)
	result.operation = operation
	if result.client == nil {
		result.client = scenario.author.Client
	}
	return result, scenario
}

// arrangeRequests returns the valid request of each operation that takes one of mediaTypes.
func (s *suite) arrangeRequests(mediaTypes ...string) []request {
	s.t.Helper()
	var requests []request
	for _, operation := range s.operations {
		if slices.Contains(mediaTypes, operation.mediaType) {
			valid, _ := s.arrangeRequest(operation)
			requests = append(requests, valid)
		}
	}
	return requests
}

func (s *suite) sendRequest(r request) *testutil.Response {
	body, contentType := r.encodeBody(s.t)
	return s.sendBody(r, body, contentType)
}

func (s *suite) sendBody(r request, body []byte, contentType string) *testutil.Response {
	return s.sendHTTPRequest(r.client, r.newHTTPRequest(s.t, body, contentType))
}

func (s *suite) sendHTTPRequest(client *testutil.Client, httpRequest *http.Request) *testutil.Response {
	s.requestCount++
	return client.Do(httpRequest)
}

// assertProblem checks that the response has expectedCode and a detail. Like the other checks, it lets the
// test continue, so that one run reports every operation.
func (s *suite) assertProblem(response *testutil.Response, expectedCode api.ErrorCode, label string) api.Problem {
	s.t.Helper()
	var problem api.Problem
	if json.Unmarshal(response.Body.Bytes(), &problem) != nil || problem.Code != expectedCode || problem.Detail == nil {
		s.t.Errorf("%s: expected %s, got %s", label, expectedCode, describeResponse(response))
		return api.Problem{}
	}
	return problem
}

// assertInvalidField checks that the response is a validation error that names one of expectedFields.
func (s *suite) assertInvalidField(response *testutil.Response, label string, expectedFields ...string) {
	s.t.Helper()
	problem := s.assertProblem(response, api.ErrorCodeValidationFailed, label)
	isExpected := func(fieldError api.FieldError) bool { return slices.Contains(expectedFields, fieldError.Field) }
	if problem.Code != "" && (problem.FieldErrors == nil || !slices.ContainsFunc(*problem.FieldErrors, isExpected)) {
		s.t.Errorf("%s: expected a field error for one of %q, got %s", label, expectedFields, describeResponse(response))
	}
}

func (s *suite) assertNoServerError(response *testutil.Response, label string) {
	s.t.Helper()
	if response.Code >= http.StatusInternalServerError {
		s.t.Errorf("%s: expected a status below 500, got %s", label, describeResponse(response))
	}
}

func isSuccess(response *testutil.Response) bool {
	return response.Code < http.StatusMultipleChoices
}

func describeResponse(response *testutil.Response) string {
	return fmt.Sprintf("%d %.300s", response.Code, response.Body)
}

func describeMutation(r request, target field, value any) string {
	return fmt.Sprintf("%s with %s = %.60q", r.operation.id, target.name, fmt.Sprint(value))
}
