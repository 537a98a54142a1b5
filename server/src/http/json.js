import { constants, gzipSync } from 'node:zlib';
import { accepts } from 'hono/accepts';

const MIN_COMPRESSED_LENGTH = 1024;
const JSON_HEADERS = { 'Content-Type': 'application/json' };
const GZIP_HEADERS = {
  ...JSON_HEADERS,
  'Content-Encoding': 'gzip',
  Vary: 'Accept-Encoding',
};

/**
 * Returns the `body` and `headers` of a JSON response. Compression is synchronous because it costs
 * about as much as JSON.stringify, and the thread pool can be busy with photos and passwords.
 */
export function encodeJson(value, { acceptsGzip }) {
  const json = JSON.stringify(value);
  if (!acceptsGzip || json.length < MIN_COMPRESSED_LENGTH) {
    return { body: json, headers: JSON_HEADERS };
  }
  return {
    body: gzipSync(json, { level: constants.Z_BEST_SPEED }),
    headers: GZIP_HEADERS,
  };
}

/** Replaces c.json() with Hono's compress(), which sends even the smallest body through web streams. */
export function sendJson(c, value) {
  const encoding = accepts(c, {
    header: 'Accept-Encoding',
    supports: ['gzip'],
    default: 'identity',
  });
  const { body, headers } = encodeJson(value, {
    acceptsGzip: encoding === 'gzip',
  });
  return c.body(body, 200, headers);
}
