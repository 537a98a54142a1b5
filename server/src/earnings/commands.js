import { formatTable } from '../admin/output.js';
import { createParser, parseId } from '../admin/parsers.js';
import { ApiError } from '../errors.js';
import { formatEarningsCsv } from './csv.js';
import { monthSchema } from './schemas.js';
import { approveEarnings, listEarnings, payEarnings } from './service.js';

function getSelection({ id, sphere, month }) {
  const isValid = id ? !sphere && !month : sphere && month;
  if (!isValid) {
    throw new ApiError(
      'invalid_request',
      'Pass either --sphere and --month, or --id',
    );
  }
  return { earningId: id, sphereId: sphere, month };
}

/** Returns a table formatter that omits the columns that only the export needs. */
function createTableFormatter(emptyMessage) {
  return earnings => {
    const rows = earnings.map(
      ({ month, technicianEmail, trade, currency, dispatchId, ...row }) => row,
    );
    return rows.length > 0 ? formatTable(rows) : emptyMessage;
  };
}

export function addEarningCommands(program, createAction) {
  const earning = program
    .command('earning')
    .description('Review, approve and pay earnings');

  function addSelectionCommand(
    name,
    description,
    serviceFunction,
    formatResult,
  ) {
    earning
      .command(name)
      .description(description)
      .option('--sphere <id>', 'sphere ID, with --month', parseId)
      .option(
        '--month <YYYY-MM>',
        "month in the sphere's time zone",
        createParser(monthSchema),
      )
      .option('--id <id>', 'one earning, instead of a month', parseId)
      .action(
        createAction(
          (dependencies, options) =>
            serviceFunction(dependencies, getSelection(options)),
          formatResult,
        ),
      );
  }

  addSelectionCommand(
    'list',
    'List earnings by company, technician and date',
    listEarnings,
    createTableFormatter('No earnings.'),
  );
  addSelectionCommand(
    'approve',
    'Approve pending earnings and list those that changed',
    approveEarnings,
    createTableFormatter('No pending earnings to approve.'),
  );
  addSelectionCommand(
    'pay',
    'Mark approved earnings as paid and list those that changed',
    payEarnings,
    createTableFormatter('No approved earnings to pay.'),
  );
  addSelectionCommand(
    'export',
    'Print earnings as CSV; use "npm run --silent" to redirect it to a file',
    listEarnings,
    formatEarningsCsv,
  );
}
