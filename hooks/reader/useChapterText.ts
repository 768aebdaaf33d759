import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/api/queryKeys';
import type { ChapterLoader } from '@/lib/downloads/chapterLoader';
import type { ChapterContext } from '@/lib/reader/chapterContext';
import { useReading } from '@/providers/readingProvider';

function createChapterQuery(loader: ChapterLoader, chapterId: string) {
  return queryOptions({
    queryKey: queryKeys.chapter(chapterId),
    queryFn: () => loader.loadChapter(chapterId),
    // Stored text needs no connection.
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    retry: false,
  });
}

/** Shows stored text at once, revalidates it when the work lists another hash, and prefetches the next chapter. */
export function useChapterText({ chapter, nextChapter }: ChapterContext) {
  const { chapters: loader } = useReading();
  const query = useQuery(createChapterQuery(loader, chapter.id));
  const stored = query.data;

  const isOutdated = stored !== undefined && stored.contentHash !== chapter.contentHash;
  const revalidation = useQuery({
    queryKey: [...queryKeys.chapter(chapter.id), chapter.contentHash],
    queryFn: isOutdated ? () => loader.refreshChapter(stored) : skipToken,
    staleTime: Infinity,
    placeholderData: (previous) => previous,
  });

  // An observer, unlike `prefetchQuery`, keeps the next chapter in memory however long this one takes.
  useQuery({
    ...createChapterQuery(loader, nextChapter?.id ?? chapter.id),
    enabled: stored !== undefined,
    notifyOnChangeProps: [],
  });

  return {
    data: (isOutdated && revalidation.data) || stored,
    error: query.error ?? revalidation.error,
    isFetching: query.isFetching,
    refetch: query.refetch,
  };
}
