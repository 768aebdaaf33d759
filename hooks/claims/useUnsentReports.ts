import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { usePendingWrites } from '@/hooks/sync/usePendingWrites';
import { showRefusalToast } from '@/lib/api/errorToast';
import { invalidateQueryKeys } from '@/lib/api/invalidateQueryKeys';
import {
  listRefusedReports,
  removeRefusedReport,
  type UnsentReport,
} from '@/lib/claims/refusedReports';
import { useSync } from '@/providers/syncProvider';

export const REFUSED_REPORTS_QUERY_KEY = ['refusedReports'];

export function useRefusedReports() {
  const { storage } = useSync();
  return useQuery({
    queryKey: REFUSED_REPORTS_QUERY_KEY,
    queryFn: () => listRefusedReports(storage),
    networkMode: 'always',
  });
}

/** The reports that the server refused from the queue, then those that still wait in it. */
export function useUnsentReports(): UnsentReport[] {
  const queuedReports = usePendingWrites('fileClaim');
  const { data: refusedReports = [] } = useRefusedReports();
  // A refused report is stored before it leaves the queue.
  const refusedIds = new Set(refusedReports.map(({ claim }) => claim.id));
  return [...refusedReports, ...queuedReports.filter(({ claim }) => !refusedIds.has(claim.id))];
}

export function useDiscardRefusedReport() {
  const { storage } = useSync();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (claimId: string) => removeRefusedReport(storage, claimId),
    onSuccess: () => invalidateQueryKeys(queryClient, [REFUSED_REPORTS_QUERY_KEY]),
    onError: showRefusalToast,
  }).mutate;
}
