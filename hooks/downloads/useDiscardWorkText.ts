import { useCallback } from 'react';

import { useReading } from '@/providers/readingProvider';

import { showDownloadError } from './showDownloadError';

/** Returns a function that deletes a work's cached and downloaded text from the device. */
export function useDiscardWorkText() {
  const { downloads } = useReading();
  return useCallback(
    (workId: string) => void downloads.removeWork(workId).catch(showDownloadError),
    [downloads],
  );
}
