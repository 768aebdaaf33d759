import debounce from 'lodash.debounce';

import type { DraftPusher } from '@/lib/sync/draftPusher';
import type { LocalWorksStore } from '@/lib/sync/localWorksStore';
import type { WriteQueue } from '@/lib/sync/writeQueue';

const BACKLOG_INTERVAL_MS = 1000;

type Options = { localWorks: LocalWorksStore; pusher: DraftPusher; queue: WriteQueue };

/**
 * Returns the `subscribe` function for screens. A render delays the next push, so during a series
 * of pushes, as after an import, listeners are called once in `BACKLOG_INTERVAL_MS`.
 */
export function createLocalWorksSubscription({ localWorks, pusher, queue }: Options) {
  return function subscribe(listener: () => void) {
    const notify = debounce(listener, BACKLOG_INTERVAL_MS, { maxWait: BACKLOG_INTERVAL_MS });
    const unsubscribeFromWorks = localWorks.store.subscribe(() => {
      if (pusher.hasBacklog()) notify();
      else listener();
    });
    // A queued write is the user's own change, which shows at once.
    const unsubscribeFromQueue = queue.store.subscribe(() => notify.flush());

    return () => {
      unsubscribeFromWorks();
      unsubscribeFromQueue();
      notify.cancel();
    };
  };
}
