import { addDays } from 'date-fns/addDays';

import { getDefaultReleaseTime } from '@/lib/schedule/releaseTimes';

import type { App } from '../support/app';
import { backend } from '../support/backend';
import {
  createTestChapter,
  createTextFile,
  getStatusBadge,
  importFile,
  openEditor,
  pressButton,
  typeAtEnd,
} from '../support/editor';
import { expect } from '../support/fixtures';
import { defineScene } from '../support/scene';
import { writeChapter } from '../support/workEditor';

const MANUSCRIPT = `Prologue

The café by the landing opened at five, and by six the river had
already been discussed twice.

Chapter One

The ferry came in an hour before dawn. There were nine tickets in
the box and ten coats on the hooks.

Chapter Two

Maren counted the dry rungs of the ladder.
`;

const chapters = [
  'The Landing',
  'A Passenger Too Many',
  'Low Water',
  'Soundings',
  'The Far Bank',
].map((title) => ({
  title,
  body: 'The ferry came in an hour before dawn. There were nine tickets and ten coats. ',
}));

async function openImportPreview(app: App) {
  await app.open('/write/import', await backend.createUser());
  await importFile(
    app.page,
    createTextFile('The Ferry Ledger.txt', Buffer.from(MANUSCRIPT, 'latin1')),
  );
  await expect(app.page.getByRole('button', { name: 'Import 3 chapters' })).toBeVisible();
}

/** Returns the second of five chapters: the first is published, and this one is scheduled. */
async function createScheduledChapter() {
  const chapter = await createTestChapter(
    { title: 'The Ferry Ledger', chapters, isPublished: false },
    1,
  );
  const { author, work, chapterId } = chapter;
  const firstChapter = work.chapters.slice(0, 1).map(({ id, revision }) => ({ id, revision }));
  await author.api.post('/works/{id}/publish', {
    params: { path: { id: work.id } },
    body: { rightsConfirmed: true, chapters: firstChapter },
  });
  await author.api.post('/chapters/{id}/publish', {
    params: { path: { id: chapterId } },
    body: {
      rightsConfirmed: true,
      revision: 1,
      scheduledAt: getDefaultReleaseTime(addDays(new Date(), 2)).toISOString(),
    },
  });
  return chapter;
}

async function openSchedule(app: App) {
  const { author, work } = await createScheduledChapter();
  await app.open(`/write/${work.id}/schedule`, author);
  await pressButton(app.page, 'Select all');
}

async function openMenuWithUnsyncedChapter(app: App) {
  const { author, work } = await createScheduledChapter();
  await app.holdRequests('/chapters/*');
  await app.open(`/write/${work.id}`, author);
  await writeChapter(app.page, 'The Return Fare', 'The tenth coat was still on its hook.');
  await pressButton(app.page, 'More');
}

defineScene('import', async ({ app, page }) => {
  await app.open('/write/import', await backend.createUser());
  await expect(page.getByText('Bring your manuscript')).toBeVisible();
});

defineScene('import-refused', async ({ app, page }) => {
  await app.open('/write/import', await backend.createUser());
  await importFile(page, createTextFile('novel.pdf', '%PDF-1.7\n'));
  await expect(page.getByText(/This is a PDF/)).toBeVisible();
});

defineScene('import-preview', ({ app }) => openImportPreview(app));

defineScene('import-chapter-menu', async ({ app, page }) => {
  await openImportPreview(app);
  await pressButton(page, /^Chapter One/);
});

defineScene('import-encoding', async ({ app, page }) => {
  await openImportPreview(app);
  await pressButton(page, /^Encoding/);
});

defineScene('import-rename', async ({ app, page }) => {
  await openImportPreview(app);
  await pressButton(page, /^Chapter One/);
  await pressButton(page, 'Rename');
});

defineScene('export', async ({ app, page }) => {
  const { author, work } = await createTestChapter({ title: 'The Ferry Ledger', chapters });
  await app.open(`/write/${work.id}`, author);
  await pressButton(page, 'More');
  await pressButton(page, /^Export/);
});

defineScene('export-syncing', async ({ app, page }) => {
  await openMenuWithUnsyncedChapter(app);
  await pressButton(page, /^Export/);
  await pressButton(page, /^EPUB/);
  await expect(page.getByText('Syncing your text first')).toBeVisible();
});

defineScene('schedule', ({ app }) => openSchedule(app));

defineScene('schedule-confirmation', async ({ app, page }) => {
  await openSchedule(app);
  await pressButton(page, 'Schedule 3 chapters');
});

defineScene('schedule-syncing', async ({ app, page }) => {
  await openMenuWithUnsyncedChapter(app);
  await pressButton(page, /^Schedule chapters/);
  await pressButton(page, 'Select all');
  await pressButton(page, /^Schedule \d chapters/);
  await page.getByRole('dialog').getByRole('button', { name: 'Schedule', exact: true }).click();
  await expect(page.getByText('Syncing your text first')).toBeVisible();
});

defineScene('schedule-change', async ({ app, page }) => {
  await openSchedule(app);
  await pressButton(page, /^A Passenger Too Many/);
});

defineScene('schedule-unpublished-work', async ({ app, page }) => {
  const { author, work } = await createTestChapter({ chapters, isPublished: false });
  await app.open(`/write/${work.id}/schedule`, author);
  await expect(page.getByText('This work isn’t published')).toBeVisible();
});

defineScene('editor-scheduled', async ({ app, page }) => {
  await openEditor(app, await createScheduledChapter());
  await typeAtEnd(page, 'It was early.');
  await expect(page.getByRole('button', { name: 'Update scheduled text' })).toBeVisible();
  await expect(getStatusBadge(page)).toHaveText('Synced');
});
