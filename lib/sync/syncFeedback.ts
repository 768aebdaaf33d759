import type { QueryClient } from '@tanstack/react-query';

import { getErrorMessage } from '@/lib/api/errorMessage';
import { invalidateQueryKeys } from '@/lib/api/invalidateQueryKeys';
import { queryKeys } from '@/lib/api/queryKeys';
import { applyReaderOutcome } from '@/lib/library/writeOutcome';
import type { WriteOutcome } from '@/lib/sync/writeQueue';
import { isAuthoringWrite, isAutomaticWrite, type Write, type WriteKind } from '@/lib/sync/writes';
import { showToast } from '@/lib/toast';

const REFUSAL_MESSAGES: Record<WriteKind, string | null> = {
  createWork: 'Your new work wasn’t created.',
  updateWork: 'A change to your work wasn’t saved.',
  deleteWork: 'The work wasn’t deleted.',
  restoreWork: 'The work wasn’t restored.',
  orderChapters: 'The chapter order wasn’t saved.',
  deleteChapter: 'The chapter wasn’t deleted.',
  restoreChapter: 'The chapter wasn’t restored.',
  setSaved: 'Your Library wasn’t changed.',
  setRating: 'Your rating wasn’t saved.',
  // useReportOutcomes shows a toast that leads to the refused report.
  fileClaim: null,
  // The Reader shows its own state when a work stops being readable.
  saveProgress: null,
  recordRead: null,
};

/** Refetches, in the background, the queries that show an author's work as readers see it. */
export function invalidatePublicQueries(queryClient: QueryClient, workId: string) {
  const workKeys = [queryKeys.work(workId), queryKeys.publicationRecords(workId)];
  const listKeys = [queryKeys.author(), queryKeys.works(), queryKeys.search()];
  void invalidateQueryKeys(queryClient, workKeys);
  // A list's first fetch continues, or a backlog of writes would restart it once per write.
  for (const queryKey of listKeys) void queryClient.invalidateQueries({ queryKey });
}

/** Resolves once the queries on screen show the write's result. */
export async function handleWriteOutcome(queryClient: QueryClient, { write, error }: WriteOutcome) {
  const refusalMessage = REFUSAL_MESSAGES[write.kind];
  if (error && refusalMessage) {
    showToast(`${refusalMessage} ${getErrorMessage(error)}`, { tone: 'error' });
  }
  if (write.kind === 'fileClaim') {
    return invalidateQueryKeys(queryClient, [queryKeys.claims()]);
  }
  if (!isAuthoringWrite(write)) return applyReaderOutcome(queryClient, { write, error });
  invalidatePublicQueries(queryClient, write.workId);
  return invalidateQueryKeys(queryClient, [queryKeys.trash()]);
}

/** Tells the user about waiting writes once, and again only after a write has gone through. */
export function createDeferralNotice() {
  let hasShown = false;
  return {
    show(write: Write) {
      if (hasShown || isAutomaticWrite(write)) return;
      hasShown = true;
      showToast('Saved on this device. It will sync when Talewick is reachable.', {
        tone: 'pending',
      });
    },
    reset() {
      hasShown = false;
    },
  };
}
