import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { LONG_TIMEOUT_MS } from '@/lib/api/client';
import { showRefusalToast } from '@/lib/api/errorToast';
import { useApi, useSessionActions } from '@/providers/sessionProvider';
import { useSync } from '@/providers/syncProvider';

export function useDeleteAccount() {
  const api = useApi();
  const { endSession } = useSessionActions();
  const sync = useSync();

  return useMutation({
    async mutationFn() {
      await api.delete('/me', { timeoutMs: LONG_TIMEOUT_MS });
      // Ending the session first unmounts everything that could write to the device again.
      await endSession('account_deleted');
      await sync.wipe();
      // The cache holds the user's covers, and cannot be cleared for one account only.
      await Image.clearDiskCache();
    },
    onError: showRefusalToast,
  });
}
