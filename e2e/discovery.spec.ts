import type { Page } from '@playwright/test';

import { createUniqueWord } from './support/backend';
import { getWorkButton, typeSearch } from './support/discovery';
import { expect, test } from './support/fixtures';
import { installTimerSuspension } from './support/longTimers';

// Tests share a database, so each one that reads a list uses a language that no other test does.

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

test('a 17-year-old cannot find or open a Mature work', async ({ app, page, backend }) => {
  const word = createUniqueWord();
  const [matureTitle, generalTitle] = [`Mature ${word}`, `General ${word}`];
  const author = await backend.createUser();
  await backend.createWork(author, { title: generalTitle, language: 'sv' });
  const { id } = await backend.createWork(author, {
    title: matureTitle,
    language: 'sv',
    contentRating: 'mature',
  });
  const teen = await backend.createUser({ age: 17, readingLanguages: ['sv'] });

  async function expectGeneralWorkOnly() {
    await expect(getWorkButton(page, generalTitle)).toBeVisible();
    await expect(page.getByText(matureTitle)).toHaveCount(0);
  }

  await app.open('/discover', teen);
  await expectGeneralWorkOnly();
  await app.open('/search');
  await typeSearch(page, word);
  await expectGeneralWorkOnly();
  await app.open(`/author/${author.user.handle}`);
  await expectGeneralWorkOnly();
  await app.open(`/work/${id}`);
  await expect(page.getByText('Not available for your age.')).toBeVisible();
  await expect(page.getByText(matureTitle)).toHaveCount(0);
});

test('Discover loads the next page and keeps its position on return', async ({
  app,
  page,
  backend,
}) => {
  const author = await backend.createUser();
  const oldestWork = await backend.createWork(author, { language: 'nl' });
  for (let index = 0; index < 21; index++) await backend.createWork(author, { language: 'nl' });
  await app.open('/discover', await backend.createUser({ readingLanguages: ['nl'] }));
  const oldestCard = getWorkButton(page, oldestWork.title);

  await getWorkButton(page, '').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(oldestCard).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
  await oldestCard.click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(oldestCard).toBeInViewport();
});

test('a second press on the Discover tab scrolls to the top', async ({ app, page, backend }) => {
  const author = await backend.createUser();
  for (let index = 0; index < 7; index++) await backend.createWork(author, { language: 'cs' });
  const newestWork = await backend.createWork(author, { language: 'cs' });
  await app.open('/discover', await backend.createUser({ readingLanguages: ['cs'] }));
  const firstCard = getWorkButton(page, newestWork.title);
  await firstCard.hover();
  await page.mouse.wheel(0, 600);
  await expect(firstCard).not.toBeInViewport();

  await openTab(page, 'Discover');

  await expect(firstCard).toBeInViewport();
});

test('the last tab is reachable on a phone in landscape', async ({ app, page, backend }) => {
  await page.setViewportSize({ width: 800, height: 320 });
  await app.open('/discover', await backend.createUser());

  await page.getByRole('tab', { name: 'Discover' }).hover();
  await page.mouse.wheel(0, 200);

  await expect(page.getByRole('tab', { name: 'Profile' })).toBeInViewport({ ratio: 1 });
});

test('the filter sheet narrows Discover to complete works', async ({ app, page, backend }) => {
  const author = await backend.createUser();
  const complete = await backend.createWork(author, { language: 'pl', completion: 'complete' });
  const ongoing = await backend.createWork(author, { language: 'pl' });
  await app.open('/discover', await backend.createUser({ readingLanguages: ['pl'] }));
  await expect(getWorkButton(page, ongoing.title)).toBeVisible();

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'Complete' }).click();
  await page.getByRole('button', { name: 'Show stories' }).click();

  await expect(getWorkButton(page, complete.title)).toBeVisible();
  await expect(getWorkButton(page, ongoing.title)).toHaveCount(0);
});

test('a tap on the backdrop does not dismiss a sheet that is still opening', async ({
  app,
  page,
  backend,
}) => {
  await app.open('/discover', await backend.createUser());
  await page.evaluate(() =>
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[role=dialog]')) return;
      observer.disconnect();
      (document.elementFromPoint(20, 20) as HTMLElement).click();
    }).observe(document.body, { childList: true, subtree: true }),
  );

  await page.getByRole('button', { name: 'Filters' }).click();

  await expect(page.getByRole('button', { name: 'Show stories' })).toBeInViewport({ ratio: 1 });
});

test('a sheet opens and closes under reduced motion', async ({ app, page, backend }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open('/discover', await backend.createUser());
  const confirmButton = page.getByRole('button', { name: 'Show stories' });

  await page.getByRole('button', { name: 'Filters' }).click();
  await expect(confirmButton).toBeInViewport({ ratio: 1 });
  await confirmButton.click();

  await expect(page.getByText('Filter stories')).toHaveCount(0);
});

test('a search with a typo finds the work and is kept as recent', async ({
  app,
  page,
  backend,
}) => {
  await app.open('/search', await backend.createUser());

  await typeSearch(page, 'return a dargon');
  await getWorkButton(page, 'How to Return a Dragon').click();
  await expect(page).toHaveURL(/\/work\//);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await app.restart('/search');

  await expect(page.getByRole('button', { name: 'return a dargon', exact: true })).toBeVisible();
});

test('a hidden warning removes a work from Discover', async ({ app, page, backend }) => {
  const author = await backend.createUser();
  const violent = await backend.createWork(author, { language: 'tr', warnings: ['violence'] });
  const other = await backend.createWork(author, { language: 'tr' });
  await app.open('/discover', await backend.createUser({ readingLanguages: ['tr'] }));
  await expect(getWorkButton(page, violent.title)).toBeVisible();

  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Hidden content' }).click();
  await page.getByRole('switch', { name: 'Hide Violence' }).click();
  await page.goBack();
  await page.goBack();
  await openTab(page, 'Discover');

  await expect(getWorkButton(page, other.title)).toBeVisible();
  await expect(getWorkButton(page, violent.title)).toHaveCount(0);
});

test('a blocked author leaves Search until unblocked in Settings', async ({
  app,
  page,
  backend,
}) => {
  const displayName = createUniqueWord();
  const work = await backend.createWork(await backend.createUser({ displayName }));
  await app.open('/search', await backend.createUser());

  await openTab(page, 'Authors');
  await typeSearch(page, displayName);
  await page.getByRole('button', { name: `${displayName}, @` }).click();
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Block author' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText('No authors found.')).toBeVisible();

  await app.open('/settings/hidden-content');
  await page.getByRole('button', { name: `Unblock ${displayName}` }).click();
  await expect(page.getByText('You haven’t blocked anyone.')).toBeVisible();
  await app.open('/search');
  await typeSearch(page, displayName);
  await expect(getWorkButton(page, work.title)).toBeVisible();
});

test('a toast moves above a sheet that opens under it', async ({ app, page, backend }) => {
  const author = await backend.createUser();
  const suspendLongTimers = await installTimerSuspension(page);
  await app.open(`/author/${author.user.handle}`, await backend.createUser());
  await suspendLongTimers();
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Block author' }).click();
  const toast = page.getByText('Fern Hollow is blocked.');
  await expect(toast).toBeVisible();

  await page.getByRole('button', { name: 'More options' }).click();

  await expect.poll(async () => (await toast.boundingBox())?.y).toBeLessThan(100);
});
