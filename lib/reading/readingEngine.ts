import type { ApiClient } from '@/lib/api/client';
import { createChapterApi } from '@/lib/downloads/chapterApi';
import { createChapterLoader } from '@/lib/downloads/chapterLoader';
import { createChapterStorage } from '@/lib/downloads/chapterStorage';
import { createDownloadManager } from '@/lib/downloads/downloadManager';
import type { SyncEngine } from '@/lib/sync/syncEngine';
import { showToast } from '@/lib/toast';

import { createProgressRecorder } from './progressRecorder';

export type ReadingEngine = ReturnType<typeof createReadingEngine>;

export function reportStorageError() {
  showToast('Your reading could not be saved on this device. Check that it has free space.', {
    tone: 'error',
  });
}

/** Everything that one account's reading keeps on the device. */
export function createReadingEngine({ database, queue }: SyncEngine, api: ApiClient) {
  const storage = createChapterStorage(database);
  const chapterApi = createChapterApi(api);
  return {
    storage,
    chapters: createChapterLoader(storage, chapterApi, reportStorageError),
    downloads: createDownloadManager(storage, chapterApi),
    progress: createProgressRecorder({
      database,
      enqueueWrite: queue.enqueue,
      onStorageError: reportStorageError,
    }),
  };
}
