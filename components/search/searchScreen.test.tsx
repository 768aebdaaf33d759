import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { SearchResultList } from '@/lib/api/schema.gen';
import { createFakeApi } from '@/test/fakeApi';
import { pressButton } from '@/test/press';
import { renderWithProviders, type RenderOptions } from '@/test/render';
import { buildWorkSummary } from '@/test/works';

import { SearchScreen } from './searchScreen';

function buildResults(title: string): SearchResultList {
  return { items: [buildWorkSummary({ title })], nextPage: null };
}

function renderSearch(options: RenderOptions = {}) {
  const api = createFakeApi();
  api.on('get', '/search', ({ query }) => buildResults(`Result for ${query.q}`));
  return renderWithProviders(<SearchScreen />, { api, ...options });
}

function typeQuery(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search stories and authors'), text);
}

function submitQuery(text: string) {
  typeQuery(text);
  fireEvent(screen.getByLabelText('Search stories and authors'), 'submitEditing');
}

describe('SearchScreen', () => {
  it.each([
    ['s', 'Type at least 2 characters.'],
    ['s'.repeat(101), 'Use at most 100 characters.'],
  ])('names the length limit instead of searching for %p', async (text, expectedMessage) => {
    const { api } = await renderSearch();

    typeQuery(text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(api.getRequests('get', '/search')).toEqual([]);
  });

  it('ignores a response that arrives after a newer one', async () => {
    const { api } = await renderSearch();
    let sendStaleResponse = (_results: SearchResultList) => {};
    const staleResponse = new Promise<SearchResultList>((resolve) => (sendStaleResponse = resolve));
    api.on('get', '/search', ({ query }) =>
      query.q === 'sa' ? staleResponse : buildResults('Current'),
    );
    submitQuery('sa');
    await waitFor(() => expect(api.getRequests('get', '/search')).toHaveLength(1));
    submitQuery('salt');
    await screen.findByRole('button', { name: /^Current/ });

    await act(async () => sendStaleResponse(buildResults('Stale')));

    expect(screen.getByRole('button', { name: /^Current/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Stale/ })).toBeNull();
  });

  it('searches within the chosen category', async () => {
    const { api } = await renderSearch();

    fireEvent.press(screen.getByRole('radio', { name: 'Horror' }));
    typeQuery('salt');

    await screen.findByRole('button', { name: /^Result for salt/ });
    expect(api.getRequests('get', '/search').map(({ query }) => query)).toEqual([
      { q: 'salt', type: 'works', category: 'horror' },
    ]);
  });

  it('opens the profile of an author result', async () => {
    const app = await renderSearch();
    const author = { ...buildWorkSummary().author, bio: '' };
    app.api.on('get', '/search', { items: [author], nextPage: null });

    fireEvent.press(screen.getByRole('tab', { name: 'Authors' }));
    submitQuery('marsh');
    await pressButton('Marsh Light, @marsh_light');

    expect(app.getPathname()).toBe('/author/marsh_light');
  });

  it('repeats a recent search when it is tapped', async () => {
    await renderSearch();
    submitQuery('salt');
    await pressButton('Clear search');

    await pressButton('salt');

    expect(await screen.findByRole('button', { name: /^Result for salt/ })).toBeOnTheScreen();
  });

  it('removes a recent search', async () => {
    await renderSearch();
    submitQuery('salt');
    await pressButton('Clear search');

    await pressButton('Remove salt from recent searches');

    expect(await screen.findByText('Find your next story.')).toBeOnTheScreen();
  });

  it('shows the offline state', async () => {
    await renderSearch({ isOnline: false });

    expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
  });
});
