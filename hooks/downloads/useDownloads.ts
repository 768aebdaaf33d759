import { useStore } from 'zustand';

import type { DownloadedWork } from '@/lib/downloads/chapterStorage';
import { useReading } from '@/providers/readingProvider';

const NO_DOWNLOADS: DownloadedWork[] = [];

export function useDownloads(): DownloadedWork[] {
  return useStore(useReading().downloads.store, (state) => state.downloads ?? NO_DOWNLOADS);
}
