package work_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
	"talewick/server/internal/work"
)

func (f fixture) scheduleChapter(chapterID uuid.UUID, revision int, delay time.Duration) *testutil.Response {
	return f.author.Post(buildChapterPath(chapterID, "/publish"), api.ChapterPublishRequest{
		Revision: revision, RightsConfirmed: true, ScheduledAt: new(f.Clock.Now().Add(delay)),
	})
}

// newScheduledFixture returns a published work whose second chapter is due in one day.
func newScheduledFixture(t *testing.T) (fixture, model.Chapter) {
	t.Helper()
	f := newPublishedFixture(t)
	scheduled := f.CreateChapter(f.work)
	f.scheduleChapter(scheduled.ID, 1, day).RequireStatus(http.StatusOK)
	return f, scheduled
}

func (f fixture) runSchedulesAfter(delay time.Duration) {
	f.t.Helper()
	f.Clock.Advance(delay)
	f.RunSweep(work.PublishSchedulesSweep)
}

func TestScheduledChapterIsPublishedWhenDue(t *testing.T) {
	f, scheduled := newScheduledFixture(t)

	f.runSchedulesAfter(day - time.Second)
	assert.Equal(t, new(testutil.StartTime.Add(day)), f.getReadableWork().NextChapterAt)
	f.reader.Get(buildChapterPath(scheduled.ID, "")).RequireStatus(http.StatusNotFound)

	f.runSchedulesAfter(time.Second)
	assert.Equal(t, scheduled.Body, f.getPublishedCopy(scheduled.ID).Body)
	assert.Nil(t, f.getOwnWork().Chapters[1].ScheduledAt)
}

func TestSchedulePublishesTextFromTimeOfScheduling(t *testing.T) {
	f, scheduled := newScheduledFixture(t)
	f.saveText(scheduled.ID, "A half-typed sen")

	f.runSchedulesAfter(day)

	assert.Equal(t, scheduled.Body, f.getPublishedCopy(scheduled.ID).Body)
	assert.Equal(t, "A half-typed sen", f.getWorkingCopy(scheduled.ID).Body)
}

func TestSchedulingAgainUpdatesScheduledText(t *testing.T) {
	f, scheduled := newScheduledFixture(t)
	f.saveText(scheduled.ID, "Revised.")

	f.scheduleChapter(scheduled.ID, 2, day).RequireStatus(http.StatusOK)
	f.runSchedulesAfter(day)

	assert.Equal(t, "Revised.", f.getPublishedCopy(scheduled.ID).Body)
}

func TestRescheduleMovesTimeAndKeepsText(t *testing.T) {
	f, scheduled := newScheduledFixture(t)
	f.saveText(scheduled.ID, "Revised.")
	tokyoTime := f.Clock.Now().Add(2 * day).In(time.FixedZone("JST", 9*60*60))

	response := f.author.Patch(buildChapterPath(scheduled.ID, "/schedule"), api.RescheduleRequest{ScheduledAt: tokyoTime})

	summary := testutil.Decode[api.OwnWorkDetail](response).Chapters[1]
	assert.Equal(t, new(tokyoTime.UTC()), summary.ScheduledAt)
	assert.Equal(t, new(1), summary.ScheduledRevision)
}

func TestRescheduleNeedsSchedule(t *testing.T) {
	f := newPublishedFixture(t)

	f.author.Patch(buildChapterPath(f.chapter.ID, "/schedule"), api.RescheduleRequest{ScheduledAt: f.Clock.Now().Add(day)}).
		RequireProblem(http.StatusConflict, api.ErrorCodeInvalidTransition)
}

