package main

import (
	"math/rand/v2"
	"time"

	"talewick/server/dev/bench/load"
)

// readWorks signs up a reader who reads, saves and rates each of the shared works.
func (c *client) readWorks() {
	reader := c.signUp()
	c.send("GET /works?list=new", nil)
	for _, work := range c.works {
		c.readChapter(reader, work)
		c.saveWork(reader, work)
		c.rateWork(reader, work)
	}
	c.send("GET /library", nil)
}

func (c *client) readChapter(reader user, work publishedWork) {
	c.send("GET /chapters/{}", nil, work.firstChapterID)
	// With readAt, a repeat after midnight counts for the same day.
	c.send("POST /read-events", load.Object{"chapterId": work.firstChapterID, "readAt": time.Now()})
	c.expectRows(c.checks.readerWrites, 1, "read_events", columns{"reader_id": reader.id, "chapter_id": work.firstChapterID})

	offsetPct := rand.IntN(101)
	c.send("PUT /progress", load.Object{"workId": work.id, "chapterId": work.firstChapterID, "offsetPct": offsetPct, "updatedAt": time.Now()})
	c.expectRows(c.checks.readerWrites, 1, "reading_progress", columns{"user_id": reader.id, "work_id": work.id, "offset_pct": offsetPct})
}

// saveWork removes a third of the saves again.
func (c *client) saveWork(reader user, work publishedWork) {
	c.send("PUT /library/{}", nil, work.id)
	expectedCount := 1
	if rand.IntN(3) == 0 {
		c.send("DELETE /library/{}", nil, work.id)
		expectedCount = 0
	}
	c.expectRows(c.checks.readerWrites, expectedCount, "library_entries", columns{"user_id": reader.id, "work_id": work.id})
}

// rateWork removes a third of the ratings again, and replaces the others.
func (c *client) rateWork(reader user, work publishedWork) {
	c.send("PUT /ratings", load.Object{"workId": work.id, "stars": 0.5})
	if rand.IntN(3) == 0 {
		c.send("DELETE /ratings/{}", nil, work.id)
		c.expectRows(c.checks.readerWrites, 0, "ratings", columns{"user_id": reader.id, "work_id": work.id})
		return
	}
	stars := float64(2+rand.IntN(9)) / 2
	c.send("PUT /ratings", load.Object{"workId": work.id, "stars": stars})
	c.expectRows(c.checks.readerWrites, 1, "ratings", columns{"user_id": reader.id, "work_id": work.id, "stars": stars})
}
