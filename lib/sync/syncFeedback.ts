import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { getErrorMessage } from '@/lib/api/errorMessage';
import { queryKeys } from '@/lib/api/queryKeys';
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
  fileClaim: 'Your report wasn’t sent.',
  // The Reader shows its own state when a work stops being readable.
  saveProgress: null,
  recordRead: null,
};

/** The queries that screens lay a pending write over. */
function getOverlaidQueryKeys({ kind, workId }: Write): QueryKey[] {
  switch (kind) {
    case 'saveProgress':
    case 'recordRead':
    case 'setSaved':
    case 'setRating':
      return [queryKeys.library(), queryKeys.work(workId)];
    case 'fileClaim':
      return [queryKeys.claims()];
    default:
      return [queryKeys.trash()];
  }
}

/** Refetches, in the background, the queries that show an author's work as readers see it. */
export function invalidatePublicQueries(queryClient: QueryClient, workId: string) {
  const workKeys = [queryKeys.work(workId), queryKeys.publicationRecords(workId)];
  const listKeys = [queryKeys.author(), queryKeys.works(), queryKeys.search()];
  for (const queryKey of [...workKeys, ...listKeys]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Resolves once the queries on screen show the write's result. */
export async function handleWriteOutcome(queryClient: QueryClient, { write, error }: WriteOutcome) {
  const refusalMessage = REFUSAL_MESSAGES[write.kind];
  if (error && refusalMessage) {
    showToast(`${refusalMessage} ${getErrorMessage(error)}`, { tone: 'error' });
  }
  if (isAuthoringWrite(write)) invalidatePublicQueries(queryClient, write.workId);
  // Progress is sent every few seconds while reading, too often to refetch for.
  const refetchType = write.kind === 'saveProgress' ? 'none' : 'active';
  await Promise.all(
    getOverlaidQueryKeys(write).map((queryKey) =>
      queryClient.invalidateQueries({ queryKey, refetchType }),
    ),
  );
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
