import type { InvalidateOptions, QueryClient, QueryKey } from '@tanstack/react-query';

/** Resolves once the active queries under each key have refetched or failed. */
export async function invalidateQueryKeys(
  queryClient: QueryClient,
  keys: QueryKey[],
  options?: InvalidateOptions,
): Promise<void> {
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey }, options)));
}
