import { parseId } from '../admin/parsers.js';
import { createRowLimitOption } from '../admin/row-limit.js';
import { findSphereEvents } from './queries.js';

export function addEventCommands(program, createAction) {
  program
    .command('event')
    .description('Inspect signature events')
    .command('list')
    .description("List a sphere's events, newest first")
    .requiredOption('--sphere <id>', 'sphere ID', parseId)
    .option(
      '--unassigned',
      "only each circuit's latest event that awaits a dispatch",
      false,
    )
    .addOption(createRowLimitOption())
    .action(
      createAction(({ pool }, { sphere, unassigned, limit }) =>
        findSphereEvents(pool, {
          sphereId: sphere,
          onlyUnassigned: unassigned,
          limit,
        }),
      ),
    );
}
