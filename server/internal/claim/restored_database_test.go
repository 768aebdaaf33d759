package claim_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

// pg_restore creates foreign keys in the order of their tables' names, so those of works follow those of claims.
const recreateAuthorForeignKeySQL = `ALTER TABLE works DROP CONSTRAINT works_author_id_fkey,
	ADD FOREIGN KEY (author_id) REFERENCES users ON DELETE CASCADE`

func TestAuthorOfClaimedWorkCanDeleteAccountInRestoredDatabase(t *testing.T) {
	s := newScenario(t)
	s.fileClaim(s.claimant)
	require.NoError(t, s.DB.Exec(recreateAuthorForeignKeySQL).Error)

	s.author.Delete("/me").RequireStatus(http.StatusNoContent)
}
