package main

import (
	"net/http"
	"os"
	"os/exec"
	"regexp"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenlark/server/api"
	"evenlark/server/internal/servertest"
)

const runMainVariable = "TEST_RUN_MAIN"

var listeningPortPattern = regexp.MustCompile(`"msg":"listening","port":(\d+)`)

// TestMain lets a test run this binary as the server, in a process that it can kill.
func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}

func buildCommand(t *testing.T, settings map[string]string) *exec.Cmd {
	t.Helper()
	command := exec.CommandContext(t.Context(), os.Args[0]) //nolint:gosec // The test binary itself.
	command.Env = append(os.Environ(), runMainVariable+"=1")
	for name, value := range settings {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

func startProcess(t *testing.T, deployment *servertest.Deployment) (*exec.Cmd, *servertest.Client) {
	t.Helper()
	command := buildCommand(t, deployment.Settings)
	command.Stdout, command.Stderr = deployment.Logs, deployment.Logs
	require.NoError(t, command.Start())
	deployment.WaitForLog(`"msg":"listening"`)
	port := listeningPortPattern.FindStringSubmatch(deployment.Logs.String())[1]
	return command, deployment.NewClient("127.0.0.1:" + port)
}

func TestServer_ExitsNamingWeakSetting(t *testing.T) {
	t.Parallel()
	settings := servertest.NewDeployment(t).Settings
	settings["JWT_SECRET"] = "weak"
	command := buildCommand(t, settings)

	output, _ := command.Output()

	assert.Equal(t, 1, command.ProcessState.ExitCode())
	assert.Contains(t, string(output), "JWT_SECRET")
}

func TestServer_ExitsCleanlyOnSIGTERM(t *testing.T) {
	t.Parallel()
	command, _ := startProcess(t, servertest.NewDeployment(t))

	require.NoError(t, command.Process.Signal(syscall.SIGTERM))

	assert.NoError(t, command.Wait())
}

func TestServer_LosesNoAcknowledgedWriteWhenKilled(t *testing.T) {
	t.Parallel()
	const writerCount, batchSize = 8, 10
	deployment := servertest.NewDeployment(t)
	command, client := startProcess(t, deployment)
	device := client.SignIn("ada@example.com")
	acknowledgedByWriter := make([][]api.SyncRecord, writerCount)
	var writers sync.WaitGroup
	for writerIndex := range writerCount {
		writers.Go(func() {
			for {
				batch := servertest.BuildRecords(batchSize)
				response, err := device.TrySend(http.MethodPut, "/sync/tasks", api.PushRequest{Records: batch})
				if err != nil || !assert.Equal(t, http.StatusOK, response.Status) {
					return
				}
				acknowledgedByWriter[writerIndex] = append(acknowledgedByWriter[writerIndex], batch...)
			}
		})
	}
	servertest.WaitUntil(t, "the writers are running", func() bool { return deployment.CountRows("records") >= 1000 })

	require.NoError(t, command.Process.Kill())

	require.Error(t, command.Wait())
	writers.Wait()
	storedRecords := map[string]api.SyncRecord{}
	for _, record := range deployment.StartInstance().WithSession(device.Session).PullAll("tasks") {
		storedRecords[record.ID] = record
	}
	for _, acknowledged := range acknowledgedByWriter {
		for _, record := range acknowledged {
			require.Equal(t, record, storedRecords[record.ID])
		}
	}
	assert.Zero(t, len(storedRecords)%batchSize, "a batch was stored in part")
}
