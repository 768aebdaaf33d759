package main

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"talewick/server/dev/bench/load"
)

const (
	claimStatement  = "This statement is long enough for a claim."
	takedownSubject = "Your work was taken down"
)

// takeDownWork publishes a new author's work, reports it and has the moderator take it down.
func (c *client) takeDownWork() {
	work, claimID := c.publishWork(c.signUp()), uuid.New()
	c.token = c.works[0].author.token
	c.send("POST /claims", load.Object{"id": claimID, "kind": "spam", "workId": work.id, "description": claimStatement})

	c.cacheChapter(work.firstChapterID)

	c.token = c.moderator.token
	// The repeat of a decision whose response was lost gets 409.
	for !c.sendOnce("POST /claims/{}/decision", load.Object{"action": "take_down", "reason": claimStatement}, claimID) {
		c.acceptsConflict = true
	}
	c.acceptsConflict = false
	c.checkChapterIsRefused(work.firstChapterID)

	c.expectRows(c.checks.takedowns, 1, "claims", columns{"id": claimID, "state": "taken_down"})
	c.expectRows(c.checks.takedowns, 1, "works", columns{"id": work.id, "visibility": "taken_down"})
	c.expectRows(c.checks.takedowns, 1, "publication_records", columns{"work_id": work.id, "action": "takedown"})
	c.expect(c.checks.takedowns, func(ctx context.Context) error { return c.requireNoticeQueuedOrSent(ctx, work.author.email) })
}

// cacheChapter reads a chapter through every instance. One that the current fault affects may fail.
func (c *client) cacheChapter(chapterID uuid.UUID) {
	for _, instance := range c.cluster.instances {
		_, _ = sendRequest(instance.address, c.token, "GET /chapters/{}", nil, chapterID)
	}
}

// checkChapterIsRefused asks every instance at once. It leaves out an instance that is down or has no database.
func (c *client) checkChapterIsRefused(chapterID uuid.UUID) {
	if c.err != nil {
		return
	}
	for _, instance := range c.cluster.instances {
		_, err := sendRequest(instance.address, c.token, "GET /chapters/{}", nil, chapterID)
		status := getFailureStatus(err)
		if isUnavailable := err != nil && (status == noResponseStatus || status == http.StatusServiceUnavailable); !isUnavailable {
			c.checks.caches.record(requireFailureStatus(err, http.StatusNotFound))
		}
	}
}

// requireNoticeQueuedOrSent accepts a queued notice, because the retry of an interrupted delivery is due after the run.
// It reads the queue first, since a notice is deleted only after it was sent.
func (s *scenario) requireNoticeQueuedOrSent(ctx context.Context, email string) error {
	queuedCount, err := s.countRows(ctx, "claim_notices", columns{"recipient": email})
	if err == nil && queuedCount+s.cluster.mailbox.CountMessages(email, takedownSubject) == 0 {
		return fmt.Errorf("the notice to %s is neither queued nor sent", email)
	}
	return err
}
