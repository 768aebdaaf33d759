package work_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/api"
	"talewick/server/internal/work"
)

// buildText returns numbered sentences of equal length, from firstNumber up to but excluding endNumber.
func buildText(firstNumber, endNumber int) string {
	var text strings.Builder
	for number := firstNumber; number < endNumber; number++ {
		fmt.Fprintf(&text, "灯 %03d lit. ", number)
	}
	return text.String()
}

func (f fixture) createChapterWithText(body string) uuid.UUID {
	f.t.Helper()
	chapterID := uuid.New()
	f.author.Put(buildChapterPath(chapterID, ""), f.newPush(0, body)).RequireStatus(http.StatusOK)
	return chapterID
}

func TestOneSnapshotIsKeptPerTenMinutesOfWriting(t *testing.T) {
	f := newDraftFixture(t)
	chapterID := f.createChapterWithText(buildText(0, 100))

	for minute := 1; minute <= 25; minute++ {
		f.Clock.Advance(time.Minute)
		f.saveText(chapterID, buildText(0, 100+minute))
	}

	versions := f.listVersions(chapterID)
	require.Len(t, versions, 2)
	assert.Equal(t, []string{buildText(0, 109), buildText(0, 119)}, []string{versions[0].Body, versions[1].Body})
	assert.Equal(t, api.VersionReasonAutosave, versions[0].Reason)
}

func TestTextIsSnapshottedBeforeOverAFifthIsRemoved(t *testing.T) {
	f := newDraftFixture(t)
	original := buildText(0, 100)

	for name, edited := range map[string]string{
		"shortened":               buildText(0, 79),
		"emptied":                 "",
		"replaced at same length": buildText(100, 200),
		"middle replaced by more": buildText(0, 40) + buildText(100, 200) + buildText(65, 100),
	} {
		chapterID := f.createChapterWithText(original)

		f.saveText(chapterID, edited)

		versions := f.listVersions(chapterID)
		require.Len(t, versions, 1, name)
		assert.Equal(t, original, versions[0].Body, name)
		assert.Equal(t, api.VersionReasonLargeDeletion, versions[0].Reason, name)
	}
}

func TestSmallRemovalMakesNoSnapshot(t *testing.T) {
	f := newDraftFixture(t)
	chapterID := f.createChapterWithText(buildText(0, 100))

	f.saveText(chapterID, buildText(5, 100))

	assert.Empty(t, f.listVersions(chapterID))
}

func TestAppendingToShortTextMakesNoSnapshot(t *testing.T) {
	f := newDraftFixture(t)
	chapterID := f.createChapterWithText("")

	for _, body := range []string{"雾", "雾中的灯塔", "雾中的灯塔 shone"} {
		f.saveText(chapterID, body)
	}

	assert.Empty(t, f.listVersions(chapterID))
}

func TestPublishingSnapshotsText(t *testing.T) {
	f := newDraftFixture(t)

	f.publishChapter(f.chapter.ID, 1).RequireStatus(http.StatusOK)

	versions := f.listVersions(f.chapter.ID)
	require.Len(t, versions, 1)
	assert.Equal(t, api.VersionReasonPublish, versions[0].Reason)
	assert.Equal(t, f.chapter.Body, versions[0].Body)
}

func TestDeviceSnapshotIsStoredOnceEvenInTrash(t *testing.T) {
	f := newDraftFixture(t)
	f.author.Delete(buildChapterPath(f.chapter.ID, "")).RequireStatus(http.StatusNoContent)
	request := api.ChapterVersionRequest{ID: uuid.New(), Title: "Mine", Body: "The text not chosen."}

	for range 2 {
		f.author.Post(buildChapterPath(f.chapter.ID, "/versions"), request).RequireStatus(http.StatusNoContent)
	}

	assert.Equal(t, []api.ChapterVersion{{
		ID: request.ID, Title: "Mine", Body: request.Body, WordCount: 4, Reason: api.VersionReasonConflict, CreatedAt: f.Clock.Now(),
	}}, f.listVersions(f.chapter.ID))
}

func TestSnapshotIDOfAnotherChapterIsRefused(t *testing.T) {
	f := newDraftFixture(t)
	request := api.ChapterVersionRequest{ID: uuid.New(), Body: "Text."}
	f.author.Post(buildChapterPath(f.chapter.ID, "/versions"), request).RequireStatus(http.StatusNoContent)

	f.author.Post(buildChapterPath(f.CreateChapter(f.work).ID, "/versions"), request).RequireInvalidField("id")
}

func TestDeviceCannotSendPublishSnapshot(t *testing.T) {
	f := newDraftFixture(t)
	request := api.ChapterVersionRequest{ID: uuid.New(), Reason: new(api.VersionReasonPublish)}

	f.author.Post(buildChapterPath(f.chapter.ID, "/versions"), request).RequireInvalidField("reason")
}

func TestThinningKeepsLastOldAutosaveOfDayAndAllRecentOnes(t *testing.T) {
	f := newDraftFixture(t)
	chapterID := f.createChapterWithText(buildText(0, 100))
	for index, delay := range []time.Duration{time.Hour, time.Hour, 31 * day, time.Hour, time.Hour} {
		f.Clock.Advance(delay)
		f.saveText(chapterID, buildText(0, 101+index))
	}

	f.RunSweep(work.ThinVersionsSweep)

	var bodies []string
	for _, version := range f.listVersions(chapterID) {
		bodies = append(bodies, version.Body)
	}
	assert.Equal(t, []string{buildText(0, 102), buildText(0, 103), buildText(0, 104)}, bodies)
}

func TestThinningKeepsPublishedAndConflictSnapshots(t *testing.T) {
	f := newPublishedFixture(t)
	f.saveText(f.chapter.ID, f.chapter.Body+" More.")
	f.publishChapter(f.chapter.ID, 2).RequireStatus(http.StatusOK)
	for range 2 {
		f.author.Post(buildChapterPath(f.chapter.ID, "/versions"), api.ChapterVersionRequest{ID: uuid.New()}).RequireStatus(http.StatusNoContent)
	}
	f.Clock.Advance(365 * day)

	f.RunSweep(work.ThinVersionsSweep)

	assert.Len(t, f.listVersions(f.chapter.ID), 4)
}
