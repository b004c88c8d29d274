package servertest

import (
	"crypto/rand"
	"fmt"
	"net/http"
	"sync"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenlark/server/api"
)

// Timestamps in ascending order. BuildRecord uses BaseTime.
const (
	EarlierTime = "2027-01-11T08:29:59.999Z"
	BaseTime    = "2027-01-11T08:30:00.000Z"
	LaterTime   = "2027-01-11T08:30:00.001Z"
)

// BuildRecord returns a live record with a random id and payload.
func BuildRecord() api.SyncRecord {
	return api.SyncRecord{ID: uuid.NewString(), UpdatedAt: BaseTime, Payload: []byte(rand.Text())}
}

// BuildRecords returns recordCount records.
func BuildRecords(recordCount int) []api.SyncRecord {
	records := make([]api.SyncRecord, recordCount)
	for index := range records {
		records[index] = BuildRecord()
	}
	return records
}

// BuildEdit returns record with updatedAt and another payload of the same size.
func BuildEdit(record api.SyncRecord, updatedAt string) api.SyncRecord {
	edit := BuildRecord()
	edit.ID, edit.UpdatedAt = record.ID, updatedAt
	return edit
}

// RequestCode calls POST /auth/code.
func (c *Client) RequestCode(email string) Response {
	c.t.Helper()
	return c.Send(http.MethodPost, "/auth/code", api.CodeRequest{Email: email})
}

// ObtainCode requests a code and reads it from the inbox.
func (c *Client) ObtainCode(email string) string {
	c.t.Helper()
	c.RequestCode(email).RequireStatus(http.StatusNoContent)
	return c.inbox.ReadMail(c.t, email).GetCode()
}

// VerifyCode calls POST /auth/verify.
func (c *Client) VerifyCode(email, code string) Response {
	c.t.Helper()
	return c.Send(http.MethodPost, "/auth/verify", api.VerifyRequest{Email: email, Code: code})
}

// SignIn returns a client with a new session for email.
func (c *Client) SignIn(email string) *Client {
	c.t.Helper()
	response := c.VerifyCode(email, c.ObtainCode(email)).RequireStatus(http.StatusOK)
	return c.WithSession(Decode[api.Session](response))
}

// SendPush calls PUT /sync/{type}.
func (c *Client) SendPush(recordType string, records ...api.SyncRecord) Response {
	c.t.Helper()
	return c.Send(http.MethodPut, "/sync/"+recordType, api.PushRequest{Records: append([]api.SyncRecord{}, records...)})
}

// Push requires success and returns the stale ids.
func (c *Client) Push(recordType string, records ...api.SyncRecord) []string {
	c.t.Helper()
	return Decode[api.PushResponse](c.SendPush(recordType, records...).RequireStatus(http.StatusOK)).StaleIds
}

// Pull requires success and returns one page.
func (c *Client) Pull(recordType string, since int64, limit int) api.PullResponse {
	c.t.Helper()
	response := c.Send(http.MethodGet, fmt.Sprintf("/sync/%s?since=%d&limit=%d", recordType, since, limit), nil)
	return Decode[api.PullResponse](response.RequireStatus(http.StatusOK))
}

// PullAll returns the records of every page.
func (c *Client) PullAll(recordType string) []api.SyncRecord {
	c.t.Helper()
	var records []api.SyncRecord
	for page := (api.PullResponse{HasMore: true}); page.HasMore; {
		page = c.Pull(recordType, page.Cursor, 500)
		records = append(records, page.Records...)
	}
	return records
}

// SendConcurrently sends one request per body at once, and counts the responses by status.
func (c *Client) SendConcurrently(method, path string, bodies []any) map[int]int {
	c.t.Helper()
	var group sync.WaitGroup
	var mutex sync.Mutex
	statusCounts := map[int]int{}
	for _, body := range bodies {
		group.Go(func() {
			response, err := c.TrySend(method, path, body)
			assert.NoError(c.t, err)
			mutex.Lock()
			defer mutex.Unlock()
			statusCounts[response.Status]++
		})
	}
	group.Wait()
	return statusCounts
}
