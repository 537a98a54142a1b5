import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sendRequest } from '../../test/requests.js';
import { setUpTestServer } from '../../test/test-server.js';

setUpTestServer();

test.each(['/auth/login', '/auth/invite/verify', '/auth/invite/redeem'])(
  'without TRUST_PROXY, POST %s allows 10 failures whatever X-Forwarded-For holds',
  async path => {
    const json = {
      email: `${randomUUID()}@example.com`,
      code: 'unknown',
      password: 'incorrect password',
    };
    const statuses = [];

    while (statuses.length < 11) {
      const headers = { 'x-forwarded-for': `127.0.1.${statuses.length}` };
      statuses.push(
        (await sendRequest('POST', path, { json, headers })).status,
      );
    }

    expect(statuses.indexOf(429)).toBe(10);
  },
);
