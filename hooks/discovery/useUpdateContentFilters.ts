import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import { showRefusalToast } from '@/lib/api/errorToast';
import { queryKeys } from '@/lib/api/queryKeys';
import type { ContentFilters, ContentFiltersPatch } from '@/lib/api/schema.gen';
import { invalidateDiscoveryResults } from '@/lib/discovery/invalidateResults';
import { useApi } from '@/providers/sessionProvider';

const mutationKey = queryKeys.contentFilters();

/** Returns `savedFilters` with the changes in flight applied, so a failed change undoes itself. */
export function useUpdateContentFilters(savedFilters: ContentFilters) {
  const api = useApi();
  const queryClient = useQueryClient();

  const { mutate: updateFilters } = useMutation({
    mutationKey,
    // A shared scope sends the changes one at a time, in the order in which they were made.
    scope: { id: 'contentFilters' },
    mutationFn: (body: ContentFiltersPatch) => api.patch('/me/content-filters', { body }),
    async onSuccess(filters) {
      await queryClient.cancelQueries({ queryKey: queryKeys.contentFilters() });
      queryClient.setQueryData(queryKeys.contentFilters(), filters);
      invalidateDiscoveryResults(queryClient);
    },
    onError: showRefusalToast,
  });
  const pendingPatches = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables as ContentFiltersPatch,
  });

  const filters = pendingPatches.reduce<ContentFilters>(
    (merged, patch) => ({ ...merged, ...patch }),
    savedFilters,
  );
  return { filters, updateFilters };
}
