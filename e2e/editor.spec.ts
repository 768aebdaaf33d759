import type { App } from './support/app';
import {
  chooseMenuAction,
  createTestChapter,
  getBodyInput,
  getServerChapter,
  getStatusBadge,
  openEditor,
  pressButton,
  pushBody,
  typeAtEnd,
} from './support/editor';
import { expect, test } from './support/fixtures';

const OPENING = 'The tide went out.';
const chapters = [{ title: 'Low Water', body: OPENING }];

async function createConflict(phone: App, tablet: App) {
  const chapter = await createTestChapter({ chapters });
  await openEditor(phone, chapter);
  await phone.goOffline();
  await typeAtEnd(phone.page, ' Phone.');
  await expect(getStatusBadge(phone.page)).toHaveText('Saved locally');

  await openEditor(tablet, chapter);
  await typeAtEnd(tablet.page, ' Tablet.');
  await expect.poll(async () => (await getServerChapter(chapter)).body).toBe(`${OPENING} Tablet.`);

  await phone.goOnline();
  await expect(getStatusBadge(phone.page)).toHaveText('Conflict');
  return chapter;
}

test('text typed in airplane mode survives a kill and syncs once online', async ({ app, page }) => {
  const chapter = await createTestChapter({ chapters, isPublished: false });
  await openEditor(app, chapter);
  await app.goOffline();
  await typeAtEnd(page, ' It stayed out.');
  await expect(getStatusBadge(page)).toHaveText('Saved locally');

  await app.restart(chapter.path);

  await expect(getBodyInput(page)).toHaveValue(`${OPENING} It stayed out.`);
  await expect(getStatusBadge(page)).toHaveText('Saved locally');
  await app.goOnline();
  await expect(getStatusBadge(page)).toHaveText('Synced');
  expect((await getServerChapter(chapter)).body).toBe(`${OPENING} It stayed out.`);
});

for (const { choice, kept, discarded } of [
  { choice: 'Keep mine', kept: 'Phone.', discarded: 'Tablet.' },
  { choice: 'Use server', kept: 'Tablet.', discarded: 'Phone.' },
]) {
  test(`${choice} resolves a conflict and leaves the other text in Version history`, async ({
    app,
    page,
    openDevice,
  }) => {
    const chapter = await createConflict(app, await openDevice());
    await expect(page.getByTestId('conflict-Mine')).toContainText('Phone.');
    await expect(page.getByTestId('conflict-Server')).toContainText('Tablet.');

    await pressButton(page, choice);

    await expect(getStatusBadge(page)).toHaveText('Synced');
    await expect(getBodyInput(page)).toHaveValue(`${OPENING} ${kept}`);
    expect((await getServerChapter(chapter)).body).toBe(`${OPENING} ${kept}`);
    await chooseMenuAction(page, 'Version history');
    await pressButton(page, /From a conflict/);
    await expect(page.getByTestId('added-text')).toHaveText(discarded);
  });
}

test('a restored version replaces the text in the open editor', async ({ app, page }) => {
  const chapter = await createTestChapter({ chapters });
  await pushBody(chapter, `${OPENING} A later draft.`);
  await openEditor(app, chapter);
  await chooseMenuAction(page, 'Version history');
  await pressButton(page, /Published/);

  await pressButton(page, 'Restore this version');
  await pressButton(page, 'Restore');

  await expect(getBodyInput(page)).toHaveValue(OPENING);
  await expect.poll(async () => (await getServerChapter(chapter)).body).toBe(OPENING);
});

test('readers get an edit only after Publish changes', async ({ app, page, backend }) => {
  const chapter = await createTestChapter({ chapters });
  const reader = await backend.createUser();
  const readChapter = () =>
    reader.api.get('/chapters/{id}', { params: { path: { id: chapter.chapterId } } });
  await openEditor(app, chapter);
  await typeAtEnd(page, ' Far out.');
  await expect.poll(async () => (await getServerChapter(chapter)).body).toContain('Far out.');
  expect((await readChapter()).body).toBe(OPENING);

  await pressButton(page, 'Publish changes');
  await pressButton(page, 'Publish');

  await expect(page.getByText('Edited')).toBeHidden();
  expect((await readChapter()).body).toBe(`${OPENING} Far out.`);
});

test('typing in the middle keeps its order and cursor while a sync completes', async ({
  app,
  page,
}) => {
  const half = 'The tide went out and stayed out all that long day.\n\n'.repeat(1_000);
  const chapter = await createTestChapter({
    chapters: [{ title: 'Long', body: half + half }],
    isPublished: false,
  });
  await openEditor(app, chapter);
  await getBodyInput(page).focus();
  await getBodyInput(page).evaluate(
    (input: HTMLTextAreaElement, offset) => input.setSelectionRange(offset, offset),
    half.length,
  );
  const firstPush = page.waitForRequest((request) => request.method() === 'PUT');
  await page.keyboard.type('One.');
  await firstPush;

  await page.keyboard.type(' Two.');
  await expect(getStatusBadge(page)).toHaveText('Synced');
  await page.keyboard.type(' Three.');

  await expect(getBodyInput(page)).toHaveValue(`${half}One. Two. Three.${half}`);
});

test('the toolbar formats at the cursor, and typing continues from there', async ({
  app,
  page,
}) => {
  await openEditor(app, await createTestChapter({ chapters, isPublished: false }));
  await typeAtEnd(page, ' It ');

  await pressButton(page, 'Italic');
  await page.keyboard.type('never');
  await pressButton(page, 'Italic');
  await page.keyboard.type(' came back.');

  await expect(getBodyInput(page)).toHaveValue(`${OPENING} It *never* came back.`);
});

test('a tablet switches chapters beside the editor without losing typed text', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  const chapter = await createTestChapter({
    chapters: [...chapters, { title: 'High Water', body: 'It came back.' }],
  });
  await openEditor(app, chapter);
  await typeAtEnd(page, ' Slowly.');

  await page.getByText('High Water').click();
  await expect(getBodyInput(page)).toHaveValue('It came back.');
  await page.getByText('Low Water').click();

  await expect(getBodyInput(page)).toHaveValue(`${OPENING} Slowly.`);
});

test('the text keeps its focus when the chapter list scrolls without a drag', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 600 });
  await openEditor(app, await createTestChapter({ chapters: Array(12).fill(chapters[0]) }));
  await getBodyInput(page).focus();

  await page.getByTestId('drag-handle-9').evaluate((handle) => {
    handle.scrollIntoView();
    return new Promise((resolve) => addEventListener('scroll', () => setTimeout(resolve), true));
  });

  await expect(getBodyInput(page)).toBeFocused();
});
