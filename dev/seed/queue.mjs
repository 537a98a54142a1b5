import { cancelDispatch } from '../../server/src/dispatches/cancellation.js';
import { findQueue } from '../../server/src/dispatches/queries.js';
import { receiveEvent } from '../../server/src/events/service.js';
import { addMinutes } from './clock.mjs';
import { OPEN_JOBS_BY_TRADE } from './data/openJobs.mjs';
import { advanceOffer, createOffer } from './dispatches.mjs';
import { listFreeCircuits, sendEventsUntilOffered } from './events.mjs';
import { SPHERE_ID } from './queries.mjs';

const FRESH_OFFER_MINUTES_LEFT = 10;

// [minimum, maximum]. Each minimum exceeds the time that the state's transitions can take.
const AGE_MINUTES_BY_STATE = {
  offered: [1, 3],
  accepted: [12, 40],
  en_route: [18, 30],
  on_site: [59, 75],
};

/** Fills the first queue of `login`. Requires that the trade's next offer goes to the other company. */
export async function createOpenJobs(context, login) {
  const { clock, random, startedAt } = context;
  clock.setTime(startedAt);
  const circuits = await listFreeCircuits(context, login.trade);
  const jobs = OPEN_JOBS_BY_TRADE[login.trade].map(
    ([state, address, label, kind]) => ({
      state,
      kind,
      circuit: circuits.find(
        circuit => circuit.address === address && circuit.label === label,
      ),
    }),
  );

  // The other company now holds the latest offer, so routing gives the backdated ones to the login.
  await createOffer(
    context,
    circuits.find(circuit => jobs.every(job => job.circuit !== circuit)),
  );

  for (const { state, kind, circuit } of jobs) {
    clock.setTime(
      addMinutes(startedAt, -random.getNumber(...AGE_MINUTES_BY_STATE[state])),
    );
    const offer = await createOffer(context, circuit, kind);
    await advanceOffer(context, login, offer.id, state);
  }
}

/** Replaces the offers in the queue of `login` with a new one, unless one of them is fresh. */
export async function ensureFreshOffer(context, login) {
  const now = context.clock.now();
  const queue = await findQueue(context.pool, { user: login, now });
  const offers = queue.filter(dispatch => dispatch.state === 'offered');
  if (
    offers.some(
      offer => offer.expiresAt >= addMinutes(now, FRESH_OFFER_MINUTES_LEFT),
    )
  ) {
    return;
  }
  for (const offer of offers) {
    await cancelDispatch(context, offer.id);
  }
  await sendEventsUntilOffered(context, login, event =>
    receiveEvent(context, SPHERE_ID, event),
  );
}
