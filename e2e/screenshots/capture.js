import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from '../support/phonePage';

const ANIMATION_DURATION_MS = 700;

function getVariantName() {
  return test.info().project.name.replace('screenshots-', '');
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
