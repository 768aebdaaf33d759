import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useWorkReading } from '@/hooks/reading/useWorkReading';
import { useRefetchOnMount } from '@/hooks/work/useRefetchOnMount';
import type { WorkDetail } from '@/lib/api/schema.gen';
import type { ReaderEntry } from '@/lib/reader/readerEntry';
import { useIsOnline } from '@/providers/connectivity';

import { ReaderSkeleton } from './readerSkeleton';

/** How long the refetch can delay the cached target. */
const REFETCH_TIMEOUT_MS = 1200;

type ContinueResolverProps = {
  work: WorkDetail;
  workQuery: UseQueryResult<WorkDetail>;
  onResolve: (entry: ReaderEntry) => void;
};

/** Refetches the work first, because even a fresh cache entry can lack another device's progress. */
export function ContinueResolver({ work, workQuery, onResolve }: ContinueResolverProps) {
  const { isFetching, isFetchedAfterMount } = workQuery;
  const chapterId = useWorkReading(work).continueChapter?.id;
  const isAwaitingServer = useIsOnline() && (isFetching || !isFetchedAfterMount);

  useRefetchOnMount(workQuery);

  const openTarget = useEffectEvent(() => {
    if (!chapterId) return;
    // The refetch can finish before the Reader mounts, which must not count its progress as known.
    onResolve({ chapterId, serverProgress: work.viewer.progress });
    router.setParams({ chapterId });
  });

  useEffect(() => {
    const delay = isAwaitingServer ? REFETCH_TIMEOUT_MS : 0;
    const timer = setTimeout(() => openTarget(), delay);
    return () => clearTimeout(timer);
  }, [chapterId, isAwaitingServer]);

  return <ReaderSkeleton />;
}
