package contract_test

import (
	"database/sql"
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
)

// harmlessIDs lists the fields that accept another user's id, because they concern the caller's rows only.
var harmlessIDs = []string{
	"BlockAuthor id", "UnblockAuthor id", "UnsaveWork workId", "RemoveRating workId", "ReorderChapters chapterIds.0", "PushChapter mutationId",
}

// reviewedIDs lists the fields in which a moderator may name any claim.
var reviewedIDs = []string{"DecideClaim id", "GetModerationCase id"}

func TestAnotherUsersRequestRevealsAndChangesNothing(t *testing.T) {
	s := newSuite(t)
	for _, operation := range s.operations {
		if operation.isPublic {
			continue
		}
		foreign, owner := s.arrangeForeignRequest(operation)
		isRefusalExpected := slices.ContainsFunc(operation.fields, func(target field) bool { return isProtectedID(foreign, target) })

		foreign.client = s.CreateUser(asPro).Client

		s.assertOwnerIsProtected(foreign, owner, isRefusalExpected, operation.id+" from another user")
	}
}

func TestAnotherUsersIDInOwnRequestRevealsAndChangesNothing(t *testing.T) {
	s := newSuite(t)
	for _, operation := range s.operations {
		for _, target := range operation.fields {
			if !target.isID() || slices.Contains(reviewedIDs, operation.id+" "+target.name) {
				continue
			}
			own, _ := s.arrangeRequest(operation)
			foreign, owner := s.arrangeForeignRequest(operation)
			foreignID := foreign.getValue(target)
			if foreignID == nil {
				continue
			}

			mixed := own.replaceValue(target, foreignID)

			s.assertOwnerIsProtected(mixed, owner, isProtectedID(mixed, target), operation.id+" with another user's "+target.name)
		}
	}
}

func isProtectedID(r request, target field) bool {
	return target.isID() && r.getValue(target) != nil && !slices.Contains(harmlessIDs, r.operation.id+" "+target.name)
}

// arrangeForeignRequest returns a request whose ids all exist, and belong to a work that only its owner may see.
func (s *suite) arrangeForeignRequest(operation operation) (request, scenario) {
	s.t.Helper()
	foreign, owner := s.arrangeRequest(operation)
	if _, createsRow := foreign.body["id"]; createsRow {
		require.True(s.t, isSuccess(s.sendRequest(foreign)), operation.id)
	}
	hideWork := s.DB.Model(&owner.work).Where("visibility = ?", api.VisibilityPublished).Update("visibility", api.VisibilityUnpublished)
	require.NoError(s.t, hideWork.Error)
	return foreign, owner
}

func (s *suite) assertOwnerIsProtected(r request, owner scenario, isRefusalExpected bool, label string) {
	s.t.Helper()
	rowsBefore := s.dumpRows(owner)

	response := s.sendRequest(r)

	s.assertNoServerError(response, label)
	assert.False(s.t, isRefusalExpected && isSuccess(response), "%s: expected a refusal, got %s", label, describeResponse(response))
	assert.NotContains(s.t, response.Body.String(), owner.marker, label)
	assert.NotContains(s.t, response.Body.String(), owner.author.Email, label)
	assert.Equal(s.t, rowsBefore, s.dumpRows(owner), label)
}

// dumpRows returns the rows, of any table, that hold the owner's text or the id of their account, work or chapter.
func (s *suite) dumpRows(owner scenario) []string {
	s.t.Helper()
	tables, err := s.DB.Migrator().GetTables()
	require.NoError(s.t, err)
	selects := make([]string, len(tables))
	for index, table := range tables {
		selects[index] = fmt.Sprintf("SELECT t::text FROM %q AS t WHERE t::text ~ @pattern ", table)
	}
	pattern := fmt.Sprintf("%s|%s|%s|%s", owner.marker, owner.author.AuthID, owner.work.ID, owner.chapter.ID)
	var rows []string
	require.NoError(s.t, s.DB.Raw(strings.Join(selects, "UNION ALL ")+"ORDER BY 1", sql.Named("pattern", pattern)).Scan(&rows).Error)
	require.NotEmpty(s.t, rows)
	return rows
}
