import { queryOptions } from '@tanstack/react-query';

import type { ApiClient } from './client';
import { queryKeys } from './queryKeys';

/** Shared by the screens and by the background refresh of downloads. */
export function createWorkQuery(api: ApiClient, workId: string) {
  return queryOptions({
    queryKey: queryKeys.work(workId),
    queryFn: ({ signal }) => api.get('/works/{id}', { params: { path: { id: workId } }, signal }),
    meta: { isPersisted: true },
  });
}
