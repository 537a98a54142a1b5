import { setTimeout as waitMs } from 'node:timers/promises';
import { concurrently } from 'concurrently';
import { createServer } from 'vite';
import { loadConfig } from '../server/src/config.js';
import { migrateDatabase } from '../server/src/database/migrate.js';
import { createDatabase } from '../server/src/database/provisioning.js';
import { createDependencies } from '../server/src/dependencies.js';
import { createPreviewConfig } from './preview/viteConfig.mjs';
import { seedDatabase } from './seed/index.mjs';

const METRO_URL = 'http://127.0.0.1:8081';
const POLL_INTERVAL_MS = 250;

async function waitUntilReachable(url) {
  while (!(await fetch(url).catch(() => null))) {
    await waitMs(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function prepareDatabase(config) {
  await createDatabase(config.databaseUrl);
  const dependencies = await createDependencies(config);
  await migrateDatabase(dependencies);
  const seed = await seedDatabase(dependencies);
  await dependencies.pool.end();
  return seed;
}

function printSummary({
  previewUrl,
  serverUrl,
  seed: { password, logins, invitation },
}) {
  console.log(`
Preview  ${previewUrl}
API      ${serverUrl}
Metro    ${METRO_URL}

Test logins, all with the password ${password}
${logins.map(({ email, label }) => `  ${email.padEnd(26)}${label}`).join('\n')}

Unused invitation
  ${invitation.email}  ${invitation.code}
`);
}

async function startDevelopment() {
  const config = loadConfig();
  const seed = await prepareDatabase(config);
  const serverUrl = `http://127.0.0.1:${config.port}`;

  const { result } = concurrently(
    [
      { name: 'server', command: 'node server/bin/start.js' },
      {
        name: 'metro',
        command: 'react-native start --host 127.0.0.1 --no-interactive',
      },
    ],
    { prefix: 'name', killOthersOn: ['failure'] },
  );
  const preview = await createServer(createPreviewConfig(serverUrl));
  await preview.listen();
  const exited = result.catch(() => {
    throw new Error('The server or Metro stopped; its output is above.');
  });

  // Metro's banner comes first, so that it does not scroll the summary away.
  await Promise.race([waitUntilReachable(`${METRO_URL}/status`), exited]);
  printSummary({ previewUrl: preview.resolvedUrls.local[0], serverUrl, seed });
  await exited;
  await preview.close();
}

startDevelopment().catch(error => {
  console.error(`error: ${error.message}`);
  process.exit(1);
});
