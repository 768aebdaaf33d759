import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { usePendingWrites } from '@/hooks/sync/usePendingWrites';
import { useWriteSettled } from '@/hooks/sync/useWriteSettled';
import { showRefusalToast } from '@/lib/api/errorToast';
import {
  listRefusedReports,
  removeRefusedReport,
  storeRefusedReport,
  type UnsentReport,
} from '@/lib/claims/refusedReports';
import { getReportErrorMessage } from '@/lib/claims/reportError';
import { useSync } from '@/providers/syncProvider';

const queryKey = ['refusedReports'];

/** The reports that the server refused from the queue, then those that still wait in it. */
export function useUnsentReports(): UnsentReport[] {
  const { storage } = useSync();
  const queuedReports = usePendingWrites('fileClaim');
  const { data: refusedReports = [] } = useQuery({
    queryKey,
    queryFn: () => listRefusedReports(storage),
    networkMode: 'always',
  });
  // A refused report is stored before it leaves the queue.
  const refusedIds = new Set(refusedReports.map(({ claim }) => claim.id));
  return [...refusedReports, ...queuedReports.filter(({ claim }) => !refusedIds.has(claim.id))];
}

export function useKeepRefusedReports() {
  const { storage } = useSync();
  const queryClient = useQueryClient();
  useWriteSettled(async ({ write, error }) => {
    if (write.kind !== 'fileClaim' || !error) return;
    const { claim, subjectName } = write;
    const refusalMessage = getReportErrorMessage(error);
    await storeRefusedReport(storage, { claim, subjectName, refusalMessage });
    await queryClient.invalidateQueries({ queryKey });
  });
}

export function useDiscardRefusedReport() {
  const { storage } = useSync();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (claimId: string) => removeRefusedReport(storage, claimId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
    onError: showRefusalToast,
  }).mutate;
}
