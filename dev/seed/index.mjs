import { fileURLToPath } from 'node:url';
import { importArticles } from '../../server/src/articles/service.js';
import { expireOffers } from '../../server/src/dispatches/expiry.js';
import { PARTNER_TRADES } from '../../server/src/schemas.js';
import { findSpheres } from '../../server/src/spheres/queries.js';
import {
  canReceiveOffers,
  createAccounts,
  createUnusedInvitation,
  getLogin,
} from './accounts.mjs';
import { createMovableClock } from './clock.mjs';
import { LOGINS_BY_TRADE, PASSWORD } from './data/companies.mjs';
import { settleEarnings } from './earnings.mjs';
import { createHistory } from './history.mjs';
import { lockSeed, SPHERE_ID } from './queries.mjs';
import { createOpenJobs, ensureFreshOffer } from './queue.mjs';
import { createRandom } from './random.mjs';
import { createSites } from './sites.mjs';
import { runInOuterTransaction } from './transaction.mjs';

export const ARTICLE_DIRECTORY = fileURLToPath(
  new URL('../../server/articles', import.meta.url),
);

async function populateSphere(dependencies) {
  const startedAt = dependencies.clock.now();
  const context = {
    ...dependencies,
    startedAt,
    clock: createMovableClock(startedAt),
    random: createRandom('Cedar Valley'),
    photoIdCache: new Map(),
  };
  const users = await createAccounts(context);
  await createSites(context);
  for (const trade of PARTNER_TRADES) {
    const login = await getLogin(context, trade);
    await createHistory(context, login, users);
    await createOpenJobs(context, login);
  }
  await settleEarnings(context);
}

/** Uses one transaction, so an interrupted first run leaves the database empty. */
function ensureSphere(dependencies) {
  return runInOuterTransaction(dependencies.pool, async pool => {
    await lockSeed(pool);
    const spheres = await findSpheres(pool);
    if (spheres.length === 0) {
      await populateSphere({ ...dependencies, pool });
    } else if (!spheres.some(sphere => sphere.id === SPHERE_ID)) {
      throw new Error(
        'Refusing to seed a database that has spheres but not the development sphere. Set DATABASE_URL to an empty database.',
      );
    }
  });
}

async function refreshOffers(dependencies) {
  const context = {
    ...dependencies,
    random: createRandom(dependencies.clock.now().toISOString()),
  };
  await expireOffers(context);
  for (const trade of PARTNER_TRADES) {
    const login = await getLogin(context, trade);
    if (await canReceiveOffers(context, login)) {
      await ensureFreshOffer(context, login);
    }
  }
}

/**
 * Creates the development sphere in a migrated database unless it exists, then renews its offers,
 * its unused invitation and the articles. Earlier data is kept.
 */
export async function seedDatabase(dependencies) {
  await ensureSphere(dependencies);
  await refreshOffers(dependencies);
  await importArticles(dependencies, ARTICLE_DIRECTORY);
  const { email, code } = await createUnusedInvitation(dependencies);
  return {
    password: PASSWORD,
    logins: Object.values(LOGINS_BY_TRADE),
    invitation: { email, code },
  };
}
