package httpserver

import (
	"log/slog"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"talewick/server/api"
	"talewick/server/internal/account"
	"talewick/server/internal/analytics"
	"talewick/server/internal/auth"
	"talewick/server/internal/claim"
	"talewick/server/internal/clock"
	"talewick/server/internal/config"
	"talewick/server/internal/cover"
	"talewick/server/internal/coverstore"
	"talewick/server/internal/discovery"
	"talewick/server/internal/health"
	"talewick/server/internal/identity"
	"talewick/server/internal/live"
	"talewick/server/internal/mail"
	"talewick/server/internal/manuscript"
	"talewick/server/internal/reading"
	"talewick/server/internal/subscription"
	"talewick/server/internal/work"
)

// Dependencies is what an entry hands in: the real services in production, stand-ins in development and tests.
type Dependencies struct {
	Config   config.Server
	Logger   *slog.Logger
	Clock    clock.Clock
	DB       *gorm.DB
	Redis    *redis.Client
	Mail     mail.Sender
	Covers   coverstore.Store
	Google   *identity.GoogleClient
	Apple    *identity.AppleClient
	Receipts subscription.ReceiptVerifier
}

// An embedded field takes the name of its type, so each domain's Handler needs an alias.
type (
	accountHandler      = account.Handler
	analyticsHandler    = analytics.Handler
	authHandler         = auth.Handler
	claimHandler        = claim.Handler
	coverHandler        = cover.Handler
	discoveryHandler    = discovery.Handler
	healthHandler       = health.Handler
	liveHandler         = live.Handler
	manuscriptHandler   = manuscript.Handler
	readingHandler      = reading.Handler
	subscriptionHandler = subscription.Handler
	workHandler         = work.Handler
)

// domains implements api.StrictServerInterface with the methods of all the handlers.
type domains struct {
	*accountHandler
	*analyticsHandler
	*authHandler
	*claimHandler
	*coverHandler
	*discoveryHandler
	*healthHandler
	*liveHandler
	*manuscriptHandler
	*readingHandler
	*subscriptionHandler
	*workHandler
}

// newDomains builds every domain and registers its sweeps.
func (s *Server) newDomains() api.StrictServerInterface {
	deps := s.deps
	result := domains{
		accountHandler:   account.NewHandler(deps.DB, deps.Clock, s.Events, s.Jobs, deps.Apple, deps.Config.Operator),
		analyticsHandler: analytics.NewHandler(deps.DB, deps.Clock),
		authHandler: auth.NewHandler(auth.Dependencies{
			DB: deps.DB, Clock: deps.Clock, Sessions: s.Sessions, Events: s.Events,
			Mail: deps.Mail, Google: deps.Google, Apple: deps.Apple, Secret: deps.Config.SessionSecret,
		}),
		claimHandler:        claim.NewHandler(deps.DB, deps.Clock, s.Events, s.Jobs, deps.Mail),
		coverHandler:        cover.NewHandler(deps.DB, deps.Clock, deps.Covers),
		discoveryHandler:    discovery.NewHandler(deps.DB, s.Cache),
		healthHandler:       health.NewHandler(deps.DB),
		liveHandler:         s.live,
		manuscriptHandler:   manuscript.NewHandler(deps.DB, deps.Covers),
		readingHandler:      reading.NewHandler(deps.DB, s.Cache, deps.Clock),
		subscriptionHandler: subscription.NewHandler(deps.DB, deps.Receipts),
		workHandler:         work.NewHandler(deps.DB, deps.Clock, s.Events),
	}
	s.Jobs.Register(s.Cache.Sweeps()...)
	s.Jobs.Register(result.accountHandler.Sweeps()...)
	s.Jobs.Register(result.authHandler.Sweeps()...)
	s.Jobs.Register(result.claimHandler.Sweeps()...)
	s.Jobs.Register(result.discoveryHandler.Sweeps()...)
	s.Jobs.Register(result.workHandler.Sweeps()...)
	s.Jobs.Register(result.coverHandler.Sweeps()...)
	return result
}
