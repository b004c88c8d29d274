// Package records stores encrypted records and pages through them by cursor.
package records

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"evenlark/server/api"
	"evenlark/server/internal/httpapi"
)

const (
	maxPayloadBytes = 1 << 20
	timestampLayout = "2006-01-02T15:04:05.000Z"

	timestampRequirement = "must be an RFC 3339 UTC timestamp with milliseconds, such as 2027-01-11T08:30:00.000Z"
)

// Record is one encrypted record. A tombstone has a DeletedAt.
type Record struct {
	ID        uuid.UUID
	UpdatedAt time.Time
	DeletedAt *time.Time
	Payload   []byte
}

// parseRecord accepts only canonical encodings. The id and timestamps are
// associated data of the ciphertext, so formatRecord must reproduce them exactly.
func parseRecord(input api.SyncRecord, index int) (Record, error) {
	id, err := uuid.Parse(input.ID)
	if err != nil || id.String() != input.ID {
		return Record{}, httpapi.NewFieldError(formatField(index, "id"), "must be a lower-case hyphenated UUID")
	}
	record := Record{ID: id, Payload: input.Payload}

	var ok bool
	if record.UpdatedAt, ok = parseTimestamp(input.UpdatedAt); !ok {
		return Record{}, httpapi.NewFieldError(formatField(index, "updatedAt"), timestampRequirement)
	}
	if input.DeletedAt != nil {
		deletedAt, ok := parseTimestamp(*input.DeletedAt)
		if !ok {
			return Record{}, httpapi.NewFieldError(formatField(index, "deletedAt"), timestampRequirement+", or null")
		}
		record.DeletedAt = &deletedAt
	}

	if len(record.Payload) == 0 {
		return Record{}, httpapi.NewFieldError(formatField(index, "payload"), "must not be empty")
	}
	if len(record.Payload) > maxPayloadBytes {
		return Record{}, httpapi.NewTooLargeError(formatField(index, "payload"), maxPayloadBytes)
	}
	return record, nil
}

func formatRecord(record Record) api.SyncRecord {
	output := api.SyncRecord{
		ID:        record.ID.String(),
		UpdatedAt: formatTimestamp(record.UpdatedAt),
		Payload:   record.Payload,
	}
	if record.DeletedAt != nil {
		output.DeletedAt = new(formatTimestamp(*record.DeletedAt))
	}
	return output
}

func parseTimestamp(text string) (time.Time, bool) {
	timestamp, err := time.Parse(timestampLayout, text)
	return timestamp, err == nil && formatTimestamp(timestamp) == text
}

func formatTimestamp(timestamp time.Time) string {
	return timestamp.UTC().Format(timestampLayout)
}

func formatField(index int, name string) string {
	return fmt.Sprintf("records[%d].%s", index, name)
}
