package testutil

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"
	"time"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"talewick/server/internal/clock"
	"talewick/server/internal/database"
	"talewick/server/migrations"
)

const defaultServerURL = "postgres://postgres:postgres@127.0.0.1:5432/postgres"

// Packages run in parallel, and together they must stay under PostgreSQL's default of 100 connections.
const maxConnections = 4

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, config pgtestdb.Config) error {
	return database.Migrate(ctx, config.URL())
}

// NewDatabase returns a migrated database that belongs to the test alone.
func NewDatabase(t testing.TB) *gorm.DB {
	t.Helper()
	return openDatabase(t, CreateDatabaseURL(t), NewFakeClock())
}

// GetServerURL returns the address of the PostgreSQL server on which the tests create their databases.
func GetServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL)
}

// CreateDatabaseURL clones a migrated database and returns its URL.
func CreateDatabaseURL(t testing.TB) string {
	t.Helper()
	serverURL := GetServerURL()
	server, err := database.ParseURL(serverURL)
	require.NoError(t, err)
	parsedURL, err := url.Parse(serverURL)
	require.NoError(t, err)
	options := parsedURL.Query()
	// The default of 5 s can pass while other packages load the machine.
	options.Set("connect_timeout", "60")
	config := pgtestdb.Config{
		DriverName: "pgx", Host: server.Host, Port: strconv.Itoa(int(server.Port)), User: server.User,
		Password: server.Password, Database: "postgres", Options: options.Encode(), ForceTerminateConnections: true,
	}

	pool, err := config.Connect()
	require.NoError(t, err)
	defer pool.Close()
	if err := pool.PingContext(t.Context()); err != nil {
		t.Fatalf("cannot connect to PostgreSQL at %s:%s: start it, or set DATABASE_URL (%v)", config.Host, config.Port, err)
	}
	return pgtestdb.Custom(t, config, migrator{}).URL()
}

func openDatabase(t testing.TB, url string, clock clock.Clock) *gorm.DB {
	t.Helper()
	db, err := database.Open(database.Config{URL: url, MaxConnections: maxConnections, StatementTimeout: time.Minute}, clock)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}
