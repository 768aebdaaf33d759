package cache

import (
	"encoding/hex"

	"github.com/google/uuid"

	"talewick/server/api"
)

// rowTagByteCount equals the six digits that the SQL function tag_row keeps.
const rowTagByteCount = 3

// Tag names data that a cached value depends on. The triggers of the change_log table write the same strings.
type Tag string

const (
	// TagSearch changes when search documents change without their works.
	TagSearch Tag = "search"
	// tagAll belongs to every entry.
	tagAll Tag = "all"
)

// TagRow names a session, an account, a user with their blocks, a work, or the published copy of a chapter.
func TagRow(id uuid.UUID) Tag { return Tag(hex.EncodeToString(id[len(id)-rowTagByteCount:])) }

// TagListing changes when a work may enter a list or a search result in language.
func TagListing(language api.Language) Tag { return Tag("listing:" + language) }

// TagRelease changes when a work in language moves within Recently updated.
func TagRelease(language api.Language) Tag { return Tag("release:" + language) }
