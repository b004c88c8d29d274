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

var (
	//go:embed push.sql
	pushSQL string
	//go:embed pull.sql
	pullSQL string
)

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
// returns the ids of the others.
//
// Sequence numbers are taken under row locks that last until commit, so commit
// order equals cursor order and a concurrent pull can skip nothing.
func (s *Store) Push(ctx context.Context, accountID uuid.UUID, recordType api.RecordType, batch []Record) ([]string, error) {
	parameters := buildPushParameters(accountID, recordType, batch)
	var staleIDs []string
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockAccount(tx, accountID); err != nil {
			return err
		}
		var addedBytes, previousBytes int64
		var staleIDsJSON []byte
		if err := tx.Raw(pushSQL, parameters).Row().Scan(&addedBytes, &previousBytes, &staleIDsJSON); err != nil {
			return err
		}
		if addedBytes > 0 && previousBytes+addedBytes > accountQuotaBytes {
			return errQuotaExceeded
		}
		return json.Unmarshal(staleIDsJSON, &staleIDs)
	})
	if err != nil {
		return nil, fmt.Errorf("push records: %w", err)
	}
	return staleIDs, nil
}

// lockAccount serializes pushes across types, which share the quota, and with
// account deletion. It is a statement of its own so that pushSQL's snapshot is
// taken after the previous lock holder's commit.
func lockAccount(tx *gorm.DB, accountID uuid.UUID) error {
	result := tx.Exec(`SELECT FROM accounts WHERE id = ? FOR NO KEY UPDATE`, accountID)
	if result.Error == nil && result.RowsAffected == 0 {
		return httpapi.ErrUnauthorized
	}
	return result.Error
}

func buildPushParameters(accountID uuid.UUID, recordType api.RecordType, batch []Record) map[string]any {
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
	return map[string]any{
		"account_id":         accountID,
		"type":               string(recordType),
		"ids":                database.NewArray(ids),
		"updated_ats":        database.NewArray(updatedAts),
		"deleted_ats":        database.NewArray(deletedAts),
		"payloads":           database.NewArray(payloads),
		"row_overhead_bytes": rowOverheadBytes,
	}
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

	page.Cursor = since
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
