import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/api/queryKeys';
import { useApi } from '@/providers/sessionProvider';

export type WindowDays = 7 | 30 | 90;

/** Without `workId`, the report covers all the author's works. */
export function useAnalytics(workId: string | undefined, windowDays: WindowDays) {
  const api = useApi();
  const query = { windowDays };
  return useQuery({
    queryKey: queryKeys.analytics({ workId, windowDays }),
    queryFn: ({ signal }) =>
      workId === undefined
        ? api.get('/me/analytics', { params: { query }, signal })
        : api.get('/works/{id}/analytics', { params: { path: { id: workId }, query }, signal }),
    meta: { isPersisted: true },
  });
}
