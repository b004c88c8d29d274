package session

import (
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"evenlark/server/internal/httpapi"
)

const subprotocolTokenPrefix = "bearer."

type contextKey struct{}

// RequireSession aborts the request unless token names a live session, which
// GetCurrent then returns.
func (s *Service) RequireSession(c *gin.Context, token string) {
	session, err := s.Authenticate(c.Request.Context(), token)
	if err != nil {
		httpapi.WriteError(c, err)
		return
	}
	c.Set(contextKey{}, session)
}

// GetCurrent returns the caller's session. It panics on a public route.
func GetCurrent(c *gin.Context) Session {
	return c.MustGet(contextKey{}).(Session)
}

// GetHeaderToken returns the bearer token of the Authorization header, or "".
func GetHeaderToken(request *http.Request) string {
	scheme, token, _ := strings.Cut(request.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// GetWebSocketToken also looks in the subprotocol list, because a browser's
// WebSocket cannot set headers.
func GetWebSocketToken(request *http.Request) string {
	for _, subprotocol := range websocket.Subprotocols(request) {
		if token, ok := strings.CutPrefix(subprotocol, subprotocolTokenPrefix); ok {
			return token
		}
	}
	return GetHeaderToken(request)
}
