import { useEffect, useEffectEvent } from 'react';

import type { WorkDetail } from '@/lib/api/schema.gen';
import { selectNewestProgress, type ReadingProgress } from '@/lib/reading/progress';
import { useReading } from '@/providers/readingProvider';

/** Calls `listener` when a refetch of `work` brings progress newer than any that this device knows. */
export function useRemoteProgress(
  work: WorkDetail,
  openingProgress: ReadingProgress | null,
  listener: (progress: ReadingProgress) => void,
) {
  const { progress: recorder } = useReading();
  const remote = work.viewer.progress;

  const reportIfNewer = useEffectEvent(() => {
    const known = selectNewestProgress(recorder.getRecord(work.id)?.progress, openingProgress);
    if (remote && selectNewestProgress(known, remote) !== known) listener(remote);
  });

  useEffect(() => reportIfNewer(), [remote?.updatedAt]);
}
