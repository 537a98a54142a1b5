import { createNotFoundError } from '../errors.js';
import { findDispatchOutcome } from '../outcomes/queries.js';
import { findDispatch } from './queries.js';
import { OPEN_STATES } from './schemas.js';

/** Returns which parts of `dispatch` are visible to `user`. */
function getVisibility(dispatch, user) {
  const isOpen = OPEN_STATES.includes(dispatch.state);
  if (user.role === 'hub_electrician') {
    return {
      dispatch: isOpen && dispatch.sphereId === user.sphereId,
      payout: false,
      accessNotes: dispatch.installerCompanyId === user.companyId,
      previousOutcomes: true,
      outcome: false,
    };
  }
  const isAssignee = dispatch.technicianId === user.id;
  const isInQueue = dispatch.state === 'offered' || (isOpen && isAssignee);
  return {
    dispatch: dispatch.companyId === user.companyId,
    payout: true,
    accessNotes: isInQueue,
    previousOutcomes: isInQueue,
    outcome: isAssignee && dispatch.state === 'completed',
  };
}

/** Returns a dispatch as `user` may see it, or throws `not_found`. */
export async function getDispatch({ db, now }, user, dispatchId) {
  const record = await findDispatch(db, dispatchId, now);
  const visibility = record && getVisibility(record, user);
  if (!visibility?.dispatch) {
    throw createNotFoundError(`Dispatch ${dispatchId}`);
  }
  const { sphereId, installerCompanyId, site, ...dispatch } = record;
  return {
    ...dispatch,
    payoutCents: visibility.payout ? dispatch.payoutCents : null,
    site: {
      ...site,
      accessNotes: visibility.accessNotes ? site.accessNotes : null,
    },
    previousOutcomes: visibility.previousOutcomes
      ? dispatch.previousOutcomes
      : [],
    outcome: visibility.outcome
      ? await findDispatchOutcome(db, dispatchId)
      : null,
  };
}
