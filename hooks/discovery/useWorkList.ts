import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { pagination } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Category, Completion, Language, WorkListOrder } from '@/lib/api/schema.gen';
import { listUniqueItems } from '@/lib/discovery/uniqueItems';
import { useApi, useCurrentUser } from '@/providers/sessionProvider';

import { useRefreshPages } from './useRefreshPages';

export type WorkListFilters = { lang?: Language; completion?: Completion };
export type WorkListParams = WorkListFilters & { list: WorkListOrder; category?: Category };

export function useWorkList({ list, category, lang, completion }: WorkListParams) {
  const api = useApi();
  const { readingLanguages } = useCurrentUser();
  // The server applies the reading languages. They are in the key so that a change reloads the list.
  const queryKey = useMemo(
    () => queryKeys.works({ list, category, lang, completion, readingLanguages }),
    [list, category, lang, completion, readingLanguages],
  );

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: page, signal }) =>
      api.get('/works', { params: { query: { list, category, lang, completion, page } }, signal }),
    select: listUniqueItems,
    ...pagination,
  });
  return { query, refreshList: useRefreshPages(queryKey) };
}
