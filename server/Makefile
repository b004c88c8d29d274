# The tools have modules of their own, so their dependencies stay out of the server's.
GOLANGCI_LINT := go tool -modfile=tools/lint/go.mod golangci-lint
OAPI_CODEGEN := cd api && go tool -modfile=../tools/codegen/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml

.PHONY: test lint generate check-generated

# Each test has a connection pool, so parallelism is bounded by PostgreSQL's max_connections.
test:
	go test -race -count=1 -p 2 -parallel 3 ./...

lint:
	@files=$$(gofmt -l .); test -z "$$files" || { echo "Run gofmt -w on: $$files"; exit 1; }
	go vet ./...
	$(GOLANGCI_LINT) run --allow-parallel-runners

generate:
	generated=$$($(OAPI_CODEGEN)) && printf '%s\n' "$$generated" > api/api.gen.go

check-generated:
	@($(OAPI_CODEGEN)) | diff -u api/api.gen.go - || { echo "api/api.gen.go is stale: run make generate"; exit 1; }
