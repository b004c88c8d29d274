package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenlark/server/api"
)

// Client calls one instance, and validates every response against the contract.
type Client struct {
	// Session is set on a client that SignIn returned.
	Session api.Session

	t          *testing.T
	inbox      *Inbox
	address    string
	header     http.Header
	httpClient *http.Client
}

// Response is a response whose body has been read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      *testing.T
}

// NewClient returns a signed-out client of the server at address.
func (d *Deployment) NewClient(address string) *Client {
	httpClient := &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 64}, Timeout: 2 * WaitTimeout}
	return &Client{t: d.t, inbox: d.Inbox, address: address, header: http.Header{}, httpClient: httpClient}
}

// WithHeader returns a copy that also sends the header.
func (c *Client) WithHeader(name, value string) *Client {
	clone := *c
	clone.header = c.header.Clone()
	clone.header.Set(name, value)
	return &clone
}

// WithSession returns a copy that sends the token of session.
func (c *Client) WithSession(session api.Session) *Client {
	clone := c.WithHeader("Authorization", "Bearer "+session.Token)
	clone.Session = session
	return clone
}

// WithTest returns a copy that reports failures to the subtest t.
func (c *Client) WithTest(t *testing.T) *Client {
	clone := *c
	clone.t = t
	return &clone
}

// TrySend is safe on any goroutine. A string or io.Reader body is sent as it is,
// and any other as JSON. Only a transport failure is returned as an error.
func (c *Client) TrySend(method, path string, body any) (Response, error) {
	c.t.Helper()
	reader, err := encodeBody(body)
	if err != nil {
		return Response{}, err
	}
	request, err := http.NewRequestWithContext(c.t.Context(), method, "http://"+c.address+path, reader)
	if err != nil {
		return Response{}, err
	}
	request.Header = c.header.Clone()
	request.Header.Set("Content-Type", "application/json")
	response, err := c.httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	if err != nil {
		return Response{}, err
	}
	assert.NoError(c.t, validateResponse(response, responseBody), "%s %s violates the contract", method, path)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: c.t}, nil
}

// Send is TrySend that fails the test on a transport failure.
func (c *Client) Send(method, path string, body any) Response {
	c.t.Helper()
	response, err := c.TrySend(method, path, body)
	require.NoError(c.t, err)
	return response
}

func encodeBody(body any) (io.Reader, error) {
	switch body := body.(type) {
	case nil:
		return http.NoBody, nil
	case string:
		return strings.NewReader(body), nil
	case io.Reader:
		return body, nil
	default:
		encoded, err := json.Marshal(body)
		return bytes.NewReader(encoded), err
	}
}

// RequireStatus fails the test unless the response has the expected status.
func (r Response) RequireStatus(expected int) Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %.500s", r.Body)
	return r
}

// RequireError fails the test unless the response is the expected error.
func (r Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.Error {
	r.t.Helper()
	body := Decode[api.Error](r.RequireStatus(expectedStatus))
	require.Equal(r.t, expectedCode, body.Code)
	return body
}

// RequireFieldError fails the test unless the response is a 400 that names expectedField.
func (r Response) RequireFieldError(expectedField string) {
	r.t.Helper()
	body := r.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	require.Equal(r.t, &expectedField, body.Field, body.Message)
}

// Decode parses the body of response.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
