import { canApplyAction } from '../domain/dispatches';
import { toOutcome } from '../domain/outcomes';
import { getServerTimestamp } from './connection';
import { selectJob } from './dispatches';
import { createEntry, selectOutboxEntries } from './outbox';
import { commitRecords } from './records';
import { selectUser } from './session';

export const selectOutcomeDraft = (state, dispatchId) =>
  state.records.outcomeDrafts[dispatchId];
export const selectHasOutcomeDraft = (state, dispatchId) =>
  Boolean(selectOutcomeDraft(state, dispatchId));

function isOutcomeSubmitted(state, { dispatchId, outcomeId }) {
  const submittedOutcomes = [
    selectJob(state, dispatchId)?.outcome,
    ...selectOutboxEntries(state).map(entry => entry.body),
    ...Object.values(state.records.rejections).map(
      rejection => rejection.outcome,
    ),
  ];
  return submittedOutcomes.some(outcome => outcome?.id === outcomeId);
}

/** Queues a transition. One that no longer applies, such as a double tap's second, queues nothing. */
export const queueTransition = (dispatchId, { action, reason }) =>
  commitRecords(state => {
    const job = selectJob(state, dispatchId);
    if (!canApplyAction(job, action, selectUser(state))) {
      return {};
    }
    const entry = createEntry(state, {
      type: 'transition',
      subjectId: dispatchId,
      subjectName: job.slot.label,
      body: { action, reason, occurredAt: getServerTimestamp(state) },
    });
    return { outbox: { [entry.id]: entry } };
  });

/** `draft` is `{ dispatchId, outcomeId, circuitLabel, values }`, where `values` are the form's. */
export const saveOutcomeDraft = draft =>
  commitRecords(state => {
    if (isOutcomeSubmitted(state, draft)) {
      return {};
    }
    return {
      outcomeDrafts: {
        [draft.dispatchId]: { ...draft, updatedAt: getServerTimestamp(state) },
      },
    };
  });

export const deleteOutcomeDraft = dispatchId =>
  commitRecords(() => ({ outcomeDrafts: { [dispatchId]: null } }));

/**
 * Replaces a draft, whose `values` are validated, with an outbox entry. It is queued whatever the
 * job's state: if the server rejects it, it stays readable in Sync status.
 */
export const queueOutcome = draft =>
  commitRecords(state => {
    if (isOutcomeSubmitted(state, draft)) {
      return {};
    }
    const { dispatchId, outcomeId, circuitLabel, values } = draft;
    const entry = createEntry(state, {
      type: 'outcome',
      subjectId: dispatchId,
      subjectName: circuitLabel,
      body: {
        ...toOutcome(values),
        id: outcomeId,
        dispatchId,
        occurredAt: getServerTimestamp(state),
      },
      photos: values.photos,
    });
    return {
      outbox: { [entry.id]: entry },
      outcomeDrafts: { [dispatchId]: null },
    };
  });
