import { createEmail } from '../support/backend';
import { expect } from '../support/fixtures';
import { defineScene } from '../support/scene';
import { completeOnboarding, fillInOnboarding, requestEmailCode } from '../support/signIn';

defineScene('sign-in-welcome', async ({ app, page }) => {
  await app.open('/');
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
});

defineScene('sign-in-email-offline', async ({ app, page }) => {
  await app.goOffline();
  await app.open('/email');
  await page.getByRole('textbox', { name: 'Email' }).fill('marsh.light@example.com');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Retry')).toBeVisible();
});

defineScene('sign-in-code', async ({ app, page }) => {
  await app.open('/');
  await requestEmailCode(page, createEmail());
  await page.getByLabel('Sign-in code').fill('482');
});

defineScene('sign-in-code-wrong', async ({ app, page }) => {
  await app.open(`/code?email=${createEmail()}`);
  await page.getByLabel('Sign-in code').fill('482913');
  await expect(page.getByText('That code is wrong')).toBeVisible();
});

defineScene('onboarding', async ({ app, page, backend }) => {
  await app.open('/onboarding', await backend.createSession());
  await fillInOnboarding(page, { handle: 'marsh_lantern' });
  await page.getByRole('checkbox', { name: 'Español' }).click();
  await expect(page.getByText('Available', { exact: true })).toBeVisible();
});

defineScene('onboarding-errors', async ({ app, page, backend }) => {
  await app.open('/onboarding', await backend.createSession());
  await page.getByRole('button', { name: 'Start reading' }).click();
  await expect(page.getByText('Choose your date of birth.')).toBeVisible();
});

defineScene('onboarding-languages', async ({ app, page, backend }) => {
  await app.open('/onboarding', await backend.createSession());
  await page.getByRole('button', { name: 'More…' }).click();
  await expect(page.getByRole('dialog', { name: 'Reading languages' })).toBeVisible();
});

defineScene('onboarding-confirmation', async ({ app, page, backend }) => {
  await app.open('/onboarding', await backend.createSession());
  await fillInOnboarding(page);
  await page.getByRole('button', { name: 'Start reading' }).click();
  await expect(page.getByText('Is your date of birth right?')).toBeVisible();
});

defineScene('onboarding-leave', async ({ app, page, backend }) => {
  await app.open('/onboarding', await backend.createSession());
  await page.getByLabel('Display name').fill('Marsh Light');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Leave without finishing?')).toBeVisible();
});

defineScene('onboarding-under-age', async ({ app, page, backend }) => {
  await app.open('/onboarding', await backend.createSession());
  await completeOnboarding(page, { age: 15 });
  await expect(page.getByText('You must be 16 or older')).toBeVisible();
});
