import { LONG_TIMEOUT_MS, type ApiClient } from '@/lib/api/client';
import type { ChapterPushRequest, ChapterRevision, ChapterSchedule } from '@/lib/api/schema.gen';
import type { ChapterText } from '@/lib/sync/types';
import type { Write } from '@/lib/sync/writes';

// A body of this many characters can take longer than the ordinary timeout on a slow connection.
const LARGE_BODY_LENGTH = 20_000;

export type SyncApi = ReturnType<typeof createSyncApi>;

const withId = (id: string) => ({ params: { path: { id } } });

function getUploadTimeoutMs(body: string) {
  return body.length > LARGE_BODY_LENGTH ? LONG_TIMEOUT_MS : undefined;
}

function sendWrite(api: ApiClient, write: Write): Promise<unknown> {
  const { workId } = write;
  const withWorkId = { params: { path: { workId } } };

  switch (write.kind) {
    case 'createWork':
      return api.post('/works', { body: { ...write.metadata, id: workId } });
    case 'updateWork':
      return api.patch('/works/{id}', { ...withId(workId), body: write.changes });
    case 'deleteWork':
      return api.delete('/works/{id}', withId(workId));
    case 'restoreWork':
      return api.post('/works/{id}/restore', withId(workId));
    case 'orderChapters': {
      const body = { chapterIds: write.chapterIds };
      return api.put('/works/{id}/chapter-order', { ...withId(workId), body });
    }
    case 'deleteChapter':
      return api.delete('/chapters/{id}', withId(write.chapterId));
    case 'restoreChapter':
      return api.post('/chapters/{id}/restore', withId(write.chapterId));
    case 'saveProgress': {
      const { chapterId, offsetPct, anchorText, updatedAt, movedAt } = write;
      const body = { workId, chapterId, offsetPct, anchorText, updatedAt, movedAt };
      return api.put('/progress', { body });
    }
    case 'recordRead': {
      const body = { chapterId: write.chapterId, readAt: write.readAt };
      return api.post('/read-events', { body });
    }
    case 'setSaved':
      return write.isSaved
        ? api.put('/library/{workId}', withWorkId)
        : api.delete('/library/{workId}', withWorkId);
    case 'setRating':
      return write.stars === null
        ? api.delete('/ratings/{workId}', withWorkId)
        : api.put('/ratings', { body: { workId, stars: write.stars } });
    case 'fileClaim':
      return api.post('/claims', { body: write.claim });
  }
}

/** The requests of the sync engine. */
export function createSyncApi(api: ApiClient) {
  return {
    async sendWrite(write: Write) {
      await sendWrite(api, write);
    },
    pushChapter: ({ chapterId, ...push }: ChapterPushRequest & { chapterId: string }) =>
      api.put('/chapters/{id}', {
        ...withId(chapterId),
        body: push,
        timeoutMs: getUploadTimeoutMs(push.body),
      }),
    createVersion: (chapterId: string, id: string, { title, body }: ChapterText) =>
      api.post('/chapters/{id}/versions', {
        ...withId(chapterId),
        body: { id, title, body },
        timeoutMs: getUploadTimeoutMs(body),
      }),

    listWorks: (page?: string) => api.get('/me/works', { params: { query: { page } } }),
    getWork: (workId: string) => api.get('/me/works/{id}', withId(workId)),
    getChapter: (chapterId: string) =>
      api.get('/me/chapters/{id}', { ...withId(chapterId), timeoutMs: LONG_TIMEOUT_MS }),
    listChapters: (workId: string, page?: string) =>
      api.get('/me/works/{id}/chapters', {
        params: { path: { id: workId }, query: { page } },
        timeoutMs: LONG_TIMEOUT_MS,
      }),

    publishWork: (workId: string, chapters: ChapterRevision[]) =>
      api.post('/works/{id}/publish', {
        ...withId(workId),
        body: { rightsConfirmed: true, chapters },
        timeoutMs: LONG_TIMEOUT_MS,
      }),
    unpublishWork: (workId: string) => api.post('/works/{id}/unpublish', withId(workId)),
    publishChapter: ({ id, revision }: ChapterRevision, scheduledAt?: string) =>
      api.post('/chapters/{id}/publish', {
        ...withId(id),
        body: { revision, rightsConfirmed: true, scheduledAt },
      }),
    unpublishChapter: (chapterId: string) =>
      api.post('/chapters/{id}/unpublish', withId(chapterId)),
    scheduleChapters: (workId: string, chapters: ChapterSchedule[]) =>
      api.put('/works/{id}/schedule', {
        ...withId(workId),
        body: { rightsConfirmed: true, chapters },
      }),
    rescheduleChapter: (chapterId: string, scheduledAt: string) =>
      api.patch('/chapters/{id}/schedule', { ...withId(chapterId), body: { scheduledAt } }),
    cancelSchedule: (chapterId: string) => api.delete('/chapters/{id}/schedule', withId(chapterId)),
  };
}
