package events

import (
	"context"
	"net/http"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"evenlark/server/internal/httpapi"
	"evenlark/server/internal/session"
)

const (
	subprotocol      = "evenlark.v1"
	handshakeTimeout = 10 * time.Second
	bufferBytes      = 256
)

// SessionFinder returns httpapi.ErrUnauthorized for a revoked or expired session.
type SessionFinder interface {
	FindLive(ctx context.Context, sessionID uuid.UUID) (session.Session, error)
}

// Handler serves /events.
type Handler struct {
	hub            *hub
	sessions       SessionFinder
	pingInterval   time.Duration
	shutdownSignal chan struct{}
	openSockets    sync.WaitGroup
}

// NewHandler returns a Handler whose sockets ping the client and recheck their
// session every pingInterval.
func NewHandler(broker *Broker, sessions SessionFinder, pingInterval time.Duration) *Handler {
	return &Handler{hub: broker.hub, sessions: sessions, pingInterval: pingInterval, shutdownSignal: make(chan struct{})}
}

// StreamEvents implements GET /events. It returns when the socket closes.
func (h *Handler) StreamEvents(c *gin.Context) {
	h.openSockets.Add(1)
	defer h.openSockets.Done()

	// Subscribing before the handshake ends means that a client which pulls on
	// open misses no commit.
	current := session.GetCurrent(c)
	subscription := h.hub.subscribe(current.AccountID)
	defer h.hub.unsubscribe(current.AccountID, subscription)
	// The session may have been revoked between authentication and subscription.
	sendSignal(subscription.revocationSignal)

	connection, err := upgradeConnection(c)
	if err != nil {
		return
	}
	socket := socket{
		connection:   connection,
		subscription: subscription,
		sessions:     h.sessions,
		sessionID:    current.ID,
		pingInterval: h.pingInterval,
	}
	// The request's timeout does not apply to the socket.
	socket.serve(context.WithoutCancel(c.Request.Context()), h.shutdownSignal)
}

// CloseSockets closes every socket and waits for them. Call it after
// http.Server.Shutdown, which ignores hijacked connections.
func (h *Handler) CloseSockets() {
	close(h.shutdownSignal)
	h.openSockets.Wait()
}

// upgradeConnection writes the error response itself when it fails.
func upgradeConnection(c *gin.Context) (*websocket.Conn, error) {
	upgrader := websocket.Upgrader{
		HandshakeTimeout: handshakeTimeout,
		ReadBufferSize:   bufferBytes,
		WriteBufferSize:  bufferBytes,
		Subprotocols:     []string{subprotocol},
		// Origin checks protect cookie authentication. Here the client must present
		// a token, and the default check fails behind a proxy that rewrites Host.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(http.ResponseWriter, *http.Request, int, error) {
			httpapi.WriteError(c, httpapi.NewFieldError("Upgrade", "must start a version 13 WebSocket handshake"))
		},
	}
	// Gin does not see the handshake response, and would log its default status.
	c.Status(http.StatusSwitchingProtocols)
	return upgrader.Upgrade(c.Writer, c.Request, nil)
}
