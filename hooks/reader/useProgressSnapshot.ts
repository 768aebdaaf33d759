import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { queryKeys } from '@/lib/api/queryKeys';
import type { WorkDetail } from '@/lib/api/schema.gen';
import type { ReadingProgress } from '@/lib/reading/progress';

export type ProgressSnapshot = {
  serverProgress: ReadingProgress | null;
  /** When the server reported it, in milliseconds since the epoch. */
  fetchTime: number;
};

/** The server's progress as it was cached on mount. A later refetch does not change it. */
export function useProgressSnapshot(work: WorkDetail): ProgressSnapshot {
  const queryClient = useQueryClient();
  const [snapshot] = useState(() => ({
    serverProgress: work.viewer.progress,
    fetchTime: queryClient.getQueryState(queryKeys.work(work.id))?.dataUpdatedAt ?? 0,
  }));
  return snapshot;
}
