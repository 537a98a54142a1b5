import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  createOnSiteDispatch,
  createStaffedSphere,
} from '../../test/factories.js';
import {
  buildEvent,
  buildPanel,
  buildSite,
  buildSlot,
  buildEquipment,
  createImage,
} from '../../test/payloads.js';
import {
  postEvent,
  postOutcome,
  postPhoto,
  putSite,
  sendRequest,
} from '../../test/requests.js';
import { clock, setUpTestServer, testServer } from '../../test/test-server.js';
import { BYTES_PER_MEGABYTE } from '../schemas.js';

setUpTestServer();

let sphere;
let site;
let technician;
let electrician;

beforeAll(async () => {
  ({ sphere, site, technician, electrician } = await createStaffedSphere());
});

/** Returns the status of a request whose body never ends, which shows that the server did not wait for it. */
async function getStatusBeforeEnd(method, path, headers, firstChunk) {
  const token = path === '/events' ? sphere.apiKey : technician.accessToken;
  const request = http.request(testServer.url + path, {
    method,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      ...headers,
    },
  });
  onTestFinished(() => request.destroy());
  request.write(firstChunk);
  const [response] = await once(request, 'response');
  await response.toArray();
  return response.statusCode;
}

describe.each([
  ['PATCH', '/me', BYTES_PER_MEGABYTE + 1],
  ['POST', '/events', 8 * BYTES_PER_MEGABYTE + 1],
  ['POST', '/photos', 10 * BYTES_PER_MEGABYTE + 16 * 1024 + 1],
])('%s %s with %i bytes', (method, path, byteCount) => {
  test('is refused by its Content-Length', async () => {
    const headers = { 'content-length': byteCount };

    expect(await getStatusBeforeEnd(method, path, headers, '{')).toBe(413);
  });

  test('is refused while chunks still arrive', async () => {
    expect(
      await getStatusBeforeEnd(method, path, {}, Buffer.alloc(byteCount)),
    ).toBe(413);
  });
});

test('accepts a JSON body of exactly 1 MB', async () => {
  const response = await sendRequest('PATCH', '/me', {
    token: technician.accessToken,
    headers: { 'content-type': 'application/json' },
    body: '{}'.padEnd(BYTES_PER_MEGABYTE),
  });

  expect(response.status).toBe(200);
});

describe('an event', () => {
  test('may have 100,000 points in exactly 8 MB', async () => {
    const series = Array(100_000).fill({ t: clock.now(), amps: 14.8 });

    const response = await sendRequest('POST', '/events', {
      token: sphere.apiKey,
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(buildEvent(site, { series })).padEnd(
        8 * BYTES_PER_MEGABYTE,
      ),
    });

    expect(response.status).toBe(200);
  });

  test.each([
    [100_000, { path: 'series.0.t', problem: 'is required' }],
    [100_001, { path: 'series', problem: 'length must be <=100000' }],
  ])('with %i empty points reports only %j', async (length, detail) => {
    const { body } = await postEvent(sphere, site, {
      series: Array(length).fill({}),
    });

    expect(body.details).toEqual([detail]);
  });

  test('with over 400,000 objects is refused before it is parsed', async () => {
    const response = await sendRequest('POST', '/events', {
      token: sphere.apiKey,
      headers: { 'content-type': 'application/json' },
      body: '{},'.repeat(400_001),
    });

    expect(response.status).toBe(413);
  });
});

describe('a photo', () => {
  test.each([
    [10 * BYTES_PER_MEGABYTE, 200],
    [10 * BYTES_PER_MEGABYTE + 1, 413],
  ])('of %i bytes gets %i', async (byteCount, status) => {
    const bytes = Buffer.concat(
      [await createImage().jpeg().toBuffer()],
      byteCount,
    );

    expect((await postPhoto(technician, randomUUID(), bytes)).status).toBe(
      status,
    );
  });

  test.each([
    [5_000, 200],
    [5_001, 413],
  ])('of 10,000 by %i pixels gets %i', async (height, status) => {
    const bytes = await createImage({ width: 10_000, height })
      .jpeg({ optimizeCoding: false })
      .toBuffer();

    expect((await postPhoto(technician, randomUUID(), bytes)).status).toBe(
      status,
    );
  });

  test('in a URL-encoded form is refused by its content type', async () => {
    const { body } = await sendRequest('POST', '/photos', {
      token: technician.accessToken,
      body: new URLSearchParams({ id: randomUUID() }),
    });

    expect(body.details).toMatchObject([{ path: 'content-type' }]);
  });

  test('in a form of over 100 parts is refused', async () => {
    const body = new FormData();
    Array(101)
      .fill('')
      .forEach(value => body.append('id', value));

    const response = await sendRequest('POST', '/photos', {
      token: technician.accessToken,
      body,
    });

    expect(response.status).toBe(413);
  });

  test('in SVG is refused', async () => {
    const bytes = Buffer.from('<svg width="10000" height="10000"></svg>');

    expect((await postPhoto(technician, randomUUID(), bytes)).status).toBe(400);
  });
});

describe('a site', () => {
  test('may have 6 panels of 84 slots with 10 photos each', async () => {
    const buildFullSlot = (_, index) =>
      buildSlot({
        slotNumber: index + 1,
        poles: 1,
        equipment: buildEquipment({
          photoIds: Array.from({ length: 10 }, () => randomUUID()),
        }),
      });
    const panels = Array.from({ length: 6 }, () =>
      buildPanel({ slots: Array.from({ length: 84 }, buildFullSlot) }),
    );

    expect((await putSite(electrician, buildSite({ panels }))).status).toBe(
      200,
    );
  });

  test.each([
    ['panels', 'length must be <=6', { panels: Array(7).fill({}) }],
    ['panels.0.slots', 'length must be <=84', { slots: Array(85).fill({}) }],
  ])(
    'with too many %s reports only the length',
    async (path, problem, overrides) => {
      const { body } = await putSite(electrician, buildSite(overrides));

      expect(body.details).toEqual([{ path, problem }]);
    },
  );
});

describe('an outcome', () => {
  test('may have 50 parts with names of 120 characters', async () => {
    const fixture = await createOnSiteDispatch();
    const parts = Array(50).fill({ name: 'x'.repeat(120), qty: 99 });

    const response = await postOutcome(
      fixture.technician,
      fixture.dispatch.id,
      { parts },
    );

    expect(response.status).toBe(200);
  });

  test.each([
    ['parts', 'length must be <=50', { parts: Array(51).fill({}) }],
    ['photoIds', 'length must be <=10', { photoIds: Array(11).fill(0) }],
    [
      'parts.0.name',
      'length must be <=120',
      { parts: [{ name: 'x'.repeat(121), qty: 1 }] },
    ],
  ])(
    'with an over-long %s reports only the length',
    async (path, problem, overrides) => {
      const { body } = await postOutcome(technician, randomUUID(), overrides);

      expect(body.details).toEqual([{ path, problem }]);
    },
  );
});
