// Package database opens PostgreSQL and keeps its schema current.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"evenlark/server/migrations"
)

const (
	defaultConnectTimeout = 5 * time.Second
	maxConnectionIdleTime = time.Minute
	maxConnectionLifetime = 30 * time.Minute

	migrationLockRetrySeconds = 1
	migrationLockRetryCount   = 600
)

// Open connects to databaseURL and applies pending migrations. The caller
// closes the returned pool.
func Open(ctx context.Context, databaseURL string, maxConnections int) (*gorm.DB, *sql.DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, nil, fmt.Errorf("parse URL: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = defaultConnectTimeout
	}
	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	pool.SetConnMaxLifetime(maxConnectionLifetime)

	if err := applyMigrations(ctx, pool); err != nil {
		return nil, nil, errors.Join(fmt.Errorf("apply migrations: %w", err), pool.Close())
	}
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints bound values, which include addresses and payloads.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, nil, errors.Join(fmt.Errorf("initialize GORM: %w", err), pool.Close())
	}
	return db, pool, nil
}

// applyMigrations holds an advisory lock, so instances may start concurrently.
func applyMigrations(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockRetrySeconds, migrationLockRetryCount))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}

// GetRedisNamespace returns a name that all instances on this database share.
// It includes the database name, so a backup restored beside its source gets a
// namespace of its own.
func GetRedisNamespace(ctx context.Context, db *gorm.DB) (string, error) {
	var namespace string
	err := db.WithContext(ctx).
		Raw(`SELECT 'evenlark:' || current_database() || ':' || id FROM deployment`).
		Row().Scan(&namespace)
	if err != nil {
		return "", fmt.Errorf("read deployment id: %w", err)
	}
	return namespace, nil
}

// NewArray wraps elements as one array parameter. GORM would expand a plain
// slice into one parameter per element.
func NewArray[T any](elements []T) pgtype.Array[T] {
	dimension := pgtype.ArrayDimension{Length: int32(len(elements)), LowerBound: 1} //nolint:gosec // Batches are far below MaxInt32.
	return pgtype.Array[T]{Elements: elements, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}
