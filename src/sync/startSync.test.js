import axios from 'axios';
import { AppState } from 'react-native';
import { createStandInPlatform } from '../../dev/standIns/createStandInPlatform';
import { createTestDevice } from '../../dev/standIns/createTestDevice';
import { restoreSession } from '../store/auth';
import { syncRequested } from '../store/connection';
import { createStore } from '../store/createStore';
import { refreshQueue } from '../store/dispatches';
import { importPhoto } from '../store/photos';
import { commitRecords } from '../store/records';
import { selectRejections } from '../store/rejections';
import { startSync } from './startSync';

const DEFAULT_ADAPTER = axios.defaults.adapter;

let app;

/** Starts the sync code with its default timing. `getStatus(url)` returns nothing for a network error. */
async function startApp() {
  const device = createTestDevice();
  const platform = createStandInPlatform(device, 'https://inrush.example');
  const user = { id: 'dana', role: 'technician' };
  await platform.storage.setMany({ 'v1/session': JSON.stringify({ user }) });
  await platform.tokenStorage.saveTokens({ userId: user.id });

  // Fake timers stall real HTTP, so this adapter answers every request in memory.
  axios.defaults.adapter = async config => {
    app.requests.push(config);
    await new Promise(resolve => setTimeout(resolve, 10));
    const status = app.getStatus(config.url);
    if (!status) {
      throw new Error('Network Error');
    }
    return { status, headers: { 'inrush-api': '1' }, data: '{"items":[]}' };
  };
  const store = createStore(platform);
  app = { ...store, device, requests: [], getStatus: () => undefined };
  app.stopSync = store.dispatch(startSync());
  await store.dispatch(restoreSession());
}

function queueAccept(id) {
  const entry = {
    id,
    sequence: 1,
    type: 'transition',
    subjectId: id,
    body: { action: 'accept' },
    photos: [],
  };
  return app.dispatch(commitRecords(() => ({ outbox: { [id]: entry } })));
}

function queueUpload(photo) {
  return app.dispatch(
    commitRecords(() => ({ uploads: { [photo.id]: photo } })),
  );
}

const takePhoto = () => app.dispatch(importPhoto(app.device.viewfinderUri));
const findRequests = url => app.requests.filter(config => config.url === url);
const countAttempts = id => findRequests(`/dispatches/${id}/transition`).length;

function moveToForeground() {
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  handleChange('active');
}

function answerQueueRequest() {
  app.getStatus = url => url === '/dispatches' && 200;
  app.dispatch(refreshQueue());
}

beforeEach(async () => {
  jest.useFakeTimers();
  await startApp();
  // After startApp, because Redux Toolkit derives its listener IDs from Math.random.
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  app.stopSync();
  axios.defaults.adapter = DEFAULT_ADAPTER;
  Math.random.mockRestore();
  jest.useRealTimers();
});

test.each([
  ['/dispatches', 15_000],
  ['/photos', 120_000],
])('a request to %s times out after %i ms', async (url, expectedTimeoutMs) => {
  await queueUpload(await takePhoto());

  await jest.advanceTimersByTimeAsync(100);

  expect(findRequests(url)[0].timeout).toBe(expectedTimeoutMs);
});

test.each([
  ['a new entry', () => queueAccept('b')],
  ['a reconnect', () => app.device.setConnected(true)],
  ['a return to the foreground', moveToForeground],
  ['"Try now"', () => app.dispatch(syncRequested())],
  ["the server's answer to another request", answerQueueRequest],
])('%s ends the backoff', async (description, trigger) => {
  await queueAccept('a');
  await jest.advanceTimersByTimeAsync(20_000);
  const attemptCount = countAttempts('a');

  await trigger();
  await jest.advanceTimersByTimeAsync(100);

  expect(countAttempts('a')).toBe(attemptCount + 1);
});

test('network errors that alternate with server errors still back off', async () => {
  app.getStatus = url => !url.startsWith('/dispatches/a') && 500;
  await Promise.all(['a', 'b', 'c'].map(queueAccept));

  await jest.advanceTimersByTimeAsync(20_000);

  expect(countAttempts('a')).toBeLessThan(10);
});

test('a photo whose file has disappeared is reported instead of retried', async () => {
  const photo = await takePhoto();
  app.device.files.clear();

  await queueUpload(photo);
  await jest.advanceTimersByTimeAsync(100);

  expect(selectRejections(app.getState())).toMatchObject([
    { code: 'photo_missing' },
  ]);
});
