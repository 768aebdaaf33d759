package httpserver

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

const requestIDHeader = "X-Request-Id"

// observeRequests gives each request an id, a log line and a duration sample. It records the route's
// pattern rather than the URL, because paths and queries contain handles and search terms.
func observeRequests(logger *slog.Logger, registry prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(registry).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "http_request_duration_seconds",
		Help:    "Duration of HTTP requests.",
		Buckets: prometheus.ExponentialBuckets(0.001, 2.5, 11),
	}, []string{"method", "route", "status"})

	return func(c *gin.Context) {
		startTime := time.Now()
		requestID := uuid.NewString()
		c.Header(requestIDHeader, requestID)
		c.Header("X-Content-Type-Options", "nosniff")

		c.Next()

		duration, status := time.Since(startTime), c.Writer.Status()
		// An unknown route can have any method, and would create an unbounded number of series.
		if c.FullPath() != "" {
			durations.WithLabelValues(c.Request.Method, c.FullPath(), strconv.Itoa(status)).Observe(duration.Seconds())
		}
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", status),
			slog.Float64("durationMs", float64(duration.Microseconds())/1000),
		}
		level := slog.LevelInfo
		// A client that disconnects cancels its queries, which is not a fault of the server.
		if status >= http.StatusInternalServerError && len(c.Errors) > 0 && c.Request.Context().Err() == nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", c.Errors.Last().Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// recoverPanics passes no writer to Gin, whose own report contains the request's URL and headers.
func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}
