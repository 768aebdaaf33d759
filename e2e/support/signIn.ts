import { expect, type Page } from '@playwright/test';

import { backend, createUniqueWord, getBirthDate } from './backend';

type Profile = { age?: number; displayName?: string; handle?: string };

export async function requestEmailCode(page: Page, email: string) {
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
}

/** From Welcome, signs in with the code that the server mails. */
export async function signInByEmail(page: Page, email: string) {
  await requestEmailCode(page, email);
  await page.getByLabel('Sign-in code').fill(await backend.getEmailCode(email));
}

export async function fillInOnboarding(page: Page, profile: Profile = {}) {
  const { age = 28, displayName = 'Marsh Light', handle = createUniqueWord() } = profile;
  await page.getByRole('button', { name: /^Date of birth/ }).click();
  await page.getByRole('textbox', { name: 'Date of birth' }).fill(getBirthDate(age));
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByLabel('Display name').fill(displayName);
  await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
}

export async function completeOnboarding(page: Page, profile: Profile = {}) {
  await fillInOnboarding(page, profile);
  await page.getByRole('button', { name: 'Start reading' }).click();
  await page.getByRole('button', { name: 'Yes, that’s right' }).click();
}
