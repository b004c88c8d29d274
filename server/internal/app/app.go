// Package app wires the features together and runs one server instance.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"

	"evenlark/server/internal/account"
	"evenlark/server/internal/config"
	"evenlark/server/internal/database"
	"evenlark/server/internal/events"
	"evenlark/server/internal/health"
	"evenlark/server/internal/jobs"
	"evenlark/server/internal/mailer"
	"evenlark/server/internal/records"
	"evenlark/server/internal/session"
	"evenlark/server/internal/signin"
)

const (
	readHeaderTimeout = 10 * time.Second
	requestTimeout    = 60 * time.Second
	writeTimeout      = 90 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 15 * time.Second
	maxHeaderBytes    = 16 << 10
)

// App is one server instance. All of its durable state is in PostgreSQL.
type App struct {
	Config             config.Config
	Logger             *slog.Logger
	GetNow             func() time.Time
	SocketPingInterval time.Duration
}

// Run migrates the database and serves on listener until ctx is cancelled. It
// then finishes the requests in flight, closes the sockets and stops the worker.
func (a App) Run(ctx context.Context, listener net.Listener) (err error) {
	db, pool, err := database.Open(ctx, a.Config.DatabaseURL, a.Config.DatabaseMaxConnections)
	if err != nil {
		return fmt.Errorf("open DATABASE_URL: %w", err)
	}
	defer func() { err = errors.Join(err, pool.Close()) }()
	namespace, err := database.GetRedisNamespace(ctx, db)
	if err != nil {
		return err
	}

	redisOptions, err := redis.ParseURL(a.Config.RedisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisOptions.ContextTimeoutEnabled = true
	redisClient := redis.NewClient(redisOptions)
	defer func() { err = errors.Join(err, redisClient.Close()) }()

	smtpMailer, err := mailer.New(a.Config.SMTP)
	if err != nil {
		return err
	}
	hasher := signin.NewHasher(a.Config.JWTSecret)
	sessions := session.NewService(db, a.Config.JWTSecret, a.GetNow)
	signIns := &signin.Service{
		DB:       db,
		Sessions: sessions,
		Queue:    jobs.NewQueue(redisClient, namespace),
		Hasher:   hasher,
		Limits:   a.Config.SignInLimits,
		GetNow:   a.GetNow,
	}
	worker := jobs.Worker{
		RedisOptions: redisOptions,
		Namespace:    namespace,
		Sender:       &signin.Sender{DB: db, Mailer: smtpMailer, Hasher: hasher, GetNow: a.GetNow},
		Deleters:     []jobs.ExpiredRowDeleter{signIns, sessions},
		Logger:       a.Logger,
	}
	stopWorker, err := worker.Start()
	if err != nil {
		return err
	}
	defer stopWorker()

	broker := events.NewBroker(redisClient, namespace, a.Logger)
	stopBroker := startBroker(ctx, broker)
	defer stopBroker()
	sockets := events.NewHandler(broker, sessions, a.SocketPingInterval)
	defer sockets.CloseSockets()

	router, err := newRouter(handlers{
		accountHandler: account.NewHandler(account.NewStore(db), broker),
		eventsHandler:  sockets,
		healthHandler:  health.NewHandler(pool),
		recordsHandler: records.NewHandler(records.NewStore(db), broker),
		sessionHandler: session.NewHandler(sessions, broker),
		signInHandler:  signin.NewHandler(signIns),
	}, sessions, a.Config.TrustedProxies, a.Logger)
	if err != nil {
		return err
	}
	return a.serveHTTP(ctx, listener, router)
}

// startBroker outlives ctx, because requests that finish during shutdown still publish.
func startBroker(ctx context.Context, broker *events.Broker) (stop func()) {
	ctx, cancel := context.WithCancel(context.WithoutCancel(ctx))
	var group sync.WaitGroup
	group.Go(func() { broker.Run(ctx) })
	return func() {
		cancel()
		group.Wait()
	}
}

func (a App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       requestTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.Logger.Handler(), slog.LevelWarn),
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	if address, ok := listener.Addr().(*net.TCPAddr); ok {
		a.Logger.Info("listening", "port", address.Port)
	}

	select {
	case err := <-serveResult:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	a.Logger.Info("shutting down")
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("finish requests in flight: %w", err), server.Close())
	}
	return nil
}
