package contract_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/http/httptest"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"talewick/server/internal/testutil"
)

type request struct {
	operation  operation
	client     *testutil.Client
	parameters testutil.JSON
	body       testutil.JSON
	// readPath returns what the request stores, for an operation whose response does not.
	readPath string
}

// omitted is the value that removes a field from a request.
type omitted struct{}

// repeated is the value that repeats an array's element that many times.
type repeated int

// rawText goes into a JSON string without escaping, so it can hold what encoding/json would replace.
type rawText string

func (text rawText) MarshalJSON() ([]byte, error) {
	return []byte(`"` + text + `"`), nil
}

// getValue returns nil for a field that the request does not have.
func (r request) getValue(target field) any {
	if target.location != inBody {
		return r.parameters[target.name]
	}
	var value any = r.body
	for name := range strings.SplitSeq(target.name, ".") {
		switch container := value.(type) {
		case []any:
			value = container[0]
		case testutil.JSON:
			value = container[name]
		}
	}
	return value
}

// replaceValue returns a copy of the request, and leaves the original unchanged.
func (r request) replaceValue(target field, value any) request {
	values := &r.parameters
	if target.location == inBody {
		values = &r.body
	}
	*values = replaceMember(*values, strings.Split(target.name, "."), value).(testutil.JSON)
	return r
}

func replaceMember(container any, path []string, value any) any {
	if len(path) == 0 {
		if count, isRepeated := value.(repeated); isRepeated {
			return slices.Repeat(container.([]any), int(count))
		}
		return value
	}
	if elements, isArray := container.([]any); isArray {
		return []any{replaceMember(elements[0], path[1:], value)}
	}
	object := testutil.JSON{}
	maps.Copy(object, container.(testutil.JSON))
	object[path[0]] = replaceMember(object[path[0]], path[1:], value)
	if _, isOmitted := object[path[0]].(omitted); isOmitted {
		delete(object, path[0])
	}
	return object
}

func (r request) encodeBody(t *testing.T) (body []byte, contentType string) {
	t.Helper()
	switch r.operation.mediaType {
	case jsonMediaType:
		body, err := json.Marshal(r.body)
		require.NoError(t, err)
		return body, jsonMediaType
	case multipartMediaType:
		file, _ := r.body["file"].([]byte)
		fields := map[string]string{}
		for name, value := range r.body {
			if name != "file" {
				fields[name] = fmt.Sprint(value)
			}
		}
		return testutil.EncodeForm(t, "upload", file, fields)
	default:
		return nil, ""
	}
}

func (r request) newHTTPRequest(t *testing.T, body []byte, contentType string) *http.Request {
	path, query, header := r.operation.path, url.Values{}, http.Header{"Content-Type": {contentType}}
	for _, parameter := range r.operation.fields {
		value, isSet := r.parameters[parameter.name]
		if !isSet {
			continue
		}
		switch text := fmt.Sprint(value); parameter.location {
		case openapi3.ParameterInPath:
			path = strings.ReplaceAll(path, "{"+parameter.name+"}", url.PathEscape(text))
		case openapi3.ParameterInQuery:
			query.Set(parameter.name, text)
		case openapi3.ParameterInHeader:
			header.Set(parameter.name, text)
		}
	}
	httpRequest := httptest.NewRequestWithContext(t.Context(), r.operation.method, path+"?"+query.Encode(), bytes.NewReader(body))
	httpRequest.Header = header
	return httpRequest
}
