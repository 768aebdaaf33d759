import { randomUUID } from 'expo-crypto';

import type { WorkPatch } from '@/lib/api/schema.gen';
import type { BlankWork } from '@/lib/sync/blankWork';
import { buildDraft } from '@/lib/sync/buildDraft';
import type { LocalWorksStore } from '@/lib/sync/localWorksStore';
import type { SyncContext } from '@/lib/sync/syncContext';
import { SyncError } from '@/lib/sync/syncError';
import type { ChapterText } from '@/lib/sync/types';
import type { WriteQueue } from '@/lib/sync/writeQueue';
import { MAX_CHAPTER_COUNT } from '@/lib/text/limits';

type Options = {
  queue: WriteQueue;
  localWorks: LocalWorksStore;
  blankWork: BlankWork;
  load(): Promise<void>;
  requestPush(workId: string): void;
};

const getTimestamp = () => new Date().toISOString();

/** Changes to works and chapter lists. Each resolves once it is stored on the device. */
export function createWorkActions(context: SyncContext, options: Options) {
  const { drafts, syncedWorks } = context;
  const { queue, localWorks, blankWork } = options;

  async function getExistingWork(workId: string) {
    await options.load();
    await blankWork.persistWork(workId);
    const work = localWorks.getWork(workId);
    if (!work) throw new SyncError('work_missing');
    return work;
  }

  async function createWork(metadata: WorkPatch) {
    const workId = randomUUID();
    await queue.enqueue({ kind: 'createWork', workId, metadata, at: getTimestamp() });
    return workId;
  }

  async function updateWork(workId: string, changes: WorkPatch) {
    await blankWork.persistWork(workId);
    await queue.enqueue({ kind: 'updateWork', workId, changes, at: getTimestamp() });
  }

  async function createChapters(workId: string, texts: ChapterText[]) {
    const work = await getExistingWork(workId);
    if (work.chapters.length + texts.length > MAX_CHAPTER_COUNT) {
      throw new SyncError('too_many_chapters');
    }
    const lastOrder = drafts
      .getSummaries()
      .reduce((highest, draft) => Math.max(highest, draft.creationOrder), 0);
    const newDrafts = texts.map((text, index) =>
      buildDraft(
        { chapterId: randomUUID(), workId, baseRevision: 0, creationOrder: lastOrder + index + 1 },
        text,
      ),
    );
    await drafts.addDrafts(newDrafts);
    options.requestPush(workId);
    return newDrafts.map(({ chapterId }) => chapterId);
  }

  /** Copies a purged chapter's draft to a new chapter, in a new work if its own is purged too. */
  function moveDraftToNewChapter(missingChapterId: string) {
    return context.chapterMutex.runExclusive(missingChapterId, async () => {
      const draft = await drafts.readDraft(missingChapterId);
      if (!draft) throw new Error(`No draft exists for chapterId ${missingChapterId}.`);
      const { title } = await getExistingWork(draft.workId);
      const workId = syncedWorks.getWork(draft.workId)?.id ?? (await createWork({ title }));
      const [chapterId] = await createChapters(workId, [draft]);
      await drafts.removeDraft(missingChapterId);
      return { workId, chapterId: chapterId! };
    });
  }

  async function deleteChapter(workId: string, chapterId: string) {
    const { chapters } = await getExistingWork(workId);
    const chapter = chapters.find(({ id }) => id === chapterId);
    if (!chapter) return;
    // The trash is on the server, so it cannot hold text that the server does not take.
    if (chapter.syncStatus === 'conflict' || chapter.problem) throw new SyncError('not_synced');
    const { title, wordCount } = chapter;
    const at = getTimestamp();
    await queue.enqueue({ kind: 'deleteChapter', workId, chapterId, title, wordCount, at });
  }

  async function deleteWork(workId: string) {
    const { title, wordCount } = await getExistingWork(workId);
    await queue.enqueue({ kind: 'deleteWork', workId, title, wordCount, at: getTimestamp() });
  }

  return {
    createWork,
    createChapters,
    moveDraftToNewChapter,
    deleteChapter,
    deleteWork,
    updateWork,
    restoreWork: (workId: string) => queue.enqueue({ kind: 'restoreWork', workId }),
    orderChapters: (workId: string, chapterIds: string[]) =>
      queue.enqueue({ kind: 'orderChapters', workId, chapterIds }),
    restoreChapter: (workId: string, chapterId: string) =>
      queue.enqueue({ kind: 'restoreChapter', workId, chapterId }),
  };
}
