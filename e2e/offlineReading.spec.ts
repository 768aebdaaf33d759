import { expect, test } from './support/fixtures';
import { getWork, unpublishWork } from './support/library';
import {
  buildChapterBody,
  createSerial,
  downloadWork,
  expectServerParagraph,
  expectTopParagraph,
  getChapterPath,
  pressReaderControl,
  publishNewChapter,
  scrollDownToLabel,
} from './support/reader';

test('an opened chapter is readable after an offline restart, and its progress syncs later', async ({
  app,
  page,
}) => {
  const { reader, work } = await createSerial(1);
  await app.open(getChapterPath(work, 1), reader);
  await scrollDownToLabel(page, '1.5');
  await app.goOffline();

  await app.restart(getChapterPath(work, 1));
  await scrollDownToLabel(page, '1.30');
  await app.goOnline();

  await expectServerParagraph(reader, work.id, '1.30');
});

test('a chapter that is not on the device opens by itself on reconnection', async ({
  app,
  page,
}) => {
  const { reader, work } = await createSerial(3);
  await app.open(getChapterPath(work, 3), reader);
  await expectTopParagraph(page, '3.0');
  await app.goOffline();
  await pressReaderControl(page, 'Previous chapter');
  await expect(page.getByText('“Part 2” isn’t on this device yet.')).toBeVisible();

  await app.goOnline();

  await expectTopParagraph(page, '2.0');
});

test('a downloaded work is readable offline and counts as unread', async ({ app, page }) => {
  const { reader, work } = await createSerial(6);
  await app.open(`/work/${work.id}`, reader);
  await downloadWork(page);
  await app.goOffline();

  await app.restart(getChapterPath(work, 5));

  await expectTopParagraph(page, '5.0');
  const { viewer } = await getWork(reader, work.id);
  expect(viewer.readChapterIds).toEqual([]);
});

test('a downloaded serial fetches its new chapter at the next start', async ({ app, page }) => {
  const { author, reader, work } = await createSerial(2);
  await app.open(`/work/${work.id}`, reader);
  await downloadWork(page);
  await publishNewChapter(author, work.id, { title: 'Part 3', body: buildChapterBody(3) });

  await app.restart('/settings/downloads');

  await expect(page.getByText(/^3 chapters · [\d.]+ [kK]B$/)).toBeVisible();
});

test('the download of an unpublished work is deleted', async ({ app, page }) => {
  const { author, reader, work } = await createSerial(2);
  await app.open(`/work/${work.id}`, reader);
  await downloadWork(page);
  await unpublishWork(author, work.id);

  await app.restart('/settings/downloads');

  await expect(page.getByText('No downloads yet')).toBeVisible();
});
