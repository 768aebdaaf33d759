import type { Page } from '@playwright/test';

import { backend } from './support/backend';
import { expect, test } from './support/fixtures';
import { getWork, readChapter, saveWork, unpublishWork } from './support/library';
import { publishNewChapter } from './support/reader';

async function createLibrary() {
  const [author, reader] = [await backend.createUser(), await backend.createUser()];
  const work = await backend.createWork(author);
  await saveWork(reader, work.id);
  return { author, reader, work };
}

function getRows(page: Page) {
  return page.getByRole('button', { name: /, by / });
}

test('a work saved offline is in the Library after a restart, and syncs', async ({ app, page }) => {
  const reader = await backend.createUser();
  const work = await backend.createWork(await backend.createUser());
  await app.open(`/work/${work.id}`, reader);
  await expect(page.getByRole('heading', { name: work.title })).toBeVisible();
  await app.goOffline();

  await page.getByRole('button', { name: 'Save to Library' }).click();
  await expect(page.getByText('In Library')).toBeVisible();
  await app.restart('/library');
  await expect(getRows(page)).toContainText(work.title);
  await app.goOnline();

  await expect.poll(() => getWork(reader, work.id)).toMatchObject({ saveCount: 1 });
  await expect(getRows(page)).toHaveCount(1);
});

test('Continue opens the last-read chapter of the last opened work', async ({ app, page }) => {
  const { author, reader, work } = await createLibrary();
  const chapters = [
    { title: 'Ebb', body: 'The tide left.' },
    { title: 'Flood', body: 'The tide came back.' },
  ];
  const lastOpenedWork = await backend.createWork(author, { chapters });
  await saveWork(reader, lastOpenedWork.id);
  await readChapter(reader, work);
  await readChapter(reader, lastOpenedWork, { chapterIndex: 1 });
  await app.open('/library', reader);
  await expect(getRows(page).first()).toHaveAccessibleName(/Flood, 40%/);

  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('The tide came back.')).toBeVisible();
});

test('a new chapter is counted until the work is opened', async ({ app, page }) => {
  const { author, reader, work } = await createLibrary();
  await publishNewChapter(author, work.id, { title: 'Two', body: 'More.' });
  await app.open('/library', reader);
  await page.getByRole('button', { name: 'New chapters' }).click();

  await page.getByRole('button', { name: /1 new$/ }).click();
  await page.getByRole('button', { name: /^Two,/ }).click();
  await expect(page.getByText('More.', { exact: true })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('heading', { name: '2 chapters' })).toBeVisible();
  // The Reader's top bar stays in the page during its exit animation.
  const backButton = page.getByRole('button', { name: 'Back' });
  await expect(backButton).toHaveCount(1);
  await backButton.click();

  await expect(page.getByText('No new chapters.')).toBeVisible();
});

test('an unpublished work keeps a row until the reader removes it', async ({ app, page }) => {
  const { author, reader, work } = await createLibrary();
  await unpublishWork(author, work.id);
  await app.open('/library', reader);
  await expect(page.getByText('No longer available.')).toBeVisible();

  await page.getByRole('button', { name: 'Remove' }).click();

  await expect(page.getByText('Save stories to find them here.')).toBeVisible();
  await expect.poll(() => reader.api.get('/library')).toMatchObject({ items: [] });
});

test('Recently read lists a work that was read but not saved', async ({ app, page }) => {
  const { author, reader } = await createLibrary();
  const unsavedWork = await backend.createWork(author);
  await readChapter(reader, unsavedWork);
  await app.open('/library', reader);

  await page.getByRole('button', { name: 'Recently read' }).click();

  await expect(getRows(page)).toContainText([unsavedWork.title]);
});
