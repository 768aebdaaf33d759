import type { OwnChapterSummary, OwnWorkDetail } from '@/lib/api/schema.gen';
import { applyWrite, createEmptyWork } from '@/lib/sync/applyWrite';
import type { DraftSummary, LocalChapter, LocalWork, SyncStatus } from '@/lib/sync/types';
import type { AuthoringWrite } from '@/lib/sync/writes';

const RECOVERED_WORK_TITLE = 'Recovered chapters';

export type WorkSources = {
  workId: string;
  syncedWork: OwnWorkDetail | null;
  writes: AuthoringWrite[];
  drafts: DraftSummary[];
};

export function createChapterSummary(id: string, index: number, updatedAt: string) {
  return {
    id,
    index,
    title: '',
    revision: 0,
    wordCount: 0,
    updatedAt,
    published: false,
    publishedAt: null,
    publishedRevision: null,
    scheduledAt: null,
    scheduledRevision: null,
  } satisfies OwnChapterSummary;
}

export function getDraftSyncStatus(draft: DraftSummary | undefined): SyncStatus {
  if (!draft) return 'synced';
  return draft.hasConflict ? 'conflict' : 'saved_locally';
}

export function sortByCreationOrder(drafts: DraftSummary[]) {
  return [...drafts].sort((first, second) => first.creationOrder - second.creationOrder);
}

/** Lists every draft, also one whose chapter the server no longer lists, so no text is hidden. */
function appendDraftChapters(work: OwnWorkDetail, drafts: DraftSummary[]): OwnWorkDetail {
  const listedIds = new Set(work.chapters.map(({ id }) => id));
  const draftChapters = sortByCreationOrder(drafts)
    .filter(({ chapterId }) => !listedIds.has(chapterId))
    .map((draft, offset) =>
      createChapterSummary(draft.chapterId, work.chapters.length + offset, draft.savedAt),
    );
  return { ...work, chapters: [...work.chapters, ...draftChapters] };
}

/** Leaves out each deletion that a later restore undoes. */
function removeUndoneDeletions(writes: AuthoringWrite[]) {
  return writes.filter((write, index) => {
    if (write.kind !== 'deleteWork' && write.kind !== 'deleteChapter') return true;
    return !writes.slice(index).some((later) => isRestoreOf(write, later));
  });
}

function isRestoreOf(deletion: AuthoringWrite, write: AuthoringWrite) {
  if (deletion.kind === 'deleteChapter') {
    return write.kind === 'restoreChapter' && write.chapterId === deletion.chapterId;
  }
  return write.kind === 'restoreWork' && write.workId === deletion.workId;
}

function getBaseWork({ workId, syncedWork, writes, drafts }: WorkSources) {
  if (syncedWork) return syncedWork;
  const creation = writes.find(({ kind }) => kind === 'createWork');
  if (creation) return applyWrite(null, creation);
  const [draft] = drafts;
  return draft ? { ...createEmptyWork(workId, draft.savedAt), title: RECOVERED_WORK_TITLE } : null;
}

function toLocalChapter(
  workId: string,
  chapter: OwnChapterSummary,
  draft: DraftSummary | undefined,
): LocalChapter {
  const differsFrom = (revision: number | null) => !!draft || revision !== chapter.revision;
  const isReadable = draft && draft.problem !== 'unreadable';
  return {
    ...chapter,
    ...(isReadable && { title: draft.title, wordCount: draft.wordCount, updatedAt: draft.savedAt }),
    workId,
    syncStatus: getDraftSyncStatus(draft),
    problem: draft?.problem ?? null,
    isEdited: chapter.published && differsFrom(chapter.publishedRevision),
    isScheduleOutdated: chapter.scheduledAt !== null && differsFrom(chapter.scheduledRevision),
  };
}

function getWorkSyncStatus({ writes, drafts }: WorkSources): SyncStatus {
  if (drafts.some((draft) => draft.hasConflict)) return 'conflict';
  return drafts.length > 0 || writes.length > 0 ? 'saved_locally' : 'synced';
}

/** Returns null for a work that is in the trash or has a queued deletion. */
export function buildLocalWork(sources: WorkSources): LocalWork | null {
  const baseWork = getBaseWork(sources);
  const work = removeUndoneDeletions(sources.writes).reduce(
    applyWrite,
    baseWork && appendDraftChapters(baseWork, sources.drafts),
  );
  if (!work) return null;

  const draftsById = new Map(sources.drafts.map((draft) => [draft.chapterId, draft]));
  const chapters = work.chapters.map((chapter) =>
    toLocalChapter(work.id, chapter, draftsById.get(chapter.id)),
  );
  return {
    ...work,
    chapters,
    chapterCount: chapters.length,
    wordCount: chapters.reduce((total, chapter) => total + chapter.wordCount, 0),
    updatedAt: chapters.reduce(
      (newest, { updatedAt }) => (Date.parse(updatedAt) > Date.parse(newest) ? updatedAt : newest),
      work.updatedAt,
    ),
    syncStatus: getWorkSyncStatus(sources),
  };
}
