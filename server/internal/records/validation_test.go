package records_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenlark/server/api"
	"evenlark/server/internal/servertest"
)

func TestPush_NamesInvalidRecordFieldAndStoresNothing(t *testing.T) {
	t.Parallel()
	deployment, device := startSignedIn(t)
	valid := servertest.BuildRecord()
	type omitted struct{}
	cases := map[string]struct {
		field string
		value any
	}{
		"missing id":           {"id", omitted{}},
		"malformed id":         {"id", "1234"},
		"numeric id":           {"id", 7},
		"upper-case id":        {"id", "3F2B8C1E-6A4D-4F0B-9C57-1D2E3F4A5B6C"},
		"id without hyphens":   {"id", "3f2b8c1e6a4d4f0b9c571d2e3f4a5b6c"},
		"repeated id":          {"id", valid.ID},
		"null updatedAt":       {"updatedAt", nil},
		"numeric updatedAt":    {"updatedAt", 1799656200000},
		"no milliseconds":      {"updatedAt", "2027-01-11T08:30:00Z"},
		"microseconds":         {"updatedAt", "2027-01-11T08:30:00.000001Z"},
		"UTC offset":           {"updatedAt", "2027-01-11T08:30:00.000+01:00"},
		"decimal comma":        {"updatedAt", "2027-01-11T08:30:00,000Z"},
		"impossible date":      {"updatedAt", "2027-02-30T08:30:00.000Z"},
		"missing deletedAt":    {"deletedAt", omitted{}},
		"malformed deletedAt":  {"deletedAt", "yesterday"},
		"missing payload":      {"payload", omitted{}},
		"empty payload":        {"payload", ""},
		"array payload":        {"payload", []int{1, 2}},
		"non-base64 payload":   {"payload", "not base64!"},
		"unpadded payload":     {"payload", "YQ"},
		"base64url payload":    {"payload", "-_-_"},
		"line break in base64": {"payload", "YWJj\nYWJj"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			invalid := map[string]any{"id": servertest.BuildRecord().ID, "updatedAt": servertest.BaseTime, "deletedAt": nil, "payload": "YQ=="}
			invalid[testCase.field] = testCase.value
			if _, isOmitted := testCase.value.(omitted); isOmitted {
				delete(invalid, testCase.field)
			}

			response := device.WithTest(t).Send(http.MethodPut, "/sync/tasks", map[string]any{"records": []any{valid, invalid}})

			response.RequireFieldError("records[1]." + testCase.field)
		})
	}
	assert.Zero(t, deployment.CountRows("records"))
}

func TestPush_NamesInvalidPartOfBody(t *testing.T) {
	t.Parallel()
	_, device := startSignedIn(t)
	expectedFields := map[string]string{
		``:                            "body",
		`[]`:                          "body",
		`{"records":[`:                "body",
		`{"records":[]`:               "body",
		`{"records":[]} {}`:           "body",
		`{"records":[],"records":[]}`: "body",
		`{}`:                          "records",
		`{"records":null}`:            "records",
		`{"records":{}}`:              "records",
		`{"records":[7]}`:             "records[0]",
		`{"records":[null]}`:          "records[0].id",
	}
	for body, field := range expectedFields {
		t.Run(body, func(t *testing.T) {
			device.WithTest(t).Send(http.MethodPut, "/sync/tasks", body).RequireFieldError(field)
		})
	}
}

func TestPush_IgnoresUnknownMembers(t *testing.T) {
	t.Parallel()
	_, device := startSignedIn(t)

	device.Send(http.MethodPut, "/sync/tasks", `{"before":{"records":1},"records":[],"after":[1]}`).RequireStatus(http.StatusOK)
}

func TestPush_RejectsUnknownType(t *testing.T) {
	t.Parallel()
	_, device := startSignedIn(t)

	device.SendPush("notes", servertest.BuildRecord()).RequireFieldError("type")
}

func TestPush_RejectsMoreThan500Records(t *testing.T) {
	t.Parallel()
	_, device := startSignedIn(t)

	device.SendPush("tasks", servertest.BuildRecords(501)...).RequireFieldError("records")
}

func TestPush_RejectsPayloadAboveOneMebibyte(t *testing.T) {
	t.Parallel()
	_, device := startSignedIn(t)

	response := device.SendPush("journal", buildRecordOfSize(mebibyte+1))

	assert.Equal(t, new("records[0].payload"), response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge).Field)
}

func TestPush_RejectsBodyAboveEightMebibytes(t *testing.T) {
	t.Parallel()
	_, device := startSignedIn(t)
	body := `{"records":[]}` + strings.Repeat(" ", 8*mebibyte)
	bodies := map[string]any{"declared length": body, "chunked": io.MultiReader(strings.NewReader(body))}

	for name, body := range bodies {
		t.Run(name, func(t *testing.T) {
			response := device.WithTest(t).Send(http.MethodPut, "/sync/tasks", body)

			assert.Equal(t, new("body"), response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge).Field)
		})
	}
}
