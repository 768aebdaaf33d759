import type { LibraryEntry } from '@/lib/api/schema.gen';
import { showToast } from '@/lib/toast';

import { useQueueWrite } from './useQueueWrite';

/** Returns a function that removes an entry from the Library and offers to undo that. */
export function useRemoveEntry(): (entry: LibraryEntry) => void {
  const queueWrite = useQueueWrite();

  async function removeEntry({ workId, availability }: LibraryEntry) {
    if (!(await queueWrite({ kind: 'setSaved', workId, isSaved: false }))) return;
    const undo = () => void queueWrite({ kind: 'setSaved', workId, isSaved: true });
    // The server would refuse to save an unavailable work again.
    const action = availability === 'available' ? { label: 'Undo', onPress: undo } : undefined;
    showToast('Removed from your Library.', { action });
  }

  return (entry) => void removeEntry(entry);
}
