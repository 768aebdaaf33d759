import type { OwnWorkDetail } from '@/lib/api/schema.gen';

import type { TestUser } from './backend';

export function saveWork({ api }: TestUser, workId: string) {
  return api.put('/library/{workId}', { params: { path: { workId } } });
}

export function getWork({ api }: TestUser, id: string) {
  return api.get('/works/{id}', { params: { path: { id } } });
}

/** Records that `reader` opened a chapter of `work` and read `offsetPct` of it. */
export async function readChapter(
  { api }: TestUser,
  work: Pick<OwnWorkDetail, 'id'> & { chapters: { id: string }[] },
  { chapterIndex = 0, offsetPct = 40 } = {},
) {
  const chapterId = work.chapters[chapterIndex]?.id;
  if (!chapterId) throw new Error(`Work ${work.id} has no chapter at index ${chapterIndex}`);
  await api.post('/read-events', { body: { chapterId } });
  await api.put('/progress', {
    body: { workId: work.id, chapterId, offsetPct, updatedAt: new Date().toISOString() },
  });
}

export function unpublishWork({ api }: TestUser, id: string) {
  return api.post('/works/{id}/unpublish', { params: { path: { id } } });
}
