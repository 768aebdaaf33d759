import type { App } from '../support/app';
import { backend } from '../support/backend';
import { expect } from '../support/fixtures';
import { defineScene } from '../support/scene';
import { chooseOption, getButton, pickCoverPhoto, writeChapter } from '../support/workEditor';

const buildBody = (wordCount: number) => 'orchard '.repeat(wordCount);

const ORCHARD = {
  title: 'What the Orchard Kept',
  summary: 'The trees were planted in a pattern. It took a drought for anyone to read it.',
  category: 'mystery',
  contentRating: 'teen',
  chapters: [
    { title: '1. Windfall', body: buildBody(2_940) },
    { title: '2. Rootstock', body: buildBody(3_112) },
    { title: '3. The Dry Year', body: buildBody(1_053) },
  ],
} satisfies Parameters<typeof backend.createWork>[1];

async function openWork(app: App, options: Parameters<typeof backend.createWork>[1], path = '') {
  const author = await backend.createUser();
  const work = await backend.createWork(author, { ...ORCHARD, isPublished: false, ...options });
  await app.open(`/write/${work.id}${path}`, author);
}

defineScene('write', async ({ app, page }) => {
  await app.open('/write', await backend.signIn('author@talewick.test'));
  await page.getByText('Taken down').first().scrollIntoViewIfNeeded();
});

defineScene('write-empty', async ({ app, page }) => {
  await app.open('/write', await backend.createUser());
  await expect(page.getByText('Your first story starts here.')).toBeVisible();
});

defineScene('write-skipped-write', async ({ app, page }) => {
  const author = await backend.createUser();
  await backend.createWork(author, ORCHARD);
  await page.evaluate((key) => localStorage.setItem(key, '{'), `account/${author.user.id}/queue/1`);
  await app.open('/write', author);
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
});

defineScene('write-loading', async ({ app, page }) => {
  await app.holdRequests('/me/works');
  await app.open('/write', await backend.createUser());
  await expect(page.getByLabel('Loading')).toBeVisible();
});

defineScene('write-error', async ({ app, page }) => {
  await app.failRequests('/me/works');
  await app.open('/write', await backend.createUser());
  await expect(getButton(page, 'Retry')).toBeVisible();
});

defineScene('write-offline', async ({ app, page }) => {
  const author = await backend.createUser();
  await backend.createWork(author, {
    title: '霧の郵便局と、届かなかった百通の手紙をめぐる長い物語',
  });
  await backend.createWork(author, { title: 'حارسة البئر', isPublished: false });
  await app.open('/write', author);
  await expect(page.getByText('Synced')).toHaveCount(2);
  await app.goOffline();
  await getButton(page, 'New work').click();
  await chooseOption(page, 'Category', 'Mystery');
  await getButton(page, 'Back').click();
  await expect(page.getByText('Saved locally')).toBeVisible();
});

defineScene('work-editor', async ({ app, page }) => {
  await openWork(app, {});
  await expect(getButton(page, 'Publish')).toBeVisible();
});

defineScene('work-editor-long-title', async ({ app, page }) => {
  await openWork(app, {
    title:
      'What the Orchard Kept, and What It Gave Back in the Long Dry Summer After the Surveyors Had Gone Home',
    summary: `${ORCHARD.summary} `.repeat(6),
    chapters: [
      {
        title: '霧の郵便局と、届かなかった百通の手紙をめぐる長い長い最初の夜',
        body: buildBody(40),
      },
      { title: 'حارسة البئر', body: buildBody(90) },
    ],
  });
  await expect(getButton(page, 'Publish')).toBeVisible();
});

defineScene('work-editor-loading', async ({ app, page }) => {
  await app.holdRequests('/me/works');
  await openWork(app, {});
  await expect(page.getByLabel('Loading').last()).toBeVisible();
});

defineScene('work-editor-errors', async ({ app, page }) => {
  const emptyFields = { title: '', summary: '', category: undefined, contentRating: undefined };
  await openWork(app, { ...emptyFields, chapters: [] });
  await getButton(page, 'Publish').click();
  await expect(page.getByText('Give your work a title.')).toBeVisible();
});

defineScene('work-editor-publish-syncing', async ({ app, page }) => {
  await app.holdRequests('/chapters/*');
  await openWork(app, {});
  await writeChapter(page, '4. Grafts', buildBody(40));
  await getButton(page, 'Publish').click();
  await page.getByRole('checkbox', { name: 'I hold the rights' }).click();
  await getButton(page, 'Publish 1 chapter').click();
  await expect(page.getByText('Syncing your text first')).toBeVisible();
});

