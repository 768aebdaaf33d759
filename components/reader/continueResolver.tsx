import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useWorkReading } from '@/hooks/reading/useWorkReading';
import { useRefetchOnMount } from '@/hooks/work/useRefetchOnMount';
import type { WorkDetail } from '@/lib/api/schema.gen';
import { useIsOnline } from '@/providers/connectivity';

import { ReaderSkeleton } from './readerSkeleton';

/** How long the refetch can delay the cached target. */
const REFETCH_TIMEOUT_MS = 1200;

type ContinueResolverProps = { work: WorkDetail; workQuery: UseQueryResult<WorkDetail> };

/** Refetches the work first, because even a fresh cache entry can lack another device's progress. */
export function ContinueResolver({ work, workQuery }: ContinueResolverProps) {
  const { isFetching, isFetchedAfterMount } = workQuery;
  const chapterId = useWorkReading(work).continueChapter?.id;
  const isAwaitingServer = useIsOnline() && (isFetching || !isFetchedAfterMount);

  useRefetchOnMount(workQuery);

  useEffect(() => {
    const delay = isAwaitingServer ? REFETCH_TIMEOUT_MS : 0;
    const timer = setTimeout(() => router.setParams({ chapterId }), delay);
    return () => clearTimeout(timer);
  }, [chapterId, isAwaitingServer]);

  return <ReaderSkeleton />;
}
