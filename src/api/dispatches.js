/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['DispatchSummary'][]>} */
export async function listDispatches(client) {
  const { items } = await client.sendRequest({ url: '/dispatches' });
  return items;
}

/** @returns {Promise<Schemas['Dispatch']>} */
export function getDispatch(client, dispatchId) {
  return client.sendRequest({ url: `/dispatches/${dispatchId}` });
}

/**
 * @param {Schemas['TransitionInput']} transition
 * @returns {Promise<Schemas['Dispatch']>}
 */
export function postTransition(client, dispatchId, transition, idempotencyKey) {
  return client.sendRequest({
    method: 'POST',
    url: `/dispatches/${dispatchId}/transition`,
    data: transition,
    idempotencyKey,
  });
}

/**
 * @param {Schemas['OutcomeInput']} outcome
 * @returns {Promise<Schemas['OutcomeReceipt']>}
 */
export function postOutcome(client, outcome, idempotencyKey) {
  return client.sendRequest({
    method: 'POST',
    url: '/outcomes',
    data: outcome,
    idempotencyKey,
  });
}
