package app_test

import (
	"encoding/base64"
	"encoding/hex"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenlark/server/api"
	"evenlark/server/internal/servertest"
)

const email = "ada@example.com"

func TestProbes_WithoutPostgreSQLOnlyReadinessFails(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)

	deployment.DatabaseProxy.Interrupt()

	server.Send(http.MethodGet, "/ready", nil).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	server.Send(http.MethodGet, "/health", nil).RequireStatus(http.StatusOK)
}

func TestProbes_ReadinessRecoversWithPostgreSQL(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	deployment.DatabaseProxy.Interrupt()
	server.Send(http.MethodGet, "/ready", nil).RequireStatus(http.StatusServiceUnavailable)

	deployment.DatabaseProxy.Restore()

	servertest.WaitUntil(t, "the instance is ready", func() bool {
		return server.Send(http.MethodGet, "/ready", nil).Status == http.StatusOK
	})
}

func TestRouter_AnswersUnknownRoutesInJSON(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)

	server.Send(http.MethodGet, "/unknown", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	server.Send(http.MethodPost, "/health", nil).RequireError(http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed)
}

func TestSync_WorksWhenRedisGoesDown(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	device := server.SignIn(email)
	deployment.WaitForEmptyQueue()
	deployment.RedisProxy.Interrupt()
	records := servertest.BuildRecords(3)

	device.Push("tasks", records...)

	assert.Equal(t, records, device.PullAll("tasks"))
}

func TestInstance_StartsAndSyncsWithoutRedis(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	session := server.SignIn(email).Session
	server.Stop()
	deployment.RedisProxy.Interrupt()

	device := deployment.StartInstance().WithSession(session)

	device.Send(http.MethodGet, "/ready", nil).RequireStatus(http.StatusOK)
	assert.Empty(t, device.Push("tasks", servertest.BuildRecord()))
}

func TestShutdown_FinishesPushInFlight(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	device := server.SignIn(email)
	blocker := deployment.DB.Begin()
	defer blocker.Rollback()
	require.NoError(t, blocker.Exec("SELECT FROM accounts FOR UPDATE").Error)
	pushStatus := make(chan int, 1)
	go func() {
		response, err := device.TrySend(http.MethodPut, "/sync/tasks", api.PushRequest{Records: servertest.BuildRecords(1)})
		assert.NoError(t, err)
		pushStatus <- response.Status
	}()
	deployment.WaitForBlockedQueries(1)

	go server.Stop()
	deployment.WaitForLog("shutting down")
	require.NoError(t, blocker.Commit().Error)

	assert.Equal(t, http.StatusOK, <-pushStatus)
}

func TestLogs_HoldNoAddressCodeTokenIPOrPayload(t *testing.T) {
	t.Parallel()
	const clientIP = "203.0.113.7"
	deployment := servertest.NewDeployment(t)
	deployment.Settings["TRUSTED_PROXIES"] = "127.0.0.1"
	server := deployment.StartInstance()
	client := server.WithHeader("X-Forwarded-For", clientIP)
	code := client.ObtainCode(email)
	device := client.WithSession(servertest.Decode[api.Session](client.VerifyCode(email, code)))
	record := servertest.BuildRecord()

	client.VerifyCode(email, code).RequireStatus(http.StatusBadRequest)
	client.Send(http.MethodGet, "/"+email+"?token="+device.Session.Token, nil).RequireStatus(http.StatusNotFound)
	socket, _ := client.DialEvents("/events", "evenlark.v1", "bearer."+device.Session.Token)
	device.Push("tasks", record)
	require.NoError(t, socket.Close())
	// PostgreSQL and SMTP both quote the rejected values in these failures.
	deployment.Execute("ALTER TABLE records ADD CHECK (false) NOT VALID")
	device.SendPush("journal", record).RequireStatus(http.StatusInternalServerError)
	deployment.Inbox.RejectRecipients(550)
	client.RequestCode(email).RequireStatus(http.StatusNoContent)
	deployment.WaitForLog("reply code 550")
	deployment.Execute("ALTER TABLE sign_in_requests ADD CHECK (false) NOT VALID")
	client.RequestCode(email).RequireStatus(http.StatusInternalServerError)
	server.Stop()

	logs := deployment.Logs.String()
	assert.Contains(t, logs, "violates check constraint")
	assert.NotRegexp(t, `[^.\d]`+code+`\D`, logs)
	for _, secret := range []string{
		email, device.Session.Token, clientIP, "127.0.0.1",
		string(record.Payload), base64.StdEncoding.EncodeToString(record.Payload), hex.EncodeToString(record.Payload),
	} {
		assert.NotContains(t, logs, secret)
	}
}
