/** The states of an accepted dispatch, in order. */
export const PROGRESS_STATES = ['accepted', 'en_route', 'on_site', 'completed'];

const ACTIVE_STATES = ['accepted', 'en_route', 'on_site'];

const TRANSITIONS = {
  accept: { from: 'offered', to: 'accepted', timestampKey: 'acceptedAt' },
  decline: { from: 'offered', to: 'declined', timestampKey: 'declinedAt' },
  en_route: { from: 'accepted', to: 'en_route', timestampKey: 'enRouteAt' },
  arrived: { from: 'en_route', to: 'on_site', timestampKey: 'arrivedAt' },
  complete: { from: 'on_site', to: 'completed', timestampKey: 'completedAt' },
};

/** The transition that advances a dispatch. From 'on_site', only an outcome does. */
export const NEXT_ACTIONS_BY_STATE = {
  offered: 'accept',
  accepted: 'en_route',
  en_route: 'arrived',
};

function isOpen(dispatch) {
  return dispatch.state === 'offered' || ACTIVE_STATES.includes(dispatch.state);
}

export function isAnsweredByOther(dispatch, user) {
  return dispatch.technicianId !== null && dispatch.technicianId !== user.id;
}

export function isInQueue(dispatch, user) {
  return (
    isOpen(dispatch) &&
    (user.role === 'hub_electrician' || !isAnsweredByOther(dispatch, user))
  );
}

export function isOverdueOffer(dispatch, now) {
  return dispatch.state === 'offered' && Date.parse(dispatch.expiresAt) <= now;
}

/** Returns false for a dispatch that is known only from its queue row. */
export function hasDetail(dispatch) {
  return dispatch.signatureEvent.series !== undefined;
}

/** `action` is a transition's action, or 'complete' for submitting an outcome. */
export function canApplyAction(dispatch, action, user) {
  return (
    user.role === 'technician' &&
    dispatch.state === TRANSITIONS[action].from &&
    !isAnsweredByOther(dispatch, user)
  );
}

/** Returns `dispatch` as it will be once the server accepts the outbox `entry`. */
export function applyEntry(dispatch, { type, body }, user) {
  const action = type === 'outcome' ? 'complete' : body.action;
  if (!canApplyAction(dispatch, action, user)) {
    return dispatch;
  }
  const { to, timestampKey } = TRANSITIONS[action];
  return {
    ...dispatch,
    state: to,
    technicianId: user.id,
    [timestampKey]: body.occurredAt,
    declineReason: body.reason ?? null,
    outcome: type === 'outcome' ? body : null,
  };
}

/** Orders dispatches by progress, the furthest along first, then by age, the oldest first. */
export function compareQueueOrder(first, second) {
  return (
    ACTIVE_STATES.indexOf(second.state) - ACTIVE_STATES.indexOf(first.state) ||
    Date.parse(first.offeredAt) - Date.parse(second.offeredAt)
  );
}
