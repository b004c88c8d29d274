package records

import (
	"context"
	_ "embed"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"evenlark/server/api"
	"evenlark/server/internal/database"
	"evenlark/server/internal/httpapi"
)

const (
	accountQuotaBytes = 1 << 30
	// Counting each row's own size keeps the quota a bound on tiny records too.
	rowOverheadBytes = 256
	// 3 MiB is 4 MiB in base64. It exceeds maxPayloadBytes, so any record fits a page.
	maxPagePayloadBytes = 3 << 20
)

// SQLSTATEs that push_records raises.
const (
	sqlStateAccountMissing = "EV401"
	sqlStateQuotaExceeded  = "EV413"
)

//go:embed pull.sql
var pullSQL string

var errQuotaExceeded = &httpapi.Error{
	Status:  http.StatusRequestEntityTooLarge,
	Code:    api.ErrorCodeQuotaExceeded,
	Message: fmt.Sprintf("records would grow the account beyond %d bytes", accountQuotaBytes),
	Field:   recordsField,
}

// Page is a run of records in commit order.
type Page struct {
	Records []Record
	Cursor  int64
	HasMore bool
}

// Store reads and writes the records table.
type Store struct {
	db *gorm.DB
}

// NewStore returns a Store.
func NewStore(db *gorm.DB) *Store {
	return &Store{db: db}
}

// Push commits the records of batch that are newer than the stored ones, and
// returns the ids of the others. The migrations define push_records.
func (s *Store) Push(ctx context.Context, accountID uuid.UUID, recordType api.RecordType, batch []Record) ([]string, error) {
	ids := make([][16]byte, len(batch))
	updatedAts := make([]time.Time, len(batch))
	deletedAts := make([]*time.Time, len(batch))
	payloads := make([][]byte, len(batch))
	for index, record := range batch {
		ids[index] = record.ID
		updatedAts[index] = record.UpdatedAt
		deletedAts[index] = record.DeletedAt
		payloads[index] = record.Payload
	}

	// The statement is its own transaction. Scan returns after the commit, with its error.
	var staleIDsJSON []byte
	err := s.db.WithContext(ctx).Raw(`SELECT to_json(push_records(?, ?, ?, ?, ?, ?, ?, ?))`,
		accountID, string(recordType),
		database.NewArray(ids), database.NewArray(updatedAts), database.NewArray(deletedAts), database.NewArray(payloads),
		rowOverheadBytes, accountQuotaBytes,
	).Row().Scan(&staleIDsJSON)
	if err != nil {
		return nil, convertPushError(err)
	}
	var staleIDs []string
	if err := json.Unmarshal(staleIDsJSON, &staleIDs); err != nil {
		return nil, fmt.Errorf("decode stale ids: %w", err)
	}
	return staleIDs, nil
}

func convertPushError(err error) error {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		switch postgresError.Code {
		case sqlStateAccountMissing:
			return httpapi.ErrUnauthorized
		case sqlStateQuotaExceeded:
			return errQuotaExceeded
		}
	}
	return fmt.Errorf("push records: %w", err)
}

// Pull returns at most limit records whose sequence is above since.
func (s *Store) Pull(ctx context.Context, accountID uuid.UUID, recordType api.RecordType, since int64, limit int) (page Page, err error) {
	rows, err := s.db.WithContext(ctx).Raw(pullSQL, map[string]any{
		"account_id":        accountID,
		"type":              string(recordType),
		"since":             since,
		"limit":             limit,
		"max_payload_bytes": maxPagePayloadBytes,
	}).Rows()
	if err != nil {
		return Page{}, fmt.Errorf("query records: %w", err)
	}
	defer func() { err = errors.Join(err, rows.Close()) }()

	page = Page{Records: make([]Record, 0, limit), Cursor: since}
	for rows.Next() {
		var record Record
		err := rows.Scan(&record.ID, &record.UpdatedAt, &record.DeletedAt, &record.Payload, &page.Cursor, &page.HasMore)
		if err != nil {
			return Page{}, fmt.Errorf("scan record: %w", err)
		}
		page.Records = append(page.Records, record)
	}
	if err := rows.Err(); err != nil {
		return Page{}, fmt.Errorf("read records: %w", err)
	}
	return page, nil
}
