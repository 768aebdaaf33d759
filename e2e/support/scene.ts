import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import type { App } from './app';
import type { backend } from './backend';
import { ROOT_DIRECTORY } from './environment';
import { expect, test } from './fixtures';

type SceneFixtures = {
  app: App;
  page: Page;
  backend: typeof backend;
  openDevice: () => Promise<App>;
};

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

/** Saves the state that `arrange` leaves as screenshots/<viewport>/<name>.png, and checks it with axe. */
export function defineScene(name: string, arrange: (fixtures: SceneFixtures) => Promise<void>) {
  test(name, async ({ app, page, backend, openDevice }, { project }) => {
    await arrange({ app, page, backend, openDevice });
    await page.waitForTimeout(TRANSITION_SETTLE_MS);

    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', project.name, `${name}.png`),
    });
    expect(await findAccessibilityViolations(page), 'accessibility violations').toEqual([]);
  });
}
