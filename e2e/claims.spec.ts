import { APPEAL_TEXT, TAKEDOWN_REASON } from '@/test/claims';

import {
  confirmDecision,
  confirmOutdatedTakedown,
  createReportableWork,
  DESCRIPTION,
  fillDecision,
  listClaims,
  sendCopyrightReport,
  signInModerator,
} from './support/claims';
import { expect, test } from './support/fixtures';

test('a work that is taken down disappears, and returns after the author’s appeal', async ({
  app: readerApp,
  openDevice,
}) => {
  test.slow();
  const { author, reader, work } = await createReportableWork();
  const moderatorApp = await openDevice();

  await test.step('a reader files a claim', async () => {
    const { page } = readerApp;
    await readerApp.open(`/work/${work.id}`, reader);
    await page.getByRole('button', { name: 'Report', exact: true }).click();
    await page.getByRole('button', { name: /Report copyright/ }).click();
    await sendCopyrightReport(page);
    await expect(page.getByText('Report sent.')).toBeVisible();
  });
  const casePath = `/moderation/${(await listClaims(reader))[0]?.id}`;

  await test.step('a moderator reads the text and takes the work down', async () => {
    const { page } = moderatorApp;
    await moderatorApp.open(casePath, await signInModerator());
    await expect(page.getByText(DESCRIPTION)).toBeVisible();
    await page.getByRole('tab', { name: 'Text' }).click();
    await page.getByRole('button', { name: /Arrival/ }).click();
    await expect(page.getByText('The ferry came in an hour before dawn.')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await fillDecision(page, 'take_down', TAKEDOWN_REASON);
    await confirmDecision(page, 'take_down');
    await expect(page.getByText('Work taken down.')).toBeVisible();
  });

  await test.step('the work is gone from its page and its author’s profile', async () => {
    const { page } = readerApp;
    await expect(page.getByText('No longer available.')).toBeVisible();
    await readerApp.restart(`/author/${author.user.handle}`);
    await expect(page.getByText('No stories to read yet.')).toBeVisible();
  });

  await test.step('the author is told, and appeals from Write', async () => {
    const authorApp = await openDevice();
    const { page } = authorApp;
    await authorApp.open('/write', author);
    await expect(page.getByText(`“${work.title}” was taken down.`)).toBeVisible();
    await page.getByRole('button', { name: /Appeal.*30 days left/ }).click();
    await expect(page.getByText(TAKEDOWN_REASON)).toBeVisible();
    await page.getByRole('button', { name: 'Appeal', exact: true }).click();
    await page.getByLabel('Why should it be restored?').fill(APPEAL_TEXT);
    await page.getByRole('button', { name: 'Send appeal' }).click();
    await expect(page.getByRole('heading', { name: 'Your appeal' })).toBeVisible();
  });

  await test.step('the moderator finds the appeal in the queue and reinstates', async () => {
    const { page } = moderatorApp;
    await moderatorApp.restart('/moderation');
    await page.getByRole('tab', { name: /Appeals/ }).click();
    await page.getByRole('button', { name: work.title }).click();
    await expect(page.getByRole('heading', { name: 'Author’s appeal' })).toBeVisible();
    await fillDecision(page, 'reinstate', 'The history shows that this text came first.');
    await confirmDecision(page, 'reinstate');
    await expect(page.getByText('Takedown reversed.')).toBeVisible();
    await page.getByRole('tab', { name: 'History' }).click();
    await expect(page.getByText('Reinstated', { exact: true })).toBeVisible();
  });

  await test.step('the reader can read it again', async () => {
    await readerApp.restart(`/work/${work.id}`);
    await expect(readerApp.page.getByRole('button', { name: 'Read', exact: true })).toBeVisible();
  });
});

test('a report filed offline survives a restart and is filed once', async ({ app, page }) => {
  const { reader, work } = await createReportableWork();
  await app.open(`/report?workId=${work.id}&kind=copyright`, reader);
  await expect(page.getByLabel('What was copied?')).toBeVisible();
  await app.goOffline();

  await sendCopyrightReport(page);
  await expect(page).not.toHaveURL(/report/);
  await app.restart('/claims?role=claimant');
  await expect(page.getByText('Waiting', { exact: true })).toBeVisible();
  await app.goOnline();

  await expect(page.getByText('Report filed')).toBeVisible();
  await expect(page.getByText('Waiting', { exact: true })).toBeHidden();
  expect(await listClaims(reader)).toMatchObject([{ workId: work.id, description: DESCRIPTION }]);
});

test('a report whose request is in flight survives a restart', async ({ app, page }) => {
  const { reader, work } = await createReportableWork();
  await app.open(`/report?workId=${work.id}&kind=copyright`, reader);
  await app.holdRequests('/claims');
  await sendCopyrightReport(page);
  await expect(page).not.toHaveURL(/report/);
  await app.restoreRequests();

  await app.restart('/claims?role=claimant');

  await expect(page.getByText('Report filed')).toBeVisible();
});

test('the second moderator to decide is told that the claim was decided', async ({ app, page }) => {
  await confirmOutdatedTakedown(app);

  await expect(page.getByText('This claim was already decided')).toBeVisible();
  await page.getByRole('button', { name: 'OK', exact: true }).click();
  await expect(page.getByText('Report dismissed')).toBeVisible();
});
