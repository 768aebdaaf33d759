import { useMutation } from '@tanstack/react-query';

import { useWipeIfSynced } from '@/hooks/account/useWipeIfSynced';
import { useSessionActions } from '@/providers/sessionProvider';

/** The device's data goes too, unless some of it has not reached the server yet. */
export function useSignOut() {
  const { signOut } = useSessionActions();
  const wipeIfSynced = useWipeIfSynced();

  return useMutation({
    async mutationFn() {
      await signOut();
      await wipeIfSynced();
    },
  });
}
