/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Photo']>} */
export function postPhoto(
  client,
  { id, takenAt, file },
  { timeoutMs, onProgress },
) {
  const data = new FormData();
  data.append('id', id);
  data.append('takenAt', takenAt);
  data.append('file', file);
  return client.sendRequest({
    method: 'POST',
    url: '/photos',
    data,
    timeout: timeoutMs,
    onUploadProgress: event => onProgress(event.progress ?? 0),
  });
}

/** @returns {Promise<ArrayBuffer>} */
export function getPhoto(client, photoId, { size, timeoutMs }) {
  return client.sendRequest({
    url: `/photos/${photoId}`,
    params: { size },
    responseType: 'arraybuffer',
    timeout: timeoutMs,
  });
}
