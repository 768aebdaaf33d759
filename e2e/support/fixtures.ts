import { type BrowserContext, test as baseTest, expect, type Page } from '@playwright/test';

import { App } from './app';
import { backend } from './backend';

type Fixtures = {
  app: App;
  backend: typeof backend;
  /** Opens another device, with storage of its own. */
  openDevice: () => Promise<App>;
};

function collectUncaughtErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  return errors;
}

export const test = baseTest.extend<Fixtures>({
  backend,

  app: async ({ page }, use) => {
    const uncaughtErrors = collectUncaughtErrors(page);
    await use(await App.install(page));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  openDevice: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return App.install(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
