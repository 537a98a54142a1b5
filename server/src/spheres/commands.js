import { parseDollarsToCents, parseId, parseName } from '../admin/parsers.js';
import { findSpheres } from './queries.js';
import { activateSphere, createSphere, suspendSphere } from './service.js';

export function addSphereCommands(program, createAction) {
  const sphere = program.command('sphere').description('Manage spheres');

  sphere
    .command('create')
    .description('Create a sphere')
    .requiredOption('--name <name>', 'sphere name', parseName)
    .requiredOption(
      '--time-zone <zone>',
      'IANA time zone, such as America/Chicago',
      parseName,
    )
    .requiredOption(
      '--default-rate <dollars>',
      'payout for a trade with no rate',
      parseDollarsToCents,
    )
    .action(
      createAction((dependencies, { name, timeZone, defaultRate }) =>
        createSphere(dependencies, {
          name,
          timeZone,
          defaultRateCents: defaultRate,
        }),
      ),
    );

  sphere
    .command('list')
    .description('List spheres')
    .action(createAction(({ pool }) => findSpheres(pool)));

  sphere
    .command('suspend')
    .description("Refuse a sphere's users and cancel its pending offers")
    .argument('<id>', 'sphere ID', parseId)
    .action(createAction(suspendSphere));

  sphere
    .command('activate')
    .description('End a suspension')
    .argument('<id>', 'sphere ID', parseId)
    .action(createAction(activateSphere));
}
