package: api
generate:
  models: true
  gin-server: true
output-options:
  # ChangeEvent is a WebSocket message, which no operation references.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
compatibility:
  always-prefix-enum-values: true
