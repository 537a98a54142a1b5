import { stallRequests, stubResponses } from '../support/pageRoutes';
import { pressControl, test } from '../support/phonePage';
import { signInAsSeedUser } from '../support/seedPage';
import { captureScreen } from './capture';

const SCREEN_DATA_URL = /\/api\/(dispatches\/|pulse|earnings|network|articles)/;

const ROUTES_BY_STATE = {
  loading: page => stallRequests(page, SCREEN_DATA_URL),
  error: page =>
    stubResponses(page, SCREEN_DATA_URL, 500, { code: 'internal_error' }),
};

for (const [state, addRoutes] of Object.entries(ROUTES_BY_STATE)) {
  test(`first load: ${state}`, async ({ page }) => {
    await signInAsSeedUser(page, 'well', { addRoutes: () => addRoutes(page) });
    await pressControl(page, /\d left/);
    await captureScreen(page, `job-${state}`);
    await pressControl(page, 'Back');
    for (const tabName of ['Pulse', 'Earnings', 'Network']) {
      await pressControl(page, tabName, 'tab');
      await captureScreen(page, `${tabName.toLowerCase()}-${state}`);
    }
    await pressControl(page, 'Profile');
    await pressControl(page, 'Training');
    await captureScreen(page, `training-${state}`);
  });
}
