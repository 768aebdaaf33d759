import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Claim, DecisionAction, ModerationCase } from '@/lib/api/schema.gen';
import { DECISION_LABELS } from '@/lib/claims/decisions';
import {
  buildAuthorReport,
  buildCase,
  buildClaim,
  buildQueue,
  TAKEDOWN_REASON,
} from '@/test/claims';
import { createFakeApi, createProblem, type FakeApi } from '@/test/fakeApi';
import { buildChapterSummary } from '@/test/library';
import { pressButton } from '@/test/press';
import { renderRoute } from '@/test/render';
import { buildUser } from '@/test/users';

const openClaim = buildClaim('open');

async function renderAsModerator(path: string, api: FakeApi) {
  api.on('post', '/claims/{id}/decision', buildClaim('dismissed'));
  await renderRoute(path, { api, user: buildUser({ role: 'moderator' }) });
  return api;
}

function renderQueue(claims: Claim[]) {
  const api = createFakeApi();
  api.on('get', '/moderation/claims', buildQueue(claims));
  return renderAsModerator('/moderation', api);
}

function renderCase(moderationCase: ModerationCase) {
  const api = createFakeApi();
  api.on('get', '/moderation/claims/{id}', moderationCase);
  return renderAsModerator(`/moderation/${moderationCase.claim.id}`, api);
}

async function selectTab(name: string) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

async function typeReason(reason: string) {
  fireEvent.changeText(await screen.findByLabelText('Reason'), reason);
}

async function confirmDecision(action: DecisionAction, reason: string) {
  await typeReason(reason);
  await pressButton(DECISION_LABELS[action].confirmButton);
}

async function closeSheetWithReason(label: string) {
  await pressButton(label);
  await typeReason(TAKEDOWN_REASON);
  await pressButton('Not now');
  await waitFor(() =>
    expect(screen.queryByLabelText('Reason', { includeHiddenElements: true })).toBeNull(),
  );
}

async function waitForDecisionBody(api: FakeApi) {
  await waitFor(() => expect(api.getRequests('post', '/claims/{id}/decision')).toHaveLength(1));
  return api.getRequests('post', '/claims/{id}/decision')[0]?.body;
}

describe('moderation routes', () => {
  it.each(['/moderation', '/moderation/claim-1', '/moderation/claim-1/chapter/chapter-1'])(
    'refuse %s to a user without the role',
    async (path) => {
      await renderRoute(path);

      expect(await screen.findByText('You don’t have access to this.')).toBeOnTheScreen();
    },
  );
});

