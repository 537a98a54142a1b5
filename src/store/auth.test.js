import { createStandInPlatform } from '../../dev/standIns/createStandInPlatform';
import { createTestDevice } from '../../dev/standIns/createTestDevice';
import { restoreSession } from './auth';
import { createStore } from './createStore';
import { selectUser } from './session';

const USER = { id: 'dana', role: 'technician' };
const TOKENS = {
  accessToken: 'access',
  refreshToken: 'refresh',
  userId: 'dana',
};

async function restoreFrom({ session, tokens }) {
  const platform = createStandInPlatform(createTestDevice());
  await platform.storage.setMany({
    'v1/session': JSON.stringify(session),
    'v1/dana/dispatches/1': '{}',
    'v1/dana/outbox/2': '{}',
  });
  await platform.tokenStorage.saveTokens(tokens);
  const store = createStore(platform);
  await store.dispatch(restoreSession());
  return { platform, state: store.getState() };
}

test("restores the user and the user's records", async () => {
  const { state } = await restoreFrom({
    session: { user: USER },
    tokens: TOKENS,
  });

  expect(selectUser(state)).toEqual(USER);
  expect(state.records).toMatchObject({
    dispatches: { 1: {} },
    outbox: { 2: {} },
  });
});

test("does not open a session with another user's tokens", async () => {
  const { state } = await restoreFrom({
    session: { user: USER },
    tokens: { ...TOKENS, userId: 'lee' },
  });

  expect(selectUser(state)).toBeNull();
});

test.each([
  ['the session record', { session: { lastSignOut: {} }, tokens: TOKENS }],
  ['the tokens', { session: { user: USER }, tokens: null }],
])(
  'finishes a sign-out that was killed after clearing %s',
  async (description, stored) => {
    const { platform } = await restoreFrom(stored);

    const { storage, tokenStorage } = platform;
    expect(await tokenStorage.loadTokens()).toBeNull();
    expect(await storage.getMany(await storage.getAllKeys())).toEqual({
      'v1/session': expect.not.stringContaining('dana'),
      'v1/dana/outbox/2': '{}',
    });
  },
);
