import { disconnectNetwork } from '../support/pageRoutes';
import { findField, pressControl, test } from '../support/phonePage';
import { signInAsSeedUser, waitForPrefetch } from '../support/seedPage';
import { captureScreen } from './capture';

async function openTraining(page) {
  await pressControl(page, 'Profile');
  await pressControl(page, 'Training');
}

test('profile and training', async ({ page }) => {
  await signInAsSeedUser(page, 'well');
  await pressControl(page, 'Profile');
  await captureScreen(page, 'profile');
  await pressControl(page, /Sync status/);
  await captureScreen(page, 'sync-up-to-date');
  await pressControl(page, 'Back');
  await pressControl(page, 'Training');
  await captureScreen(page, 'training');
  await findField(page, 'Search articles').fill('geothermal');
  await captureScreen(page, 'training-no-match');
  await findField(page, 'Search articles').fill('current');
  await pressControl(page, /HVAC/, 'radio');
  await captureScreen(page, 'training-trade');
  await pressControl(page, /^Current rise/);
  await captureScreen(page, 'article');
  await waitForPrefetch(page);
  await disconnectNetwork(page);
  await captureScreen(page, 'article-offline-cached');
});

test('article: offline and not cached', async ({ page }) => {
  await signInAsSeedUser(page, 'well', {
    addRoutes: () => page.route('**/api/articles/*', route => route.abort()),
  });
  await openTraining(page);
  await pressControl(page, /chart/);
  await captureScreen(page, 'article-offline-not-cached');
});
