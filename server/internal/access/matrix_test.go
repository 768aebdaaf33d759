package access_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
)

// An audience says whether a viewer gets a work in a state from a route.
type audience func(viewer, workState) bool

func isOfAge(v viewer, s workState) bool        { return v.isOnboarded && (v.isAdult || !s.isMature) }
func canRead(v viewer, s workState) bool        { return s.isPublic && isOfAge(v, s) }
func canDiscover(v viewer, s workState) bool    { return canRead(v, s) && !s.isOtherLanguage }
func isAuthor(v viewer, _ workState) bool       { return v.isAuthor }
func canEdit(v viewer, s workState) bool        { return v.isAuthor && !s.isInTrash }
func isModerator(v viewer, _ workState) bool    { return v.isModerator }
func isClaimParty(v viewer, s workState) bool   { return (v.isClaimant || v.isAuthor) && isOfAge(v, s) }
func canRestoreWork(v viewer, s workState) bool { return v.isAuthor && s.isInTrash }
func canSeeCover(v viewer, s workState) bool    { return canRead(v, s) || v.isAuthor || v.isModerator }
func canReviewText(v viewer, s workState) bool  { return v.isModerator && s.hasPublishedChapter }
func canSeeRecords(v viewer, _ workState) bool  { return v.isAuthor || v.isModerator }

type route struct {
	operationID, method, path, body string
	isAllowed                       audience
	// isAnsweredByStatus is for a route whose success does not contain the marker.
	isAnsweredByStatus bool
	// isSkippedForAuthor is for a route that would change the work's state, or that refuses the author for another reason.
	isSkippedForAuthor bool
}

func newRead(operationID, path string, isAllowed audience) route {
	return route{operationID: operationID, method: http.MethodGet, path: path, isAllowed: isAllowed}
}

func newStatusRead(operationID, path string, isAllowed audience) route {
	return route{operationID: operationID, method: http.MethodGet, path: path, isAllowed: isAllowed, isAnsweredByStatus: true}
}

func newWrite(operationID, method, path, body string, isAllowed audience) route {
	return route{operationID, method, path, body, isAllowed, true, true}
}

const scheduledAt = `"scheduledAt":"2027-01-01T00:00:00Z"`

var routes = []route{
	newRead("listWorks", "/works?list=new", canDiscover),
	newRead("listWorks", "/works?list=updated&category=fantasy", canDiscover),
	newRead("listWorks", "/works?lang=fr", func(viewer, workState) bool { return false }),
	newRead("search", "/search?q=zephyr", canDiscover),
	newRead("getAuthor", "/authors/{handle}", canRead),
	newRead("getWork", "/works/{work}", canRead),
	newRead("listPublishedChapters", "/works/{work}/chapters", canRead),
	newRead("getChapter", "/chapters/{chapter}", canRead),
	newRead("listLibrary", "/library", canRead),
	newRead("listLibrary", "/library?view=recent", canRead),
	newStatusRead("getCover", "/covers/{cover}", canSeeCover),

	newWrite("saveWork", http.MethodPut, "/library/{work}", "", canRead),
	newWrite("recordRead", http.MethodPost, "/read-events", `{"chapterId":"{chapter}"}`, canRead),
	newWrite("rateWork", http.MethodPut, "/ratings", `{"workId":"{work}","stars":4}`, canRead),
	newWrite("saveProgress", http.MethodPut, "/progress",
		`{"workId":"{work}","chapterId":"{chapter}","offsetPct":1,"updatedAt":"2026-06-15T12:00:00Z"}`, canRead),

	newRead("listOwnWorks", "/me/works", canEdit),
	newRead("getOwnWork", "/me/works/{work}", canEdit),
	newRead("listOwnChapters", "/me/works/{work}/chapters", canEdit),
	newRead("getOwnChapter", "/me/chapters/{chapter}", isAuthor),
	newRead("listTrash", "/me/trash", canRestoreWork),
	newRead("listChapterVersions", "/chapters/{chapter}/versions", isAuthor),
	newRead("getChapterVersion", "/chapters/{chapter}/versions/{version}", isAuthor),
	newRead("exportWork", "/works/{work}/export?format=markdown", isAuthor),
	newStatusRead("listPublicationRecords", "/works/{work}/publication-records", canSeeRecords),
	newStatusRead("getWorkAnalytics", "/works/{work}/analytics?windowDays=7", canEdit),

	newWrite("createWork", http.MethodPost, "/works", `{"id":"{work}"}`, isAuthor),
	newWrite("updateWork", http.MethodPatch, "/works/{work}", `{"summary":"Changed."}`, isAuthor),
	newWrite("deleteWork", http.MethodDelete, "/works/{work}", "", isAuthor),
	newWrite("restoreWork", http.MethodPost, "/works/{work}/restore", "", isAuthor),
	newWrite("reorderChapters", http.MethodPut, "/works/{work}/chapter-order", `{"chapterIds":[]}`, isAuthor),
	newWrite("publishWork", http.MethodPost, "/works/{work}/publish", `{"rightsConfirmed":true}`, isAuthor),
	newWrite("unpublishWork", http.MethodPost, "/works/{work}/unpublish", "", isAuthor),
	newWrite("scheduleChapters", http.MethodPut, "/works/{work}/schedule",
		`{"rightsConfirmed":true,"chapters":[{"id":"{chapter}","revision":1,`+scheduledAt+`}]}`, isAuthor),
	newWrite("pushChapter", http.MethodPut, "/chapters/{chapter}",
		`{"workId":"{work}","title":"","body":"","baseRevision":1,"mutationId":"{new}"}`, isAuthor),
	newWrite("pushChapter", http.MethodPut, "/chapters/{chapter}",
		`{"workId":"{work}","title":"","body":"","baseRevision":0,"mutationId":"{new}"}`, isAuthor),
	newWrite("deleteChapter", http.MethodDelete, "/chapters/{chapter}", "", isAuthor),
	newWrite("restoreChapter", http.MethodPost, "/chapters/{chapter}/restore", "", isAuthor),
	newWrite("publishChapter", http.MethodPost, "/chapters/{chapter}/publish", `{"revision":1,"rightsConfirmed":true}`, isAuthor),
	newWrite("unpublishChapter", http.MethodPost, "/chapters/{chapter}/unpublish", "", isAuthor),
	newWrite("rescheduleChapter", http.MethodPatch, "/chapters/{chapter}/schedule", `{`+scheduledAt+`}`, isAuthor),
	newWrite("cancelChapterSchedule", http.MethodDelete, "/chapters/{chapter}/schedule", "", isAuthor),
	newWrite("createChapterVersion", http.MethodPost, "/chapters/{chapter}/versions", `{"id":"{new}","title":"","body":""}`, isAuthor),

	newRead("listOwnClaims", "/me/claims", isClaimParty),
	newRead("getClaim", "/claims/{claim}", isClaimParty),
	newRead("listModerationQueue", "/moderation/claims", isModerator),
	newRead("getModerationCase", "/moderation/claims/{claim}", isModerator),
	newRead("getModerationChapter", "/moderation/claims/{claim}/chapters/{chapter}", canReviewText),
	newWrite("appealClaim", http.MethodPost, "/claims/{claim}/appeal", `{"appealText":"Every word of it is my own."}`, isAuthor),
	newWrite("decideClaim", http.MethodPost, "/claims/{claim}/decision", `{"action":"dismiss","reason":"No."}`, isModerator),
	newWrite("createClaim", http.MethodPost, "/claims",
		`{"id":"{new}","workId":"{work}","kind":"spam","description":"This work is an advertisement."}`, canRead),
}

