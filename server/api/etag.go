package api

import "strings"

// MatchesETag reports whether an If-None-Match header, which can be nil, lists the quoted etag.
func MatchesETag(ifNoneMatch *string, etag string) bool {
	return ifNoneMatch != nil && strings.Contains(*ifNoneMatch, etag)
}
