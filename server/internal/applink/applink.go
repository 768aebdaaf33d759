// Package applink serves what a shared HTTPS link needs: the files that associate it with the app,
// and a landing page for a device without the app.
package applink

import (
	_ "embed"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"talewick/server/internal/config"
)

//go:embed landing.html
var landingSource string

var landingTemplate = template.Must(template.New("landing").Parse(landingSource))

// The app's routes that can be shared.
var linkPrefixes = []string{"/work/", "/author/"}

// RegisterRoutes adds the routes, which are for browsers and operating systems and so are not in the API contract.
func RegisterRoutes(router gin.IRouter, links config.AppLinks) {
	for _, prefix := range linkPrefixes {
		router.GET(prefix+"*path", func(c *gin.Context) { serveLandingPage(c, links) })
	}
	if links.AppleTeamID != "" {
		router.GET("/.well-known/apple-app-site-association", func(c *gin.Context) { c.JSON(http.StatusOK, buildAppleAssociation(links)) })
	}
	if len(links.AndroidFingerprints) > 0 {
		router.GET("/.well-known/assetlinks.json", func(c *gin.Context) { c.JSON(http.StatusOK, buildAndroidAssociation(links)) })
	}
}

// serveLandingPage reads nothing from the database: the visitor's age is unknown, so no work may be shown.
func serveLandingPage(c *gin.Context, links config.AppLinks) {
	c.Header("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'")
	c.Render(http.StatusOK, render.HTML{Template: landingTemplate, Data: gin.H{"Route": c.Request.URL.Path[1:], "Links": links}})
}

func buildAppleAssociation(links config.AppLinks) gin.H {
	var components []gin.H
	for _, prefix := range linkPrefixes {
		components = append(components, gin.H{"/": prefix + "*"})
	}
	appIDs := []string{links.AppleTeamID + "." + links.ApplicationID}
	return gin.H{"applinks": gin.H{"details": []gin.H{{"appIDs": appIDs, "components": components}}}}
}

func buildAndroidAssociation(links config.AppLinks) []gin.H {
	return []gin.H{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target": gin.H{
			"namespace":                "android_app",
			"package_name":             links.ApplicationID,
			"sha256_cert_fingerprints": links.AndroidFingerprints,
		},
	}}
}
