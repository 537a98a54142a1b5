import fc from 'fast-check';
import { FAULT_NAMES } from './network';

export const JOB_COUNT = 3;

const HOUR_MS = 60 * 60 * 1000;

const jobIndex = fc.nat(JOB_COUNT - 1);
const photoCount = fc.nat(2);
const clockSkewMs = fc
  .constantFrom(0, 1, -1, 26, -26, 24 * 365, -24 * 3650)
  .map(hours => hours * HOUR_MS);

/** `requestCount` is how many requests may finish before the next step starts. */
function defineStep(type, weight, parameters) {
  return {
    weight,
    arbitrary: fc.record(
      { type: fc.constant(type), ...parameters, requestCount: fc.nat(4) },
      { noNullPrototype: true },
    ),
  };
}

const step = fc.oneof(
  defineStep('advanceJob', 22, {
    jobIndex,
    photoCount,
    actionCount: fc.integer({ min: 1, max: 5 }),
  }),
  defineStep('declineJob', 1, { jobIndex }),
  defineStep('editDraft', 3, { jobIndex, photoCount }),
  defineStep('pollQueue', 2),
  defineStep('raceSlowRead', 3, { jobIndex }),
  defineStep('injectNetworkFaults', 14, {
    requestKind: fc.constantFrom(
      'transition',
      'outcome',
      'photo',
      'read',
      'refresh',
    ),
    faultNames: fc.array(fc.constantFrom(...FAULT_NAMES), {
      minLength: 1,
      maxLength: 3,
    }),
  }),
  defineStep('setConnected', 5, { isConnected: fc.boolean() }),
  defineStep('expireToken', 3),
  defineStep('revokeSession', 1),
  defineStep('signOutUser', 1),
  defineStep('killApp', 2),
  defineStep('injectStorageFault', 7, {
    faultName: fc.constantFrom('killBefore', 'killAfter', 'fail'),
    writeCount: fc.nat(6),
  }),
  defineStep('changeClock', 1, { clockSkewMs }),
  defineStep('acceptAsColleague', 2, { jobIndex }),
  defineStep('cancelAsAdministrator', 3, { jobIndex }),
  defineStep('expireJobOffer', 1, { jobIndex }),
);

export const scheduleArbitrary = fc.record(
  {
    clockSkewMs,
    steps: fc.array(step, { minLength: 1, maxLength: 40, size: 'max' }),
  },
  { noNullPrototype: true },
);
