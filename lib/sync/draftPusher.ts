import { eq } from 'drizzle-orm';

import { pendingPushes } from '@/lib/storage/authoringSchema';
import { getConflictingChapter, isNotFound, isRefusal, isServerError } from '@/lib/sync/failures';
import { sortByCreationOrder } from '@/lib/sync/localWork';
import { acknowledgePush, rejectPush, type PendingPush } from '@/lib/sync/pushOutcomes';
import { createRetryScheduler } from '@/lib/sync/retryScheduler';
import type { SyncContext } from '@/lib/sync/syncContext';
import { toSyncedText } from '@/lib/sync/syncedTextStore';
import type { DraftSummary } from '@/lib/sync/types';

type Options = {
  /** True while the work's own creation is still in the write queue. */
  isAwaitingCreation(workId: string): boolean;
  /** Called under the chapter's mutex, so that no save sees the old baseRevision afterwards. */
  onAcknowledged(push: PendingPush, revision: number): void;
};

export type DraftPusher = ReturnType<typeof createDraftPusher>;

function isPushable({ hasConflict, problem }: DraftSummary) {
  return !hasConflict && (problem === null || problem === 'refused');
}

export function createDraftPusher(context: SyncContext, options: Options) {
  const { api, database, drafts } = context;
  const scheduler = createRetryScheduler({ canRun: context.canSend, runTask: pushWorkDrafts });
  /** The works whose running push has more drafts behind it. */
  const backlogWorkIds = new Set<string>();

  /** An unacknowledged push is resent unchanged, before any newer text. */
  async function preparePush(chapterId: string): Promise<PendingPush | null> {
    const pendingPush = await database
      .select()
      .from(pendingPushes)
      .where(eq(pendingPushes.chapterId, chapterId))
      .get();
    if (pendingPush) return pendingPush;

    const draft = await drafts.readDraft(chapterId);
    if (!draft || !isPushable(draft)) return null;
    const { workId, mutationId, baseRevision, title, body } = draft;
    const push = { chapterId, workId, mutationId, baseRevision, title, body };
    await database.insert(pendingPushes).values(push);
    return push;
  }

  async function handleAcceptance(push: PendingPush, revision: number) {
    const { isListed } = await acknowledgePush(context, push, revision, () =>
      options.onAcknowledged(push, revision),
    );
    if (isListed) context.pushedChapterIds.add(push.chapterId);
    else context.onSavedToTrash();
  }

  async function handleRefusal(push: PendingPush, error: Error) {
    const serverChapter = getConflictingChapter(error);
    if (!serverChapter) {
      const problem = isNotFound(error) ? 'chapter_missing' : 'refused';
      return rejectPush(context, push, { problem });
    }
    if (serverChapter.title === push.title && serverChapter.body === push.body) {
      return handleAcceptance(push, serverChapter.revision);
    }
    await context.syncedTexts.writeTexts([toSyncedText(serverChapter)]);
    await rejectPush(context, push, { hasConflict: true });
  }

  /** Returns the push that was sent, or null when there was nothing to send. */
  async function pushOnce(chapterId: string) {
    const push = await context.chapterMutex.runExclusive(chapterId, () => preparePush(chapterId));
    if (!push) return null;
    try {
      const { revision } = await api.pushChapter(push);
      await handleAcceptance(push, revision);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await handleRefusal(push, error);
    }
    return push;
  }

  function pushChapter({ workId, chapterId }: DraftSummary) {
    return context.workMutex.runExclusive(workId, async () => {
      const mutationId = drafts.getSummary(chapterId)?.mutationId;
      const push = await pushOnce(chapterId);
      // That was an earlier, unacknowledged push; the draft itself is sent next.
      if (push && push.mutationId !== mutationId) await pushOnce(chapterId);
    });
  }

  /** A server error on one chapter does not hold back the other existing chapters. */
  async function pushWorkDrafts(workId: string) {
    if (options.isAwaitingCreation(workId)) return;
    await drafts.reloadUnreadable(workId);
    const workDrafts = drafts
      .getSummaries()
      .filter((draft) => draft.workId === workId && draft.problem !== 'unreadable');
    const serverErrors: unknown[] = [];

    for (const [index, draft] of sortByCreationOrder(workDrafts).entries()) {
      // The server appends new chapters, so they must be pushed in creationOrder.
      if (draft.baseRevision === 0 && serverErrors.length > 0) continue;
      if (index < workDrafts.length - 1) backlogWorkIds.add(workId);
      try {
        await pushChapter(draft);
      } catch (error) {
        if (!isServerError(error)) throw error;
        serverErrors.push(error);
      } finally {
        backlogWorkIds.delete(workId);
      }
    }
    if (serverErrors.length > 0) throw serverErrors[0];
  }

  return {
    pushNow: scheduler.runNow,
    requestPush: scheduler.requestRun,
    resetBackoff: scheduler.resetBackoff,
    hasBacklog: () => backlogWorkIds.size > 0,
    requestPushAll() {
      for (const { workId } of drafts.getSummaries()) scheduler.requestRun(workId);
    },
  };
}
