import { useQueueWrite } from '@/hooks/library/useQueueWrite';
import { useWorkReading } from '@/hooks/reading/useWorkReading';
import type { WorkDetail } from '@/lib/api/schema.gen';

export type RatingRestriction = 'own_work' | 'not_opened';

/** `work` comes from `useWork`, which applies the queued write at once. */
export function useRateWork(work: WorkDetail) {
  const queueWrite = useQueueWrite();
  const { readChapterIds } = useWorkReading(work);

  function getRestriction(): RatingRestriction | null {
    if (work.viewer.isAuthor) return 'own_work';
    // A read made offline counts: the queue sends it before the rating.
    return work.viewer.canRate || readChapterIds.size > 0 ? null : 'not_opened';
  }

  return {
    restriction: getRestriction(),
    /** Null removes the rating. Resolves to whether the device stored the change. */
    setRating: (stars: number | null) => queueWrite({ kind: 'setRating', workId: work.id, stars }),
  };
}
