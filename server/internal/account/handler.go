package account

import (
	"context"
	"net/http"
	"regexp"
	"time"

	"github.com/gin-gonic/gin"

	"evenlark/server/api"
	"evenlark/server/internal/httpapi"
	"evenlark/server/internal/session"
)

const deleteTimeout = 5 * time.Minute

var keyIDPattern = regexp.MustCompile(`^[A-Za-z0-9+/=_-]{8,128}$`)

// Handler serves the /account calls.
type Handler struct {
	store     *Store
	publisher session.RevocationPublisher
}

// NewHandler returns a Handler.
func NewHandler(store *Store, publisher session.RevocationPublisher) *Handler {
	return &Handler{store: store, publisher: publisher}
}

// SetAccountKey implements PUT /account/key.
func (h *Handler) SetAccountKey(c *gin.Context) {
	var request api.KeyRequest
	if err := httpapi.DecodeBody(c, &request); err != nil {
		httpapi.WriteError(c, err)
		return
	}
	if !keyIDPattern.MatchString(request.KeyID) {
		httpapi.WriteError(c, httpapi.NewFieldError("keyId", "must be 8 to 128 hex, base64 or base64url characters"))
		return
	}
	if err := h.store.SetKeyID(c.Request.Context(), session.GetCurrent(c).AccountID, request.KeyID); err != nil {
		httpapi.WriteError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

// DeleteAccount implements DELETE /account.
func (h *Handler) DeleteAccount(c *gin.Context) {
	// Erasing a large account can outlast the client's timeout. If a disconnect
	// rolled it back, no retry would ever finish.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(c.Request.Context()), deleteTimeout)
	defer cancel()

	accountID := session.GetCurrent(c).AccountID
	if err := h.store.Delete(ctx, accountID); err != nil {
		httpapi.WriteError(c, err)
		return
	}
	h.publisher.PublishRevocation(accountID)
	c.Status(http.StatusNoContent)
}
