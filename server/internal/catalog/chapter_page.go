package catalog

import (
	"gorm.io/gorm"

	"talewick/server/internal/pagination"
)

const (
	maxChaptersPerPage = 100
	// A page ends with the chapter that reaches this size, which bounds the memory of one request.
	maxBytesPerPage = 1 << 20
)

type chapterKey struct{ Index int32 }

// SelectChapterPage narrows a query over one work's chapters to the page that pageToken names, in reading order.
// bodyColumn is the text column whose size limits the page.
func SelectChapterPage(chapters *gorm.DB, bodyColumn string, pageToken *string) (page *gorm.DB, nextPage *string, err error) {
	after, err := pagination.DecodeToken[chapterKey](pageToken)
	if err != nil {
		return nil, nil, err
	}
	if after != nil {
		chapters = chapters.Where("chapters.index > ?", after.Index)
	}
	chapters = chapters.Order("chapters.index").Session(&gorm.Session{})

	// octet_length reads the stored size and does not decompress the text.
	var sizes []struct {
		Index     int32
		ByteCount int
	}
	err = chapters.Select("chapters.index, octet_length(" + bodyColumn + ") AS byte_count").
		Limit(maxChaptersPerPage + 1).Scan(&sizes).Error
	if err != nil {
		return nil, nil, err
	}

	chapterCount, byteCount := 0, 0
	for chapterCount < min(len(sizes), maxChaptersPerPage) && byteCount < maxBytesPerPage {
		byteCount += sizes[chapterCount].ByteCount
		chapterCount++
	}
	if chapterCount < len(sizes) {
		token := pagination.EncodeToken(chapterKey{Index: sizes[chapterCount-1].Index})
		nextPage = &token
	}
	return chapters.Limit(chapterCount), nextPage, nil
}
