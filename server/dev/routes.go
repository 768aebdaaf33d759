package main

import (
	"net"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"talewick/server/dev/fakeidentity"
	"talewick/server/dev/fakemail"
	"talewick/server/dev/fakeservices"
	"talewick/server/internal/identity"
)

// addDevRoutes serves the stand-ins' routes in front of api, with CORS for the browser preview.
func addDevRoutes(api http.Handler, services *fakeservices.Services) http.Handler {
	engine := gin.New()
	engine.Use(cors.New(cors.Config{
		AllowAllOrigins: true,
		AllowMethods:    []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:    []string{"Authorization", "Content-Type", "If-None-Match"},
		ExposeHeaders:   []string{"Content-Disposition", "ETag", "Retry-After"},
		MaxAge:          time.Hour,
	}))
	engine.GET("/dev/mail", func(c *gin.Context) { serveNewestMail(c, services.Mail) })
	engine.POST("/dev/identity-token", func(c *gin.Context) { serveIdentityToken(c, services.Issuer) })
	engine.NoRoute(func(c *gin.Context) {
		// Gin presets 404 for this handler.
		c.Status(http.StatusOK)
		api.ServeHTTP(c.Writer, c.Request)
	})
	return engine
}

func serveNewestMail(c *gin.Context, sender *fakemail.Sender) {
	if !net.ParseIP(c.RemoteIP()).IsLoopback() {
		c.String(http.StatusForbidden, "/dev/mail answers loopback clients only")
		return
	}
	messages := sender.ListMessages(c.Query("to"))
	if len(messages) == 0 {
		c.String(http.StatusNotFound, "no message was sent to this address")
		return
	}
	newest := messages[len(messages)-1]
	c.JSON(http.StatusOK, gin.H{"subject": newest.Subject, "text": newest.Text})
}

// serveIdentityToken stands in for the native Google and Apple dialogs.
func serveIdentityToken(c *gin.Context, issuer *fakeidentity.Issuer) {
	var request struct {
		Provider identity.Provider `json:"provider"`
		Email    string            `json:"email"`
		Nonce    string            `json:"nonce"`
	}
	if c.ShouldBindJSON(&request) != nil || request.Email == "" {
		c.String(http.StatusBadRequest, "the body must be JSON with provider and email")
		return
	}
	token, err := issuer.SignToken(request.Provider, request.Email, map[string]any{"nonce": request.Nonce})
	if err != nil {
		c.String(http.StatusInternalServerError, err.Error())
		return
	}
	c.JSON(http.StatusOK, gin.H{"identityToken": token, "authorizationCode": issuer.CreateAuthorizationCode()})
}
