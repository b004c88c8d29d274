// Package httpapi holds the error type, JSON decoding and middleware that all
// handlers share.
package httpapi

import (
	"errors"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"evenlark/server/api"
)

// Error is a failure that is safe to send to the client.
type Error struct {
	Status     int
	Code       api.ErrorCode
	Message    string
	Field      string
	RetryAfter time.Duration
}

func (e *Error) Error() string { return e.Message }

// ErrUnauthorized reports a token that names no live session.
var ErrUnauthorized = &Error{
	Status:  http.StatusUnauthorized,
	Code:    api.ErrorCodeUnauthorized,
	Message: "bearer token is missing, invalid, expired or revoked",
}

var errInternal = &Error{
	Status:  http.StatusInternalServerError,
	Code:    api.ErrorCodeInternalError,
	Message: "internal server error",
}

// NewFieldError reports that field violates requirement, such as "must be a UUID".
func NewFieldError(field, requirement string) *Error {
	return &Error{
		Status:  http.StatusBadRequest,
		Code:    api.ErrorCodeInvalidRequest,
		Message: field + " " + requirement,
		Field:   field,
	}
}

// NewTooLargeError reports that field is larger than maxBytes.
func NewTooLargeError(field string, maxBytes int64) *Error {
	return &Error{
		Status:  http.StatusRequestEntityTooLarge,
		Code:    api.ErrorCodeTooLarge,
		Message: field + " must be at most " + strconv.FormatInt(maxBytes, 10) + " bytes",
		Field:   field,
	}
}

// NewUnavailableError reports that dependency is unreachable. The client gets
// only its name; the log also gets cause.
func NewUnavailableError(dependency string, cause error) error {
	return errors.Join(&Error{
		Status:  http.StatusServiceUnavailable,
		Code:    api.ErrorCodeUnavailable,
		Message: dependency + " is unavailable",
	}, cause)
}

// WriteError aborts the request with err. Anything but an *Error becomes a 500
// whose cause goes only to the log.
func WriteError(c *gin.Context, err error) {
	clientError, ok := errors.AsType[*Error](err)
	if !ok {
		clientError = errInternal
	}
	if clientError.Status >= http.StatusInternalServerError {
		c.Errors = append(c.Errors, &gin.Error{Err: err, Type: gin.ErrorTypePrivate})
	}
	if clientError.Status == http.StatusUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}
	if clientError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(clientError.RetryAfter.Seconds()))))
	}
	body := api.Error{Code: clientError.Code, Message: clientError.Message}
	if clientError.Field != "" {
		body.Field = &clientError.Field
	}
	c.AbortWithStatusJSON(clientError.Status, body)
}
