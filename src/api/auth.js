/** @typedef {import('./schema').components['schemas']} Schemas */

export function verifyInvitation(client, { email, code }) {
  return client.sendPublicRequest({
    method: 'POST',
    url: '/auth/invite/verify',
    data: { email, code },
  });
}

/** @returns {Promise<Schemas['Session']>} */
export function redeemInvitation(client, { email, code, password }) {
  return client.sendPublicRequest({
    method: 'POST',
    url: '/auth/invite/redeem',
    data: { email, code, password },
  });
}

/** @returns {Promise<Schemas['Session']>} */
export function logIn(client, { email, password }) {
  return client.sendPublicRequest({
    method: 'POST',
    url: '/auth/login',
    data: { email, password },
  });
}

/** Takes `accessToken` because it is sent after the client's session has ended. */
export function logOut(client, accessToken) {
  return client.sendPublicRequest({
    method: 'POST',
    url: '/auth/logout',
    headers: { Authorization: `Bearer ${accessToken}` },
  });
}
