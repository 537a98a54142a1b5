/* global expect */
import { toOutcome } from '../../src/domain/outcomes';
import { selectQueue } from '../../src/store/dispatches';
import { selectOutcomeDraft } from '../../src/store/jobActions';
import { getPhotoFileName } from '../../src/store/photos';
import { selectRejections } from '../../src/store/rejections';
import { countSubmissions } from '../support/fixtures';

const TIMESTAMP_KEYS_BY_ACTION = {
  accept: 'acceptedAt',
  decline: 'declinedAt',
  en_route: 'enRouteAt',
  arrived: 'arrivedAt',
};

/** Returns a `{ location, outcome }` for each copy of an outcome that the user can read. */
function findCopies(state, serverJob, outcomeId) {
  const rejectedOutcomes = selectRejections(state).map(({ id, outcome }) => ({
    location: 'in Sync status',
    outcome: { id, ...outcome },
  }));
  const draft =
    selectQueue(state).some(({ id }) => id === serverJob.id) &&
    selectOutcomeDraft(state, serverJob.id);
  return [
    { location: 'on the server', outcome: serverJob.outcome },
    {
      location: 'in the form',
      outcome: draft && { id: draft.outcomeId, ...toOutcome(draft.values) },
    },
    ...rejectedOutcomes,
  ].filter(({ outcome }) => outcome?.id === outcomeId);
}

function checkOutcomesKept({ phone, device, countEvent }, job, serverJob) {
  for (const [id, { values, isSubmitted }] of Object.entries(job.outcomes)) {
    const copies = findCopies(phone.getState(), serverJob, id);
    expect(copies).toHaveLength(1);

    const [{ location, outcome }] = copies;
    expect(outcome).toMatchObject({
      finding: expect.stringContaining(values.finding),
      photoIds: expect.arrayContaining(toOutcome(values).photoIds),
    });
    if (isSubmitted) {
      expect(location).not.toBe('in the form');
    }
    if (location !== 'on the server') {
      const fileNames = outcome.photoIds.map(photoId =>
        getPhotoFileName(photoId),
      );
      expect([...device.files.keys()]).toEqual(
        expect.arrayContaining(fileNames),
      );
    }
    countEvent(`${isSubmitted ? 'submitted outcomes' : 'drafts'} ${location}`);
  }
}

async function checkSubmissionCounts({ countEvent }, { id, outcome }) {
  const counts = await countSubmissions(id);
  expect(counts).toEqual(
    outcome
      ? { outcomes: 1, earnings: 1, photos: outcome.photoIds.length }
      : { outcomes: 0, earnings: 0, photos: 0 },
  );
  countEvent('photos on the server', counts.photos);
}

/** Unless the technician lost the job, every transition is on the server and nothing is rejected. */
function checkTransitionsKept(
  { phone, technician, countEvent },
  job,
  serverJob,
) {
  const rejections = selectRejections(phone.getState()).filter(
    ({ subjectId }) => subjectId === job.id,
  );
  const isAssignee = serverJob.technicianId === technician.id;
  const missingActions = job.actions.filter(
    action => !isAssignee || !serverJob[TIMESTAMP_KEYS_BY_ACTION[action]],
  );
  const isLost =
    ['cancelled', 'expired'].includes(serverJob.state) ||
    (serverJob.technicianId !== null && !isAssignee);

  if (!isLost) {
    expect(rejections).toEqual([]);
  }
  if (rejections.length === 0) {
    expect(missingActions).toEqual([]);
  }
  rejections.forEach(({ code }) => countEvent(`rejections: ${code}`));
}

function summarizeQueue(jobs) {
  return jobs.map(({ id, state, version }) => [id, state, version]).sort();
}

/** Compares the recovered phone with the server, which `readServer(path)` reads as the technician. */
export async function checkFinalState(run, readServer) {
  for (const job of run.jobs) {
    const serverJob = await readServer(`/dispatches/${job.id}`);
    checkOutcomesKept(run, job, serverJob);
    checkTransitionsKept(run, job, serverJob);
    await checkSubmissionCounts(run, serverJob);
  }
  const { items } = await readServer('/dispatches');
  expect(summarizeQueue(selectQueue(run.phone.getState()))).toEqual(
    summarizeQueue(items),
  );
}
