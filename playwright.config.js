const { defineConfig } = require('@playwright/test');
const which = require('which');

const SMALL_PHONE = { width: 320, height: 568 };

function defineScreenshotProject(name, use) {
  return {
    name,
    testDir: 'e2e/screenshots',
    use: { deviceScaleFactor: 2, timezoneId: 'America/Chicago', ...use },
  };
}

module.exports = defineConfig({
  globalSetup: './e2e/support/browserSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  projects: [
    { name: 'browser', testDir: 'e2e/browser' },
    { name: 'bench', testDir: 'e2e/bench' },
    defineScreenshotProject('screenshots-light', { colorScheme: 'light' }),
    defineScreenshotProject('screenshots-dark', { colorScheme: 'dark' }),
    {
      ...defineScreenshotProject('screenshots-small', {
        viewport: SMALL_PHONE,
      }),
      metadata: { hasLongText: true },
    },
  ],
});
