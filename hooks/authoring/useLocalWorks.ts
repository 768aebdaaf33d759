import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { SyncEngineState } from '@/lib/sync/syncEngine';
import { useIsOnline } from '@/providers/connectivity';
import { useSync } from '@/providers/syncProvider';

type LoadStatus = 'loading' | 'error' | 'ready';

/** An empty result is final only once the server has been asked, or cannot be. */
function getLoadStatus(state: SyncEngineState, hasResult: boolean, isOnline: boolean): LoadStatus {
  if (state.isLoaded && (hasResult || state.hasPulled || !isOnline)) return 'ready';
  return state.error ? 'error' : 'loading';
}

export function useLoadStatus(hasResult: boolean) {
  const engine = useSync();
  const state = useStore(engine.store);
  const isOnline = useIsOnline();
  return {
    status: getLoadStatus(state, hasResult, isOnline),
    error: state.error,
    // The engine's state holds the error of a failed attempt.
    retry: () => engine.pullNow().catch(() => {}),
  };
}

/** The author's works, most recently changed first, with unsynced changes applied. */
export function useLocalWorks() {
  const { localWorks, subscribeToLocalWorks } = useSync();
  const works = useSyncExternalStore(
    subscribeToLocalWorks,
    () => localWorks.store.getState().works,
  );
  return { works, ...useLoadStatus(works.length > 0) };
}
