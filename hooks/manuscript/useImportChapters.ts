import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import type { ChapterText } from '@/lib/sync/types';
import { useCurrentUser } from '@/providers/sessionProvider';
import { useSync } from '@/providers/syncProvider';

/** Appends chapters to `existingWorkId`, or to a new work named `title`, and returns the work's id. */
export function useImportChapters(existingWorkId: string | undefined) {
  const { works } = useSync();
  const [language] = useCurrentUser().readingLanguages;
  // A retry after a failure reuses the work that the first attempt created.
  const targetWorkId = useRef(existingWorkId);

  async function importChapters({ title, chapters }: { title: string; chapters: ChapterText[] }) {
    const workId = targetWorkId.current ?? (await works.createWork({ title, language }));
    targetWorkId.current = workId;
    await works.createChapters(workId, chapters);
    return workId;
  }

  return useMutation({ mutationFn: importChapters });
}
