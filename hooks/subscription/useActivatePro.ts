import { useMutation, useQueryClient } from '@tanstack/react-query';

import { isTransientError } from '@/lib/api/errors';
import { queryKeys } from '@/lib/api/queryKeys';
import { BillingError } from '@/lib/subscription/billingError';
import { showToast } from '@/lib/toast';
import { useServices } from '@/providers/servicesProvider';
import { useApi, useCurrentUser, useSessionActions } from '@/providers/sessionProvider';

type BillingAction = 'purchase' | 'restore';

/** Gets a receipt from the store, and has the server turn it into `proUntil`. */
export function useActivatePro() {
  const { billing } = useServices();
  const api = useApi();
  const user = useCurrentUser();
  const { setUser } = useSessionActions();
  const queryClient = useQueryClient();

  async function activatePro(action: BillingAction): Promise<string> {
    const { receipt } = await billing[action]();
    const { proUntil } = await api
      .post('/subscription/verify', { body: { receipt } })
      .catch((cause: unknown) => {
        throw isTransientError(cause) ? new BillingError('not_activated', { cause }) : cause;
      });
    // Restore also finds a subscription that has ended.
    if (new Date(proUntil) <= new Date()) throw new BillingError('expired');
    return proUntil;
  }

  return useMutation({
    mutationFn: activatePro,
    async onSuccess(proUntil) {
      await setUser({ ...user, proUntil });
      void queryClient.resetQueries({ queryKey: queryKeys.analytics() });
      showToast('Talewick Pro is on.', { tone: 'success' });
    },
  });
}
