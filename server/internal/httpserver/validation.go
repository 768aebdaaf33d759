package httpserver

import (
	"errors"
	"net/http"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"talewick/server/internal/apperror"
)

// validateRequest checks the parameters and the JSON body against the contract.
// A multipart body is left unread, so that its handler can stream it.
func validateRequest(c *gin.Context, operation *operation) error {
	if err := limitBody(c, operation); err != nil {
		return err
	}
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		if err := validateParameterText(param.Key, param.Value); err != nil {
			return err
		}
		pathParams[param.Key] = param.Value
	}
	query := c.Request.URL.Query()
	for name, values := range query {
		if err := validateParameterText(name, values...); err != nil {
			return err
		}
	}

	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:     c.Request,
		PathParams:  pathParams,
		QueryParams: query,
		Route:       operation.route,
		Options: &openapi3filter.Options{
			ExcludeRequestBody: operation.content.Get(gin.MIMEJSON) == nil,
			KeepValidatedValue: true,
		},
	})
	if err != nil {
		return describeValidationError(err)
	}
	return nil
}

func limitBody(c *gin.Context, operation *operation) error {
	if c.Request.ContentLength > operation.maxBodyBytes {
		return &http.MaxBytesError{Limit: operation.maxBodyBytes}
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, operation.maxBodyBytes)
	if operation.content != nil && c.Request.ContentLength != 0 && operation.content.Get(c.ContentType()) == nil {
		return apperror.New(apperror.CodeUnsupportedMediaType, "the operation does not accept this Content-Type")
	}
	return nil
}

func validateParameterText(name string, values ...string) error {
	for _, value := range values {
		if !utf8.ValidString(value) || strings.ContainsRune(value, 0) {
			return apperror.InvalidField(name, "must be UTF-8 text without NUL")
		}
	}
	return nil
}

// describeValidationError never uses err.Error(), which contains the submitted value.
func describeValidationError(err error) error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	requestError, isRequestError := errors.AsType[*openapi3filter.RequestError](err)
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	isMissing := errors.Is(err, openapi3filter.ErrInvalidRequired)

	field := "body"
	if isRequestError && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	} else if isSchemaError && len(schemaError.JSONPointer()) > 0 {
		field = strings.Join(schemaError.JSONPointer(), ".")
	}
	switch {
	case isSchemaError:
		return apperror.InvalidField(field, schemaError.Reason)
	case isMissing:
		return apperror.InvalidField(field, "is required")
	case isRequestError && requestError.Parameter != nil:
		return apperror.InvalidField(field, "has an invalid format")
	default:
		return apperror.FromBodyRead(err)
	}
}
