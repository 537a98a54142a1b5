import { validator } from 'hono-openapi';
import * as v from 'valibot';
import { createInvalidRequestError } from '../errors.js';
import { BYTES_PER_MEGABYTE } from '../schemas.js';
import {
  limitBodySize,
  limitJsonContainers,
  limitMultipartParts,
  requireMediaType,
} from './body-limits.js';

const MAX_REPORTED_ISSUES = 20;
// A form's boundaries, part headers and text fields.
const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;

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

/** Returns the middleware list that bounds, parses and validates a JSON body. */
export function validateJsonBody(schema, { maxMegabytes = 1 } = {}) {
  return [
    limitBodySize(maxMegabytes * BYTES_PER_MEGABYTE),
    requireMediaType('application/json'),
    limitJsonContainers,
    // By default openapi.json describes only a pipe's first schema, which omits an array's items.
    validateRequest('json', schema, { options: { typeMode: 'ignore' } }),
  ];
}

/** Returns the middleware list that bounds, parses and validates a form with one file. */
export function validateMultipartBody(schema, { maxFileBytes }) {
  return [
    limitBodySize(maxFileBytes + MAX_MULTIPART_OVERHEAD_BYTES),
    requireMediaType('multipart/form-data'),
    limitMultipartParts,
    validateRequest('form', schema, { media: 'multipart/form-data' }),
  ];
}
