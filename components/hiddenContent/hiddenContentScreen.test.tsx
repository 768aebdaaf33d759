import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subYears } from 'date-fns/subYears';

import { formatCalendarDate } from '@/lib/account/age';
import type { ContentFilters } from '@/lib/api/schema.gen';
import { BLOCKABLE_AUTHOR, serveContentFilters } from '@/test/contentFilters';
import { createFakeApi } from '@/test/fakeApi';
import { pressButton } from '@/test/press';
import { renderWithProviders } from '@/test/render';
import { buildUser } from '@/test/users';

import { HiddenContentScreen } from './hiddenContentScreen';

async function renderHiddenContent(overrides: Partial<ContentFilters> = {}, user = buildUser()) {
  const api = createFakeApi();
  const serverFilters = serveContentFilters(api, overrides);
  await renderWithProviders(<HiddenContentScreen />, { api, user });
  await screen.findByText('Blocked authors');
  return { api, serverFilters };
}

function getSwitch(title: string) {
  return screen.getByRole('switch', { name: `Hide ${title}` });
}

describe('HiddenContentScreen', () => {
  it('adds a warning to those already hidden', async () => {
    const { serverFilters } = await renderHiddenContent({ hiddenWarnings: ['other'] });

    fireEvent.press(getSwitch('Violence'));

    await waitFor(() => expect(serverFilters.hiddenWarnings).toEqual(['other', 'violence']));
    await waitFor(() => expect(getSwitch('Violence')).toBeChecked());
  });

  it('shows a change before the server answers', async () => {
    const { api } = await renderHiddenContent();
    api.on('patch', '/me/content-filters', () => new Promise<ContentFilters>(() => {}));

    fireEvent.press(getSwitch('Mature rating'));

    await waitFor(() => expect(getSwitch('Mature rating')).toBeChecked());
  });

  it('undoes a change that could not be saved', async () => {
    const { api } = await renderHiddenContent();
    api.setReachable(false);

    fireEvent.press(getSwitch('Violence'));

    await screen.findByText('Retry');
    await waitFor(() => expect(getSwitch('Violence')).not.toBeChecked());
  });

  it('offers a minor no Mature switch', async () => {
    const birthDate = formatCalendarDate(subYears(new Date(), 17));

    await renderHiddenContent({}, buildUser({ birthDate }));

    expect(screen.queryByRole('switch', { name: 'Hide Mature rating' })).toBeNull();
  });

  it('unblocks an author', async () => {
    await renderHiddenContent({ blockedAuthors: [BLOCKABLE_AUTHOR] });

    await pressButton('Unblock Marsh Light');

    expect(await screen.findByText(/You haven’t blocked anyone/)).toBeOnTheScreen();
  });
});
