package httpserver_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"talewick/server/api"
	"talewick/server/internal/testutil"
)

func TestMalformedBodyIsRefused(t *testing.T) {
	user := testutil.NewServer(t).CreateUser()
	bodies := []string{"", "{", `{"bio": "a"} {}`, "[]", "null", "{\"bio\": \"\xff\"}", "{\"bio\": \"\x00\"}", `{"bio": "\u12`, strings.Repeat("[", 50_000)}

	for _, body := range bodies {
		user.Patch("/me", []byte(body)).RequireInvalidField("body")
	}
}

func TestInvalidMemberIsNamed(t *testing.T) {
	user := testutil.NewServer(t).CreateUser()

	for _, value := range []any{7, nil, "a\x00b", strings.Repeat("a", 501)} {
		user.Patch("/me", testutil.JSON{"bio": value}).RequireInvalidField("bio")
	}
}

func TestValidationErrorLeavesOutSubmittedText(t *testing.T) {
	user := testutil.NewServer(t).CreateUser()

	response := user.Patch("/me", testutil.JSON{"bio": strings.Repeat("secret", 100)})

	assert.NotContains(t, response.RequireStatus(http.StatusBadRequest).Body.String(), "secret")
}

func TestMemberNameInAnotherCaseDoesNotBypassValidation(t *testing.T) {
	user := testutil.NewServer(t).CreateUser()

	response := user.Patch("/me", testutil.JSON{"BIO": strings.Repeat("a", 501)})

	assert.Empty(t, testutil.Decode[api.User](response).Bio)
}

func TestLoneSurrogateBecomesReplacementCharacter(t *testing.T) {
	user := testutil.NewServer(t).CreateUser()

	response := user.Patch("/me", []byte(`{"bio": "a\ud83db \ud83e\udd89 \udd89"}`))

	assert.Equal(t, "a\ufffdb 🦉 \ufffd", testutil.Decode[api.User](response).Bio)
}

func TestInvalidParameterIsNamed(t *testing.T) {
	user := testutil.NewServer(t).CreateUser()
	fieldByPath := map[string]string{
		"/search?q=a%00b":              "q",
		"/search?q=a%ffb":              "q",
		"/search":                      "q",
		"/handles/a%00b":               "handle",
		"/works/not-a-uuid":            "id",
		"/works?category=cooking":      "category",
		"/works?page=%21":              "page",
		"/me/analytics?windowDays=ten": "windowDays",
	}

	for path, field := range fieldByPath {
		user.Get(path).RequireInvalidField(field)
	}
}

func TestOversizedBodyIsRefused(t *testing.T) {
	user := testutil.NewServer(t).CreateUser()

	response := user.Patch("/me", testutil.JSON{"bio": strings.Repeat("a", 70_000)})

	response.RequireProblem(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestOversizedBodyOfUnknownLengthIsRefused(t *testing.T) {
	user := testutil.NewServer(t).CreateUser()
	request := httptest.NewRequest(http.MethodPatch, "/me", io.MultiReader(strings.NewReader(strings.Repeat(" ", 70_000))))
	request.Header.Set("Content-Type", "application/json")

	user.Do(request).RequireProblem(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestOtherContentTypeIsRefused(t *testing.T) {
	user := testutil.NewServer(t).CreateUser()
	request := httptest.NewRequest(http.MethodPatch, "/me", strings.NewReader(`{"bio": "a"}`))
	request.Header.Set("Content-Type", "text/plain")

	user.Do(request).RequireProblem(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType)
}

func TestValidationLeavesUploadUnread(t *testing.T) {
	body := strings.NewReader("--boundary\r\nnot a header\r\n\r\n" + strings.Repeat("x", 1<<20))
	request := httptest.NewRequest(http.MethodPost, "/covers", body)
	request.Header.Set("Content-Type", "multipart/form-data; boundary=boundary")

	testutil.NewServer(t).CreateUser().Do(request).RequireStatus(http.StatusBadRequest)

	assert.Positive(t, body.Len())
}
