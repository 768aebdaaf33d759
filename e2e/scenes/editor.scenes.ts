import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import type { App } from '../support/app';
import {
  chooseMenuAction,
  createTestChapter,
  getBodyInput,
  getStatusBadge,
  openEditor,
  pressButton,
  pushBody,
  typeAtEnd,
} from '../support/editor';
import { expect } from '../support/fixtures';
import { defineScene } from '../support/scene';

const BODY = [
  'The river had dropped another hand’s width overnight. Maren counted the dry rungs of the landing ladder twice and chalked the number on the ferry’s rail.',
  '“You could tell them it *rose*,” her brother said. “Nobody checks.”',
  'She wiped the chalk from her',
].join('\n\n');

const chapters = [
  { title: 'The Landing', body: 'The ferry came in an hour before dawn.' },
  { title: 'A Passenger Too Many', body: 'There were nine tickets and ten coats.' },
  { title: 'Low Water', body: BODY },
];

const createChapter = (isPublished = true) =>
  createTestChapter({ title: 'The Ferry Ledger', chapters, isPublished }, 2);

async function chooseSepiaTheme(page: Page) {
  await chooseMenuAction(page, 'Text and theme');
  await page.getByRole('radio', { name: 'Sepia' }).click();
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 5, y: 5 } });
}

async function openVersionHistory(app: App) {
  const chapter = await createChapter();
  await pushBody(
    chapter,
    BODY.replace('another hand’s width', 'a full yard').replace(/\n\n“.*/, ''),
  );
  await openEditor(app, chapter);
  await chooseMenuAction(app.page, 'Version history');
  await expect(app.page.getByRole('button', { name: /Published/ })).toBeVisible();
}

defineScene('editor', async ({ app }) => openEditor(app, await createChapter()));

defineScene('editor-loading', async ({ app, page }) => {
  const { path, author } = await createChapter();
  await app.holdRequests('/me/works');
  await app.open(path, author);
  await expect(page.getByLabel('Loading chapter')).toBeVisible();
});

