import { useMutation } from '@tanstack/react-query';

import type { LocalChapter } from '@/lib/sync/types';
import { useSync } from '@/providers/syncProvider';

export type ChapterAction = 'publish' | 'publishChanges' | 'unpublish' | 'updateScheduledText';

export function useChapterAction({ workId, id, scheduledAt }: LocalChapter) {
  const { publishing } = useSync();
  const actions: Record<ChapterAction, () => Promise<unknown>> = {
    publish: () => publishing.publishChapter(workId, id),
    publishChanges: () => publishing.publishChapter(workId, id),
    unpublish: () => publishing.unpublishChapter(workId, id),
    updateScheduledText: () => publishing.publishChapter(workId, id, scheduledAt ?? undefined),
  };
  return useMutation({
    meta: { isSilent: true },
    mutationFn: (action: ChapterAction) => actions[action](),
  });
}
