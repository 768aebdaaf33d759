import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Refetches `query` even if it is fresh, unless it has been fetched since its screen mounted. */
export function useRefetchOnMount({ isFetchedAfterMount, refetch }: UseQueryResult) {
  useEffect(() => {
    if (!isFetchedAfterMount) void refetch({ cancelRefetch: false });
  }, [isFetchedAfterMount, refetch]);
}
