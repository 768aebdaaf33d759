package config_test

import (
	"os"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/internal/config"
)

func buildRequiredEnvironment(t *testing.T) map[string]string {
	t.Helper()
	fields, err := env.GetFieldParams(&config.Config{})
	require.NoError(t, err)
	environment := map[string]string{}
	for _, field := range fields {
		if field.NotEmpty || field.Required {
			environment[field.Key] = strings.Repeat("x", 32)
		}
	}
	return environment
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load(map[string]string{"UNRELATED": "1"})

	for _, name := range []string{"DATABASE_URL", "REDIS_URL", "SESSION_SECRET", "SMTP_HOST", "S3_BUCKET", "OPERATOR_NAME"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadRefusesShortSecret(t *testing.T) {
	environment := buildRequiredEnvironment(t)
	environment["SESSION_SECRET"] = "short"

	_, err := config.Load(environment)

	assert.ErrorContains(t, err, "SESSION_SECRET")
}

func TestLoadDefaultsToEncryptedMailAndNoTrustedProxy(t *testing.T) {
	loaded, err := config.Load(buildRequiredEnvironment(t))

	require.NoError(t, err)
	assert.Equal(t, "starttls", loaded.SMTP.Security)
	assert.Empty(t, loaded.Server.TrustedProxies)
}

func TestExampleFileListsEveryVariableWithItsDefault(t *testing.T) {
	example, err := os.ReadFile("../../.env.example")
	require.NoError(t, err)

	fields, err := env.GetFieldParams(&config.Config{})

	require.NoError(t, err)
	for _, field := range fields {
		assert.Contains(t, string(example), field.Key+"="+field.DefaultValue)
	}
}
