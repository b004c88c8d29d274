package records

import (
	"encoding/json"
	"fmt"
	"io"

	"github.com/google/uuid"

	"evenlark/server/api"
	"evenlark/server/internal/httpapi"
)

const (
	maxBatchSize = 500
	recordsField = "records"
)

// decodeBatch reads an api.PushRequest one record at a time. Unmarshalling it
// whole would allocate millions of elements for 8 MiB of "{}," before any
// limit applied, and its errors would not name the record's index.
func decodeBatch(body io.Reader) ([]Record, error) {
	decoder := json.NewDecoder(body)
	if err := expectDelimiter(decoder, '{', httpapi.BodyField, "must be a JSON object"); err != nil {
		return nil, err
	}
	var batch []Record
	for decoder.More() {
		key, err := decoder.Token()
		if err != nil {
			return nil, httpapi.ConvertDecodeError(err, "")
		}
		if key == recordsField {
			if batch, err = decodeRecords(decoder); err != nil {
				return nil, err
			}
		} else if err := decoder.Decode(new(json.RawMessage)); err != nil {
			return nil, httpapi.ConvertDecodeError(err, "")
		}
	}
	if err := expectDelimiter(decoder, '}', httpapi.BodyField, "must be a JSON object"); err != nil {
		return nil, err
	}
	if batch == nil {
		return nil, httpapi.NewFieldError(recordsField, "is required")
	}
	return batch, httpapi.ExpectEndOfBody(decoder)
}

func decodeRecords(decoder *json.Decoder) ([]Record, error) {
	if err := expectDelimiter(decoder, '[', recordsField, "must be an array"); err != nil {
		return nil, err
	}
	batch := []Record{}
	seenIDs := map[uuid.UUID]bool{}
	for index := 0; decoder.More(); index++ {
		if index == maxBatchSize {
			return nil, httpapi.NewFieldError(recordsField, fmt.Sprintf("must have at most %d elements", maxBatchSize))
		}
		// An omitted deletedAt keeps this invalid value; an explicit null clears it.
		input := api.SyncRecord{DeletedAt: new("")}
		if err := decoder.Decode(&input); err != nil {
			return nil, httpapi.ConvertDecodeError(err, fmt.Sprintf("%s[%d]", recordsField, index))
		}
		record, err := parseRecord(input, index)
		if err != nil {
			return nil, err
		}
		if seenIDs[record.ID] {
			return nil, httpapi.NewFieldError(formatField(index, "id"), "must be unique within the batch")
		}
		seenIDs[record.ID] = true
		batch = append(batch, record)
	}
	return batch, expectDelimiter(decoder, ']', recordsField, "must be an array")
}

func expectDelimiter(decoder *json.Decoder, expected json.Delim, field, requirement string) error {
	token, err := decoder.Token()
	if err != nil {
		return httpapi.ConvertDecodeError(err, "")
	}
	if token != expected {
		return httpapi.NewFieldError(field, requirement)
	}
	return nil
}
