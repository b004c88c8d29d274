// Package config reads and validates the server's settings.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/mail"
	"net/netip"
	"reflect"
	"strconv"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
)

const (
	minSecretLength        = 32
	minSecretDistinctBytes = 10
	maxPort                = 65535
)

// Values of SMTP_TLS.
const (
	TLSMandatory = "mandatory"
	TLSNone      = "none"
)

// Config holds every setting. docs/server.md describes them.
type Config struct {
	HTTPAddress            string     `env:"HTTP_ADDRESS"             envDefault:":8080"`
	DatabaseURL            string     `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int        `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
	RedisURL               string     `env:"REDIS_URL,notEmpty"`
	JWTSecret              string     `env:"JWT_SECRET,notEmpty"`
	TrustedProxies         []string   `env:"TRUSTED_PROXIES"`
	LogLevel               slog.Level `env:"LOG_LEVEL"                envDefault:"info"`
	SMTP                   SMTP
	SignInLimits           SignInLimits
}

// SMTP holds the settings for outgoing mail.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT"          envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	TLS      string `env:"SMTP_TLS"           envDefault:"mandatory"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// SignInLimits holds the rate limits of the sign-in calls.
type SignInLimits struct {
	CodesPerAddressPerHour         int `env:"CODES_PER_ADDRESS_PER_HOUR"          envDefault:"5"`
	CodesPerIPPerHour              int `env:"CODES_PER_IP_PER_HOUR"               envDefault:"30"`
	FailedAttemptsPerAddressPerDay int `env:"FAILED_ATTEMPTS_PER_ADDRESS_PER_DAY" envDefault:"20"`
}

// Load parses environment. Its error names each invalid variable, and never
// quotes a URL or a secret.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, nameVariables(err)
	}
	return config, config.validate()
}

// nameVariables rewrites env's parse errors, which name the struct field
// rather than the variable.
func nameVariables(err error) error {
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return err
	}
	var namedErrors []error
	for _, cause := range aggregate.Errors {
		if parseError, ok := errors.AsType[env.ParseError](cause); ok {
			cause = fmt.Errorf("%s is invalid: %w", findVariableName(parseError.Name), parseError.Err)
		}
		namedErrors = append(namedErrors, cause)
	}
	return errors.Join(namedErrors...)
}

func findVariableName(fieldName string) string {
	for _, settings := range []any{Config{}, SMTP{}, SignInLimits{}} {
		if field, ok := reflect.TypeOf(settings).FieldByName(fieldName); ok {
			return field.Tag.Get("env")
		}
	}
	return fieldName
}

func (c Config) validate() error {
	var violations []error
	check := func(isValid bool, message string) {
		if !isValid {
			violations = append(violations, errors.New(message))
		}
	}

	check(isListenAddress(c.HTTPAddress), "HTTP_ADDRESS must be host:port or :port")
	_, err := pgx.ParseConfig(c.DatabaseURL)
	check(err == nil, "DATABASE_URL must be a PostgreSQL connection URL")
	check(c.DatabaseMaxConnections >= 2, "DATABASE_MAX_CONNECTIONS must be at least 2")
	_, err = redis.ParseURL(c.RedisURL)
	check(err == nil, "REDIS_URL must be a redis://, rediss:// or unix:// URL")
	check(isStrongSecret(c.JWTSecret),
		"JWT_SECRET must be at least 32 random characters; generate one with `openssl rand -base64 48`")
	for _, proxy := range c.TrustedProxies {
		check(isIPOrCIDR(proxy), fmt.Sprintf("TRUSTED_PROXIES entry %q must be an IP address or CIDR range", proxy))
	}

	check(c.SMTP.Port >= 1 && c.SMTP.Port <= maxPort, "SMTP_PORT must be from 1 to 65535")
	check(c.SMTP.TLS == TLSMandatory || c.SMTP.TLS == TLSNone, `SMTP_TLS must be "mandatory" or "none"`)
	check((c.SMTP.Username == "") == (c.SMTP.Password == ""), "SMTP_USERNAME and SMTP_PASSWORD must be set together")
	_, err = mail.ParseAddress(c.SMTP.From)
	check(err == nil, "MAIL_FROM must be an email address, optionally with a display name")

	check(c.SignInLimits.CodesPerAddressPerHour >= 1, "CODES_PER_ADDRESS_PER_HOUR must be at least 1")
	check(c.SignInLimits.CodesPerIPPerHour >= 1, "CODES_PER_IP_PER_HOUR must be at least 1")
	check(c.SignInLimits.FailedAttemptsPerAddressPerDay >= 1, "FAILED_ATTEMPTS_PER_ADDRESS_PER_DAY must be at least 1")
	return errors.Join(violations...)
}

func isListenAddress(address string) bool {
	_, port, err := net.SplitHostPort(address)
	if err != nil {
		return false
	}
	_, err = strconv.ParseUint(port, 10, 16)
	return err == nil
}

func isStrongSecret(secret string) bool {
	distinctBytes := map[byte]bool{}
	for _, value := range []byte(secret) {
		distinctBytes[value] = true
	}
	return len(secret) >= minSecretLength && len(distinctBytes) >= minSecretDistinctBytes
}

func isIPOrCIDR(value string) bool {
	_, addressErr := netip.ParseAddr(value)
	_, prefixErr := netip.ParsePrefix(value)
	return addressErr == nil || prefixErr == nil
}
