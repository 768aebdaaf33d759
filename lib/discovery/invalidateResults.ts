import type { QueryClient } from '@tanstack/react-query';

import { invalidateQueryKeys } from '@/lib/api/invalidateQueryKeys';
import { queryKeys } from '@/lib/api/queryKeys';

/** Reloads Discover and Search after a content filter changed. */
export function invalidateDiscoveryResults(queryClient: QueryClient): void {
  for (const queryKey of [queryKeys.works(), queryKeys.search()]) {
    // An invalidated list would show the newly hidden works again while it reloads.
    queryClient.removeQueries({ queryKey, type: 'inactive' });
    void invalidateQueryKeys(queryClient, [queryKey]);
  }
}
