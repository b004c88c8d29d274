package records

import (
	"bytes"
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"evenlark/server/api"
	"evenlark/server/internal/httpapi"
)

// FuzzDecodeBatch checks that a body either gets a 4xx that names a field, or
// decodes to records that survive formatting and decoding unchanged.
func FuzzDecodeBatch(f *testing.F) {
	f.Add([]byte(`{"records":[{"id":"3f2b8c1e-6a4d-4f0b-9c57-1d2e3f4a5b6c","updatedAt":"2027-01-11T08:30:00.000Z","deletedAt":null,"payload":"YQ=="}]}`))
	f.Add([]byte(`{"other":{},"records":[{"deletedAt":"2027-01-11T08:30:00.000Z"}]}`))

	f.Fuzz(func(t *testing.T, body []byte) {
		batch, err := decodeBatch(bytes.NewReader(body))
		if err != nil {
			var clientError *httpapi.Error
			require.ErrorAs(t, err, &clientError)
			require.NotEmpty(t, clientError.Field)
			return
		}
		require.True(t, json.Valid(body))

		request := api.PushRequest{Records: []api.SyncRecord{}}
		for _, record := range batch {
			request.Records = append(request.Records, formatRecord(record))
		}
		encoded, err := json.Marshal(request)
		require.NoError(t, err)
		decodedAgain, err := decodeBatch(bytes.NewReader(encoded))
		require.NoError(t, err)
		require.Equal(t, batch, decodedAgain)
	})
}
