import { logOut, redeemInvitation } from '../../server/src/auth/service.js';
import { insertCompany } from '../../server/src/companies/queries.js';
import { createInvitation } from '../../server/src/invitations/service.js';
import { upsertRate } from '../../server/src/rates/queries.js';
import { createSphere, getSphere } from '../../server/src/spheres/service.js';
import { findUser, findUserByEmail } from '../../server/src/users/queries.js';
import { updateProfile } from '../../server/src/users/service.js';
import { getWorkdayTime } from './clock.mjs';
import {
  COMPANIES,
  LOGINS_BY_TRADE,
  PASSWORD,
  PAYOUT_CENTS_BY_TRADE,
} from './data/companies.mjs';
import { assignSeedSphereId, SPHERE_ID } from './queries.mjs';

const SPHERE_AGE_DAYS = 180;
// 555-0100 to 555-0199 are reserved for fiction.
const FIRST_PHONE_SUFFIX = 42;

async function createSphereWithRates(context) {
  const sphere = await createSphere(context, {
    name: 'Cedar Valley',
    timeZone: 'America/Chicago',
    defaultRateCents: 12500,
  });
  await assignSeedSphereId(context.pool, sphere.id);
  for (const [trade, amountCents] of Object.entries(PAYOUT_CENTS_BY_TRADE)) {
    await upsertRate(context.pool, { sphereId: SPHERE_ID, trade, amountCents });
  }
}

async function createUser(context, company, { email, displayName, phone }) {
  const { code } = await createInvitation(context, {
    companyId: company.id,
    email,
    displayName,
    role: company.trade === 'electrical' ? 'hub_electrician' : 'technician',
  });
  const { user, accessToken } = await redeemInvitation(context, {
    email,
    code,
    password: PASSWORD,
  });
  await logOut(context, accessToken);
  return updateProfile(context, user.id, { phone });
}

/** Creates the sphere, its companies and their users, and returns the users. */
export async function createAccounts(context) {
  context.clock.setTime(
    getWorkdayTime(context.random, context.startedAt, SPHERE_AGE_DAYS),
  );
  await createSphereWithRates(context);

  const users = [];
  for (const { name, trade, domain, hasLogin, staff } of COMPANIES) {
    const company = await insertCompany(context.pool, {
      sphereId: SPHERE_ID,
      name,
      trade,
    });
    for (const [index, displayName] of staff.entries()) {
      const [firstName] = displayName.toLowerCase().split(' ');
      const email =
        hasLogin && index === 0
          ? LOGINS_BY_TRADE[trade].email
          : `${firstName}@${domain}`;
      const phone = `(319) 555-01${FIRST_PHONE_SUFFIX + users.length}`;
      users.push(
        await createUser(context, company, { email, displayName, phone }),
      );
    }
  }
  return users;
}

/** Returns the user who is the test login of `trade`. */
export async function getLogin({ pool }, trade) {
  const { id } = await findUserByEmail(pool, LOGINS_BY_TRADE[trade].email);
  return findUser(pool, id);
}

/** Returns false after an administrator command has deactivated `user` or suspended the sphere. */
export async function canReceiveOffers({ pool }, user) {
  const { deactivatedAt } = await findUserByEmail(pool, user.email);
  const { status } = await getSphere(pool, user.sphereId);
  return !deactivatedAt && status === 'active';
}

/** Invites a technician to the well login's company, at the first address that has no account. */
export async function createUnusedInvitation(dependencies) {
  const { companyId } = await getLogin(dependencies, 'well');
  let email = 'invited@inrush.example';
  for (
    let suffix = 2;
    await findUserByEmail(dependencies.pool, email);
    suffix += 1
  ) {
    email = `invited${suffix}@inrush.example`;
  }
  return createInvitation(dependencies, {
    companyId,
    email,
    displayName: 'Jordan Ellis',
    role: 'technician',
  });
}
