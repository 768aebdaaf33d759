import type { WorkDetail } from '@/lib/api/schema.gen';

import { useQueueWrite } from './useQueueWrite';

/** `work` comes from `useWork`, which applies the queued write at once. */
export function useSaveWork(work: WorkDetail) {
  const queueWrite = useQueueWrite();
  const { isSaved } = work.viewer;
  return {
    isSaved,
    toggleSaved: () => void queueWrite({ kind: 'setSaved', workId: work.id, isSaved: !isSaved }),
  };
}
