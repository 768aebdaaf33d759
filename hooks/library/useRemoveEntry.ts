import type { LibraryEntry } from '@/lib/api/schema.gen';
import { createRemovalWrite, createSaveWrite } from '@/lib/library/libraryWrites';
import { showToast } from '@/lib/toast';

import { useQueueWrite } from './useQueueWrite';

/** Returns a function that removes an entry from the Library and offers to undo that. */
export function useRemoveEntry(): (entry: LibraryEntry) => void {
  const queueWrite = useQueueWrite();

  async function removeEntry(entry: LibraryEntry) {
    if (!(await queueWrite(createRemovalWrite(entry.workId)))) return;
    const undo = () => void queueWrite(createSaveWrite(entry));
    // The server would refuse to save an unavailable work again.
    const action =
      entry.availability === 'available' ? { label: 'Undo', onPress: undo } : undefined;
    showToast('Removed from your Library.', { action });
  }

  return (entry) => void removeEntry(entry);
}
