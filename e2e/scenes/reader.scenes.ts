import { expect, type Page } from '@playwright/test';

import type { Language } from '@/lib/api/schema.gen';

import type { App } from '../support/app';
import { backend } from '../support/backend';
import { getWork } from '../support/library';
import {
  downloadWork,
  getChapterPath,
  getStatusStrip,
  installFakeSpeech,
  pressReaderControl,
  scrollText,
  scrollToEnd,
} from '../support/reader';
import { defineScene } from '../support/scene';

type Device = { app: App; page: Page };
type ReaderOptions = {
  title?: string;
  language?: Language;
  chapterNumber?: number;
  theme?: 'Light' | 'Sepia';
};

const SAMPLE_TITLE = 'The Salt Cartographer';

async function findSampleWork({ title = SAMPLE_TITLE, language = 'en' }: ReaderOptions = {}) {
  const reader = await backend.createUser({ readingLanguages: [language] });
  const id =
    language === 'en'
      ? await backend.findWorkId(reader, title)
      : (await reader.api.get('/works', { params: { query: { list: 'new' } } })).items.at(-1)!.id;
  return { reader, work: await getWork(reader, id) };
}

async function openReader({ app, page }: Device, options: ReaderOptions = {}) {
  const { reader, work } = await findSampleWork(options);
  const path = getChapterPath(work, Math.min(options.chapterNumber ?? 1, work.chapters.length));
  await app.open(path, reader);
  if (options.theme) {
    await pressReaderControl(page, 'Reading settings');
    await page.getByRole('radio', { name: options.theme }).click();
    await app.restart(path);
  }
  await expect(page.getByTestId('paragraph').first()).toBeVisible();
}

async function openDownloads({ app, page }: Device) {
  const { reader, work } = await findSampleWork();
  await app.open(`/work/${work.id}`, reader);
  await downloadWork(page);
  await app.restart('/settings/downloads');
  await expect(page.getByText('Kept up to date')).toBeVisible();
}

defineScene('reader-sepia', (device) => openReader(device, { chapterNumber: 3, theme: 'Sepia' }));
defineScene('reader-first-chapter', (device) => openReader(device));
defineScene('reader-arabic', (device) => openReader(device, { language: 'ar', theme: 'Light' }));
defineScene('reader-japanese', (device) => openReader(device, { language: 'ja' }));

defineScene('reader-bars-hidden', async (device) => {
  await openReader(device, { chapterNumber: 3, theme: 'Light' });
  await scrollText(device.page, 300);
  await expect(getStatusStrip(device.page)).toBeVisible();
});

defineScene('reader-settings', async (device) => {
  await openReader(device, { chapterNumber: 3, theme: 'Sepia' });
  await pressReaderControl(device.page, 'Reading settings');
});

defineScene('reader-drawer', async (device) => {
  await openReader(device, { chapterNumber: 3 });
  await pressReaderControl(device.page, 'Next chapter');
  await pressReaderControl(device.page, 'Chapters');
});

defineScene('reader-read-aloud', async (device) => {
  const speech = await installFakeSpeech(device.page);
  await openReader(device, { chapterNumber: 3, theme: 'Light' });
  await pressReaderControl(device.page, 'Read aloud');
  await speech.finishUtterance();
});

defineScene('reader-chapter-end', async (device) => {
  await openReader(device, { chapterNumber: 3, theme: 'Sepia' });
  await scrollToEnd(device.page);
});

defineScene('reader-work-end', async (device) => {
  await openReader(device, { chapterNumber: Infinity });
  await scrollToEnd(device.page);
});

defineScene('reader-loading', async ({ app, page }) => {
  const { reader, work } = await findSampleWork();
  await app.holdRequests('/chapters/*');
  await app.open(getChapterPath(work, 1), reader);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

defineScene('reader-error', async ({ app, page }) => {
  const { reader, work } = await findSampleWork();
  await app.failRequests('/chapters/*');
  await app.open(getChapterPath(work, 1), reader);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

defineScene('reader-offline', async (device) => {
  await openReader(device, { chapterNumber: 3 });
  await device.app.goOffline();
  await pressReaderControl(device.page, 'Previous chapter');
  await expect(device.page.getByRole('button', { name: 'Choose another chapter' })).toBeVisible();
});

defineScene('downloads', openDownloads);

defineScene('downloads-remove', async (device) => {
  await openDownloads(device);
  await device.page.getByRole('button', { name: `Remove ${SAMPLE_TITLE}` }).click();
});

defineScene('downloads-empty', async ({ app, page }) => {
  await app.open('/settings/downloads', await backend.createUser());
  await expect(page.getByText('No downloads yet')).toBeVisible();
});
