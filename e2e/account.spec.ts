import type { Page } from '@playwright/test';

import { createUniqueWord } from './support/backend';
import { expect, test } from './support/fixtures';
import { signInByEmail } from './support/signIn';

function readDeviceStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('a deleted account starts onboarding again, and its works are gone', async ({
  app,
  page,
  backend,
}) => {
  const author = await backend.createUser();
  const reader = await backend.createUser();
  const work = await backend.createWork(author);
  await app.open('/settings', author);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await signInByEmail(page, author.email);

  await expect(page.getByText('Make yourself at home')).toBeVisible();
  const workRequest = reader.api.get('/works/{id}', { params: { path: { id: work.id } } });
  await expect(workRequest).rejects.toMatchObject({ code: 'not_found' });
  expect(await readDeviceStorage(page)).not.toContain(author.user.id);
});

test('signing out revokes the session', async ({ app, page, backend }) => {
  const reader = await backend.createUser();
  await app.open('/settings', reader);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await expect(() => expect(reader.api.get('/me')).rejects.toMatchObject({ status: 401 })).toPass();
});

test('signing out with an unsynced draft asks first, and the draft syncs at the next sign-in', async ({
  app,
  page,
  backend,
}) => {
  const author = await backend.createUser();
  const work = await backend.createWork(author, { isPublished: false });
  const chapterId = work.chapters[0]!.id;
  await app.open(`/write/${work.id}/chapter/${chapterId}`, author);
  const body = page.getByRole('textbox', { name: 'Chapter text' });
  await expect(body).not.toBeEmpty();
  await app.goOffline();
  await body.fill('Written on the night ferry.');
  await expect(page.getByText('Saved locally')).toBeVisible();
  await app.restart('/settings');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await app.goOnline();
  await signInByEmail(page, author.email);

  await expect
    .poll(() => author.api.get('/me/chapters/{id}', { params: { path: { id: chapterId } } }))
    .toMatchObject({ body: 'Written on the night ferry.' });
});

test('an edited profile shows on the Profile tab', async ({ app, page, backend }) => {
  const handle = createUniqueWord();
  await app.open('/profile', await backend.createUser());
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Edit profile' }).click();

  await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
  await expect(page.getByText('Available', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page).toHaveURL('/settings');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText(`@${handle}`)).toBeVisible();
});

test('a new reading language brings its works to Discover', async ({ app, page, backend }) => {
  const work = await backend.createWork(await backend.createUser(), { language: 'fi' });
  await app.open('/settings/languages', await backend.createUser());

  await page.getByRole('checkbox', { name: 'Suomi' }).click();
  // Other tests' English works would push this one off the first screen.
  await page.getByRole('checkbox', { name: 'English' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('button', { name: work.title })).toBeVisible();
});
