import {
  rewriteResponses,
  stallRequests,
  stubResponses,
} from '../support/pageRoutes';
import { pressControl, test } from '../support/phonePage';
import { signInAsSeedUser } from '../support/seedPage';
import { captureScreen } from './capture';

const QUEUE_URL = '**/api/dispatches';

const ROUTES_BY_STATE = {
  technician: () => {},
  loading: page => stallRequests(page, QUEUE_URL),
  empty: page => stubResponses(page, QUEUE_URL, 200, { items: [] }),
  error: page =>
    stubResponses(page, QUEUE_URL, 500, { code: 'internal_error' }),
};

for (const [state, addRoutes] of Object.entries(ROUTES_BY_STATE)) {
  test(`queue: ${state}`, async ({ page }) => {
    await signInAsSeedUser(page, 'well', { addRoutes: () => addRoutes(page) });
    await captureScreen(page, `queue-${state}`);
  });
}

test('queue: permission prompts', async ({ page }) => {
  await signInAsSeedUser(page, 'hvac', {
    deviceSettings: {
      permissions: { notifications: 'denied', location: 'denied' },
    },
  });
  await captureScreen(page, 'queue-notification-prompt');
  await pressControl(page, 'Not now');
  await captureScreen(page, 'queue-location-denied');
});

test('queue: hub electrician', async ({ page }) => {
  const removeSepticJobs = ({ items }) => ({
    items: items.filter(job => job.trade !== 'septic'),
  });
  await signInAsSeedUser(page, 'hub', {
    addRoutes: () => rewriteResponses(page, QUEUE_URL, removeSepticJobs),
  });
  await captureScreen(page, 'queue-hub');
  await pressControl(page, /Plumbing/, 'radio');
  await captureScreen(page, 'queue-hub-trade');
  await pressControl(page, /Septic/, 'radio');
  await captureScreen(page, 'queue-hub-trade-empty');
});
