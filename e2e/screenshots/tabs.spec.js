import { createDispatch, createTechnician } from '../support/fixtures';
import {
  disconnectNetwork,
  rewriteResponses,
  stallRequests,
} from '../support/pageRoutes';
import { pressControl, signIn, takePhoto, test } from '../support/phonePage';
import { signInAsSeedUser } from '../support/seedPage';
import { captureScreen } from './capture';

test('pulse, earnings and network', async ({ page }) => {
  await signInAsSeedUser(page, 'well');
  await pressControl(page, 'Pulse', 'tab');
  await captureScreen(page, 'pulse-30-days');
  await pressControl(page, 'How Pulse works');
  await captureScreen(page, 'pulse-formulas');
  await pressControl(page, 'Done');
  await pressControl(page, 'Earnings', 'tab');
  await captureScreen(page, 'earnings');
  await pressControl(page, /\$\d/);
  await captureScreen(page, 'job-completed');
  await pressControl(page, 'Back');
  await pressControl(page, 'Network', 'tab');
  await captureScreen(page, 'network');

  await disconnectNetwork(page);
  await pressControl(page, /Well/, 'radio');
  await captureScreen(page, 'network-trade-offline');
  await pressControl(page, 'Pulse', 'tab');
  await pressControl(page, '90 days', 'radio');
  await captureScreen(page, 'pulse-90-days-offline');
});

test('earnings: next page', async ({ page }) => {
  await signInAsSeedUser(page, 'well', {
    addRoutes: async () => {
      await rewriteResponses(page, '**/api/earnings', list => ({
        ...list,
        items: list.items.slice(0, 3),
        nextCursor: 'next',
      }));
      await stallRequests(page, /cursor=next/);
    },
  });
  await pressControl(page, 'Earnings', 'tab');
  await captureScreen(page, 'earnings-next-page', { height: 844 });
});

test('a new technician', async ({ page }) => {
  const technician = await createTechnician();
  await signIn(page, technician, { permissions: { notifications: 'blocked' } });
  await pressControl(page, 'Pulse', 'tab');
  await captureScreen(page, 'pulse-no-history');
  await pressControl(page, 'Earnings', 'tab');
  await captureScreen(page, 'earnings-empty');
  await pressControl(page, 'Network', 'tab');
  await pressControl(page, /HVAC/, 'radio');
  await captureScreen(page, 'network-no-match');
  await createDispatch(technician, { state: 'completed' });
  await pressControl(page, 'Pulse', 'tab');
  await captureScreen(page, 'pulse-fewer-than-3-jobs');

  await pressControl(page, 'Profile');
  await pressControl(page, 'Edit');
  await captureScreen(page, 'profile-editing');
  await takePhoto(page);
  await pressControl(page, 'Save');
  await captureScreen(page, 'profile-photo-notifications-denied');
});
