import type { OwnWorkDetail, WorkPatch } from '@/lib/api/schema.gen';
import type { AuthoringWrite } from '@/lib/sync/writes';

export function createEmptyWork(id: string, createdAt: string): OwnWorkDetail {
  return {
    id,
    title: '',
    summary: '',
    category: null,
    language: null,
    contentRating: null,
    warnings: [],
    coverKey: null,
    completion: 'ongoing',
    visibility: 'draft',
    firstPublishedAt: null,
    createdAt,
    updatedAt: createdAt,
    chapterCount: 0,
    wordCount: 0,
    changeToken: '',
    takedown: null,
    chapters: [],
  };
}

function applyPatch(work: OwnWorkDetail, patch: WorkPatch, updatedAt: string): OwnWorkDetail {
  const coverKey = patch.coverKey === '' ? null : (patch.coverKey ?? work.coverKey);
  return { ...work, ...patch, coverKey, updatedAt };
}

/** Like the server, ignores unknown ids and appends the chapters that `chapterIds` leaves out. */
function applyOrder(work: OwnWorkDetail, chapterIds: string[]): OwnWorkDetail {
  const indexesById = new Map(chapterIds.map((id, index) => [id, index]));
  const getIndex = (id: string) => indexesById.get(id) ?? chapterIds.length;
  const chapters = [...work.chapters]
    .sort((first, second) => getIndex(first.id) - getIndex(second.id))
    .map((chapter, index) => ({ ...chapter, index }));
  return { ...work, chapters };
}

/**
 * Returns the work as it is after the write, or null when it does not exist or is in the trash.
 * Applying a write that the work already reflects changes nothing.
 */
export function applyWrite(work: OwnWorkDetail | null, write: AuthoringWrite) {
  if (write.kind === 'createWork') {
    return work ?? applyPatch(createEmptyWork(write.workId, write.at), write.metadata, write.at);
  }
  if (!work) return null;

  switch (write.kind) {
    case 'updateWork':
      return applyPatch(work, write.changes, write.at);
    case 'orderChapters':
      return applyOrder(work, write.chapterIds);
    case 'deleteChapter':
      return { ...work, chapters: work.chapters.filter(({ id }) => id !== write.chapterId) };
    case 'deleteWork':
      return null;
    // What a restore brings back is known only to the server.
    case 'restoreWork':
    case 'restoreChapter':
      return work;
  }
}
