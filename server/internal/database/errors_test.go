package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"

	"talewick/server/internal/database"
	"talewick/server/internal/testutil"
)

const terminateOwnConnectionSQL = "SELECT pg_terminate_backend(pg_backend_pid()), pg_sleep(30)"

func TestConnectionTerminatedDuringStatementIsTransient(t *testing.T) {
	err := testutil.NewDatabase(t).Exec(terminateOwnConnectionSQL).Error

	assert.True(t, database.IsTransient(err), "error: %v", err)
}

func TestCommitOnTerminatedConnectionIsTransient(t *testing.T) {
	err := testutil.NewDatabase(t).Transaction(func(tx *gorm.DB) error {
		tx.Exec(terminateOwnConnectionSQL)
		return nil
	})

	assert.True(t, database.IsTransient(err), "error: %v", err)
}
