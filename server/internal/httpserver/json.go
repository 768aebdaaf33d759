package httpserver

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"
	json "github.com/goccy/go-json"
	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime"

	"talewick/server/internal/apperror"
)

// These libraries keep their settings in package variables, which must be set before any request.
func init() {
	gin.SetMode(gin.ReleaseMode)
	// The contract is the only source of validation rules; no struct has binding tags.
	binding.Validator = nil
	runtime.SetJSONCodec(jsonCodec{})
	openapi3filter.RegisterBodyDecoder(gin.MIMEJSON, decodeJSONBody)
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(validateID))
}

// validateID refuses the nil UUID, which GORM takes for an unset primary key and leaves out of a WHERE clause.
func validateID(text string) error {
	id, err := uuid.Parse(text)
	if err == nil && id == uuid.Nil {
		return errors.New("must not be the nil UUID")
	}
	return err
}

// jsonCodec uses goccy/go-json, which encodes and decodes chapter bodies several times faster than encoding/json.
type jsonCodec struct{}

func (jsonCodec) Marshal(value any) ([]byte, error)      { return json.Marshal(value) }
func (jsonCodec) Unmarshal(data []byte, value any) error { return json.Unmarshal(data, value) }

// decodeJSONBody also refuses the text that PostgreSQL cannot store: invalid UTF-8 and NUL.
func decodeJSONBody(body io.Reader, _ http.Header, _ *openapi3.SchemaRef, _ openapi3filter.EncodingFn) (any, error) {
	var buffer bytes.Buffer
	if _, err := io.Copy(&buffer, body); err != nil {
		return nil, err
	}
	data := buffer.Bytes()
	if !utf8.Valid(data) || bytes.IndexByte(data, 0) >= 0 {
		return nil, apperror.InvalidField("body", "must be UTF-8 text without NUL")
	}
	var value any
	if err := json.Unmarshal(data, &value); err != nil {
		return nil, apperror.InvalidField("body", "must be valid JSON")
	}
	if path, found := findNUL(value); found {
		return nil, apperror.InvalidField(strings.Join(path, "."), "must not contain NUL")
	}
	return value, nil
}

// findNUL returns the path of a string within value that contains NUL.
func findNUL(value any) (path []string, found bool) {
	switch value := value.(type) {
	case string:
		return nil, strings.ContainsRune(value, 0)
	case map[string]any:
		for name, member := range value {
			if path, found := findNUL(member); found {
				return append([]string{name}, path...), true
			}
		}
	case []any:
		for index, element := range value {
			if path, found := findNUL(element); found {
				return append([]string{strconv.Itoa(index)}, path...), true
			}
		}
	}
	return nil, false
}
