package testutil

import (
	"bytes"
	"encoding/json"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"
)

// JSON is an ad hoc request body.
type JSON = map[string]any

// Client sends requests with one session token, or with none.
type Client struct {
	Token  string
	server *Server
}

// NewClient returns a client that sends token.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request; see Send for body.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request; see Send for body.
func (c *Client) Put(path string, body any) *Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request; see Send for body.
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// Send encodes body as JSON, except that nil sends no body and a []byte is sent unchanged.
func (c *Client) Send(method, path string, body any) *Response {
	data, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		data, err = json.Marshal(body)
		require.NoError(c.server.t, err)
	}
	request := httptest.NewRequestWithContext(c.server.t.Context(), method, path, bytes.NewReader(data))
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	return c.Do(request)
}

// Upload posts the form of EncodeForm.
func (c *Client) Upload(path, fileName string, data []byte, fields map[string]string) *Response {
	body, contentType := EncodeForm(c.server.t, fileName, data, fields)
	request := httptest.NewRequestWithContext(c.server.t.Context(), http.MethodPost, path, bytes.NewReader(body))
	request.Header.Set("Content-Type", contentType)
	return c.Do(request)
}

// EncodeForm returns a multipart form with fields and with data as its "file" part. A nil data omits that part.
func EncodeForm(t testing.TB, fileName string, data []byte, fields map[string]string) (body []byte, contentType string) {
	t.Helper()
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	if data != nil {
		file, err := form.CreateFormFile("file", fileName)
		require.NoError(t, err)
		_, err = file.Write(data)
		require.NoError(t, err)
	}
	require.NoError(t, form.Close())
	return buffer.Bytes(), form.FormDataContentType()
}

// Do sends request with the client's token, and checks the response against the contract.
func (c *Client) Do(request *http.Request) *Response {
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response := &Response{ResponseRecorder: httptest.NewRecorder(), t: c.server.t}
	c.server.Instance.Handler.ServeHTTP(response.ResponseRecorder, request)
	response.assertMatchesContract(request)
	return response
}
