import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useLoadStatus } from '@/hooks/authoring/useLocalWorks';
import { useSync } from '@/providers/syncProvider';

/** One of the author's works, with unsynced changes applied. A work in the trash is `missing`. */
export function useLocalWork(workId: string) {
  const engine = useSync();
  const storedWork = useSyncExternalStore(engine.subscribeToLocalWorks, () =>
    engine.localWorks.store.getState().works.find(({ id }) => id === workId),
  );
  const blankWork = useStore(engine.blankWork.store, ({ work }) =>
    work?.id === workId ? work : undefined,
  );
  const work = storedWork ?? blankWork;
  const { status, error, retry } = useLoadStatus(work !== undefined);

  if (status !== 'ready') return { status, work: undefined, error, retry };
  if (!work) return { status: 'missing' as const, work, error, retry };
  return { status, work, error, retry };
}
