import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useRestoreStoredWork } from '@/hooks/downloads/useRestoreStoredWork';
import { usePendingWrites } from '@/hooks/sync/usePendingWrites';
import { queryKeys } from '@/lib/api/queryKeys';
import { getRefusalCode } from '@/lib/api/refusal';
import type { WorkDetail } from '@/lib/api/schema.gen';
import { createWorkQuery } from '@/lib/api/workQuery';
import { applyPendingWrites } from '@/lib/library/pendingWrites';
import { useApi } from '@/providers/sessionProvider';

/** A work as readers see it, with the saves and ratings that are still queued applied. */
export function useWork(workId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const pendingWrites = usePendingWrites('setSaved', 'setRating');
  useRestoreStoredWork(workId);

  const query = useQuery({
    ...createWorkQuery(api, workId),
    select: useCallback(
      (work: WorkDetail) => applyPendingWrites(work, pendingWrites),
      [pendingWrites],
    ),
  });

  // React Query keeps data after an error, so a later network error would show the work again.
  const holdsRefusedWork = query.data !== undefined && getRefusalCode(query.error) !== undefined;
  useEffect(() => {
    if (!holdsRefusedWork) return;
    const cachedQuery = queryClient.getQueryCache().find({ queryKey: queryKeys.work(workId) });
    cachedQuery?.setState({ data: undefined });
  }, [holdsRefusedWork, queryClient, workId]);

  return query;
}
