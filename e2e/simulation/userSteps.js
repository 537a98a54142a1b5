import { randomUUID } from 'node:crypto';
import { NEXT_ACTIONS_BY_STATE } from '../../src/domain/dispatches';
import { EMPTY_OUTCOME_VALUES } from '../../src/domain/outcomes';
import { MAX_PHOTO_COUNT } from '../../src/domain/photos';
import { selectQueue } from '../../src/store/dispatches';
import {
  queueOutcome,
  queueTransition,
  saveOutcomeDraft,
  selectOutcomeDraft,
} from '../../src/store/jobActions';
import { importPhoto } from '../../src/store/photos';

// Each step does what the screens offer in the job's current state. `run.jobs` records only what
// the app confirmed to the user; a change that a restart interrupts may or may not take effect.

function getQueueState({ phone }, job) {
  return selectQueue(phone.getState()).find(({ id }) => id === job.id)?.state;
}

function createDraft(job) {
  return {
    dispatchId: job.id,
    outcomeId: randomUUID(),
    circuitLabel: 'Barn well',
    values: {
      ...EMPTY_OUTCOME_VALUES,
      category: 'wiring',
      finding: `Finding for ${job.id}`,
      fixed: true,
    },
  };
}

async function applyTransition({ phone }, job, transition) {
  const queueIfApplicable = async (dispatch, getState) => {
    const { outbox } = getState().records;
    await dispatch(queueTransition(job.id, transition));
    return Object.keys(getState().records.outbox).some(id => !outbox[id]);
  };
  if ((await phone.runThunk(queueIfApplicable))?.result) {
    job.actions.push(transition.action);
  }
}

export async function editDraft(run, { jobIndex, photoCount }) {
  const { phone, device } = run;
  const job = run.jobs[jobIndex];
  if (getQueueState(run, job) !== 'on_site') {
    return;
  }
  const draft =
    selectOutcomeDraft(phone.getState(), job.id) ?? createDraft(job);
  const values = {
    ...draft.values,
    finding: `${draft.values.finding}.`,
    photos: [...draft.values.photos],
  };
  const addPhotosAndSave = async dispatch => {
    for (let index = 0; index < photoCount; index += 1) {
      values.photos.push(await dispatch(importPhoto(device.viewfinderUri)));
    }
    values.photos.splice(MAX_PHOTO_COUNT);
    await dispatch(saveOutcomeDraft({ ...draft, values }));
  };
  if (await phone.runThunk(addPhotosAndSave)) {
    job.outcomes[draft.outcomeId] = { values, isSubmitted: false };
  }
}

export async function advanceJob(run, { jobIndex, actionCount, photoCount }) {
  const { phone } = run;
  const job = run.jobs[jobIndex];
  for (let index = 0; index < actionCount && phone.isSignedIn(); index += 1) {
    const state = getQueueState(run, job);
    const draft = selectOutcomeDraft(phone.getState(), job.id);
    if (NEXT_ACTIONS_BY_STATE[state]) {
      await applyTransition(run, job, { action: NEXT_ACTIONS_BY_STATE[state] });
    } else if (!draft) {
      await editDraft(run, { jobIndex, photoCount });
    } else if (await phone.runThunk(queueOutcome(draft))) {
      job.outcomes[draft.outcomeId] = {
        values: draft.values,
        isSubmitted: true,
      };
    }
  }
}

export async function declineJob(run, { jobIndex }) {
  const job = run.jobs[jobIndex];
  if (getQueueState(run, job) === 'offered') {
    await applyTransition(run, job, { action: 'decline', reason: 'Too far' });
  }
}
