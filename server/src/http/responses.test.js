import { once } from 'node:events';
import http from 'node:http';
import { subMinutes } from 'date-fns/subMinutes';
import { describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import {
  createHandedOffSite,
  createOfferedDispatch,
  createSphere,
  createStaffedSphere,
  createTechnician,
} from '../../test/factories.js';
import { postEvent, sendGet, sendRequest } from '../../test/requests.js';
import { clock, setUpTestServer, testServer } from '../../test/test-server.js';

setUpTestServer();

const COMMON_HEADERS = { 'inrush-api': '1', 'cache-control': 'no-store' };

test.each([
  ['/health', 204],
  ['/me', 401],
  ['/unknown', 404],
  ['/sites/%2e%2e', 400],
])('GET %s answers %i with the common headers', async (path, statusCode) => {
  const [response] = await once(http.get(testServer.url, { path }), 'response');
  response.resume();

  expect(response).toMatchObject({ statusCode, headers: COMMON_HEADERS });
});

test('a WebSocket upgrade has the common headers', async () => {
  const socket = new WebSocket(`${testServer.url}/push/socket`);
  onTestFinished(() => socket.terminate());

  const [response] = await once(socket, 'upgrade');

  expect(response.headers).toMatchObject(COMMON_HEADERS);
});

test("keeps an idle connection for longer than a proxy's two minutes", async () => {
  const { headers } = await sendRequest('GET', '/health');

  expect(headers.get('keep-alive')).toBe('timeout=125');
});

test('refuses a JSON body with another content type instead of ignoring it', async () => {
  const user = await createTechnician(await createSphere());

  const { body } = await sendRequest('PATCH', '/me', {
    token: user.accessToken,
    body: '{"displayName":"Changed"}',
  });

  expect(body.details).toMatchObject([{ path: 'content-type' }]);
});

describe('compression', () => {
  test.each([
    ['gzip, deflate, br', 'gzip'],
    ['identity', null],
    ['gzip;q=0', null],
  ])('Accept-Encoding "%s" gives the encoding %s', async (header, encoding) => {
    const { technician, dispatch } = await createOfferedDispatch();

    const { headers } = await sendRequest('GET', `/dispatches/${dispatch.id}`, {
      token: technician.accessToken,
      headers: { 'accept-encoding': header },
    });

    expect(headers.get('content-encoding')).toBe(encoding);
  });

  test('skips a small body', async () => {
    const user = await createTechnician(await createSphere());

    expect((await sendGet(user, '/me')).headers.has('content-encoding')).toBe(
      false,
    );
  });

  test('fits a queue of 10 jobs with unrounded readings in 5 kB', async () => {
    const { sphere, technician, electrician } = await createStaffedSphere();
    for (let dispatchNumber = 1; dispatchNumber <= 10; dispatchNumber += 1) {
      const series = Array.from({ length: 288 }, (_, index) => ({
        t: subMinutes(clock.now(), index * 5),
        amps: 15 * Math.abs(Math.sin(index + dispatchNumber * 1000)),
      }));
      await postEvent(sphere, await createHandedOffSite(electrician), {
        series,
      });
    }

    const { headers, body } = await sendGet(technician, '/dispatches');

    expect(body.items).toHaveLength(10);
    expect(parseInt(headers.get('content-length'), 10)).toBeLessThan(5000);
  });
});
