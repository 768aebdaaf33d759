import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { showToast } from '@/lib/toast';

import { getErrorMessage } from './errorMessage';
import { ApiError, isUnreachableError } from './errors';
import { queryKeys } from './queryKeys';

const STALE_TIME_MS = 30_000;
const SHORT_GC_TIME_MS = 5 * 60_000;
/** Queries that hold chapter bodies, or that multiply as the user types. */
const SHORT_LIVED_QUERY_KEYS = [queryKeys.chapter(), queryKeys.version(), queryKeys.search()];

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
    mutationMeta: { isSilent?: boolean };
  }
}

function showRetryToast(error: unknown, retry: () => Promise<unknown>) {
  // A failed retry reaches the cache's onError again, so its rejection needs no handling here.
  const onPress = () => void retry().catch(() => undefined);
  showToast(getErrorMessage(error), { tone: 'error', action: { label: 'Retry', onPress } });
}

/** A timeout is not retried: the user has already waited the whole 15 s. */
function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  if (failureCount > 0 || !(error instanceof ApiError)) return false;
  return error.kind === 'network' || error.status >= 500;
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // A collected query would also leave the persisted cache, which has its own size limit.
      queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: shouldRetryQuery },
      // Writes that may wait for a connection use the write queue; the others fail at once.
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        // Without data the screen shows its own error state.
        if (isUnreachableError(error) && query.isActive() && query.state.data !== undefined) {
          showRetryToast(error, () => queryClient.refetchQueries({ type: 'active', stale: true }));
        }
      },
    }),
    mutationCache: new MutationCache({
      onError(error, variables, _result, mutation) {
        if (isUnreachableError(error) && !mutation.meta?.isSilent) {
          showRetryToast(error, () => mutation.execute(variables));
        }
      },
    }),
  });
  for (const queryKey of SHORT_LIVED_QUERY_KEYS) {
    queryClient.setQueryDefaults(queryKey, { gcTime: SHORT_GC_TIME_MS });
  }
  return queryClient;
}
