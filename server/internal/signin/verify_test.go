package signin_test

import (
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenlark/server/api"
	"evenlark/server/internal/servertest"
)

const email = "ada@example.com"

// buildWrongCode returns a different code for each offset from 1.
func buildWrongCode(t *testing.T, code string, offset int) string {
	t.Helper()
	number, err := strconv.Atoi(code)
	require.NoError(t, err)
	return fmt.Sprintf("%06d", (number+offset)%1_000_000)
}

func submitWrongCodes(t *testing.T, client *servertest.Client, code string, attemptCount int) {
	t.Helper()
	for offset := 1; offset <= attemptCount; offset++ {
		client.VerifyCode(email, buildWrongCode(t, code, offset)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
	}
}

func TestVerifyCode_CreatesAccountWithoutKey(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)

	device := server.SignIn(email)

	assert.Nil(t, device.Session.KeyID)
	assert.Empty(t, device.PullAll("tasks"))
}

func TestVerifyCode_NormalizesAddressToOneAccount(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	first := server.SignIn(email).Session
	server.RequestCode("  Ada@Example.COM ").RequireStatus(http.StatusNoContent)

	response := server.VerifyCode("ADA@example.com\n", deployment.Inbox.ReadMail(t, email).GetCode())

	second := servertest.Decode[api.Session](response.RequireStatus(http.StatusOK))
	assert.Equal(t, first.AccountID, second.AccountID)
	assert.NotEqual(t, first.SessionID, second.SessionID)
}

func TestVerifyCode_AcceptsCodeJustBeforeExpiry(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	code := server.ObtainCode(email)
	deployment.AdvanceClock(10*time.Minute - time.Millisecond)

	server.VerifyCode(email, code).RequireStatus(http.StatusOK)
}

func TestVerifyCode_RejectsExpiredCode(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	code := server.ObtainCode(email)
	deployment.AdvanceClock(10 * time.Minute)

	server.VerifyCode(email, code).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestVerifyCode_RejectsReusedCode(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)
	code := server.ObtainCode(email)
	server.VerifyCode(email, code).RequireStatus(http.StatusOK)

	server.VerifyCode(email, code).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestVerifyCode_RejectsSupersededCode(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)
	olderCode := server.ObtainCode(email)
	server.SignIn(email)

	server.VerifyCode(email, olderCode).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestVerifyCode_RejectsCodeOfAnotherAddress(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)
	code := server.ObtainCode(email)

	server.VerifyCode("grace@example.com", code).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestVerifyCode_AcceptsFifthAttempt(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)
	code := server.ObtainCode(email)
	submitWrongCodes(t, server.Client, code, 4)

	server.VerifyCode(email, code).RequireStatus(http.StatusOK)
}

func TestVerifyCode_RejectsSixthAttempt(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)
	code := server.ObtainCode(email)
	submitWrongCodes(t, server.Client, code, 5)

	server.VerifyCode(email, code).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestVerifyCode_ComparesOnlyFiveConcurrentGuesses(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	code := server.ObtainCode(email)
	var guesses []any
	for offset := 1; offset <= 40; offset++ {
		guesses = append(guesses, api.VerifyRequest{Email: email, Code: buildWrongCode(t, code, offset)})
	}

	statusCounts := server.SendConcurrently(http.MethodPost, "/auth/verify", guesses)

	assert.Equal(t, map[int]int{http.StatusBadRequest: 40}, statusCounts)
	var comparisonCount int
	require.NoError(t, deployment.DB.Raw("SELECT failed_attempt_count FROM sign_in_requests").Scan(&comparisonCount).Error)
	assert.Equal(t, 5, comparisonCount)
	server.VerifyCode(email, code).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestVerifyCode_LosesNoConcurrentAttempt(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)
	code := server.ObtainCode(email)
	guess := api.VerifyRequest{Email: email, Code: buildWrongCode(t, code, 1)}

	server.SendConcurrently(http.MethodPost, "/auth/verify", slices.Repeat([]any{guess}, 5))

	server.VerifyCode(email, code).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestVerifyCode_OpensOneSessionForConcurrentUses(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)
	request := api.VerifyRequest{Email: email, Code: server.ObtainCode(email)}

	statusCounts := server.SendConcurrently(http.MethodPost, "/auth/verify", slices.Repeat([]any{request}, 16))

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 15}, statusCounts)
}

func TestSignIn_NamesInvalidField(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	cases := map[string]struct{ path, body, field string }{
		"empty body":           {"/auth/code", ``, "body"},
		"malformed JSON":       {"/auth/code", `{"email":`, "body"},
		"trailing data":        {"/auth/code", `{"email":"ada@example.com"}{}`, "body"},
		"array body":           {"/auth/code", `[]`, "body"},
		"missing email":        {"/auth/code", `{}`, "email"},
		"numeric email":        {"/auth/code", `{"email":7}`, "email"},
		"no domain":            {"/auth/code", `{"email":"ada"}`, "email"},
		"single-label domain":  {"/auth/code", `{"email":"ada@example"}`, "email"},
		"display name":         {"/auth/code", `{"email":"Ada <ada@example.com>"}`, "email"},
		"quoted local part":    {"/auth/code", `{"email":"\"ada\"@example.com"}`, "email"},
		"two addresses":        {"/auth/code", `{"email":"ada@example.com,grace@example.com"}`, "email"},
		"line break":           {"/auth/code", `{"email":"ada@example.com\r\nBcc: grace@example.com"}`, "email"},
		"NUL":                  {"/auth/code", `{"email":"a\u0000da@example.com"}`, "email"},
		"long email":           {"/auth/code", `{"email":"` + strings.Repeat("a", 243) + `@example.com"}`, "email"},
		"verify without email": {"/auth/verify", `{"code":"123456"}`, "email"},
		"short code":           {"/auth/verify", `{"email":"ada@example.com","code":"12345"}`, "code"},
		"numeric code":         {"/auth/verify", `{"email":"ada@example.com","code":123456}`, "code"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			server.WithTest(t).Send(http.MethodPost, testCase.path, testCase.body).RequireFieldError(testCase.field)
		})
	}
	assert.Zero(t, deployment.CountRows("sign_in_requests"))
}

func TestRequestCode_RejectsOversizedBody(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)

	server.RequestCode(strings.Repeat("a", 5000)).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge)
}
