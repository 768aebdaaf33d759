import { expect, test } from './support/fixtures';
import { saveWork } from './support/library';
import {
  buildChapterBody,
  createSerial,
  expectServerParagraph,
  expectTopParagraph,
  getChapterPath,
  getServerProgress,
  getStatusStrip,
  getTopParagraph,
  pressReaderControl,
  publishChapterText,
  scrollDownToLabel,
  scrollText,
  scrollToEnd,
} from './support/reader';

/** Longer than the delay before a position is stored on the device. */
const READING_PAUSE_MS = 2000;

test('Continue returns to chapter 3 at 40% after the app is killed', async ({ app, page }) => {
  const { reader, work } = await createSerial(4);
  await app.open(getChapterPath(work, 3), reader);
  await scrollDownToLabel(page, '3.48');
  await expect
    .poll(async () => Math.round((await getServerProgress(reader, work.id))?.offsetPct ?? 0))
    .toBe(40);

  await app.restart(`/work/${work.id}`);
  await page.getByRole('button', { name: /^Continue/ }).click();

  await expectTopParagraph(page, '3.48');
  await expect(getStatusStrip(page)).toHaveText('3 of 4 · 40%');
});

for (const origin of ['Library', 'Work Detail']) {
  test(`Continue from ${origin} returns to 63% straight after Back, before the server has it`, async ({
    app,
    page,
  }) => {
    const { reader, work } = await createSerial(2);
    await saveWork(reader, work.id);
    const progress = {
      workId: work.id,
      chapterId: work.chapters[0]!.id,
      offsetPct: 50,
      updatedAt: new Date().toISOString(),
    };
    await reader.api.put('/progress', { body: progress });
    await app.holdRequests('/progress');
    await app.open(origin === 'Library' ? '/library' : `/work/${work.id}`, reader);
    const continueButton = page.getByRole('button', { name: /^Continue/ });
    await continueButton.click();
    await scrollDownToLabel(page, '1.76');

    await pressReaderControl(page, 'Back');
    await continueButton.click();

    await expectTopParagraph(page, '1.76');
    await expect(getStatusStrip(page)).toHaveText('1 of 2 · 63%');
  });
}

test('paragraph 45 stays at the top through every setting and four rotations, with no progress write', async ({
  app,
  page,
}) => {
  const { reader, work } = await createSerial(1);
  await app.open(getChapterPath(work, 1), reader);
  await scrollDownToLabel(page, '1.45');
  // Leaving queues the last position at once, so that no write is left for after the restart.
  await pressReaderControl(page, 'Back');
  await expectServerParagraph(reader, work.id, '1.45');
  await page.waitForTimeout(READING_PAUSE_MS);
  await app.open(getChapterPath(work, 1));
  await pressReaderControl(page, 'Reading settings');
  const writtenPercents: number[] = [];
  page.on('request', (request) => {
    if (request.method() === 'PUT') writtenPercents.push(request.postDataJSON().offsetPct);
  });
  const savedProgress = await getServerProgress(reader, work.id);

  for (const label of ['Larger text', 'Larger text', 'Larger text'])
    await page.getByLabel(label).click();
  for (const name of ['Sans', '1.8', 'Sepia']) {
    await page.getByRole('radio', { name }).click();
    await expectTopParagraph(page, '1.45');
  }
  for (const [width, height] of [
    [844, 390],
    [390, 844],
    [844, 390],
    [390, 844],
  ] as const) {
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(READING_PAUSE_MS);
    await expectTopParagraph(page, '1.45');
  }

  expect(writtenPercents).toEqual([]);
  expect(await getServerProgress(reader, work.id)).toEqual(savedProgress);
});

test('another device with another screen size continues at the same paragraph', async ({
  app,
  page,
  openDevice,
}) => {
  const { reader, work } = await createSerial(2);
  await app.open(getChapterPath(work, 2), reader);
  await scrollDownToLabel(page, '2.45');
  await expectServerParagraph(reader, work.id, '2.45');
  const tablet = await openDevice();
  await tablet.page.setViewportSize({ width: 834, height: 1194 });

  await tablet.open(`/work/${work.id}/continue`, reader);

  await expectTopParagraph(tablet.page, '2.45');
});

