import { expect, test } from './support/fixtures';

test('a purchase replaces the paywall with the 30-day chart', async ({ app, page, backend }) => {
  const [author, reader] = [await backend.createUser(), await backend.createUser()];
  const work = await backend.createWork(author);
  for (const { id } of work.chapters) {
    await reader.api.post('/read-events', { body: { chapterId: id } });
  }
  await app.open('/write', author);
  await page.getByRole('button', { name: 'Analytics' }).click();
  await expect(page.getByText('$29.99 / year')).toBeVisible();

  await page.getByRole('button', { name: 'Subscribe' }).click();

  await expect(page.getByRole('slider', { name: 'Reads per day, last 30 days' })).toBeVisible();
  await expect(page.getByText(/Best day: 1 read on/)).toBeVisible();
});

test('a tap on the chart shows that day’s reads', async ({ app, page, backend }) => {
  await app.open('/analytics', await backend.signIn('pro@talewick.test'));

  await page.getByRole('slider', { name: /Reads per day/ }).tap();

  await expect(page.getByText(/^[\d,]+ reads? on /)).toBeVisible();
});
