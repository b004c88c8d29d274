package signin_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"evenlark/server/api"
	"evenlark/server/internal/servertest"
)

func requestCodes(client *servertest.Client, requestCount int) {
	for range requestCount {
		client.RequestCode(email).RequireStatus(http.StatusNoContent)
	}
}

func submitTwentyWrongCodes(t *testing.T, client *servertest.Client) {
	t.Helper()
	for range 4 {
		submitWrongCodes(t, client, client.ObtainCode(email), 5)
	}
}

func startWithOneCodePerIP(t *testing.T, trustedProxies string) *servertest.Instance {
	t.Helper()
	deployment := servertest.NewDeployment(t)
	deployment.Settings["CODES_PER_IP_PER_HOUR"] = "1"
	deployment.Settings["TRUSTED_PROXIES"] = trustedProxies
	return deployment.StartInstance()
}

func TestRequestCode_LimitsAddressToFivePerHour(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	requestCodes(server.Client, 5)
	deployment.AdvanceClock(20 * time.Minute)

	response := server.RequestCode(email)

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "2400", response.Header.Get("Retry-After"))
}

func TestRequestCode_AllowsAddressAgainAfterAnHour(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	requestCodes(server.Client, 5)
	deployment.AdvanceClock(time.Hour)

	server.RequestCode(email).RequireStatus(http.StatusNoContent)
}

func TestRequestCode_LimitsConcurrentRequestsPerAddress(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)

	statusCounts := server.SendConcurrently(http.MethodPost, "/auth/code", slices.Repeat([]any{api.CodeRequest{Email: email}}, 20))

	assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 15}, statusCounts)
}

func TestRequestCode_LimitsConcurrentRequestsPerIP(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)
	var requests []any
	for index := range 40 {
		requests = append(requests, api.CodeRequest{Email: fmt.Sprintf("user%d@example.com", index)})
	}

	statusCounts := server.SendConcurrently(http.MethodPost, "/auth/code", requests)

	assert.Equal(t, map[int]int{http.StatusNoContent: 30, http.StatusTooManyRequests: 10}, statusCounts)
}

func TestRequestCode_IgnoresForwardedForFromUntrustedPeer(t *testing.T) {
	t.Parallel()
	server := startWithOneCodePerIP(t, "")
	requestCodes(server.WithHeader("X-Forwarded-For", "203.0.113.1"), 1)

	server.WithHeader("X-Forwarded-For", "203.0.113.2").RequestCode(email).RequireStatus(http.StatusTooManyRequests)
}

func TestRequestCode_UsesForwardedForFromTrustedProxy(t *testing.T) {
	t.Parallel()
	server := startWithOneCodePerIP(t, "127.0.0.1")
	requestCodes(server.WithHeader("X-Forwarded-For", "203.0.113.1"), 1)

	server.WithHeader("X-Forwarded-For", "203.0.113.2").RequestCode(email).RequireStatus(http.StatusNoContent)
}

func TestRequestCode_CountsIPv6PrefixAsOneClient(t *testing.T) {
	t.Parallel()
	server := startWithOneCodePerIP(t, "127.0.0.0/8")
	requestCodes(server.WithHeader("X-Forwarded-For", "2001:db8::1"), 1)

	server.WithHeader("X-Forwarded-For", "2001:db8::2").RequestCode(email).RequireStatus(http.StatusTooManyRequests)
}

func TestVerifyCode_LimitsAddressToTwentyFailuresPerDay(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	submitTwentyWrongCodes(t, server.Client)
	deployment.AdvanceClock(23 * time.Hour)

	response := server.VerifyCode(email, server.ObtainCode(email))

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "4200", response.Header.Get("Retry-After"))
}

func TestVerifyCode_AllowsAddressAgainAfterADay(t *testing.T) {
	t.Parallel()
	deployment, server := servertest.Start(t)
	submitTwentyWrongCodes(t, server.Client)
	deployment.AdvanceClock(24*time.Hour + 10*time.Minute)

	server.VerifyCode(email, server.ObtainCode(email)).RequireStatus(http.StatusOK)
}

func TestSignInLimits_LeaveExistingSessionsWorking(t *testing.T) {
	t.Parallel()
	_, server := servertest.Start(t)
	device := server.SignIn(email)
	submitTwentyWrongCodes(t, server.Client)
	server.RequestCode(email).RequireStatus(http.StatusTooManyRequests)

	assert.Empty(t, device.Push("tasks", servertest.BuildRecord()))
}
