// Package servertest runs real server instances for tests, on PostgreSQL, Redis
// and an SMTP inbox. Only tests import it.
package servertest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

const (
	// WaitTimeout bounds each wait for a condition. It only ends a failing test.
	WaitTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

// WaitUntil polls isMet on the test's goroutine.
func WaitUntil(t testing.TB, description string, isMet func() bool) {
	t.Helper()
	deadline := time.Now().Add(WaitTimeout)
	for !isMet() {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
		time.Sleep(pollInterval)
	}
}

func getAdminDatabaseURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres://127.0.0.1:5432/postgres?sslmode=disable")
}

func getRedisURL() string {
	return cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://127.0.0.1:6379")
}

// CreateDatabase returns the URL of an empty database that is dropped after the test.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	name := "evenlark_test_" + strings.ToLower(rand.Text())
	executeAsAdmin(t, "CREATE DATABASE "+name)
	t.Cleanup(func() { executeAsAdmin(t, "DROP DATABASE "+name+" WITH (FORCE)") })

	databaseURL, err := url.Parse(getAdminDatabaseURL())
	require.NoError(t, err)
	databaseURL.Path = "/" + name
	return databaseURL.String()
}

func executeAsAdmin(t testing.TB, statement string) {
	t.Helper()
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, getAdminDatabaseURL())
	require.NoError(t, err, "PostgreSQL is not reachable: start it or set TEST_DATABASE_URL")
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	require.NoError(t, err)
}
