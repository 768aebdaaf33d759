import { useQuery } from '@tanstack/react-query';

import { useReading } from '@/providers/readingProvider';

import { showDownloadError } from './showDownloadError';

/** Reloads the stored sizes each time the screen opens. `data` is the cache's size in bytes. */
export function useDownloadSettings() {
  const { storage, downloads } = useReading();
  const query = useQuery({
    queryKey: ['cacheByteCount'],
    queryFn: async () => {
      await downloads.loadDownloads();
      return storage.getCacheByteCount();
    },
    networkMode: 'always',
    staleTime: 0,
  });

  const refetchAfter = (change: Promise<void>) =>
    void change.then(() => query.refetch(), showDownloadError);

  return {
    query,
    clearCache: () => refetchAfter(storage.clearCache()),
    removeDownload: (workId: string) => refetchAfter(downloads.removeWork(workId)),
  };
}
