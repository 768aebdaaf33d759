import { buildLibraryEntry, buildProgress, buildSampleWork } from '@/test/library';

import type { App } from '../support/app';
import { backend } from '../support/backend';
import { expect } from '../support/fixtures';
import { defineScene } from '../support/scene';

async function openSampleLibrary(app: App) {
  await app.open('/library', await backend.signIn('reader@talewick.test'));
  await expect(app.page.getByRole('button', { name: 'Continue' })).toBeVisible();
}

defineScene('library', ({ app }) => openSampleLibrary(app));

defineScene('library-filter', async ({ app, page }) => {
  await openSampleLibrary(app);
  await page.getByRole('button', { name: 'Filter Library' }).click();
  await page.getByRole('searchbox').fill('salt');
});

defineScene('library-no-matches', async ({ app, page }) => {
  await openSampleLibrary(app);
  await page.getByRole('button', { name: 'Filter Library' }).click();
  await page.getByRole('searchbox').fill('zeppelin');
  await expect(page.getByText('No stories match.')).toBeVisible();
});

defineScene('library-no-new-chapters', async ({ app, page }) => {
  await app.open('/library', await backend.createUser());
  await page.getByRole('button', { name: 'New chapters' }).click();
  await expect(page.getByText('No new chapters.')).toBeVisible();
});

defineScene('library-entry-menu', async ({ app, page }) => {
  await openSampleLibrary(app);
  await page.getByRole('button', { name: /, by / }).first().click({ delay: 1000 });
  await expect(page.getByRole('dialog')).toBeVisible();
});

defineScene('library-unavailable', async ({ app, page }) => {
  const longEntry = buildLibraryEntry({
    work: buildSampleWork({ title: 'An Account of the Seven Lighthouses and Their Keepers' }),
    newChapterCount: 12,
    progress: buildProgress(2, 75),
    progressChapter: { title: 'In Which the Third Lighthouse Is Seen Off Shore', number: 2 },
  });
  const items = [
    longEntry,
    { ...longEntry, workId: 'work-2' },
    buildLibraryEntry({ work: null }),
    buildLibraryEntry({ work: null, workId: 'mature-work', availability: 'age_restricted' }),
  ];
  await app.stubResponse('/library', { items, nextPage: null });
  await app.open('/library', await backend.createUser());
  await expect(page.getByText('No longer available.')).toBeAttached();
});

defineScene('library-offline', async ({ app, page }) => {
  await openSampleLibrary(app);
  await app.goOffline();
  await expect(page.getByText('Offline', { exact: true }).filter({ visible: true })).toBeVisible();
});

defineScene('library-empty', async ({ app, page }) => {
  await app.open('/library', await backend.createUser());
  await expect(page.getByText('Save stories to find them here.')).toBeVisible();
});

defineScene('library-loading', async ({ app, page }) => {
  await app.holdRequests('/library');
  await app.open('/library', await backend.createUser());
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

defineScene('library-error', async ({ app, page }) => {
  await app.failRequests('/library');
  await app.open('/library', await backend.createUser());
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});
