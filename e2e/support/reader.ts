import { expect, type Page } from '@playwright/test';

import type { OwnWorkDetail } from '@/lib/api/schema.gen';

import { backend, type TestUser } from './backend';
import { getWork } from './library';

const SENTENCES = [
  'The lighthouse had moved again, and nobody on the quay would say so.',
  'She paced the distance twice and wrote the number *in the margin*.',
  'Out past the breakwater the tide was going the wrong way.',
];

/** Paragraphs of one to three sentences, each starting with its label: "3.45" is index 45 of chapter 3. */
export function buildChapterBody(label: number | string, paragraphCount = 120): string {
  return Array.from({ length: paragraphCount }, (_, index) =>
    [`${label}.${index}`, ...SENTENCES.slice(0, 1 + (index % SENTENCES.length))].join(' '),
  ).join('\n\n');
}

export function getChapterPath(
  work: Pick<OwnWorkDetail, 'id'> & { chapters: { id: string }[] },
  chapterNumber: number,
) {
  return `/work/${work.id}/chapter/${work.chapters[chapterNumber - 1]?.id}`;
}

/** Publishes a serial of labelled paragraphs and creates a user to read it. */
export async function createSerial(chapterCount: number) {
  const [author, reader] = await Promise.all([backend.createUser(), backend.createUser()]);
  const chapters = Array.from({ length: chapterCount }, (_, index) => ({
    title: `Part ${index + 1}`,
    body: buildChapterBody(index + 1),
  }));
  return { author, reader, work: await backend.createWork(author, { chapters }) };
}

export async function publishChapterText(
  { api }: TestUser,
  chapter: { id: string; workId: string; title: string; body: string; baseRevision: number },
) {
  const { id, ...text } = chapter;
  const params = { path: { id } };
  const { revision } = await api.put('/chapters/{id}', {
    params,
    body: { ...text, mutationId: crypto.randomUUID() },
  });
  await api.post('/chapters/{id}/publish', { params, body: { revision, rightsConfirmed: true } });
}

export function publishNewChapter(
  author: TestUser,
  workId: string,
  text: { title: string; body: string },
) {
  return publishChapterText(author, { ...text, id: crypto.randomUUID(), workId, baseRevision: 0 });
}

export async function getServerProgress(reader: TestUser, workId: string) {
  return (await getWork(reader, workId)).viewer.progress;
}

/** Waits until the server's position for `workId` is at the paragraph `label`. */
export function expectServerParagraph(reader: TestUser, workId: string, label: string) {
  return expect
    .poll(async () => (await getServerProgress(reader, workId))?.anchorText.split(' ')[0])
    .toBe(label);
}

export async function downloadWork(page: Page) {
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Downloaded/ })).toBeVisible();
}

/** Returns the label of the paragraph at the top of the screen. */
export function getTopParagraph(page: Page): Promise<string | undefined> {
  return page.getByTestId('paragraph').evaluateAll((paragraphs) => {
    const visible = paragraphs
      .map((paragraph) => ({ text: paragraph.textContent, box: paragraph.getBoundingClientRect() }))
      .filter(({ box }) => box.bottom > 0 && box.top < innerHeight)
      .sort((first, second) => first.box.top - second.box.top);
    return visible[0]?.text?.split(' ')[0];
  });
}

export function expectTopParagraph(page: Page, label: string | undefined) {
  return expect.poll(() => getTopParagraph(page)).toBe(label);
}

export async function scrollText(page: Page, distance: number) {
  await page.mouse.move(150, 250);
  await page.mouse.wheel(0, distance);
  // `wheel` resolves before the frame that scrolls.
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

function getParagraphIndex(label: string | undefined) {
  return Number(label?.split('.')[1]);
}

/** Scrolls down, as a reader would, until the top line of the screen is in the paragraph `label`. */
export async function scrollDownToLabel(page: Page, label: string) {
  const paragraph = page
    .getByTestId('paragraph')
    .filter({ hasText: new RegExp(`^${label.replace('.', '\\.')} `) });
  await expect(page.getByTestId('paragraph').first()).toBeVisible();
  await expect(async () => {
    // An unmounted paragraph is above the screen if a late render let the scrolling pass it.
    const isPassed = getParagraphIndex(await getTopParagraph(page)) > getParagraphIndex(label);
    const top = await paragraph.evaluateAll(
      ([element], direction) => element?.getBoundingClientRect().top ?? direction * innerHeight,
      isPassed ? -1 : 1,
    );
    const distance = top + 4;
    const isAligned = Math.abs(distance) < 2;
    if (!isAligned) await scrollText(page, distance);
    expect(isAligned, `paragraph ${label} is ${distance} px from the top`).toBe(true);
  }).toPass({ intervals: [150], timeout: 90_000 });
}

export function getStatusStrip(page: Page) {
  return page.getByRole('button', { name: 'Show reading controls' });
}

/** The list grows as it measures its rows, so the end counts only if it is still there next time. */
export async function scrollToEnd(page: Page) {
  await expect(async () => {
    const remainingDistance = await page
      .getByTestId('prose')
      .evaluate((list) => list.scrollHeight - list.clientHeight - list.scrollTop);
    await scrollText(page, 100_000);
    expect(remainingDistance).toBeLessThan(2);
    await expect(getStatusStrip(page)).toContainText('100%', { timeout: 500 });
  }).toPass();
}

export async function pressReaderControl(page: Page, name: string) {
  const control = page.getByTestId('reader-page').getByRole('button', { name, exact: true });
  await expect(getStatusStrip(page).or(control).first()).toBeVisible();
  if (await getStatusStrip(page).isVisible()) {
    // In a browser, a bar that fades out is a copy without handlers.
    await expect(control).toHaveCount(0);
    await getStatusStrip(page).click();
  }
  await control.click();
}

/** Replaces the browser's speech engine, which has no voice when headless, with one that never finishes by itself. */
export async function installFakeSpeech(page: Page) {
  await page.addInitScript(() => {
    let current: SpeechSynthesisUtterance | undefined;
    speechSynthesis.speak = (utterance) => void (current = utterance);
    speechSynthesis.cancel = () => void (current = undefined);
    addEventListener('finishUtterance', () => current?.dispatchEvent(new Event('end')));
  });
  return {
    finishUtterance: () => page.evaluate(() => dispatchEvent(new Event('finishUtterance'))),
  };
}
