import { bodyLimit } from 'hono/body-limit';
import { validator } from 'hono-openapi';
import * as v from 'valibot';
import { ApiError, createInvalidRequestError } from '../errors.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_REPORTED_ISSUES = 20;

/** Returns middleware that validates `target` ('json', 'query', 'param', 'header' or 'form'). */
export function validateRequest(target, schema, options) {
  // The library's default 400 response echoes the request body, passwords included.
  const rejectInvalidRequest = result => {
    if (!result.success) {
      throw createInvalidRequestError(
        result.error.slice(0, MAX_REPORTED_ISSUES).map(issue => ({
          path: v.getDotPath(issue) ?? 'body',
          problem: issue.message,
        })),
      );
    }
  };
  return validator(target, schema, rejectInvalidRequest, options);
}

export function limitBodySize(maxMegabytes) {
  return bodyLimit({
    maxSize: maxMegabytes * BYTES_PER_MEGABYTE,
    onError: () => {
      throw new ApiError(
        'payload_too_large',
        `The request body exceeds ${maxMegabytes} MB`,
      );
    },
  });
}

/** Returns the middleware list that bounds, parses and validates a JSON body. */
export function validateJsonBody(schema, { maxMegabytes = 1 } = {}) {
  return [limitBodySize(maxMegabytes), validateRequest('json', schema)];
}
