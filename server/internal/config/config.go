// Package config reads the server's settings from environment variables, which .env.example lists.
package config

import (
	"errors"
	"fmt"
	"log/slog"

	"github.com/caarlos0/env/v11"

	"talewick/server/internal/coverstore"
	"talewick/server/internal/database"
	"talewick/server/internal/identity"
	"talewick/server/internal/mail"
)

const minimumSecretBytes = 32

// Config is everything that the production entry needs to serve.
type Config struct {
	LogLevel slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	RedisURL string     `env:"REDIS_URL,notEmpty"`
	Server   Server
	Database database.Config
	SMTP     mail.SMTPConfig
	S3       coverstore.S3Config
	Google   identity.GoogleConfig
	Apple    identity.AppleConfig
}

// Server is the part of the configuration that does not belong to an outside service.
type Server struct {
	HTTPAddress            string   `env:"HTTP_ADDRESS" envDefault:":8080"`
	MetricsAddress         string   `env:"METRICS_ADDRESS"`
	TrustedProxies         []string `env:"TRUSTED_PROXIES"`
	SessionSecret          string   `env:"SESSION_SECRET,notEmpty"`
	AuthRequestsPerMinute  int      `env:"AUTH_REQUESTS_PER_MINUTE" envDefault:"30"`
	WriteRequestsPerMinute int      `env:"WRITE_REQUESTS_PER_MINUTE" envDefault:"1200"`
	CacheMegabytes         uint16   `env:"CACHE_MEGABYTES" envDefault:"48"`
	Operator               Operator
	AppLinks               AppLinks
}

// Operator is the party that runs the service, as the app's legal texts name it.
type Operator struct {
	Name         string `env:"OPERATOR_NAME,notEmpty"`
	Address      string `env:"OPERATOR_ADDRESS,notEmpty"`
	ContactEmail string `env:"OPERATOR_EMAIL,notEmpty"`
}

// AppLinks identifies the store builds that open this server's share links.
type AppLinks struct {
	ApplicationID       string   `env:"APPLICATION_ID" envDefault:"app.talewick"`
	AppleTeamID         string   `env:"APPLE_TEAM_ID"`
	AndroidFingerprints []string `env:"ANDROID_CERTIFICATE_FINGERPRINTS"`
	AppStoreURL         string   `env:"APP_STORE_URL"`
	PlayStoreURL        string   `env:"PLAY_STORE_URL"`
}

// Load reads the configuration from environment, and names every missing variable in its error.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if len(config.Server.SessionSecret) < minimumSecretBytes {
		return Config{}, fmt.Errorf("SESSION_SECRET must have at least %d bytes", minimumSecretBytes)
	}
	if config.Server.AuthRequestsPerMinute < 1 || config.Server.WriteRequestsPerMinute < 1 {
		return Config{}, errors.New("AUTH_REQUESTS_PER_MINUTE and WRITE_REQUESTS_PER_MINUTE must be at least 1")
	}
	return config, nil
}
