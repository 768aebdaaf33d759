import { useMutation } from '@tanstack/react-query';

import { hasErrorCode } from '@/lib/api/errors';
import { showRefusalToast } from '@/lib/api/errorToast';
import { useSessionActions } from '@/providers/sessionProvider';

export function useDeleteAccount() {
  const { deleteAccount } = useSessionActions();

  return useMutation({
    mutationFn: deleteAccount,
    onError(error) {
      // After a 401, Welcome says whether the session expired or the account is deleted.
      if (!hasErrorCode(error, 'unauthenticated')) showRefusalToast(error);
    },
  });
}
