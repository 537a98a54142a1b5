import { createStandInPlatform } from '../../dev/standIns/createStandInPlatform';
import { createTestDevice } from '../../dev/standIns/createTestDevice';
import { restoreSession } from './auth';
import { createStore } from './createStore';
import { queueOutcome, queueTransition, saveOutcomeDraft } from './jobActions';
import { selectOutboxEntries } from './outbox';

const DEVICE_TIME = '2027-02-02T09:00:00.000Z';
const SERVER_TIME = '2027-02-02T10:00:00.000Z';
const PHOTO = { id: 'photo', takenAt: SERVER_TIME };
const DRAFT = {
  dispatchId: 'job',
  outcomeId: 'outcome',
  circuitLabel: 'Barn well',
  values: { finding: 'Bad start relay', photos: [PHOTO] },
};

let platform;
let store;

/** Starts a new store on the same storage and returns its state. */
async function restartStore() {
  store = createStore(platform);
  await store.dispatch(restoreSession());
  return store.getState();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(DEVICE_TIME) });
  platform = createStandInPlatform(createTestDevice());
  await platform.tokenStorage.saveTokens({ userId: 'dana' });
  await platform.storage.setMany({
    'v1/session': JSON.stringify({ user: { id: 'dana', role: 'technician' } }),
    'v1/dana/settings/clockOffsetMs': '3600000',
    'v1/dana/dispatches/job': JSON.stringify({
      id: 'job',
      state: 'offered',
      technicianId: null,
      slot: { label: 'Barn well' },
    }),
  });
  await restartStore();
});

afterEach(() => jest.useRealTimers());

test('stores a draft in format v1', async () => {
  await store.dispatch(saveOutcomeDraft(DRAFT));

  expect((await restartStore()).records.outcomeDrafts).toEqual({
    job: { ...DRAFT, updatedAt: SERVER_TIME },
  });
});

test("stores an outbox entry in format v1, stamped with the server's time", async () => {
  await store.dispatch(queueOutcome(DRAFT));

  expect(selectOutboxEntries(await restartStore())).toEqual([
    {
      id: expect.any(String),
      sequence: 1,
      createdAt: SERVER_TIME,
      type: 'outcome',
      subjectId: 'job',
      subjectName: 'Barn well',
      body: {
        id: 'outcome',
        dispatchId: 'job',
        finding: 'Bad start relay',
        photoIds: ['photo'],
        occurredAt: SERVER_TIME,
      },
      photos: [PHOTO],
    },
  ]);
});

test('keeps the order of entries when the device clock moves back', async () => {
  await store.dispatch(queueTransition('job', { action: 'accept' }));
  jest.setSystemTime(0);

  await store.dispatch(queueTransition('job', { action: 'en_route' }));

  const entries = selectOutboxEntries(await restartStore());
  expect(entries.map(({ body }) => body.action)).toEqual([
    'accept',
    'en_route',
  ]);
});

test('an autosave that follows the submit does not bring the draft back', async () => {
  await Promise.all([
    store.dispatch(queueOutcome(DRAFT)),
    store.dispatch(saveOutcomeDraft(DRAFT)),
  ]);

  expect((await restartStore()).records.outcomeDrafts).toEqual({});
});
