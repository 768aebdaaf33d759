import type { InvalidateOptions, QueryClient, QueryKey } from '@tanstack/react-query';

/** `invalidateQueries` restarts a running fetch only if its query has data. */
function cancelFirstFetches(queryClient: QueryClient, queryKey: QueryKey) {
  void queryClient.cancelQueries({
    queryKey,
    type: 'active',
    predicate: (query) => query.state.data === undefined,
  });
}

/**
 * Resolves once the active queries under each key have refetched or failed. A running fetch can
 * return the state from before the change, so it restarts unless `cancelRefetch` is false.
 */
export async function invalidateQueryKeys(
  queryClient: QueryClient,
  keys: QueryKey[],
  { cancelRefetch = true }: Pick<InvalidateOptions, 'cancelRefetch'> = {},
): Promise<void> {
  await Promise.all(
    keys.map((queryKey) => {
      if (cancelRefetch) cancelFirstFetches(queryClient, queryKey);
      return queryClient.invalidateQueries({ queryKey }, { cancelRefetch });
    }),
  );
}
