// Package migrations embeds the SQL schema migrations.
package migrations

import "embed"

// Files holds the goose migrations. Each runs in its own transaction.
//
//go:embed *.sql
var Files embed.FS