test('older progress that a tablet queued offline does not replace the phone’s', async ({
  app,
  page,
  openDevice,
}) => {
  const { reader, work } = await createSerial(6);
  const tablet = await openDevice();
  await tablet.open(getChapterPath(work, 2), reader);
  await expectTopParagraph(tablet.page, '2.0');
  await tablet.goOffline();
  await scrollDownToLabel(tablet.page, '2.3');
  await pressReaderControl(tablet.page, 'Back');
  await app.open(getChapterPath(work, 6), reader);
  await scrollDownToLabel(page, '6.3');
  await expectServerParagraph(reader, work.id, '6.3');

  await Promise.all([tablet.page.waitForResponse('**/progress'), tablet.goOnline()]);

  for (const device of [tablet, app]) {
    await device.restart(`/work/${work.id}/continue`);
    // When the refetch is slow, the cached chapter opens first and offers the newer one.
    const offer = device.page.getByText('Go there');
    await expect(async () => {
      if (await offer.isVisible()) await offer.click({ timeout: 2000 });
      expect(await getTopParagraph(device.page)).toBe('6.3');
    }).toPass();
  }
});

for (const [length, paragraphCount] of [
  ['a long', 120],
  ['a one-screen', 1],
] as const) {
  test(`opening ${length} chapter on a tablet does not replace progress that it lacks`, async ({
    app,
    page,
    backend,
    openDevice,
  }) => {
    const [author, reader] = await Promise.all([backend.createUser(), backend.createUser()]);
    const chapters = [buildChapterBody(1, paragraphCount), buildChapterBody(2)].map((body) => ({
      title: '',
      body,
    }));
    const work = await backend.createWork(author, { chapters });
    const tablet = await openDevice();
    await tablet.open(`/work/${work.id}`, reader);
    const readButton = tablet.page.getByRole('button', { name: 'Read', exact: true });
    await expect(readButton).toBeVisible();
    await tablet.holdRequests(`/works/${work.id}`);
    await app.open(getChapterPath(work, 2), reader);
    await scrollDownToLabel(page, '2.3');
    await expectServerParagraph(reader, work.id, '2.3');

    await Promise.all([tablet.page.waitForResponse('**/progress'), readButton.click()]);

    await expectServerParagraph(reader, work.id, '2.3');
  });
}

test('the same paragraph opens after the author inserts 30 paragraphs above it', async ({
  app,
  page,
}) => {
  const { author, reader, work } = await createSerial(1);
  const { id, title, revision } = work.chapters[0]!;
  await app.open(getChapterPath(work, 1), reader);
  await scrollDownToLabel(page, '1.45');
  await pressReaderControl(page, 'Back');
  await expectServerParagraph(reader, work.id, '1.45');
  const body = `${buildChapterBody('New', 30)}\n\n${buildChapterBody(1)}`;
  await publishChapterText(author, { id, workId: work.id, title, body, baseRevision: revision });

  await Promise.all([
    page.waitForResponse(`**/chapters/${id}`),
    app.restart(`/work/${work.id}/continue`),
  ]);

  await page.waitForTimeout(READING_PAUSE_MS);
  await expectTopParagraph(page, '1.45');
  await expect(async () => {
    await scrollText(page, -100_000);
    expect(await getTopParagraph(page)).toBe('New.0');
  }).toPass();
});

test('Continue opens the next chapter after one is read to its end', async ({ app, page }) => {
  const { reader, work } = await createSerial(2);
  await app.open(`/work/${work.id}`, reader);
  await page.getByRole('button', { name: 'Read', exact: true }).click();
  await scrollToEnd(page);

  await pressReaderControl(page, 'Back');
  await page.getByRole('button', { name: /^Continue/ }).click();

  await expectTopParagraph(page, '2.0');
});

test('a look at the previous chapter keeps the position in this one', async ({ app, page }) => {
  const { reader, work } = await createSerial(2);
  await app.open(getChapterPath(work, 2), reader);
  await scrollDownToLabel(page, '2.30');

  await pressReaderControl(page, 'Previous chapter');
  await expectTopParagraph(page, '1.0');
  await pressReaderControl(page, 'Next chapter');

  await expectTopParagraph(page, '2.30');
});
