/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./schema').paths} Paths */

/** @returns {Promise<Schemas['Pulse']>} */
export function getPulse(client, windowDays) {
  return client.sendRequest({ url: '/pulse', params: { windowDays } });
}

/** @returns {Promise<Paths['/pulse/dispatches']['get']['responses'][200]['content']['application/json']>} */
export function listPastDispatches(client, windowDays, cursor) {
  return client.sendRequest({
    url: '/pulse/dispatches',
    params: { windowDays, cursor },
  });
}
