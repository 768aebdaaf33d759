import { useMutation, useQueryClient } from '@tanstack/react-query';

import { invalidateQueryKeys } from '@/lib/api/invalidateQueryKeys';
import { queryKeys } from '@/lib/api/queryKeys';
import type { UserPatch } from '@/lib/api/schema.gen';
import { useApi, useSessionActions } from '@/providers/sessionProvider';

/** The queries that show the user's name or follow their reading languages. */
const PROFILE_DEPENDENT_KEYS = [
  queryKeys.works(),
  queryKeys.search(),
  queryKeys.author(),
  queryKeys.work(),
  queryKeys.library(),
];

export function useUpdateProfile(onError: (error: unknown) => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { setUser } = useSessionActions();

  return useMutation({
    mutationFn: async (body: UserPatch) => setUser(await api.patch('/me', { body })),
    onSuccess: () => void invalidateQueryKeys(queryClient, PROFILE_DEPENDENT_KEYS),
    onError,
  });
}
