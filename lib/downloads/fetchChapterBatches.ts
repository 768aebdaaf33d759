import type { WorkDetail } from '@/lib/api/schema.gen';

import type { ChapterApi } from './chapterApi';
import type { ChapterText } from './chapterStorage';

type BatchRequest = {
  api: ChapterApi;
  work: WorkDetail;
  chapterIds: string[];
  signal: AbortSignal;
};
type BatchHandler = (chapters: ChapterText[]) => Promise<void>;

/** Paging transfers the whole work, which is faster only when a large part of it is missing. */
const MIN_SHARE_FOR_PAGING = 0.25;
const MIN_COUNT_FOR_PAGING = 4;

async function fetchIndividually({ api, chapterIds, signal }: BatchRequest, onBatch: BatchHandler) {
  for (const chapterId of chapterIds) {
    if (signal.aborted) return;
    await onBatch([await api.fetchChapter(chapterId, signal)]);
  }
}

async function fetchByPage({ api, work, chapterIds, signal }: BatchRequest, onBatch: BatchHandler) {
  const missingIds = new Set(chapterIds);
  let page: string | undefined;
  do {
    const { items, nextPage } = await api.fetchChapterPage(work.id, page, signal);
    await onBatch(items.filter(({ id }) => missingIds.has(id)));
    page = nextPage ?? undefined;
  } while (page && !signal.aborted);
}

/** Passes the text of `chapterIds` to `onBatch` as it arrives, so memory holds one page at most. */
export function fetchChapterBatches(request: BatchRequest, onBatch: BatchHandler): Promise<void> {
  const minCount = Math.max(
    MIN_COUNT_FOR_PAGING,
    request.work.chapters.length * MIN_SHARE_FOR_PAGING,
  );
  return request.chapterIds.length >= minCount
    ? fetchByPage(request, onBatch)
    : fetchIndividually(request, onBatch);
}
