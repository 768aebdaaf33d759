import {
  focusManager,
  matchQuery,
  onlineManager,
  type QueryCacheNotifyEvent,
  type QueryClient,
} from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/queryKeys';
import { getRefusalCode } from '@/lib/api/refusal';
import type { WorkDetail } from '@/lib/api/schema.gen';
import { createWorkQuery } from '@/lib/api/workQuery';

import type { DownloadManager } from './downloadManager';

type Dependencies = { api: ApiClient; queryClient: QueryClient; downloads: DownloadManager };

const DOWNLOAD_REFRESH_INTERVAL_MS = 15 * 60 * 1000;

/** A failed background update keeps the stored text, and the next response or refresh repeats it. */
function ignoreFailure() {}

function applyWorkResponse(downloads: DownloadManager, event: QueryCacheNotifyEvent) {
  if (event.type !== 'updated' || !matchQuery({ queryKey: queryKeys.work() }, event.query)) return;
  const { action, query } = event;
  if (action.type === 'success' && !action.manual) {
    downloads.reconcileWork(action.data as WorkDetail).catch(ignoreFailure);
  } else if (action.type === 'error' && getRefusalCode(action.error)) {
    downloads.removeWork(query.queryKey.at(-1)).catch(ignoreFailure);
  }
}

/**
 * Keeps stored text consistent with every GET /works/{id} response, and requests that route for
 * each download at startup, on reconnection and on return to the foreground. Returns a function
 * that stops both.
 */
export function startStoredTextSync({ api, queryClient, downloads }: Dependencies): () => void {
  let isStopped = false;

  async function refreshDownloads(staleTime: number) {
    await downloads.loadDownloads();
    for (const { workId } of downloads.store.getState().downloads ?? []) {
      if (isStopped || !onlineManager.isOnline()) return;
      await queryClient.prefetchQuery({ ...createWorkQuery(api, workId), staleTime });
    }
  }

  const subscriptions = [
    queryClient.getQueryCache().subscribe((event) => applyWorkResponse(downloads, event)),
    // A stale time of zero makes an interrupted download resume.
    onlineManager.subscribe((isOnline) => isOnline && refreshDownloads(0).catch(ignoreFailure)),
    focusManager.subscribe(
      (isFocused) =>
        isFocused && refreshDownloads(DOWNLOAD_REFRESH_INTERVAL_MS).catch(ignoreFailure),
    ),
  ];
  refreshDownloads(0).catch(ignoreFailure);

  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    downloads.abortAllTransfers();
  };
}
