package publication

import (
	"crypto/sha256"
	"encoding/hex"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"
)

// WorkContent is the input of a work's content hash. An unset field is the empty string.
type WorkContent struct {
	Title         string
	Summary       string
	Category      string
	Language      string
	ContentRating string
	Warnings      []string
	Completion    string
	CoverKey      string
	// ChapterHashes holds HashChapter of each published chapter, in reading order.
	ChapterHashes []string
}

// HashChapter returns the contentHash of a chapter's record.
func HashChapter(title, body string) string {
	return hashFields([]string{"chapter", title, body})
}

// HashWork returns the contentHash of a record that concerns a whole work.
func HashWork(content WorkContent) string {
	warnings := strings.Join(slices.Sorted(slices.Values(content.Warnings)), ",")
	return hashFields(append([]string{
		"work", content.Title, content.Summary, content.Category, content.Language,
		content.ContentRating, warnings, content.Completion, content.CoverKey,
	}, content.ChapterHashes...))
}

// hashFields implements the byte layout of docs/publishing.md, which the app reproduces. The length prefix
// keeps text that moves between two fields from producing the same hash.
func hashFields(fields []string) string {
	var encoded []byte
	for _, field := range fields {
		encoded = strconv.AppendInt(encoded, int64(utf8.RuneCountInString(field)), 10)
		encoded = append(encoded, ':')
		encoded = append(encoded, field...)
		encoded = append(encoded, '\n')
	}
	digest := sha256.Sum256(encoded)
	return hex.EncodeToString(digest[:])
}
