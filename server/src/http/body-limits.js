import { bodyLimit } from 'hono/body-limit';
import { ApiError, createInvalidRequestError } from '../errors.js';

// Four for each point of the largest event.
const MAX_JSON_CONTAINER_COUNT = 400_000;
const MAX_MULTIPART_PART_COUNT = 100;

function rejectOversizedBody(limit, unit) {
  throw new ApiError(
    'payload_too_large',
    `The request body has more than ${limit} ${unit}`,
  );
}

function rejectIncompleteBody(error) {
  throw createInvalidRequestError([
    { path: 'body', problem: `is incomplete (${error.message})` },
  ]);
}

function assertMaxMatchCount(text, pattern, maxCount, unit) {
  const globalPattern = new RegExp(pattern, 'gi');
  for (let count = 1; globalPattern.test(text); count += 1) {
    if (count > maxCount) {
      rejectOversizedBody(maxCount, unit);
    }
  }
}

/** Returns middleware that refuses a body of more than `maxBytes` without buffering the excess. */
export function limitBodySize(maxBytes) {
  const rejectBody = () => rejectOversizedBody(maxBytes, 'bytes');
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

/** Hono reads a body of another type as `{}`, which a schema with no required field accepts. */
export function requireMediaType(mediaType) {
  return (c, next) => {
    const [receivedType] = (c.req.header('content-type') ?? '').split(';');
    if (receivedType.trim().toLowerCase() !== mediaType) {
      throw createInvalidRequestError([
        { path: 'content-type', problem: `must be ${mediaType}` },
      ]);
    }
    return next();
  };
}

/** JSON.parse needs hundreds of megabytes for 8 MB of "{},", so this counts opening brackets first. */
export async function limitJsonContainers(c, next) {
  const text = await c.req.text().catch(rejectIncompleteBody);
  assertMaxMatchCount(
    text,
    /[[{]/,
    MAX_JSON_CONTAINER_COUNT,
    'objects and arrays',
  );
  await next();
}

/** The form parser is as costly for 10 MB of empty parts, so this counts their headers first. */
export async function limitMultipartParts(c, next) {
  const bytes = await c.req.arrayBuffer().catch(rejectIncompleteBody);
  assertMaxMatchCount(
    Buffer.from(bytes).toString('latin1'),
    /content-disposition/,
    MAX_MULTIPART_PART_COUNT,
    'parts',
  );
  await next();
}
