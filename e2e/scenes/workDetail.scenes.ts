import { randomUUID } from 'node:crypto';

import { buildChapterSummary, buildProgress, buildSampleWork } from '@/test/library';

import type { App } from '../support/app';
import { backend } from '../support/backend';
import { expect } from '../support/fixtures';
import { getStarPosition, getStarRow } from '../support/rating';
import { defineScene } from '../support/scene';

async function openSampleWork(app: App, title = 'The Salt Cartographer') {
  const reader = await backend.signIn('reader@talewick.test');
  await app.open(`/work/${await backend.findWorkId(reader, title)}`, reader);
  await expect(app.page.getByRole('heading', { name: title })).toBeVisible();
}

async function openUnknownWork(app: App) {
  await app.open(`/work/${randomUUID()}`, await backend.createUser());
}

defineScene('work-detail', ({ app }) => openSampleWork(app));
defineScene('work-detail-japanese', ({ app }) => openSampleWork(app, '霧の郵便局'));
defineScene('work-detail-arabic', ({ app }) => openSampleWork(app, 'حارسة البئر'));

defineScene('work-detail-long-text', async ({ app, page }) => {
  const work = buildSampleWork({
    title:
      'An Account of the Seven Lighthouses, Their Keepers, and the Winter in Which Every One of Them Walked Quietly Out to Sea',
    summary: 'The lamps were lit on time, and the towers were gone by morning. '.repeat(12),
    author: {
      id: 'author-1',
      handle: 'society',
      displayName: 'The Northern Society for Coastal Correspondence',
    },
    contentRating: 'mature',
    warnings: ['violence', 'substance_use', 'other'],
    ratingSum: 55_553,
    ratingCount: 12_345,
  });
  await app.stubResponse('/works/*', work);
  await openUnknownWork(app);
  await expect(page.getByRole('button', { name: 'More', exact: true })).toBeVisible();
});

defineScene('work-detail-chapters', async ({ app, page }) => {
  const work = buildSampleWork({
    chapters: Array.from({ length: 5000 }, (_, index) => buildChapterSummary(index + 1)),
    nextChapterAt: '2099-02-01T09:00:00Z',
    viewer: {
      progress: buildProgress(2, 40),
      readChapterIds: ['chapter-1', 'chapter-2', 'chapter-4'],
    },
  });
  await app.stubResponse('/works/*', work);
  await openUnknownWork(app);
  await page.getByText('5,000 chapters').evaluate((heading) => heading.scrollIntoView());
});

defineScene('work-detail-menu', async ({ app, page }) => {
  await openSampleWork(app);
  await page.getByRole('button', { name: 'More options' }).click();
});

defineScene('work-detail-report', async ({ app, page }) => {
  await openSampleWork(app);
  await page.getByRole('button', { name: 'Report', exact: true }).click();
});

defineScene('work-detail-downloading', async ({ app, page }) => {
  await app.holdRequests('/works/*/chapters');
  await openSampleWork(app);
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Cancel download/ })).toBeVisible();
});

defineScene('work-detail-remove-download', async ({ app, page }) => {
  await openSampleWork(app);
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await page.getByRole('button', { name: 'Downloaded' }).click();
});

defineScene('work-detail-offline', async ({ app, page }) => {
  await openSampleWork(app);
  await app.goOffline();
  await page.getByRole('button', { name: /Library/ }).click();
  await expect(
    page.getByText('Offline · 1 change waiting').filter({ visible: true }),
  ).toBeVisible();
});

defineScene('work-detail-loading', async ({ app, page }) => {
  await app.holdRequests('/works/*');
  await openUnknownWork(app);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

defineScene('work-detail-error', async ({ app, page }) => {
  await app.failRequests('/works/*');
  await openUnknownWork(app);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

defineScene('work-detail-unavailable', async ({ app, page }) => {
  await openUnknownWork(app);
  await expect(page.getByText('No longer available.')).toBeVisible();
});

defineScene('work-detail-age-restricted', async ({ app, page }) => {
  const workId = await backend.findWorkId(await backend.createUser(), 'The Undertow Hotel');
  await app.open(`/work/${workId}`, await backend.createUser({ age: 17 }));
  await expect(page.getByText('Not available for your age.')).toBeVisible();
});

defineScene('rate-sheet', async ({ app, page }) => {
  await openSampleWork(app);
  await page.getByRole('button', { name: /^Rate/ }).click();
  await getStarRow(page).click({ position: getStarPosition(3.5) });
});

defineScene('rate-sheet-not-opened', async ({ app, page }) => {
  const reader = await backend.createUser();
  await app.open(`/work/${await backend.findWorkId(reader, 'A Winter of Small Doors')}`, reader);
  await page.getByRole('button', { name: 'Rate', exact: true }).click();
});
