import { expect, test } from 'vitest';
import {
  createHandedOffSite,
  createOfferedDispatch,
  createTechnician,
} from '../../test/factories.js';
import { buildEvent } from '../../test/payloads.js';
import { spawnServer } from '../../test/processes.js';
import { subscribeUser, waitForMessages } from '../../test/push.js';
import { postTransition, sendRequest } from '../../test/requests.js';
import { setUpTestServer } from '../../test/test-server.js';

setUpTestServer();

test("an event posted to one process reaches only the chosen company's socket on another", async () => {
  const [eventServer, { serverUrl }] = await Promise.all([
    spawnServer(),
    spawnServer(),
  ]);
  const { sphere, technician, electrician } = await createOfferedDispatch();
  async function createOffer() {
    const { body } = await sendRequest(
      'POST',
      `${eventServer.serverUrl}/events`,
      {
        token: sphere.apiKey,
        json: buildEvent(await createHandedOffSite(electrician)),
      },
    );
    return body.dispatchId;
  }
  const competitor = await createTechnician(sphere, { name: 'Deep Rock' });
  const competitorDispatchId = await createOffer();
  const client = await subscribeUser(technician, { serverUrl });
  const competitorClient = await subscribeUser(competitor, { serverUrl });

  const dispatchId = await createOffer();
  // Messages arrive in commit order, so a leaked offer would precede this withdrawal.
  await postTransition(competitor, competitorDispatchId, { action: 'accept' });

  expect(await waitForMessages(client, 1)).toMatchObject([
    { type: 'offered', dispatchId },
  ]);
  expect(await waitForMessages(competitorClient, 1)).toMatchObject([
    { type: 'withdrawn', dispatchId: competitorDispatchId },
  ]);
});

test('SIGTERM closes sockets with 1001 and exits with 0', async () => {
  const { serverUrl, stopProcess } = await spawnServer();
  const { technician } = await createOfferedDispatch();
  const client = await subscribeUser(technician, { serverUrl });

  const exitCode = await stopProcess();

  expect(exitCode).toBe(0);
  expect(await client.closeCode).toBe(1001);
});
