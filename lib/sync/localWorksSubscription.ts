import debounce from 'lodash.debounce';

import type { DraftPusher } from '@/lib/sync/draftPusher';
import type { DraftStore } from '@/lib/sync/draftStore';
import type { LocalWorksStore } from '@/lib/sync/localWorksStore';
import type { DraftSummary } from '@/lib/sync/types';
import type { WriteQueue } from '@/lib/sync/writeQueue';

const BACKLOG_INTERVAL_MS = 1000;

type Options = {
  localWorks: LocalWorksStore;
  drafts: DraftStore;
  pusher: DraftPusher;
  queue: WriteQueue;
};

/** True when a draft was added or replaced. An acknowledged push only removes one. */
function hasWrittenDraft(current: Map<string, DraftSummary>, previous: Map<string, DraftSummary>) {
  return [...current.values()].some((summary) => summary !== previous.get(summary.chapterId));
}

/**
 * Returns the `subscribe` function for screens. A render delays the next push, so during a series
 * of pushes, as after an import, listeners are called once in `BACKLOG_INTERVAL_MS`.
 */
export function createLocalWorksSubscription({ localWorks, drafts, pusher, queue }: Options) {
  return function subscribe(listener: () => void) {
    const notify = debounce(listener, BACKLOG_INTERVAL_MS, { maxWait: BACKLOG_INTERVAL_MS });
    const unsubscribeFromWorks = localWorks.store.subscribe(() => {
      if (pusher.hasBacklog()) notify();
      else listener();
    });
    // A saved draft and a queued write are the user's own changes, which show at once.
    const unsubscribeFromDrafts = drafts.store.subscribe((current, previous) => {
      if (hasWrittenDraft(current.summariesById, previous.summariesById)) notify.flush();
    });
    const unsubscribeFromQueue = queue.store.subscribe(() => notify.flush());

    return () => {
      unsubscribeFromWorks();
      unsubscribeFromDrafts();
      unsubscribeFromQueue();
      notify.cancel();
    };
  };
}
