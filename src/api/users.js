/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['User']>} */
export function getCurrentUser(client) {
  return client.sendRequest({ url: '/me' });
}

/**
 * @param {Schemas['ProfileInput']} profile
 * @returns {Promise<Schemas['User']>}
 */
export function patchCurrentUser(client, profile) {
  return client.sendRequest({ method: 'PATCH', url: '/me', data: profile });
}
