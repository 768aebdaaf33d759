import { useMutation } from '@tanstack/react-query';

import { hasErrorCode } from '@/lib/api/errors';
import type { OnboardingRequest } from '@/lib/api/schema.gen';
import { useApi, useSessionActions } from '@/providers/sessionProvider';

export function useCompleteOnboarding(onError: (error: unknown) => void) {
  const api = useApi();
  const { setUser, refreshUser, endSession } = useSessionActions();

  return useMutation({
    async mutationFn(body: OnboardingRequest) {
      try {
        await setUser(await api.post('/me', { body }));
      } catch (error) {
        // The server has deleted the account.
        if (hasErrorCode(error, 'under_minimum_age')) return endSession('under_minimum_age');
        // The profile exists: an earlier response was lost, or another device finished first.
        if (hasErrorCode(error, 'invalid_transition')) return refreshUser();
        throw error;
      }
    },
    onError,
  });
}
