import { internalStorage } from './internalStorage';

const STORAGE_KEY = 'displayedOfferIds';
// Far more than one company is offered within an offer's 15-minute lifetime.
const MAX_ID_COUNT = 200;

async function loadDispatchIds() {
  return JSON.parse((await internalStorage.getItem(STORAGE_KEY)) ?? '[]');
}

export async function isOfferRecorded(dispatchId) {
  return (await loadDispatchIds()).includes(dispatchId);
}

export async function recordOffer(dispatchId) {
  const dispatchIds = [...(await loadDispatchIds()), dispatchId];
  await internalStorage.setItem(
    STORAGE_KEY,
    JSON.stringify(dispatchIds.slice(-MAX_ID_COUNT)),
  );
}

export function clearOfferHistory() {
  return internalStorage.removeItem(STORAGE_KEY);
}
