package records_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenlark/server/api"
	"evenlark/server/internal/servertest"
)

const (
	email    = "ada@example.com"
	mebibyte = 1 << 20
)

func startSignedIn(t *testing.T) (*servertest.Deployment, *servertest.Client) {
	t.Helper()
	deployment, server := servertest.Start(t)
	return deployment, server.SignIn(email)
}

func buildRecordOfSize(payloadBytes int) api.SyncRecord {
	record := servertest.BuildRecord()
	record.Payload = make([]byte, payloadBytes)
	return record
}

func TestPush_RoundTripsRecordsExactly(t *testing.T) {
	t.Parallel()
	_, device := startSignedIn(t)
	records := servertest.BuildRecords(4)
	records[0].DeletedAt = new(servertest.EarlierTime)
	records[1].UpdatedAt = "1927-03-04T05:06:07.120Z"
	records[2].UpdatedAt = "9999-12-31T23:59:59.999Z"
	records[3].Payload = []byte{0, 0xff, 0xfe, '"', '\\'}

	assert.Empty(t, device.Push("tasks", records...))

	assert.Equal(t, records, device.PullAll("tasks"))
}

func TestPush_StoresOnlyLaterRecordsOfBatch(t *testing.T) {
	t.Parallel()
	_, device := startSignedIn(t)
	stored := servertest.BuildRecords(3)
	device.Push("tasks", stored...)
	earlier := servertest.BuildEdit(stored[0], servertest.EarlierTime)
	later := servertest.BuildEdit(stored[1], servertest.LaterTime)
	simultaneous := servertest.BuildEdit(stored[2], servertest.BaseTime)

	staleIDs := device.Push("tasks", earlier, later, simultaneous)

	assert.ElementsMatch(t, []string{earlier.ID, simultaneous.ID}, staleIDs)
	assert.Equal(t, []api.SyncRecord{stored[0], stored[2], later}, device.PullAll("tasks"))
}

func TestPush_RepetitionChangesNothing(t *testing.T) {
	t.Parallel()
	deployment, device := startSignedIn(t)
	record := servertest.BuildRecord()
	device.Push("tasks", record)
	deployment.WaitForEmptyQueue()
	expectedRows := deployment.DumpRows()

	assert.Equal(t, []string{record.ID}, device.Push("tasks", record))

	assert.Equal(t, expectedRows, deployment.DumpRows())
}

func TestPush_AcceptsEmptyBatch(t *testing.T) {
	t.Parallel()
	_, device := startSignedIn(t)

	assert.Empty(t, device.Push("tasks"))
}

func TestPush_TombstoneDefeatsEarlierEdit(t *testing.T) {
	t.Parallel()
	_, device := startSignedIn(t)
	tombstone := servertest.BuildRecord()
	tombstone.DeletedAt = new(servertest.BaseTime)
	device.Push("tasks", tombstone)

	device.Push("tasks", servertest.BuildEdit(tombstone, servertest.EarlierTime))

	assert.Equal(t, []api.SyncRecord{tombstone}, device.PullAll("tasks"))
}

func TestPush_LaterEditReplacesTombstone(t *testing.T) {
	t.Parallel()
	_, device := startSignedIn(t)
	tombstone := servertest.BuildRecord()
	tombstone.DeletedAt = new(servertest.BaseTime)
	device.Push("tasks", tombstone)
	edit := servertest.BuildEdit(tombstone, servertest.LaterTime)

	device.Push("tasks", edit)

	assert.Equal(t, []api.SyncRecord{edit}, device.PullAll("tasks"))
}

func TestPush_KeepsTypesIndependent(t *testing.T) {
	t.Parallel()
	_, device := startSignedIn(t)
	task := servertest.BuildRecord()
	entry := servertest.BuildEdit(task, servertest.LaterTime)
	device.Push("tasks", task)

	device.Push("journal", entry)

	assert.Equal(t, []api.SyncRecord{task}, device.PullAll("tasks"))
	assert.Equal(t, []api.SyncRecord{entry}, device.PullAll("journal"))
}

func TestPush_KeepsAccountsIndependentForSameRecordID(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)
	owner, laterWriter, earlierWriter := server.SignIn(email), server.SignIn("grace@example.com"), server.SignIn("edsger@example.com")
	record := servertest.BuildRecord()
	later, earlier := servertest.BuildEdit(record, servertest.LaterTime), servertest.BuildEdit(record, servertest.EarlierTime)
	owner.Push("tasks", record)

	assert.Empty(t, laterWriter.Push("tasks", later))
	assert.Empty(t, earlierWriter.Push("tasks", earlier))

	assert.Equal(t, []api.SyncRecord{record}, owner.PullAll("tasks"))
	assert.Equal(t, []api.SyncRecord{later}, laterWriter.PullAll("tasks"))
	assert.Equal(t, []api.SyncRecord{earlier}, earlierWriter.PullAll("tasks"))
}

func TestPush_IsNotAcknowledgedWhenCommitFails(t *testing.T) {
	t.Parallel()
	deployment, device := startSignedIn(t)
	// A result this large reaches the server before PostgreSQL attempts the commit.
	staleRecords := servertest.BuildRecords(499)
	device.Push("tasks", staleRecords...)
	deployment.Execute(`CREATE FUNCTION raise_error() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE division_by_zero; END'`)
	deployment.Execute(`CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON records
		INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION raise_error()`)

	response := device.SendPush("tasks", append(staleRecords, servertest.BuildRecord())...)

	response.RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)
	assert.Equal(t, 499, deployment.CountRows("records"))
}
