import { randomUUID } from 'node:crypto';
import { assertResponseDocumented } from './contract.js';
import { buildEvent, buildOutcome, createImage } from './payloads.js';
import { clock, testServer } from './test-server.js';

async function readBody(response) {
  return response.headers.get('content-type')?.startsWith('application/json')
    ? response.json()
    : Buffer.from(await response.arrayBuffer());
}

/** Returns `{ status, headers, body }` after validating the response against openapi.json. */
export async function sendRequest(
  method,
  path,
  { token, json, body, headers } = {},
) {
  const url = new URL(path, testServer.url);
  const response = await fetch(url, {
    method,
    body: json === undefined ? body : JSON.stringify(json),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(json !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
  });
  const result = {
    status: response.status,
    headers: response.headers,
    body: await readBody(response),
  };
  if (!response.headers.has('inrush-api')) {
    throw new Error(`${method} ${path} has no Inrush-Api response header`);
  }
  assertResponseDocumented({ method, pathname: url.pathname, ...result });
  return result;
}

export function sendGet(user, path) {
  return sendRequest('GET', path, { token: user.accessToken });
}

/** Follows `nextCursor` from `path`, which has a query string, and returns every page's body. */
export async function getAllPages(user, path) {
  const pages = [(await sendGet(user, path)).body];
  while (pages.at(-1).nextCursor) {
    const { body } = await sendGet(
      user,
      `${path}&cursor=${pages.at(-1).nextCursor}`,
    );
    pages.push(body);
  }
  return pages;
}

export function sendWrite(
  user,
  method,
  path,
  json,
  idempotencyKey = randomUUID(),
) {
  return sendRequest(method, path, {
    token: user.accessToken,
    json,
    headers: { 'idempotency-key': idempotencyKey },
  });
}

/** Posts an event on the first slot of `site`. */
export function postEvent(sphere, site, overrides) {
  return sendRequest('POST', '/events', {
    token: sphere.apiKey,
    json: buildEvent(site, overrides),
  });
}

export function postTransition(user, dispatchId, transition) {
  return sendWrite(user, 'POST', `/dispatches/${dispatchId}/transition`, {
    occurredAt: clock.now(),
    ...transition,
  });
}

export function postOutcome(user, dispatchId, overrides) {
  return sendWrite(
    user,
    'POST',
    '/outcomes',
    buildOutcome(dispatchId, overrides),
  );
}

export async function postPhoto(user, photoId, bytes) {
  const body = new FormData();
  body.set('id', photoId);
  body.set('takenAt', clock.now().toISOString());
  body.set(
    'file',
    new Blob([bytes ?? (await createImage().jpeg().toBuffer())]),
    'photo.jpg',
  );
  return sendRequest('POST', '/photos', { token: user.accessToken, body });
}

export function putSite(user, { id, version = 0, ...site }, idempotencyKey) {
  const json = { baseVersion: version, ...site };
  return sendWrite(user, 'PUT', `/sites/${id}`, json, idempotencyKey);
}

export function postHandoff(user, siteId, overrides) {
  return sendWrite(user, 'POST', `/sites/${siteId}/handoff`, {
    customerAcknowledged: true,
    occurredAt: clock.now(),
    ...overrides,
  });
}

export function postLogin(email, password, clientAddress = '127.0.0.1') {
  return sendRequest('POST', '/auth/login', {
    json: { email, password },
    headers: { 'x-forwarded-for': clientAddress },
  });
}

export function postRefresh({ refreshToken }) {
  return sendRequest('POST', '/auth/refresh', { json: { refreshToken } });
}