// exemptOperationIDs neither take nor return a work, a chapter or a cover of someone else.
var exemptOperationIDs = []string{
	"getHealth", "getReadiness", "getAbout", "streamEvents",
	"requestEmailCode", "verifyEmailCode", "signInWithGoogle", "signInWithApple", "renewSession", "signOut",
	"getHandleAvailability", "completeOnboarding", "getMe", "updateMe", "deleteMe", "verifySubscription",
	"getContentFilters", "updateContentFilters", "blockAuthor", "unblockAuthor", "unsaveWork", "removeRating",
	"uploadCover", "previewImport", "getAuthorAnalytics",
}

func TestEveryRouteGivesAWorkToItsAudienceOnly(t *testing.T) {
	for _, state := range workStates {
		t.Run(state.name, func(t *testing.T) {
			fixture := newMatrixFixture(t, state)
			for _, route := range routes {
				for _, viewer := range fixture.viewers {
					fixture.assertAccess(route, viewer, route.isAllowed(viewer, state))
				}
			}
		})
	}
}

func (f *matrixFixture) assertAccess(route route, caller viewer, isExpectedAllowed bool) {
	if route.isSkippedForAuthor && caller.isAuthor {
		return
	}
	var body any
	if route.body != "" {
		body = []byte(f.expand(route.body, caller))
	}
	response := caller.client.Send(route.method, f.expand(route.path, caller), body)

	hasMarker := strings.Contains(response.Body.String(), marker)
	isRefused := response.Code == http.StatusForbidden || response.Code == http.StatusNotFound
	isAllowed := hasMarker || (route.isAnsweredByStatus && !isRefused)
	assert.Less(f.t, response.Code, http.StatusInternalServerError, "%s %s as %q", route.method, route.path, caller.name)
	assert.Equal(f.t, isExpectedAllowed, isAllowed,
		"%s %s as %q: status %d, body %.200q", route.method, route.path, caller.name, response.Code, response.Body)
}

func TestEveryOperationIsInTheMatrixOrExempt(t *testing.T) {
	spec, err := api.GetSpec()
	require.NoError(t, err)

	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			isOperation := func(operationID string) bool { return strings.EqualFold(operationID, operation.OperationID) }
			isInMatrix := slices.ContainsFunc(routes, func(route route) bool { return isOperation(route.operationID) })
			assert.True(t, isInMatrix || slices.ContainsFunc(exemptOperationIDs, isOperation),
				"%s %s is neither in routes nor in exemptOperationIDs", method, path)
		}
	}
}
