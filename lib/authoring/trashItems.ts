import { addDays } from 'date-fns/addDays';

import type { TrashItem } from '@/lib/api/schema.gen';
import type { WriteOf } from '@/lib/sync/writes';

export const TRASH_RETENTION_DAYS = 30;

type TrashWrite = WriteOf<'deleteWork' | 'deleteChapter' | 'restoreWork' | 'restoreChapter'>;

/** Lays the deletions and restores that the server has not received over its trash. */
export function applyTrashWrites(
  serverItems: TrashItem[],
  writes: TrashWrite[],
  getWorkTitle: (workId: string) => string,
): TrashItem[] {
  return writes.reduce((items, write) => {
    const id = 'chapterId' in write ? write.chapterId : write.workId;
    const otherItems = items.filter((item) => item.id !== id);
    if (write.kind === 'restoreWork' || write.kind === 'restoreChapter') return otherItems;

    const item: TrashItem = {
      type: write.kind === 'deleteWork' ? 'work' : 'chapter',
      id,
      title: write.title,
      workId: write.workId,
      workTitle: getWorkTitle(write.workId),
      wordCount: write.wordCount,
      deletedAt: write.at,
      purgeAt: addDays(write.at, TRASH_RETENTION_DAYS).toISOString(),
    };
    return [item, ...otherItems];
  }, serverItems);
}
