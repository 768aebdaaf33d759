package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/clause"

	"talewick/server/api"
	"talewick/server/dev/fakereceipt"
	"talewick/server/internal/account"
	"talewick/server/internal/cover"
	"talewick/server/internal/identity"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

// marker is in every text that the deleted user writes.
const marker = "zanzibar"

func signInWithApple(server *testutil.Server, email string) api.SignInResult {
	body := server.BuildSignInBody(server.SignIdentityToken(identity.Apple, email, nil))
	return testutil.Decode[api.SignInResult](server.Anonymous.Post("/auth/apple", body))
}

func readSaveAndRate(reader *testutil.User, work model.Work, chapter model.Chapter, stars float64) {
	progress := testutil.JSON{"workId": work.ID, "chapterId": chapter.ID, "offsetPct": 40, "updatedAt": testutil.StartTime}
	reader.Post("/read-events", testutil.JSON{"chapterId": chapter.ID}).RequireStatus(http.StatusNoContent)
	reader.Put("/progress", progress).RequireStatus(http.StatusNoContent)
	reader.Put("/library/"+work.ID.String(), nil).RequireStatus(http.StatusNoContent)
	reader.Put("/ratings", testutil.JSON{"workId": work.ID, "stars": stars}).RequireStatus(http.StatusNoContent)
}

// fillEveryTable has user write, read, moderate and subscribe, and returns the values that identify them.
func fillEveryTable(t *testing.T, server *testutil.Server, user *testutil.User) []string {
	t.Helper()
	other := server.CreateUser(testutil.AsModerator)
	work, chapter := server.CreatePublishedWork(user, func(work *model.Work) { work.Title = marker })
	otherWork, otherChapter := server.CreatePublishedWork(other)
	signInWithApple(server, user.Email)
	server.Anonymous.Post("/auth/email/code", testutil.JSON{"email": user.Email}).RequireStatus(http.StatusNoContent)
	user.Patch("/me", testutil.JSON{"bio": marker, "displayName": marker}).RequireStatus(http.StatusOK)
	user.Post("/subscription/verify", testutil.JSON{"receipt": fakereceipt.BuildReceipt(marker, testutil.StartTime.AddDate(1, 0, 0))}).RequireStatus(http.StatusOK)
	coverKey := user.AttachCover(work)
	readSaveAndRate(user, otherWork, otherChapter, 4)
	readSaveAndRate(other, work, chapter, 4)
	user.Put("/me/blocked-authors/"+other.ID.String(), nil).RequireStatus(http.StatusNoContent)
	other.Put("/me/blocked-authors/"+user.ID.String(), nil).RequireStatus(http.StatusNoContent)

	takedown := testutil.JSON{"action": "take_down", "reason": "The texts match."}
	user.FileClaim(otherWork)
	user.Post("/claims/"+server.CreateUser().FileClaim(otherWork).String()+"/decision", takedown).RequireStatus(http.StatusOK)
	secondWork, _ := server.CreatePublishedWork(user)
	claimPath := "/claims/" + server.CreateUser().FileClaim(secondWork).String()
	other.Post(claimPath+"/decision", takedown).RequireStatus(http.StatusOK)
	user.Post(claimPath+"/appeal", testutil.JSON{"appealText": "This is fiction, set in " + marker}).RequireStatus(http.StatusOK)

	chapterPath := "/chapters/" + chapter.ID.String()
	user.Put(chapterPath, testutil.JSON{"workId": work.ID, "title": marker, "body": marker, "baseRevision": 1, "mutationId": uuid.New()}).RequireStatus(http.StatusOK)
	user.Post(chapterPath+"/versions", testutil.JSON{"id": uuid.New(), "title": marker, "body": marker}).RequireStatus(http.StatusNoContent)
	schedule := testutil.JSON{"revision": 1, "rightsConfirmed": true, "scheduledAt": testutil.StartTime.Add(time.Hour)}
	user.Post("/chapters/"+server.CreateChapter(work).ID.String()+"/publish", schedule).RequireStatus(http.StatusOK)

	return []string{marker, user.ID.String(), user.AuthID.String(), user.Email, user.Handle, work.ID.String(), chapter.ID.String(), coverKey}
}

