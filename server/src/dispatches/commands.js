import { createChoiceParser, parseId } from '../admin/parsers.js';
import { createRowLimitOption } from '../admin/row-limit.js';
import { requireRecord } from '../errors.js';
import { findDispatchOutcome } from '../outcomes/queries.js';
import { offerToCompany } from '../routing/service.js';
import { cancelDispatch } from './cancellation.js';
import { findDispatch, findSphereDispatches } from './queries.js';
import { DISPATCH_STATES } from './schemas.js';

/** Returns a dispatch with its outcome, and without chart data or the circuit's other outcomes. */
async function getDispatchReport({ pool, clock }, dispatchId) {
  const record = await findDispatch(pool, dispatchId, clock.now());
  const { previousOutcomes, ...dispatch } = requireRecord(
    record,
    `Dispatch ${dispatchId}`,
  );
  const { series, sparkline, ...signatureEvent } = dispatch.signatureEvent;
  const outcome = (await findDispatchOutcome(pool, dispatchId)) ?? null;
  return { ...dispatch, signatureEvent, outcome };
}

export function addDispatchCommands(program, createAction) {
  const dispatch = program.command('dispatch').description('Manage dispatches');

  dispatch
    .command('create')
    .description('Offer an event to a company')
    .requiredOption('--event <id>', "the monitoring platform's event ID")
    .requiredOption('--company <id>', 'company ID', parseId)
    .action(
      createAction(async (dependencies, { event, company }) => {
        const dispatchId = await offerToCompany(dependencies, {
          eventId: event,
          companyId: company,
        });
        return getDispatchReport(dependencies, dispatchId);
      }),
    );

  dispatch
    .command('list')
    .description("List a sphere's dispatches, newest first")
    .requiredOption('--sphere <id>', 'sphere ID', parseId)
    .option(
      '--state <state>',
      DISPATCH_STATES.join(', '),
      createChoiceParser(DISPATCH_STATES),
    )
    .option(
      '--follow-up',
      'only those whose outcome asks for a follow-up',
      false,
    )
    .addOption(createRowLimitOption())
    .action(
      createAction(({ pool, clock }, { sphere, state, followUp, limit }) =>
        findSphereDispatches(pool, {
          sphereId: sphere,
          state,
          onlyFollowUp: followUp,
          now: clock.now(),
          limit,
        }),
      ),
    );

  dispatch
    .command('show')
    .description('Show a dispatch with its outcome')
    .argument('<id>', 'dispatch ID', parseId)
    .action(createAction(getDispatchReport));

  dispatch
    .command('cancel')
    .description('Cancel an open dispatch')
    .argument('<id>', 'dispatch ID', parseId)
    .action(
      createAction(async (dependencies, dispatchId) => {
        await cancelDispatch(dependencies, dispatchId);
        return getDispatchReport(dependencies, dispatchId);
      }),
    );
}
