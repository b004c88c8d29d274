package httpapi

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
)

// BodyField is the field name of errors that concern the whole request body.
const BodyField = "body"

const maxSmallBodyBytes = 4 << 10

// LimitBody returns the request body, capped at maxBytes. A larger declared
// Content-Length is rejected without reading.
func LimitBody(c *gin.Context, maxBytes int64) (io.Reader, error) {
	if c.Request.ContentLength > maxBytes {
		return nil, NewTooLargeError(BodyField, maxBytes)
	}
	return http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes), nil
}

// DecodeBody reads a request body of at most 4 KiB into target.
func DecodeBody(c *gin.Context, target any) error {
	body, err := LimitBody(c, maxSmallBodyBytes)
	if err != nil {
		return err
	}
	decoder := json.NewDecoder(body)
	if err := decoder.Decode(target); err != nil {
		return ConvertDecodeError(err, "")
	}
	return ExpectEndOfBody(decoder)
}

// ExpectEndOfBody rejects data after the top-level JSON value.
func ExpectEndOfBody(decoder *json.Decoder) error {
	if _, err := decoder.Token(); !errors.Is(err, io.EOF) {
		return ConvertDecodeError(err, "")
	}
	return nil
}

// ConvertDecodeError turns a json.Decoder failure into an *Error. parentField
// is the path of the value being decoded, or "" for the top-level value.
func ConvertDecodeError(err error, parentField string) *Error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return NewTooLargeError(BodyField, sizeError.Limit)
	}
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		if field := strings.Trim(parentField+"."+typeError.Field, "."); field != "" {
			return NewFieldError(field, "must not be a JSON "+typeError.Value)
		}
	}
	return NewFieldError(BodyField, "must be one well-formed JSON object")
}
