import type { Page } from '@playwright/test';

import {
  createTextFile,
  getBodyInput,
  getStatusBadge,
  importFile,
  pressButton,
  typeAtEnd,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { chooseOption, confirmPublication, getButton } from './support/workEditor';

const TITLE = 'The Ferry Ledger';
const CHAPTER_COUNT = 4;

const buildBody = (chapterNumber: number) => `The river fell on day ${chapterNumber}.`;

function buildManuscript() {
  const chapters = Array.from(
    { length: CHAPTER_COUNT },
    (_, index) => `## Day ${index + 1}\n\n${buildBody(index + 1)}`,
  );
  return createTextFile('ledger.md', [`# ${TITLE}`, ...chapters].join('\n\n'));
}

async function openChapter(page: Page, chapterNumber: number) {
  await pressButton(page, new RegExp(`^Day ${chapterNumber} `));
  await expect(page.getByLabel('Chapter title')).toHaveValue(`Day ${chapterNumber}`);
}

test('an author imports a novel and serializes it from two devices, one of them offline', async ({
  app: phone,
  backend,
  openDevice,
}) => {
  test.slow();
  const author = await backend.createUser();
  const tablet = await openDevice();
  await tablet.page.setViewportSize({ width: 1194, height: 834 });

  const workId =
    await test.step('the phone imports it and publishes the first chapter', async () => {
      await phone.open('/write', author);
      await pressButton(phone.page, 'Import');
      await importFile(phone.page, buildManuscript());
      await pressButton(phone.page, `Import ${CHAPTER_COUNT} chapters`);
      await chooseOption(phone.page, 'Category', 'Mystery');
      await chooseOption(phone.page, 'Content rating', 'General');
      await confirmPublication(phone.page, 'Publish 1 chapter');
      return phone.page.url().split('/').at(-1)!;
    });

  await test.step('the tablet edits and adds a chapter offline, and is killed', async () => {
    const { chapters } = await author.api.get('/me/works/{id}', {
      params: { path: { id: workId } },
    });
    // Texts are fetched one by one, so the request for the third shows that the second is stored.
    const thirdTextRequest = tablet.page.waitForRequest(`**/me/chapters/${chapters[2]!.id}`, {
      timeout: 0,
    });
    await tablet.open('/write', author);
    await thirdTextRequest;
    await tablet.goOffline();
    await pressButton(tablet.page, new RegExp(`^${TITLE}`));
    await openChapter(tablet.page, 2);
    await typeAtEnd(tablet.page, ' Tablet.');
    await pressButton(tablet.page, 'Add chapter');
    await expect(getBodyInput(tablet.page)).toHaveValue('');
    await tablet.page.getByLabel('Chapter title').fill('Epilogue');
    await typeAtEnd(tablet.page, 'It rained.');
    await expect(getStatusBadge(tablet.page)).toHaveText('Saved locally');
    await tablet.restart(`/write/${workId}`);
  });

  await test.step('the phone edits and publishes the same chapter', async () => {
    await openChapter(phone.page, 2);
    await typeAtEnd(phone.page, ' Phone.');
    const toggle = phone.page.getByRole('switch', { name: 'Publish chapter' });
    await toggle.click();
    await pressButton(phone.page, 'Publish');
    await expect(toggle).toBeChecked();
  });

  await test.step('the tablet reconnects, keeps its own text and publishes it', async () => {
    await tablet.goOnline();
    await pressButton(tablet.page, /^Day 2 .*Conflict/);
    await pressButton(tablet.page, 'Keep mine');
    await expect(getStatusBadge(tablet.page)).toHaveText('Synced');
    await pressButton(tablet.page, 'Publish changes');
    await pressButton(tablet.page, 'Publish');
    await expect(getButton(tablet.page, /^Day 2 .*Published/)).toBeVisible();
  });

  await test.step('the phone loads that text and schedules the other chapters', async () => {
    await pressButton(phone.page, 'Load it');
    await expect(getBodyInput(phone.page)).toHaveValue(`${buildBody(2)} Tablet.`);
    await pressButton(phone.page, 'Back');
    await pressButton(phone.page, 'More');
    await pressButton(phone.page, 'Schedule chapters');
    await pressButton(phone.page, 'Select all');
    await pressButton(phone.page, 'Schedule 3 chapters');
    await pressButton(phone.page, 'Schedule');
  });

  await test.step('the tablet shows the schedule, and a reader gets two chapters', async () => {
    await expect(getButton(tablet.page, /^Day 3 .*9:00/)).toBeVisible();
    const { api } = await backend.createUser();
    const { chapters } = await api.get('/works/{id}', { params: { path: { id: workId } } });
    expect(chapters).toMatchObject([{ title: 'Day 1' }, { title: 'Day 2' }]);
    const chapter = await api.get('/chapters/{id}', { params: { path: { id: chapters[1]!.id } } });
    expect(chapter.body).toBe(`${buildBody(2)} Tablet.`);
  });
});
