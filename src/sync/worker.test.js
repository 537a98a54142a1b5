import { ApiError } from '../api/errors';
import { createWorker } from './worker';

const TIMING = { backoffBaseMs: 1000, backoffCapMs: 4000 };
const NETWORK_ERROR = new ApiError('network_error', 'Network Error');

/** Starts a worker on `items`. Each takes `durationMs`, then throws its `error` or is removed. */
function startWorker(items) {
  const startTime = Date.now();
  const attempts = [];
  const worker = createWorker({
    timing: TIMING,
    getItems: () => items,
    async processItem(item) {
      attempts.push(`${item.id}@${Date.now() - startTime}`);
      if (item.durationMs) {
        await new Promise(resolve => setTimeout(resolve, item.durationMs));
      }
      if (item.error) {
        throw item.error;
      }
      items.splice(items.indexOf(item), 1);
    },
  });
  worker.processReadyItems();
  return { worker, attempts };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('processes items in order, one at a time', async () => {
  const { worker, attempts } = startWorker([
    { id: 'a', durationMs: 100 },
    { id: 'b' },
  ]);

  worker.processReadyItems();
  await jest.runAllTimersAsync();

  expect(attempts).toEqual(['a@0', 'b@100']);
});

test('retries with capped exponential backoff', async () => {
  const { attempts } = startWorker([{ id: 'a', error: NETWORK_ERROR }]);

  await jest.advanceTimersByTimeAsync(11_000);

  expect(attempts).toEqual(['a@0', 'a@1000', 'a@3000', 'a@7000', 'a@11000']);
});

test('a failing item does not block the next', async () => {
  const { attempts } = startWorker([
    { id: 'a', error: NETWORK_ERROR },
    { id: 'b' },
  ]);

  await jest.advanceTimersByTimeAsync(0);

  expect(attempts).toEqual(['a@0', 'b@0']);
});

test('two items whose timeout exceeds their backoff do not starve a third', async () => {
  const { attempts } = startWorker([
    { id: 'a', error: NETWORK_ERROR, durationMs: 5000 },
    { id: 'b', error: NETWORK_ERROR, durationMs: 5000 },
    { id: 'c' },
  ]);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(attempts).toContain('c@10000');
});

test('retryNow does not move a failing item ahead of a waiting one', async () => {
  const { worker, attempts } = startWorker([
    { id: 'a', error: NETWORK_ERROR, durationMs: 500 },
    { id: 'b', durationMs: 500 },
    { id: 'c' },
  ]);
  await jest.advanceTimersByTimeAsync(600);

  worker.retryNow();
  await jest.advanceTimersByTimeAsync(400);

  expect(attempts).toEqual(['a@0', 'b@500', 'c@1000', 'a@1000']);
});

test('retryNow retries at once and restarts the backoff', async () => {
  const { worker, attempts } = startWorker([{ id: 'a', error: NETWORK_ERROR }]);
  await jest.advanceTimersByTimeAsync(3500);

  worker.retryNow();
  await jest.advanceTimersByTimeAsync(1000);

  expect(attempts.slice(3)).toEqual(['a@3500', 'a@4500']);
});

test('retryNow does not shorten Retry-After', async () => {
  const error = new ApiError('rate_limited', 'Retry', { retryAfterMs: 9000 });
  const { worker, attempts } = startWorker([{ id: 'a', error }]);
  await jest.advanceTimersByTimeAsync(100);

  worker.retryNow();
  await jest.advanceTimersByTimeAsync(9000);

  expect(attempts).toEqual(['a@0', 'a@9000']);
});

test('stop leaves no retry, also for the item in progress', async () => {
  const { worker } = startWorker([
    { id: 'a', error: NETWORK_ERROR },
    { id: 'b', error: NETWORK_ERROR, durationMs: 100 },
  ]);
  await jest.advanceTimersByTimeAsync(50);

  worker.stop();
  await jest.advanceTimersByTimeAsync(50);

  expect(jest.getTimerCount()).toBe(0);
});
