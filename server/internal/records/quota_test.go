package records_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenlark/server/api"
	"evenlark/server/internal/servertest"
)

const (
	quotaBytes       = 1 << 30
	rowOverheadBytes = 256
)

// setFreeBytes books the rest of the quota to the account's plan records.
func setFreeBytes(deployment *servertest.Deployment, freeBytes int) {
	deployment.Execute(`INSERT INTO sync_counters (account_id, type, last_sequence, stored_bytes)
		SELECT id, 'plan', 0, ? - (SELECT coalesce(sum(stored_bytes), 0) FROM sync_counters) FROM accounts`, quotaBytes-freeBytes)
}

func resizeRecord(record api.SyncRecord, payloadBytes int) api.SyncRecord {
	record.UpdatedAt, record.Payload = servertest.LaterTime, make([]byte, payloadBytes)
	return record
}

func TestPush_MayFillQuotaExactly(t *testing.T) {
	t.Parallel()
	deployment, device := startSignedIn(t)
	setFreeBytes(deployment, 1000+rowOverheadBytes)

	assert.Empty(t, device.Push("tasks", buildRecordOfSize(1000)))
}

func TestPush_RejectsWholeBatchBeyondQuota(t *testing.T) {
	t.Parallel()
	deployment, device := startSignedIn(t)
	setFreeBytes(deployment, 2*(1000+rowOverheadBytes))

	response := device.SendPush("tasks", buildRecordOfSize(1000), buildRecordOfSize(1001))

	response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeQuotaExceeded)
	assert.Empty(t, device.PullAll("tasks"))
}

func TestPush_MayShrinkAccountThatExceedsQuota(t *testing.T) {
	t.Parallel()
	deployment, device := startSignedIn(t)
	record := buildRecordOfSize(1000)
	device.Push("tasks", record)
	setFreeBytes(deployment, -5000)

	assert.Empty(t, device.Push("tasks", resizeRecord(record, 999)))
}

func TestPush_ShrinkingReleasesQuota(t *testing.T) {
	t.Parallel()
	deployment, device := startSignedIn(t)
	record := buildRecordOfSize(1000)
	device.Push("tasks", record)
	setFreeBytes(deployment, 0)

	device.Push("tasks", resizeRecord(record, 400))

	device.SendPush("journal", buildRecordOfSize(601-rowOverheadBytes)).RequireStatus(http.StatusRequestEntityTooLarge)
	device.SendPush("journal", buildRecordOfSize(600-rowOverheadBytes)).RequireStatus(http.StatusOK)
}

func TestPush_EnforcesQuotaAcrossConcurrentTypes(t *testing.T) {
	t.Parallel()
	deployment, device := startSignedIn(t)
	setFreeBytes(deployment, 1000+rowOverheadBytes)
	// Keeps both pushes from writing until both have started.
	blocker := deployment.DB.Begin()
	defer blocker.Rollback()
	require.NoError(t, blocker.Exec("LOCK TABLE records").Error)

	var writers sync.WaitGroup
	for _, recordType := range []string{"tasks", "journal"} {
		writers.Go(func() {
			request := api.PushRequest{Records: []api.SyncRecord{buildRecordOfSize(1000)}}
			_, err := device.TrySend(http.MethodPut, "/sync/"+recordType, request)
			assert.NoError(t, err)
		})
	}
	deployment.WaitForBlockedQueries(2)
	require.NoError(t, blocker.Commit().Error)
	writers.Wait()

	assert.Equal(t, 1, deployment.CountRows("records"))
}
