import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { WorkDetail } from '@/lib/api/schema.gen';
import { useReading } from '@/providers/readingProvider';

import { showDownloadError } from './showDownloadError';

export type WorkDownload = ReturnType<typeof useWorkDownload>;

type ChapterDownloadStatus = 'none' | 'downloading' | 'downloaded';
type WorkDownloadStatus = 'none' | 'partial' | 'downloading' | 'complete';

function getWorkStatus(statuses: ChapterDownloadStatus[]): WorkDownloadStatus {
  if (statuses.includes('downloading')) return 'downloading';
  if (!statuses.includes('downloaded')) return 'none';
  return statuses.includes('none') ? 'partial' : 'complete';
}

export function useWorkDownload(work: WorkDetail) {
  const { downloads } = useReading();
  const downloadedIds = useStore(downloads.store, (state) => state.downloadedIdsByWork[work.id]);
  const pendingIds = useStore(downloads.store, (state) => state.pendingIdsByWork[work.id]);

  useEffect(() => {
    downloads.loadWork(work.id).catch(showDownloadError);
  }, [downloads, work.id]);

  return useMemo(() => {
    function getChapterStatus(chapterId: string): ChapterDownloadStatus {
      if (downloadedIds?.has(chapterId)) return 'downloaded';
      return pendingIds?.has(chapterId) ? 'downloading' : 'none';
    }
    const statuses = work.chapters.map(({ id }) => getChapterStatus(id));

    return {
      status: getWorkStatus(statuses),
      downloadedCount: statuses.filter((status) => status === 'downloaded').length,
      totalCount: statuses.length,
      getChapterStatus,
      downloadWork: () => void downloads.downloadWork(work).catch(showDownloadError),
      downloadChapter: (chapterId: string) =>
        void downloads.downloadChapter(work, chapterId).catch(showDownloadError),
      cancelDownload: () => void downloads.cancelDownload(work.id).catch(showDownloadError),
      removeDownload: () => void downloads.removeWork(work.id).catch(showDownloadError),
      removeChapterDownload: (chapterId: string) =>
        void downloads.removeChapter(work.id, chapterId).catch(showDownloadError),
    };
  }, [downloads, work, downloadedIds, pendingIds]);
}
