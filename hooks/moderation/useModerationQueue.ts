import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useRefreshPages } from '@/hooks/discovery/useRefreshPages';
import { pagination } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';
import type { ModerationQueue, ModerationQueueFilter } from '@/lib/api/schema.gen';
import { useApi } from '@/providers/sessionProvider';

export type QueueTab = ModerationQueueFilter | 'all';
export type QueueCounts = Pick<ModerationQueue, 'claimCount' | 'appealCount'>;

export function useModerationQueue(tab: QueueTab) {
  const api = useApi();
  const queryKey = useMemo(() => [...queryKeys.moderationQueue(), tab], [tab]);
  const queue = tab === 'all' ? undefined : tab;
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: page, signal }) =>
      api.get('/moderation/claims', { params: { query: { queue, page } }, signal }),
    staleTime: 0,
    ...pagination,
  });

  // The counts are the same for every tab, so they stay while another tab loads.
  const [counts, setCounts] = useState<QueueCounts>();
  const newestPage = query.data?.pages.at(-1);
  if (newestPage && newestPage !== counts) setCounts(newestPage);

  return { query, counts, refreshQueue: useRefreshPages(queryKey) };
}
