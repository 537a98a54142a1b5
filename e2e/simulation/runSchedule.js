import { createTestDevice } from '../../dev/standIns/createTestDevice';
import { createTokenStorage } from '../../dev/standIns/storage';
import { refreshQueue, selectQueue } from '../../src/store/dispatches';
import { selectUnsentCount } from '../../src/store/outbox';
import { callApi, runSql } from '../support/backend';
import {
  createElectrician,
  createSite,
  createTechnician,
  createUser,
  postEvent,
} from '../support/fixtures';
import { setClockSkew } from './deviceClock';
import * as faultSteps from './faultSteps';
import { checkHistory, recordStateChange } from './history';
import { checkFinalState } from './invariants';
import { startNetwork } from './network';
import { createPhone } from './phone';
import { JOB_COUNT } from './schedules';
import * as userSteps from './userSteps';
import { waitUntil } from './waitUntil';

const STEPS = { ...userSteps, ...faultSteps };

/** Returns the accounts and sites that consecutive schedules reuse. */
export async function createFixture() {
  const technician = await createTechnician();
  const colleague = await createUser(technician.company);
  const electrician = await createElectrician(technician.sphere);
  const sites = await Promise.all(
    Array.from({ length: JOB_COUNT }, () => createSite(electrician, 'well')),
  );
  await runSql(
    `UPDATE token_pairs SET access_expires_at = refresh_expires_at
     WHERE session_id IN (SELECT id FROM sessions WHERE user_id = $1)`,
    colleague.id,
  );
  return { technician, colleague, sites };
}

async function offerJobs({ technician, sites }) {
  // An open, declined or expired dispatch would keep its circuit's next offer from this company.
  await runSql(
    `UPDATE dispatches SET state = 'cancelled', cancelled_at = now()
     WHERE company_id = $1 AND state NOT IN ('completed', 'cancelled')`,
    technician.companyId,
  );
  const dispatchIds = await Promise.all(
    sites.map(site => postEvent(technician.sphere, site)),
  );
  return dispatchIds.map(id => ({ id, actions: [], outcomes: {} }));
}

const isSyncIdle = phone =>
  !phone.isSignedIn() || selectUnsentCount(phone.getState()) === 0;

async function runStep(run, step) {
  const { phone, network } = run;
  await phone.ensureSignedIn();
  await STEPS[step.type](run, step);
  const targetCount = network.finishedCount + step.requestCount;
  await waitUntil(
    `${step.requestCount} requests have finished`,
    () =>
      !run.device.isConnected ||
      isSyncIdle(phone) ||
      network.finishedCount >= targetCount,
  );
}

/** Lets the injected faults run out. The app must then send everything with no action by the user. */
async function recoverPhone({ phone, device, network }) {
  if (!device.isConnected) {
    device.setConnected(true);
  }
  let isRecovered = false;
  while (!isRecovered) {
    await phone.ensureSignedIn();
    await waitUntil('nothing is unsent', () => isSyncIdle(phone));
    network.clearFaults();
    phone.storageFault = null;
    isRecovered = phone.isSignedIn() && (await phone.runThunk(refreshQueue()));
  }
}

/** Runs `schedule` on a new phone, and throws if an invariant does not hold. */
export async function runSchedule(fixture, schedule, countEvent) {
  const jobs = await offerJobs(fixture);
  const device = createTestDevice();
  const network = await startNetwork(device, countEvent);
  const history = { forcedSignOutCount: 0, revertedJobIds: [] };
  const phone = createPhone({
    device,
    apiUrl: network.url,
    user: fixture.technician,
    countEvent,
    onChange: (...states) => recordStateChange(history, ...states),
  });
  const run = { ...fixture, jobs, device, network, phone, history, countEvent };

  try {
    setClockSkew(schedule.clockSkewMs);
    await phone.ensureSignedIn();
    await waitUntil(
      'the offers are cached',
      () => selectQueue(phone.getState()).length === JOB_COUNT,
    );
    for (const step of schedule.steps) {
      await runStep(run, step);
    }
    await recoverPhone(run);

    const { accessToken } = await createTokenStorage(device).loadTokens();
    await checkFinalState(run, path => callApi(accessToken, 'GET', path));
    checkHistory(run, schedule);
  } finally {
    phone.killApp();
    await waitUntil('no request is pending', () => network.pendingCount === 0);
    network.stop();
  }
}
