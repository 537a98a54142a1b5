import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import {
  createHubElectrician,
  createOnSiteDispatch,
} from '../../test/factories.js';
import { interruptBlockedOperation } from '../../test/locks.js';
import { buildOutcome, buildSite } from '../../test/payloads.js';
import { spawnServer } from '../../test/processes.js';
import { sendGet, sendRequest, sendWrite } from '../../test/requests.js';
import {
  countRows,
  setUpTestServer,
  testServer,
} from '../../test/test-server.js';
import { connectPool, runTransaction } from './pool.js';
import { queryRows, sql } from './sql.js';

setUpTestServer();

const APPLICATION_NAME = 'inrush-recovery-test';
const WRITER_COUNT = 4;
const WRITES_BEFORE_FAULT = 20;

async function terminateConnections() {
  await testServer.dependencies.pool.query(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = ${APPLICATION_NAME}`);
}

/** fetch rejects with a TypeError when the connection fails. */
function handleNetworkError(error) {
  if (!(error instanceof TypeError)) {
    throw error;
  }
  return { status: null };
}

/** Saves new sites from several writers until `injectFault` has run. Returns the acknowledged IDs. */
async function writeSitesDuringFault(electrician, serverUrl, injectFault) {
  const acknowledgedIds = [];
  let isWriting = true;
  const writers = Array.from({ length: WRITER_COUNT }, async () => {
    while (isWriting) {
      const site = buildSite({ baseVersion: 0 });
      const { status } = await sendWrite(
        electrician,
        'PUT',
        `${serverUrl}/sites/${site.id}`,
        site,
      ).catch(handleNetworkError);
      if (status === 200) {
        acknowledgedIds.push(site.id);
      }
    }
  });
  try {
    await expect
      .poll(() => acknowledgedIds.length)
      .toBeGreaterThan(WRITES_BEFORE_FAULT);
    await injectFault();
  } finally {
    isWriting = false;
    await Promise.all(writers);
  }
  return acknowledgedIds;
}

function findStoredSites(electrician) {
  return queryRows(
    testServer.dependencies.pool,
    sql`
      SELECT id,
        EXISTS (SELECT FROM slots JOIN panels ON panels.id = panel_id WHERE site_id = sites.id)
          AND EXISTS (SELECT FROM idempotency_keys WHERE response_body ->> 'id' = sites.id::text)
          AS is_complete
      FROM sites WHERE installer_id = ${electrician.id}`,
  );
}

describe.each([
  ['killing the process', server => server.stopProcess('SIGKILL')],
  ['terminating its database connections', terminateConnections],
])('%s', (_, injectFault) => {
  /** The outcome has updated the dispatch and inserted its own row when the fault occurs. */
  async function interruptOutcome() {
    const server = await spawnServer({ PGAPPNAME: APPLICATION_NAME });
    const { technician, dispatch } = await createOnSiteDispatch();
    const outcome = buildOutcome(dispatch.id);
    const key = randomUUID();
    const sendOutcome = serverUrl =>
      sendWrite(technician, 'POST', `${serverUrl}/outcomes`, outcome, key);
    await interruptBlockedOperation(
      'earnings',
      () => sendOutcome(server.serverUrl).catch(handleNetworkError),
      () => injectFault(server),
    );
    return { technician, dispatch, sendOutcome };
  }

  test('under write load keeps every acknowledged write and no partial one', async () => {
    const server = await spawnServer({ PGAPPNAME: APPLICATION_NAME });
    const electrician = await createHubElectrician();

    const acknowledgedIds = await writeSitesDuringFault(
      electrician,
      server.serverUrl,
      () => injectFault(server),
    );

    const sites = await findStoredSites(electrician);
    expect(sites.map(site => site.id)).toEqual(
      expect.arrayContaining(acknowledgedIds),
    );
    expect(sites.filter(site => !site.isComplete)).toEqual([]);
  });

  test('in the middle of an outcome stores none of it', async () => {
    const { technician, dispatch } = await interruptOutcome();

    expect(
      (await sendGet(technician, `/dispatches/${dispatch.id}`)).body,
    ).toEqual(dispatch);
    expect(await countRows('outcomes', 'dispatch_id', dispatch.id)).toBe(0);
  });

  test('in the middle of an outcome lets another process take the retry', async () => {
    const { dispatch, sendOutcome } = await interruptOutcome();

    await sendOutcome(testServer.url);

    expect(await countRows('earnings', 'dispatch_id', dispatch.id)).toBe(1);
  });
});

test('a process accepts writes again each time its connections are terminated', async () => {
  const { serverUrl } = await spawnServer({ PGAPPNAME: APPLICATION_NAME });
  const electrician = await createHubElectrician();

  for (let faultCount = 0; faultCount < 3; faultCount += 1) {
    await writeSitesDuringFault(electrician, serverUrl, terminateConnections);
  }

  await expect
    .poll(() => sendRequest('GET', `${serverUrl}/health`))
    .toMatchObject({ status: 204 });
});

test('the pool discards a connection that stops answering without an error', async () => {
  const { config, logger } = testServer.dependencies;
  const pool = await connectPool(config.databaseUrl, logger, {
    queryTimeoutMs: 1000,
  });
  onTestFinished(() => pool.end());

  const transaction = runTransaction(pool, db => {
    db.connection.stream.pause();
    return db.query('SELECT 1');
  });

  await expect(transaction).rejects.toThrow('timeout');
  expect(pool.totalCount).toBe(0);
});

test('PostgreSQL is told to end a transaction that a frozen process leaves open', async () => {
  const { rows } = await testServer.dependencies.pool.query(
    'SHOW idle_in_transaction_session_timeout',
  );

  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '30s' }]);
});
