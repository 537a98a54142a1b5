import { logBackgroundError } from '../utils/logError';
import { getBackoffDelayMs } from './backoff';

/**
 * Processes items one at a time until `getItems()` has none that is ready. `processItem` must
 * remove its item from that list or throw; an item that throws waits, and blocks no other.
 */
export function createWorker({ getItems, processItem, timing }) {
  const failureCounts = new Map();
  const pendingRetries = new Map();
  let isRunning = false;
  let isStopped = false;

  function findReadyItem() {
    return isStopped
      ? undefined
      : getItems().find(item => !pendingRetries.has(item.id));
  }

  function cancelRetry(itemId) {
    clearTimeout(pendingRetries.get(itemId).timer);
    pendingRetries.delete(itemId);
  }

  function scheduleRetry(itemId, { retryAfterMs = 0 }) {
    const failureCount = (failureCounts.get(itemId) ?? 0) + 1;
    failureCounts.set(itemId, failureCount);
    const delayMs = Math.max(
      getBackoffDelayMs(failureCount, timing),
      retryAfterMs,
    );
    const timer = setTimeout(() => {
      pendingRetries.delete(itemId);
      processReadyItems();
    }, delayMs);
    pendingRetries.set(itemId, { timer, hasRetryAfter: retryAfterMs > 0 });
  }

  async function processReadyItems() {
    if (isRunning) {
      return;
    }
    isRunning = true;
    for (let item = findReadyItem(); item; item = findReadyItem()) {
      try {
        await processItem(item);
        failureCounts.delete(item.id);
      } catch (error) {
        logBackgroundError(error);
        if (!isStopped) {
          scheduleRetry(item.id, error);
        }
      }
    }
    isRunning = false;
  }

  return {
    processReadyItems,

    /** Ends every backoff, except those that the server asked for with Retry-After. */
    retryNow() {
      failureCounts.clear();
      for (const [itemId, { hasRetryAfter }] of pendingRetries) {
        if (!hasRetryAfter) {
          cancelRetry(itemId);
        }
      }
      processReadyItems();
    },

    stop() {
      isStopped = true;
      [...pendingRetries.keys()].forEach(cancelRetry);
    },
  };
}
