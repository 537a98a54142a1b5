import { getServerTimestamp } from './connection';
import { commitRecords } from './records';

// Bounds the requests of one refresh. Items past this are fetched again on scroll.
const MAX_REFRESHED_ITEMS = 300;

let requestCount = 0;

function appendPage(list, page) {
  return { ...page, items: [...list.items, ...page.items] };
}

/** Returns the cached `{ data, fetchedAt }` for `key`, or undefined. */
export const selectResponse = (state, key) => state.records.responses[key];

/** Resolves with the result of `sendRequest(client)`, or null when a later request for `key` finished first. */
export const sendOrderedRequest =
  (key, sendRequest) =>
  async (dispatch, getState, { client, responseOrder }) => {
    requestCount += 1;
    const requestNumber = requestCount;
    const data = await sendRequest(client);
    if (requestNumber < responseOrder.get(key)) {
      return null;
    }
    responseOrder.set(key, requestNumber);
    return data;
  };

/** Caches the result of `sendRequest(client)` under `key`. */
export const fetchResponse = (key, sendRequest) => async dispatch => {
  const data = await dispatch(sendOrderedRequest(key, sendRequest));
  if (!data) {
    return;
  }
  await dispatch(
    commitRecords(state => ({
      responses: { [key]: { data, fetchedAt: getServerTimestamp(state) } },
    })),
  );
};

/** Appends the result of `sendRequest(client, cursor)` to the paged list cached under `key`. */
export const fetchNextPage =
  (key, sendRequest) =>
  async (dispatch, getState, { client }) => {
    const cursor = selectResponse(getState(), key).data.nextCursor;
    const page = await sendRequest(client, cursor);
    await dispatch(
      commitRecords(state => {
        const response = selectResponse(state, key);
        // A refresh replaced the list meanwhile, so this page no longer continues it.
        if (response.data.nextCursor !== cursor) {
          return {};
        }
        const data = appendPage(response.data, page);
        return { responses: { [key]: { ...response, data } } };
      }),
    );
  };

/** Refreshes a paged list down to the length already cached, so the reader's scroll position survives. */
export const fetchPages = (key, sendRequest) => (dispatch, getState) => {
  const cachedLength = selectResponse(getState(), key)?.data.items.length ?? 0;
  const targetLength = Math.min(cachedLength, MAX_REFRESHED_ITEMS);

  return dispatch(
    fetchResponse(key, async client => {
      let list = await sendRequest(client);
      while (list.nextCursor && list.items.length < targetLength) {
        list = appendPage(list, await sendRequest(client, list.nextCursor));
      }
      return list;
    }),
  );
};
