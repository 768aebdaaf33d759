import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import { invalidateQueryKeys } from '@/lib/api/invalidateQueryKeys';
import { flattenPages } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';
import type { LibraryEntryList, LibraryView, WorkDetail } from '@/lib/api/schema.gen';
import type { WriteOutcome } from '@/lib/sync/writeQueue';
import { isAutomaticWrite, type Write } from '@/lib/sync/writes';

import { applySave, findUnlistedEntry } from './libraryWrites';
import { applyViewerWrite } from './pendingWrites';

type LibraryPages = InfiniteData<LibraryEntryList>;

const UNFILTERED_VIEWS: LibraryView[] = ['saved', 'recent'];

function applyToPages(data: LibraryPages, write: Write, view: LibraryView): LibraryPages {
  const addedEntry = findUnlistedEntry(flattenPages(data), write, view);
  const pages = data.pages.map((page, index) => {
    const items = addedEntry && index === 0 ? [addedEntry, ...page.items] : page.items;
    return { ...page, items: items.map((entry) => applySave(entry, write)) };
  });
  return { ...data, pages };
}

/** A query that is not on screen is not refetched, and the device can be offline by its next use. */
function applyToCache(queryClient: QueryClient, write: Write) {
  queryClient.setQueryData<WorkDetail>(
    queryKeys.work(write.workId),
    (work) => work && applyViewerWrite(work, write),
  );
  for (const view of UNFILTERED_VIEWS) {
    queryClient.setQueryData<LibraryPages>(
      queryKeys.library({ view, query: '' }),
      (data) => data && applyToPages(data, write, view),
    );
  }
}

function invalidateQuery(queryClient: QueryClient, queryKey: QueryKey, shouldRefetch: boolean) {
  return shouldRefetch
    ? invalidateQueryKeys(queryClient, [queryKey])
    : queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
}

/** Resolves once the cached work and Library show the result of a reader's write. */
export async function applyReaderOutcome(queryClient: QueryClient, { write, error }: WriteOutcome) {
  // Progress is sent every few seconds, and screens take it from the device's own record.
  const isProgress = write.kind === 'saveProgress';
  if (!error && !isProgress) applyToCache(queryClient, write);

  // A work lists all of its chapters, up to 1 MB: too much to refetch for each one that is read.
  const shouldRefetchWork = error !== null || !isAutomaticWrite(write);
  await Promise.all([
    invalidateQuery(queryClient, queryKeys.work(write.workId), shouldRefetchWork),
    invalidateQuery(queryClient, queryKeys.library(), !isProgress),
  ]);
}
