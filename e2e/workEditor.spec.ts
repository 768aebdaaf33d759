import type { Page } from '@playwright/test';

import { createUniqueWord, type TestUser } from './support/backend';
import { expect, test } from './support/fixtures';
import {
  chooseOption,
  confirmPublication,
  getButton,
  pickCoverPhoto,
  writeChapter,
} from './support/workEditor';

const chapters = ['Windfall', 'Rootstock', 'The Dry Year'].map((title) => ({ title, body: title }));

const getOwnWork = ({ api }: TestUser, id: string) =>
  api.get('/me/works/{id}', { params: { path: { id } } });

const listRecords = ({ api }: TestUser, id: string) =>
  api.get('/works/{id}/publication-records', { params: { path: { id } } });

const getOpenWorkId = (page: Page) => page.url().split('/').at(-1)!;

async function listChapterTitles(author: TestUser, workId: string) {
  const work = await getOwnWork(author, workId).catch(() => null);
  return work?.chapters.map(({ title }) => title);
}

test('publishing a work with no title shows an error and writes no record', async ({
  app,
  page,
  backend,
}) => {
  const author = await backend.createUser();
  await app.open('/write', author);
  await expect(page.getByText('Your first story starts here.')).toBeVisible();
  await getButton(page, 'New work').click();
  await chooseOption(page, 'Category', 'Mystery');

  await getButton(page, 'Publish').click();

  await expect(page.getByText('Give your work a title.')).toBeVisible();
  await expect.poll(() => listChapterTitles(author, getOpenWorkId(page))).toEqual([]);
  expect((await listRecords(author, getOpenWorkId(page))).items).toEqual([]);
});

test('a published work appears in New for another user and has matching records', async ({
  app,
  page,
  backend,
  openDevice,
}) => {
  const author = await backend.createUser({ readingLanguages: ['fi'] });
  const work = await backend.createWork(author, { language: 'fi', isPublished: false });
  await app.open(`/write/${work.id}`, author);

  await confirmPublication(page, 'Publish 1 chapter');

  await getButton(page, 'Publication history').click();
  await expect(page.getByText('Whole work')).toBeVisible();
  await expect(page.getByText('Matches current text')).toHaveCount(2);
  const readerApp = await openDevice();
  await readerApp.open('/discover', await backend.createUser({ readingLanguages: ['fi'] }));
  await expect(readerApp.page.getByRole('button', { name: work.title })).toBeVisible();
});

test('a work written offline survives a kill and syncs', async ({ app, page, backend }) => {
  const author = await backend.createUser();
  const title = createUniqueWord();
  await app.open('/write', author);
  await expect(page.getByText('Your first story starts here.')).toBeVisible();
  await app.goOffline();
  await getButton(page, 'New work').click();
  await page.getByLabel('Title', { exact: true }).fill(title);
  await chooseOption(page, 'Category', 'Mystery');
  await writeChapter(page, 'Second', 'It ended.');
  await writeChapter(page, 'First', 'It began.');
  await getButton(page, 'Options for First').click();
  await getButton(page, 'Move up').click();
  // The work, its title and category, two drafts and the order. The count rises as each is stored.
  await expect(page.getByText('6 changes waiting').filter({ visible: true })).toBeVisible();
  const workId = getOpenWorkId(page);

  await app.restart('/write');
  await expect(page.getByText('Saved locally')).toBeVisible();
  await app.goOnline();

  await expect(page.getByText('Synced')).toBeVisible();
  expect(await getOwnWork(author, workId)).toMatchObject({
    title,
    category: 'mystery',
    chapters: [{ title: 'First', wordCount: 2 }, { title: 'Second' }],
  });
});

test('dragging a chapter reorders it', async ({ app, page, backend }) => {
  const author = await backend.createUser();
  const work = await backend.createWork(author, { chapters, isPublished: false });
  await app.open(`/write/${work.id}`, author);
  const handle = page.getByTestId('drag-handle-1');
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;

  await page.mouse.down();
  await expect(handle.locator('..')).toHaveClass(/bg-surface/);
  await page.mouse.move(x + width / 2, y - height, { steps: 20 });
  // The list computes the drop index in an animation frame, and then shifts the row above.
  await expect
    .poll(async () => (await page.getByTestId('drag-handle-0').boundingBox())!.y)
    .toBeGreaterThan(y - height / 2);
  await page.mouse.up();

  await expect
    .poll(() => listChapterTitles(author, work.id))
    .toEqual(['Rootstock', 'Windfall', 'The Dry Year']);
});

