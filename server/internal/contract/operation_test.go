// Package contract_test sends bad input to every operation of openapi.yaml. Each test starts from the
// operation's valid request in fixtures_test.go, and changes one thing.
package contract_test

import (
	"cmp"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
)

const (
	jsonMediaType      = "application/json"
	multipartMediaType = "multipart/form-data"
	inBody             = "body"
	// firstElement is the path segment of an array's first element.
	firstElement        = "0"
	defaultMaxBodyBytes = 64 << 10
)

type operation struct {
	id, method, path string
	isPublic         bool
	// mediaType is empty for an operation without a body.
	mediaType    string
	maxBodyBytes int
	fields       []field
}

// field is a parameter or a member of the body. A nested member has a name such as "chapters.0.id".
type field struct {
	name       string
	location   string
	schema     *openapi3.Schema
	isRequired bool
	isJSON     bool
}

// listOperations leaves out the WebSocket, which has no parameters and no body. Package live tests its messages.
func listOperations(t *testing.T) []operation {
	t.Helper()
	spec, err := api.GetSpec()
	require.NoError(t, err)
	var operations []operation
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			if definition.Responses.Status(http.StatusSwitchingProtocols) == nil {
				operations = append(operations, newOperation(method, path, definition))
			}
		}
	}
	slices.SortFunc(operations, func(first, second operation) int { return cmp.Compare(first.id, second.id) })
	return operations
}

func newOperation(method, path string, definition *openapi3.Operation) operation {
	maxBodyBytes, _ := definition.Extensions["x-max-body-bytes"].(float64)
	result := operation{
		id: definition.OperationID, method: method, path: path,
		isPublic:     definition.Security != nil && len(*definition.Security) == 0,
		maxBodyBytes: cmp.Or(int(maxBodyBytes), defaultMaxBodyBytes),
	}
	for _, reference := range definition.Parameters {
		parameter := reference.Value
		result.fields = append(result.fields,
			field{name: parameter.Name, location: parameter.In, schema: parameter.Schema.Value, isRequired: parameter.Required})
	}
	if definition.RequestBody != nil {
		for mediaType, content := range definition.RequestBody.Value.Content {
			result.mediaType = mediaType
			result.fields = append(result.fields, listMembers("", content.Schema.Value, mediaType == jsonMediaType)...)
		}
	}
	return result
}

// listMembers returns the properties or the first element of parent, and their members in turn.
func listMembers(prefix string, parent *openapi3.Schema, isJSON bool) []field {
	children := parent.Properties
	if parent.Items != nil {
		children = openapi3.Schemas{firstElement: parent.Items}
	}
	var fields []field
	for _, name := range slices.Sorted(maps.Keys(children)) {
		schema := children[name].Value
		// The contract uses allOf only to add a description to a reference.
		if len(schema.AllOf) == 1 {
			schema = schema.AllOf[0].Value
		}
		isRequired := slices.Contains(parent.Required, name)
		fields = append(fields, field{name: prefix + name, location: inBody, schema: schema, isRequired: isRequired, isJSON: isJSON})
		fields = append(fields, listMembers(prefix+name+".", schema, isJSON)...)
	}
	return fields
}

// isText excludes files, and headers, in which HTTP itself forbids NUL.
func (f field) isText() bool {
	return f.schema.Type.Is(openapi3.TypeString) && f.schema.Format != "binary" && f.location != openapi3.ParameterInHeader
}

func (f field) isID() bool {
	return f.schema.Format == "uuid" || f.name == "key" || f.name == "coverKey"
}
