import { useMutation } from '@tanstack/react-query';

import { showRefusalToast } from '@/lib/api/errorToast';
import { hasErrorCode } from '@/lib/api/errors';
import { useSessionActions } from '@/providers/sessionProvider';

export function useDeleteAccount() {
  const { deleteAccount } = useSessionActions();

  return useMutation({
    mutationFn: deleteAccount,
    onError(error) {
      // After a 401, Welcome says why the session ended.
      if (!hasErrorCode(error, 'unauthenticated')) showRefusalToast(error);
    },
  });
}
