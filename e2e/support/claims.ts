import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { DecisionAction } from '@/lib/api/schema.gen';
import { DECISION_LABELS } from '@/lib/claims/decisions';
import { TAKEDOWN_REASON } from '@/test/claims';

import type { App } from './app';
import { backend, type TestUser } from './backend';

export const DESCRIPTION = 'Chapters 2 and 3 are taken word for word from my novella.';
const ORIGINAL_SOURCE = 'example.org/novella';

export const signInModerator = () => backend.signIn('moderator@talewick.test');

export async function createReportableWork() {
  const author = await backend.createUser();
  return { author, reader: await backend.createUser(), work: await backend.createWork(author) };
}

export function fileClaim({ api }: TestUser, workId: string) {
  const statement = { description: DESCRIPTION, originalSource: ORIGINAL_SOURCE };
  return api.post('/claims', {
    body: { id: randomUUID(), workId, statementsConfirmed: true, ...statement },
  });
}

export async function decideClaim(claimId: string, action: DecisionAction) {
  const { api } = await signInModerator();
  return api.post('/claims/{id}/decision', {
    params: { path: { id: claimId } },
    body: { action, reason: 'Compared with the source.' },
  });
}

export async function listClaims({ api }: TestUser) {
  return (await api.get('/me/claims')).items;
}

export async function fillCopyrightReport(page: Page) {
  await page.getByLabel('What was copied?').fill(DESCRIPTION);
  await page.getByLabel('Original source').fill(ORIGINAL_SOURCE);
  await page.getByRole('checkbox', { name: /good faith/ }).click();
  await page.getByRole('checkbox', { name: /accurate/ }).click();
}

export async function sendCopyrightReport(page: Page) {
  await fillCopyrightReport(page);
  await page.getByRole('button', { name: 'Send report' }).click();
}

/** Opens the decision sheet of the open case page. */
export async function fillDecision(page: Page, action: DecisionAction, reason: string) {
  await page.getByRole('button', { name: DECISION_LABELS[action].button, exact: true }).click();
  await page.getByLabel('Reason').fill(reason);
}

export function confirmDecision(page: Page, action: DecisionAction) {
  return page.getByRole('button', { name: DECISION_LABELS[action].confirmButton }).click();
}

/** Confirms a takedown of a claim that another moderator dismissed while the sheet was open. */
export async function confirmOutdatedTakedown(app: App) {
  const { reader, work } = await createReportableWork();
  const claim = await fileClaim(reader, work.id);
  await app.open(`/moderation/${claim.id}`, await signInModerator());
  await fillDecision(app.page, 'take_down', TAKEDOWN_REASON);
  await decideClaim(claim.id, 'dismiss');
  await confirmDecision(app.page, 'take_down');
}
