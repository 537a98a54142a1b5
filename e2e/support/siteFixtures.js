import { randomUUID } from 'node:crypto';
import { callApi } from './backend';

export const SITE_ADDRESS = '72 Orchard Lane';

const EQUIPMENT = { make: '', model: '', serial: null, photoIds: [] };

export function buildSlot(overrides) {
  return {
    id: randomUUID(),
    slotNumber: 1,
    breakerAmps: 30,
    poles: 1,
    label: '',
    sensorId: null,
    equipment: null,
    ...overrides,
  };
}

export function buildPanel(overrides) {
  return {
    id: randomUUID(),
    name: 'Main panel',
    mainAmps: 200,
    slots: [],
    ...overrides,
  };
}

/** Returns a well pump in slot 1 and a septic pump in slot 9, with no sensors. */
export function buildUnmappedSlots() {
  return [
    buildSlot({ slotNumber: 1, label: 'Well pump' }),
    buildSlot({ slotNumber: 9, label: 'Septic pump' }),
  ];
}

/** Returns the same two circuits, ready for handoff, with sensors CT-1 and CT-9. */
export function buildCompleteSlots() {
  return buildUnmappedSlots().map((slot, index) => ({
    ...slot,
    sensorId: `CT-${slot.slotNumber}`,
    equipment: { type: ['well_pump', 'septic_pump'][index], ...EQUIPMENT },
  }));
}

/** Creates a site, or saves `site` over its own version. `slots` is shorthand for one panel. */
export function putSite(user, { slots = [], ...site } = {}) {
  return callApi(user.accessToken, 'PUT', `/sites/${site.id ?? randomUUID()}`, {
    baseVersion: site.version ?? 0,
    address: SITE_ADDRESS,
    locality: 'Millbrook',
    lat: 42.56,
    lng: -92.44,
    customerFirstName: 'Theo',
    panels: [buildPanel({ slots })],
    ...site,
  });
}

export function postHandoff(user, { id }) {
  return callApi(user.accessToken, 'POST', `/sites/${id}/handoff`, {
    customerAcknowledged: true,
    occurredAt: new Date(),
  });
}

export async function listSites(user) {
  return (await callApi(user.accessToken, 'GET', '/sites')).items;
}

/** Returns the most recently saved site of the user's company, or undefined. */
export async function getLatestSite(user) {
  const [summary] = await listSites(user);
  return summary && callApi(user.accessToken, 'GET', `/sites/${summary.id}`);
}
