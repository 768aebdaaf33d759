import type { ChapterApi } from './chapterApi';
import type { ChapterStorage, ChapterText } from './chapterStorage';

export type ChapterLoader = ReturnType<typeof createChapterLoader>;

/** Loads text for reading. A storage failure goes to `onStorageError` and never prevents reading online. */
export function createChapterLoader(
  storage: ChapterStorage,
  api: ChapterApi,
  onStorageError: (error: unknown) => void,
) {
  return {
    /** Returns the stored text without a request, even if it is outdated; otherwise fetches and caches it. */
    async loadChapter(chapterId: string): Promise<ChapterText> {
      const stored = await storage.readChapter(chapterId).catch(onStorageError);
      if (stored) return stored;
      const chapter = await api.fetchChapter(chapterId);
      // Awaited, so that text that was shown is also there after the app is killed.
      await storage.cacheChapter(chapter).catch(onStorageError);
      return chapter;
    },

    async refreshChapter(stored: ChapterText): Promise<ChapterText> {
      const chapter = await api.revalidateChapter(stored);
      if (chapter !== stored) await storage.cacheChapter(chapter).catch(onStorageError);
      return chapter;
    },
  };
}
