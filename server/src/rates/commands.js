import {
  createChoiceParser,
  parseDollarsToCents,
  parseId,
} from '../admin/parsers.js';
import { PARTNER_TRADES } from '../schemas.js';
import { findSphereRates, upsertRate } from './queries.js';

export function addRateCommands(program, createAction) {
  const rate = program.command('rate').description('Manage payout rates');

  rate
    .command('set')
    .description("Set a trade's payout for future offers")
    .requiredOption('--sphere <id>', 'sphere ID', parseId)
    .requiredOption(
      '--trade <trade>',
      PARTNER_TRADES.join(', '),
      createChoiceParser(PARTNER_TRADES),
    )
    .requiredOption(
      '--amount <dollars>',
      'payout for one job',
      parseDollarsToCents,
    )
    .action(
      createAction(({ pool }, { sphere, trade, amount }) =>
        upsertRate(pool, { sphereId: sphere, trade, amountCents: amount }),
      ),
    );

  rate
    .command('list')
    .description("List each trade's payout")
    .requiredOption('--sphere <id>', 'sphere ID', parseId)
    .action(
      createAction(({ pool }, { sphere }) => findSphereRates(pool, sphere)),
    );
}
