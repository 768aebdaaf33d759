import type { Page } from '@playwright/test';

import { FAKE_BILLING_SWITCH_KEY, type FakeBillingSwitch } from '@/dev/fakeBillingSwitch';

import type { App } from '../support/app';
import { backend } from '../support/backend';
import { defineScene } from '../support/scene';

const SWITCH_MESSAGES: Record<FakeBillingSwitch, RegExp> = {
  cancelled: /Purchase cancelled/,
  slow: /Waiting for the store/,
  failing: /The store couldn’t complete/,
};

async function openPaywall(app: App) {
  await app.open('/analytics', await backend.createUser());
  await app.page.getByText('$29.99 / year').waitFor();
}

async function openAnalytics(app: App) {
  const author = await backend.signIn('pro@talewick.test');
  const workId = await backend.findWorkId(author, 'The Salt Cartographer');
  await app.open(`/analytics?workId=${workId}`, author);
  await app.page.getByRole('button', { name: 'Work: The Salt Cartographer' }).waitFor();
}

const subscribe = (page: Page) => page.getByRole('button', { name: 'Subscribe' }).click();

defineScene('paywall', ({ app }) => openPaywall(app));

defineScene('paywall-lapsed', async ({ app, page }) => {
  const session = await backend.createUser();
  const user = { ...session.user, proUntil: '2026-03-01T12:00:00Z' };
  await app.stubResponse('/me', user);
  await app.open('/analytics', { ...session, user });
  await page.getByText(/Pro ended on/).waitFor();
});

defineScene('paywall-offline', async ({ app, page }) => {
  await openPaywall(app);
  await app.goOffline();
  await page.getByText(/Connect to subscribe/).scrollIntoViewIfNeeded();
});

for (const [billingSwitch, message] of Object.entries(SWITCH_MESSAGES)) {
  defineScene(`paywall-${billingSwitch}`, async ({ app, page }) => {
    await openPaywall(app);
    await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
      key: FAKE_BILLING_SWITCH_KEY,
      value: billingSwitch,
    });
    await subscribe(page);
    await page.getByText(message).waitFor();
  });
}

defineScene('subscription-active', async ({ app, page }) => {
  await app.open('/settings/subscription', await backend.signIn('pro@talewick.test'));
  await page.getByText('Active').waitFor();
});

defineScene('analytics', async ({ app, page }) => {
  await openAnalytics(app);
  await page.getByText(/Best day/).waitFor();
});

defineScene('analytics-chapters', async ({ app, page }) => {
  await openAnalytics(app);
  await page.getByRole('slider', { name: 'Reads per chapter' }).tap();
  await page.getByText(/: [\d,]+ reads$/).scrollIntoViewIfNeeded();
});

defineScene('analytics-work-picker', async ({ app, page }) => {
  await openAnalytics(app);
  await page.getByRole('button', { name: 'Work: The Salt Cartographer' }).click();
  await page.getByText('Show analytics for').waitFor();
});

defineScene('analytics-empty', async ({ app, page }) => {
  await openPaywall(app);
  await subscribe(page);
  await page.getByText('No ratings yet.').waitFor();
});

defineScene('analytics-loading', async ({ app, page }) => {
  await app.holdRequests('/works/*/analytics');
  await openAnalytics(app);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
});

defineScene('analytics-error', async ({ app, page }) => {
  await app.failRequests('/works/*/analytics');
  await openAnalytics(app);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

defineScene('analytics-offline', async ({ app, page }) => {
  await openAnalytics(app);
  await page.getByText(/Best day/).waitFor();
  await app.goOffline();
});
