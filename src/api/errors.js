// The server sets this header on every response; a captive portal or a proxy's error page does not.
const API_MARKER_HEADER = 'inrush-api';

/** `code` is the server's error code, `network_error`, `unreadable_response` or `aborted`. */
export class ApiError extends Error {
  constructor(code, message, { status, details, retryAfterMs } = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
    this.retryAfterMs = retryAfterMs;
  }
}

export function isApiResponse(response) {
  return Boolean(response?.headers?.[API_MARKER_HEADER]);
}

/** Converts an API response whose status is 400 or higher. */
export function createResponseError({ status, headers, data }) {
  return new ApiError(
    data?.code ?? 'unreadable_response',
    data?.message ?? `Request failed with status ${status}`,
    {
      status,
      details: data?.details,
      retryAfterMs: Number(headers['retry-after']) * 1000 || 0,
    },
  );
}
