import { describe, expect, test } from 'vitest';
import { runAdminCommandAsJson } from '../../test/admin.js';
import {
  createOfferedDispatch,
  createOnSiteDispatch,
  createSphere,
  createTechnician,
  createUser,
  getQueueIds,
  PASSWORD,
} from '../../test/factories.js';
import { startBlockedOperations } from '../../test/locks.js';
import {
  postLogin,
  postOutcome,
  postRefresh,
  postTransition,
  sendGet,
  sendRequest,
} from '../../test/requests.js';
import { setUpTestServer, testServer } from '../../test/test-server.js';
import { offerToCompany } from '../routing/service.js';
import { lockSphere } from '../spheres/queries.js';

setUpTestServer();

const NEW_PASSWORD = 'a different password';

function runUserCommand(verb, { email }) {
  return runAdminCommandAsJson('user', verb, '--email', email);
}

async function getDispatchState({ id }) {
  return (await runAdminCommandAsJson('dispatch', 'show', id)).state;
}

function redeemResetCode({ email, code }) {
  return sendRequest('POST', '/auth/invite/redeem', {
    json: { email, code, password: NEW_PASSWORD },
  });
}

test.each(['deactivate', 'activate', 'reset-password'])(
  'user %s names an unknown address',
  async verb => {
    await expect(
      runUserCommand(verb, { email: 'nobody@example.com' }),
    ).rejects.toThrow('nobody@example.com was not found');
  },
);

test('user list shows who is deactivated', async () => {
  const sphere = await createSphere();
  await createTechnician(sphere, { name: 'Aqua' });
  await runUserCommand('deactivate', await createTechnician(sphere));

  expect(
    await runAdminCommandAsJson('user', 'list', '--sphere', sphere.id),
  ).toMatchObject([
    { companyName: 'Aqua', deactivatedAt: null },
    { companyName: 'Clearwater Well', deactivatedAt: expect.any(String) },
  ]);
});

describe('user deactivate', () => {
  test("refuses the user's access token", async () => {
    const user = await createTechnician(await createSphere());

    await runUserCommand('deactivate', user);

    expect((await sendGet(user, '/me')).status).toBe(401);
  });

  test("refuses the user's password", async () => {
    const user = await createTechnician(await createSphere());

    await runUserCommand('deactivate', user);

    expect((await postLogin(user.email, PASSWORD)).status).toBe(401);
  });

  test.each([
    ['an open job', createOnSiteDispatch],
    ['an offer that nobody is left to see', createOfferedDispatch],
  ])('cancels and reroutes %s', async (_, createFixture) => {
    const { sphere, technician, dispatch } = await createFixture();
    const competitor = await createTechnician(sphere);

    await runUserCommand('deactivate', technician);

    expect(await getDispatchState(dispatch)).toBe('cancelled');
    expect(await getQueueIds(competitor)).toHaveLength(1);
  });

  test('offers the job to a colleague when there is no other company', async () => {
    const { company, technician } = await createOnSiteDispatch();
    const colleague = await createUser(company);

    await runUserCommand('deactivate', technician);

    expect(await getQueueIds(colleague)).toHaveLength(1);
  });

  test('reports a job that no company can take', async () => {
    const { technician } = await createOnSiteDispatch();

    expect(await runUserCommand('deactivate', technician)).toMatchObject({
      reroutedJobCount: 0,
      unassignedJobCount: 1,
    });
  });

  test.each([
    ['job', createOnSiteDispatch],
    ['offer', createOfferedDispatch],
  ])("keeps an active colleague's %s", async (_, createFixture) => {
    const { company, technician, dispatch } = await createFixture();

    await runUserCommand('deactivate', await createUser(company));

    expect(await getQueueIds(technician)).toEqual([dispatch.id]);
  });

  test('keeps a completed job', async () => {
    const { technician, dispatch } = await createOnSiteDispatch();
    await postOutcome(technician, dispatch.id);

    await runUserCommand('deactivate', technician);

    expect(await getDispatchState(dispatch)).toBe('completed');
  });
});

describe('a concurrent deactivation', () => {
  test('cancels the job of an accept that started first', async () => {
    const { company, technician, dispatch } = await createOfferedDispatch();
    await createUser(company);

    const [accept, deactivation] = await startBlockedOperations(
      db => db.query('SELECT FROM dispatches FOR UPDATE'),
      [
        () => postTransition(technician, dispatch.id, { action: 'accept' }),
        () => runUserCommand('deactivate', technician),
      ],
    );

    expect((await accept).status).toBe(200);
    expect((await deactivation).reroutedJobCount).toBe(1);
  });

  test('refuses an accept that authenticated before it committed', async () => {
    const { company, technician, dispatch } = await createOfferedDispatch();
    await createUser(company);

    const [deactivation, accept] = await startBlockedOperations(
      db => db.query('SELECT FROM sessions FOR UPDATE'),
      [
        () => runUserCommand('deactivate', technician),
        () => postTransition(technician, dispatch.id, { action: 'accept' }),
      ],
    );
    await deactivation;

    expect((await accept).status).toBe(401);
    expect(await getDispatchState(dispatch)).toBe('offered');
  });

  test('refuses a manual dispatch to the company that it leaves unstaffed', async () => {
    const { sphere, technician, dispatch } = await createOfferedDispatch();

    const [deactivation, manualDispatch] = await startBlockedOperations(
      db => lockSphere(db, sphere.id),
      [
        () => runUserCommand('deactivate', technician),
        () => offerToCompany(testServer.dependencies, dispatch),
      ],
    );

    await expect(manualDispatch).rejects.toThrow('an active technician');
    await deactivation;
  });
});

describe('user activate', () => {
  async function createReactivatedUser() {
    const user = await createTechnician(await createSphere());
    const { code } = await runUserCommand('reset-password', user);
    await runUserCommand('deactivate', user);
    await runUserCommand('activate', user);
    return { ...user, code };
  }

  test('accepts the password again', async () => {
    const { email } = await createReactivatedUser();

    expect((await postLogin(email, PASSWORD)).status).toBe(200);
  });

  test('restores no earlier token', async () => {
    const user = await createReactivatedUser();

    expect((await postRefresh(user)).status).toBe(401);
  });

  test('restores no earlier reset code', async () => {
    const user = await createReactivatedUser();

    expect((await redeemResetCode(user)).status).toBe(400);
  });
});

describe('user reset-password', () => {
  test('prints a code that replaces the password of the same account', async () => {
    const user = await createTechnician(await createSphere());

    await redeemResetCode(await runUserCommand('reset-password', user));

    expect((await postLogin(user.email, NEW_PASSWORD)).body.user.id).toBe(
      user.id,
    );
    expect((await postLogin(user.email, PASSWORD)).status).toBe(401);
  });

  test('keeps the user signed in while the code is unused', async () => {
    const user = await createTechnician(await createSphere());

    await runUserCommand('reset-password', user);

    expect((await sendGet(user, '/me')).status).toBe(200);
  });

  test('revokes earlier tokens once the code is used', async () => {
    const user = await createTechnician(await createSphere());

    await redeemResetCode(await runUserCommand('reset-password', user));

    expect((await sendGet(user, '/me')).status).toBe(401);
    expect((await postRefresh(user)).status).toBe(401);
  });

  test('rejects a deactivated user', async () => {
    const user = await createTechnician(await createSphere());
    await runUserCommand('deactivate', user);

    await expect(runUserCommand('reset-password', user)).rejects.toThrow(
      'is deactivated',
    );
  });
});
