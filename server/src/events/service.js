import { runTransaction } from '../database/pool.js';
import { hasDispatchCovering } from '../routing/queries.js';
import { offerToNextCompany } from '../routing/service.js';
import { requireRecord } from '../errors.js';
import { lockSphere } from '../spheres/queries.js';
import {
  findCircuit,
  findEvent,
  insertEvent,
  markEventUnassigned,
} from './queries.js';
import { downsampleSeries } from './series.js';

const TRADES_BY_EQUIPMENT_TYPE = {
  hvac: 'hvac',
  water_heater: 'plumbing',
  well_pump: 'well',
  septic_pump: 'septic',
  appliance: 'appliance',
};

/** Offers a new event to a company. Returns the dispatch's ID, or null when it creates none. */
async function routeEvent({ db, now }, event) {
  if (await hasDispatchCovering(db, event)) {
    return null;
  }
  const trade = TRADES_BY_EQUIPMENT_TYPE[event.equipment?.type];
  if (event.siteState !== 'handed_off') {
    await markEventUnassigned(db, event, 'site_not_handed_off');
    return null;
  }
  if (!trade) {
    await markEventUnassigned(db, event, 'no_trade');
    return null;
  }
  return offerToNextCompany({ db, now }, { ...event, trade });
}

/** Stores and routes a signature event. A repeated `input.id` creates nothing. */
export function receiveEvent(
  { pool, clock },
  sphereId,
  { id: eventId, ...input },
) {
  const chartData = downsampleSeries(input.series, input.detectedAt);

  return runTransaction(pool, async db => {
    await lockSphere(db, sphereId);
    const storedEvent = await findEvent(db, sphereId, eventId);
    if (storedEvent) {
      return { eventId, dispatchId: storedEvent.firstDispatchId };
    }

    const circuit = await findCircuit(db, { sphereId, ...input });
    requireRecord(circuit, `slotId ${input.slotId} on siteId ${input.siteId}`);
    const event = { ...input, ...chartData, ...circuit, sphereId, eventId };
    await insertEvent(db, event);
    return {
      eventId,
      dispatchId: await routeEvent({ db, now: clock.now() }, event),
    };
  });
}
