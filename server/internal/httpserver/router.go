package httpserver

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"talewick/server/api"
	"talewick/server/internal/apperror"
	"talewick/server/internal/applink"
)

func (s *Server) newRouter(handlers api.StrictServerInterface) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	config := s.deps.Config

	engine := gin.New()
	engine.ContextWithFallback = true
	engine.RedirectTrailingSlash = false
	if err := engine.SetTrustedProxies(config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("invalid TRUSTED_PROXIES: %w", err)
	}
	engine.Use(observeRequests(s.deps.Logger, s.metrics), recoverPanics())
	engine.NoRoute(func(c *gin.Context) { abortWithError(c, apperror.NotFound("route")) })
	applink.RegisterRoutes(engine, config.AppLinks)

	guard := guard{
		operations:    operations,
		sessions:      s.Sessions,
		signInLimiter: newRateLimiter[string](config.AuthRequestsPerMinute, s.deps.Clock),
		writeLimiter:  newRateLimiter[uuid.UUID](config.WriteRequestsPerMinute, s.deps.Clock),
	}
	strictHandler := api.NewStrictHandlerWithOptions(handlers, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  func(c *gin.Context, err error) { abortWithError(c, apperror.FromBodyRead(err)) },
		HandlerErrorFunc:         abortWithError,
		ResponseErrorHandlerFunc: abortWithError,
	})
	api.RegisterHandlersWithOptions(engine.Group("", guard.handleRequest, setContentLength), strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, _ error, _ int) {
			abortWithError(c, apperror.New(apperror.CodeValidationFailed, "a parameter has an invalid format"))
		},
	})

	compress, err := gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed))
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	return compress(engine), nil
}

// copyContext gives the handler a context of its own. Gin reuses the original for the next request,
// while goroutines of database/sql can still be reading it.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
