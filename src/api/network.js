/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Company'][]>} */
export async function listCompanies(client) {
  const { items } = await client.sendRequest({ url: '/network' });
  return items;
}
