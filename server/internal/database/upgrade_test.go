package database_test

import (
	"os"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/testutil"
	"talewick/server/migrations"
)

// upgradeServer returns a server whose database had schemaVersion and the rows of dataPath before it was migrated.
func upgradeServer(t *testing.T, schemaVersion int64, dataPath string) *testutil.Server {
	t.Helper()
	server := testutil.NewServer(t)
	require.NoError(t, server.DB.Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public").Error)
	pool, err := server.DB.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), schemaVersion)
	require.NoError(t, err)
	data, err := os.ReadFile(dataPath)
	require.NoError(t, err)
	require.NoError(t, server.DB.Exec(string(data)).Error)
	_, err = provider.Up(t.Context())
	require.NoError(t, err)
	return server
}

func TestWorkOfSchemaVersion6IsFoundAndReadAfterUpgrade(t *testing.T) {
	reader := upgradeServer(t, 6, "testdata/schema_version_6.sql").CreateUser()

	results := testutil.Decode[api.WorkSummaryList](reader.Get("/search?q=salt"))
	chapter := testutil.Decode[api.Chapter](reader.Get("/chapters/00000000-0000-4000-8000-000000000004"))

	require.Len(t, results.Items, 1)
	assert.Equal(t, chapter.WorkID, results.Items[0].ID)
	assert.Equal(t, "The tide turned.", chapter.Body)
}

func TestProgressOfSchemaVersion6IsReadAfterUpgrade(t *testing.T) {
	server := upgradeServer(t, 6, "testdata/schema_version_6.sql")
	const email = "author@example.com"
	signIn := testutil.JSON{"email": email, "code": server.ReceiveEmailCode(email)}
	session := testutil.Decode[struct{ Token string }](server.Anonymous.Post("/auth/email/verify", signIn))

	work := testutil.Decode[api.WorkDetail](server.NewClient(session.Token).Get("/works/00000000-0000-4000-8000-000000000003"))

	require.NotNil(t, work.Viewer.Progress)
	assert.InDelta(t, 40, work.Viewer.Progress.OffsetPct, 0)
}
