import { useMutation } from '@tanstack/react-query';

import { useApi, useSessionActions } from '@/providers/sessionProvider';

export function useRequestEmailCode(onSent: (email: string) => void) {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) => api.post('/auth/email/code', { body: { email } }),
    onSuccess: (_result, email) => onSent(email),
  });
}

export function useVerifyEmailCode(email: string) {
  const api = useApi();
  const { startSession } = useSessionActions();
  return useMutation({
    mutationFn: async (code: string) =>
      startSession(await api.post('/auth/email/verify', { body: { email, code } })),
  });
}
