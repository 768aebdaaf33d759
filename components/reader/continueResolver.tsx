import { router } from 'expo-router';
import { useEffect } from 'react';

import { useWorkReading } from '@/hooks/reading/useWorkReading';
import type { WorkDetail } from '@/lib/api/schema.gen';

import { ReaderSkeleton } from './readerSkeleton';

/** How long a refetch, which may bring another device's progress, can delay the cached target. */
const REFETCH_TIMEOUT_MS = 1200;

export function ContinueResolver({
  work,
  isWorkFetching,
}: {
  work: WorkDetail;
  isWorkFetching: boolean;
}) {
  const chapterId = useWorkReading(work).continueChapter?.id;

  useEffect(() => {
    const timer = setTimeout(
      () => router.setParams({ chapterId }),
      isWorkFetching ? REFETCH_TIMEOUT_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [chapterId, isWorkFetching]);

  return <ReaderSkeleton />;
}
