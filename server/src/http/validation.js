import { bodyLimit } from 'hono/body-limit';
import { validator } from 'hono-openapi';
import * as v from 'valibot';
import { ApiError, createInvalidRequestError } from '../errors.js';
import { BYTES_PER_MEGABYTE } from '../schemas.js';

const MAX_REPORTED_ISSUES = 20;
// Four for each point of the largest event.
const MAX_JSON_CONTAINER_COUNT = 400_000;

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

/** Returns middleware that refuses a body of more than `maxBytes` without buffering the excess. */
export function limitBodySize(maxBytes) {
  function rejectBody() {
    throw new ApiError(
      'payload_too_large',
      `The request body exceeds ${maxBytes} bytes`,
    );
  }
  const limitChunkedBody = bodyLimit({
    maxSize: maxBytes,
    onError: rejectBody,
  });

  // Node enforces Content-Length, so only a chunked body needs bodyLimit and its costly web stream.
  return (c, next) => {
    const contentLength = c.req.header('content-length');
    if (contentLength === undefined) {
      return limitChunkedBody(c, next);
    }
    return Number(contentLength) > maxBytes ? rejectBody() : next();
  };
}

/** Hono reads a body of any other type as `{}`, which a schema with no required field accepts. */
function requireJsonContentType(c, next) {
  if (!/^application\/json\s*(;|$)/i.test(c.req.header('content-type') ?? '')) {
    throw createInvalidRequestError([
      { path: 'content-type', problem: 'must be application/json' },
    ]);
  }
  return next();
}

/** JSON.parse needs hundreds of megabytes for 8 MB of "{},", so this counts opening brackets first. */
async function limitJsonContainers(c, next) {
  const text = await c.req.text().catch(error => {
    throw createInvalidRequestError([
      { path: 'body', problem: `is incomplete (${error.message})` },
    ]);
  });
  const bracketPattern = /[[{]/g;
  for (let count = 1; bracketPattern.test(text); count += 1) {
    if (count > MAX_JSON_CONTAINER_COUNT) {
      throw new ApiError(
        'payload_too_large',
        `The request body has more than ${MAX_JSON_CONTAINER_COUNT} objects and arrays`,
      );
    }
  }
  await next();
}

/** Returns the middleware list that bounds, parses and validates a JSON body. */
export function validateJsonBody(schema, { maxMegabytes = 1 } = {}) {
  return [
    requireJsonContentType,
    limitBodySize(maxMegabytes * BYTES_PER_MEGABYTE),
    limitJsonContainers,
    // By default openapi.json describes only a pipe's first schema, which omits an array's items.
    validateRequest('json', schema, { options: { typeMode: 'ignore' } }),
  ];
}
