package main

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"talewick/server/dev/bench/load"
)

const (
	// finalRevision is the number of pushes to each chapter.
	finalRevision    = 3
	scheduleLeadTime = 2 * time.Second
)

type publishedWork struct {
	id, firstChapterID uuid.UUID
	author             user
}

type chapter struct {
	id, workID uuid.UUID
	body       string
}

// publishWork creates and publishes a work with one chapter. The client must be signed in as author.
func (c *client) publishWork(author user) publishedWork {
	workID := uuid.New()
	c.send("POST /works", load.Object{"id": workID, "title": "Faults", "category": "fantasy", "language": "en", "contentRating": "general"})
	first := c.writeChapter(workID)
	c.publishChapter(first)
	c.send("POST /works/{}/publish", load.Object{"rightsConfirmed": true}, workID)
	c.expectRows(c.checks.publications, 1, "publication_records", columns{"work_id": workID, "chapter_id": nil, "action": "publish"})
	return publishedWork{workID, first.id, author}
}

// continueWork publishes one chapter and schedules another.
func (c *client) continueWork(work publishedWork) {
	c.token = work.author.token
	c.publishChapter(c.writeChapter(work.id))
	c.scheduleChapter(c.writeChapter(work.id))
}

func (c *client) writeChapter(workID uuid.UUID) chapter {
	written := chapter{id: uuid.New(), workID: workID}
	var push load.Object
	for baseRevision := range finalRevision {
		mutationID := uuid.New()
		written.body += strings.Repeat(fmt.Sprintf("Mutation %s. ", mutationID), 20)
		push = load.Object{"workId": workID, "title": "Chapter", "body": written.body, "baseRevision": baseRevision, "mutationId": mutationID}
		c.send("PUT /chapters/{}", push, written.id)
		c.expectRows(c.checks.pushes, 1, "chapter_mutations", columns{"chapter_id": written.id, "mutation_id": mutationID, "revision": baseRevision + 1})
	}
	// The faults lose few responses, so the last push is always repeated as if its response had been lost.
	c.send("PUT /chapters/{}", push, written.id)
	c.expectRows(c.checks.pushes, 1, "chapters", columns{"id": written.id, "revision": finalRevision, "body": written.body})
	return written
}

func (c *client) publishChapter(written chapter) {
	c.send("POST /chapters/{}/publish", load.Object{"revision": finalRevision, "rightsConfirmed": true}, written.id)
	c.expectPublishedOnce(c.checks.publications, written)
}

// scheduleChapter moves the time with each attempt, because the server refuses a time that has passed.
func (c *client) scheduleChapter(written chapter) {
	requested := schedule{chapterID: written.id, earliestTime: time.Now().Add(scheduleLeadTime)}
	for isFinished := false; !isFinished; {
		requested.dueTime = time.Now().Add(scheduleLeadTime)
		isFinished = c.sendOnce("PUT /works/{}/schedule", load.Object{
			"rightsConfirmed": true,
			"chapters":        []load.Object{{"id": written.id, "revision": finalRevision, "scheduledAt": requested.dueTime}},
		}, written.workID)
	}
	c.expectPublishedOnce(c.checks.schedules, written)
	if c.err == nil {
		c.ledger.addSchedule(requested)
	}
}

func (c *client) expectPublishedOnce(check *check, written chapter) {
	c.expectRows(check, 1, "chapters", columns{"id": written.id, "published": true, "published_body": written.body})
	c.expectRows(check, 1, "publication_records", columns{"work_id": written.workID, "chapter_id": written.id})
}
