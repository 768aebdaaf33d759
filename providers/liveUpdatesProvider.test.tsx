import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { UNAUTHENTICATED_CLOSE_CODE } from '@/lib/live/liveSocket';
import { buildClaim } from '@/test/claims';
import { createFakeApi, createProblem } from '@/test/fakeApi';
import { acceptSocket, FakeSocket, runOnOpenSocket } from '@/test/fakeSocket';
import { renderRoute, setOnline } from '@/test/render';

async function renderClaims() {
  const api = createFakeApi();
  api.on('get', '/me/claims', { items: [], nextPage: null });
  const app = await renderRoute('/claims', { api });
  await screen.findByText('No claims against your work.');
  return app;
}

const countOpenSockets = () => FakeSocket.instances.filter(({ isClosed }) => !isClosed).length;

describe('live updates', () => {
  it('opens no socket while signed out', async () => {
    await renderRoute('/welcome', { user: null });

    expect(FakeSocket.instances).toEqual([]);
  });

  it.each([
    ['offline', setOnline],
    [
      'in the background',
      (isFocused: boolean) => act(async () => focusManager.setFocused(isFocused)),
    ],
  ])('closes the socket while %s, and reopens it afterwards', async (_name, setActive) => {
    await renderClaims();

    await setActive(false);
    expect(countOpenSockets()).toBe(0);
    await setActive(true);

    expect(countOpenSockets()).toBe(1);
  });

  it('refetches what changed while there was no connection', async () => {
    const { api } = await renderClaims();
    const items = [buildClaim('open', { viewerRole: 'author' })];
    api.on('get', '/me/claims', { items, nextPage: null });

    await acceptSocket();

    expect(await screen.findByText('Report filed')).toBeOnTheScreen();
  });

  it('signs out when the session was revoked', async () => {
    const { api, getPathname } = await renderClaims();
    api.on('get', '/me', () => {
      throw createProblem('unauthenticated');
    });

    await runOnOpenSocket((socket) => socket.close(UNAUTHENTICATED_CLOSE_CODE));

    await waitFor(() => expect(getPathname()).toBe('/welcome'));
    expect(countOpenSockets()).toBe(0);
  });
});
