package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenlark/server/internal/config"
)

func buildEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL": "postgres://database.test/evenlark",
		"REDIS_URL":    "redis://redis.test",
		"JWT_SECRET":   "0123456789abcdef0123456789abcdef",
		"SMTP_HOST":    "smtp.test",
		"MAIL_FROM":    "Evenlark <sign-in@evenlark.test>",
	}
}

func TestLoad_HasSafeDefaults(t *testing.T) {
	settings, err := config.Load(buildEnvironment())

	require.NoError(t, err)
	assert.Equal(t, config.TLSMandatory, settings.SMTP.TLS)
	assert.Empty(t, settings.TrustedProxies)
	assert.Equal(t, config.SignInLimits{CodesPerAddressPerHour: 5, CodesPerIPPerHour: 30, FailedAttemptsPerAddressPerDay: 20}, settings.SignInLimits)
}

func TestLoad_NamesMissingVariable(t *testing.T) {
	for name := range buildEnvironment() {
		t.Run(name, func(t *testing.T) {
			environment := buildEnvironment()
			delete(environment, name)

			_, err := config.Load(environment)

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestLoad_NamesInvalidVariable(t *testing.T) {
	assignments := []string{
		"HTTP_ADDRESS=8080",
		"DATABASE_URL=mysql://database.test",
		"DATABASE_MAX_CONNECTIONS=1",
		"REDIS_URL=redis.test:6379",
		"JWT_SECRET=0123456789abcdef",
		"JWT_SECRET=" + strings.Repeat("secret", 10),
		"TRUSTED_PROXIES=10.0.0.0/8,proxy",
		"LOG_LEVEL=verbose",
		"SMTP_PORT=submission",
		"SMTP_PORT=0",
		"SMTP_TLS=opportunistic",
		"SMTP_USERNAME=without-password",
		"MAIL_FROM=Evenlark",
		"CODES_PER_ADDRESS_PER_HOUR=0",
		"CODES_PER_IP_PER_HOUR=many",
		"FAILED_ATTEMPTS_PER_ADDRESS_PER_DAY=-1",
	}
	for _, assignment := range assignments {
		t.Run(assignment, func(t *testing.T) {
			name, value, _ := strings.Cut(assignment, "=")
			environment := buildEnvironment()
			environment[name] = value

			_, err := config.Load(environment)

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestLoad_KeepsSecretsOutOfErrors(t *testing.T) {
	const secret = "hunter2"
	environment := buildEnvironment()
	environment["DATABASE_URL"] = "postgres://user:" + secret + "@database.test:port"
	environment["REDIS_URL"] = "redis://:" + secret + "@redis.test:port"
	environment["JWT_SECRET"] = secret

	_, err := config.Load(environment)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), secret)
}
