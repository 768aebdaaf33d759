import { useInfiniteQuery } from '@tanstack/react-query';

import { useDiscardWorkText } from '@/hooks/downloads/useDiscardWorkText';
import { pagination } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';
import type { LibraryFilter } from '@/lib/library/entries';
import { useApi } from '@/providers/sessionProvider';

const FILTERED_GC_TIME_MS = 60_000;

/** The server's pages of one Library view. Drops the stored text of each unavailable work. */
export function useLibraryQuery({ view, query }: LibraryFilter, isEnabled = true) {
  const api = useApi();
  const discardWorkText = useDiscardWorkText();
  const isFiltered = query !== '';

  return useInfiniteQuery({
    queryKey: queryKeys.library({ view, query }),
    async queryFn({ pageParam, signal }) {
      const params = { query: { view, q: query || undefined, page: pageParam } };
      const page = await api.get('/library', { params, signal });
      for (const { workId, availability } of page.items) {
        if (availability !== 'available') discardWorkText(workId);
      }
      return page;
    },
    ...pagination,
    enabled: isEnabled,
    meta: { isPersisted: !isFiltered },
    ...(isFiltered && { gcTime: FILTERED_GC_TIME_MS }),
  });
}
