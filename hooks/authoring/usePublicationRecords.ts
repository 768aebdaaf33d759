import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { pagination } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';
import { hashCurrentText } from '@/lib/authoring/currentHashes';
import type { LocalWork } from '@/lib/sync/types';
import { useApi } from '@/providers/sessionProvider';
import { useSync } from '@/providers/syncProvider';

export function usePublicationRecords(workId: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.publicationRecords(workId),
    queryFn: ({ pageParam, signal }) =>
      api.get('/works/{id}/publication-records', {
        params: { path: { id: workId }, query: { page: pageParam } },
        signal,
      }),
    staleTime: 0,
    meta: { isPersisted: true },
    ...pagination,
  });
}

/** The hash of a chapter's current text, or the work's. Records of one chapter share the result. */
export function useCurrentHash(work: LocalWork, chapterId: string | null) {
  const engine = useSync();
  const textChangeCount = useStore(engine.syncedTexts.store, (state) => state.changeCount);
  return useQuery({
    queryKey: [
      'currentHash',
      work.id,
      chapterId,
      work.changeToken,
      work.updatedAt,
      textChangeCount,
    ],
    queryFn: () => hashCurrentText(engine, work, chapterId),
    networkMode: 'always',
    gcTime: 0,
  }).data;
}
