import { randomUUID } from 'node:crypto';

import { createChapterApi } from '@/lib/downloads/chapterApi';
import { createChapterLoader } from '@/lib/downloads/chapterLoader';
import { createChapterStorage } from '@/lib/downloads/chapterStorage';
import { createDownloadManager } from '@/lib/downloads/downloadManager';
import { openAccountDatabase } from '@/lib/storage/database';

import { createFakeApi } from './fakeApi';
import { serveSerial } from './serials';

/** An empty device, and a server with one work whose chapter N reads "Text N." */
export function createDownloadFixture(chapterCount: number) {
  const api = createFakeApi();
  const serial = serveSerial(
    api,
    Array.from({ length: chapterCount }, (_, index) => `Text ${index + 1}.`),
  );
  const storage = createChapterStorage(openAccountDatabase(randomUUID()).database);
  const chapterApi = createChapterApi(api.client);
  const downloads = createDownloadManager(storage, chapterApi);

  return {
    api,
    serial,
    storage,
    downloads,
    loader: createChapterLoader(storage, chapterApi, jest.fn()),
    getDownloadedCount: () => downloads.store.getState().downloadedIdsByWork[serial.workId]?.size,
    readBody: async (chapterNumber: number) =>
      (await storage.readChapter(serial.getChapter(chapterNumber).id))?.body,
  };
}
