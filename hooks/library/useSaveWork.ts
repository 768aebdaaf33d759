import type { WorkDetail } from '@/lib/api/schema.gen';
import {
  createLibraryEntry,
  createRemovalWrite,
  createSaveWrite,
} from '@/lib/library/libraryWrites';

import { useQueueWrite } from './useQueueWrite';

/** `work` comes from `useWork`, which applies the queued write at once. */
export function useSaveWork(work: WorkDetail) {
  const queueWrite = useQueueWrite();
  const { isSaved } = work.viewer;
  return {
    isSaved,
    toggleSaved: () =>
      void queueWrite(
        isSaved ? createRemovalWrite(work.id) : createSaveWrite(createLibraryEntry(work)),
      ),
  };
}
