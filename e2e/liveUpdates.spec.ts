import { randomUUID } from 'node:crypto';

import type { App } from './support/app';
import type { TestUser } from './support/backend';
import { createReportableWork, decideClaim, fileClaim } from './support/claims';
import { expect, test } from './support/fixtures';
import { installTimerSuspension } from './support/longTimers';

/** Resolves once the server has accepted the app's socket. */
async function openWithSocket(app: App, path: string, user: TestUser) {
  const isReady = new Promise((resolve) =>
    app.page.on('websocket', (socket) => {
      if (socket.url().endsWith('/events')) socket.once('framereceived', resolve);
    }),
  );
  await app.open(path, user);
  await isReady;
}

async function createSavedWork() {
  const { author, reader, work } = await createReportableWork();
  await reader.api.put('/library/{workId}', { params: { path: { workId: work.id } } });
  return { author, reader, work };
}

test('a new chapter of a saved work appears without a reload', async ({ app, page }) => {
  const { author, reader, work } = await createSavedWork();
  await openWithSocket(app, `/work/${work.id}`, reader);
  await expect(page.getByText('Arrival')).toBeVisible();
  const params = { path: { id: randomUUID() } };
  const text = { title: 'Departure', body: 'The ferry left at noon.' };

  const { revision } = await author.api.put('/chapters/{id}', {
    params,
    body: { ...text, workId: work.id, baseRevision: 0, mutationId: randomUUID() },
  });
  await author.api.post('/chapters/{id}/publish', {
    params,
    body: { revision, rightsConfirmed: true },
  });

  await expect(page.getByText('Departure')).toBeAttached();
});

test('a takedown closes a saved work that is on screen', async ({ app, page }) => {
  const { reader, work } = await createSavedWork();
  const claim = await fileClaim(reader, work.id);
  await openWithSocket(app, `/work/${work.id}`, reader);
  await expect(page.getByText('Arrival')).toBeVisible();

  await decideClaim(claim.id, 'take_down');

  await expect(page.getByText('No longer available.')).toBeVisible();
});

test('a takedown reaches the author’s open Write tab', async ({ app, page }) => {
  const { author, reader, work } = await createReportableWork();
  const claim = await fileClaim(reader, work.id);
  await openWithSocket(app, '/write', author);
  await expect(page.getByText('Published', { exact: true })).toBeVisible();

  await decideClaim(claim.id, 'take_down');

  await expect(page.getByText(`“${work.title}” was taken down.`)).toBeVisible();
  await expect(page.getByRole('button', { name: /Appeal.*30 days left/ })).toBeVisible();
});

test('revoking the session signs the open app out', async ({ app, page, backend }) => {
  const user = await backend.createUser();
  await openWithSocket(app, '/settings', user);

  await user.api.delete('/auth/session');

  await expect(page).toHaveURL(/welcome/);
});

test('the message about a revoked session leaves Welcome’s buttons free', async ({
  app,
  page,
  backend,
}) => {
  const user = await backend.createUser();
  const suspendLongTimers = await installTimerSuspension(page);
  await openWithSocket(app, '/settings', user);
  await suspendLongTimers();

  await user.api.delete('/auth/session');

  const toast = page.getByText('Your session has ended.');
  await expect.poll(async () => (await toast.boundingBox())?.y).toBeLessThan(100);
});
