// Package health serves the liveness and readiness probes.
package health

import (
	"context"
	"database/sql"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"evenlark/server/api"
	"evenlark/server/internal/httpapi"
)

const pingTimeout = 2 * time.Second

// Handler serves /health and /ready.
type Handler struct {
	pool *sql.DB
}

// NewHandler returns a Handler that probes pool.
func NewHandler(pool *sql.DB) *Handler {
	return &Handler{pool: pool}
}

// GetHealth implements GET /health.
func (h *Handler) GetHealth(c *gin.Context) {
	c.JSON(http.StatusOK, api.ProbeStatus{Status: "ok"})
}

// GetReadiness implements GET /ready. It ignores Redis and SMTP, because sync
// works without them.
func (h *Handler) GetReadiness(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), pingTimeout)
	defer cancel()
	if err := h.pool.PingContext(ctx); err != nil {
		httpapi.WriteError(c, httpapi.NewUnavailableError("database", err))
		return
	}
	c.JSON(http.StatusOK, api.ProbeStatus{Status: "ok"})
}
