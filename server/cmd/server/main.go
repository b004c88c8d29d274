// Command server runs the Evenlark sync server. docs/server.md lists its settings.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/gin-gonic/gin"
	"github.com/redis/go-redis/v9"

	"evenlark/server/internal/app"
	"evenlark/server/internal/config"
)

const socketPingInterval = 30 * time.Second

// The live heap is only a few MiB, so at Go's default of 100 nearly every full
// batch would trigger a garbage collection.
const defaultGCPercent = 600

func main() {
	var logLevel slog.LevelVar
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: &logLevel}))
	if err := runServer(logger, &logLevel); err != nil {
		logger.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger, logLevel *slog.LevelVar) error {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return fmt.Errorf("invalid settings: %w", err)
	}
	logLevel.Set(settings.LogLevel)
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	gin.SetMode(gin.ReleaseMode)
	redis.SetLogger(redisLogger{logger: logger})

	ctx, stop := signal.NotifyContext(context.Background(), syscall.SIGINT, syscall.SIGTERM)
	defer stop()
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	instance := app.App{Config: settings, Logger: logger, GetNow: time.Now, SocketPingInterval: socketPingInterval}
	return instance.Run(ctx, listener)
}

// redisLogger logs at debug level, because go-redis reports every reconnection
// attempt and its callers already log the failures that matter.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.DebugContext(ctx, fmt.Sprintf(format, args...), "component", "redis")
}
