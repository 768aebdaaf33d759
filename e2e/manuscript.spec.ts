import { readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  createTestChapter,
  createTextFile,
  getBodyInput,
  importFile,
  pressButton,
} from './support/editor';
import { ROOT_DIRECTORY } from './support/environment';
import { expect, test } from './support/fixtures';

const DOCX_PATH = path.join(ROOT_DIRECTORY, 'server/internal/manuscript/testdata/lighthouse.docx');
const RELEASE_DELAY_MS = 10_000;
const RELEASE_TIMEOUT_MS = 90_000;

test('an author imports a DOCX, schedules a chapter that a reader then gets, and exports', async ({
  app,
  page,
  backend,
  openDevice,
}) => {
  test.slow();
  const { author, work } = await createTestChapter({ title: 'Ash: 1/2?' });
  const params = { path: { id: work.id } };

  await app.open(`/write/import?workId=${work.id}`, author);
  await importFile(page, DOCX_PATH);
  await pressButton(page, 'Import 3 chapters');
  await expect(page).toHaveURL(`/write/${work.id}`);

  await app.open(`/write/${work.id}/schedule`);
  await page.getByRole('checkbox', { name: 'Prologue' }).click();
  await pressButton(page, 'Schedule 1 chapter');
  await pressButton(page, 'Schedule');
  await expect(page).not.toHaveURL(/schedule/);

  // The picker's step is a minute, so the schedule is moved closer through the API.
  const { chapters } = await author.api.get('/me/works/{id}', { params });
  const scheduled = chapters.filter(({ scheduledAt }) => scheduledAt !== null);
  expect(scheduled).toMatchObject([{ title: 'Prologue', published: false }]);
  await author.api.patch('/chapters/{id}/schedule', {
    params: { path: { id: scheduled[0]!.id } },
    body: { scheduledAt: new Date(Date.now() + RELEASE_DELAY_MS).toISOString() },
  });

  const reader = await backend.createUser();
  const listTitles = async () =>
    (await reader.api.get('/works/{id}', { params })).chapters.map(({ title }) => title);
  await expect.poll(listTitles, { timeout: RELEASE_TIMEOUT_MS }).toEqual(['Arrival', 'Prologue']);
  const readerDevice = await openDevice();
  await readerDevice.open(`/work/${work.id}/chapter/${scheduled[0]!.id}`, reader);
  await expect(readerDevice.page.getByRole('heading', { name: 'Prologue' })).toBeVisible();

  await app.open(`/write/${work.id}`);
  await pressButton(page, 'More');
  await pressButton(page, /^Export/);
  const download = page.waitForEvent('download');
  await pressButton(page, /^EPUB/);
  expect((await download).suggestedFilename()).toBe('Ash 1 2.epub');
  expect(await readFile(await (await download).path(), 'latin1')).toContain('application/epub+zip');
});

test('a text file that is not Unicode imports exactly once its encoding is chosen', async ({
  app,
  page,
  backend,
}) => {
  // "第一章 雾", a blank line and "雨停了。" in GB18030.
  const content = Buffer.from('b5dad2bbd5c220ceed0a0ad3eacda3c1cba1a3', 'hex');
  await app.open('/write/import', await backend.createUser());
  await importFile(page, createTextFile('fog.txt', content));

  await pressButton(page, 'Encoding, Western European');
  await page.getByText('Simplified Chinese').click();
  await expect(page.getByText('雨停了。')).toBeVisible();
  await pressButton(page, 'Import 1 chapter');
  await expect(page).not.toHaveURL(/import/);
  await page.getByText('第一章 雾').click();

  await expect(getBodyInput(page)).toHaveValue('雨停了。');
});

test('a PDF is refused with its cause', async ({ app, page, backend }) => {
  await app.open('/write/import', await backend.createUser());

  await importFile(page, createTextFile('novel.pdf', '%PDF-1.7\n'));

  await expect(page.getByText(/This is a PDF/)).toBeVisible();
});
