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

function sendWrite(client, idempotencyKey, config) {
  return client.sendRequest({
    ...config,
    headers: { 'Idempotency-Key': idempotencyKey },
  });
}

/**
 * @param {Schemas['SiteInput']} data
 * @returns {Promise<Schemas['Site']>}
 */
export function putSite(client, siteId, data, idempotencyKey) {
  const url = `/sites/${siteId}`;
  return sendWrite(client, idempotencyKey, { method: 'PUT', url, data });
}

/**
 * @param {Schemas['HandoffInput']} data
 * @returns {Promise<Schemas['Site']>}
 */
export function postHandoff(client, siteId, data, idempotencyKey) {
  const url = `/sites/${siteId}/handoff`;
  return sendWrite(client, idempotencyKey, { method: 'POST', url, data });
}

/** Also resolves when the server does not have the site, which is the intended result. */
export async function deleteSite(client, siteId, idempotencyKey) {
  const url = `/sites/${siteId}`;
  try {
    await sendWrite(client, idempotencyKey, { method: 'DELETE', url });
  } catch (error) {
    if (error.code !== 'not_found') {
      throw error;
    }
  }
}
