package api

//go:generate go tool -modfile=../tools/codegen/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml
