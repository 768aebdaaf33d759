import {
  buildAuthorReport,
  buildCase,
  buildClaim,
  buildQueue,
  TAKEDOWN_REASON,
} from '@/test/claims';

import type { App } from '../support/app';
import { backend } from '../support/backend';
import { confirmOutdatedTakedown, signInModerator } from '../support/claims';
import { expect } from '../support/fixtures';
import { defineScene } from '../support/scene';

const LONG_TITLE = 'An Account of the Seven Lighthouses and of Their Keepers, with Maps';

function buildClaimWork(id: string, title: string) {
  return { id, title, coverKey: null, firstPublishedAt: '2026-11-02T12:00:00Z' };
}

async function openQueue(app: App, visibleText: string) {
  await app.open('/moderation', await signInModerator());
  await expect(app.page.getByText(visibleText).filter({ visible: true }).first()).toBeVisible();
}

async function openSampleAppeal(app: App, tab: string) {
  const moderator = await signInModerator();
  const query = { queue: 'appeals' } as const;
  const { items } = await moderator.api.get('/moderation/claims', { params: { query } });
  await app.open(`/moderation/${items[0]?.id}`, moderator);
  await app.page.getByRole('tab', { name: tab }).click();
}

async function openAuthorCase(app: App, tab: string) {
  const authorWorks = [
    buildClaimWork('work-2', LONG_TITLE),
    buildClaimWork('work-3', '雾中的灯塔'),
  ];
  const earlierTakedowns = [buildClaim('upheld')];
  const moderationCase = buildCase(buildAuthorReport(), { authorWorks, earlierTakedowns });
  await app.stubResponse('/moderation/claims/*', moderationCase);
  await app.open(`/moderation/${moderationCase.claim.id}`, await signInModerator());
  await app.page.getByRole('tab', { name: tab }).click();
}

defineScene('moderation-queue', ({ app }) => openQueue(app, 'Reinstate'));

defineScene('moderation-queue-long-text', async ({ app }) => {
  const claims = [
    buildClaim('open', {
      work: buildClaimWork('work-2', LONG_TITLE),
      description: 'هذه الفصول منقولة حرفيًا من روايتي المنشورة قبل عامين. '.repeat(6),
      originalSource: `https://example.org/${'novella/'.repeat(20)}`,
    }),
    buildAuthorReport(),
  ];
  await app.stubResponse('/moderation/claims', buildQueue(claims));
  await openQueue(app, 'Take down');
});

defineScene('moderation-queue-empty', async ({ app }) => {
  await app.stubResponse('/moderation/claims', buildQueue([]));
  await openQueue(app, 'Nothing to review.');
});

defineScene('moderation-queue-loading', async ({ app }) => {
  await app.holdRequests('/moderation/claims');
  await openQueue(app, 'Review queue');
});

defineScene('moderation-queue-error', async ({ app }) => {
  await app.failRequests('/moderation/claims');
  await openQueue(app, 'Retry');
});

defineScene('moderation-queue-offline', async ({ app }) => {
  await app.goOffline();
  await openQueue(app, "You're offline.");
});

defineScene('moderation-refused', async ({ app, page }) => {
  await app.open('/moderation', await backend.createUser());
  await expect(page.getByText('You don’t have access to this.')).toBeVisible();
});

defineScene('moderation-decision', async ({ app, page }) => {
  await openQueue(app, 'Take down');
  await page.getByRole('button', { name: 'Take down' }).first().click();
  await page.getByLabel('Reason').fill(TAKEDOWN_REASON);
});

defineScene('moderation-already-decided', async ({ app, page }) => {
  await confirmOutdatedTakedown(app);
  await expect(page.getByRole('button', { name: 'OK', exact: true })).toBeVisible();
});

defineScene('moderation-case', ({ app }) => openSampleAppeal(app, 'Claim'));

defineScene('moderation-case-loading', async ({ app, page }) => {
  await app.holdRequests('/moderation/claims/*');
  await app.open('/moderation/claim-1', await signInModerator());
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

defineScene('moderation-case-error', async ({ app, page }) => {
  await app.failRequests('/moderation/claims/*');
  await app.open('/moderation/claim-1', await signInModerator());
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

defineScene('moderation-case-chapters', ({ app }) => openSampleAppeal(app, 'Text'));

defineScene('moderation-case-text', async ({ app, page }) => {
  await openSampleAppeal(app, 'Text');
  await page.getByRole('button', { name: /words/ }).first().click();
  await expect(page.getByRole('button', { name: 'Next chapter' })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
});

defineScene('moderation-case-history', async ({ app, page }) => {
  await openSampleAppeal(app, 'History');
  await expect(page.getByText('SHA-256').first()).toBeVisible();
});

defineScene('moderation-case-takedowns', ({ app }) => openAuthorCase(app, 'Takedowns'));

defineScene('moderation-case-author-works', ({ app }) => openAuthorCase(app, 'Works'));

defineScene('moderation-choose-work', async ({ app, page }) => {
  await openAuthorCase(app, 'Claim');
  await page.getByRole('button', { name: 'Take down' }).click();
  await expect(page.getByText('Which work?')).toBeVisible();
});
