import { useMutation, useQueryClient } from '@tanstack/react-query';

import { showRefusalToast } from '@/lib/api/errorToast';
import { invalidateQueryKeys } from '@/lib/api/invalidateQueryKeys';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Author } from '@/lib/api/schema.gen';
import { invalidateDiscoveryResults } from '@/lib/discovery/invalidateResults';
import { showToast } from '@/lib/toast';
import { useApi } from '@/providers/sessionProvider';

import { useContentFilters } from './useContentFilters';

/** Blocks and unblocks `author`, and reports the outcome in a toast. Both need a connection. */
export function useAuthorBlock(author: Author) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { data: filters } = useContentFilters();

  const { mutate: setBlocked, isPending } = useMutation({
    mutationFn(shouldBlock: boolean) {
      const params = { path: { id: author.id } };
      return shouldBlock
        ? api.put('/me/blocked-authors/{id}', { params })
        : api.delete('/me/blocked-authors/{id}', { params });
    },
    async onSuccess(_response, isNowBlocked) {
      invalidateDiscoveryResults(queryClient);
      await invalidateQueryKeys(queryClient, [queryKeys.contentFilters()]);
      showToast(`${author.displayName} is ${isNowBlocked ? 'blocked' : 'unblocked'}.`, {
        action: { label: 'Undo', onPress: () => setBlocked(!isNowBlocked) },
      });
    },
    onError: showRefusalToast,
  });

  return {
    isBlocked: filters?.blockedAuthors.some(({ id }) => id === author.id) ?? false,
    isPending,
    block: () => setBlocked(true),
    unblock: () => setBlocked(false),
  };
}
