import { useMemo } from 'react';
import { useStore } from 'zustand';

import { usePendingWrites } from '@/hooks/sync/usePendingWrites';
import type { WorkDetail } from '@/lib/api/schema.gen';
import { findContinueChapter, findFurthestChapter } from '@/lib/reading/continueTarget';
import { selectNewestProgress, type ReadingProgress } from '@/lib/reading/progress';
import { useReading } from '@/providers/readingProvider';

/** Merges the server's reading state for `work` with this device's. */
export function useWorkReading(work: WorkDetail | undefined) {
  const record = useStore(
    useReading().progress.store,
    (state) => work && state.recordsByWork[work.id],
  );
  const pendingReads = usePendingWrites('recordRead');
  const localReadIds = record?.readChapterIds;

  const readChapterIds = useMemo<ReadonlySet<string>>(() => {
    const pendingIds = pendingReads
      .filter(({ workId }) => workId === work?.id)
      .map(({ chapterId }) => chapterId);
    return new Set([
      ...(work?.viewer.readChapterIds ?? []),
      ...(localReadIds ?? []),
      ...pendingIds,
    ]);
  }, [work, localReadIds, pendingReads]);

  const chapters = work?.chapters ?? [];
  const progress: ReadingProgress | null = selectNewestProgress(
    record?.progress,
    work?.viewer.progress,
  );
  const continueChapter = findContinueChapter(chapters, progress);
  const furthestChapter = findFurthestChapter(chapters, readChapterIds, continueChapter);
  return { progress, readChapterIds, continueChapter, furthestChapter };
}
