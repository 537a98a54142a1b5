import * as authApi from '../api/auth';
import { logBackgroundError } from '../utils/logError';
import { selectUnsentCount } from './outbox';
import { deleteUnreferencedFiles, listPhotoFiles } from './photos';
import { CACHE_COLLECTIONS } from './records';
import { selectUser, signedIn, signedOut } from './session';

const openSession =
  (user, tokens) =>
  async (dispatch, getState, { client, persistence }) => {
    const records = await persistence.readRecords(user.id);
    await dispatch(listPhotoFiles());
    client.startSession(tokens);
    dispatch(signedIn({ user, records }));
  };

const storeAndOpenSession =
  ({ user, accessToken, refreshToken }) =>
  (dispatch, getState, { persistence, platform }) =>
    persistence.runExclusive(async () => {
      const tokens = { accessToken, refreshToken };
      await platform.tokenStorage.saveTokens({ ...tokens, userId: user.id });
      await persistence.writeSession({ user });
      await dispatch(openSession(user, tokens));
    });

const clearStoredSession =
  lastSignOut =>
  async (dispatch, getState, { persistence, platform }) => {
    await Promise.all([
      persistence.removeCollections(CACHE_COLLECTIONS),
      persistence.writeSession({ lastSignOut }),
      platform.tokenStorage.clearTokens(),
    ]);
    await dispatch(deleteUnreferencedFiles());
  };

/** Opens the stored session, if there is one, without using the network. */
export const restoreSession =
  () =>
  (dispatch, getState, { persistence, platform }) =>
    persistence.runExclusive(async () => {
      const [session, tokens] = await Promise.all([
        persistence.readSession(),
        platform.tokenStorage.loadTokens(),
        dispatch(deleteUnreferencedFiles()).catch(logBackgroundError),
      ]);
      if (session?.user && session.user.id === tokens?.userId) {
        await dispatch(openSession(session.user, tokens));
        return;
      }
      const lastSignOut = session?.lastSignOut ?? null;
      dispatch(signedOut(lastSignOut));
      // The app may have been killed between the writes of a sign-out.
      await dispatch(clearStoredSession(lastSignOut)).catch(logBackgroundError);
    });

export const verifyInvitation =
  invitation =>
  (dispatch, getState, { client }) =>
    authApi.verifyInvitation(client, invitation);

export const redeemInvitation =
  redemption =>
  async (dispatch, getState, { client }) =>
    dispatch(
      storeAndOpenSession(await authApi.redeemInvitation(client, redemption)),
    );

export const signIn =
  credentials =>
  async (dispatch, getState, { client }) =>
    dispatch(storeAndOpenSession(await authApi.logIn(client, credentials)));

export const storeRefreshedTokens =
  tokens =>
  (dispatch, getState, { persistence, platform }) =>
    persistence.runExclusive(async () => {
      const user = selectUser(getState());
      if (user) {
        await platform.tokenStorage.saveTokens({ ...tokens, userId: user.id });
      }
    });

/** Works offline. The user's outbox, drafts and their photos stay on the phone. */
export const signOut =
  ({ wasExpired = false } = {}) =>
  (dispatch, getState, { client, persistence }) => {
    const tokens = client.endSession();
    if (!tokens) {
      return Promise.resolve();
    }
    if (!wasExpired) {
      authApi.logOut(client, tokens.accessToken).catch(logBackgroundError);
    }

    return persistence.runExclusive(async () => {
      const lastSignOut = {
        wasExpired,
        unsentCount: selectUnsentCount(getState()),
      };
      dispatch(signedOut(lastSignOut));
      await dispatch(clearStoredSession(lastSignOut));
    });
  };
