import type { Page } from '@playwright/test';

import type { WorkSummary } from '@/lib/api/schema.gen';

import type { App } from '../support/app';
import { backend, isUniqueWord } from '../support/backend';
import { getWorkButton, typeSearch } from '../support/discovery';
import { expect } from '../support/fixtures';
import { defineScene } from '../support/scene';

const LONG_NAME = 'Wilhelmina Featherstonehaugh of the Outer Hebrides';

async function openAsReader(app: App, path: string) {
  await app.open(path, await backend.signIn('reader@talewick.test'));
}

/** The seeded works, without those that other scenes have published above them. */
async function listSampleWorks(): Promise<WorkSummary[]> {
  const { api } = await backend.signIn('reader@talewick.test');
  const works: WorkSummary[] = [];
  let page: string | undefined;
  do {
    const { items, nextPage } = await api.get('/works', { params: { query: { page } } });
    works.push(...items.filter(({ author }) => !isUniqueWord(author.handle)));
    page = nextPage ?? undefined;
  } while (page);
  return works;
}

async function openSampleList(app: App) {
  await app.stubResponse('/works', { items: await listSampleWorks(), nextPage: null });
  await openAsReader(app, '/discover');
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
  await openSampleList(app);
  await expectWorks(page);
});

defineScene('discover-scrolled', async ({ app, page }) => {
  await openSampleList(app);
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

defineScene('discover-filtered-empty', async ({ app, page }) => {
  await app.stubResponse('/works', { items: [], nextPage: null });
  await openAsReader(app, '/discover');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'Complete' }).click();
  await page.getByRole('button', { name: 'Show stories' }).click();
  await expectText(page, 'No stories match.');
});

defineScene('discover-next-page-error', async ({ app, page }) => {
  const items = await listSampleWorks();
  // The stub matches only the first page's URL, and the server refuses the token of the second.
  await app.stubResponse('/works?list=new', { items: items.slice(0, 2), nextPage: 'invalid' });
  await openAsReader(app, '/discover');
  await expectText(page, 'Couldn’t load more.');
});

defineScene('search-too-short', async ({ app, page }) => {
  await openSearch(app, 's');
  await expectText(page, 'Keep typing.');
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

defineScene('author-blocked-toast', async ({ app, page }) => {
  const author = await backend.createUser({ displayName: LONG_NAME });
  await backend.createWork(author, { language: 'ro' });
  await app.open(`/author/${author.user.handle}`, await backend.createUser());
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Block author' }).click();
  await expectText(page, 'Undo');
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

defineScene('hidden-content-empty', async ({ app, page }) => {
  await app.open('/settings/hidden-content', await backend.createUser({ age: 17 }));
  await expectText(page, 'You haven’t blocked anyone.');
});

defineScene('unknown-link', async ({ app, page }) => {
  await openAsReader(app, '/no/such/page');
  await expectText(page, 'This page doesn’t exist.');
});

defineScene('render-error', async ({ app, page }) => {
  await app.stubResponse('/works', { items: [{ id: 'malformed' }], nextPage: null });
  await app.open('/search', await backend.createUser());
  await page.getByRole('tab', { name: 'Discover' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});
