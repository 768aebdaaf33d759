import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useWriteSettled } from '@/hooks/sync/useWriteSettled';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { invalidateQueryKeys } from '@/lib/api/invalidateQueryKeys';
import { storeRefusedReport } from '@/lib/claims/refusedReports';
import { showToast } from '@/lib/toast';
import { useSync } from '@/providers/syncProvider';

import { REFUSED_REPORTS_QUERY_KEY } from './useUnsentReports';

const REFUSAL_MESSAGES = {
  claim_already_open: 'You’ve already reported this, and that report is still open.',
  forbidden: 'You can’t report yourself or your own work.',
  not_found: 'What you’re reporting is no longer available.',
};

const VIEW_ACTION = { label: 'View', onPress: () => router.navigate('/claims?role=claimant') };

/** Announces the server's response to each queued report, and stores a refused one. */
export function useReportOutcomes() {
  const { storage } = useSync();
  const queryClient = useQueryClient();

  useWriteSettled(async ({ write, error }) => {
    if (write.kind !== 'fileClaim') return;
    if (!error) {
      showToast('Report sent. A moderator will review it.', {
        tone: 'success',
        action: VIEW_ACTION,
      });
      return;
    }
    const { claim, subjectName } = write;
    const refusalMessage = getErrorMessage(error, REFUSAL_MESSAGES);
    showToast(`Your report wasn’t sent. ${refusalMessage}`, { tone: 'error', action: VIEW_ACTION });
    await storeRefusedReport(storage, { claim, subjectName, refusalMessage });
    await invalidateQueryKeys(queryClient, [REFUSED_REPORTS_QUERY_KEY]);
  });
}
