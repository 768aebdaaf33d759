import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import type { App } from './app';
import type { backend } from './backend';
import { ROOT_DIRECTORY } from './environment';
import { expect, test } from './fixtures';
import { scaleText } from './textScale';

type SceneFixtures = {
  app: App;
  page: Page;
  backend: typeof backend;
  openDevice: () => Promise<App>;
};

const PHONE = { width: 390, height: 844 };
const OTHER_VIEWPORTS = {
  'small-phone': { width: 360, height: 640 },
  tablet: { width: 834, height: 1194 },
  'tablet-landscape': { width: 1194, height: 834 },
};
const LARGE_FONT_SCALE = 2;
/** Reanimated drives transitions from JavaScript, where Playwright cannot fast-forward them. */
const TRANSITION_SETTLE_MS = 600;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** This rule is about keyboard focus in a browser; a phone's screen reader scrolls by gesture. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ failureSummary, html }) => `${id}: ${failureSummary}\n${html}`),
  );
}

async function saveScreenshot(page: Page, variant: string, name: string) {
  await page.waitForTimeout(TRANSITION_SETTLE_MS);
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', variant, `${name}.png`) });
}

/**
 * Checks the state that `arrange` leaves with axe, and saves it as screenshots/<variant>/<name>.png.
 * The window is resized around that one state, as rotation and split view resize it.
 */
export function defineScene(name: string, arrange: (fixtures: SceneFixtures) => Promise<void>) {
  test(name, async ({ app, page, backend, openDevice }) => {
    await arrange({ app, page, backend, openDevice });
    await saveScreenshot(page, 'phone', name);
    const violations = await findAccessibilityViolations(page);

    for (const [variant, viewport] of Object.entries(OTHER_VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await saveScreenshot(page, variant, name);
    }
    await page.setViewportSize(PHONE);
    await page.waitForTimeout(TRANSITION_SETTLE_MS);
    await scaleText(page, LARGE_FONT_SCALE);
    await saveScreenshot(page, 'large-text', name);

    expect(violations, 'accessibility violations').toEqual([]);
  });
}
