import { QueryClient, QueryObserver, type InfiniteData } from '@tanstack/react-query';

import { flattenPages } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';
import type { LibraryEntry, LibraryEntryList, LibraryView } from '@/lib/api/schema.gen';
import { buildLibraryEntry, buildSampleWork } from '@/test/library';

import {
  createLibraryEntry,
  createReadWrite,
  createRemovalWrite,
  createSaveWrite,
} from './libraryWrites';
import { applyReaderOutcome } from './writeOutcome';

const work = buildSampleWork();
const workKey = queryKeys.work(work.id);
const readWrite = createReadWrite(work, 'chapter-2');
const saveWrite = createSaveWrite(createLibraryEntry(work));

/** The work is on screen. */
function observeWork() {
  const queryClient = new QueryClient();
  const fetchWork = jest.fn(() => work);
  const options = { queryKey: workKey, queryFn: fetchWork, initialData: work, staleTime: Infinity };
  new QueryObserver(queryClient, options).subscribe(() => {});
  return { queryClient, fetchWork };
}

/** The Library was loaded earlier, and is not on screen. */
function cacheLibrary(view: LibraryView, items: LibraryEntry[]) {
  const queryClient = new QueryClient();
  const queryKey = queryKeys.library({ view, query: '' });
  queryClient.setQueryData(queryKey, { pages: [{ items, nextPage: null }], pageParams: [null] });
  const getEntries = () =>
    flattenPages(queryClient.getQueryData<InfiniteData<LibraryEntryList>>(queryKey));
  return { queryClient, getEntries };
}

it('marks a chapter as read without refetching the work', async () => {
  const { queryClient, fetchWork } = observeWork();

  await applyReaderOutcome(queryClient, { write: readWrite, error: null });

  expect(queryClient.getQueryData(workKey)).toMatchObject({
    viewer: { readChapterIds: ['chapter-2'] },
  });
  expect(fetchWork).not.toHaveBeenCalled();
});

it('refetches the work when a read is refused', async () => {
  const { queryClient, fetchWork } = observeWork();

  await applyReaderOutcome(queryClient, { write: readWrite, error: new Error('not_found') });

  expect(fetchWork).toHaveBeenCalledTimes(1);
});

it('adds a saved work to the cached Library', async () => {
  const { queryClient, getEntries } = cacheLibrary('saved', []);

  await applyReaderOutcome(queryClient, { write: saveWrite, error: null });

  expect(getEntries()).toMatchObject([{ workId: work.id, isSaved: true }]);
});

it('adds nothing to the cached Library for a refused save', async () => {
  const { queryClient, getEntries } = cacheLibrary('saved', []);

  await applyReaderOutcome(queryClient, { write: saveWrite, error: new Error('not_found') });

  expect(getEntries()).toEqual([]);
});

it('marks a removed work as unsaved in the cached Library', async () => {
  const { queryClient, getEntries } = cacheLibrary('saved', [buildLibraryEntry()]);

  await applyReaderOutcome(queryClient, { write: createRemovalWrite(work.id), error: null });

  expect(getEntries()).toMatchObject([{ isSaved: false }]);
});

it('adds a work that was read to the cached recent list', async () => {
  const { queryClient, getEntries } = cacheLibrary('recent', []);

  await applyReaderOutcome(queryClient, { write: readWrite, error: null });

  expect(getEntries()).toMatchObject([{ workId: work.id }]);
});
