package events_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenlark/server/internal/servertest"
)

const (
	email                 = "ada@example.com"
	closeCodeUnauthorized = 4401
)

func startTwoInstances(deployment *servertest.Deployment) (first, second *servertest.Instance) {
	first, second = deployment.StartInstance(), deployment.StartInstance()
	deployment.WaitForSubscribers(2)
	return first, second
}

func TestEvents_AnnounceEachCommitOnceOnEveryInstance(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(servertest.NewDeployment(t))
	writer := first.SignIn(email)
	localSocket, remoteSocket := writer.OpenSocket(), second.SignIn(email).OpenSocket()

	for _, recordType := range []string{"tasks", "tasks", "checkins", "plan", "journal"} {
		writer.Push(recordType, servertest.BuildRecord())

		assert.Equal(t, recordType, localSocket.ReadChangedType())
		assert.Equal(t, recordType, remoteSocket.ReadChangedType())
	}
}

// Events keep their order, so the first message shows whether an earlier push was announced.
func TestEvents_NeverReachAnotherAccount(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(servertest.NewDeployment(t))
	listener, otherAccount := first.SignIn(email), first.SignIn("grace@example.com")
	localSocket, remoteSocket := listener.OpenSocket(), second.WithSession(listener.Session).OpenSocket()
	record := servertest.BuildRecord()

	otherAccount.Push("journal", record)
	listener.Push("tasks", record)

	assert.Equal(t, "tasks", localSocket.ReadChangedType())
	assert.Equal(t, "tasks", remoteSocket.ReadChangedType())
}

func TestEvents_SkipPushThatChangedNothing(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)
	device := server.SignIn(email)
	record := servertest.BuildRecord()
	device.Push("journal", record)
	socket := device.OpenSocket()

	device.Push("journal", record)
	device.Push("tasks", record)

	assert.Equal(t, "tasks", socket.ReadChangedType())
}

func TestEvents_AcceptTokenInSubprotocolList(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)
	device := server.SignIn(email)
	browser := server.WithHeader("Origin", "http://localhost:5173")

	socket, status := browser.DialEvents("/events", "evenlark.v1", "bearer."+device.Session.Token)

	require.Equal(t, http.StatusSwitchingProtocols, status)
	assert.Equal(t, "evenlark.v1", socket.Subprotocol())
	device.Push("plan", servertest.BuildRecord())
	assert.Equal(t, "plan", socket.ReadChangedType())
}

func TestEvents_RejectInvalidTokenInSubprotocolList(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)

	_, status := server.DialEvents("/events", "evenlark.v1", "bearer.invalid")

	assert.Equal(t, http.StatusUnauthorized, status)
}

func TestEvents_RejectTokenInURL(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)
	token := server.SignIn(email).Session.Token

	_, status := server.DialEvents("/events?token=" + token + "&access_token=" + token)

	assert.Equal(t, http.StatusUnauthorized, status)
}

func TestEvents_RejectRequestWithoutUpgrade(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)

	server.SignIn(email).Send(http.MethodGet, "/events", nil).RequireFieldError("Upgrade")
}

func TestEvents_CloseOnlyRevokedSessions(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(servertest.NewDeployment(t))
	phone := first.SignIn(email)
	phoneSocket, tabletSocket := phone.OpenSocket(), second.SignIn(email).OpenSocket()

	phone.Send(http.MethodDelete, "/auth/other-sessions", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, closeCodeUnauthorized, tabletSocket.ReadCloseCode())
	phone.Push("tasks", servertest.BuildRecord())
	assert.Equal(t, "tasks", phoneSocket.ReadChangedType())
}

func TestEvents_CloseRevokedSessionOnOtherInstanceWithoutRedis(t *testing.T) {
	t.Parallel()
	deployment := servertest.NewDeployment(t)
	deployment.SocketPingInterval = 50 * time.Millisecond
	first, second := startTwoInstances(deployment)
	device := first.SignIn(email)
	socket := second.WithSession(device.Session).OpenSocket()
	deployment.WaitForEmptyQueue()
	deployment.RedisProxy.Interrupt()

	device.Send(http.MethodDelete, "/auth/session", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, closeCodeUnauthorized, socket.ReadCloseCode())
}

func TestEvents_ReachSameInstanceWithoutRedis(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	device := server.SignIn(email)
	deployment.WaitForEmptyQueue()
	deployment.RedisProxy.Interrupt()
	socket := device.OpenSocket()

	device.Push("tasks", servertest.BuildRecord())

	assert.Equal(t, "tasks", socket.ReadChangedType())
}

func TestEvents_CrossInstancesAgainAfterRedisReturns(t *testing.T) {
	t.Parallel()
	deployment := servertest.NewDeployment(t)
	first, second := startTwoInstances(deployment)
	device := first.SignIn(email)
	socket := second.WithSession(device.Session).OpenSocket()
	deployment.WaitForEmptyQueue()
	deployment.RedisProxy.Interrupt()
	deployment.WaitForSubscribers(0)
	deployment.RedisProxy.Restore()
	deployment.WaitForSubscribers(2)

	device.Push("tasks", servertest.BuildRecord())

	assert.Equal(t, "tasks", socket.ReadChangedType())
}

func TestEvents_CloseWithGoingAwayAtShutdown(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)
	socket := server.SignIn(email).OpenSocket()

	server.Stop()

	assert.Equal(t, websocket.CloseGoingAway, socket.ReadCloseCode())
}
