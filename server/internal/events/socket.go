package events

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"evenlark/server/api"
	"evenlark/server/internal/httpapi"
)

const (
	closeCodeUnauthorized = 4401
	maxClientMessageBytes = 512

	writeTimeout        = 10 * time.Second
	pongTimeout         = 30 * time.Second
	closeTimeout        = time.Second
	sessionCheckTimeout = 5 * time.Second
)

// socket is one client's connection. Its I/O errors only mean that the client
// is gone, and they quote its IP address, so none is logged.
type socket struct {
	connection   *websocket.Conn
	subscription *subscription
	sessions     SessionFinder
	sessionID    uuid.UUID
	pingInterval time.Duration
}

func (s *socket) serve(ctx context.Context, shutdownSignal <-chan struct{}) {
	defer s.connection.Close()
	readerDone := make(chan struct{})
	go func() {
		defer close(readerDone)
		s.discardMessages()
	}()
	pingTicker := time.NewTicker(s.pingInterval)
	defer pingTicker.Stop()

	for {
		var err error
		select {
		case <-s.subscription.changeSignal:
			err = s.writeChanges()
		case <-pingTicker.C:
			// Covers expiry, and revocations that Redis did not deliver.
			sendSignal(s.subscription.revocationSignal)
			err = s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-s.subscription.revocationSignal:
			if s.isSessionRevoked(ctx) {
				s.closeWithCode(closeCodeUnauthorized, readerDone)
				return
			}
		case <-shutdownSignal:
			s.closeWithCode(websocket.CloseGoingAway, readerDone)
			return
		case <-readerDone:
			return
		}
		if err != nil {
			return
		}
	}
}

// discardMessages returns when the client closes or stops answering pings.
// Gorilla handles control frames only during a read.
func (s *socket) discardMessages() {
	extendDeadline := func(string) error {
		return s.connection.SetReadDeadline(time.Now().Add(s.pingInterval + pongTimeout))
	}
	s.connection.SetReadLimit(maxClientMessageBytes)
	s.connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = s.connection.NextReader()
	}
}

func (s *socket) writeChanges() error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	for _, recordType := range s.subscription.takePendingTypes() {
		if err := s.connection.WriteJSON(api.ChangeEvent{Type: recordType}); err != nil {
			return err
		}
	}
	return nil
}

// isSessionRevoked is false on a database failure; the next ping checks again.
func (s *socket) isSessionRevoked(ctx context.Context) bool {
	ctx, cancel := context.WithTimeout(ctx, sessionCheckTimeout)
	defer cancel()
	_, err := s.sessions.FindLive(ctx, s.sessionID)
	return errors.Is(err, httpapi.ErrUnauthorized)
}

// closeWithCode waits briefly for the client's close frame. Closing TCP with
// unread data sends a reset, which can discard the code.
func (s *socket) closeWithCode(code int, readerDone <-chan struct{}) {
	message := websocket.FormatCloseMessage(code, "")
	if s.connection.WriteControl(websocket.CloseMessage, message, time.Now().Add(closeTimeout)) != nil {
		return
	}
	select {
	case <-readerDone:
	case <-time.After(closeTimeout):
	}
}
