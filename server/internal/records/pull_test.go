package records_test

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenlark/server/api"
	"evenlark/server/internal/servertest"
)

func TestPull_PagesInCommitOrder(t *testing.T) {
	t.Parallel()
	_, device := startSignedIn(t)
	records := servertest.BuildRecords(4)
	records[3].UpdatedAt = servertest.EarlierTime
	device.Push("tasks", records[:3]...)
	device.Push("tasks", records[3])

	firstPage := device.Pull("tasks", 0, 2)
	lastPage := device.Pull("tasks", firstPage.Cursor, 2)

	assert.Equal(t, api.PullResponse{Records: records[:2], Cursor: 2, HasMore: true}, firstPage)
	assert.Equal(t, api.PullResponse{Records: records[2:], Cursor: 4, HasMore: false}, lastPage)
}

func TestPull_KeepsCursorOnEmptyPage(t *testing.T) {
	t.Parallel()
	_, device := startSignedIn(t)
	device.Push("tasks", servertest.BuildRecord())

	assert.Equal(t, api.PullResponse{Records: []api.SyncRecord{}, Cursor: 1}, device.Pull("tasks", 1, 500))
}

func TestPull_ReturnsRecordAgainAfterEdit(t *testing.T) {
	t.Parallel()
	_, device := startSignedIn(t)
	records := servertest.BuildRecords(2)
	device.Push("tasks", records...)
	cursor := device.Pull("tasks", 0, 500).Cursor
	edit := servertest.BuildEdit(records[0], servertest.LaterTime)

	device.Push("tasks", edit)

	assert.Equal(t, []api.SyncRecord{edit}, device.Pull("tasks", cursor, 500).Records)
}

func TestPull_DefaultsToFirstPageOf500(t *testing.T) {
	t.Parallel()
	_, device := startSignedIn(t)
	records := servertest.BuildRecords(500)
	device.Push("tasks", records...)
	device.Push("tasks", servertest.BuildRecord())

	page := servertest.Decode[api.PullResponse](device.Send(http.MethodGet, "/sync/tasks", nil))

	assert.Equal(t, api.PullResponse{Records: records, Cursor: 500, HasMore: true}, page)
}

func TestPull_EndsPageAtAboutFourMebibytes(t *testing.T) {
	t.Parallel()
	_, device := startSignedIn(t)
	device.Push("journal", buildRecordOfSize(mebibyte), buildRecordOfSize(mebibyte), buildRecordOfSize(mebibyte), buildRecordOfSize(1))

	response := device.Send(http.MethodGet, "/sync/journal", nil)

	page := servertest.Decode[api.PullResponse](response)
	assert.InDelta(t, 4*mebibyte, len(response.Body), 1000)
	assert.True(t, page.HasMore)
	assert.Len(t, device.Pull("journal", page.Cursor, 500).Records, 1)
}

func TestPull_MissesNoRecordOfSixteenWritersOnTwoInstances(t *testing.T) {
	t.Parallel()
	const writerCount, batchesPerWriter = 16, 25
	deployment, reader := startSignedIn(t)
	// The reader has a third instance, so it never queues behind the writers for a connection.
	devices := []*servertest.Client{
		deployment.StartInstance().WithSession(reader.Session),
		deployment.StartInstance().WithSession(reader.Session),
	}

	expectedRecords := map[string]api.SyncRecord{}
	var writers sync.WaitGroup
	var finishedWriterCount atomic.Int32
	for writerIndex := range writerCount {
		var batches [][]api.SyncRecord
		for batchIndex := range batchesPerWriter {
			// Unequal sizes let a later transaction finish before an earlier one.
			batch := servertest.BuildRecords(1 + (writerIndex*batchIndex)%5)
			if batchIndex > 0 {
				batch = append(batch, servertest.BuildEdit(batches[batchIndex-1][0], servertest.LaterTime))
			}
			for _, record := range batch {
				expectedRecords[record.ID] = record
			}
			batches = append(batches, batch)
		}
		writers.Go(func() {
			defer finishedWriterCount.Add(1)
			for _, batch := range batches {
				response, err := devices[writerIndex%2].TrySend(http.MethodPut, "/sync/tasks", api.PushRequest{Records: batch})
				assert.NoError(t, err)
				assert.Equal(t, http.StatusOK, response.Status)
			}
		})
	}
	defer writers.Wait()

	pulledRecords := map[string]api.SyncRecord{}
	var page api.PullResponse
	for isDone := false; !isDone; {
		haveWritersFinished := finishedWriterCount.Load() == writerCount
		page = reader.Pull("tasks", page.Cursor, 100)
		for _, record := range page.Records {
			pulledRecords[record.ID] = record
		}
		isDone = haveWritersFinished && !page.HasMore
	}

	assert.Equal(t, expectedRecords, pulledRecords)
}

func TestPull_NamesInvalidParameter(t *testing.T) {
	t.Parallel()
	_, device := startSignedIn(t)
	expectedFields := map[string]string{
		"/sync/notes":                            "type",
		"/sync/tasks?since=-1":                   "since",
		"/sync/tasks?since=yesterday":            "since",
		"/sync/tasks?since=99999999999999999999": "since",
		"/sync/tasks?since=1&since=2":            "since",
		"/sync/tasks?limit=0":                    "limit",
		"/sync/tasks?limit=501":                  "limit",
		"/sync/tasks?limit=1.5":                  "limit",
	}
	for path, field := range expectedFields {
		t.Run(path, func(t *testing.T) {
			device.WithTest(t).Send(http.MethodGet, path, nil).RequireFieldError(field)
		})
	}
}
