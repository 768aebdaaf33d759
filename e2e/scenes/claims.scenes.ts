import type { Claim } from '@/lib/api/schema.gen';
import { APPEAL_TEXT, buildAuthorReport, buildClaim } from '@/test/claims';

import type { App } from '../support/app';
import { backend } from '../support/backend';
import {
  createReportableWork,
  decideClaim,
  fileClaim,
  fillCopyrightReport,
  sendCopyrightReport,
} from '../support/claims';
import { expect } from '../support/fixtures';
import { defineScene } from '../support/scene';

const takedown = buildClaim('taken_down', { viewerRole: 'author' });

async function openReport(app: App, kind: 'copyright' | 'other') {
  const reader = await backend.createUser();
  const workId = await backend.findWorkId(reader, 'The Salt Cartographer');
  await app.open(`/report?workId=${workId}&kind=${kind}`, reader);
  await expect(app.page.getByRole('button', { name: 'Send report' })).toBeVisible();
  return { reader, workId };
}

async function openClaim(app: App, claim: Claim) {
  await app.stubResponse('/claims/*', claim);
  await app.open(`/claims/${claim.id}`, await backend.createUser());
  await expect(app.page.getByRole('heading', { name: 'Timeline' })).toBeAttached();
}

async function openClaimList(app: App, path: string, items: Claim[]) {
  await app.stubResponse('/me/claims', { items, nextPage: null });
  await app.open(path, await backend.createUser());
  await expect(app.page.getByText('Report filed').first()).toBeVisible();
}

async function queueReport(app: App) {
  const report = await openReport(app, 'copyright');
  await app.goOffline();
  await sendCopyrightReport(app.page);
  await expect(app.page).not.toHaveURL(/report/);
  await app.restart('/claims?role=claimant');
  await expect(app.page.getByText('Waiting', { exact: true })).toBeVisible();
  return report;
}

async function openRefusedReport(app: App) {
  const { reader, workId } = await queueReport(app);
  const claim = await fileClaim(reader, workId);
  await app.goOnline();
  await expect(app.page.getByText('Not sent', { exact: true })).toBeVisible();
  await expect(app.page.getByText('Your report wasn’t sent.')).toBeHidden();
  // Leaves the queue as the moderation scenes expect it.
  await decideClaim(claim.id, 'dismiss');
}

async function fillAppeal(app: App) {
  await app.page.getByRole('button', { name: 'Appeal', exact: true }).click();
  await app.page.getByLabel('Why should it be restored?').fill(APPEAL_TEXT);
}

defineScene('report-loading', async ({ app, page }) => {
  await app.holdRequests('/works/*');
  await app.open('/report?workId=work-1', await backend.createUser());
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

defineScene('report-error', async ({ app, page }) => {
  await app.failRequests('/works/*');
  await app.open('/report?workId=work-1', await backend.createUser());
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

defineScene('report-copyright', async ({ app, page }) => {
  await openReport(app, 'copyright');
  await fillCopyrightReport(page);
});

defineScene('report-invalid', async ({ app, page }) => {
  await openReport(app, 'copyright');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Use at least 20 characters.')).toBeVisible();
});

defineScene('report-other', async ({ app, page }) => {
  await openReport(app, 'other');
  await page.getByRole('radio', { name: 'Missing warning' }).click();
});

defineScene('report-author', async ({ app, page }) => {
  const { user } = await backend.signIn('pro@talewick.test');
  await app.open(`/report?handle=${user.handle}`, await backend.createUser());
  await expect(page.getByRole('button', { name: 'Send report' })).toBeVisible();
});

defineScene('report-leave', async ({ app, page }) => {
  const { reader, work } = await createReportableWork();
  await app.open(`/work/${work.id}`, reader);
  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await page.getByRole('button', { name: /Report copyright/ }).click();
  await fillCopyrightReport(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Leave without reporting?')).toBeVisible();
});

defineScene('claims-queued', async ({ app }) => {
  await queueReport(app);
});

defineScene('claims-not-sent', ({ app }) => openRefusedReport(app));

defineScene('claims-discard', async ({ app, page }) => {
  await openRefusedReport(app);
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('Discard this report?')).toBeVisible();
});

defineScene('report-edit', async ({ app, page }) => {
  await openRefusedReport(app);
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Edit report' })).toBeVisible();
});

defineScene('claims-against', ({ app }) =>
  openClaimList(app, '/claims', [takedown, buildClaim('reinstated', { viewerRole: 'author' })]),
);

defineScene('claims-filed', ({ app }) =>
  openClaimList(app, '/claims?role=claimant', [
    buildAuthorReport({ viewerRole: 'claimant' }),
    buildClaim('dismissed', { viewerRole: 'claimant' }),
    buildClaim('open', { viewerRole: 'claimant', workId: null, work: null, author: null }),
  ]),
);

defineScene('claims-empty', async ({ app, page }) => {
  await app.open('/claims', await backend.createUser());
  await expect(page.getByText('No claims against your work.')).toBeVisible();
});

defineScene('claims-loading', async ({ app, page }) => {
  await app.holdRequests('/me/claims');
  await app.open('/claims', await backend.createUser());
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

defineScene('claims-error', async ({ app, page }) => {
  await app.failRequests('/me/claims');
  await app.open('/claims', await backend.createUser());
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

defineScene('claim-loading', async ({ app, page }) => {
  await app.holdRequests('/claims/*');
  await app.open('/claims/claim-1', await backend.createUser());
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

defineScene('claim-error', async ({ app, page }) => {
  await app.failRequests('/claims/*');
  await app.open('/claims/claim-1', await backend.createUser());
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

defineScene('claim-taken-down', ({ app }) => openClaim(app, takedown));

defineScene('claim-upheld', ({ app }) =>
  openClaim(app, buildClaim('upheld', { viewerRole: 'claimant' })),
);

defineScene('claim-appeal', async ({ app }) => {
  await openClaim(app, takedown);
  await fillAppeal(app);
});

defineScene('claim-appeal-leave', async ({ app, page }) => {
  await openClaim(app, takedown);
  await fillAppeal(app);
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Leave without appealing?')).toBeVisible();
});

defineScene('claim-takedown-notice', async ({ app, page }) => {
  const { author, reader, work } = await createReportableWork();
  await decideClaim((await fileClaim(reader, work.id)).id, 'take_down');
  await app.open('/settings', author);
  await expect(page.getByText('was taken down.')).toBeVisible();
  await expect(page.getByText('1 needs your answer')).toBeVisible();
});
