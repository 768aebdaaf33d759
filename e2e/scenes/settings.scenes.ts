import { API_URL } from '../support/environment';
import { expect } from '../support/fixtures';
import { defineScene } from '../support/scene';

const PRO_EMAIL = 'pro@talewick.test';

defineScene('settings', async ({ app, page, backend }) => {
  await app.open('/settings', await backend.signIn('author@talewick.test'));
  await expect(page.getByText('1 needs your answer')).toBeVisible();
});

defineScene('settings-sign-out', async ({ app, page, backend }) => {
  await app.open('/settings', await backend.signIn('moderator@talewick.test'));
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Sign out?')).toBeVisible();
});

defineScene('settings-delete-account', async ({ app, page, backend }) => {
  await app.open('/settings', await backend.signIn(PRO_EMAIL));
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
});

defineScene('settings-deletion-unconfirmed', async ({ app, page, backend }) => {
  const user = await backend.createUser();
  await page.route(`${API_URL}/me`, async (route) => {
    if (route.request().method() === 'DELETE') await user.api.delete('/auth/session');
    await route.fallback();
  });
  await app.open('/settings', user);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('We couldn’t confirm that your account was deleted')).toBeVisible();
});

defineScene('settings-profile', async ({ app, page, backend }) => {
  await app.open('/settings/profile', await backend.signIn(PRO_EMAIL));
  await page.getByRole('textbox', { name: 'Handle' }).fill('juniper_ink');
  await expect(page.getByText('Taken', { exact: true })).toBeVisible();
});

defineScene('settings-profile-leave', async ({ app, page, backend }) => {
  await app.open('/settings/profile', await backend.signIn(PRO_EMAIL));
  await page.getByLabel('Display name').fill('雾中的灯塔');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Leave without saving?')).toBeVisible();
});

defineScene('settings-languages', async ({ app, page, backend }) => {
  await app.open('/settings/languages', await backend.signIn('reader@talewick.test'));
  await expect(page.getByRole('checkbox', { name: '日本語' })).toBeChecked();
});

defineScene('settings-about', async ({ app, page, backend }) => {
  await app.open('/settings/about', await backend.signIn(PRO_EMAIL));
  await expect(page.getByRole('button', { name: /^Write to/ })).toBeVisible();
});

defineScene('settings-about-error', async ({ app, page, backend }) => {
  await app.failRequests('/about');
  await app.open('/settings/about', await backend.signIn(PRO_EMAIL));
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

defineScene('legal-privacy', async ({ app, page }) => {
  await app.open('/legal/privacy');
  await expect(page.getByText('What we store')).toBeVisible();
});

defineScene('not-found', async ({ app, page, backend }) => {
  await app.open('/no/such/page', await backend.signIn(PRO_EMAIL));
  await expect(page.getByText('This page doesn’t exist.')).toBeVisible();
});
