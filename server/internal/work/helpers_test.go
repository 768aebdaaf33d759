package work_test

import (
	"fmt"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

const day = 24 * time.Hour

// fixture is an author with one work of one chapter at revision 1, and a reader.
type fixture struct {
	*testutil.Server
	t       *testing.T
	author  *testutil.User
	reader  *testutil.User
	work    model.Work
	chapter model.Chapter
}

func newDraftFixture(t *testing.T, options ...func(*model.Work)) fixture {
	t.Helper()
	server := testutil.NewServer(t)
	author := server.CreateUser()
	work := server.CreateWork(author, options...)
	return fixture{Server: server, t: t, author: author, reader: server.CreateUser(), work: work, chapter: server.CreateChapter(work)}
}

func newPublishedFixture(t *testing.T) fixture {
	t.Helper()
	f := newDraftFixture(t)
	f.Publish(f.work, f.chapter)
	return f
}

func (f fixture) buildWorkPath(suffix string) string {
	return fmt.Sprintf("/works/%s%s", f.work.ID, suffix)
}

func buildChapterPath(chapterID uuid.UUID, suffix string) string {
	return fmt.Sprintf("/chapters/%s%s", chapterID, suffix)
}

func (f fixture) newPush(baseRevision int, body string) api.ChapterPushRequest {
	return api.ChapterPushRequest{WorkID: f.work.ID, Title: "First Light", Body: body, BaseRevision: baseRevision, MutationID: uuid.New()}
}

// saveText pushes body on the chapter's current revision.
func (f fixture) saveText(chapterID uuid.UUID, body string) {
	f.t.Helper()
	f.author.Put(buildChapterPath(chapterID, ""), f.newPush(f.getWorkingCopy(chapterID).Revision, body)).RequireStatus(http.StatusOK)
}

func (f fixture) getWorkingCopy(chapterID uuid.UUID) api.OwnChapter {
	f.t.Helper()
	return testutil.Decode[api.OwnChapter](f.author.Get("/me" + buildChapterPath(chapterID, "")))
}

func (f fixture) getPublishedCopy(chapterID uuid.UUID) api.Chapter {
	f.t.Helper()
	return testutil.Decode[api.Chapter](f.reader.Get(buildChapterPath(chapterID, "")))
}

func (f fixture) getOwnWork() api.OwnWorkDetail {
	f.t.Helper()
	return testutil.Decode[api.OwnWorkDetail](f.author.Get("/me" + f.buildWorkPath("")))
}

func (f fixture) getReadableWork() api.WorkDetail {
	f.t.Helper()
	return testutil.Decode[api.WorkDetail](f.reader.Get(f.buildWorkPath("")))
}

func (f fixture) listChapterIDs() []uuid.UUID {
	f.t.Helper()
	var chapterIDs []uuid.UUID
	for _, chapter := range f.getOwnWork().Chapters {
		chapterIDs = append(chapterIDs, chapter.ID)
	}
	return chapterIDs
}

func (f fixture) publishWork(chapters ...api.ChapterRevision) *testutil.Response {
	chapters = append([]api.ChapterRevision{}, chapters...)
	return f.author.Post(f.buildWorkPath("/publish"), api.WorkPublishRequest{RightsConfirmed: true, Chapters: &chapters})
}

func (f fixture) publishChapter(chapterID uuid.UUID, revision int) *testutil.Response {
	return f.author.Post(buildChapterPath(chapterID, "/publish"), api.ChapterPublishRequest{Revision: revision, RightsConfirmed: true})
}

// listRecords returns the newest record first.
func (f fixture) listRecords() []api.PublicationRecord {
	f.t.Helper()
	return testutil.Decode[api.PublicationRecordList](f.author.Get(f.buildWorkPath("/publication-records"))).Items
}

// listVersions returns the snapshots with their text, oldest first.
func (f fixture) listVersions(chapterID uuid.UUID) []api.ChapterVersion {
	f.t.Helper()
	var versions []api.ChapterVersion
	for _, summary := range testutil.Decode[api.ChapterVersionList](f.author.Get(buildChapterPath(chapterID, "/versions"))).Items {
		versions = append(versions, testutil.Decode[api.ChapterVersion](f.author.Get(buildChapterPath(chapterID, "/versions/"+summary.ID.String()))))
	}
	slices.Reverse(versions)
	return versions
}

func (f fixture) takeDown() (claimID uuid.UUID) {
	f.t.Helper()
	return f.TakeDownWork(f.work)
}

func requireCause(t *testing.T, response *testutil.Response, expectedCause string) {
	t.Helper()
	problem := response.RequireProblem(http.StatusBadRequest, api.ErrorCodeValidationFailed)
	require.NotNil(t, problem.FieldErrors)
	require.Equal(t, &expectedCause, (*problem.FieldErrors)[0].Code)
}

func sendConcurrently(requestCount int, send func(index int) *testutil.Response) (countByStatus map[int]int) {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).Code })
	}
	group.Wait()
	countByStatus = map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}
