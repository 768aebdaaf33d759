import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { BLOCKABLE_AUTHOR, serveContentFilters } from '@/test/contentFilters';
import { createFakeApi } from '@/test/fakeApi';
import { pressButton } from '@/test/press';
import { renderWithProviders, setOnline, type RenderOptions } from '@/test/render';
import { buildUser } from '@/test/users';
import { buildWorkSummary } from '@/test/works';

import { AuthorProfileScreen } from './authorProfileScreen';
import { OwnProfileScreen } from './ownProfileScreen';

function createApi(works = [buildWorkSummary()]) {
  const api = createFakeApi();
  serveContentFilters(api);
  api.on('get', '/authors/{handle}', {
    ...BLOCKABLE_AUTHOR,
    bio: 'Coastal fantasy.',
    isBlocked: false,
    works: { items: works, nextPage: null },
  });
  return api;
}

function renderAuthorProfile(options: RenderOptions = {}) {
  const element = <AuthorProfileScreen handle={BLOCKABLE_AUTHOR.handle} />;
  return renderWithProviders(element, { api: createApi(), ...options });
}

describe('AuthorProfileScreen', () => {
  it('shows the handle, bio and works', async () => {
    await renderAuthorProfile();

    expect(await screen.findByRole('button', { name: /^The Salt Cartographer/ })).toBeOnTheScreen();
    expect(screen.getByText('@marsh_light')).toBeOnTheScreen();
    expect(screen.getByText('Coastal fantasy.')).toBeOnTheScreen();
  });

  it('blocks the author from the menu', async () => {
    const { api } = await renderAuthorProfile();

    await pressButton('More options');
    await pressButton(/Block author/);

    expect(await screen.findByRole('button', { name: 'Unblock' })).toBeOnTheScreen();
    const [request] = api.getRequests('put', '/me/blocked-authors/{id}');
    expect(request?.params).toEqual({ id: BLOCKABLE_AUTHOR.id });
  });

  it('opens the report form from the menu', async () => {
    const app = await renderAuthorProfile();

    await pressButton('More options');
    await pressButton('Report author');

    expect(app.getPathname()).toBe('/report');
  });

  it('has no block or report menu on the viewer’s own profile', async () => {
    await renderAuthorProfile({ user: buildUser(BLOCKABLE_AUTHOR) });

    await screen.findByRole('button', { name: 'Share profile' });

    expect(screen.queryByRole('button', { name: 'More options' })).toBeNull();
  });

  it('shows the refused state for an unknown handle', async () => {
    await renderAuthorProfile({ api: createFakeApi() });

    expect(await screen.findByText('No longer available.')).toBeOnTheScreen();
  });
});

describe('OwnProfileScreen', () => {
  it('leads to the Write tab when nothing is published', async () => {
    const app = await renderWithProviders(<OwnProfileScreen />, { api: createApi([]) });

    await pressButton('Start writing');

    expect(app.getPathname()).toBe('/write');
  });

  it('shows no refresh indicator after a pull while offline', async () => {
    await renderWithProviders(<OwnProfileScreen />, { api: createApi() });
    await screen.findByRole('button', { name: /^The Salt Cartographer/ });
    await setOnline(false);

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
  });

  it('keeps the details and Settings available offline', async () => {
    await renderWithProviders(<OwnProfileScreen />, { isOnline: false });

    expect(await screen.findByText('@night_reader')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });
});
