import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createFakeApi, createProblem, type FakeApi } from '@/test/fakeApi';
import { pressButton } from '@/test/press';
import { renderWithProviders, setOnline } from '@/test/render';
import { buildUser } from '@/test/users';
import { buildWorkSummary } from '@/test/works';

import { DiscoverScreen } from './discoverScreen';

const FIRST_PAGE = { items: [buildWorkSummary({ title: 'First' })], nextPage: 'second' };
const SECOND_PAGE = { items: [buildWorkSummary({ title: 'Second' })], nextPage: null };

function renderDiscover(api: FakeApi) {
  const user = buildUser({ readingLanguages: ['en', 'es'] });
  return renderWithProviders(<DiscoverScreen />, { api, user });
}

function createApi(firstPage: typeof FIRST_PAGE | typeof SECOND_PAGE = SECOND_PAGE) {
  const api = createFakeApi();
  api.on('get', '/works', ({ query }) => (query.page ? SECOND_PAGE : firstPage));
  return api;
}

function findCard(title: string) {
  return screen.findByRole('button', { name: new RegExp(`^${title}, by`) });
}

function reachListEnd() {
  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
}

async function expectLastQuery(api: FakeApi, expectedQuery: object) {
  await waitFor(() =>
    expect(api.getRequests('get', '/works').at(-1)?.query).toEqual(expectedQuery),
  );
}

describe('DiscoverScreen', () => {
  it('opens the work of a tapped card', async () => {
    const app = await renderDiscover(createApi());

    fireEvent.press(await findCard('Second'));

    expect(app.getPathname()).toBe(`/work/${SECOND_PAGE.items[0]?.id}`);
  });

  it('requests the chosen list and category', async () => {
    const { api } = await renderDiscover(createApi());

    fireEvent.press(screen.getByRole('tab', { name: 'Recently updated' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Mystery' }));

    await expectLastQuery(api, { list: 'updated', category: 'mystery' });
  });

  it('requests the language and status chosen in the filter sheet', async () => {
    const { api } = await renderDiscover(createApi());

    await pressButton('Filters');
    fireEvent.press(await screen.findByRole('radio', { name: 'Español' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Complete' }));

    await expectLastQuery(api, { list: 'new', lang: 'es', completion: 'complete' });
  });

  it('appends the next page at the end of the list', async () => {
    await renderDiscover(createApi(FIRST_PAGE));
    await findCard('First');

    reachListEnd();

    expect(await findCard('Second')).toBeOnTheScreen();
    expect(await findCard('First')).toBeOnTheScreen();
  });

  it('keeps the loaded works and offers Retry when the next page fails', async () => {
    const api = createFakeApi();
    api.on('get', '/works', ({ query }) => {
      if (query.page) throw createProblem('rate_limited');
      return FIRST_PAGE;
    });
    await renderDiscover(api);
    await findCard('First');

    reachListEnd();
    await screen.findByText('Couldn’t load more.');
    api.on('get', '/works', SECOND_PAGE);
    await pressButton('Retry');

    expect(await findCard('Second')).toBeOnTheScreen();
    expect(await findCard('First')).toBeOnTheScreen();
  });

  it('shows newly published works after a pull to refresh', async () => {
    const { api } = await renderDiscover(createApi());
    await findCard('Second');
    api.on('get', '/works', { items: [buildWorkSummary({ title: 'Newest' })], nextPage: null });

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await findCard('Newest')).toBeOnTheScreen();
  });

  it('offers to add a reading language when the list is empty', async () => {
    const app = await renderDiscover(createApi({ items: [], nextPage: null }));

    await pressButton('Add a reading language');

    expect(app.getPathname()).toBe('/settings/languages');
  });

  it('replaces the list with the offline state', async () => {
    await renderDiscover(createApi());
    const card = await findCard('Second');

    await setOnline(false);

    expect(screen.getByText("You're offline.")).toBeOnTheScreen();
    expect(card).not.toBeOnTheScreen();
  });
});
