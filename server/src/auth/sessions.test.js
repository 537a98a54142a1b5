import { describe, expect, test } from 'vitest';
import { runAdminCommand } from '../../test/admin.js';
import {
  createSphere,
  createTechnician,
  PASSWORD,
} from '../../test/factories.js';
import {
  postLogin,
  postRefresh,
  sendGet,
  sendRequest,
} from '../../test/requests.js';
import { clock, setUpTestServer, testServer } from '../../test/test-server.js';
import { limitFailedAttempts } from './rate-limits.js';

setUpTestServer({ TRUST_PROXY: 'true' });

async function createSignedInUser() {
  return createTechnician(await createSphere());
}

function repeatConcurrently(count, callback) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => callback(index)),
  );
}

describe('POST /auth/login', () => {
  test('returns a working access token', async () => {
    const user = await createSignedInUser();

    const { body: session } = await postLogin(user.email, PASSWORD);

    expect((await sendGet(session, '/me')).body.id).toBe(user.id);
  });

  test('gives a wrong password and an unknown address the same error', async () => {
    const user = await createSignedInUser();

    const wrongPassword = await postLogin(user.email, 'incorrect password');
    const unknownAddress = await postLogin('unknown@example.com', PASSWORD);

    expect(wrongPassword.body.code).toBe('invalid_credentials');
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  test('refuses a user of a suspended sphere', async () => {
    const user = await createSignedInUser();
    await runAdminCommand('sphere', 'suspend', user.sphereId);

    const response = await postLogin(user.email, PASSWORD);

    expect(response).toMatchObject({
      status: 403,
      body: { code: 'sphere_suspended' },
    });
  });
});

describe('sign-in rate limits', () => {
  test('checks only 10 of 15 concurrent wrong passwords', async () => {
    const { email } = await createSignedInUser();

    const responses = await repeatConcurrently(15, () =>
      postLogin(email, 'incorrect'),
    );

    expect(responses.filter(response => response.status === 401)).toHaveLength(
      10,
    );
  });

  test('refuses the correct password with Retry-After once the limit is reached', async () => {
    const { email } = await createSignedInUser();
    await repeatConcurrently(10, () => postLogin(email, 'incorrect'));

    const response = await postLogin(email, PASSWORD);

    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(800);
  });

  test('does not lock the account for another client address', async () => {
    const { email } = await createSignedInUser();
    await repeatConcurrently(10, () =>
      postLogin(email, 'incorrect', '127.0.0.2'),
    );

    expect((await postLogin(email, PASSWORD, '127.0.0.3')).status).toBe(200);
  });

  test('does not count successful sign-ins', async () => {
    const { email } = await createSignedInUser();
    await repeatConcurrently(10, () => postLogin(email, PASSWORD));

    expect((await postLogin(email, PASSWORD)).status).toBe(200);
  });

  test('does not count attempts that the limit refused', async () => {
    const client = { email: 'burst@example.com', clientAddress: '127.0.0.5' };
    const runAttempt = callback =>
      limitFailedAttempts(testServer.dependencies, client, callback);
    const sendRefusedAttempts = () =>
      repeatConcurrently(10, () =>
        expect(runAttempt(() => {})).rejects.toThrow('Too many'),
      );
    // Nesting keeps `count` attempts open while the innermost one runs.
    const nestAttempts = count =>
      count === 0
        ? sendRefusedAttempts()
        : runAttempt(() => nestAttempts(count - 1));
    await nestAttempts(10);

    expect(await runAttempt(() => 'admitted')).toBe('admitted');
  });

  test('uses only the address that the proxy appended to X-Forwarded-For', async () => {
    const { email } = await createSignedInUser();
    await repeatConcurrently(10, index =>
      postLogin(email, 'incorrect', `127.0.1.${index}, 127.0.0.6`),
    );

    expect((await postLogin(email, PASSWORD, '127.0.0.6')).status).toBe(429);
  });

  test('refuses a client address after 100 failures across e-mail addresses', async () => {
    await repeatConcurrently(100, index =>
      postLogin(`${index}@example.com`, 'incorrect', '127.0.0.4'),
    );

    expect(
      (await postLogin('next@example.com', 'incorrect', '127.0.0.4')).status,
    ).toBe(429);
  });
});

describe('tokens', () => {
  test('an access token expires after 15 minutes', async () => {
    const user = await createSignedInUser();
    clock.advanceBy({ minutes: 15 });

    expect((await sendGet(user, '/me')).status).toBe(401);
  });

  test('a refresh token expires after 60 days', async () => {
    const user = await createSignedInUser();
    clock.advanceBy({ days: 60 });

    expect((await postRefresh(user)).status).toBe(401);
  });

  test('a refresh token works again when its response was lost', async () => {
    const user = await createSignedInUser();
    await postRefresh(user);

    expect((await postRefresh(user)).status).toBe(200);
  });

  test('using a refresh token revokes the older ones', async () => {
    const user = await createSignedInUser();
    const { body: newerSession } = await postRefresh(user);
    await postRefresh(newerSession);

    expect((await postRefresh(user)).status).toBe(401);
  });

  test('signing out with an expired access token revokes the refresh token', async () => {
    const user = await createSignedInUser();
    clock.advanceBy({ hours: 1 });

    await sendRequest('POST', '/auth/logout', { token: user.accessToken });

    expect((await postRefresh(user)).status).toBe(401);
  });

  test('signing out leaves another sign-in valid', async () => {
    const user = await createSignedInUser();
    const { body: otherSession } = await postLogin(user.email, PASSWORD);

    await sendRequest('POST', '/auth/logout', { token: user.accessToken });

    expect((await sendGet(otherSession, '/me')).status).toBe(200);
  });
});
