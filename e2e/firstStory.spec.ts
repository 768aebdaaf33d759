import { createEmail, createUniqueWord } from './support/backend';
import { expect, test } from './support/fixtures';
import { completeOnboarding, signInByEmail } from './support/signIn';
import { chooseOption, confirmPublication, getButton, writeChapter } from './support/workEditor';

test('a new user publishes two chapters, and another finds them under New and reads them', async ({
  app,
  page,
  backend,
  openDevice,
}) => {
  test.slow();
  const title = `The Tide ${createUniqueWord()}`;
  await app.open('/');
  await signInByEmail(page, createEmail());
  await completeOnboarding(page);
  await page.getByRole('tab', { name: 'Write' }).click();
  await expect(page.getByText('Your first story starts here.')).toBeVisible();
  await getButton(page, 'New work').click();
  await page.getByLabel('Title', { exact: true }).fill(title);
  await chooseOption(page, 'Category', 'Poetry');
  // No other test publishes in this language, so none can push the work down the New list.
  await chooseOption(page, 'Language', 'Magyar');
  await chooseOption(page, 'Content rating', 'General');
  await chooseOption(page, 'Status', 'Complete');
  await writeChapter(page, 'Ebb', 'The water left before dawn.');
  await writeChapter(page, 'Flood', 'It came back with the moon.');

  await confirmPublication(page, 'Publish 2 chapters');

  const readerApp = await openDevice();
  const readerPage = readerApp.page;
  await readerApp.open('/discover', await backend.createUser({ readingLanguages: ['hu'] }));
  await readerPage.getByRole('button', { name: title }).click();
  await getButton(readerPage, 'Read').click();
  await expect(readerPage.getByText('The water left before dawn.')).toBeVisible();
  await readerPage
    .getByRole('button', { name: /^Next chapter/ })
    .first()
    .click();
  await expect(readerPage.getByText('It came back with the moon.')).toBeVisible();
});
