package httpapi

import (
	"bytes"
	"errors"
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

// A client can declare a Content-Length that it never sends.
const maxPreallocatedBytes = 512 << 10

var arrayIndexPattern = regexp.MustCompile(`/(\d+)`)

// ReadBody returns a request body of at most maxBytes. A larger declared
// Content-Length is rejected without reading. The JSON decoder parses a
// bytes.Buffer in place, which is faster than a stream.
func ReadBody(c *gin.Context, maxBytes int64) (*bytes.Buffer, error) {
	if c.Request.ContentLength > maxBytes {
		return nil, NewTooLargeError(BodyField, maxBytes)
	}
	body := bytes.NewBuffer(make([]byte, 0, min(c.Request.ContentLength, maxPreallocatedBytes)+bytes.MinRead))
	if _, err := body.ReadFrom(http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)); err != nil {
		return nil, ConvertDecodeError(err)
	}
	return body, nil
}

// DecodeBody reads a request body of at most 4 KiB into target.
func DecodeBody(c *gin.Context, target any) error {
	body, err := ReadBody(c, maxSmallBodyBytes)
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
