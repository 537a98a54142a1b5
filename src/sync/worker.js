import { logBackgroundError } from '../utils/logError';
import { getBackoffDelayMs } from './backoff';

/**
 * Processes items one at a time until `getItems()` has none that is ready. `processItem` must
 * remove its item from that list or throw; an item that throws waits, and blocks no other.
 */
export function createWorker({ getItems, processItem, timing }) {
  // Ordered by each item's latest failure, oldest first.
  const failureCounts = new Map();
  const pendingRetries = new Map();
  let isRunning = false;
  let isStopped = false;

  /** Failed items go last. Otherwise two whose timeout exceeds their backoff would alternate forever. */
  function findReadyItem() {
    if (isStopped) {
      return undefined;
    }
    const failedIds = [...failureCounts.keys()];
    const getRank = item => failedIds.indexOf(item.id);
    return getItems()
      .filter(item => !pendingRetries.has(item.id))
      .sort((first, second) => getRank(first) - getRank(second))[0];
  }

  function cancelRetry(itemId) {
    clearTimeout(pendingRetries.get(itemId).timer);
    pendingRetries.delete(itemId);
  }

  function scheduleRetry(itemId, { retryAfterMs = 0 }) {
    const failureCount = (failureCounts.get(itemId) ?? 0) + 1;
    failureCounts.delete(itemId);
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
      failureCounts.forEach((count, itemId) => failureCounts.set(itemId, 0));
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
