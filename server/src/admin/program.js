import { Command } from 'commander';
import { addApiKeyCommands } from '../api-keys/commands.js';
import { addArticleCommands } from '../articles/commands.js';
import { addCompanyCommands } from '../companies/commands.js';
import { addDispatchCommands } from '../dispatches/commands.js';
import { addEarningCommands } from '../earnings/commands.js';
import { addEventCommands } from '../events/commands.js';
import { addInvitationCommands } from '../invitations/commands.js';
import { addRateCommands } from '../rates/commands.js';
import { addSiteCommands } from '../sites/commands.js';
import { addSphereCommands } from '../spheres/commands.js';
import { getSphere } from '../spheres/service.js';
import { addUserCommands } from '../users/commands.js';
import { formatTable } from './output.js';

/**
 * Returns the administrator's command-line program.
 * `getDependencies` is called only by an action, so `--help` needs no database.
 */
export function createProgram({ getDependencies, writeOut, writeErr }) {
  const program = new Command('npm run admin --')
    .description('Inrush administrator commands')
    .option('--json', 'print JSON instead of a table')
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({ writeOut, writeErr })
    .showSuggestionAfterError(false)
    .exitOverride();

  /** Returns an action that calls `handler(dependencies, ...arguments, options)` and prints its result. */
  function createAction(handler, formatResult = formatTable) {
    return async (...commandArguments) => {
      // Commander passes the command itself last, after its arguments and options.
      const command = commandArguments.pop();
      const { json, sphere, limit } = command.optsWithGlobals();
      const dependencies = await getDependencies();
      if (sphere) {
        // An unknown --sphere is an error, not an empty list.
        await getSphere(dependencies.pool, sphere);
      }
      let result = await handler(dependencies, ...commandArguments);
      if (limit && result.length > limit) {
        result = result.slice(0, limit);
        writeErr(`Showing the newest ${limit} rows. Raise --limit for more.\n`);
      }
      writeOut(
        `${json ? JSON.stringify(result, null, 2) : formatResult(result)}\n`,
      );
    };
  }

  addSphereCommands(program, createAction);
  addApiKeyCommands(program, createAction);
  addCompanyCommands(program, createAction);
  addInvitationCommands(program, createAction);
  addUserCommands(program, createAction);
  addRateCommands(program, createAction);
  addSiteCommands(program, createAction);
  addEventCommands(program, createAction);
  addDispatchCommands(program, createAction);
  addEarningCommands(program, createAction);
  addArticleCommands(program, createAction);
  return program;
}
