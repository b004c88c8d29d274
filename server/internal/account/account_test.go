package account_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenlark/server/api"
	"evenlark/server/internal/servertest"
)

const (
	email = "ada@example.com"
	keyID = "0123456789abcdef"
)

func setKey(client *servertest.Client, keyID string) servertest.Response {
	return client.Send(http.MethodPut, "/account/key", api.KeyRequest{KeyID: keyID})
}

func deleteAccount(client *servertest.Client) {
	client.Send(http.MethodDelete, "/account", nil).RequireStatus(http.StatusNoContent)
}

func TestSetAccountKey_IsReturnedAtNextSignIn(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)

	setKey(server.SignIn(email), keyID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, new(keyID), server.SignIn(email).Session.KeyID)
}

func TestSetAccountKey_LeavesOtherAccountsUnchanged(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)
	server.SignIn("grace@example.com")

	setKey(server.SignIn(email), keyID).RequireStatus(http.StatusNoContent)

	assert.Nil(t, server.SignIn("grace@example.com").Session.KeyID)
}

func TestSetAccountKey_AcceptsRepetition(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)
	device := server.SignIn(email)
	setKey(device, keyID).RequireStatus(http.StatusNoContent)

	setKey(device, keyID).RequireStatus(http.StatusNoContent)
}

func TestSetAccountKey_RejectsDifferentKey(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)
	device := server.SignIn(email)
	setKey(device, keyID).RequireStatus(http.StatusNoContent)

	setKey(device, "fedcba9876543210").RequireError(http.StatusConflict, api.ErrorCodeKeyConflict)

	assert.Equal(t, new(keyID), server.SignIn(email).Session.KeyID)
}

func TestSetAccountKey_AcceptsOneOfConcurrentKeys(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)
	var requests []any
	for index := range 8 {
		requests = append(requests, api.KeyRequest{KeyID: fmt.Sprintf("%s%d", keyID, index)})
	}

	statusCounts := server.SignIn(email).SendConcurrently(http.MethodPut, "/account/key", requests)

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 7}, statusCounts)
}

func TestSetAccountKey_RejectsMalformedKey(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)
	device := server.SignIn(email)

	for _, malformed := range []string{"", "short", "has a space", strings.Repeat("a", 129)} {
		setKey(device, malformed).RequireFieldError("keyId")
	}
}

func TestDeleteAccount_LeavesNoRowOfAccountAndEveryOtherRow(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	sharedRecord := servertest.BuildRecord()
	server.SignIn("grace@example.com").Push("tasks", sharedRecord)
	deployment.WaitForEmptyQueue()
	expectedRows := deployment.DumpRows()

	device := server.SignIn(email)
	server.SignIn(email)
	server.ObtainCode(email)
	setKey(device, keyID).RequireStatus(http.StatusNoContent)
	for _, recordType := range []string{"tasks", "checkins", "plan", "journal"} {
		device.Push(recordType, sharedRecord, servertest.BuildRecord())
	}

	deleteAccount(device)

	assert.Equal(t, expectedRows, deployment.DumpRows())
}

func TestDeleteAccount_LeavesNoRecordOfConcurrentPushes(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	device := server.SignIn(email)
	var writers sync.WaitGroup
	for range 8 {
		writers.Go(func() {
			for {
				response, err := device.TrySend(http.MethodPut, "/sync/tasks", api.PushRequest{Records: servertest.BuildRecords(20)})
				if !assert.NoError(t, err) || response.Status != http.StatusOK {
					assert.Equal(t, http.StatusUnauthorized, response.Status)
					return
				}
			}
		})
	}
	servertest.WaitUntil(t, "the writers are running", func() bool { return deployment.CountRows("records") >= 400 })

	deleteAccount(device)

	writers.Wait()
	assert.Zero(t, deployment.CountRows("records"))
}

func TestDeleteAccount_ClosesSocketsOnEveryInstance(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	device := server.SignIn(email)
	localSocket, remoteSocket := device.OpenSocket(), deployment.StartInstance().SignIn(email).OpenSocket()
	deployment.WaitForSubscribers(2)

	deleteAccount(device)

	assert.Equal(t, 4401, localSocket.ReadCloseCode())
	assert.Equal(t, 4401, remoteSocket.ReadCloseCode())
}

func TestDeleteAccount_LetsAddressStartAgainWithoutKey(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)
	erased := server.SignIn(email)
	setKey(erased, keyID).RequireStatus(http.StatusNoContent)
	deleteAccount(erased)

	created := server.SignIn(email)

	assert.NotEqual(t, erased.Session.AccountID, created.Session.AccountID)
	assert.Nil(t, created.Session.KeyID)
}