func TestSeveralChaptersAreScheduledAtOnce(t *testing.T) {
	f := newPublishedFixture(t)
	request := api.WorkScheduleRequest{RightsConfirmed: true}
	for week := range 3 {
		request.Chapters = append(request.Chapters, api.ChapterSchedule{
			ID: f.CreateChapter(f.work).ID, Revision: 1, ScheduledAt: f.Clock.Now().AddDate(0, 0, 7*(week+1)),
		})
	}

	f.author.Put(f.buildWorkPath("/schedule"), request).RequireStatus(http.StatusOK)
	f.runSchedulesAfter(14 * day)

	detail := f.getReadableWork()
	assert.Len(t, detail.Chapters, 3)
	assert.Equal(t, &request.Chapters[2].ScheduledAt, detail.NextChapterAt)
}

func TestScheduleIsPublishedOnceByConcurrentInstancesAfterRedisFlush(t *testing.T) {
	f, _ := newScheduledFixture(t)
	recordCount := len(f.listRecords())
	f.Redis.FlushAll()
	f.Clock.Advance(day)

	var group sync.WaitGroup
	for range 4 {
		instance := f.NewInstance().Instance
		group.Go(func() { assert.NoError(t, instance.Jobs.RunSweep(t.Context(), work.PublishSchedulesSweep)) })
	}
	group.Wait()

	assert.Len(t, f.listRecords(), recordCount+1)
}

func TestScheduleIsCanceled(t *testing.T) {
	cases := map[string]func(fixture, uuid.UUID){
		"on request":                  func(f fixture, id uuid.UUID) { f.author.Delete(buildChapterPath(id, "/schedule")) },
		"by publishing the chapter":   func(f fixture, id uuid.UUID) { f.publishChapter(id, 1) },
		"by unpublishing the chapter": func(f fixture, id uuid.UUID) { f.author.Post(buildChapterPath(id, "/unpublish"), nil) },
		"by deleting the chapter":     func(f fixture, id uuid.UUID) { f.author.Delete(buildChapterPath(id, "")) },
		"by unpublishing the work":    func(f fixture, _ uuid.UUID) { f.author.Post(f.buildWorkPath("/unpublish"), nil) },
		"by deleting the work":        func(f fixture, _ uuid.UUID) { f.author.Delete(f.buildWorkPath("")) },
		"by a takedown":               func(f fixture, _ uuid.UUID) { f.takeDown() },
	}
	for name, cancel := range cases {
		t.Run(name, func(t *testing.T) {
			f, scheduled := newScheduledFixture(t)

			cancel(f, scheduled.ID)

			assert.Zero(t, f.CountRows("chapter_schedules"))
		})
	}
}

func TestUnpublishingTellsAuthorOfCanceledSchedules(t *testing.T) {
	f := newPublishedFixture(t)
	socket := f.OpenSocket(f.author)
	f.scheduleChapter(f.CreateChapter(f.work).ID, 1, day).RequireStatus(http.StatusOK)
	socket.ReadEvent()

	f.author.Post(f.buildWorkPath("/unpublish"), nil).RequireStatus(http.StatusOK)

	assert.Equal(t, api.LiveEventTypeScheduleChanged, socket.ReadEvent().Type)
}

func TestSweepDropsScheduleOfHiddenWork(t *testing.T) {
	f, scheduled := newScheduledFixture(t)
	require.NoError(t, f.DB.Model(&f.work).Update("visibility", api.VisibilityUnpublished).Error)

	f.runSchedulesAfter(day)

	assert.False(t, testutil.Reload(f.Server, scheduled).Published)
	assert.Zero(t, f.CountRows("chapter_schedules"))
}

func TestSchedulingNeedsPublishedWork(t *testing.T) {
	f := newDraftFixture(t)

	f.scheduleChapter(f.chapter.ID, 1, day).RequireProblem(http.StatusConflict, api.ErrorCodeInvalidTransition)
}

func TestSchedulingRefusesPastTime(t *testing.T) {
	f := newPublishedFixture(t)

	requireCause(t, f.scheduleChapter(f.chapter.ID, 1, -time.Minute), "schedule_in_past")
}
