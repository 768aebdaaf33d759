import type { QueryClient } from '@tanstack/react-query';
import debounce from 'lodash.debounce';

import type { ApiClient } from '@/lib/api/client';
import { invalidateQueryKeys } from '@/lib/api/invalidateQueryKeys';
import { queryKeys } from '@/lib/api/queryKeys';
import type { LiveEvent } from '@/lib/api/schema.gen';
import { createWorkQuery } from '@/lib/api/workQuery';
import { getClaimQueryKeys } from '@/lib/claims/claimQueries';
import type { DownloadManager } from '@/lib/downloads/downloadManager';

export const PULL_DEBOUNCE_MS = 5_000;
const PULL_MAX_WAIT_MS = 15_000;

const OWN_WORK_KEYS = [queryKeys.trash(), queryKeys.versions(), queryKeys.publicationRecords()];
const WORK_LIST_KEYS = [queryKeys.works(), queryKeys.search(), queryKeys.author()];

export type EventDependencies = {
  api: ApiClient;
  queryClient: QueryClient;
  downloads: Pick<DownloadManager, 'store' | 'removeWork'>;
  requestPull(): void;
};

/** Events hold ids only, so each one leads to requests for what it names. */
export function createEventHandler({
  api,
  queryClient,
  downloads,
  requestPull,
}: EventDependencies) {
  // Each autosave comes back as an event, also to the device that made it.
  const refreshOwnWorks = debounce(
    () => {
      requestPull();
      void invalidateQueryKeys(queryClient, OWN_WORK_KEYS);
    },
    PULL_DEBOUNCE_MS,
    { leading: true, maxWait: PULL_MAX_WAIT_MS },
  );

  function refreshAfterConnection() {
    requestPull();
    const keys = [...OWN_WORK_KEYS, ...getClaimQueryKeys(), queryKeys.library(), queryKeys.work()];
    // At startup the screen's first requests are still running, and need no restart.
    void invalidateQueryKeys(queryClient, keys, { cancelRefetch: false });
  }

  function refreshSavedWork(workId: string) {
    void invalidateQueryKeys(queryClient, [queryKeys.library(), queryKeys.work(workId)]);
    // The response makes the download manager fetch the new text.
    if (downloads.store.getState().downloads?.some((download) => download.workId === workId)) {
      void queryClient.prefetchQuery(createWorkQuery(api, workId));
    }
  }

  function dropWork(workId: string) {
    // After a storage failure, the next refusal of the work repeats the removal.
    downloads.removeWork(workId).catch(() => {});
    queryClient.removeQueries({ queryKey: queryKeys.work(workId), type: 'inactive' });
    const keys = [queryKeys.library(), queryKeys.work(workId), ...WORK_LIST_KEYS];
    void invalidateQueryKeys(queryClient, keys);
  }

  function refreshClaim({ claimId, workId }: LiveEvent) {
    requestPull();
    void invalidateQueryKeys(queryClient, getClaimQueryKeys(claimId, workId));
  }

  /** Ignores the types that only a newer server sends. */
  function handleEvent(event: LiveEvent) {
    switch (event.type) {
      case 'ready':
        return refreshAfterConnection();
      case 'chapter_edited':
      case 'schedule_changed':
        return refreshOwnWorks();
      case 'chapter_published':
        return event.workId && refreshSavedWork(event.workId);
      case 'work_unavailable':
        return event.workId && dropWork(event.workId);
      case 'claim_changed':
        return refreshClaim(event);
    }
  }

  return { handleEvent, cancelPendingRefresh: refreshOwnWorks.cancel };
}
