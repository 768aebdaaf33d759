import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useReading } from '@/providers/readingProvider';
import { useSession, useSessionActions } from '@/providers/sessionProvider';
import { useSync } from '@/providers/syncProvider';

/** Ends the session. The account may still exist, so the device is wiped only if fully synced. */
export function useUnconfirmedDeletion() {
  const { isDeletionUnconfirmed } = useSession();
  const { endSession } = useSessionActions();
  const sync = useSync();
  const { progress } = useReading();

  const { mutate: leaveAccount } = useMutation({
    async mutationFn() {
      await endSession('deletion_unconfirmed');
      if (!(await progress.hasUnqueuedProgress())) await sync.wipeIfSynced();
    },
  });

  useEffect(() => {
    if (isDeletionUnconfirmed) leaveAccount();
  }, [isDeletionUnconfirmed, leaveAccount]);
}
