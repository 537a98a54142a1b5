import { expect, test } from 'vitest';
import { sendRequest } from '../../test/requests.js';
import { setUpTestServer } from '../../test/test-server.js';

setUpTestServer();

test('answers 204 without a token', async () => {
  expect((await sendRequest('GET', '/health')).status).toBe(204);
});
