import { createDeferred } from '../../e2e/support/createDeferred';
import {
  createApiReply,
  createCaptivePortalReply,
  startFaultProxy,
} from '../../e2e/support/faultProxy';
import { createApiClient } from './client';

const UNAUTHENTICATED_REPLY = createApiReply(401, { code: 'unauthenticated' });

let proxy;
let client;
let callbacks;
let server;

/** Accepts only the latest access token, as the API does once the others have expired. */
function answerAsApi({ url, headers }) {
  if (url === '/auth/refresh') {
    server.refreshCount += 1;
    server.accessToken = `access-${server.refreshCount}`;
    return createApiReply(200, {
      accessToken: server.accessToken,
      refreshToken: `refresh-${server.refreshCount}`,
    });
  }
  return headers.authorization === `Bearer ${server.accessToken}`
    ? createApiReply(200, { url })
    : UNAUTHENTICATED_REPLY;
}

function overrideReply(url, getReply) {
  proxy.handleRequest = request =>
    request.url === url ? getReply(request) : answerAsApi(request);
}

function expireAccessToken() {
  server.accessToken = null;
}

const sendGet = (url = '/me') => client.sendRequest({ url });

beforeEach(async () => {
  server = { accessToken: 'access-0', refreshCount: 0 };
  proxy = await startFaultProxy();
  proxy.handleRequest = answerAsApi;
  callbacks = {
    onServerResponse: jest.fn(),
    onNetworkError: jest.fn(),
    onSphereStatus: jest.fn(),
    onTokensRefreshed: jest.fn(),
    onSessionExpired: jest.fn(),
  };
  client = createApiClient({
    baseUrl: proxy.url,
    timeoutMs: 30_000,
    ...callbacks,
  });
  client.startSession({ accessToken: 'access-0', refreshToken: 'refresh-0' });
});

afterEach(() => proxy.stop());

test('resolves with the response body', async () => {
  await expect(sendGet()).resolves.toEqual({ url: '/me' });
});

test.each(['key-1', undefined])(
  'sends idempotencyKey %s as the Idempotency-Key header',
  async idempotencyKey => {
    const getReply = jest.fn(answerAsApi);
    overrideReply('/me', getReply);

    await client.sendRequest({ url: '/me', idempotencyKey });

    const [{ headers }] = getReply.mock.lastCall;
    expect(headers['idempotency-key']).toBe(idempotencyKey);
  },
);

test('accepts a 204 with no body', async () => {
  overrideReply('/me', () => createApiReply(204));

  await expect(sendGet()).resolves.toBe('');
});

test('reports the time in the Date header', async () => {
  const date = 'Tue, 02 Feb 2027 10:00:00 GMT';
  overrideReply('/me', () => createApiReply(200, {}, { date }));

  await sendGet();

  expect(callbacks.onServerResponse).toHaveBeenCalledWith(Date.parse(date));
});

test("rejects with the server's code, status and Retry-After", async () => {
  overrideReply('/me', () =>
    createApiReply(429, { code: 'rate_limited' }, { 'retry-after': '7' }),
  );

  await expect(sendGet()).rejects.toMatchObject({
    code: 'rate_limited',
    status: 429,
    retryAfterMs: 7000,
  });
});

test.each([
  ['a dropped connection', null],
  ['a captive portal with status 200', createCaptivePortalReply(200)],
  ['a captive portal with status 401', createCaptivePortalReply(401)],
  ['a captive portal with status 409', createCaptivePortalReply(409)],
  ["another server's JSON", { status: 403, body: '{"code":"forbidden"}' }],
  ['a truncated body', { ...createApiReply(200), body: '{"id":"4' }],
  ['a body truncated to nothing', createApiReply(200)],
])('treats %s as a network error', async (description, reply) => {
  overrideReply('/me', () => reply);

  await expect(sendGet()).rejects.toMatchObject({
    code: 'network_error',
    status: undefined,
  });
  expect(callbacks.onNetworkError).toHaveBeenCalledTimes(1);
});

test('treats a timeout as a network error', async () => {
  overrideReply('/me', () => createDeferred().promise);

  await expect(
    client.sendRequest({ url: '/me', timeout: 20 }),
  ).rejects.toMatchObject({ code: 'network_error' });
});

test('reports a suspended sphere', async () => {
  overrideReply('/me', () => createApiReply(403, { code: 'sphere_suspended' }));

  await expect(sendGet()).rejects.toMatchObject({ status: 403 });
  expect(callbacks.onSphereStatus.mock.calls).toEqual([['suspended']]);
});

test('endSession aborts a request in flight', async () => {
  overrideReply('/me', () => {
    client.endSession();
    return createDeferred().promise;
  });

  await expect(sendGet()).rejects.toMatchObject({ code: 'aborted' });
  expect(callbacks.onNetworkError).not.toHaveBeenCalled();
});

describe('with an expired access token', () => {
  beforeEach(expireAccessToken);

  test('concurrent requests share one refresh', async () => {
    await Promise.all(['/a', '/b', '/c'].map(url => sendGet(url)));

    expect(server.refreshCount).toBe(1);
  });

  test('a token pair that could not be stored is not used', async () => {
    const sentTokens = [];
    overrideReply('/auth/refresh', request => {
      sentTokens.push(JSON.parse(request.body).refreshToken);
      return answerAsApi(request);
    });
    callbacks.onTokensRefreshed.mockRejectedValueOnce(new Error('Keychain'));
    await expect(sendGet()).rejects.toThrow('Keychain');

    await sendGet();

    expect(sentTokens).toEqual(['refresh-0', 'refresh-0']);
  });

  test.each(['/auth/refresh', '/me'])(
    'a further 401 from %s expires the session',
    async url => {
      overrideReply(url, () => UNAUTHENTICATED_REPLY);

      await expect(sendGet()).rejects.toMatchObject({ status: 401 });
      expect(callbacks.onSessionExpired).toHaveBeenCalledTimes(1);
    },
  );

  test.each([
    ['a dropped connection', null],
    ['a 503', createApiReply(503, { code: 'internal_error' })],
    ["a captive portal's 401", createCaptivePortalReply(401)],
    ['an empty body', createApiReply(200)],
  ])('%s from the refresh keeps the session', async (description, reply) => {
    overrideReply('/auth/refresh', () => reply);

    await expect(sendGet()).rejects.toMatchObject({ name: 'ApiError' });
    expect(callbacks.onSessionExpired).not.toHaveBeenCalled();
  });

  test('a 401 that arrives after the next token has also expired keeps the session', async () => {
    const delay = createDeferred();
    overrideReply('/slow', request =>
      delay.promise.then(() => answerAsApi(request)),
    );
    const slowRequest = sendGet('/slow');
    await sendGet();
    expireAccessToken();

    delay.resolve();

    await expect(slowRequest).resolves.toEqual({ url: '/slow' });
  });
});
