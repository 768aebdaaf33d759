import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Claim } from '@/lib/api/schema.gen';
import { APPEAL_TEXT, buildClaim, TAKEDOWN_REASON } from '@/test/claims';
import { createFakeApi, createProblem } from '@/test/fakeApi';
import { pressButton } from '@/test/press';
import { renderRoute, setOnline } from '@/test/render';

const APPEAL_LABEL = 'Why should it be restored?';
const takedown = buildClaim('taken_down', { viewerRole: 'author' });

function renderClaims(path: string, claim: Claim) {
  const api = createFakeApi();
  api.on('get', '/me/claims', ({ query }) => ({
    items: query.role === claim.viewerRole ? [claim] : [],
    nextPage: null,
  }));
  api.on('get', '/claims/{id}', claim);
  return renderRoute(path, { api });
}

async function typeAppeal(text = APPEAL_TEXT) {
  const app = await renderClaims('/claims', takedown);
  await screen.findByText('Work taken down');
  act(() => router.push(`/claims/${takedown.id}`));
  await pressButton('Appeal');
  fireEvent.changeText(await screen.findByLabelText(APPEAL_LABEL), text);
  return app;
}

describe('My Claims', () => {
  it('shows a takedown with the reason and the days left to appeal', async () => {
    await renderClaims('/claims', takedown);

    expect(await screen.findByText(`Moderator: “${TAKEDOWN_REASON}”`)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Appeal' })).toHaveTextContent(/26 days left/);
  });

  it('lists the claims that the user filed on their own tab', async () => {
    await renderClaims('/claims', buildClaim('dismissed', { viewerRole: 'claimant' }));
    await screen.findByText('No claims against your work.');

    fireEvent.press(screen.getByRole('tab', { name: 'Filed by me' }));

    expect(await screen.findByText('Report dismissed')).toBeOnTheScreen();
  });

  it('does not name a work that is restricted for the claimant’s age', async () => {
    const claim = buildClaim('open', { viewerRole: 'claimant', work: null });

    await renderClaims('/claims?role=claimant', claim);

    expect(await screen.findByText('Not available for your age')).toBeOnTheScreen();
  });

  it('opens a listed claim offline', async () => {
    await renderClaims('/claims', takedown);
    await screen.findByText('Work taken down');
    await setOnline(false);

    await pressButton(/Work taken down/);

    expect(await screen.findByText(takedown.description)).toBeOnTheScreen();
  });

  it('announces a new takedown on any screen, with no socket', async () => {
    await renderClaims('/settings/about', { ...takedown, updatedAt: new Date().toISOString() });

    expect(await screen.findByText('“The Gilded Hour” was taken down.')).toBeOnTheScreen();
  });
});

describe('Appeal', () => {
  it('sends the text and then offers no second appeal', async () => {
    const { api } = await typeAppeal();
    const appealed = buildClaim('appealed', { id: takedown.id, viewerRole: 'author' });
    api.on('post', '/claims/{id}/appeal', appealed);
    api.on('get', '/claims/{id}', appealed);

    await pressButton('Send appeal');

    expect(await screen.findByText('Your appeal')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Appeal' })).toBeNull();
    expect(api.getRequests('post', '/claims/{id}/appeal')).toMatchObject([
      { params: { id: takedown.id }, body: { appealText: APPEAL_TEXT } },
    ]);
  });

  it('refuses a text under 20 characters', async () => {
    await typeAppeal('It is mine.');

    await pressButton('Send appeal');

    expect(await screen.findByText('Use at least 20 characters.')).toBeOnTheScreen();
  });

  it('keeps the text and explains a refusal', async () => {
    const { api } = await typeAppeal();
    api.on('post', '/claims/{id}/appeal', () => {
      throw createProblem('invalid_transition');
    });

    await pressButton('Send appeal');

    expect(await screen.findByText(/can’t be appealed any more/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(APPEAL_TEXT)).toBeOnTheScreen();
  });

  it('keeps the text when the sheet is closed and reopened', async () => {
    await typeAppeal();
    await pressButton('Not now');
    await waitFor(() =>
      expect(screen.queryByLabelText(APPEAL_LABEL, { includeHiddenElements: true })).toBeNull(),
    );

    await pressButton('Appeal');

    expect(await screen.findByDisplayValue(APPEAL_TEXT)).toBeOnTheScreen();
  });

  it('asks before leaving with an unsent text', async () => {
    await typeAppeal();
    await pressButton('Not now');

    await pressButton('Back');

    expect(await screen.findByText('Leave without appealing?')).toBeOnTheScreen();
  });

  it('does not ask about a text that the server has, after a lost response', async () => {
    const { api, getPathname } = await typeAppeal();
    api.on(
      'get',
      '/claims/{id}',
      buildClaim('appealed', { id: takedown.id, viewerRole: 'author' }),
    );
    api.on('post', '/claims/{id}/appeal', () => {
      throw new TypeError('Network request failed');
    });
    await pressButton('Send appeal');
    await screen.findByText('Your appeal');

    await pressButton('Back');

    await waitFor(() => expect(getPathname()).toBe('/claims'));
  });

  it('names the days left on the claim’s page', async () => {
    await renderClaims(`/claims/${takedown.id}`, takedown);

    expect(await screen.findByText(/^26 days left to appeal, until/)).toBeOnTheScreen();
  });

  it('is not offered once the deadline has passed', async () => {
    const claim = { ...takedown, appealDeadline: new Date(Date.now() - 1000).toISOString() };

    await renderClaims(`/claims/${claim.id}`, claim);

    expect(await screen.findByText(/The 30 days to appeal have passed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Appeal' })).toBeNull();
  });
});