defineScene('work-editor-published', async ({ app, page }) => {
  await openWork(app, { isPublished: true, warnings: ['violence', 'substance_use', 'self_harm'] });
  await expect(getButton(page, 'View as a reader')).toBeVisible();
});

defineScene('work-editor-taken-down', async ({ app, page }) => {
  await app.open('/write', await backend.signIn('author@talewick.test'));
  await page.getByText('Taken down').first().click();
  await expect(page.getByText('You can still edit and export it.')).toBeVisible();
});

defineScene('work-editor-missing', async ({ app, page }) => {
  await app.open('/write/missing', await backend.createUser());
  await expect(page.getByText('No longer available.')).toBeVisible();
});

const SHEET_BUTTONS = {
  'work-editor-rights': 'Publish',
  'work-editor-menu': 'More',
  'work-editor-rating': 'Content rating, Teen',
  'work-editor-warnings': 'Warnings, None',
  'work-editor-chapter-menu': 'Options for 1. Windfall',
};

for (const [name, buttonName] of Object.entries(SHEET_BUTTONS)) {
  defineScene(name, async ({ app, page }) => {
    await openWork(app, { completion: 'complete' });
    await getButton(page, buttonName).click();
    await expect(page.getByRole('dialog')).toBeVisible();
  });
}

defineScene('work-editor-delete', async ({ app, page }) => {
  await openWork(app, { isPublished: true });
  await getButton(page, 'More').click();
  await getButton(page, 'Delete work').click();
  await expect(getButton(page, 'Move to trash')).toBeVisible();
});

defineScene('work-editor-unpublish', async ({ app, page }) => {
  await openWork(app, { isPublished: true });
  await getButton(page, 'More').click();
  await getButton(page, 'Unpublish').click();
  await expect(page.getByText('Unpublish this work?')).toBeVisible();
});

defineScene('work-editor-leave', async ({ app, page }) => {
  await openWork(app, { isPublished: true });
  await page.getByLabel('Title', { exact: true }).fill('');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Keep editing')).toBeVisible();
});

defineScene('work-editor-cover-failed', async ({ app, page }) => {
  await app.failRequests('/covers');
  await openWork(app, {});
  await pickCoverPhoto(page);
  await getButton(page, 'Use as cover').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
});

defineScene('work-editor-cover-menu', async ({ app, page }) => {
  await openWork(app, {});
  await pickCoverPhoto(page);
  await getButton(page, 'Use as cover').click();
  await getButton(page, 'Change cover').click();
  await expect(getButton(page, 'Remove cover')).toBeVisible();
});

defineScene('work-editor-cover-upload', async ({ app, page }) => {
  await app.holdRequests('/covers');
  await openWork(app, {});
  await pickCoverPhoto(page);
  await getButton(page, 'Use as cover').click();
  await expect(page.getByLabel('Uploading cover')).toBeVisible();
});

defineScene('publication-history', async ({ app, page }) => {
  await openWork(app, { isPublished: true });
  await page.getByLabel('Summary').fill('A drought, an orchard and a pattern.');
  await getButton(page, 'Publication history').click();
  await expect(page.getByText('Updated', { exact: true })).toBeVisible();
  await expect(page.getByText('Changed since')).toBeVisible();
});

defineScene('publication-history-empty', async ({ app, page }) => {
  await openWork(app, {}, '/history');
  await expect(page.getByText('Nothing published yet.')).toBeVisible();
});

defineScene('trash', async ({ app, page }) => {
  const author = await backend.createUser();
  const { chapters } = await backend.createWork(author, { ...ORCHARD, isPublished: false });
  const { id } = await backend.createWork(author, { title: 'The Crossing', isPublished: false });
  await author.api.delete('/chapters/{id}', { params: { path: { id: chapters[1]!.id } } });
  await author.api.delete('/works/{id}', { params: { path: { id } } });
  await app.open('/write/trash', author);
  await expect(getButton(page, 'Restore The Crossing')).toBeVisible();
});

defineScene('trash-empty', async ({ app, page }) => {
  await app.open('/write/trash', await backend.createUser());
  await expect(page.getByText('The trash is empty.')).toBeVisible();
});
