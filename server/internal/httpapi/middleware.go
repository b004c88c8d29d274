package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
)

// LogRequests logs the route template instead of the URL, and no client IP.
// Gin's own logger prints both.
func LogRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("durationMs", time.Since(startedAt).Milliseconds()),
		}
		// c.Errors also collects response write failures, which quote the client's IP.
		if c.Writer.Status() >= http.StatusInternalServerError && len(c.Errors) > 0 {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", c.Errors[0].Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// RecoverPanics turns a panic into a 500. Gin's own recovery dumps the request
// headers, which can carry a token.
func RecoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		WriteError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}

// SetRequestTimeout bounds the database and Redis calls of a request.
func SetRequestTimeout(timeout time.Duration) gin.HandlerFunc {
	return func(c *gin.Context) {
		ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
		c.Next()
	}
}

// DisableCaching keeps tokens and records out of proxy and device HTTP caches.
func DisableCaching(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
}
