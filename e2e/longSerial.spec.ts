import { expect, test } from './support/fixtures';
import { getWork } from './support/library';
import {
  buildChapterBody,
  createSerial,
  downloadWork,
  expectServerParagraph,
  expectTopParagraph,
  pressReaderControl,
  publishNewChapter,
  scrollDownToLabel,
  scrollToEnd,
} from './support/reader';

const CHAPTER_COUNT = 40;

test('a reader follows a long serial over several restarts, partly offline', async ({
  app,
  page,
}) => {
  test.slow();
  const { author, reader, work } = await createSerial(CHAPTER_COUNT);
  const continueButton = page.getByRole('button', { name: 'Continue', exact: true });
  const libraryEntry = page.getByRole('button', { name: /, by / });

  await test.step('saves and downloads it, and reads into chapter 2', async () => {
    await app.open(`/work/${work.id}`, reader);
    await page.getByRole('button', { name: 'Save to Library' }).click();
    await downloadWork(page);
    await page.getByRole('button', { name: 'Read', exact: true }).click();
    await scrollToEnd(page);
    await page.getByRole('button', { name: /^Up next/ }).click();
    await expectTopParagraph(page, '2.0');
    await scrollDownToLabel(page, '2.10');
    await expectServerParagraph(reader, work.id, '2.10');
  });

  await test.step('continues from the Library after a restart', async () => {
    await app.restart('/library');
    await expect(libraryEntry).toHaveAccessibleName(/Part 2, 8%/);
    await continueButton.click();
    await expectTopParagraph(page, '2.10');
  });

  await test.step('restarts offline, and skips to chapter 5', async () => {
    await app.goOffline();
    await app.restart('/library');
    await continueButton.click();
    await expectTopParagraph(page, '2.10');
    await pressReaderControl(page, 'Chapters');
    await page.getByRole('button', { name: /^Part 5,.*Downloaded/ }).click();
    await expectTopParagraph(page, '5.0');
    await scrollDownToLabel(page, '5.20');
    await pressReaderControl(page, 'Back');
    await expect(libraryEntry).toHaveAccessibleName(/Part 5, 1\d%/);
  });

  await test.step('reconnects after a restart, and learns of a new chapter', async () => {
    const title = `Part ${CHAPTER_COUNT + 1}`;
    await publishNewChapter(author, work.id, { title, body: buildChapterBody(CHAPTER_COUNT + 1) });
    await app.restart('/library');
    await app.goOnline();
    await expectServerParagraph(reader, work.id, '5.20');
    await expect(libraryEntry).toHaveAccessibleName(/Part 5, 1\d%, 1 new/);
    expect((await getWork(reader, work.id)).viewer.readChapterIds).toHaveLength(3);
  });

  await test.step('has the new chapter downloaded, and the position kept', async () => {
    await app.restart('/settings/downloads');
    await expect(page.getByText(`${CHAPTER_COUNT + 1} chapters`)).toBeVisible();
    await page.getByRole('button', { name: `${work.title}, ` }).click();
    await continueButton.click();
    await expectTopParagraph(page, '5.20');
  });
});
