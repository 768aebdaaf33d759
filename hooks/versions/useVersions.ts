import { useInfiniteQuery } from '@tanstack/react-query';

import { hasErrorCode } from '@/lib/api/errors';
import { pagination } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';
import type { ChapterVersionList } from '@/lib/api/schema.gen';
import { useApi } from '@/providers/sessionProvider';

export function useVersions(chapterId: string) {
  const api = useApi();

  async function fetchPage(
    page: string | undefined,
    signal: AbortSignal,
  ): Promise<ChapterVersionList> {
    try {
      return await api.get('/chapters/{id}/versions', {
        params: { path: { id: chapterId }, query: { page } },
        signal,
      });
    } catch (error) {
      // A chapter that was created on this device is unknown to the server until its first push.
      if (hasErrorCode(error, 'not_found')) return { items: [], nextPage: null };
      throw error;
    }
  }

  return useInfiniteQuery({
    queryKey: queryKeys.versions(chapterId),
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    // Any autosave can add a version.
    staleTime: 0,
    ...pagination,
  });
}
