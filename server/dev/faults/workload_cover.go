package main

import (
	"bytes"
	"image"
	"image/png"
	"time"

	"talewick/server/dev/bench/load"
)

// coverInterval keeps the resizing of covers from occupying a core.
const coverInterval = 500 * time.Millisecond

// attachCover uploads a cover for a new author's work.
func (c *client) attachCover() {
	workID := c.publishWork(c.signUp()).id
	c.send("POST /covers", buildCoverUpload())
	var cover struct{ CoverKey string }
	c.decode(&cover)
	c.expectSuccess(c.checks.covers, "GET /covers/{}", cover.CoverKey)
	c.send("PATCH /works/{}", load.Object{"coverKey": cover.CoverKey}, workID)
	c.expectRows(c.checks.covers, 1, "works", columns{"id": workID, "cover_key": cover.CoverKey})
	_ = sleep(c.ctx, coverInterval)
}

func buildCoverUpload() load.RawBody {
	var content bytes.Buffer
	_ = png.Encode(&content, image.NewGray(image.Rect(0, 0, 200, 300)))
	return load.BuildUpload("cover.png", content.Bytes())
}
