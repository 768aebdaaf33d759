// Package api holds the OpenAPI contract and the types and strict server generated from it.
package api

//go:generate go tool oapi-codegen -config codegen.yaml openapi.yaml
