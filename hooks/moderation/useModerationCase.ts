import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/api/queryKeys';
import { useApi } from '@/providers/sessionProvider';

export function useModerationCase(claimId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.moderationClaim(claimId),
    queryFn: ({ signal }) =>
      api.get('/moderation/claims/{id}', { params: { path: { id: claimId } }, signal }),
    staleTime: 0,
  });
}

/** The text is evidence rather than reading, so it is neither stored nor counted as a read. */
export function useModerationChapter(claimId: string, chapterId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['moderationChapter', claimId, chapterId],
    queryFn: ({ signal }) =>
      api.get('/moderation/claims/{id}/chapters/{chapterId}', {
        params: { path: { id: claimId, chapterId } },
        signal,
      }),
    gcTime: 0,
  });
}
