import { useEffect, useEffectEvent } from 'react';

import type { ChapterContext } from '@/lib/reader/chapterContext';
import { reportStorageError } from '@/lib/reading/readingEngine';
import { useReading } from '@/providers/readingProvider';

/** Queues a read and keeps the chapter available offline, once its text is shown. */
export function useRecordOpening({ work, chapter }: ChapterContext, isTextShown: boolean) {
  const { progress, storage } = useReading();

  const recordOpening = useEffectEvent(() => {
    progress.recordOpening(work, chapter.id);
    Promise.all([storage.storeOpenedWork(work), storage.markChapterUsed(chapter.id)]).catch(
      reportStorageError,
    );
  });

  useEffect(() => {
    if (isTextShown) recordOpening();
  }, [isTextShown, chapter.id]);
}
