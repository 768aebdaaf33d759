import type { Page } from '@playwright/test';

import type { App } from '../support/app';
import { backend } from '../support/backend';
import { getWorkButton, typeSearch } from '../support/discovery';
import { expect } from '../support/fixtures';
import { defineScene } from '../support/scene';

const LONG_NAME = 'Wilhelmina Featherstonehaugh of the Outer Hebrides';

async function openAsReader(app: App, path: string) {
  await app.open(path, await backend.signIn('reader@talewick.test'));
}

async function openSearch(app: App, text: string) {
  await openAsReader(app, '/search');
  await typeSearch(app.page, text);
}

function expectText(page: Page, text: string) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

function expectWorks(page: Page) {
  return expect(getWorkButton(page, '').first()).toBeVisible();
}

/** Returns a new reader and the author, with a long name, whom they have blocked. */
async function createBlockingReader() {
  const author = await backend.createUser({ displayName: LONG_NAME });
  const reader = await backend.createUser();
  await reader.api.put('/me/blocked-authors/{id}', { params: { path: { id: author.user.id } } });
  return { reader, author };
}

const SCREENS = [
  { name: 'discover', path: '/discover', apiPath: '/works' },
  { name: 'search', path: '/search', apiPath: '/search', searchText: 'the' },
  { name: 'author', path: '/author/marsh_light', apiPath: '/authors/*' },
  { name: 'profile', path: '/profile', apiPath: '/authors/*' },
  { name: 'hidden-content', path: '/settings/hidden-content', apiPath: '/me/content-filters' },
];

for (const { name, path, apiPath, searchText } of SCREENS) {
  const openScreen = (app: App) =>
    searchText ? openSearch(app, searchText) : openAsReader(app, path);

  defineScene(`${name}-loading`, async ({ app, page }) => {
    await app.holdRequests(apiPath);
    await openScreen(app);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  defineScene(`${name}-error`, async ({ app, page }) => {
    await app.failRequests(apiPath);
    await openScreen(app);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  });

  defineScene(`${name}-offline`, async ({ app, page }) => {
    await app.goOffline();
    const reader = await backend.createUser();
    await app.open(path, reader);
    await expectText(page, "You're offline.");
  });
}

defineScene('discover', async ({ app, page }) => {
  await openAsReader(app, '/discover');
  await expectWorks(page);
});

defineScene('discover-scrolled', async ({ app, page }) => {
  await openAsReader(app, '/discover');
  await getWorkButton(page, '').first().hover();
  await page.mouse.wheel(0, 900);
});

defineScene('discover-filters', async ({ app, page }) => {
  await openAsReader(app, '/discover');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expectWorks(page);
});

defineScene('discover-empty', async ({ app, page }) => {
  await app.stubResponse('/works', { items: [], nextPage: null });
  await openAsReader(app, '/discover');
  await expectText(page, 'No stories here yet.');
});

defineScene('search-start', async ({ app, page }) => {
  await openAsReader(app, '/search');
  await expectText(page, 'Find your next story.');
});

defineScene('search-works', async ({ app, page }) => {
  await openSearch(app, 'the');
  await expectWorks(page);
});

defineScene('search-authors', async ({ app, page }) => {
  await openSearch(app, 'lo');
  await page.getByRole('tab', { name: 'Authors' }).click();
  await expectText(page, '@low_orbit');
});

defineScene('search-empty', async ({ app, page }) => {
  await openSearch(app, 'zeppelin orchard');
  await expectText(page, 'No stories found.');
});

defineScene('search-recent', async ({ app, page }) => {
  await openAsReader(app, '/search');
  for (const text of ['حارسة البئر', '郵便局', LONG_NAME, 'salt cartographer']) {
    await typeSearch(page, text);
    await page.getByRole('searchbox').press('Enter');
  }
  await page.getByRole('button', { name: 'Clear search' }).click();
  await expectText(page, 'salt cartographer');
});

defineScene('author', async ({ app, page }) => {
  await openAsReader(app, '/author/qamar_alhikaya');
  await expectWorks(page);
});

defineScene('author-menu', async ({ app, page }) => {
  await openAsReader(app, '/author/pickle_and_quill');
  await page.getByRole('button', { name: 'More options' }).click();
  await expectText(page, 'Report author');
});

defineScene('author-blocked', async ({ app, page }) => {
  const { reader, author } = await createBlockingReader();
  await app.open(`/author/${author.user.handle}`, reader);
  await expectText(page, 'Unblock');
});

defineScene('author-not-found', async ({ app, page }) => {
  await openAsReader(app, '/author/unknown_handle');
  await expectText(page, 'No longer available.');
});

defineScene('profile', async ({ app, page }) => {
  await app.open('/profile', await backend.signIn('pro@talewick.test'));
  await expectWorks(page);
});

defineScene('profile-empty', async ({ app, page }) => {
  await app.open('/profile', await backend.signIn('teen@talewick.test'));
  await expectText(page, 'Nothing published yet.');
});

defineScene('hidden-content', async ({ app, page }) => {
  const { reader } = await createBlockingReader();
  await reader.api.patch('/me/content-filters', { body: { hiddenWarnings: ['self_harm'] } });
  await app.open('/settings/hidden-content', reader);
  await expectText(page, LONG_NAME);
});
