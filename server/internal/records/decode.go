package records

import (
	"errors"
	"fmt"
	"io"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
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
// limit applied.
func decodeBatch(body io.Reader) ([]Record, error) {
	decoder := jsontext.NewDecoder(body)
	if err := expectToken(decoder, '{', httpapi.BodyField, "must be a JSON object"); err != nil {
		return nil, err
	}
	var batch []Record
	for decoder.PeekKind() == '"' {
		key, err := decoder.ReadToken()
		if err != nil {
			return nil, httpapi.ConvertDecodeError(err)
		}
		if key.String() == recordsField {
			if batch, err = decodeRecords(decoder); err != nil {
				return nil, err
			}
		} else if _, err := decoder.ReadValue(); err != nil {
			return nil, httpapi.ConvertDecodeError(err)
		}
	}
	if err := expectToken(decoder, '}', httpapi.BodyField, "must be a JSON object"); err != nil {
		return nil, err
	}
	if _, err := decoder.ReadToken(); !errors.Is(err, io.EOF) {
		return nil, httpapi.ConvertDecodeError(err)
	}
	if batch == nil {
		return nil, httpapi.NewFieldError(recordsField, "is required")
	}
	return batch, nil
}

func decodeRecords(decoder *jsontext.Decoder) ([]Record, error) {
	if err := expectToken(decoder, '[', recordsField, "must be an array"); err != nil {
		return nil, err
	}
	batch := []Record{}
	seenIDs := map[uuid.UUID]bool{}
	for index := 0; decoder.PeekKind() != ']'; index++ {
		// An omitted deletedAt keeps this invalid value; an explicit null clears it.
		input := api.SyncRecord{DeletedAt: new("")}
		if err := json.UnmarshalDecode(decoder, &input); err != nil {
			return nil, httpapi.ConvertDecodeError(err)
		}
		if index == maxBatchSize {
			return nil, httpapi.NewFieldError(recordsField, fmt.Sprintf("must have at most %d elements", maxBatchSize))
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
	return batch, expectToken(decoder, ']', recordsField, "must be an array")
}

func expectToken(decoder *jsontext.Decoder, expected jsontext.Kind, field, requirement string) error {
	token, err := decoder.ReadToken()
	if err != nil {
		return httpapi.ConvertDecodeError(err)
	}
	if token.Kind() != expected {
		return httpapi.NewFieldError(field, requirement)
	}
	return nil
}
