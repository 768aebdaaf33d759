import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useLocalReadingByWork } from '@/hooks/reading/useLocalReading';
import { usePendingWrites } from '@/hooks/sync/usePendingWrites';
import { useDebouncedValue } from '@/hooks/ui/useDebouncedValue';
import { flattenPages } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';
import { buildLibraryEntries, type LibraryFilter } from '@/lib/library/entries';
import { useIsOnline } from '@/providers/connectivity';

import { useLibraryQuery } from './useLibraryQuery';

const FILTER_DELAY_MS = 300;

/**
 * The Library's rows for `filter`. Filtering runs on the device, so it is instant and works
 * offline; the server filters only when there are pages that the device has not loaded.
 */
export function useLibrary(filter: LibraryFilter) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const pendingWrites = usePendingWrites('setSaved', 'recordRead');
  const readingByWork = useLocalReadingByWork();

  const query = filter.query.trim();
  const fullList = useLibraryQuery({
    view: filter.view === 'recent' ? 'recent' : 'saved',
    query: '',
  });
  const isNarrowed = query !== '' || filter.view === 'new_chapters';
  const needsServerFilter = isNarrowed && isOnline && fullList.hasNextPage;
  const isQueryStable = useDebouncedValue(query, FILTER_DELAY_MS) === query;
  const narrowedList = useLibraryQuery(
    { view: filter.view, query },
    needsServerFilter && isQueryStable,
  );
  const list = needsServerFilter ? narrowedList : fullList;

  // The tab stays mounted, so returning to it is the moment to look for new chapters.
  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey: queryKeys.library(), type: 'active', stale: true } as const;
      void queryClient.refetchQueries(filters, { cancelRefetch: false });
    }, [queryClient]),
  );

  const entries = buildLibraryEntries(flattenPages(list.data ?? fullList.data), filter, {
    pendingWrites,
    readingByWork,
  });

  return {
    // An empty result is only known to be empty once the server has answered.
    data: list.data || entries.length > 0 ? entries : undefined,
    error: list.error,
    refetch: list.refetch,
    pagedQuery: list,
  };
}
