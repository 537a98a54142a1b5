import { randomUUID } from 'node:crypto';
import { handOffSite, saveSite } from '../../server/src/sites/service.js';
import { getLogin } from './accounts.mjs';
import { getWorkdayTime } from './clock.mjs';
import { CIRCUITS } from './data/circuits.mjs';
import { PANEL_LAYOUTS } from './data/panels.mjs';
import { DRAFT_SITE, HANDED_OFF_SITES, MAPPED_SITE } from './data/sites.mjs';
import { uploadPicture } from './photos.mjs';
import { getTransaction } from './transaction.mjs';

const REVISED_SITE_ADDRESS = '1550 Mill Street';
const FIRST_MONITOR_NUMBER = 8816;

async function buildEquipment(context, installer, label, siteIndex) {
  const { type, models, equipmentClass } = CIRCUITS[label];
  const [make, model] = models[siteIndex % models.length];
  const { getInteger } = context.random;
  const dateCode = `${getInteger(16, 24)}${getInteger(10, 52)}`;
  return {
    type,
    make,
    model,
    serial: `${make[0]}${dateCode}-${getInteger(10000, 99999)}`,
    photoIds: [await uploadPicture(context, installer, equipmentClass)],
  };
}

function buildSlot(slotNumber, fields) {
  return {
    id: randomUUID(),
    slotNumber: Number(slotNumber),
    poles: 1,
    label: '',
    sensorId: null,
    equipment: null,
    ...fields,
  };
}

/** Returns an unsaved site whose labelled slots all have a sensor and equipment. */
async function buildSite(
  context,
  installer,
  { layout, ...details },
  siteIndex,
) {
  const panels = [];
  let sensorCount = 0;
  for (const { labels, unmonitoredAmps, ...panel } of PANEL_LAYOUTS[layout]) {
    const slots = Object.entries(unmonitoredAmps).map(
      ([slotNumber, breakerAmps]) => buildSlot(slotNumber, { breakerAmps }),
    );
    for (const [slotNumber, label] of Object.entries(labels)) {
      sensorCount += 1;
      const channel = String(sensorCount).padStart(2, '0');
      slots.push(
        buildSlot(slotNumber, {
          label,
          breakerAmps: CIRCUITS[label].breakerAmps,
          poles: CIRCUITS[label].poles,
          sensorId: `CT-${FIRST_MONITOR_NUMBER + siteIndex}-${channel}`,
          equipment: await buildEquipment(context, installer, label, siteIndex),
        }),
      );
    }
    panels.push({ ...panel, id: randomUUID(), slots });
  }
  return { ...details, id: randomUUID(), version: 0, panels };
}

function getSlot(site, label) {
  return site.panels[0].slots.find(slot => slot.label === label);
}

function saveBackdatedSite(context, installer, site, daysAgo) {
  context.clock.setTime(
    getWorkdayTime(context.random, context.startedAt, daysAgo),
  );
  return saveSite(getTransaction(context), installer, site.id, {
    ...site,
    baseVersion: site.version,
  });
}

async function createRevisions(context, installer, site) {
  getSlot(site, 'Dryer').sensorId = 'CT-9102-01';
  const revisedSite = await saveBackdatedSite(context, installer, site, 58);
  revisedSite.accessNotes += ' New puppy, so keep the gate shut.';
  await saveBackdatedSite(context, installer, revisedSite, 20);
}

async function createUnfinishedSites(context, installer) {
  const siteIndex = HANDED_OFF_SITES.length;
  const draftSite = await buildSite(context, installer, DRAFT_SITE, siteIndex);
  Object.assign(getSlot(draftSite, 'Septic pump'), {
    sensorId: null,
    equipment: null,
  });
  await saveBackdatedSite(context, installer, draftSite, 1);

  const mappedSite = await buildSite(
    context,
    installer,
    MAPPED_SITE,
    siteIndex + 1,
  );
  getSlot(mappedSite, 'Refrigerator').equipment = null;
  getSlot(mappedSite, 'Dryer').equipment = null;
  await saveBackdatedSite(context, installer, mappedSite, 2);
}

export async function createSites(context) {
  const installer = await getLogin(context, 'electrical');
  for (const [siteIndex, details] of HANDED_OFF_SITES.entries()) {
    const draft = await buildSite(context, installer, details, siteIndex);
    await saveBackdatedSite(context, installer, draft, details.handoffDaysAgo);
    const site = await handOffSite(
      getTransaction(context),
      installer,
      draft.id,
      { occurredAt: context.clock.now() },
    );
    if (site.address === REVISED_SITE_ADDRESS) {
      await createRevisions(context, installer, site);
    }
  }
  await createUnfinishedSites(context, installer);
}
