import { createStandInPlatform } from '../../dev/standIns/createStandInPlatform';
import { restoreSession, signIn } from '../../src/store/auth';
import { createStore } from '../../src/store/createStore';
import { selectUnsentCount } from '../../src/store/outbox';
import { selectUser } from '../../src/store/session';
import { startSync } from '../../src/sync/startSync';
import { createDeferred } from '../support/createDeferred';
import { PASSWORD } from '../support/fixtures';

const TIMING = {
  backoffBaseMs: 10,
  backoffCapMs: 200,
  pollIntervalMs: 600_000,
};
const STORAGE_FULL_MESSAGE = 'No space left on the simulated device';
const WRITE_METHODS = {
  storage: ['setMany', 'removeMany'],
  tokenStorage: ['saveTokens', 'clearTokens'],
  photoFiles: ['importPhoto', 'writePhoto', 'deleteFile'],
};

/** Returns whether an injected fault explains `error`. Any other error is a defect. */
export function isExpectedError(error) {
  return (
    error.name === 'ApiError' ||
    error.code === 'aborted' ||
    String(error).includes(STORAGE_FULL_MESSAGE)
  );
}

function interceptWrites(platform, runWrite) {
  for (const [capability, methodNames] of Object.entries(WRITE_METHODS)) {
    for (const methodName of methodNames) {
      const write = platform[capability][methodName];
      platform[capability][methodName] = (...writeArguments) =>
        runWrite(() => write(...writeArguments));
    }
  }
}

/** Runs the real store and sync code on `device`, which outlives each process of the app. */
export function createPhone({ device, apiUrl, user, countEvent, onChange }) {
  let app = null;

  function takeStorageFault() {
    const fault = phone.storageFault;
    if (fault?.writeCount > 0) {
      fault.writeCount -= 1;
      return undefined;
    }
    phone.storageFault = null;
    return fault?.faultName;
  }

  async function runWrite(writingApp, write) {
    const faultName = !writingApp.isKilled && takeStorageFault();
    if (faultName === 'fail') {
      countEvent('failed storage writes');
      throw new Error(STORAGE_FULL_MESSAGE);
    }
    if (!writingApp.isKilled && faultName !== 'killBefore') {
      await write();
    }
    if (faultName && !writingApp.isKilled) {
      countEvent('restarts at a storage write');
      phone.killApp();
    }
    if (writingApp.isKilled) {
      // A killed process never continues.
      await createDeferred().promise;
    }
  }

  function startApp() {
    const platform = createStandInPlatform(device, apiUrl);
    const store = createStore(platform, TIMING);
    const newApp = { store, isKilled: false, exit: createDeferred() };
    let previousState = store.getState();
    interceptWrites(platform, write => runWrite(newApp, write));
    store.subscribe(() => {
      onChange(previousState, store.getState());
      previousState = store.getState();
    });
    app = newApp;
    app.stopSync = store.dispatch(startSync());
    return phone.runThunk(restoreSession());
  }

  const phone = {
    /** `{ faultName, writeCount }`: the fault that follows `writeCount` successful writes. */
    storageFault: null,
    getState: () => app.store.getState(),
    isSignedIn: () =>
      app !== null && !app.isKilled && selectUser(phone.getState()) !== null,

    /** Resolves with `{ result }` once the app confirms `thunk`, or with null if it fails or is killed first. */
    runThunk(thunk) {
      const completion = app.store.dispatch(thunk).then(
        result => ({ result }),
        error => (isExpectedError(error) ? null : Promise.reject(error)),
      );
      return Promise.race([completion, app.exit.promise]);
    },

    killApp() {
      app.isKilled = true;
      app.stopSync();
      app.exit.resolve(null);
    },

    /** Restarts a killed app and signs the user in, retrying until both succeed. */
    async ensureSignedIn() {
      while (!phone.isSignedIn()) {
        if (app === null || app.isKilled) {
          await startApp();
          if (selectUnsentCount(phone.getState()) > 0) {
            countEvent('restarts with unsent changes');
          }
        } else {
          device.setConnected(true);
          await phone.runThunk(signIn({ ...user, password: PASSWORD }));
        }
      }
    },
  };
  return phone;
}
