package signin_test

import (
	"encoding/hex"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenlark/server/api"
	"evenlark/server/internal/servertest"
)

const taskFailedLog = `"msg":"task failed"`

func requestCodeWithoutSMTP(deployment *servertest.Deployment, server *servertest.Instance) {
	deployment.SMTPProxy.Interrupt()
	server.RequestCode(email).RequireStatus(http.StatusNoContent)
	deployment.WaitForLog(taskFailedLog)
}

func TestSignInMail_HasCodeInTextAndHTMLButNotSubject(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)

	server.RequestCode(email).RequireStatus(http.StatusNoContent)

	mail := deployment.Inbox.ReadMail(t, email)
	assert.Equal(t, "Your Evenlark sign-in code", mail.Subject)
	assert.Contains(t, mail.Text, "expires in 10 minutes")
	assert.Contains(t, mail.HTML, ">"+mail.GetCode()+"<")
}

func TestSignInMail_GoesOutOnceSMTPReturns(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	requestCodeWithoutSMTP(deployment, server)

	deployment.SMTPProxy.Restore()

	server.VerifyCode(email, deployment.Inbox.ReadMail(t, email).GetCode()).RequireStatus(http.StatusOK)
}

func TestSignInMail_RetryKeepsExpiry(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	requestCodeWithoutSMTP(deployment, server)
	deployment.AdvanceClock(6 * time.Minute)
	deployment.SMTPProxy.Restore()
	mail := deployment.Inbox.ReadMail(t, email)
	deployment.AdvanceClock(4 * time.Minute)

	response := server.VerifyCode(email, mail.GetCode())

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
	assert.Contains(t, mail.Text, "expires in 4 minutes")
}

func TestSignInMail_RetryKeepsAttempts(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	requestCodeWithoutSMTP(deployment, server)
	submitWrongCodes(t, server.Client, "000000", 4)
	deployment.SMTPProxy.Restore()
	code := deployment.Inbox.ReadMail(t, email).GetCode()
	submitWrongCodes(t, server.Client, code, 1)

	server.VerifyCode(email, code).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestSignInMail_IsNotSentAfterExpiry(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	requestCodeWithoutSMTP(deployment, server)
	deployment.AdvanceClock(10 * time.Minute)

	deployment.SMTPProxy.Restore()

	deployment.WaitForEmptyQueue()
	assert.Zero(t, deployment.Inbox.CountUnread(email))
}

func TestSignInMail_IsNotSentForSupersededRequest(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	requestCodeWithoutSMTP(deployment, server)
	server.RequestCode(email).RequireStatus(http.StatusNoContent)

	deployment.SMTPProxy.Restore()

	deployment.WaitForEmptyQueue()
	assert.Equal(t, 1, deployment.Inbox.CountUnread(email))
}

func TestSignInMail_IsNotRetriedForRejectedRecipient(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	deployment.Inbox.RejectRecipients(550)

	server.RequestCode(email).RequireStatus(http.StatusNoContent)

	deployment.WaitForEmptyQueue()
	assert.Equal(t, 1, strings.Count(deployment.Logs.String(), taskFailedLog))
}

func TestSignInMail_IsNotSentInClearWhenTLSIsMandatory(t *testing.T) {
	t.Parallel()
	deployment := servertest.NewDeployment(t)
	delete(deployment.Settings, "SMTP_TLS")

	deployment.StartInstance().RequestCode(email).RequireStatus(http.StatusNoContent)

	deployment.WaitForLog("STARTTLS")
	assert.Zero(t, deployment.Inbox.CountUnread(email))
}

func TestSignInJob_KeepsOnlyRowIDInRedis(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	deployment.Inbox.RejectRecipients(450)

	server.RequestCode(email).RequireStatus(http.StatusNoContent)

	var tasks []*asynq.TaskInfo
	servertest.WaitUntil(t, "the task awaits a retry", func() bool {
		var err error
		tasks, err = deployment.GetInspector().ListRetryTasks(deployment.Namespace)
		require.NoError(t, err)
		return len(tasks) > 0
	})
	assert.Equal(t, "1", string(tasks[0].Payload))
	assert.Contains(t, tasks[0].LastErr, "450")
	assert.NotContains(t, tasks[0].LastErr, email)
}

func TestRequestCode_StoresNeitherCodeNorIP(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)

	code := server.ObtainCode(email)

	dump := strings.Join(deployment.DumpRows(), "\n")
	assert.Contains(t, dump, email)
	assert.NotRegexp(t, `[(,"]`+code+`[),"]`, dump)
	assert.NotContains(t, dump, hex.EncodeToString([]byte(code)))
	assert.NotContains(t, dump, "127.0.0.1")
	assert.NotContains(t, dump, hex.EncodeToString([]byte("127.0.0.1")))
}

func TestRequestCode_WithoutRedisFailsAndKeepsEarlierCode(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	code := server.ObtainCode(email)
	deployment.WaitForEmptyQueue()
	deployment.RedisProxy.Interrupt()

	server.RequestCode(email).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	server.VerifyCode(email, code).RequireStatus(http.StatusOK)
}
