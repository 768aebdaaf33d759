import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import type { App } from './app';
import type { backend } from './backend';
import { ROOT_DIRECTORY } from './environment';
import { expect, test } from './fixtures';
import { installTimerSuspension } from './longTimers';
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

/** Runs in the page. A resize moves an open sheet, for longer than usual on a busy machine. */
async function waitUntilSheetIsStill() {
  const readPositions = () =>
    Array.from(document.querySelectorAll('[role="dialog"] [role]'))
      .map((element) => element.getBoundingClientRect().top)
      .join();

  let previousPositions;
  while (previousPositions !== readPositions()) {
    previousPositions = readPositions();
    for (let frame = 0; frame < 5; frame++) await new Promise(requestAnimationFrame);
  }
}

async function saveScreenshot(page: Page, variant: string, name: string) {
  await page.waitForTimeout(TRANSITION_SETTLE_MS);
  await page.evaluate(waitUntilSheetIsStill);
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', variant, `${name}.png`) });
}

/**
 * Checks the state that `arrange` leaves with axe, and saves it as screenshots/<variant>/<name>.png.
 * The window is resized around that one state, as rotation and split view resize it.
 */
export function defineScene(name: string, arrange: (fixtures: SceneFixtures) => Promise<void>) {
  test(name, async ({ app, page, backend, openDevice }) => {
    const suspendLongTimers = await installTimerSuspension(page);
    await arrange({ app, page, backend, openDevice });
    await suspendLongTimers();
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
