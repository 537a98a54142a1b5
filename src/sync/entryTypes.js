import { postOutcome, postTransition } from '../api/dispatches';
import { fetchJob, getDetailChanges } from '../store/dispatches';

/**
 * For each type of outbox entry: how to send it, the record changes that its response causes,
 * and the thunk that fetches its subject's real state after a rejection.
 */
export const ENTRY_TYPES = {
  transition: {
    sendEntry: (client, { id, subjectId, body }) =>
      postTransition(client, subjectId, body, id),
    getChanges: (state, response) => getDetailChanges(state, response),
    fetchSubject: fetchJob,
  },
  outcome: {
    sendEntry: (client, { id, body }) => postOutcome(client, body, id),
    getChanges: (state, response) => getDetailChanges(state, response.dispatch),
    fetchSubject: fetchJob,
  },
};