test('a deleted work comes back from the trash', async ({ app, page, backend }) => {
  const author = await backend.createUser();
  const work = await backend.createWork(author, { chapters });
  await app.open(`/write/${work.id}`, author);
  await getButton(page, 'More').click();
  await getButton(page, 'Delete work').click();
  await getButton(page, 'Move to trash').click();
  await expect.poll(() => listChapterTitles(author, work.id)).toBeUndefined();

  await app.restart('/write');
  await getButton(page, 'Trash').click();
  await getButton(page, `Restore ${work.title}`).click();
  await getButton(page, 'Back').click();

  await expect(page.getByText('3 chapters')).toBeVisible();
});

test('unpublishing hides the work from readers', async ({ app, page, backend }) => {
  const author = await backend.createUser();
  const work = await backend.createWork(author);
  await app.open(`/write/${work.id}`, author);

  await getButton(page, 'More').click();
  await getButton(page, 'Unpublish').click();
  await page.getByLabel('Unpublish this work?').getByRole('button', { name: 'Unpublish' }).click();

  await expect(getButton(page, 'Publish')).toBeVisible();
  const reader = await backend.createUser();
  const request = reader.api.get('/works/{id}', { params: { path: { id: work.id } } });
  await expect(request).rejects.toMatchObject({ code: 'not_found' });
});

test('leaving with a title that cannot be saved asks first', async ({ app, page, backend }) => {
  const author = await backend.createUser();
  const work = await backend.createWork(author);
  await app.open('/write', author);
  await page.getByRole('button', { name: work.title }).click();
  await page.getByLabel('Title', { exact: true }).fill('a'.repeat(121));

  await getButton(page, 'Back').click();
  await getButton(page, 'Leave').click();

  await expect(page.getByRole('button', { name: work.title })).toBeVisible();
});

test('a rotated photo becomes an upright 2:3 cover without metadata', async ({
  app,
  page,
  backend,
}) => {
  const author = await backend.createUser();
  const work = await backend.createWork(author);
  await app.open(`/write/${work.id}`, author);
  await pickCoverPhoto(page);

  await getButton(page, 'Use as cover').click();

  await expect.poll(async () => (await getOwnWork(author, work.id)).coverKey).not.toBeNull();
  const key = (await getOwnWork(author, work.id)).coverKey!;
  const bytes = Buffer.from(
    await author.api.get('/covers/{key}', { params: { path: { key } }, parseAs: 'arrayBuffer' }),
  );
  const cover = await page.evaluate(async (base64) => {
    const image = await createImageBitmap(await (await fetch(`data:;base64,${base64}`)).blob());
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
    context.drawImage(image, 0, 0);
    const getRed = (y: number) => context.getImageData(0, y, 1, 1).data[0]!;
    const isUpright = getRed(image.height - 1) - getRed(0) > 150;
    return { heightRatio: image.height / image.width, isUpright };
  }, bytes.toString('base64'));
  expect(cover).toEqual({ heightRatio: 1.5, isUpright: true });
  expect(bytes.includes('Exif')).toBe(false);
});

test('a failed upload keeps the previous cover', async ({ app, page, backend }) => {
  const author = await backend.createUser();
  const work = await backend.createWork(author);
  await app.open(`/write/${work.id}`, author);
  await pickCoverPhoto(page);
  await getButton(page, 'Use as cover').click();
  await expect.poll(async () => (await getOwnWork(author, work.id)).coverKey).not.toBeNull();
  const { coverKey } = await getOwnWork(author, work.id);
  await app.failRequests('/covers');

  await getButton(page, 'Change cover').click();
  await pickCoverPhoto(page, 'Choose another picture');
  await getButton(page, 'Use as cover').click();

  await expect(page.getByText('Your cover wasn’t changed.')).toBeVisible();
  expect((await getOwnWork(author, work.id)).coverKey).toBe(coverKey);
});
