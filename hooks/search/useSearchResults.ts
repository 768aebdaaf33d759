import { useInfiniteQuery } from '@tanstack/react-query';

import { pagination } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Category, SearchType } from '@/lib/api/schema.gen';
import { listUniqueItems } from '@/lib/discovery/uniqueItems';
import { useApi, useCurrentUser } from '@/providers/sessionProvider';

export type SearchParams = { q: string; type: SearchType; category?: Category };

/** Each set of parameters has its own query, so a late response never replaces newer results. */
export function useSearchResults(params: SearchParams) {
  const api = useApi();
  const { readingLanguages } = useCurrentUser();
  return useInfiniteQuery({
    queryKey: queryKeys.search({ ...params, readingLanguages }),
    queryFn: ({ pageParam: page, signal }) =>
      api.get('/search', { params: { query: { ...params, page } }, signal }),
    select: listUniqueItems,
    ...pagination,
  });
}
