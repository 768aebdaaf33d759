import { backend } from './support/backend';
import { expect, test } from './support/fixtures';
import { getWork, readChapter } from './support/library';
import { getStarPosition, getStarRow, rateWork } from './support/rating';

async function createReadWork() {
  const reader = await backend.createUser();
  const work = await backend.createWork(await backend.createUser());
  await readChapter(reader, work);
  return { reader, work };
}

test('changing a rating from 3.5 to 4 counts one rating of 4', async ({ app, page }) => {
  const reader = await backend.createUser();
  const work = await backend.createWork(await backend.createUser());
  await app.open(`/work/${work.id}`, reader);
  await page.getByRole('button', { name: 'Read', exact: true }).click();
  await expect(page.getByText('The ferry came in an hour before dawn.')).toBeVisible();
  await page.goBack();

  await rateWork(page, 3.5);
  await expect.poll(() => getWork(reader, work.id)).toMatchObject({ ratingSum: 3.5 });
  await rateWork(page, 4);

  await expect.poll(() => getWork(reader, work.id)).toMatchObject({ ratingSum: 4, ratingCount: 1 });
  await expect(page.getByText('4.0 · 1 rating')).toBeVisible();
});

test('dragging across the stars selects the step under the finger', async ({ app, page }) => {
  const { reader, work } = await createReadWork();
  await app.open(`/work/${work.id}`, reader);
  await page.getByRole('button', { name: 'Rate', exact: true }).click();
  const starRow = getStarRow(page);

  await starRow.hover({ position: getStarPosition(1) });
  await page.mouse.down();
  await starRow.hover({ position: getStarPosition(2) });
  await starRow.hover({ position: getStarPosition(4.5) });
  await page.mouse.up();

  await expect(page.getByText('4.5 out of 5')).toBeVisible();
});

test('a rating made offline survives a restart and is sent once online', async ({ app, page }) => {
  const { reader, work } = await createReadWork();
  await app.open(`/work/${work.id}`, reader);
  await expect(
    page.getByText('No ratings', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await app.goOffline();

  await rateWork(page, 2.5);
  await expect(
    page.getByText('Offline · 1 change waiting').filter({ visible: true }),
  ).toBeVisible();
  await app.restart(`/work/${work.id}`);
  await expect(page.getByText('2.5 · 1 rating')).toBeVisible();
  await app.goOnline();

  await expect.poll(() => getWork(reader, work.id)).toMatchObject({ ratingSum: 2.5 });
});

test('removing a rating takes it out of the average', async ({ app, page }) => {
  const { reader, work } = await createReadWork();
  await reader.api.put('/ratings', { body: { workId: work.id, stars: 5 } });
  await app.open(`/work/${work.id}`, reader);

  await page.getByRole('button', { name: 'Rated 5' }).click();
  await page.getByRole('button', { name: 'Remove rating' }).click();

  await expect(
    page.getByText('No ratings', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await expect.poll(() => getWork(reader, work.id)).toMatchObject({ ratingCount: 0 });
});
