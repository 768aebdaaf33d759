import { expect, test } from './support/fixtures';
import {
  createSerial,
  expectTopParagraph,
  getChapterPath,
  getTopParagraph,
  installFakeSpeech,
  pressReaderControl,
  scrollDownToLabel,
} from './support/reader';
import { signInByEmail } from './support/signIn';

test('sepia, 20 pt and serif are kept when the reader is reopened', async ({ app, page }) => {
  const { reader, work } = await createSerial(1);
  await app.open(getChapterPath(work, 1), reader);
  await pressReaderControl(page, 'Reading settings');
  for (const name of ['Sans', 'Sepia', 'Serif']) await page.getByRole('radio', { name }).click();
  await page.getByLabel('Larger text').click();

  await app.restart(getChapterPath(work, 1));

  const paragraph = page.getByTestId('paragraph').first();
  await expect(paragraph).toHaveCSS('font-size', '20px');
  await expect(paragraph).toHaveCSS('font-family', /Literata/);
  await expect(page.getByTestId('reader-page')).toHaveCSS('background-color', 'rgb(246, 237, 220)');
});

test('the drawer opens at the current chapter and leads to another', async ({ app, page }) => {
  const { reader, work } = await createSerial(40);
  await app.open(getChapterPath(work, 25), reader);
  await expectTopParagraph(page, '25.0');

  await pressReaderControl(page, 'Chapters');

  await expect(page.getByRole('button', { name: 'Part 25, Reading now' })).toBeInViewport();
  await page.getByRole('button', { name: 'Part 27' }).click();
  await expectTopParagraph(page, '27.0');
});

test('the seek bar moves to that share of the text', async ({ app, page }) => {
  const { reader, work } = await createSerial(1);
  await app.open(getChapterPath(work, 1), reader);

  await page.getByRole('slider', { name: 'Position in chapter' }).click();

  await expect.poll(() => getTopParagraph(page)).toMatch(/^1\.(59|60|61)$/);
});

test('read aloud starts at the top paragraph and scrolls with the speech', async ({
  app,
  page,
}) => {
  const { reader, work } = await createSerial(1);
  const speech = await installFakeSpeech(page);
  await app.open(getChapterPath(work, 1), reader);
  await scrollDownToLabel(page, '1.10');

  await pressReaderControl(page, 'Read aloud');
  await expect(page.getByTestId('spoken-paragraph')).toHaveText(/^1\.10 /);
  await speech.finishUtterance();

  await expect(page.getByTestId('spoken-paragraph')).toHaveText(/^1\.11 /);
  await expectTopParagraph(page, '1.11');
});

test('a link to a chapter opens it after signing in', async ({ app, page }) => {
  const { reader, work } = await createSerial(2);
  await app.open(getChapterPath(work, 2));

  await signInByEmail(page, reader.email);

  await expectTopParagraph(page, '2.0');
});

test('a link to a Mature chapter is refused for a 17-year-old', async ({ app, page, backend }) => {
  const work = await backend.createWork(await backend.createUser(), { contentRating: 'mature' });

  await app.open(getChapterPath(work, 1), await backend.createUser({ age: 17 }));

  await expect(page.getByText('Not available for your age.')).toBeVisible();
  await expect(page.getByTestId('paragraph')).toHaveCount(0);
});
