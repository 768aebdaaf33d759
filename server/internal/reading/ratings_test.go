package reading_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRatingNeedsAnOpenedChapter(t *testing.T) {
	f := newFixture(t)

	rateWork(f.reader, f.work, 4).RequireProblem(http.StatusForbidden, "rating_not_allowed")
}

func TestAuthorCannotRateTheirOwnWork(t *testing.T) {
	f := newFixture(t)
	recordRead(f.author, f.chapter)

	rateWork(f.author, f.work, 5).RequireProblem(http.StatusForbidden, "rating_not_allowed")
}

func TestRatingRefusesValuesOutsideTheHalfStarSteps(t *testing.T) {
	f := newFixture(t)
	recordRead(f.reader, f.chapter)

	for _, stars := range []float64{0, 3.3, 5.5} {
		rateWork(f.reader, f.work, stars).RequireProblem(http.StatusBadRequest, "validation_failed")
	}
}

func TestRatingAgainReplacesTheOldValue(t *testing.T) {
	f := newFixture(t)
	recordRead(f.reader, f.chapter)

	rateWork(f.reader, f.work, 3.5).RequireStatus(http.StatusNoContent)
	rateWork(f.reader, f.work, 4).RequireStatus(http.StatusNoContent)

	work := f.getWork()
	assert.Equal(t, 1, work.RatingCount)
	assert.InDelta(t, 4, work.RatingSum, 0)
}

func TestRemovingARatingNeedsNoAccess(t *testing.T) {
	f := newFixture(t)
	recordRead(f.reader, f.chapter)
	rateWork(f.reader, f.work, 2).RequireStatus(http.StatusNoContent)
	f.unpublishWork()

	f.reader.Delete("/ratings/" + f.work.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Zero(t, f.CountRows("ratings"))
}

func TestCountersEqualTheirRowsAfterConcurrentWriters(t *testing.T) {
	f := newFixture(t)
	workID := f.work.ID.String()
	var writers sync.WaitGroup
	start := make(chan struct{})

	for index := range 50 {
		user := f.CreateUser()
		recordRead(user, f.chapter)
		writers.Go(func() {
			<-start
			saveWork(user, f.work)
			rateWork(user, f.work, 1).RequireStatus(http.StatusNoContent)
			rateWork(user, f.work, float64(index%10+1)/2).RequireStatus(http.StatusNoContent)
			switch index % 5 {
			case 0:
				user.Delete("/ratings/" + workID).RequireStatus(http.StatusNoContent)
			case 1:
				user.Delete("/library/" + workID).RequireStatus(http.StatusNoContent)
			case 2:
				user.Delete("/me").RequireStatus(http.StatusNoContent)
			}
		})
	}
	close(start)
	writers.Wait()

	var expectedSum float64
	require.NoError(t, f.DB.Table("ratings").Select("sum(stars)").Scan(&expectedSum).Error)
	work := f.getWork()
	assert.Equal(t, []int{30, 30}, []int{f.CountRows("ratings"), work.RatingCount})
	assert.Equal(t, []int{30, 30}, []int{f.CountRows("library_entries"), work.SaveCount})
	assert.InDelta(t, expectedSum, work.RatingSum, 0)
}
