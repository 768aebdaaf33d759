import { applyWrite } from '@/lib/sync/applyWrite';
import type { DraftPusher } from '@/lib/sync/draftPusher';
import type { SyncContext } from '@/lib/sync/syncContext';
import type { WorkPuller } from '@/lib/sync/workPuller';
import { isAuthoringWrite, type Write, type WriteKind } from '@/lib/sync/writes';

// These name chapters that may exist only as drafts, or put their text in the trash.
const KINDS_AFTER_DRAFTS: WriteKind[] = ['orderChapters', 'deleteChapter', 'deleteWork'];
const RESTORING_KINDS: WriteKind[] = ['restoreWork', 'restoreChapter'];

/** Sends a queued write, and stores its effect before it leaves the queue. */
export function createWriteSender(context: SyncContext, pusher: DraftPusher, puller: WorkPuller) {
  return async function sendWrite(write: Write) {
    if (!isAuthoringWrite(write)) return context.api.sendWrite(write);

    const { workId } = write;
    if (KINDS_AFTER_DRAFTS.includes(write.kind)) await pusher.pushNow(workId);
    await puller.storeWorkFrom(workId, async () => {
      await context.api.sendWrite(write);
      return RESTORING_KINDS.includes(write.kind)
        ? puller.fetchWork(workId)
        : applyWrite(context.syncedWorks.getWork(workId), write);
    });
  };
}
