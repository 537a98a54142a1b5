import { randomUUID } from 'node:crypto';
import { eventKindSchema } from '../../server/src/events/schemas.js';
import { offerToCompany } from '../../server/src/routing/service.js';
import { addMinutes, DAY_MINUTES } from './clock.mjs';
import { CIRCUITS } from './data/circuits.mjs';
import { SIGNATURES } from './data/signatures.mjs';
import { findFreeCircuits, findOpenOffer } from './queries.mjs';
import { buildSeries } from './series.mjs';

const VOLTS_PER_POLE = 120;
// A site has no events until the monitor has had time to learn its baselines.
const BASELINE_DAYS = 14;

export function listFreeCircuits({ pool, clock }, trade) {
  const labels = Object.keys(CIRCUITS).filter(
    label => CIRCUITS[label].trade === trade,
  );
  return findFreeCircuits(pool, {
    labels,
    equipmentType: CIRCUITS[labels[0]].type,
    handedOffBefore: addMinutes(clock.now(), -BASELINE_DAYS * DAY_MINUTES),
  });
}

/** Returns a signature event on `circuit`, detected now. */
export function buildEvent(
  { clock, random },
  circuit,
  kind = random.pickItem(eventKindSchema.options),
) {
  const { equipmentClass, baselineAmps, poles } = CIRCUITS[circuit.label];
  const signature = SIGNATURES[equipmentClass];
  const currentAmps = Number(
    (baselineAmps * signature.ampsRatios[kind]).toFixed(1),
  );
  const computeWatts = amps =>
    Math.round((amps * poles * VOLTS_PER_POLE * signature.powerFactor) / 10) *
    10;
  const event = {
    id: `evt_${randomUUID()}`,
    siteId: circuit.siteId,
    slotId: circuit.slotId,
    detectedAt: clock.now(),
    kind,
    baselineAmps,
    currentAmps,
    baselineWatts: computeWatts(baselineAmps),
    currentWatts: computeWatts(currentAmps),
  };
  return { ...event, series: buildSeries(random, { ...event, signature }) };
}

/**
 * Calls `sendEvent(event)` on one free circuit after another until an offer reaches the company
 * of `technician`, because routing alternates between companies. Returns `{ circuit, event }`.
 */
export async function sendEventsUntilOffered(context, technician, sendEvent) {
  const { trade, companyId } = technician;
  for (const circuit of await listFreeCircuits(context, trade)) {
    const event = buildEvent(context, circuit);
    const { dispatchId } = await sendEvent(event);
    if (!dispatchId) {
      // Every company recently passed on this circuit, so dispatch it as an administrator would.
      await offerToCompany(context, { eventId: event.id, companyId });
    }
    const offer = await findOpenOffer(context.pool, circuit.slotId);
    if (offer.companyId === companyId) {
      return { circuit, event };
    }
  }
  throw new Error(
    `Every ${trade} circuit has an open dispatch. Complete one or let an offer expire.`,
  );
}
