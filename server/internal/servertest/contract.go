package servertest

import (
	"errors"
	"net/http"
	"path/filepath"
	"runtime"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
)

// LoadContract parses api/openapi.yaml once.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	_, sourcePath, _, _ := runtime.Caller(0)
	return openapi3.NewLoader().LoadFromFile(filepath.Join(filepath.Dir(sourcePath), "../../api/openapi.yaml"))
})

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := LoadContract()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(contract)
})

// validateResponse checks the status, headers and body against the contract.
func validateResponse(response *http.Response, body []byte) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, pathParams, err := router.FindRoute(response.Request)
	if _, isUnknownRoute := errors.AsType[*routers.RouteError](err); isUnknownRoute &&
		(response.StatusCode == http.StatusNotFound || response.StatusCode == http.StatusMethodNotAllowed) {
		return nil
	}
	if err != nil {
		return err
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: response.Request, PathParams: pathParams, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	return openapi3filter.ValidateResponse(response.Request.Context(), input.SetBodyBytes(body))
}
