import { useMutation, useQueryClient } from '@tanstack/react-query';

import { invalidateQueryKeys } from '@/lib/api/invalidateQueryKeys';
import { queryKeys } from '@/lib/api/queryKeys';
import type { AppealRequest } from '@/lib/api/schema.gen';
import { getClaimQueryKeys } from '@/lib/claims/claimQueries';
import { useApi } from '@/providers/sessionProvider';
import { useSync } from '@/providers/syncProvider';

/** Never queued: the server's clock decides whether the appeal is in time. */
export function useAppealClaim(claimId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { requestPull } = useSync();

  return useMutation({
    mutationFn: (body: AppealRequest) =>
      api.post('/claims/{id}/appeal', { params: { path: { id: claimId } }, body }),
    onSuccess: (claim) => queryClient.setQueryData(queryKeys.claim(claimId), claim),
    onSettled() {
      requestPull();
      void invalidateQueryKeys(queryClient, getClaimQueryKeys(claimId));
    },
    meta: { isSilent: true },
  });
}
