package session

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"evenlark/server/internal/httpapi"
)

// RevocationPublisher makes an account's sockets recheck their sessions.
type RevocationPublisher interface {
	PublishRevocation(accountID uuid.UUID)
}

// Handler serves the sign-out calls.
type Handler struct {
	service   *Service
	publisher RevocationPublisher
}

// NewHandler returns a Handler.
func NewHandler(service *Service, publisher RevocationPublisher) *Handler {
	return &Handler{service: service, publisher: publisher}
}

// DeleteSession implements DELETE /auth/session.
func (h *Handler) DeleteSession(c *gin.Context) {
	h.handleRevocation(c, h.service.Revoke)
}

// DeleteOtherSessions implements DELETE /auth/other-sessions.
func (h *Handler) DeleteOtherSessions(c *gin.Context) {
	h.handleRevocation(c, h.service.RevokeOthers)
}

func (h *Handler) handleRevocation(c *gin.Context, revoke func(context.Context, Session) error) {
	current := GetCurrent(c)
	if err := revoke(c.Request.Context(), current); err != nil {
		httpapi.WriteError(c, err)
		return
	}
	h.publisher.PublishRevocation(current.AccountID)
	c.Status(http.StatusNoContent)
}
