import { useQueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/**
 * Keeps the infinite query at `queryKey`, which must be memoized, fresh. Returns the function for
 * pull to refresh, which drops the later pages instead of requesting each of them again.
 */
export function useRefreshPages(queryKey: QueryKey): () => Promise<void> {
  const queryClient = useQueryClient();

  // Tabs stay mounted, so React Query's refetch on mount does not cover a return to one. A list
  // with several pages is left alone, because new items would shift the rows on screen.
  useFocusEffect(
    useCallback(() => {
      if (queryClient.getQueryData<InfiniteData<unknown>>(queryKey)?.pages.length !== 1) return;
      void queryClient.refetchQueries({ queryKey, stale: true }, { cancelRefetch: false });
    }, [queryClient, queryKey]),
  );

  return () => {
    queryClient.setQueryData<InfiniteData<unknown>>(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
    return queryClient.refetchQueries({ queryKey });
  };
}
