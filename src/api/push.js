export async function createPushToken(client) {
  const { token } = await client.sendRequest({
    method: 'POST',
    url: '/push/token',
  });
  return token;
}

export function deletePushToken(client) {
  return client.sendRequest({ method: 'DELETE', url: '/push/token' });
}
