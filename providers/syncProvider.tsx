import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import type { ApiClient } from '@/lib/api/client';
import { invalidateQueryKeys } from '@/lib/api/invalidateQueryKeys';
import { queryKeys } from '@/lib/api/queryKeys';
import { createSyncEngine, type SyncEngine } from '@/lib/sync/syncEngine';
import {
  createDeferralNotice,
  handleWriteOutcome,
  invalidatePublicQueries,
} from '@/lib/sync/syncFeedback';
import { showToast } from '@/lib/toast';
import { useIsOnline } from '@/providers/connectivity';
import { useSession } from '@/providers/sessionProvider';

/** Null while nobody is signed in. */
export const SyncEngineContext = createContext<SyncEngine | null>(null);

function createAccountEngine(accountId: string, api: ApiClient, queryClient: QueryClient) {
  const deferralNotice = createDeferralNotice();
  const engine = createSyncEngine({
    accountId,
    api,
    onWriteDeferred: deferralNotice.show,
    onSavedToTrash() {
      showToast('The chapter you wrote in is in the trash. Restore it there to get your text.');
      void invalidateQueryKeys(queryClient, [queryKeys.trash()]);
    },
    onPublicationChanged: (workId) => invalidatePublicQueries(queryClient, workId),
  });
  engine.queue.onSettled((outcome) => {
    deferralNotice.reset();
    return handleWriteOutcome(queryClient, outcome);
  });
  return engine;
}

/** Remounts with each account. Runs its engine while the device is online. */
export function SyncProvider({ children }: { children: ReactNode }) {
  const { user, api } = useSession();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [engine] = useState(() => user && createAccountEngine(user.id, api, queryClient));

  useEffect(() => {
    if (!engine) return;
    // The engine keeps both errors in its state, where the screens show them.
    engine.load().catch(() => {});
    if (isOnline) engine.resume();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') engine.saveOpenSessions().catch(() => {});
      else if (isOnline) engine.resume();
    });
    return () => {
      subscription.remove();
      engine.pause();
    };
  }, [engine, isOnline]);

  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}

export function useSync(): SyncEngine {
  const engine = useContext(SyncEngineContext);
  if (!engine) throw new Error('useSync requires a SyncProvider and a signed-in user.');
  return engine;
}
