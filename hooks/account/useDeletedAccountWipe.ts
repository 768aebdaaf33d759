import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect } from 'react';

import { showToast } from '@/lib/toast';
import { useSession, useSessionActions } from '@/providers/sessionProvider';
import { useSync } from '@/providers/syncProvider';

const FAILURE_MESSAGE = 'Some of your data is still on this device. Remove the app to clear it.';

/** Ends the session and wipes the account's device data once the server has deleted the account. */
export function useDeletedAccountWipe() {
  const { isAccountDeleted } = useSession();
  const { endSession } = useSessionActions();
  const sync = useSync();

  const { mutate: wipeAccount } = useMutation({
    async mutationFn() {
      // Ending the session first unmounts everything that could write to the device again.
      await endSession('account_deleted');
      await sync.wipe();
      // The cache holds the user's covers, and cannot be cleared for one account only.
      await Image.clearDiskCache();
    },
    onError: () => showToast(FAILURE_MESSAGE, { tone: 'error' }),
  });

  useEffect(() => {
    if (isAccountDeleted) wipeAccount();
  }, [isAccountDeleted, wipeAccount]);
}
