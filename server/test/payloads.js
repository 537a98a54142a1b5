import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { clock } from './clock.js';

export function buildEquipment(overrides) {
  return {
    type: 'well_pump',
    make: 'Goulds',
    model: '10GS15',
    serial: null,
    photoIds: [],
    ...overrides,
  };
}

export function buildSlot(overrides) {
  return {
    id: randomUUID(),
    slotNumber: 5,
    breakerAmps: 30,
    poles: 2,
    label: 'Well pump',
    sensorId: `CT-${randomUUID()}`,
    equipment: buildEquipment(),
    ...overrides,
  };
}

export function buildPanel(overrides) {
  return {
    id: randomUUID(),
    name: 'Main panel',
    mainAmps: 200,
    slots: [buildSlot()],
    ...overrides,
  };
}

/** `slots` is shorthand for one panel that holds them. */
export function buildSite({ slots = [buildSlot()], ...overrides } = {}) {
  return {
    id: randomUUID(),
    address: '418 Quarry Road',
    locality: 'Cedar Hollow',
    lat: 42.51,
    lng: -92.44,
    customerFirstName: 'Joan',
    accessNotes: 'Gate code 4417',
    panels: [buildPanel({ slots })],
    ...overrides,
  };
}

export function buildEvent(site, overrides) {
  return {
    id: `event-${randomUUID()}`,
    siteId: site.id,
    slotId: site.panels[0].slots[0].id,
    detectedAt: clock.now(),
    kind: 'current_rise',
    baselineAmps: 9.4,
    currentAmps: 14.8,
    baselineWatts: 2160,
    currentWatts: 3400,
    series: [],
    ...overrides,
  };
}

export function buildOutcome(dispatchId, overrides) {
  return {
    id: randomUUID(),
    dispatchId,
    category: 'equipment_fault',
    finding: 'Run capacitor bulged',
    workDone: 'Replaced the capacitor',
    parts: [{ name: 'Run capacitor 10 µF', qty: 1 }],
    fixed: true,
    followUp: false,
    photoIds: [],
    occurredAt: clock.now(),
    ...overrides,
  };
}

/** Returns a sharp pipeline for a one-color image. */
export function createImage({
  width = 64,
  height = 48,
  background = 'steelblue',
} = {}) {
  return sharp({ create: { width, height, background, channels: 3 } });
}
