import { postOutcome, postTransition } from '../api/dispatches';
import { deleteSite, postHandoff, putSite } from '../api/sites';
import { fetchJob, getDetailChanges } from '../store/dispatches';
import {
  getHandoffConfirmationChanges,
  getSaveConfirmationChanges,
} from '../store/siteOutbox';
import { fetchSite, getSiteRemovalChanges } from '../store/sites';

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
  site: {
    sendEntry: (client, { id, subjectId, body, replacedKeys }) =>
      putSite(client, subjectId, { ...body, replacedKeys }, id),
    getChanges: getSaveConfirmationChanges,
    fetchSubject: fetchSite,
  },
  handoff: {
    sendEntry: (client, { id, subjectId, body }) =>
      postHandoff(client, subjectId, body, id),
    getChanges: getHandoffConfirmationChanges,
    fetchSubject: fetchSite,
  },
  siteDeletion: {
    sendEntry: (client, { id, subjectId }) => deleteSite(client, subjectId, id),
    getChanges: (state, response, { subjectId }) =>
      getSiteRemovalChanges(state, subjectId),
    fetchSubject: fetchSite,
  },
};
