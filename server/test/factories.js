import { randomUUID } from 'node:crypto';
import { createApiKey } from '../src/api-keys/service.js';
import { redeemInvitation, refreshSession } from '../src/auth/service.js';
import { insertCompany } from '../src/companies/queries.js';
import * as invitations from '../src/invitations/service.js';
import { insertSphere } from '../src/spheres/queries.js';
import { buildSite } from './payloads.js';
import {
  postEvent,
  postHandoff,
  postTransition,
  putSite,
  sendGet,
} from './requests.js';
import { clock, testServer } from './test-server.js';

export const PASSWORD = 'correct horse battery';

export function getSuccessBody({ status, body }) {
  if (status !== 200) {
    throw new Error(
      `Set-up request failed with ${status}: ${JSON.stringify(body)}`,
    );
  }
  return body;
}

/** Returns a sphere with its `apiKey`. */
export async function createSphere(overrides) {
  const sphere = await insertSphere(testServer.dependencies.pool, {
    name: 'Cedar Valley',
    timeZone: 'America/Chicago',
    defaultRateCents: 14500,
    ...overrides,
  });
  const { key } = await createApiKey(testServer.dependencies, sphere.id);
  return { ...sphere, apiKey: key };
}

export function createCompany(
  sphere,
  { name = 'Clearwater Well', trade = 'well' } = {},
) {
  return insertCompany(testServer.dependencies.pool, {
    sphereId: sphere.id,
    name,
    trade,
  });
}

export function createInvitation(company, overrides) {
  return invitations.createInvitation(testServer.dependencies, {
    companyId: company.id,
    email: `${randomUUID()}@example.com`,
    displayName: 'Dana Reyes',
    role: company.trade === 'electrical' ? 'hub_electrician' : 'technician',
    ...overrides,
  });
}

/** Returns a signed-in user of `company` with their `accessToken` and `refreshToken`. */
export async function createUser(company, overrides) {
  const invitation = await createInvitation(company, overrides);
  const { user, ...tokens } = await redeemInvitation(testServer.dependencies, {
    ...invitation,
    password: PASSWORD,
  });
  return { ...user, ...tokens };
}

/** Returns the only technician of a new company. */
export async function createTechnician(sphere, companyOverrides) {
  return createUser(await createCompany(sphere, companyOverrides));
}

/** Returns the only electrician of a new hub. */
export async function createElectrician(sphere) {
  return createUser(
    await createCompany(sphere, {
      name: 'Valley Electric',
      trade: 'electrical',
    }),
  );
}

/** Returns the only electrician of a new sphere. */
export async function createHubElectrician() {
  return createElectrician(await createSphere());
}

export function createColleague(electrician, overrides) {
  return createUser(
    { id: electrician.companyId, trade: 'electrical' },
    overrides,
  );
}

/** Advances the clock by `duration` and replaces the expired tokens of `users`. */
export async function advanceClock(duration, ...users) {
  clock.advanceBy(duration);
  for (const user of users) {
    const { accessToken, refreshToken } = await refreshSession(
      testServer.dependencies,
      user.refreshToken,
    );
    Object.assign(user, { accessToken, refreshToken });
  }
}

export async function createSite(electrician, overrides) {
  return getSuccessBody(await putSite(electrician, buildSite(overrides)));
}

export async function createHandedOffSite(electrician, overrides) {
  const site = await createSite(electrician, overrides);
  return getSuccessBody(await postHandoff(electrician, site.id));
}

/** Returns a new sphere with a hub, one well company with one technician, and a well pump's site. */
export async function createStaffedSphere(siteOverrides) {
  const sphere = await createSphere();
  const company = await createCompany(sphere);
  const technician = await createUser(company);
  const electrician = await createElectrician(sphere);
  const site = await createHandedOffSite(electrician, siteOverrides);
  return { sphere, company, technician, electrician, site };
}

export async function createOfferedDispatch(siteOverrides) {
  const fixture = await createStaffedSphere(siteOverrides);
  const { dispatchId } = getSuccessBody(
    await postEvent(fixture.sphere, fixture.site),
  );
  const dispatch = getSuccessBody(
    await sendGet(fixture.technician, `/dispatches/${dispatchId}`),
  );
  return { ...fixture, dispatch };
}

export async function advanceToOnSite(technician, dispatchId) {
  await postTransition(technician, dispatchId, { action: 'accept' });
  await postTransition(technician, dispatchId, { action: 'en_route' });
  return getSuccessBody(
    await postTransition(technician, dispatchId, { action: 'arrived' }),
  );
}

export async function createOnSiteDispatch() {
  const fixture = await createOfferedDispatch();
  return {
    ...fixture,
    dispatch: await advanceToOnSite(fixture.technician, fixture.dispatch.id),
  };
}

export async function getQueueIds(user) {
  const { items } = getSuccessBody(await sendGet(user, '/dispatches'));
  return items.map(dispatch => dispatch.id);
}
