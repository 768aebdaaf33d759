package api

import (
	"net/http"

	"github.com/oapi-codegen/runtime"
)

// EncodedJSON is the body of a 200 response that is encoded once and sent many times.
type EncodedJSON struct {
	Content []byte
	// ETag is sent unless it is empty.
	ETag string
}

// EncodeJSON encodes body as the generated responses do.
func EncodeJSON(body any) (EncodedJSON, error) {
	content, err := runtime.JSONMarshal(body)
	return EncodedJSON{Content: content}, err
}

// VisitGetChapterResponse implements GetChapterResponseObject.
func (e EncodedJSON) VisitGetChapterResponse(w http.ResponseWriter) error { return e.writeResponse(w) }

// VisitListWorksResponse implements ListWorksResponseObject.
func (e EncodedJSON) VisitListWorksResponse(w http.ResponseWriter) error { return e.writeResponse(w) }

// VisitSearchResponse implements SearchResponseObject.
func (e EncodedJSON) VisitSearchResponse(w http.ResponseWriter) error { return e.writeResponse(w) }

func (e EncodedJSON) writeResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/json")
	if e.ETag != "" {
		w.Header().Set("ETag", e.ETag)
	}
	_, err := w.Write(e.Content)
	return err
}
