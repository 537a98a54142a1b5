import { HTTPException } from 'hono/http-exception';
import { ApiError, createInvalidRequestError } from '../errors.js';

export function sendError(c, { code, message, details, status, headers }) {
  return c.json({ code, message, details }, status, headers);
}

export function createErrorHandler(logger) {
  return (error, c) => {
    if (error instanceof ApiError) {
      return sendError(c, error);
    }
    // Hono's validator throws this for a body that it cannot parse.
    if (error instanceof HTTPException && error.status === 400) {
      return sendError(
        c,
        createInvalidRequestError([{ path: 'body', problem: error.message }]),
      );
    }
    logger.error(
      { error, method: c.req.method, path: c.req.path },
      'Request failed',
    );
    return sendError(
      c,
      new ApiError('internal_error', 'Internal server error'),
    );
  };
}