describe('Review queue', () => {
  it('requests the appeals from the tab that counts them', async () => {
    const api = await renderQueue([openClaim, buildAuthorReport(), buildClaim('appealed')]);
    await screen.findByRole('tab', { name: 'All 3' });

    await selectTab('Appeals 1');

    await waitFor(() =>
      expect(api.getRequests('get', '/moderation/claims').at(-1)?.query).toEqual({
        queue: 'appeals',
      }),
    );
  });

  it('loads the next page at the end of the list', async () => {
    const api = createFakeApi();
    api.on('get', '/moderation/claims', ({ query }) =>
      query.page ? buildQueue([buildClaim('appealed')]) : buildQueue([openClaim], 'second'),
    );

    await renderAsModerator('/moderation', api);

    expect(await screen.findByRole('button', { name: 'Uphold' })).toBeOnTheScreen();
  });

  it.each([
    ['open', 'Dismiss', 'dismiss'],
    ['open', 'Take down', 'take_down'],
    ['appealed', 'Uphold', 'uphold'],
    ['appealed', 'Reinstate', 'reinstate'],
  ] as const)('decides an %s claim with %s and a reason', async (state, label, action) => {
    const api = await renderQueue([buildClaim(state)]);
    await pressButton(label);
    api.on('get', '/moderation/claims', buildQueue([]));

    await confirmDecision(action, TAKEDOWN_REASON);

    expect(await waitForDecisionBody(api)).toEqual({ action, reason: TAKEDOWN_REASON });
    expect(await screen.findByText('Nothing to review.')).toBeOnTheScreen();
  });

  it('requires a reason', async () => {
    const api = await renderQueue([openClaim]);
    await pressButton('Take down');

    await confirmDecision('take_down', '  ');

    expect(await screen.findByText('Give a reason for your decision.')).toBeOnTheScreen();
    expect(api.getRequests('post', '/claims/{id}/decision')).toEqual([]);
  });

  it('explains that the claim was already decided, and refetches', async () => {
    const api = await renderQueue([openClaim]);
    await pressButton('Take down');
    api.on('get', '/moderation/claims', buildQueue([]));
    api.on('post', '/claims/{id}/decision', () => {
      throw createProblem('invalid_transition');
    });

    await confirmDecision('take_down', TAKEDOWN_REASON);

    expect(await screen.findByText(/This claim was already decided/)).toBeOnTheScreen();
    await pressButton('OK');
    expect(await screen.findByText('Nothing to review.')).toBeOnTheScreen();
  });

  it('carries an unsent reason to the claim’s case page', async () => {
    const api = await renderQueue([openClaim]);
    api.on('get', '/moderation/claims/{id}', buildCase(openClaim));
    await closeSheetWithReason('Take down');
    await pressButton(/The Gilded Hour/);
    await screen.findByText('Filed by');

    await pressButton('Take down');

    expect(await screen.findByLabelText('Reason')).toHaveDisplayValue(TAKEDOWN_REASON);
  });

  it('does not carry an unsent reason to another claim', async () => {
    await renderQueue([openClaim, buildClaim('appealed')]);
    await closeSheetWithReason('Take down');

    await pressButton('Uphold');

    expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('');
  });

  it('keeps the reason when the server is unreachable', async () => {
    const api = await renderQueue([openClaim]);
    await pressButton('Take down');
    api.setReachable(false);

    await confirmDecision('take_down', TAKEDOWN_REASON);

    expect(await screen.findAllByText(/Can’t reach Talewick/)).not.toEqual([]);
    expect(screen.getByDisplayValue(TAKEDOWN_REASON)).toBeOnTheScreen();
  });
});

describe('Case page', () => {
  it('shows the claim, who filed it and the work’s content rating', async () => {
    await renderCase(buildCase(openClaim));

    expect(await screen.findByText(openClaim.description)).toBeOnTheScreen();
    expect(screen.getByText('Quiet Harbor (@quiet_harbor)')).toBeOnTheScreen();
    expect(screen.getByText('Teen')).toBeOnTheScreen();
  });

  it('shows a chapter’s text without recording a read', async () => {
    const chapter = buildChapterSummary(1);
    const api = await renderCase(buildCase(openClaim, { chapters: [chapter] }));
    api.on('get', '/moderation/claims/{id}/chapters/{chapterId}', {
      ...chapter,
      workId: 'work-1',
      body: 'The clock struck gold.',
    });
    await selectTab('Text');

    await pressButton(new RegExp(chapter.title));

    expect(await screen.findByText('The clock struck gold.')).toBeOnTheScreen();
    expect(api.getRequests('post', '/read-events')).toEqual([]);
  });

  it('lists the author’s earlier takedowns', async () => {
    await renderCase(buildCase(openClaim, { earlierTakedowns: [buildClaim('upheld')] }));

    await selectTab('Takedowns 1');

    expect(await screen.findByText('Takedown upheld')).toBeOnTheScreen();
  });

  it('takes down the chosen work for a report on an author', async () => {
    const work = { id: 'work-2', title: 'Buy Now', coverKey: null, firstPublishedAt: null };
    const api = await renderCase(buildCase(buildAuthorReport(), { authorWorks: [work] }));
    await pressButton('Take down');
    await pressButton(/Buy Now/);

    await confirmDecision('take_down', 'An advert.');

    expect(await waitForDecisionBody(api)).toMatchObject({ action: 'take_down', workId: 'work-2' });
  });
});
