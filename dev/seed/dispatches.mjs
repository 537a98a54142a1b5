import { randomUUID } from 'node:crypto';
import { transitionDispatch } from '../../server/src/dispatches/transitions.js';
import { receiveEvent } from '../../server/src/events/service.js';
import { submitOutcome } from '../../server/src/outcomes/service.js';
import { OUTCOME_DEFAULTS } from './data/outcomes/index.mjs';
import { buildEvent } from './events.mjs';
import { uploadPicture } from './photos.mjs';
import { findOpenOffer, SPHERE_ID } from './queries.mjs';
import { getTransaction } from './transaction.mjs';

// [minimum, maximum] minutes since the previous action.
const DELAY_MINUTES_BY_ACTION = {
  accept: [0.5, 4],
  decline: [1, 6],
  en_route: [2, 12],
  arrived: [14, 42],
  complete: [30, 100],
};

const ACTIONS_BY_STATE = {
  offered: [],
  accepted: ['accept'],
  en_route: ['accept', 'en_route'],
  on_site: ['accept', 'en_route', 'arrived'],
};

function advanceClock({ clock, random }, action) {
  clock.advanceMinutes(random.getNumber(...DELAY_MINUTES_BY_ACTION[action]));
}

/** Reports an event on `circuit` and returns the offer that routing created for it. */
export async function createOffer(context, circuit, kind) {
  await receiveEvent(context, SPHERE_ID, buildEvent(context, circuit, kind));
  return findOpenOffer(context.pool, circuit.slotId);
}

export async function applyTransition(
  context,
  technician,
  dispatchId,
  transition,
) {
  advanceClock(context, transition.action);
  await transitionDispatch(getTransaction(context), technician, dispatchId, {
    ...transition,
    occurredAt: context.clock.now(),
  });
}

export async function advanceOffer(context, technician, dispatchId, state) {
  for (const action of ACTIONS_BY_STATE[state]) {
    await applyTransition(context, technician, dispatchId, { action });
  }
}

export async function completeOffer(context, technician, dispatchId, outcome) {
  const { pictureNames, kind, ...report } = { ...OUTCOME_DEFAULTS, ...outcome };
  await advanceOffer(context, technician, dispatchId, 'on_site');
  advanceClock(context, 'complete');
  const photoIds = [];
  for (const pictureName of pictureNames) {
    photoIds.push(await uploadPicture(context, technician, pictureName));
  }
  await submitOutcome(getTransaction(context), technician, {
    ...report,
    id: randomUUID(),
    dispatchId,
    photoIds,
    occurredAt: context.clock.now(),
  });
}
