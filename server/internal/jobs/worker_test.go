package jobs_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenlark/server/internal/jobs"
	"evenlark/server/internal/servertest"
)

const email = "ada@example.com"

func runTask(t *testing.T, deployment *servertest.Deployment, task *asynq.Task) {
	t.Helper()
	_, err := asynq.NewClientFromRedisClient(deployment.Redis).Enqueue(task, asynq.Queue(deployment.Namespace))
	require.NoError(t, err)
	deployment.WaitForEmptyQueue()
}

func TestCleanup_DeletesOnlyExpiredSessions(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	server.SignIn(email)
	deployment.AdvanceClock(365 * 24 * time.Hour)
	liveDevice := server.SignIn(email)

	runTask(t, deployment, asynq.NewTask(jobs.TypeDeleteExpired, nil))

	assert.Equal(t, 1, deployment.CountRows("sessions"))
	liveDevice.Send(http.MethodGet, "/sync/tasks", nil).RequireStatus(http.StatusOK)
}

func TestCleanup_DeletesOnlyRequestsThatNoLimitCounts(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	server.ObtainCode("grace@example.com")
	deployment.AdvanceClock(time.Second)
	server.ObtainCode(email)
	deployment.AdvanceClock(24*time.Hour + 10*time.Minute - time.Second)

	runTask(t, deployment, asynq.NewTask(jobs.TypeDeleteExpired, nil))

	var remainingEmails []string
	require.NoError(t, deployment.DB.Table("sign_in_requests").Pluck("email", &remainingEmails).Error)
	assert.Equal(t, []string{email}, remainingEmails)
}

func TestSignInTask_RedeliveryKeepsMailedCode(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	code := server.ObtainCode(email)
	deployment.WaitForEmptyQueue()

	runTask(t, deployment, asynq.NewTask(jobs.TypeSendSignInCode, []byte("1")))

	assert.Zero(t, deployment.Inbox.CountUnread(email))
	server.VerifyCode(email, code).RequireStatus(http.StatusOK)
}

func TestSignInTask_IsNotTakenByAnotherDeploymentOnSameRedis(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	servertest.Start(t)

	for range 5 {
		server.RequestCode(email).RequireStatus(http.StatusNoContent)
		deployment.WaitForEmptyQueue()
	}

	assert.Equal(t, 5, deployment.Inbox.CountUnread(email))
}
