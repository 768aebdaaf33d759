// Package migrations embeds the numbered SQL migrations, which goose applies in order.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
