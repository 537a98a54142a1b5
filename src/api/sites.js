/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./schema').operations} Operations */

/**
 * @param {Operations['listSites']['parameters']['query']} params
 * @returns {Promise<Operations['listSites']['responses'][200]['content']['application/json']>}
 */
export function listSites(client, params) {
  return client.sendRequest({ url: '/sites', params });
}

/** @returns {Promise<Schemas['Site']>} */
export function getSite(client, siteId) {
  return client.sendRequest({ url: `/sites/${siteId}` });
}

/** @returns {Promise<Operations['listSiteRevisions']['responses'][200]['content']['application/json']>} */
export function listRevisions(client, siteId, cursor) {
  return client.sendRequest({
    url: `/sites/${siteId}/revisions`,
    params: { cursor },
  });
}

/**
 * @param {Schemas['SiteInput']} data
 * @returns {Promise<Schemas['Site']>}
 */
export function putSite(client, siteId, data, idempotencyKey) {
  return client.sendRequest({
    method: 'PUT',
    url: `/sites/${siteId}`,
    data,
    idempotencyKey,
  });
}

/**
 * @param {Schemas['HandoffInput']} data
 * @returns {Promise<Schemas['Site']>}
 */
export function postHandoff(client, siteId, data, idempotencyKey) {
  return client.sendRequest({
    method: 'POST',
    url: `/sites/${siteId}/handoff`,
    data,
    idempotencyKey,
  });
}

/** Also resolves when the server does not have the site, which is the intended result. */
export async function deleteSite(client, siteId, idempotencyKey) {
  try {
    await client.sendRequest({
      method: 'DELETE',
      url: `/sites/${siteId}`,
      idempotencyKey,
    });
  } catch (error) {
    if (error.code !== 'not_found') {
      throw error;
    }
  }
}
