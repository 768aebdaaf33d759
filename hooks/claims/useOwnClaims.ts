import {
  type InfiniteData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { flattenPages, pagination } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Claim, ClaimList, ClaimRole } from '@/lib/api/schema.gen';
import { useApi } from '@/providers/sessionProvider';

const LIST_QUERY_KEY = [...queryKeys.claims(), 'list'];

/** The claims against the user (`author`) or filed by them (`claimant`), newest first. */
export function useOwnClaims(role: ClaimRole) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...LIST_QUERY_KEY, role],
    queryFn: ({ pageParam: page, signal }) =>
      api.get('/me/claims', { params: { query: { role, page } }, signal }),
    select: (data) => flattenPages(data),
    staleTime: 0,
    meta: { isPersisted: true },
    ...pagination,
  });
}

/** Shows the copy from a cached list until the response arrives, so it also opens offline. */
export function useOwnClaim(claimId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery<Claim>({
    queryKey: queryKeys.claim(claimId),
    queryFn: ({ signal }) => api.get('/claims/{id}', { params: { path: { id: claimId } }, signal }),
    placeholderData: () =>
      queryClient
        .getQueriesData<InfiniteData<ClaimList>>({ queryKey: LIST_QUERY_KEY })
        .flatMap(([, data]) => flattenPages(data))
        .find(({ id }) => id === claimId),
    gcTime: 0,
  });
}
