import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useWipeIfSynced } from '@/hooks/account/useWipeIfSynced';
import { useSession, useSessionActions } from '@/providers/sessionProvider';

/** Ends the session. The account may still exist, so the device is wiped only if fully synced. */
export function useUnconfirmedDeletion() {
  const { isDeletionUnconfirmed } = useSession();
  const { endSession } = useSessionActions();
  const wipeIfSynced = useWipeIfSynced();

  const { mutate: leaveAccount } = useMutation({
    async mutationFn() {
      await endSession('deletion_unconfirmed');
      await wipeIfSynced();
    },
  });

  useEffect(() => {
    if (isDeletionUnconfirmed) leaveAccount();
  }, [isDeletionUnconfirmed, leaveAccount]);
}
