package claim_test

import (
	"errors"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"talewick/server/internal/claim"
	"talewick/server/internal/mail"
	"talewick/server/internal/model"
	"talewick/server/internal/testutil"
)

func (s scenario) sendNotices() []mail.Message {
	s.RunSweep(claim.NoticeSweep)
	return s.Mail.ListMessages(s.author.Email)
}

func TestTakedownNoticeNamesWorkReasonAndDeadline(t *testing.T) {
	s := newScenario(t)
	s.work, _ = s.CreatePublishedWork(s.author, func(work *model.Work) { work.Title = "<b>100%s</b> ?" })
	s.takeDown()

	messages := s.sendNotices()

	require.Len(t, messages, 1)
	for _, expected := range []string{s.work.Title, reason, "15 July 2026, 12:00 UTC"} {
		assert.Contains(t, messages[0].Text, expected)
	}
}

func TestEachDecisionOnWorkSendsOneNotice(t *testing.T) {
	s := newScenario(t)
	dismissed, upheld := s.fileClaim(s.CreateUser()), s.fileClaim(s.CreateUser())
	s.applyActions(dismissed, "dismiss")
	s.applyActions(s.takeDown(), "reinstate")
	s.applyActions(upheld, "take_down", "appeal", "uphold")

	var subjects []string
	for _, message := range s.sendNotices() {
		subjects = append(subjects, message.Subject)
	}

	assert.Equal(t, []string{"Your work was taken down", "Your work was reinstated", "Your work was taken down", "Your appeal was declined"}, subjects)
}

func TestTakedownCancelsSchedulesAndSaysSo(t *testing.T) {
	s := newScenario(t)
	schedule := testutil.JSON{"revision": 1, "rightsConfirmed": true, "scheduledAt": s.Clock.Now().Add(time.Hour)}
	s.author.Post("/chapters/"+s.CreateChapter(s.work).ID.String()+"/publish", schedule).RequireStatus(http.StatusOK)

	s.takeDown()

	assert.Zero(t, s.CountRows("chapter_schedules"))
	assert.Contains(t, s.sendNotices()[0].Text, "scheduled chapters")
}

func TestNoticeSurvivesMailAndRedisOutage(t *testing.T) {
	s := newScenario(t)
	s.Redis.Close()
	s.Mail.SetFailure(errors.New("connection refused"))
	s.takeDown()
	require.Error(t, s.Instance.Jobs.RunSweep(t.Context(), claim.NoticeSweep))

	s.Mail.SetFailure(nil)
	s.Clock.Advance(time.Minute)

	assert.Len(t, s.sendNotices(), 1)
}

func TestConcurrentSweepsSendNoticeOnce(t *testing.T) {
	s := newScenario(t)
	s.takeDown()

	var sweeps sync.WaitGroup
	for range 4 {
		sweeps.Go(func() { assert.NoError(t, s.Instance.Jobs.RunSweep(t.Context(), claim.NoticeSweep)) })
	}
	sweeps.Wait()
	s.Clock.Advance(24 * time.Hour)

	assert.Len(t, s.sendNotices(), 1)
}

func TestNoticeToRejectedRecipientIsDropped(t *testing.T) {
	s := newScenario(t)
	s.Mail.SetFailure(mail.ErrRecipientRejected)
	s.takeDown()

	s.sendNotices()

	assert.Zero(t, s.CountRows("claim_notices"))
}
