package httpserver

import (
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"talewick/server/api"
)

const defaultMaxBodyBytes = 64 << 10

// operation is what the contract says about the handling of one route.
type operation struct {
	route                     *routers.Route
	content                   openapi3.Content
	isPublic                  bool
	isAllowedBeforeOnboarding bool
	maxBodyBytes              int64
}

type operationKey struct {
	method  string
	ginPath string
}

var loadOperations = sync.OnceValues(func() (map[operationKey]*operation, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[operationKey]*operation{}
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			route := &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: definition}
			operations[operationKey{method, toGinPath.Replace(path)}] = newOperation(route)
		}
	}
	return operations, nil
})

func newOperation(route *routers.Route) *operation {
	definition := route.Operation
	result := &operation{
		route:                     removeSecurity(*route),
		isPublic:                  definition.Security != nil && len(*definition.Security) == 0,
		isAllowedBeforeOnboarding: definition.Extensions["x-before-onboarding"] == true,
		maxBodyBytes:              defaultMaxBodyBytes,
	}
	if limit, ok := definition.Extensions["x-max-body-bytes"].(float64); ok {
		result.maxBodyBytes = int64(limit)
	}
	if definition.RequestBody != nil {
		result.content = definition.RequestBody.Value.Content
	}
	return result
}

// removeSecurity keeps the validator from checking what the guard has already checked, for which it would buffer the whole body.
func removeSecurity(route routers.Route) *routers.Route {
	definition := *route.Operation
	definition.Security = &openapi3.SecurityRequirements{}
	route.Operation = &definition
	return &route
}
