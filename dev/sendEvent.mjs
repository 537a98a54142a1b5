import { isIPv6 } from 'node:net';
import { createApiKey, revokeApiKey } from '../server/src/api-keys/service.js';
import { loadConfig } from '../server/src/config.js';
import { createDependencies } from '../server/src/dependencies.js';
import { PARTNER_TRADES } from '../server/src/schemas.js';
import { findSphere } from '../server/src/spheres/queries.js';
import { canReceiveOffers, getLogin } from './seed/accounts.mjs';
import { sendEventsUntilOffered } from './seed/events.mjs';
import { SPHERE_ID } from './seed/queries.mjs';
import { createRandom } from './seed/random.mjs';

const REQUEST_TIMEOUT_MS = 15_000;

async function sendRequest({ host, port, tlsCertFile }, path, options) {
  const hostname = isIPv6(host) ? `[${host}]` : host;
  const origin = `${tlsCertFile ? 'https' : 'http'}://${hostname}:${port}`;
  const response = await fetch(`${origin}${path}`, {
    ...options,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(error => {
    throw new Error(
      `Cannot reach the development server at ${origin} (${error.cause?.code ?? error.message}). Start it with "npm run dev".`,
      { cause: error },
    );
  });
  if (!response.ok) {
    throw new Error(
      `${response.url} returned ${response.status}: ${await response.text()}`,
    );
  }
  return response;
}

async function postEvent(config, apiKey, event) {
  const response = await sendRequest(config, '/events', {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${apiKey.key}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(event),
  });
  return response.json();
}

async function sendOfferToLogin(context, trade) {
  if (!(await findSphere(context.pool, SPHERE_ID))) {
    throw new Error(
      'The database at DATABASE_URL has no development sphere. "npm run dev" creates it.',
    );
  }
  const login = await getLogin(context, trade);
  if (!(await canReceiveOffers(context, login))) {
    throw new Error(
      `${login.email} is deactivated or its sphere is suspended.`,
    );
  }
  const apiKey = await createApiKey(context, SPHERE_ID);
  try {
    const { circuit, event } = await sendEventsUntilOffered(
      context,
      login,
      newEvent => postEvent(context.config, apiKey, newEvent),
    );
    console.log(
      `Sent ${event.kind} on ${circuit.label} at ${circuit.address} to ${login.displayName} (${login.email}).`,
    );
  } finally {
    await revokeApiKey(context, apiKey.id);
  }
}

async function runCommand(trade = 'well') {
  if (!PARTNER_TRADES.includes(trade)) {
    throw new Error(
      `trade must be one of ${PARTNER_TRADES.join(', ')}, received "${trade}"`,
    );
  }
  const config = loadConfig();
  await sendRequest(config, '/health');
  const dependencies = await createDependencies(config);
  try {
    const random = createRandom(dependencies.clock.now().toISOString());
    await sendOfferToLogin({ ...dependencies, random }, trade);
  } finally {
    await dependencies.pool.end();
  }
}

runCommand(process.argv[2]).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
