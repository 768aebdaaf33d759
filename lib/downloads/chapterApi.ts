import { LONG_TIMEOUT_MS, type ApiClient } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';

import type { ChapterText } from './chapterStorage';

export type ChapterApi = ReturnType<typeof createChapterApi>;

const NOT_MODIFIED_STATUS = 304;

export function createChapterApi(api: ApiClient) {
  return {
    fetchChapter: (id: string, signal?: AbortSignal): Promise<ChapterText> =>
      api.get('/chapters/{id}', { params: { path: { id } }, signal }),

    /** Returns `stored` itself when its ETag still matches. */
    async revalidateChapter(stored: ChapterText): Promise<ChapterText> {
      const params = {
        path: { id: stored.id },
        header: { 'If-None-Match': `"${stored.contentHash}"` },
      };
      try {
        return await api.get('/chapters/{id}', { params });
      } catch (error) {
        if (error instanceof ApiError && error.status === NOT_MODIFIED_STATUS) return stored;
        throw error;
      }
    },

    fetchChapterPage: (id: string, page: string | undefined, signal: AbortSignal) =>
      api.get('/works/{id}/chapters', {
        params: { path: { id }, query: { page } },
        signal,
        timeoutMs: LONG_TIMEOUT_MS,
      }),
  };
}
