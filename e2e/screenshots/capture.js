import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { signIn, test } from '../support/phonePage';

const ANIMATION_DURATION_MS = 700;
const LONG_TEXT_BY_KEY = {
  displayName: 'Maximiliana Konstantinopoulos-Featherstonehaugh de la Vega Jr',
  companyName: 'Clearwater Well, Pump and Water Treatment of Black Hawk County',
  label: 'Submersible well pump for the barn and the north pasture tank',
  circuitLabel: 'Submersible well pump for the barn and the north pasture tank',
  address: '14418 Old Limestone Quarry Road Northwest, Building 2, Unit 12',
  locality: 'North Cedar Hollow Township',
};

function getVariantName() {
  return test.info().project.name.replace('screenshots-', '');
}

function lengthenText(key, value) {
  return value && getVariantName() === 'small'
    ? (LONG_TEXT_BY_KEY[key] ?? value)
    : value;
}

/** Passes the JSON responses that match `urlPattern` through `rewriteBody`. The small phone gets long names. */
export function rewriteResponses(page, urlPattern, rewriteBody) {
  return page.route(urlPattern, async route => {
    try {
      const response = await route.fetch();
      const isJson =
        response.ok() && response.headers()['content-type']?.includes('json');
      const json = isJson
        ? rewriteBody(JSON.parse(await response.text(), lengthenText))
        : undefined;
      await route.fulfill({ response, json });
    } catch (error) {
      // Background sync can have a request in flight when the test ends.
      if (!/closed|disposed|ended/.test(error.message)) {
        throw error;
      }
    }
  });
}

/** Answers the requests that match `urlPattern` in the API's place, which leaves the seed unchanged. */
export function stubResponses(page, urlPattern, status, json) {
  return page.route(urlPattern, route =>
    route.fulfill({ status, json, headers: { 'inrush-api': '1' } }),
  );
}

export function stallRequests(page, urlPattern) {
  return page.route(urlPattern, () => {});
}

export async function cutNetwork(page) {
  await page.route('**/api/**', route => route.abort());
  await page.context().setOffline(true);
}

/** `name` is a trade or 'hub'. */
export async function signInAsSeedUser(
  page,
  name,
  { deviceSettings, addRoutes } = {},
) {
  await rewriteResponses(page, '**/api/**', body => body);
  await addRoutes?.();
  await signIn(
    page,
    {
      email: `${name}@inrush.example`,
      password: process.env.TEST_SEED_PASSWORD,
    },
    deviceSettings,
  );
}

/** Resolves once the last article is cached, which is the final prefetch. */
export function waitForPrefetch(page) {
  return page.waitForFunction(() => {
    const listKey = Object.keys(localStorage).find(key =>
      key.endsWith('/responses/articles'),
    );
    const lastArticle = JSON.parse(localStorage.getItem(listKey))?.data.at(-1);
    return (
      lastArticle &&
      localStorage.getItem(listKey.replace(/s$/, `-${lastArticle.id}`))
    );
  });
}

/** Saves screenshots/<variant>/<name>.png and checks the screen with axe-core. `height` shows a long screen whole. */
export async function captureScreen(page, name, { height } = {}) {
  const viewport = page.viewportSize();
  if (height) {
    await page.setViewportSize({
      ...viewport,
      height: Math.round((height * 390) / viewport.width),
    });
  }
  // Reanimated runs in JavaScript here, so Playwright cannot fast-forward it.
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: `screenshots/${getVariantName()}/${name}.png`,
  });

  // axe-core cannot run inside an article's frame, where scripts are off.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
    // A phone detaches inactive tabs; React Navigation's web build only marks them aria-hidden.
    .disableRules('aria-hidden-focus')
    // react-native-web removes the role, but not aria-modal, from a modal that another one covers.
    .exclude('[aria-modal]:not([role])')
    .analyze();
  expect
    .soft(
      violations.map(
        ({ id, nodes }) =>
          `${name}: ${id}: ${nodes[0].html} ${nodes[0].failureSummary}`,
      ),
    )
    .toEqual([]);
  await page.setViewportSize(viewport);
}
