import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { getErrorMessage } from '@/lib/api/errorMessage';
import { queryKeys } from '@/lib/api/queryKeys';
import type { WriteOutcome } from '@/lib/sync/writeQueue';
import { isAutomaticWrite, type Write, type WriteKind } from '@/lib/sync/writes';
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

function getAffectedQueryKeys({ kind, workId }: Write): QueryKey[] {
  switch (kind) {
    case 'saveProgress':
    case 'recordRead':
    case 'setSaved':
    case 'setRating':
      return [queryKeys.library(), queryKeys.work(workId)];
    case 'fileClaim':
      return [queryKeys.claims()];
    case 'createWork':
      return [];
    default:
      return [queryKeys.trash(), ...getPublicQueryKeys(workId)];
  }
}

/** The queries that show a work as readers see it. */
export function getPublicQueryKeys(workId: string): QueryKey[] {
  return [queryKeys.work(workId), queryKeys.publicationRecords(workId), queryKeys.author()];
}

/** Resolves once the queries on screen show the write's result. */
export async function handleWriteOutcome(queryClient: QueryClient, { write, error }: WriteOutcome) {
  const refusalMessage = REFUSAL_MESSAGES[write.kind];
  if (error && refusalMessage) {
    showToast(`${refusalMessage} ${getErrorMessage(error)}`, { tone: 'error' });
  }
  // Progress is sent every few seconds while reading, too often to refetch for.
  const refetchType = write.kind === 'saveProgress' ? 'none' : 'active';
  await Promise.all(
    getAffectedQueryKeys(write).map((queryKey) =>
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
