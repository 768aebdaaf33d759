import { useState } from 'react';

import type { LocalChapter, LocalWork } from '@/lib/sync/types';

export type OpenChapter = { work: LocalWork; chapter: LocalChapter; isInTrash: boolean };

/**
 * Finds `chapterId` in `work`. When another device moves it to the trash, the last known chapter
 * is returned, so that the editor stays open while the author types.
 */
export function useOpenChapter(work: LocalWork | undefined, chapterId: string): OpenChapter | null {
  const [lastKnown, setLastKnown] = useState<OpenChapter | null>(null);
  const chapter = work?.chapters.find(({ id }) => id === chapterId);

  if (work && chapter) {
    const current = { work, chapter, isInTrash: false };
    if (lastKnown?.work !== work || lastKnown.chapter !== chapter) setLastKnown(current);
    return current;
  }
  return lastKnown?.chapter.id === chapterId ? { ...lastKnown, isInTrash: true } : null;
}
