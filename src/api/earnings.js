/** @typedef {import('./schema').paths} Paths */

/** @returns {Promise<Paths['/earnings']['get']['responses'][200]['content']['application/json']>} */
export function listEarnings(client, cursor) {
  return client.sendRequest({ url: '/earnings', params: { cursor } });
}
