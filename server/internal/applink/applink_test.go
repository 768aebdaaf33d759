package applink_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"

	"talewick/server/internal/applink"
	"talewick/server/internal/config"
)

var links = config.AppLinks{
	ApplicationID: "app.talewick", AppleTeamID: "TEAM", AndroidFingerprints: []string{"AB:CD"}, AppStoreURL: "https://store.example/app",
}

func getPath(links config.AppLinks, path string) *httptest.ResponseRecorder {
	gin.SetMode(gin.TestMode)
	engine := gin.New()
	applink.RegisterRoutes(engine, links)
	response := httptest.NewRecorder()
	engine.ServeHTTP(response, httptest.NewRequest(http.MethodGet, path, nil))
	return response
}

func TestLandingPageLinksToSameRouteInApp(t *testing.T) {
	for _, route := range []string{"work/1", "work/1/chapter/2", "author/night_owl"} {
		assert.Contains(t, getPath(links, "/"+route).Body.String(), `href="talewick://`+route+`"`)
	}
}

func TestLandingPageOffersOnlyConfiguredStores(t *testing.T) {
	page := getPath(links, "/work/1").Body.String()

	assert.Contains(t, page, links.AppStoreURL)
	assert.NotContains(t, page, "Google Play")
}

func TestLandingPageEscapesPath(t *testing.T) {
	assert.NotContains(t, getPath(links, "/author/%22%3E%3Cb%3E").Body.String(), "<b>")
}

func TestAppleAssociationNamesAppAndPaths(t *testing.T) {
	response := getPath(links, "/.well-known/apple-app-site-association")

	assert.JSONEq(t, `{"applinks": {"details": [{"appIDs": ["TEAM.app.talewick"], "components": [{"/": "/work/*"}, {"/": "/author/*"}]}]}}`,
		response.Body.String())
}

func TestAndroidAssociationNamesPackageAndCertificate(t *testing.T) {
	response := getPath(links, "/.well-known/assetlinks.json")

	assert.JSONEq(t, `[{"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "app.talewick", "sha256_cert_fingerprints": ["AB:CD"]}}]`, response.Body.String())
}

func TestUnconfiguredAssociationIsNotServed(t *testing.T) {
	assert.Equal(t, http.StatusNotFound, getPath(config.AppLinks{}, "/.well-known/assetlinks.json").Code)
}
