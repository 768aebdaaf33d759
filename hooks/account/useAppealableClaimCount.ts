import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/api/queryKeys';
import { useApi } from '@/providers/sessionProvider';

/** Counts the takedowns that the user can still appeal, among their newest page of claims. */
export function useAppealableClaimCount(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [...queryKeys.claims(), 'appealableCount'],
    async queryFn({ signal }) {
      const { items } = await api.get('/me/claims', {
        params: { query: { role: 'author' } },
        signal,
      });
      return items.filter((claim) => claim.appealDeadline !== null).length;
    },
  });
  return data ?? 0;
}
