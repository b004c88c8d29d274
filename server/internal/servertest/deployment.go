package servertest

import (
	"context"
	"crypto/rand"
	"errors"
	"log/slog"
	"net"
	"net/url"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"evenlark/server/internal/app"
	"evenlark/server/internal/config"
	"evenlark/server/internal/database"
)

var setGinMode = sync.OnceFunc(func() { gin.SetMode(gin.TestMode) })

// Deployment is what one test's instances share: a database, a Redis namespace,
// an inbox and a clock. The instances reach each service through a Proxy.
type Deployment struct {
	// Settings and SocketPingInterval apply to the instances started afterwards.
	Settings           map[string]string
	SocketPingInterval time.Duration

	DB            *gorm.DB
	Redis         *redis.Client
	Namespace     string
	Inbox         *Inbox
	Logs          *LogBuffer
	DatabaseProxy *Proxy
	RedisProxy    *Proxy
	SMTPProxy     *Proxy

	t           *testing.T
	startedAt   time.Time
	elapsedTime atomic.Int64
}

// Instance is one running server.
type Instance struct {
	*Client
	// Stop shuts the instance down gracefully and waits for it.
	Stop func()
}

// Start returns a client of one instance with default settings.
func Start(t *testing.T) (*Deployment, *Instance) {
	t.Helper()
	deployment := NewDeployment(t)
	return deployment, deployment.StartInstance()
}

// NewDeployment prepares the services and starts no instance.
func NewDeployment(t *testing.T) *Deployment {
	t.Helper()
	setGinMode()
	d := &Deployment{
		SocketPingInterval: time.Hour,
		Inbox:              startInbox(t),
		Logs:               &LogBuffer{},
		t:                  t,
		startedAt:          time.Now().Truncate(time.Second),
	}
	databaseURL := d.connectDatabase()
	d.connectRedis()
	d.SMTPProxy = startProxy(t, d.Inbox.address)
	_, smtpPort, err := net.SplitHostPort(d.SMTPProxy.listener.Addr().String())
	require.NoError(t, err)
	d.Settings = map[string]string{
		"HTTP_ADDRESS":             "127.0.0.1:0",
		"DATABASE_URL":             d.replaceHost(databaseURL, d.DatabaseProxy),
		"DATABASE_MAX_CONNECTIONS": "4",
		"REDIS_URL":                d.replaceHost(getRedisURL(), d.RedisProxy),
		"JWT_SECRET":               rand.Text() + rand.Text(),
		"SMTP_HOST":                "127.0.0.1",
		"SMTP_PORT":                smtpPort,
		"SMTP_TLS":                 "none",
		"MAIL_FROM":                "Evenlark <sign-in@evenlark.test>",
		"LOG_LEVEL":                "debug",
	}
	t.Cleanup(func() {
		if t.Failed() {
			t.Log(d.Logs.GetTail())
		}
	})
	return d
}

func (d *Deployment) connectDatabase() (databaseURL string) {
	databaseURL = CreateDatabase(d.t)
	db, pool, err := database.Open(d.t.Context(), databaseURL, 2)
	require.NoError(d.t, err)
	d.t.Cleanup(func() { require.NoError(d.t, pool.Close()) })
	d.DB = db
	d.Namespace, err = database.GetRedisNamespace(d.t.Context(), db)
	require.NoError(d.t, err)

	parsed, err := pgx.ParseConfig(databaseURL)
	require.NoError(d.t, err)
	d.DatabaseProxy = startProxy(d.t, net.JoinHostPort(parsed.Host, strconv.Itoa(int(parsed.Port))))
	return databaseURL
}

func (d *Deployment) connectRedis() {
	options, err := redis.ParseURL(getRedisURL())
	require.NoError(d.t, err)
	d.Redis = redis.NewClient(options)
	require.NoError(d.t, d.Redis.Ping(d.t.Context()).Err(), "Redis is not reachable: start it or set TEST_REDIS_URL")
	d.t.Cleanup(func() {
		// Other runs share this Redis, so only this deployment's queue is deleted.
		err := asynq.NewInspectorFromRedisClient(d.Redis).DeleteQueue(d.Namespace, true)
		if err != nil && !errors.Is(err, asynq.ErrQueueNotFound) {
			d.t.Logf("queue %s not deleted: %v", d.Namespace, err)
		}
		require.NoError(d.t, d.Redis.Close())
	})
	d.RedisProxy = startProxy(d.t, options.Addr)
}

func (d *Deployment) replaceHost(serviceURL string, proxy *Proxy) string {
	parsed, err := url.Parse(serviceURL)
	require.NoError(d.t, err)
	parsed.Host = proxy.listener.Addr().String()
	return parsed.String()
}

// StartInstance runs a server in this process until the test ends.
func (d *Deployment) StartInstance() *Instance {
	d.t.Helper()
	settings, err := config.Load(d.Settings)
	require.NoError(d.t, err)
	instance := app.App{
		Config:             settings,
		Logger:             slog.New(slog.NewJSONHandler(d.Logs, &slog.HandlerOptions{Level: settings.LogLevel})),
		GetNow:             d.getNow,
		SocketPingInterval: d.SocketPingInterval,
	}
	listener := listenOnLoopback(d.t)
	ctx, cancel := context.WithCancel(context.Background())
	runResult := make(chan error, 1)
	go func() { runResult <- errors.Join(instance.Run(ctx, listener), closeListener(listener)) }()

	client := d.NewClient(listener.Addr().String())
	stop := sync.OnceFunc(func() {
		// Shutdown would wait five seconds for a connection that never sent a request.
		client.httpClient.CloseIdleConnections()
		cancel()
		require.NoError(d.t, <-runResult)
	})
	d.t.Cleanup(stop)
	client.Send("GET", "/health", nil).RequireStatus(200)
	return &Instance{Client: client, Stop: stop}
}

// closeListener makes the first request fail at once if Run ended before serving.
func closeListener(listener net.Listener) error {
	if err := listener.Close(); !errors.Is(err, net.ErrClosed) {
		return err
	}
	return nil
}

// AdvanceClock moves the instances' clock, which otherwise stands still.
func (d *Deployment) AdvanceClock(duration time.Duration) {
	d.elapsedTime.Add(int64(duration))
}

func (d *Deployment) getNow() time.Time {
	return d.startedAt.Add(time.Duration(d.elapsedTime.Load()))
}
