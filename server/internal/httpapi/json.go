package httpapi

import (
	"errors"
	"io"
	"net/http"
	"reflect"
	"regexp"
	"strings"

	// encoding/json/v2, which the standard library has from Go 1.27.
	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"

	"github.com/gin-gonic/gin"
)

// BodyField is the field name of errors that concern the whole request body.
const BodyField = "body"

const maxSmallBodyBytes = 4 << 10

var arrayIndexPattern = regexp.MustCompile(`/(\d+)`)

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
	if err := json.UnmarshalRead(body, target); err != nil {
		return ConvertDecodeError(err)
	}
	return nil
}

// ConvertDecodeError turns a decoding failure into an *Error that names the field.
func ConvertDecodeError(err error) *Error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return NewTooLargeError(BodyField, sizeError.Limit)
	}
	semanticError, ok := errors.AsType[*json.SemanticError](err)
	if !ok || semanticError.JSONPointer == "" {
		return NewFieldError(BodyField, "must be one well-formed JSON object")
	}
	field := formatPointer(semanticError.JSONPointer)
	if semanticError.GoType == reflect.TypeFor[[]byte]() {
		return NewFieldError(field, "must be a string in standard padded base64")
	}
	return NewFieldError(field, "has the wrong JSON type")
}

// formatPointer turns "/records/3/id" into "records[3].id".
func formatPointer(pointer jsontext.Pointer) string {
	path := arrayIndexPattern.ReplaceAllString(string(pointer), "[$1]")
	return strings.ReplaceAll(strings.TrimPrefix(path, "/"), "/", ".")
}

// WriteJSON sends a 200 with body. It is faster than c.JSON for large bodies.
func WriteJSON(c *gin.Context, body any) {
	encoded, err := json.Marshal(body)
	if err != nil {
		WriteError(c, err)
		return
	}
	c.Data(http.StatusOK, "application/json; charset=utf-8", encoded)
}
