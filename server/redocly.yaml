extends:
  - recommended-strict

telemetry: 'off'

rules:
  # The API is private, so it has no license.
  info-license: 'off'
  # The WebSocket upgrade succeeds with 101. describeOperation gives every other operation a 2xx.
  operation-2xx-response: 'off'
