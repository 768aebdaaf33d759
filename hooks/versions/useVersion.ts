import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/api/queryKeys';
import { useApi } from '@/providers/sessionProvider';

const CACHE_DURATION_MS = 60_000;

export function useVersion(chapterId: string, versionId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.version(chapterId, versionId),
    queryFn: ({ signal }) =>
      api.get('/chapters/{id}/versions/{versionId}', {
        params: { path: { id: chapterId, versionId } },
        signal,
      }),
    // A version never changes, and each one holds a whole chapter in memory.
    staleTime: Infinity,
    gcTime: CACHE_DURATION_MS,
  });
}
