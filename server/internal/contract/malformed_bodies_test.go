package contract_test

import (
	"bytes"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"testing"

	"talewick/server/api"
)

const unknownLength = -1

func TestMalformedJSONIsRefused(t *testing.T) {
	s := newSuite(t)
	for _, valid := range s.arrangeRequests(jsonMediaType) {
		encoded, _ := valid.encodeBody(t)
		body := string(encoded)
		malformedBodies := []string{
			"", "null", "7", "[" + body + "]", strconv.Quote(body), body[:len(body)-1], body[:len(body)-1] + ",}", body + body, body + "\x00",
			strings.ReplaceAll(body, `"`, "'"), strings.Repeat("[", 50_000), strings.Repeat(`{"a":`, 10_000),
		}
		for _, malformed := range malformedBodies {
			response := s.sendBody(valid, []byte(malformed), jsonMediaType)

			s.assertInvalidField(response, fmt.Sprintf("%s with body %.60q", valid.operation.id, malformed), inBody)
		}
	}
}

func TestMalformedFormIsRefused(t *testing.T) {
	s := newSuite(t)
	for _, valid := range s.arrangeRequests(multipartMediaType) {
		body, contentType := valid.encodeBody(t)
		closingBoundaryOffset := bytes.LastIndex(body, []byte("\r\n--"))
		truncatedHeader, _, _ := bytes.Cut(body, []byte("name="))
		forms := map[string]struct {
			body        []byte
			contentType string
		}{
			"no body":             {nil, contentType},
			"no boundary":         {body, multipartMediaType},
			"another boundary":    {body, multipartMediaType + "; boundary=other"},
			"no closing boundary": {body[:closingBoundaryOffset], contentType},
			"a truncated header":  {truncatedHeader, contentType},
			"NUL in a header":     {bytes.Replace(body, []byte("upload"), []byte("up\x00load"), 1), contentType},
			"too many parts":      {slices.Concat(bytes.Repeat(body[:closingBoundaryOffset+2], 100), body), contentType},
		}
		for name, form := range forms {
			response := s.sendBody(valid, form.body, form.contentType)

			s.assertProblem(response, api.ErrorCodeValidationFailed, valid.operation.id+" with "+name)
		}
	}
}

func TestOtherMediaTypeIsRefused(t *testing.T) {
	s := newSuite(t)
	for _, valid := range s.arrangeRequests(jsonMediaType, multipartMediaType) {
		body, _ := valid.encodeBody(t)
		for _, contentType := range []string{"", "text/plain", "application/x-www-form-urlencoded"} {
			response := s.sendBody(valid, body, contentType)

			s.assertProblem(response, api.ErrorCodeUnsupportedMediaType, fmt.Sprintf("%s as %q", valid.operation.id, contentType))
		}
	}
}

func TestOversizedBodyIsRefused(t *testing.T) {
	s := newSuite(t)
	for _, valid := range s.arrangeRequests(jsonMediaType, multipartMediaType) {
		body, contentType := valid.encodeBody(t)
		// Both JSON and a multipart form can start with any number of blank lines.
		blankLine := strings.Repeat(" ", 1022) + "\r\n"
		oversized := append(bytes.Repeat([]byte(blankLine), valid.operation.maxBodyBytes/len(blankLine)+1), body...)
		for _, contentLength := range []int{len(oversized), unknownLength} {
			httpRequest := valid.newHTTPRequest(t, oversized, contentType)
			httpRequest.ContentLength = int64(contentLength)

			response := s.sendHTTPRequest(valid.client, httpRequest)

			s.assertProblem(response, api.ErrorCodePayloadTooLarge, fmt.Sprintf("%s with Content-Length %d", valid.operation.id, contentLength))
		}
	}
}
