package servertest

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"evenlark/server/api"
)

// Socket is an open /events connection.
type Socket struct {
	*websocket.Conn
	t *testing.T
}

// DialEvents attempts a handshake on path. The socket is nil unless the status is 101.
func (c *Client) DialEvents(path string, subprotocols ...string) (*Socket, int) {
	c.t.Helper()
	dialer := websocket.Dialer{Subprotocols: subprotocols, HandshakeTimeout: WaitTimeout}
	connection, response, err := dialer.Dial("ws://"+c.address+path, c.header)
	require.NotNil(c.t, response, "handshake failed: %v", err)
	require.NoError(c.t, response.Body.Close())
	if err != nil {
		return nil, response.StatusCode
	}
	c.t.Cleanup(func() { _ = connection.Close() })
	return &Socket{Conn: connection, t: c.t}, response.StatusCode
}

// OpenSocket requires a successful handshake with the client's headers.
func (c *Client) OpenSocket() *Socket {
	c.t.Helper()
	socket, status := c.DialEvents("/events")
	require.Equal(c.t, http.StatusSwitchingProtocols, status)
	return socket
}

// ReadChangedType waits for one message and validates it against the contract.
func (s *Socket) ReadChangedType() string {
	s.t.Helper()
	require.NoError(s.t, s.SetReadDeadline(time.Now().Add(WaitTimeout)))
	_, message, err := s.ReadMessage()
	require.NoError(s.t, err)

	var value any
	require.NoError(s.t, json.Unmarshal(message, &value))
	contract, err := LoadContract()
	require.NoError(s.t, err)
	require.NoError(s.t, contract.Components.Schemas["ChangeEvent"].Value.VisitJSON(value))
	var event api.ChangeEvent
	require.NoError(s.t, json.Unmarshal(message, &event))
	return string(event.Type)
}

// ReadCloseCode waits for the server's close frame. A message before it fails the test.
func (s *Socket) ReadCloseCode() int {
	s.t.Helper()
	require.NoError(s.t, s.SetReadDeadline(time.Now().Add(WaitTimeout)))
	_, _, err := s.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, err, &closeError)
	return closeError.Code
}
