package session_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenlark/server/api"
	"evenlark/server/internal/servertest"
)

const (
	email = "ada@example.com"
	year  = 365 * 24 * time.Hour
)

func sendPull(client *servertest.Client) servertest.Response {
	return client.Send(http.MethodGet, "/sync/tasks", nil)
}

func signToken(t *testing.T, method jwt.SigningMethod, claims jwt.RegisteredClaims, key any) string {
	t.Helper()
	token, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
	return token
}

func TestAuthentication_RejectsInvalidTokens(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	session := server.SignIn(email).Session
	secret := []byte(deployment.Settings["JWT_SECRET"])
	claims := jwt.RegisteredClaims{ID: session.SessionID, ExpiresAt: jwt.NewNumericDate(time.Now().Add(year))}
	// Each case differs from this accepted token in one respect.
	sendPull(server.WithSession(api.Session{Token: signToken(t, jwt.SigningMethodHS256, claims, secret)})).RequireStatus(http.StatusOK)

	tokens := map[string]string{
		"empty":             "",
		"not a JWT":         "token",
		"unsigned":          signToken(t, jwt.SigningMethodNone, claims, jwt.UnsafeAllowNoneSignatureType),
		"signature removed": session.Token[:strings.LastIndex(session.Token, ".")+1],
		"wrong secret":      signToken(t, jwt.SigningMethodHS256, claims, []byte("a different secret of 32 bytes!!")),
		"wrong algorithm":   signToken(t, jwt.SigningMethodHS512, claims, secret),
		"no expiry":         signToken(t, jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: claims.ID}, secret),
		"unknown session":   signToken(t, jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: uuid.NewString(), ExpiresAt: claims.ExpiresAt}, secret),
		"malformed session": signToken(t, jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: "1", ExpiresAt: claims.ExpiresAt}, secret),
	}
	for name, token := range tokens {
		t.Run(name, func(t *testing.T) {
			sendPull(server.WithTest(t).WithSession(api.Session{Token: token})).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
		})
	}
}

func TestAuthentication_GuardsEveryOperationThatContractSecures(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)
	contract, err := servertest.LoadContract()
	require.NoError(t, err)

	for path, item := range contract.Paths.Map() {
		for method, operation := range item.Operations() {
			isPublic := operation.Security != nil && len(*operation.Security) == 0
			response := server.Send(method, strings.ReplaceAll(path, "{type}", "tasks"), nil)
			assert.Equal(t, !isPublic, response.Status == http.StatusUnauthorized, "%s %s returned %d", method, path, response.Status)
		}
	}
}

func TestAuthentication_AcceptsTokenForAYear(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	device := server.SignIn(email)
	deployment.AdvanceClock(year - time.Second)

	sendPull(device).RequireStatus(http.StatusOK)
}

func TestAuthentication_RejectsTokenAfterAYear(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	device := server.SignIn(email)
	deployment.AdvanceClock(year)

	sendPull(device).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestAuthentication_RejectsTokenAfterSecretChanges(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	session := server.SignIn(email).Session
	deployment.Settings["JWT_SECRET"] += "-rotated"

	sendPull(deployment.StartInstance().WithSession(session)).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestAuthentication_ReportsDatabaseFailureAsServerError(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	device := server.SignIn(email)
	deployment.WaitForEmptyQueue()
	deployment.DatabaseProxy.Interrupt()

	sendPull(device).RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)
}

func TestDeleteSession_RevokesOnlyCallingToken(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)

	phone.Send(http.MethodDelete, "/auth/session", nil).RequireStatus(http.StatusNoContent)

	sendPull(phone).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	sendPull(tablet).RequireStatus(http.StatusOK)
}

func TestDeleteOtherSessions_RevokesOnlyOtherTokensOfAccount(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)
	phone, tablet, otherAccount := server.SignIn(email), server.SignIn(email), server.SignIn("grace@example.com")

	phone.Send(http.MethodDelete, "/auth/other-sessions", nil).RequireStatus(http.StatusNoContent)

	sendPull(tablet).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	sendPull(phone).RequireStatus(http.StatusOK)
	sendPull(otherAccount).RequireStatus(http.StatusOK)
}
