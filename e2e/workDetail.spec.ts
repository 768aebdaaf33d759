import { createHash } from 'node:crypto';

import { COVER_PALETTES } from '@/lib/cover/palettes';

import type { App } from './support/app';
import { backend, type TestUser } from './support/backend';
import { expect, test } from './support/fixtures';
import { signInByEmail } from './support/signIn';

async function captureCover(app: App, workId: string, viewer: TestUser) {
  await app.open(`/work/${workId}`, viewer);
  const cover = app.page.getByTestId('cover').filter({ visible: true });
  await expect(cover).toContainText('Crossing');
  return { html: await cover.innerHTML(), image: await cover.screenshot() };
}

test('a work without a cover has the same default cover on every device', async ({
  app,
  openDevice,
}) => {
  const author = await backend.createUser();
  const work = await backend.createWork(author);
  const paletteIndex = createHash('sha256').update(work.id).digest().readUInt8(0) % 12;

  const first = await captureCover(app, work.id, author);
  const second = await captureCover(await openDevice(), work.id, await backend.createUser());

  expect(first.html).toContain(COVER_PALETTES[paletteIndex]?.motif);
  expect(first.image.equals(second.image)).toBe(true);
});

test('a link to a work opens it after signing in', async ({ app, page }) => {
  const reader = await backend.createUser();
  const work = await backend.createWork(await backend.createUser());

  await app.open(`/work/${work.id}`);
  await signInByEmail(page, reader.email);

  await expect(page.getByRole('heading', { name: work.title })).toBeVisible();
});

test('Back from a linked work leads into the app', async ({ app, page }) => {
  const work = await backend.createWork(await backend.createUser());
  await app.open(`/work/${work.id}`, await backend.createUser());

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Discover' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('a summary loses its More button on a screen wide enough for all of it', async ({
  app,
  page,
}) => {
  const summary = 'The lamps were lit on time, and the towers were gone by morning. '.repeat(4);
  const work = await backend.createWork(await backend.createUser(), { summary });
  await app.open(`/work/${work.id}`, await backend.createUser());
  const moreButton = page.getByRole('button', { name: 'More', exact: true });
  await expect(moreButton).toBeVisible();

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(moreButton).toBeHidden();
});
