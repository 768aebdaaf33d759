package reading_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

func TestReadsCountOncePerReaderChapterAndDay(t *testing.T) {
	f := newFixture(t)

	recordRead(f.reader, f.chapter)
	recordRead(f.reader, f.chapter)
	f.Clock.Advance(24 * time.Hour)
	recordRead(f.reader, f.chapter)

	assert.Equal(t, 2, f.CountRows("read_events"))
}

func TestAuthorsOwnReadsDoNotCount(t *testing.T) {
	f := newFixture(t)

	recordRead(f.author, f.chapter)

	assert.Zero(t, f.CountRows("read_events"))
}

func TestReadAtDecidesTheDay(t *testing.T) {
	cases := []struct{ name, readAt, expectedDay string }{
		{"an offline read keeps its UTC day", "2026-06-14T01:00:00+09:00", "2026-06-13"},
		{"a future time counts today", "2027-01-01T00:00:00Z", "2026-06-15"},
		{"a very old time counts 30 days back", "2020-01-01T00:00:00Z", "2026-05-16"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			f := newFixture(t)

			f.reader.Post("/read-events", testutil.JSON{"chapterId": f.chapter.ID, "readAt": testCase.readAt}).
				RequireStatus(http.StatusNoContent)

			var event model.ReadEvent
			require.NoError(t, f.DB.Take(&event).Error)
			assert.Equal(t, testCase.expectedDay, event.Day.Format(time.DateOnly))
		})
	}
}

func TestDownloadingRecordsNoRead(t *testing.T) {
	f := newFixture(t)

	f.reader.Get("/works/" + f.work.ID.String() + "/chapters").RequireStatus(http.StatusOK)
	f.getChapter().RequireStatus(http.StatusOK)

	assert.Zero(t, f.CountRows("read_events"))
}
