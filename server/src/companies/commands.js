import { createChoiceParser, parseId, parseName } from '../admin/parsers.js';
import { COMPANY_TRADES } from '../schemas.js';
import { findSphereCompanies, insertCompany } from './queries.js';

export function addCompanyCommands(program, createAction) {
  const company = program
    .command('company')
    .description('Manage partner companies and hubs');

  company
    .command('create')
    .description('Add a company to a sphere; a hub has the trade "electrical"')
    .requiredOption('--sphere <id>', 'sphere ID', parseId)
    .requiredOption('--name <name>', 'company name', parseName)
    .requiredOption(
      '--trade <trade>',
      COMPANY_TRADES.join(', '),
      createChoiceParser(COMPANY_TRADES),
    )
    .action(
      createAction(({ pool }, { sphere, name, trade }) =>
        insertCompany(pool, { sphereId: sphere, name, trade }),
      ),
    );

  company
    .command('list')
    .description("List a sphere's companies")
    .requiredOption('--sphere <id>', 'sphere ID', parseId)
    .action(
      createAction(({ pool }, { sphere }) => findSphereCompanies(pool, sphere)),
    );
}
