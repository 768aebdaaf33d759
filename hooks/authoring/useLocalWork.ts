import { useStore } from 'zustand';

import { useLoadStatus } from '@/hooks/authoring/useLocalWorks';
import { useSync } from '@/providers/syncProvider';

/** One of the author's works, with unsynced changes applied. A work in the trash is `missing`. */
export function useLocalWork(workId: string) {
  const work = useStore(useSync().localWorks.store, ({ works }) =>
    works.find(({ id }) => id === workId),
  );
  const { status, error, retry } = useLoadStatus(work !== undefined);

  if (status !== 'ready') return { status, work: undefined, error, retry };
  if (!work) return { status: 'missing' as const, work, error, retry };
  return { status, work, error, retry };
}
