package records

import (
	"fmt"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"evenlark/server/api"
	"evenlark/server/internal/httpapi"
	"evenlark/server/internal/session"
)

const (
	maxPushBodyBytes = 8 << 20
	maxPageSize      = 500
)

var errUnknownType = httpapi.NewFieldError("type", "must be tasks, checkins, plan or journal")

// ChangePublisher announces a commit to the account's sockets without blocking.
type ChangePublisher interface {
	PublishChange(accountID uuid.UUID, recordType api.RecordType)
}

// Handler serves /sync/{type}.
type Handler struct {
	store     *Store
	publisher ChangePublisher
}

// NewHandler returns a Handler.
func NewHandler(store *Store, publisher ChangePublisher) *Handler {
	return &Handler{store: store, publisher: publisher}
}

// PushRecords implements PUT /sync/{type}.
func (h *Handler) PushRecords(c *gin.Context, recordType api.RecordType) {
	batch, err := parsePushRequest(c, recordType)
	if err != nil {
		httpapi.WriteError(c, err)
		return
	}
	accountID := session.GetCurrent(c).AccountID
	staleIDs, err := h.store.Push(c.Request.Context(), accountID, recordType, batch)
	if err != nil {
		httpapi.WriteError(c, err)
		return
	}
	if len(staleIDs) < len(batch) {
		h.publisher.PublishChange(accountID, recordType)
	}
	httpapi.WriteJSON(c, api.PushResponse{StaleIds: staleIDs})
}

// PullRecords implements GET /sync/{type}.
func (h *Handler) PullRecords(c *gin.Context, recordType api.RecordType, params api.PullRecordsParams) {
	since, limit, err := parsePullRequest(recordType, params)
	if err != nil {
		httpapi.WriteError(c, err)
		return
	}
	page, err := h.store.Pull(c.Request.Context(), session.GetCurrent(c).AccountID, recordType, since, limit)
	if err != nil {
		httpapi.WriteError(c, err)
		return
	}
	response := api.PullResponse{Records: make([]api.SyncRecord, len(page.Records)), Cursor: page.Cursor, HasMore: page.HasMore}
	for index, record := range page.Records {
		response.Records[index] = formatRecord(record)
	}
	httpapi.WriteJSON(c, response)
}

func parsePushRequest(c *gin.Context, recordType api.RecordType) ([]Record, error) {
	if !recordType.Valid() {
		return nil, errUnknownType
	}
	body, err := httpapi.ReadBody(c, maxPushBodyBytes)
	if err != nil {
		return nil, err
	}
	return decodeBatch(body)
}

func parsePullRequest(recordType api.RecordType, params api.PullRecordsParams) (since int64, limit int, err error) {
	limit = maxPageSize
	if params.Since != nil {
		since = *params.Since
	}
	if params.Limit != nil {
		limit = *params.Limit
	}
	switch {
	case !recordType.Valid():
		err = errUnknownType
	case since < 0:
		err = httpapi.NewFieldError("since", "must be at least 0")
	case limit < 1 || limit > maxPageSize:
		err = httpapi.NewFieldError("limit", fmt.Sprintf("must be from 1 to %d", maxPageSize))
	}
	return since, limit, err
}
