import { useMutation } from '@tanstack/react-query';

import { useSessionActions } from '@/providers/sessionProvider';
import { useSync } from '@/providers/syncProvider';

/** The device's data goes too, unless some of it has not reached the server yet. */
export function useSignOut() {
  const { signOut } = useSessionActions();
  const sync = useSync();

  return useMutation({
    async mutationFn() {
      await signOut();
      await sync.wipeIfSynced();
    },
  });
}
