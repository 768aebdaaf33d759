import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { OwnWorkDetail } from '@/lib/api/schema.gen';

import type { App } from './app';
import { backend, type TestUser } from './backend';
import { getButton } from './workEditor';

type TestChapter = {
  author: TestUser;
  work: OwnWorkDetail;
  chapterId: string;
  path: string;
};

type WorkOptions = Parameters<typeof backend.createWork>[1];

/** Creates an author and a work, and returns the chapter at `chapterIndex` with its editor path. */
export async function createTestChapter(
  options: WorkOptions,
  chapterIndex = 0,
): Promise<TestChapter> {
  const author = await backend.createUser();
  const work = await backend.createWork(author, options);
  const chapterId = work.chapters[chapterIndex]?.id;
  if (!chapterId) throw new Error(`The work has no chapter at index ${chapterIndex}`);
  return { author, work, chapterId, path: `/write/${work.id}/chapter/${chapterId}` };
}

export function getServerChapter({ author, chapterId }: TestChapter) {
  return author.api.get('/me/chapters/{id}', { params: { path: { id: chapterId } } });
}

/** Changes the chapter on the server, as another device would. */
export async function pushBody(chapter: TestChapter, body: string) {
  const { workId, title, revision } = await getServerChapter(chapter);
  await chapter.author.api.put('/chapters/{id}', {
    params: { path: { id: chapter.chapterId } },
    body: { workId, title, body, baseRevision: revision, mutationId: randomUUID() },
  });
}

export function getBodyInput(page: Page) {
  return page.getByRole('textbox', { name: 'Chapter text' });
}

export function getStatusBadge(page: Page) {
  return page.getByTestId('draft-status');
}

export async function openEditor(app: App, { path, author }: TestChapter) {
  await app.open(path, author);
  await expect(getStatusBadge(app.page)).toHaveText('Synced');
}

export async function typeAtEnd(page: Page, text: string) {
  await getBodyInput(page).press('Control+End');
  await page.keyboard.type(text);
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function chooseMenuAction(page: Page, name: string) {
  await pressButton(page, 'Chapter options');
  await pressButton(page, name);
}

export async function importFile(
  page: Page,
  file: string | { name: string; mimeType: string; buffer: Buffer },
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await fileChooser).setFiles(file);
}

export function createTextFile(name: string, content: string | Buffer) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(content) };
}
