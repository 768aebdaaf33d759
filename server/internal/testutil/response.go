package testutil

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
)

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

// Response is a recorded response.
type Response struct {
	*httptest.ResponseRecorder
	t testing.TB
}

// RequireStatus stops the test unless the response has the expected status.
func (r *Response) RequireStatus(expected int) *Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Code, "body: %.500s", r.Body)
	return r
}

// RequireProblem stops the test unless the response is a problem with the expected status and code.
func (r *Response) RequireProblem(expectedStatus int, expectedCode api.ErrorCode) api.Problem {
	r.t.Helper()
	problem := DecodeProblem(r.RequireStatus(expectedStatus))
	require.Equal(r.t, expectedCode, problem.Code, "body: %.500s", r.Body)
	return problem
}

// RequireInvalidField stops the test unless the response is a validation error that names the expected field.
func (r *Response) RequireInvalidField(expected string) {
	r.t.Helper()
	problem := r.RequireProblem(http.StatusBadRequest, api.ErrorCodeValidationFailed)
	require.NotNil(r.t, problem.FieldErrors, "body: %.500s", r.Body)
	var fields []string
	for _, fieldError := range *problem.FieldErrors {
		fields = append(fields, fieldError.Field)
	}
	require.Contains(r.t, fields, expected)
}

// Decode returns the body of a 200 response.
func Decode[T any](response *Response) T {
	response.t.Helper()
	return decodeBody[T](response.RequireStatus(http.StatusOK))
}

// DecodeProblem returns the body of an error response.
func DecodeProblem(response *Response) api.Problem {
	response.t.Helper()
	return decodeBody[api.Problem](response)
}

func decodeBody[T any](response *Response) T {
	response.t.Helper()
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body.Bytes(), &value))
	return value
}

// assertMatchesContract does not stop the test, so that requests can be sent from other goroutines.
func (r *Response) assertMatchesContract(request *http.Request) {
	router, err := loadContractRouter()
	if !assert.NoError(r.t, err) {
		return
	}
	route, _, err := router.FindRoute(request)
	if err != nil {
		return
	}
	isPlainJSON := strings.Contains(r.Header().Get("Content-Type"), "json") && r.Header().Get("Content-Encoding") == ""
	err = openapi3filter.ValidateResponse(r.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 r.Code,
		Header:                 r.Header(),
		Body:                   io.NopCloser(bytes.NewReader(r.Body.Bytes())),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isPlainJSON},
	})
	if err != nil {
		r.t.Errorf("the response to %s %s violates openapi.yaml: %.1000s", request.Method, request.URL.Path, err)
	}
}
