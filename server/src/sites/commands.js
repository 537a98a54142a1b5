import { formatTable } from '../admin/output.js';
import { parseId } from '../admin/parsers.js';
import { requireRecord } from '../errors.js';
import { findSite, findSphereSites } from './queries.js';

function formatSite({ panels, ...site }) {
  const slotRows = panels.flatMap(panel =>
    panel.slots.map(({ id, equipment, ...slot }) => ({
      slotId: id,
      panel: panel.name,
      ...slot,
      equipmentType: equipment?.type,
    })),
  );
  return `${formatTable(site)}\n\n${formatTable(slotRows)}`;
}

export function addSiteCommands(program, createAction) {
  const site = program.command('site').description('Inspect installed sites');

  site
    .command('list')
    .description("List a sphere's sites")
    .requiredOption('--sphere <id>', 'sphere ID', parseId)
    .action(
      createAction(({ pool }, { sphere }) => findSphereSites(pool, sphere)),
    );

  site
    .command('show')
    .description(
      'Show a site with the slot and sensor IDs that the monitoring platform needs',
    )
    .argument('<id>', 'site ID', parseId)
    .action(
      createAction(
        async ({ pool }, siteId) =>
          requireRecord(await findSite(pool, siteId), `Site ${siteId}`),
        formatSite,
      ),
    );
}
