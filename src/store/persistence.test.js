import { createStorage } from '../../dev/standIns/storage';
import { createPersistence } from './persistence';

let storage;
let persistence;

const readStorage = async () => storage.getMany(await storage.getAllKeys());

beforeEach(() => {
  storage = createStorage({ keyValueStore: new Map() });
  persistence = createPersistence(storage);
});

// Installed apps hold unsent work in this format. Changing it needs a new version and a migration.
test('writes format v1', async () => {
  await persistence.writeSession({ user: { id: 'dana' } });
  await persistence.writeRecords('dana', {
    outbox: { 1: { sequence: 1 } },
    outcomeDrafts: { 2: null },
  });

  expect(await readStorage()).toEqual({
    'v1/session': '{"user":{"id":"dana"}}',
    'v1/dana/outbox/1': '{"sequence":1}',
    'v1/dana/outcomeDrafts/2': 'null',
  });
});

test('reads no session on a fresh install', async () => {
  expect(await persistence.readSession()).toBeNull();
});

test("reads only the given user's records", async () => {
  await persistence.writeRecords('dana', { outbox: { 1: 'first' } });
  await persistence.writeRecords('dana2', { outbox: { 2: 'second' } });

  expect(await persistence.readRecords('dana')).toEqual({
    outbox: { 1: 'first' },
  });
});

test('sets and deletes records in one storage call', async () => {
  jest.spyOn(storage, 'setMany');
  jest.spyOn(storage, 'removeMany');

  await persistence.writeRecords('dana', {
    outbox: { 1: 'entry' },
    outcomeDrafts: { 2: null },
  });

  expect(storage.setMany).toHaveBeenCalledTimes(1);
  expect(storage.removeMany).not.toHaveBeenCalled();
});

test('compactStorage removes only tombstones', async () => {
  await persistence.writeRecords('dana', { outbox: { 1: null, 2: 'null' } });

  await persistence.compactStorage();

  expect(await storage.getAllKeys()).toEqual(['v1/dana/outbox/2']);
});

test('removeCollections removes the named collections of every user', async () => {
  await persistence.writeRecords('dana', {
    sites: { 1: {} },
    outbox: { 2: {} },
  });
  await persistence.writeRecords('lee', { sites: { 3: {} } });

  await persistence.removeCollections(['sites']);

  expect(await storage.getAllKeys()).toEqual(['v1/dana/outbox/2']);
});

test.each([
  ['writeSession', [{}]],
  ['writeRecords', ['dana', { outbox: { 1: {} } }]],
  ['removeCollections', [['sites']]],
])(
  '%s reports a failure as storage_failed',
  async (method, methodArguments) => {
    storage.setMany = () => Promise.reject(new Error('SQLITE_FULL'));
    storage.removeMany = storage.setMany;

    await expect(persistence[method](...methodArguments)).rejects.toMatchObject(
      {
        code: 'storage_failed',
      },
    );
  },
);

test('runExclusive starts an operation after the previous one has failed', async () => {
  const events = [];

  await Promise.allSettled([
    persistence.runExclusive(async () => {
      await persistence.readSession();
      events.push('first fails');
      throw new Error('SQLITE_FULL');
    }),
    persistence.runExclusive(() => events.push('second starts')),
  ]);

  expect(events).toEqual(['first fails', 'second starts']);
});
