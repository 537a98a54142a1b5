import { cancelDispatch } from '../../server/src/dispatches/cancellation.js';
import { expireOffers } from '../../server/src/dispatches/expiry.js';
import { addMinutes, getWorkdayTime } from './clock.mjs';
import { CIRCUITS } from './data/circuits.mjs';
import { OUTCOMES_BY_EQUIPMENT_CLASS } from './data/outcomes/index.mjs';
import {
  advanceOffer,
  applyTransition,
  completeOffer,
  createOffer,
} from './dispatches.mjs';
import { listFreeCircuits } from './events.mjs';
import { findOpenOffer } from './queries.mjs';

const HISTORY_DAYS = 90;
// A trade has an event every day in this period, and every second day before it.
const RECENT_DAYS = 30;
const LATEST_JOB_MINUTES_AGO = 22 * 60;
const DECLINE_REASONS = ['Too far away', 'Fully booked'];

// How the offers to a login's company end, by position in a repeating sequence. A fixed sequence
// gives every login each state in both Pulse windows. The login completes all other offers.
const ENDING_SEQUENCE_LENGTH = 15;
const ENDINGS_BY_POSITION = {
  2: 'cancelled',
  5: 'teammate',
  9: 'declined',
  13: 'expired',
};

/** Ends `offer`. After a decline or an expiry, the other company completes the job. */
async function endOffer(context, { offer, circuit, outcome, ending }, staff) {
  const { clock, pool, random } = context;
  const { login, teammates, competitors } = staff;
  // An outcome's photos are visible only to its technician, so only the login's have any.
  const completeAsOneOf = (technicians, { id }) =>
    completeOffer(context, random.pickItem(technicians), id, {
      ...outcome,
      pictureNames: [],
    });

  switch (ending) {
    case 'competitor':
      return completeAsOneOf(competitors, offer);
    case 'teammate':
      return completeAsOneOf(teammates, offer);
    case 'cancelled':
      await advanceOffer(context, login, offer.id, 'accepted');
      clock.advanceMinutes(random.getNumber(5, 20));
      return cancelDispatch(context, offer.id);
    case 'declined':
      await applyTransition(context, login, offer.id, {
        action: 'decline',
        reason: random.pickItem(DECLINE_REASONS),
      });
      return completeAsOneOf(
        competitors,
        await findOpenOffer(pool, circuit.slotId),
      );
    case 'expired':
      clock.setTime(offer.expiresAt);
      await expireOffers(context);
      return completeAsOneOf(
        competitors,
        await findOpenOffer(pool, circuit.slotId),
      );
    default:
      return completeOffer(context, login, offer.id, outcome);
  }
}

function groupStaff(login, users) {
  const others = users.filter(
    user => user.trade === login.trade && user.id !== login.id,
  );
  return {
    login,
    teammates: others.filter(user => user.companyId === login.companyId),
    competitors: others.filter(user => user.companyId !== login.companyId),
  };
}

/** Creates the past jobs of the trade of `login`. The trade's next offer goes to the other company. */
export async function createHistory(context, login, users) {
  const { clock, random, startedAt } = context;
  const staff = groupStaff(login, users);
  const latestKindsBySlotId = new Map();
  let position = random.getInteger(0, 2);

  function getNextEnding() {
    position = (position + 1) % ENDING_SEQUENCE_LENGTH;
    return ENDINGS_BY_POSITION[position] ?? 'completed';
  }

  async function createPastJob(getLoginEnding) {
    const [circuit] = await listFreeCircuits(context, login.trade);
    const outcomes =
      OUTCOMES_BY_EQUIPMENT_CLASS[CIRCUITS[circuit.label].equipmentClass];
    const outcome = random.pickItem(
      outcomes.filter(
        ({ kind }) => kind !== latestKindsBySlotId.get(circuit.slotId),
      ),
    );
    latestKindsBySlotId.set(circuit.slotId, outcome.kind);
    const offer = await createOffer(context, circuit, outcome.kind);
    const ending =
      offer.companyId === login.companyId ? getLoginEnding() : 'competitor';
    await endOffer(context, { offer, circuit, outcome, ending }, staff);
    return ending;
  }

  for (let daysAgo = HISTORY_DAYS; daysAgo > 1; daysAgo -= 1) {
    if (daysAgo <= RECENT_DAYS || daysAgo % 2 === 0) {
      clock.setTime(getWorkdayTime(random, startedAt, daysAgo));
      await createPastJob(getNextEnding);
    }
  }

  clock.setTime(addMinutes(startedAt, -LATEST_JOB_MINUTES_AGO));
  let latestEnding;
  do {
    latestEnding = await createPastJob(() => 'completed');
  } while (latestEnding === 'competitor');
}