defineScene('editor-error', async ({ app, page }) => {
  const { path, author } = await createChapter();
  await app.failRequests('/me/works');
  await app.open(path, author);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

defineScene('editor-empty', async ({ app }) => {
  await openEditor(
    app,
    await createTestChapter({ chapters: [{ title: '', body: '' }], isPublished: false }),
  );
});

defineScene('editor-edited-offline', async ({ app, page }) => {
  await openEditor(app, await createChapter());
  await app.goOffline();
  await typeAtEnd(page, ' thumb.');
  await expect(getStatusBadge(page)).toHaveText('Saved locally');
});

defineScene('editor-title-too-long', async ({ app, page }) => {
  await openEditor(app, await createChapter(false));
  await page.getByRole('textbox', { name: 'Chapter title' }).fill('Low Water '.repeat(21));
  await expect(page.getByText(/up to 200 characters/)).toBeVisible();
});

defineScene('editor-newer-text', async ({ app, page }) => {
  const chapter = await createChapter(false);
  await openEditor(app, chapter);
  await pushBody(chapter, `${BODY} sleeve.`);
  await expect(page.getByRole('button', { name: 'Load it' })).toBeVisible();
});

defineScene('editor-unreadable', async ({ app, page }) => {
  const { author, work, chapterId, path } = await createChapter();
  const draftKey = `account/${author.user.id}/draft/${work.id}/${chapterId}`;
  await page.evaluate((key) => localStorage.setItem(key, '{'), draftKey);
  await app.open(path, author);
  await expect(page.getByText('Your latest changes can’t be read.')).toBeVisible();
});

defineScene('editor-arabic', async ({ app }) => {
  const body =
    'انخفض النهر شبرًا آخر في الليل.\n\nعدّت مريم درجات السلّم *مرتين*، ثم كتبت الرقم على حافة القارب.';
  await openEditor(
    app,
    await createTestChapter({ language: 'ar', chapters: [{ title: 'الماء المنخفض', body }] }),
  );
});

defineScene('editor-find-sepia', async ({ app, page }) => {
  await openEditor(app, await createChapter());
  await chooseSepiaTheme(page);
  await pressButton(page, 'Find and replace');
  await page.getByRole('textbox', { name: 'Find' }).fill('chalk');
  await expect(page.getByText('1 of 2')).toBeVisible();
});

defineScene('editor-preview', async ({ app, page }) => {
  await openEditor(app, await createChapter());
  await pressButton(page, 'Preview');
});

defineScene('editor-menu', async ({ app, page }) => {
  await openEditor(app, await createChapter(false));
  await pressButton(page, 'Chapter options');
});

defineScene('editor-publish-chapter', async ({ app, page }) => {
  await openEditor(app, await createChapter(false));
  await page.getByRole('switch', { name: 'Publish chapter' }).click();
});

defineScene('editor-schedule-cancelled', async ({ app, page }) => {
  const chapter = await createChapter();
  const { api } = chapter.author;
  const params = { path: { id: chapter.chapterId } };
  await api.post('/chapters/{id}/unpublish', { params });
  const scheduledAt = addDays(new Date(), 7).toISOString();
  const body = { revision: 1, rightsConfirmed: true, scheduledAt };
  await api.post('/chapters/{id}/publish', { params, body });
  await pushBody(chapter, `${BODY} sleeve.`);
  await openEditor(app, chapter);
  await pressButton(page, 'Update scheduled text');
  await api.delete('/chapters/{id}/schedule', { params });
  await expect(page.getByText('Update scheduled text')).toBeHidden();
  await pressButton(page, 'Update');
  await expect(page.getByText('This chapter is no longer scheduled.')).toBeVisible();
});

defineScene('editor-conflict', async ({ app, page }) => {
  const chapter = await createChapter();
  await openEditor(app, chapter);
  await app.goOffline();
  await getBodyInput(page).fill(`${BODY} thumb and said nothing.`);
  await pushBody(chapter, `${BODY} sleeve.`);
  await app.goOnline();
  await expect(page.getByRole('button', { name: 'Keep mine' })).toBeVisible();
});

defineScene('work-editor-publish-conflict', async ({ app, page }) => {
  const chapter = await createTestChapter({
    title: 'The Ferry Ledger',
    chapters,
    isPublished: false,
  });
  await app.open(`/write/${chapter.work.id}`, chapter.author);
  await pressButton(page, /^The Landing/);
  await expect(getStatusBadge(page)).toHaveText('Synced');
  await app.goOffline();
  await getBodyInput(page).fill('The ferry came in late.');
  await pushBody(chapter, 'The ferry came in early.');
  await pressButton(page, 'Back');
  await pressButton(page, 'Publish');
  await expect(page.getByRole('checkbox', { name: 'The Landing' })).toBeChecked();
  await app.goOnline();
  await expect(page.getByText('Resolve its conflict first')).toBeVisible();
});

defineScene('version-history', ({ app }) => openVersionHistory(app));

defineScene('version-history-empty', async ({ app, page }) => {
  const { path, author } = await createChapter(false);
  await app.stubResponse('/chapters/*/versions', { items: [], nextPage: null });
  await app.open(`${path}/versions`, author);
  await expect(page.getByText('No earlier versions yet')).toBeVisible();
});

defineScene('version-history-offline', async ({ app, page }) => {
  await openEditor(app, await createChapter());
  await app.goOffline();
  await chooseMenuAction(page, 'Version history');
  await expect(page.getByText('Version history needs a connection.')).toBeVisible();
});

defineScene('version-restore', async ({ app, page }) => {
  await openVersionHistory(app);
  await pressButton(page, /Published/);
  await pressButton(page, 'Restore this version');
});

defineScene('version-differences', async ({ app, page }) => {
  await openVersionHistory(app);
  await pressButton(page, /Published/);
  await expect(page.getByTestId('added-text').first()).toBeVisible();
});

defineScene('version-preview', async ({ app, page }) => {
  await openVersionHistory(app);
  await pressButton(page, /Published/);
  await page.getByRole('tab', { name: 'Preview' }).click();
});

defineScene('version-preview-sepia', async ({ app, page }) => {
  await openEditor(app, await createChapter());
  await chooseSepiaTheme(page);
  await chooseMenuAction(page, 'Version history');
  await pressButton(page, /Published/);
  await page.getByRole('tab', { name: 'Preview' }).click();
});
