package app

import (
	"fmt"
	"log/slog"
	"net/http"
	"regexp"

	"github.com/gin-gonic/gin"

	"evenlark/server/api"
	"evenlark/server/internal/account"
	"evenlark/server/internal/events"
	"evenlark/server/internal/health"
	"evenlark/server/internal/httpapi"
	"evenlark/server/internal/records"
	"evenlark/server/internal/session"
	"evenlark/server/internal/signin"
)

// The aliases give the embedded fields of handlers distinct names.
type (
	accountHandler = account.Handler
	eventsHandler  = events.Handler
	healthHandler  = health.Handler
	recordsHandler = records.Handler
	sessionHandler = session.Handler
	signInHandler  = signin.Handler
)

// handlers implements api.ServerInterface.
type handlers struct {
	*accountHandler
	*eventsHandler
	*healthHandler
	*recordsHandler
	*sessionHandler
	*signInHandler
}

var (
	errNotFound         = &httpapi.Error{Status: http.StatusNotFound, Code: api.ErrorCodeNotFound, Message: "no such route"}
	errMethodNotAllowed = &httpapi.Error{Status: http.StatusMethodNotAllowed, Code: api.ErrorCodeMethodNotAllowed, Message: "method not allowed for this route"}

	// The generated code reports the parameter's name only in its error text.
	parameterNamePattern = regexp.MustCompile(`parameter (\w+)`)
)

func newRouter(server api.ServerInterface, sessions *session.Service, trustedProxies []string, logger *slog.Logger) (*gin.Engine, error) {
	router := gin.New()
	// Gin trusts every proxy by default, which lets a client choose its own IP.
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("apply TRUSTED_PROXIES: %w", err)
	}
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	router.RedirectTrailingSlash = false
	router.HandleMethodNotAllowed = true

	router.Use(httpapi.LogRequests(logger), httpapi.RecoverPanics(), httpapi.SetRequestTimeout(requestTimeout), httpapi.DisableCaching)
	router.NoRoute(func(c *gin.Context) { httpapi.WriteError(c, errNotFound) })
	router.NoMethod(func(c *gin.Context) { httpapi.WriteError(c, errMethodNotAllowed) })
	api.RegisterHandlersWithOptions(router.Group("", authenticateRequests(sessions)), server,
		api.GinServerOptions{ErrorHandler: writeParameterError})
	return router, nil
}

// authenticateRequests lists the exceptions, so a new route requires a session by default.
func authenticateRequests(sessions *session.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		switch c.FullPath() {
		case "/auth/code", "/auth/verify", "/health", "/ready":
		case "/events":
			sessions.RequireSession(c, session.GetWebSocketToken(c.Request))
		default:
			sessions.RequireSession(c, session.GetHeaderToken(c.Request))
		}
	}
}

func writeParameterError(c *gin.Context, err error, _ int) {
	field := "query"
	if match := parameterNamePattern.FindStringSubmatch(err.Error()); match != nil {
		field = match[1]
	}
	httpapi.WriteError(c, httpapi.NewFieldError(field, "has an invalid format"))
}
