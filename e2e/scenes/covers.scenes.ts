import { buildWorkSummary } from '@/test/works';

import type { App } from '../support/app';
import { backend } from '../support/backend';
import { expect } from '../support/fixtures';
import { getWork, readChapter, saveWork } from '../support/library';
import { defineScene } from '../support/scene';
import { getButton, pickCoverPhoto } from '../support/workEditor';

const DIFFICULT_TITLES = [
  'An Account of the Seven Lighthouses, Their Keepers, and the Winter in Which Every One of Them Walked Quietly Out to Sea',
  '雨がやんだら、灯台の郵便局で最後の手紙を受け取ることにした。',
  'حارسة البئر والرسائل التي لم تصل إلى المدينة',
  'Donaudampfschifffahrtsgesellschaft',
  'WOMEN WHO WANDER HOME',
  'Шёпот мельницы',
  'Ash',
  'The Salt Cartographer',
];

defineScene('default-covers', async ({ app, page }) => {
  const items = DIFFICULT_TITLES.map((title, index) =>
    buildWorkSummary({ id: `work-${index}`, title }),
  );
  await app.stubResponse('/works', { items, nextPage: null });
  await app.open('/discover', await backend.createUser());
  await expect(page.getByTestId('cover').first()).toContainText('Account');
});

/** Returns a reader who has saved and started a work whose author uploaded a cover. */
async function createWorkWithCover(app: App) {
  const [author, reader] = [await backend.createUser(), await backend.createUser()];
  const work = await backend.createWork(author, { title: 'The Last Ferry', language: 'ml' });
  await app.open(`/write/${work.id}`, author);
  await pickCoverPhoto(app.page);
  await getButton(app.page, 'Use as cover').click();
  await expect.poll(async () => (await getWork(reader, work.id)).coverKey).not.toBeNull();
  await saveWork(reader, work.id);
  await readChapter(reader, work);
  return { reader, work };
}

defineScene('work-detail-uploaded-cover', async ({ app, page }) => {
  const { reader, work } = await createWorkWithCover(app);
  await app.open(`/work/${work.id}`, reader);
  await expect(page.getByTestId('cover').locator('img')).toBeVisible();
});

defineScene('library-uploaded-cover', async ({ app, page }) => {
  const { reader } = await createWorkWithCover(app);
  await app.open('/library', reader);
  await expect(page.getByTestId('cover').locator('img')).toBeVisible();
});
