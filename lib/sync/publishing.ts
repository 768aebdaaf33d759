import type { ChapterRevision, OwnWorkDetail } from '@/lib/api/schema.gen';
import type { DraftPusher } from '@/lib/sync/draftPusher';
import type { DraftSessions } from '@/lib/sync/draftSessions';
import { getConflictingChapter } from '@/lib/sync/failures';
import type { SyncContext } from '@/lib/sync/syncContext';
import { SyncError } from '@/lib/sync/syncError';
import type { WorkPuller } from '@/lib/sync/workPuller';
import type { WriteQueue } from '@/lib/sync/writeQueue';

type Options = {
  queue: WriteQueue;
  pusher: DraftPusher;
  puller: WorkPuller;
  sessions: DraftSessions;
  load(): Promise<void>;
  requestPull(): void;
  onChanged(workId: string): void;
};

/** Publishing needs a connection and is never queued. */
export function createPublishing(context: SyncContext, options: Options) {
  const { api, drafts, syncedWorks } = context;
  const { queue, pusher, puller, sessions } = options;

  /** Metadata is sent first, so that text is never published under an older content rating. */
  async function sendPendingChanges(workId: string) {
    await options.load();
    await sessions.saveAll();
    if (!context.canSend()) throw new SyncError('offline');
    await queue.flush(workId);
    await pusher.pushNow(workId);
  }

  function assertSynced(chapterId: string) {
    const draft = drafts.getSummary(chapterId);
    if (draft) throw new SyncError(draft.hasConflict ? 'conflict' : 'not_synced');
  }

  /** Rejects unless the server then holds all of the work's text. */
  async function flushWork(workId: string) {
    await sendPendingChanges(workId);
    for (const draft of drafts.getSummaries()) {
      if (draft.workId === workId) assertSynced(draft.chapterId);
    }
  }

  /** Names the text that the author sees: an open editor's revision, not a newer pulled one. */
  function getRevision(workId: string, id: string): ChapterRevision {
    assertSynced(id);
    const revision =
      sessions.getBuffer(id)?.getBaseRevision() ??
      syncedWorks.getWork(workId)?.chapters.find((chapter) => chapter.id === id)?.revision;
    if (!revision) throw new SyncError('not_synced');
    return { id, revision };
  }

  /** Sends the work's pending changes, then a request that answers with the changed work. */
  async function changeWork(workId: string, sendRequest: () => Promise<OwnWorkDetail>) {
    await sendPendingChanges(workId);
    try {
      await puller.storeWorkFrom(workId, sendRequest);
    } catch (error) {
      if (getConflictingChapter(error)) options.requestPull();
      throw error;
    }
    options.onChanged(workId);
  }

  /** A skipped write may raise this work's content rating, so no text is released past one. */
  async function releaseText(workId: string, sendRequest: () => Promise<OwnWorkDetail>) {
    await options.load();
    if (queue.getSkippedCount() > 0) throw new SyncError('skipped_writes');
    await changeWork(workId, sendRequest);
  }

  return {
    flushWork,
    publishWork: (workId: string, chapterIds: string[]) =>
      releaseText(workId, () =>
        api.publishWork(
          workId,
          chapterIds.map((id) => getRevision(workId, id)),
        ),
      ),
    unpublishWork: (workId: string) => changeWork(workId, () => api.unpublishWork(workId)),
    publishChapter: (workId: string, chapterId: string, scheduledAt?: string) =>
      releaseText(workId, () => api.publishChapter(getRevision(workId, chapterId), scheduledAt)),
    unpublishChapter: (workId: string, chapterId: string) =>
      changeWork(workId, () => api.unpublishChapter(chapterId)),
    scheduleChapters: (workId: string, schedules: { id: string; scheduledAt: string }[]) =>
      releaseText(workId, () =>
        api.scheduleChapters(
          workId,
          schedules.map((schedule) => ({ ...schedule, ...getRevision(workId, schedule.id) })),
        ),
      ),
    rescheduleChapter: (workId: string, chapterId: string, scheduledAt: string) =>
      changeWork(workId, () => api.rescheduleChapter(chapterId, scheduledAt)),
    cancelSchedule: (workId: string, chapterId: string) =>
      changeWork(workId, () => api.cancelSchedule(chapterId)),
  };
}
