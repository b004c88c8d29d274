version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - gosec
    - misspell
    - nilerr
    - nilnil
    - noctx
    - nolintlint
    - revive
    - rowserrcheck
    - sloglint
    - sqlclosecheck
    - testifylint
    - unconvert
    - unparam
  exclusions:
    presets:
      - std-error-handling
  settings:
    testifylint:
      disable:
        # It does not recognize WaitGroup.Go, inside which require must not be called.
        - require-error
