package httpserver

import (
	"maps"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"talewick/server/internal/apperror"
)

// abortWithError answers with the RFC 9457 problem for err, and keeps err for the request log.
func abortWithError(c *gin.Context, err error) {
	appError := apperror.Classify(err)
	_ = c.Error(appError)
	c.Abort()
	if c.Writer.Written() {
		return
	}

	status := appError.Code.HTTPStatus()
	problem := gin.H{"title": http.StatusText(status), "status": status, "code": appError.Code, "detail": appError.Detail}
	maps.Copy(problem, appError.Extensions)
	if appError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	if appError.Code == apperror.CodeUnauthenticated {
		c.Header("WWW-Authenticate", "Bearer")
	}
	c.Header("Content-Type", "application/problem+json")
	c.JSON(status, problem)
}
