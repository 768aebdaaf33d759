import { APPEAL_TEXT, TAKEDOWN_REASON } from '@/test/claims';

import {
  confirmDecision,
  createReportableWork,
  decideClaim,
  DESCRIPTION,
  fileClaim,
  listClaims,
  sendCopyrightReport,
  signInModerator,
} from './support/claims';
import { expect, test } from './support/fixtures';

test('a work that is taken down disappears, and returns after the author’s appeal', async ({
  app,
  page,
}) => {
  test.slow();
  const { author, reader, work } = await createReportableWork();
  const moderator = await signInModerator();

  await test.step('a reader files a claim', async () => {
    await app.open(`/work/${work.id}`, reader);
    await page.getByRole('button', { name: 'Report', exact: true }).click();
    await page.getByRole('button', { name: /Report copyright/ }).click();
    await sendCopyrightReport(page);
    await expect(page.getByText('Report sent.')).toBeVisible();
  });
  const casePath = `/moderation/${(await listClaims(reader))[0]?.id}`;

  await test.step('a moderator reads the text and takes the work down', async () => {
    await app.open(casePath, moderator);
    await expect(page.getByText(DESCRIPTION)).toBeVisible();
    await page.getByRole('tab', { name: 'Text' }).click();
    await page.getByRole('button', { name: /Arrival/ }).click();
    await expect(page.getByText('The ferry came in an hour before dawn.')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await confirmDecision(page, 'Take down', TAKEDOWN_REASON);
    await expect(page.getByText('Work taken down.')).toBeVisible();
  });

  await test.step('the work is gone for the reader', async () => {
    await app.open(`/work/${work.id}`, reader);
    await expect(page.getByText('No longer available.')).toBeVisible();
  });

  await test.step('the author is told, and appeals from Write', async () => {
    await app.open('/write', author);
    await expect(page.getByText(`“${work.title}” was taken down.`)).toBeVisible();
    await page.getByRole('button', { name: /Appeal.*30 days left/ }).click();
    await expect(page.getByText(TAKEDOWN_REASON)).toBeVisible();
    await page.getByRole('button', { name: 'Appeal', exact: true }).click();
    await page.getByLabel('Why should it be restored?').fill(APPEAL_TEXT);
    await page.getByRole('button', { name: 'Send appeal' }).click();
    await expect(page.getByRole('heading', { name: 'Your appeal' })).toBeVisible();
  });

  await test.step('the moderator finds the appeal in the queue and reinstates', async () => {
    await app.open('/moderation', moderator);
    await page.getByRole('tab', { name: /Appeals/ }).click();
    await page.getByRole('button', { name: work.title }).click();
    await expect(page.getByRole('heading', { name: 'Author’s appeal' })).toBeVisible();
    await confirmDecision(page, 'Reinstate', 'The history shows that this text came first.');
    await expect(page.getByText('Takedown reversed.')).toBeVisible();
    await page.getByRole('tab', { name: 'History' }).click();
    await expect(page.getByText('Reinstated', { exact: true })).toBeVisible();
  });

  await test.step('the reader can read it again', async () => {
    await app.open(`/work/${work.id}`, reader);
    await expect(page.getByRole('button', { name: 'Read', exact: true })).toBeVisible();
  });
});

test('a report filed offline survives a restart and is filed once', async ({ app, page }) => {
  const { reader, work } = await createReportableWork();
  const sentBodies: unknown[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/claims')) {
      sentBodies.push(request.postDataJSON());
    }
  });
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
  expect(sentBodies).toHaveLength(1);
  expect(await listClaims(reader)).toMatchObject([{ workId: work.id, description: DESCRIPTION }]);
});

test('the second moderator to decide is told that the claim was decided', async ({ app, page }) => {
  const { reader, work } = await createReportableWork();
  const claim = await fileClaim(reader, work.id);
  await app.open(`/moderation/${claim.id}`, await signInModerator());
  await page.getByRole('button', { name: 'Take down' }).click();
  await page.getByLabel('Reason').fill(TAKEDOWN_REASON);

  await decideClaim(claim.id, 'dismiss');
  await page.getByRole('dialog').getByRole('button', { name: 'Take down' }).click();

  await expect(page.getByText('Another moderator decided this claim first')).toBeVisible();
  await page.getByRole('button', { name: 'OK', exact: true }).click();
  await expect(page.getByText('Report dismissed')).toBeVisible();
});
