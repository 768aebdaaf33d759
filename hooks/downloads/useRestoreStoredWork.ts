import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryKeys } from '@/lib/api/queryKeys';
import { getRefusalCode } from '@/lib/api/refusal';
import { reportStorageError } from '@/lib/reading/readingEngine';
import { useReading } from '@/providers/readingProvider';

/** Fills the work's query from the copy stored with its text, which outlives the query cache. */
export function useRestoreStoredWork(workId: string) {
  const queryClient = useQueryClient();
  const { storage } = useReading();

  useEffect(() => {
    const queryKey = queryKeys.work(workId);
    if (queryClient.getQueryData(queryKey)) return;
    storage
      .readWork(workId)
      .then((work) => {
        const state = queryClient.getQueryState(queryKey);
        const isAnswered = state?.data !== undefined || getRefusalCode(state?.error);
        if (work && !isAnswered) queryClient.setQueryData(queryKey, work, { updatedAt: 0 });
      })
      .catch(reportStorageError);
  }, [queryClient, storage, workId]);
}
