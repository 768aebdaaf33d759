import { eq } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import { pendingPushes } from '@/lib/storage/authoringSchema';
import { createChapterSummary } from '@/lib/sync/localWork';
import type { SyncContext } from '@/lib/sync/syncContext';
import type { Draft } from '@/lib/sync/types';
import { countWords } from '@/lib/text/wordCount';

export type PendingPush = typeof pendingPushes.$inferSelect;

async function removePendingPush({ database }: SyncContext, { chapterId }: PendingPush) {
  await database.delete(pendingPushes).where(eq(pendingPushes.chapterId, chapterId));
}

/** Returns false when the work no longer lists the chapter, which is then in the trash. */
async function updateChapterSummary(
  { syncedWorks }: SyncContext,
  push: PendingPush,
  revision: number,
  updatedAt: string,
) {
  const work = syncedWorks.getWork(push.workId);
  const listedChapter = work?.chapters.find(({ id }) => id === push.chapterId);
  if (!work || (!listedChapter && push.baseRevision > 0)) return false;
  if (listedChapter && listedChapter.revision >= revision) return true;

  const nextIndex = (work.chapters.at(-1)?.index ?? -1) + 1;
  const summary = {
    ...(listedChapter ?? createChapterSummary(push.chapterId, nextIndex, updatedAt)),
    title: push.title,
    wordCount: countWords(push.body),
    revision,
    updatedAt,
  };
  const chapters = listedChapter
    ? work.chapters.map((chapter) => (chapter === listedChapter ? summary : chapter))
    : [...work.chapters, summary];
  await syncedWorks.replaceWork(work.id, { ...work, chapters });
  return true;
}

/**
 * Records that the server holds the pushed text as `revision`. The pending push is removed last:
 * after a crash it is sent again, and these steps repeat without harm.
 */
export async function acknowledgePush(
  context: SyncContext,
  push: PendingPush,
  revision: number,
  advanceEditor: () => void,
) {
  const { chapterId, title, body } = push;
  const updatedAt = new Date().toISOString();
  const isListed = await updateChapterSummary(context, push, revision, updatedAt);

  await context.chapterMutex.runExclusive(chapterId, async () => {
    await context.syncedTexts.writeTexts([{ chapterId, revision, updatedAt, title, body }]);
    const draft = await context.drafts.readDraft(chapterId);
    if (draft?.mutationId === push.mutationId) {
      await context.drafts.removeDraft(chapterId);
    } else if (draft?.baseRevision === push.baseRevision) {
      // Typed during the push, so it continues the acknowledged text.
      const rebasedDraft = { ...draft, baseRevision: revision, mutationId: randomUUID() };
      await context.drafts.writeDraft(rebasedDraft);
    }
    advanceEditor();
  });
  await removePendingPush(context, push);
  return { isListed };
}

/** Records why the server did not take the push. The draft stays dirty. */
export async function rejectPush(
  context: SyncContext,
  push: PendingPush,
  changes: Partial<Pick<Draft, 'hasConflict' | 'problem'>>,
) {
  await context.chapterMutex.runExclusive(push.chapterId, async () => {
    const draft = await context.drafts.readDraft(push.chapterId);
    if (draft?.baseRevision !== push.baseRevision) return;
    // A refusal concerns the text that was sent, and says nothing about newer text.
    if (changes.problem === 'refused' && draft.mutationId !== push.mutationId) return;
    await context.drafts.writeDraft({ ...draft, ...changes });
  });
  await removePendingPush(context, push);
}