func dumpTables(t *testing.T, server *testutil.Server) map[string]string {
	t.Helper()
	tables, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	rowsByTable := map[string]string{}
	for _, table := range tables {
		var rows string
		require.NoError(t, server.DB.Raw("SELECT coalesce(string_agg(t::text, ' '), '') FROM ? AS t", clause.Table{Name: table}).Scan(&rows).Error)
		rowsByTable[table] = rows
	}
	return rowsByTable
}

func deleteAccount(user *testutil.User) {
	user.Delete("/me").RequireStatus(http.StatusNoContent)
}

func TestDeletionLeavesNoTraceInAnyTable(t *testing.T) {
	server := testutil.NewServer(t)
	user := server.CreateUser(testutil.AsModerator)
	traces := fillEveryTable(t, server, user)
	for table, rows := range dumpTables(t, server) {
		require.True(t, rows != "" || table == "apple_revocations", "fillEveryTable must write a row to %s", table)
	}

	deleteAccount(user)
	server.RunSweep(cover.DeleteUnusedSweep)
	server.RunSweep(account.RevocationSweep)

	for table, rows := range dumpTables(t, server) {
		for _, trace := range traces {
			assert.NotContains(t, rows, trace, "table %s", table)
		}
	}
}

func TestDeletionCorrectsCountersAndKeepsReadsOfOtherWorks(t *testing.T) {
	server := testutil.NewServer(t)
	user := server.CreateUser()
	work, chapter := server.CreatePublishedWork(server.CreateUser())
	readSaveAndRate(user, work, chapter, 5)
	readSaveAndRate(server.CreateUser(), work, chapter, 2.5)

	deleteAccount(user)

	work = testutil.Reload(server, work)
	assert.Equal(t, []any{2.5, 1, 1}, []any{work.RatingSum, work.RatingCount, work.SaveCount})
	assert.Equal(t, 2, server.CountRows("read_events"))
}

func TestDeletionKeepsFiledClaimWithoutClaimant(t *testing.T) {
	server := testutil.NewServer(t)
	user := server.CreateUser()
	work, _ := server.CreatePublishedWork(server.CreateUser())
	user.FileClaim(work)

	deleteAccount(user)

	assert.Nil(t, testutil.Reload(server, model.Claim{}).ClaimantID)
}

func TestDeletionReachesUserWhoSavedWorkLive(t *testing.T) {
	server := testutil.NewServer(t)
	author, reader := server.CreateUser(), server.CreateUser()
	work, _ := server.CreatePublishedWork(author)
	reader.Put("/library/"+work.ID.String(), nil).RequireStatus(http.StatusNoContent)
	socket := server.OpenSocket(reader)

	deleteAccount(author)

	assert.Equal(t, api.LiveEvent{Type: api.LiveEventTypeWorkUnavailable, WorkID: &work.ID}, socket.ReadEvent())
}

func TestSignInAfterDeletionStartsOnboarding(t *testing.T) {
	server := testutil.NewServer(t)
	user := server.CreateUser()
	signInWithApple(server, user.Email)

	deleteAccount(user)

	user.Get("/me").RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	assert.Nil(t, signInWithApple(server, user.Email).User)
}

func TestAppleTokenIsRevokedOnceAppleRecovers(t *testing.T) {
	server := testutil.NewServer(t)
	user := server.CreateUser()
	signInWithApple(server, user.Email)
	server.Issuer.SetUnavailable(true)
	deleteAccount(user)
	require.Error(t, server.Instance.Jobs.RunSweep(t.Context(), account.RevocationSweep))

	server.Issuer.SetUnavailable(false)
	server.Clock.Advance(time.Minute)
	server.RunSweep(account.RevocationSweep)

	assert.Empty(t, server.Issuer.ListRefreshTokens())
	assert.Zero(t, server.CountRows("apple_revocations"))
}
