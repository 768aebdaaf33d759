import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/api/queryKeys';
import { useApi } from '@/providers/sessionProvider';

export function useContentFilters() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.contentFilters(),
    queryFn: ({ signal }) => api.get('/me/content-filters', { signal }),
    meta: { isPersisted: true },
  });
}
