import { useCallback, useContext, useSyncExternalStore } from 'react';

import { isAutomaticWrite } from '@/lib/sync/writes';
import { SyncEngineContext } from '@/providers/syncProvider';

/** Counts the drafts and the user's queued writes that exist only on this device. */
export function useUnsyncedCount(): number {
  const engine = useContext(SyncEngineContext);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromDrafts = engine?.drafts.store.subscribe(onChange);
      const unsubscribeFromQueue = engine?.queue.store.subscribe(onChange);
      return () => {
        unsubscribeFromDrafts?.();
        unsubscribeFromQueue?.();
      };
    },
    [engine],
  );

  return useSyncExternalStore(subscribe, () => {
    if (!engine) return 0;
    const writes = engine.queue.getPendingWrites().filter((write) => !isAutomaticWrite(write));
    return engine.drafts.getSummaries().length + writes.length + engine.queue.getSkippedCount();
  });
}
