import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { LibraryEntry } from '@/lib/api/schema.gen';
import { createLibraryEntry, createSaveWrite } from '@/lib/library/libraryWrites';
import { createAccountStorage } from '@/lib/storage/accountStorage';
import { createWriteQueue } from '@/lib/sync/writeQueue';
import { createFakeApi } from '@/test/fakeApi';
import { buildLibraryEntry, buildProgress, buildSampleWork } from '@/test/library';
import { renderWithProviders, setOnline } from '@/test/render';
import { buildUser } from '@/test/users';

import { LibraryScreen } from './libraryScreen';

const salt = buildLibraryEntry({
  progress: buildProgress(3, 40),
  progressChapter: { title: 'The Wrong Tide', number: 3 },
});
const doors = buildLibraryEntry({
  work: buildSampleWork({ id: 'doors', title: 'A Winter of Small Doors' }),
  newChapterCount: 2,
});

function renderLibrary(items: LibraryEntry[]) {
  const api = createFakeApi();
  api.on('get', '/library', { items, nextPage: null });
  return renderWithProviders(<LibraryScreen />, { api });
}

function filterLibrary(query: string) {
  fireEvent.press(screen.getByRole('button', { name: 'Filter Library' }));
  fireEvent.changeText(screen.getByLabelText('Filter by title or author'), query);
}

describe('Library', () => {
  it('invites saving when it is empty', async () => {
    await renderLibrary([]);

    expect(await screen.findByText('Save stories to find them here.')).toBeOnTheScreen();
  });

  it('shows the last-read chapter, its percent and the count of new chapters', async () => {
    await renderLibrary([salt, doors]);

    expect(await screen.findByLabelText(/Cartographer.*The Wrong Tide, 40%$/)).toBeOnTheScreen();
    expect(await screen.findByLabelText(/Small Doors.*Not started, 2 new$/)).toBeOnTheScreen();
  });

  it('continues the last started work from its card', async () => {
    const app = await renderLibrary([doors, salt]);

    fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));

    await waitFor(() => expect(app.getPathname()).toBe('/work/work-1/continue'));
  });

  it('lists a save that was queued before a restart, with nothing cached', async () => {
    const user = buildUser();
    const queue = createWriteQueue({
      storage: createAccountStorage(user.id),
      canSend: () => false,
      sendWrite: jest.fn(),
      onDeferred: jest.fn(),
    });
    await queue.enqueue(createSaveWrite(createLibraryEntry(buildSampleWork())));

    await renderWithProviders(<LibraryScreen />, { user, isOnline: false });

    expect(await screen.findByLabelText(/^The Salt Cartographer, by/)).toBeOnTheScreen();
  });

  it('filters while offline', async () => {
    await renderLibrary([salt, doors]);
    await screen.findByText('A Winter of Small Doors');
    await setOnline(false);

    filterLibrary('winter');

    expect(await screen.findByText('A Winter of Small Doors')).toBeOnTheScreen();
    expect(screen.queryByText('The Salt Cartographer')).toBeNull();
  });

  it('asks the server for matches on pages that it has not loaded', async () => {
    const api = createFakeApi();
    api.on('get', '/library', ({ query }) => {
      if (query.q) return { items: [doors], nextPage: null };
      return query.page ? new Promise(() => {}) : { items: [salt], nextPage: 'page-2' };
    });
    await renderWithProviders(<LibraryScreen />, { api });
    await screen.findByText('The Salt Cartographer');

    filterLibrary('winter');

    expect(await screen.findByText('A Winter of Small Doors')).toBeOnTheScreen();
  });

  it('lists unsaved works under Recently read', async () => {
    const { api } = await renderLibrary([]);
    await screen.findByText('Save stories to find them here.');
    api.on('get', '/library', { items: [{ ...salt, isSaved: false }], nextPage: null });

    fireEvent.press(screen.getByRole('button', { name: 'Recently read' }));

    expect(await screen.findByText('The Salt Cartographer')).toBeOnTheScreen();
  });

  it.each([
    ['unavailable', 'No longer available.'],
    ['age_restricted', 'Not available for your age.'],
  ] as const)('keeps a removable row for an %s work', async (availability, expectedText) => {
    const { api } = await renderLibrary([buildLibraryEntry({ work: null, availability })]);
    await screen.findByText(expectedText);

    fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

    await waitFor(() => expect(api.getRequests('delete', '/library/{workId}')).toHaveLength(1));
  });

  it('restores a removed work on Undo', async () => {
    await renderLibrary([doors]);
    const row = await screen.findByText('A Winter of Small Doors');
    await setOnline(false);
    fireEvent(row, 'longPress');
    fireEvent.press(await screen.findByRole('button', { name: 'Remove from Library' }));
    await screen.findByText('Save stories to find them here.');

    fireEvent.press(await screen.findByText('Undo'));

    expect(await screen.findByLabelText(/Small Doors, by/)).toBeOnTheScreen();
  });
});
