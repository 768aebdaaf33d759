version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - gosec
    - nilerr
    - noctx
    - nolintlint
    - revive
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        domains:
          files:
            - '**/internal/**'
            - '!**/internal/httpserver/**'
            - '!**/internal/testutil/**'
            - '!$test'
          deny:
            - pkg: talewick/server/internal/httpserver
              desc: &domainRule only httpserver and the entries import a domain; move shared code to a shared package
            - { pkg: talewick/server/internal/account$, desc: *domainRule }
            - { pkg: talewick/server/internal/analytics$, desc: *domainRule }
            - { pkg: talewick/server/internal/applink$, desc: *domainRule }
            - { pkg: talewick/server/internal/auth$, desc: *domainRule }
            - { pkg: talewick/server/internal/claim$, desc: *domainRule }
            - { pkg: talewick/server/internal/cover$, desc: *domainRule }
            - { pkg: talewick/server/internal/discovery$, desc: *domainRule }
            - { pkg: talewick/server/internal/health$, desc: *domainRule }
            - { pkg: talewick/server/internal/live$, desc: *domainRule }
            - { pkg: talewick/server/internal/manuscript$, desc: *domainRule }
            - { pkg: talewick/server/internal/reading$, desc: *domainRule }
            - { pkg: talewick/server/internal/subscription$, desc: *domainRule }
            - { pkg: talewick/server/internal/work$, desc: *domainRule }
        production:
          files:
            - '**/cmd/**'
            - '**/internal/**'
            - '!**/internal/testutil/**'
            - '!$test'
          deny:
            - { pkg: talewick/server/dev, desc: the production binary must build without dev/ }
            - { pkg: talewick/server/internal/testutil, desc: only tests import testutil }
    errcheck:
      exclude-functions:
        - talewick/server/internal/database.Close
  exclusions:
    generated: strict
    presets:
      - common-false-positives
      - std-error-handling
    rules:
      # Tests and development tools handle no untrusted input.
      - path: (_test\.go$|^dev/|^internal/testutil/)
        linters: [gosec, noctx]

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes: [talewick/server]
