import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { pagination } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';
import type { AuthorProfile } from '@/lib/api/schema.gen';
import { useApi } from '@/providers/sessionProvider';

import { useRefreshPages } from './useRefreshPages';

function mergeProfilePages({ pages }: InfiniteData<AuthorProfile>) {
  const [author] = pages;
  return author && { author, works: pages.flatMap((page) => page.works.items) };
}

export function useAuthorProfile(handle: string) {
  const api = useApi();
  const queryKey = useMemo(() => queryKeys.author(handle), [handle]);

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: page, signal }) =>
      api.get('/authors/{handle}', { params: { path: { handle }, query: { page } }, signal }),
    initialPageParam: pagination.initialPageParam,
    getNextPageParam: (profile) => pagination.getNextPageParam(profile.works),
    select: mergeProfilePages,
    meta: { isPersisted: true },
  });
  return { query, refreshProfile: useRefreshPages(queryKey) };
}
