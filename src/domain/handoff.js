import * as v from 'valibot';
import { isReadyForHandoff } from './circuits';

/** Returns a field that has no input, so that a refused submit reports and scrolls to `message`. */
function createPreconditionSchema(isMet, message) {
  return v.pipe(
    v.optional(v.null(), null),
    v.check(() => isMet, message),
  );
}

/** Returns the schema of the review step. A revision needs no new acknowledgement. */
export function createReviewFormSchema({ panels, isRevision, isInConflict }) {
  return v.object({
    version: createPreconditionSchema(
      !isInConflict,
      'Choose which version to keep first',
    ),
    circuits: createPreconditionSchema(
      isReadyForHandoff(panels),
      'Finish the circuits first',
    ),
    isAcknowledged: isRevision
      ? v.boolean()
      : v.literal(true, 'Confirm this with the customer before you hand off'),
  });
}
