package database_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"talewick/server/internal/clock"
	"talewick/server/internal/database"
	"talewick/server/internal/testutil"
)

func openDatabase(t *testing.T, url string, statementTimeout time.Duration) *gorm.DB {
	t.Helper()
	db, err := database.Open(database.Config{URL: url, MaxConnections: 1, StatementTimeout: statementTimeout}, clock.System{})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

func TestMigrateIsSafeWhenInstancesStartTogether(t *testing.T) {
	url := testutil.CreateDatabaseURL(t)
	db := openDatabase(t, url, time.Minute)
	require.NoError(t, db.Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public").Error)

	var instances errgroup.Group
	for range 3 {
		instances.Go(func() error { return database.Migrate(t.Context(), url) })
	}

	require.NoError(t, instances.Wait())
	assert.True(t, db.Migrator().HasTable("works"))
}

func TestStatementTimeoutIsTransient(t *testing.T) {
	db := openDatabase(t, testutil.CreateDatabaseURL(t), time.Second)

	err := db.Exec("SELECT pg_sleep(60)").Error

	assert.True(t, database.IsTransient(err), "error: %v", err)
}

func TestSyntaxErrorIsNotTransient(t *testing.T) {
	err := testutil.NewDatabase(t).Exec("SELEC 1").Error

	require.Error(t, err)
	assert.False(t, database.IsTransient(err))
}

func TestParseURLLeavesPasswordOutOfError(t *testing.T) {
	_, err := database.ParseURL("postgres://user:hunter2@localhost:port/name")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hunter2")
}
